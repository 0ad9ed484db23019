id: entoloma-sinuatum
edition: full
sciName: Entoloma sinuatum
authority: "(Bull.) P. Kumm."
family: Entolomataceae
order: Agaricales
synonyms: [Entoloma lividum, Rhodophyllus sinuatus, Entoloma eulividum, Rhodophyllus lividus]
commonNames:
  en: [Livid Pinkgill]
  fr: [Entolome livide]
  it: []
  de: [Riesen-Rötling]
  es: [Pérfida]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 675
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes violent vomiting and diarrhoea, usually 30 minutes to 4 hours after the meal, which can last for days and need hospital care."
  fr: "Provoque de violents vomissements et diarrhées, en général 30 minutes à 4 heures après le repas, pouvant durer des jours et imposer l’hospitalisation."
description:
  en: "Large and deceptively appetising, it has a fleshy, ivory to grey-ochre cap of 6 to 20 cm, finely silky and often wavy. The notched, fairly distant gills are butter yellow, or white when young, before turning salmon pink. The stout white stem has no ring, and the firm white flesh smells of flour, later sickly. It grows under oak and beech on clay or limestone from late summer."
  fr: "Grand et trompeusement appétissant, il porte un chapeau charnu de 6 à 20 cm, ivoire à gris ocracé, finement soyeux, souvent ondulé. Les lames échancrées, assez espacées, sont jaune beurre, parfois blanches au début, puis saumon. Pied blanc robuste, sans anneau ; chair blanche et ferme, à odeur de farine devenant écœurante. Sous chênes et hêtres, en sol argilo-calcaire, dès la fin de l’été."
summary:
  en: ["Large, silky, ivory-grey cap", "Notched gills, yellow or white then salmon", "Stout ringless stem", "Floury smell"]
  fr: ["Grand chapeau soyeux gris ivoire", "Lames échancrées, jaunes ou blanches puis saumon", "Pied robuste sans anneau", "Odeur de farine"]
lookAlikes:
  - id: calocybe-gambosa
    distinguishingFeature:
      en: "Very crowded gills that stay white, in spring."
      fr: "Des lames très serrées restant blanches, au printemps."
    reverseFeature:
      en: "Wider-spaced gills, white or yellow then pink, mostly in autumn."
      fr: "Des lames plus espacées, blanches ou jaunes puis roses, surtout en automne."
  - id: clitopilus-prunulus
    distinguishingFeature:
      en: "Gills running down the stem, and soft, fragile flesh."
      fr: "Des lames décurrentes et une chair tendre, fragile."
    reverseFeature:
      en: "Notched, white to yellowish or salmon gills and a stout, firm build."
      fr: "Des lames échancrées, blanches, jaunâtres ou saumon, et un port robuste."
  - id: clitocybe-nebularis
    distinguishingFeature:
      en: "Crowded cream gills running slightly down the stem."
      fr: "Des lames crème serrées, un peu décurrentes."
    reverseFeature:
      en: "Notched gills that turn salmon, and a floury smell."
      fr: "Des lames échancrées devenant saumon et une odeur de farine."
  - id: lepista-panaeolus
    distinguishingFeature:
      en: "Crowded greyish gills and a cap often marked with drop-like spots, in pasture."
      fr: "Des lames grisâtres serrées et un chapeau souvent guttulé, dans les prés."
    reverseFeature:
      en: "Wider-spaced gills, white or yellow then salmon, near broadleaved trees."
      fr: "Des lames plus espacées, blanches ou jaunes puis saumon, près des feuillus."
  - id: entoloma-clypeatum
    distinguishingFeature:
      en: "A darker cap and gills never yellow, in spring under hawthorn or plum."
      fr: "Un chapeau plus sombre et des lames jamais jaunes, au printemps sous rosacées."
    reverseFeature:
      en: "A pale cap and yellow young gills, under oak or beech."
      fr: "Un chapeau pâle et de jeunes lames jaunes, sous chênes ou hêtres."
  - id: hygrophorus-penarius
    distinguishingFeature:
      en: "Waxy cream gills running down a tapering stem."
      fr: "Des lames cireuses crème, décurrentes sur un pied atténué."
    reverseFeature:
      en: "Notched gills that turn pink, and a floury smell."
      fr: "Des lames échancrées rosissantes et une odeur de farine."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [white, gray, light-brown, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, fibrous, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, pink, white, orange]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mealy, foul]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 13, colors: ['#b8ac94', '#ccc4ac', '#dcd6c4'], fibrils: '#b0a690', features: [wavy] }
  hymenophore: { color: '#e0bc88', attachment: notched, youngColor: '#e6d48c' }
  stipe: { height: 10, width: 2.5, colors: ['#f0ece0', '#e8e2d0'], shape: club }
