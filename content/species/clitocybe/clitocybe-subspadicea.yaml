id: clitocybe-subspadicea
edition: full
sciName: Clitocybe subspadicea
authority: "(J.E. Lange) Bon & Chevassut"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe umbilicata]
commonNames:
  en: []
  fr: [Clitocybe ombiliqué]
  it: []
  de: [Nabeltrichterling, Kragen-Trichterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 406
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Nothing reliable is known about eating it, and it belongs to a genus with many poisonous species."
  fr: "On ne sait rien de fiable sur sa comestibilité, et son genre compte de nombreuses espèces toxiques."
description:
  en: >-
    The smooth cap, 2 to 6 cm wide, has a deep navel and a down-curved edge, and fades from grey-brown to beige as it dries. Pale greyish gills run down the stem and end at a silky white band, the best field mark. The watery flesh has little smell. It grows in autumn groups in conifer and broadleaved litter, mostly on lime-rich soil.
  fr: >-
    Chapeau lisse de 2 à 6 cm, profondément ombiliqué, à marge infléchie, passant du gris-brun au beige en séchant. Les lames, grisâtre pâle, décurrentes, s’arrêtent sur une zone blanche et soyeuse du pied, son meilleur caractère de terrain. Chair aqueuse, peu odorante. En groupes, en automne, dans la litière des conifères et des feuillus, surtout en terrain calcaire.
summary:
  en: ["Deeply navelled, grey-brown cap", "White band at the top of the stem", "Greyish, decurrent gills"]
  fr: ["Chapeau gris-brun très ombiliqué", "Zone blanche au sommet du pied", "Lames grisâtres décurrentes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, dark-brown]
  host-tree: [spruce, pine, beech, oak]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [gray, white, brown]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [white, gray, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 4.5, colors: ['#6a5644','#8c7660','#a08c74'], features: [hygrophanous,inrolled] }
  hymenophore: { color: '#c4b8a4', attachment: decurrent, spacing: crowded }
  stipe: { height: 5, width: 0.55, colors: ['#efebe0','#a6947c','#9c8a72','#988670'] }
