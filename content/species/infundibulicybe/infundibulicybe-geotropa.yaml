id: infundibulicybe-geotropa
edition: full
sciName: Infundibulicybe geotropa
authority: "(Bull.) Harmaja"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe geotropa]
commonNames:
  en: [Trooping Funnel]
  fr: [Clitocybe géotrope, Tête-de-moine]
  it: []
  de: [Mönchskopf]
  es: [Cabeza de fraile]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 957
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Young caps are good well cooked; the stem is too fibrous. Check for the boss and the tall stem to exclude poisonous funnels."
  fr: "Les jeunes chapeaux sont bons, bien cuits ; le pied est trop fibreux. Vérifiez le mamelon et le pied élancé pour écarter les clitocybes toxiques."
description:
  en: >-
    This stately funnel has a cream to leather-buff cap of 8 to 20 cm that keeps a firm boss at the bottom of its hollow. Matching gills run far down a tall, solid stem that thickens towards a downy base. The flesh smells sweetly of bitter almond. It stands in rings and long lines in open woods and grassy edges, often on lime, late in autumn.
  fr: >-
    Clitocybe majestueux, au chapeau de 8 à 20 cm, crème à chamois, gardant un mamelon ferme au fond de l’entonnoir. Les lames, concolores, sont longuement décurrentes sur un haut pied plein, épaissi vers sa base cotonneuse. Odeur suave, cyanique. Il se dresse en cercles ou en longues files dans les bois clairs et les lisières herbeuses, souvent sur calcaire, en fin d’automne.
summary:
  en: ["Large buff funnel with a central boss", "Tall, stout stem", "In rings or lines, late in autumn"]
  fr: ["Grand entonnoir chamois mamelonné", "Pied haut et robuste", "En cercles ou en files, en fin d’automne"]
lookAlikes:
  - id: infundibulicybe-gibba
    distinguishingFeature:
      en: "A thin cap under 8 cm on a slender stem."
      fr: "Un chapeau mince de moins de 8 cm sur un pied grêle."
    reverseFeature:
      en: "A fleshy cap up to 20 cm on a tall, thick stem."
      fr: "Un chapeau charnu atteignant 20 cm sur un pied haut et épais."
  - id: entoloma-sinuatum
    distinguishingFeature:
      en: "Notched gills that are white or yellowish, then salmon pink, and a strong floury smell."
      fr: "Des lames échancrées, blanches ou jaunâtres puis rose saumon, et une forte odeur de farine."
    reverseFeature:
      en: "A bossed funnel, cream gills running far down the stem, and a white spore print."
      fr: "Un entonnoir mamelonné, des lames crème très décurrentes et une sporée blanche."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce, grassland]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [crowded, distant]
  smell: [aniseed, fruity]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate-funnel, diameter: 14, colors: ['#cdb28a','#dfcca8','#e6d8ba'], features: [inrolled] }
  hymenophore: { color: '#e9dcbe', attachment: decurrent }
  stipe: { height: 13, width: 2.3, colors: ['#e0d0ae'], shape: club, fibrils: '#c6b088', mycelium: '#f0ece0' }
