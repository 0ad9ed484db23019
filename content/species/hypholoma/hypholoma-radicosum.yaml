id: hypholoma-radicosum
edition: full
sciName: Hypholoma radicosum
authority: "J.E. Lange"
family: Strophariaceae
order: Agaricales
synonyms: [Hypholoma epixanthum, Naematoloma radicosum, Psilocybe radicosum]
commonNames:
  en: [Rooting Brownie]
  fr: [Hypholome à pied radicant, Hypholome radicant, Hypholome à disque jaune]
  it: []
  de: [Wurzelnder Schwefelkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 256
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Very bitter, and listed as suspect in Denmark."
  fr: "Très amer, et classé suspect au Danemark."
description:
  en: >-
    The pale ochre to tawny cap, 2 to 6 cm wide, is veiled in silky white fibres. Its gills turn from whitish to grey-brown. The long stem is banded with white and roots deeply into rotten conifer stumps. A strong, musty, unpleasant smell sets it apart. It grows singly or a few together, from summer to autumn.
  fr: >-
    Chapeau de 2 à 6 cm, ocre pâle à fauve, voilé de fibrilles blanches soyeuses. Lames blanchâtres puis gris-brun. Le long pied, chiné de blanc, s’enracine profondément dans les souches pourries de conifères. Une forte odeur désagréable de moisi le distingue. Isolé ou par quelques exemplaires, de l’été à l’automne.
summary:
  en: ["Ochre cap veiled in white", "Long rooting, banded stem", "Strong musty smell"]
  fr: ["Chapeau ocre voilé de blanc", "Long pied chiné et radicant", "Forte odeur de moisi"]
lookAlikes:
  - id: hypholoma-capnoides
    distinguishingFeature:
      en: "Dense tufts, no root and a mild smell."
      fr: "Des touffes denses, pas de racine et une odeur faible."
    reverseFeature:
      en: "A deep root and a strong musty smell."
      fr: "Une longue racine et une forte odeur de moisi."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, white]
  host-tree: [spruce, pine]
  flesh-color: [white, yellow, brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent]
  stipe-color: [white, brown, yellow]
  stipe-shape: [rooting]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [gray, brown, white, black]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [banded, scaly]
  smell: [foul]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#c4a05c', '#dcca9a'], fibrils: '#ece6d6' }
  hymenophore: { color: '#948678', attachment: adnate, spacing: crowded }
  stipe: { height: 9.5, width: 0.65, colors: ['#e6dec4', '#a88458'], shape: rooting, bands: '#eee9dc' }
