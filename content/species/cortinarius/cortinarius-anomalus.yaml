id: cortinarius-anomalus
edition: full
sciName: Cortinarius anomalus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Variable Webcap]
  fr: [Cortinaire irrégulier]
  it: []
  de: [Braunvioletter Dickfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1298
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Listed as inedible, and one of a group of very similar webcaps whose chemistry is little known."
  fr: "Classé non comestible ; il appartient à un groupe de cortinaires très semblables, à la chimie mal connue."
description:
  en: "The dry cap, 3 to 7 cm across, is grey-brown to clay with a faint glitter and sometimes a lilac edge. Young gills and the top of the slender stem are blue-violet; lower down, thin yellowish bands of veil cross a whitish ground. It has little smell and is common with birch, beech and spruce. The name covers several species that need a microscope."
  fr: "Chapeau de 3 à 7 cm, sec, gris-brun à argile, un peu micacé, parfois lilas à la marge. Les jeunes lames et le sommet du pied élancé sont bleu-violet ; plus bas, de fines guirlandes jaunâtres barrent un fond blanchâtre. Peu odorant, il est commun sous bouleaux, hêtres et épicéas. Le nom recouvre plusieurs espèces à séparer au microscope."
summary:
  en: ["Dry grey-brown cap", "Violet young gills and stem top", "Faint yellowish bands on the stem"]
  fr: ["Chapeau sec gris-brun", "Jeunes lames et haut du pied violets", "Discrètes guirlandes jaunâtres sur le pied"]
lookAlikes:
  - id: cortinarius-caninus
    distinguishingFeature:
      en: "A redder-brown cap and a thin brown collar line."
      fr: "Un chapeau plus roux et un fin collier brun."
    reverseFeature:
      en: "A greyer cap and scattered yellowish bands."
      fr: "Un chapeau plus gris et des guirlandes jaunâtres éparses."
  - id: cortinarius-lebretonii
    distinguishingFeature:
      en: "Distinct ochre to rusty flecks on the stem."
      fr: "Des flocons ocre à roux, bien nets, sur le pied."
    reverseFeature:
      en: "Only faint yellowish bands on the stem."
      fr: "Un pied à peine guirlandé de jaunâtre."
  - id: lepista-sordida
    distinguishingFeature:
      en: "No veil, and gills that never turn rusty."
      fr: "Pas de cortine, et des lames qui ne rouillent jamais."
    reverseFeature:
      en: "Veil bands on the stem and rusty spores."
      fr: "Un pied guirlandé et une sporée rouille."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, gray, purple]
  host-tree: [birch, oak, beech, chestnut, hornbeam, spruce, pine]
  flesh-color: [white, purple]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, purple, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [purple, brown, gray]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, smooth]
  smell: [mild, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#a08868', '#a89884', '#aca0a4'] }
  hymenophore: { color: '#9c7c70', attachment: notched, spacing: crowded, youngColor: '#9c8cbc' }
  stipe: { height: 8, width: 0.8, colors: ['#ac9ccc', '#dcd6d0', '#dcd2bc'], shape: club, bands: '#ccb480', ring: cortina }
  flesh: { color: '#dcd4d8' }
