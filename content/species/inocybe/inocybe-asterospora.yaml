id: inocybe-asterospora
edition: full
sciName: Inocybe asterospora
authority: "Quél."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Star Fibrecap]
  fr: ["Inocybe à spores étoilées"]
  it: []
  de: ["Sternsporiger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1049
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes muscarine poisoning, with sweating, drooling and stomach cramps soon after the meal."
  fr: "Provoque un syndrome muscarinien : sueurs, salivation et coliques peu après le repas."
description:
  en: >-
    Chestnut fibres spread apart over a pale ground, giving the bossed cap, 3 to 6 cm wide, a boldly streaked look. The red-brown stem is finely powdered along its whole length and stands on a whitish bulb with a sharp rim. The gills are beige, then cinnamon. It grows under oak, beech and hazel in summer and autumn. Its star-shaped spores confirm it under the microscope.
  fr: >-
    Des fibrilles châtaines, écartées sur fond pâle, donnent au chapeau mamelonné de 3 à 6 cm un aspect fortement vergeté. Le pied brun-roux, pruineux sur toute sa longueur, repose sur un bulbe blanchâtre nettement marginé. Lames beiges puis cannelle. Sous chênes, hêtres et noisetiers, en été et en automne. Ses spores étoilées le confirment au microscope.
summary:
  en: ["Chestnut cap streaked over a pale ground", "Red-brown stem on a rimmed bulb"]
  fr: ["Chapeau châtain vergeté sur fond pâle", "Pied brun-roux à bulbe marginé"]
lookAlikes:
  - id: inocybe-napipes
    distinguishingFeature:
      en: "An unpowdered stem and a bulb with no sharp rim."
      fr: "Un pied non pruineux et un bulbe sans rebord net."
    reverseFeature:
      en: "A powdered stem and a sharply rimmed bulb."
      fr: "Un pied pruineux et un bulbe nettement marginé."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb]
  cap-color: [dark-brown, light-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, spruce]
  flesh-color: [white, brown]
  cap-surface: [fibrous, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [brown, orange, red]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#70432a', '#a67c54', '#c4a47c'], fibrils: '#613820' }
  hymenophore: { color: '#a08260', attachment: notched, spacing: medium }
  stipe: { height: 6.5, width: 0.7, colors: ['#b5855a', '#9c623c', '#e6dcc8'], shape: rimmed-bulb }
