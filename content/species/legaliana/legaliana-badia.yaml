id: legaliana-badia
edition: full
sciName: Legaliana badia
authority: "(Pers.) Van Vooren"
family: Pezizaceae
order: Pezizales
synonyms: [Galactinia badia, Peziza badia, Plicaria badia]
commonNames:
  en: [Bay Cup]
  fr: [Pézize baie, Pézize brune]
  it: []
  de: [Kastanienbrauner Becherling]
  es: [Peziza parda]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 334
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Harmful raw according to common report, and unrated in the lists consulted. Do not eat it."
  fr: "Réputée toxique crue, et non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    Stemless cups, 3 to 8 cm across, become wavy where they press together. The inside is liver brown, turning olive-brown when ripe; the outside is red-brown and finely scurfy. The brittle, brownish flesh gives a watery juice that does not yellow. It grows on bare, sandy, acid soil along woodland tracks and ditches in summer and autumn. Brown cups need a microscope for certainty.
  fr: >-
    Coupes sessiles de 3 à 8 cm, ondulées là où elles se pressent. L’intérieur est brun foie, puis brun olive à maturité ; l’extérieur, brun-rouge, est finement furfuracé. La chair cassante, brunâtre, donne un suc aqueux qui ne jaunit pas. Elle pousse sur la terre nue, sablonneuse et acide des pistes et fossés forestiers, en été et en automne. Les pézizes brunes exigent le microscope.
summary:
  en: ["Liver-brown cup with an olive tinge", "Scurfy, red-brown outside", "On bare, acid soil"]
  fr: ["Coupe brun foie à reflet olive", "Extérieur brun-rouge furfuracé", "Sur terre nue acide"]
lookAlikes:
  - id: paragalactinia-succosa
    distinguishingFeature:
      en: "A paler cup whose juice turns yellow."
      fr: "Une coupe plus pâle dont le suc jaunit."
    reverseFeature:
      en: "A dark cup with colourless juice."
      fr: "Une coupe sombre à suc incolore."
  - id: disciotis-venosa
    distinguishingFeature:
      en: "A whitish outside, veins inside and a smell of bleach, in spring."
      fr: "Un extérieur blanchâtre, des veines et une odeur de Javel, au printemps."
    reverseFeature:
      en: "A red-brown outside and no smell."
      fr: "Un extérieur brun-rouge, sans odeur."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown, olive, red]
  host-tree: [pine, spruce, birch, oak]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 5.5, innerColor: '#54402a', outerColor: '#7c4830', waviness: 0.8, flesh: { color: '#98745a' } }
