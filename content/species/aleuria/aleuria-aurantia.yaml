id: aleuria-aurantia
edition: full
sciName: Aleuria aurantia
authority: "(Pers.) Fuckel"
family: Pyronemataceae
order: Pezizales
synonyms: [Peziza aurantia]
commonNames:
  en: [Orange Peel Fungus]
  fr: [Pézize orangée]
  it: []
  de: [Gemeiner Orange-Becherling, Orange-Becherling, Orangeroter Becherling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1095
fruitingMonths: [9, 10, 11, 12]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible cooked, but thin and bland. Leave those growing on roadsides or treated ground."
  fr: "Comestible cuite, mais mince et fade. Laissez celles des bords de route et des terrains traités."
description:
  en: >-
    Bright orange, stemless cups, 2 to 10 cm across, soon flatten and become wavy and split, like discarded orange peel. The inside is smooth and the outside paler, with a fine whitish down and no hairs on the rim. The flesh is thin and brittle. It grows in clusters on bare, disturbed clay or gravel, along tracks and in new lawns, mainly in autumn.
  fr: >-
    Ses coupes sessiles, orange vif, de 2 à 10 cm, s’étalent vite, ondulent et se fendent comme des pelures d’orange abandonnées. L’intérieur est lisse, l’extérieur plus pâle, finement pruineux, sans poils sur le bord. Chair mince et cassante. Elle pousse en groupes serrés sur l’argile ou le gravier nus et remués, le long des pistes et dans les jeunes pelouses, surtout en automne.
summary:
  en: ["Bright orange, wavy cup", "No stem and no hairs", "On bare, disturbed ground"]
  fr: ["Coupe ondulée, orange vif", "Ni pied ni poils", "Sur terre nue et remuée"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: sarcoscypha-coccinea
    distinguishingFeature:
      en: "A scarlet, stalked cup on twigs, in winter."
      fr: "Une coupe écarlate pédicellée, sur branches, en hiver."
    reverseFeature:
      en: "An orange, stemless cup on bare soil, in autumn."
      fr: "Une coupe orange sessile, sur terre nue, en automne."
  - id: otidea-onotica
    distinguishingFeature:
      en: "Upright, ochre-yellow ears split down one side."
      fr: "Des oreilles dressées, jaune ocre, fendues d’un côté."
    reverseFeature:
      en: "Low, spreading, vivid orange cups."
      fr: "Des coupes basses, étalées, orange vif."
traits:
  hymenophore: [smooth]
  cap-color: [orange]
  host-tree: [grassland, oak, beech, spruce, birch, other-broadleaf]
  flesh-color: [white, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, ground: bare-soil, shape: saucer, width: 6, innerColor: '#e5701e', outerColor: '#e8a870', waviness: 0.9, flesh: { color: '#efd2ac' } }
