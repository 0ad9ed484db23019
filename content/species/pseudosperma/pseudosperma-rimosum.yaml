id: pseudosperma-rimosum
edition: full
sciName: Pseudosperma rimosum
authority: "(Bull.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe rimosa, Inocybe fastigiata]
commonNames:
  en: [Split Fibrecap]
  fr: ["Inocybe fastigié", "Inocybe rimeux"]
  it: []
  de: ["Kegeliger Risspilz"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikidata]
franceRecordCount: 1458
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "A frequent cause of muscarine poisoning, with sweating, tears and a slow pulse within 2 hours. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Cause fréquente de syndrome muscarinien : sueurs, larmoiement et pouls ralenti dans les 2 heures. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    The straw to yellow-brown cap, 3 to 8 cm wide, is sharply conical and keeps a pointed boss. Its coarse radial fibres part to show pale flesh, and the edge splits deeply. The gills are yellowish grey, then olive-brown. The pale stem has neither ring nor bulb, and the smell is spermatic. This variable species grows along paths and in parks, mostly with broadleaf trees.
  fr: >-
    Chapeau de 3 à 8 cm, paille à brun-jaune, conique et gardant un mamelon aigu. Ses fibrilles radiales s’écartent sur la chair pâle et la marge se fend profondément. Lames gris jaunâtre puis brun olive. Pied pâle, sans anneau ni bulbe ; odeur spermatique. Espèce variable des bords de chemins et des parcs, surtout sous feuillus.
summary:
  en: ["Pointed straw cap that splits", "Olive-tinged gills", "Stem without a bulb"]
  fr: ["Chapeau paille pointu, fendillé", "Lames olivacées", "Pied sans bulbe"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth cap, spaced cream gills and a very tough stem."
      fr: "Un chapeau lisse, des lames crème espacées et un pied très tenace."
    reverseFeature:
      en: "A fibrous, splitting cap and crowded gills, pale at first and then olive-brown."
      fr: "Un chapeau fibrilleux fendillé et des lames serrées, pâles puis brun olive."
  - id: inosperma-cookei
    distinguishingFeature:
      en: "A rimmed bulb and a smell of honey."
      fr: "Un bulbe marginé et une odeur de miel."
    reverseFeature:
      en: "No bulb, and a spermatic smell."
      fr: "Pas de bulbe et une odeur spermatique."
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A mouse-grey felted cap, white to grey gills and white spores."
      fr: "Un chapeau gris souris feutré, des lames blanches à grises et une sporée blanche."
    reverseFeature:
      en: "A splitting yellow-brown cone and brown spores."
      fr: "Un cône brun-jaune fendillé et une sporée brune."
  - id: agaricus-campestris
    distinguishingFeature:
      en: "A rounded cap, a fragile ring and gills passing from pink to chocolate."
      fr: "Un chapeau arrondi, un anneau fragile et des lames roses puis chocolat."
    reverseFeature:
      en: "A pointed, splitting cap and olive-brown gills."
      fr: "Un chapeau pointu, fendillé, et des lames brun olive."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, dark-brown, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch, grassland]
  flesh-color: [white]
  cap-surface: [fibrous, cracked, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [olive, brown, yellow, gray, white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [bell, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 5.5, colors: ['#a67c3c', '#c6a45a', '#d4bb7c'], fibrils: '#8a6630' }
  hymenophore: { color: '#a39462', attachment: notched, spacing: crowded }
  stipe: { height: 7.5, width: 0.8, colors: ['#ebe3cc', '#d6c294'] }
