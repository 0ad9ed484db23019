id: hygrocybe-fornicata
edition: full
sciName: Hygrocybe fornicata
authority: "(Fr.) Singer"
family: Hygrophoraceae
order: Agaricales
synonyms: [Cuphophyllus fornicatus, Hygrophorus fornicatus, Porpoloma fornicata, Porpolomopsis fornicata]
commonNames:
  en: [Earthy Waxcap]
  fr: []
  it: []
  de: [Blassrandiger Saftling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 244
fruitingMonths: [10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Uncommon and without an edibility rating. Do not eat."
  fr: "Peu commun et sans classement alimentaire. Ne pas consommer."
description:
  en: "One of the few drab waxcaps, it has a broadly conical, whitish to pale grey-brown cap of 3 to 7 cm, darker at the boss and finely silky. The thick white gills are notched rather than running down. Its dry, white stem may show rusty spots at the base, and the smell is faintly earthy. It grows in unfertilised grassland in autumn."
  fr: "C’est l’un des rares hygrocybes ternes : chapeau largement conique de 3 à 7 cm, blanchâtre à gris-brun pâle, plus sombre au mamelon, finement soyeux. Les lames blanches et épaisses sont échancrées, non décurrentes. Le pied blanc et sec se tache parfois de rouille à la base ; odeur faiblement terreuse. En automne dans les prairies non amendées."
summary:
  en: ["Greyish-white cap with a darker boss", "Thick, notched white gills", "In old grassland"]
  fr: ["Chapeau blanc grisâtre à mamelon plus sombre", "Lames blanches épaisses, échancrées", "Dans les vieilles prairies"]
lookAlikes:
  - id: cuphophyllus-virgineus
    distinguishingFeature:
      en: "Gills running well down the stem."
      fr: "Des lames nettement décurrentes."
    reverseFeature:
      en: "Notched gills and a greyish boss."
      fr: "Des lames échancrées et un mamelon grisâtre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, gray, light-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, fibrous, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#a49884', '#ccc4b4', '#e8e4d8'] }
  hymenophore: { color: '#f0ece0', attachment: notched, spacing: distant }
  stipe: { height: 6, width: 1, colors: ['#f0ece0', '#e4dccc'] }
