id: inosperma-adaequatum
edition: full
sciName: Inosperma adaequatum
authority: "(Britzelm.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Inocybe du Jura]
  it: []
  de: [Weinrötlicher Risspilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 272
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "It holds little or no muscarine, but its genus is listed as poisonous and it closely resembles the Deadly Fibrecap."
  fr: "Il contient peu ou pas de muscarine, mais son genre est classé toxique et il ressemble beaucoup à l’inocybe de Patouillard, mortel."
description:
  en: >-
    A large fibrecap whose conical, then bossed cap, 4 to 9 cm wide, is covered with wine-brown to purplish fibres. The sturdy stem is pale at the top and wine red lower down, and the flesh slowly turns pinkish. The gills become olive-brown with a white edge. It grows under beech, oak and lime on chalky soil, from summer to autumn.
  fr: >-
    Grand inocybe dont le chapeau conique puis mamelonné, de 4 à 9 cm, est couvert de fibrilles brun vineux à pourprées. Pied robuste, pâle au sommet, rouge vineux vers le bas ; chair lentement rosissante. Les lames deviennent brun olivâtre, à arête blanche. Sous hêtres, chênes et tilleuls en sol calcaire, de l’été à l’automne.
summary:
  en: ["Large wine-brown fibrous cap", "Stem wine red below"]
  fr: ["Grand chapeau fibrilleux brun vineux", "Pied rouge vineux vers le bas"]
lookAlikes:
  - id: inosperma-erubescens
    distinguishingFeature:
      en: "An ivory cap staining brick red, from late spring."
      fr: "Un chapeau ivoire se tachant de brique, dès la fin du printemps."
    reverseFeature:
      en: "A cap that is wine brown from the start."
      fr: "Un chapeau d’emblée brun vineux."
traits:
  hymenophore: [gills]
  flesh-color-change: [pink-red, none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, red, purple, light-brown]
  host-tree: [beech, oak, other-broadleaf, hornbeam, spruce]
  flesh-color: [white, orange-red]
  cap-surface: [fibrous, scaly, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [red, white, brown, purple]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray, olive]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [foul, fruity, mealy, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 6.5, colors: ['#623a2e', '#8a5e4a', '#a47e66'], fibrils: '#583026' }
  hymenophore: { color: '#a08c6c', attachment: notched, spacing: crowded, edgeColor: '#ece4d4' }
  stipe: { height: 7.5, width: 1.2, colors: ['#e6d8ca', '#b48674', '#8a564c'] }
  flesh: { color: '#ece2d6', change: '#d4a8a2' }
