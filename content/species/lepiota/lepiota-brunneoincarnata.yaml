id: lepiota-brunneoincarnata
edition: full
sciName: Lepiota brunneoincarnata
authority: "Chodat & C. Martin"
family: Agaricaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Deadly Dapperling]
  fr: ["Lépiote brun-incarnat", "Lépiote brun rose"]
  it: []
  de: [Fleischbräunlicher Schirmling, Fleischbräunlicher Schirmpilz, Fleischbrauner Schirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 111
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Contains the amatoxins of the death cap and has caused several deaths. Vomiting starts after 6 to 24 hours, then the liver fails: call emergency services at once."
  fr: "Contient les amatoxines de l’amanite phalloïde et a causé plusieurs décès. Les vomissements débutent après 6 à 24 heures, puis le foie est détruit : appelez aussitôt les secours."
description:
  en: "The cap, 2 to 7 cm across, has a dark centre and concentric wine-brown scales on a pale ground. The gills are white and free. The short, pinkish stem has only a woolly ring zone, with dark belts of scales below. The flesh may flush pink and smells faintly fruity. It grows in lawns, parks, gardens and hedges, mostly in warm regions. Confirmation needs a microscope."
  fr: "Chapeau de 2 à 7 cm, à calotte sombre entourée d’écailles concentriques brun vineux sur fond pâle. Lames blanches et libres. Le pied, court et rosé, ne porte qu’une zone annulaire laineuse, suivie de guirlandes sombres. Chair parfois rosissante, à faible odeur fruitée. Pelouses, parcs, jardins et haies, surtout dans les régions chaudes. La détermination se confirme au microscope."
summary:
  en: ["Small cap with wine-brown scales", "Free white gills", "Short stem with dark belts"]
  fr: ["Petit chapeau à écailles brun vineux", "Lames blanches libres", "Pied court à guirlandes sombres"]
lookAlikes:
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A cap over 10 cm on a very tall stem with a sliding double ring."
      fr: "Un chapeau de plus de 10 cm, un très long pied à anneau double coulissant."
    reverseFeature:
      en: "A small, scaly, wine-brown cap, crowded white gills and a belted stem with no sliding ring."
      fr: "Un petit chapeau à écailles vineuses, des lames blanches serrées, un pied guirlandé sans anneau coulissant."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A larger cream cap and a smooth stem with a distinct ring."
      fr: "Un chapeau crème plus grand et un pied lisse à anneau net."
    reverseFeature:
      en: "A small, scaly, wine-brown cap, crowded white gills and a belted stem with no sliding ring."
      fr: "Un petit chapeau à écailles vineuses, des lames blanches serrées, un pied guirlandé sans anneau coulissant."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth cap, widely spaced gills and a tough, bare stem."
      fr: "Un chapeau lisse, des lames espacées, un pied nu et tenace."
    reverseFeature:
      en: "A small, scaly, wine-brown cap, crowded white gills and a belted stem with no sliding ring."
      fr: "Un petit chapeau à écailles vineuses, des lames blanches serrées, un pied guirlandé sans anneau coulissant."
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A mouse-grey cap, notched greyish gills and a bare white stem."
      fr: "Un chapeau gris souris, des lames grisâtres échancrées, un pied blanc et nu."
    reverseFeature:
      en: "A small, scaly, wine-brown cap, crowded white gills and a belted stem with no sliding ring."
      fr: "Un petit chapeau à écailles vineuses, des lames blanches serrées, un pied guirlandé sans anneau coulissant."
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Pink, then chocolate gills."
      fr: "Des lames roses puis chocolat."
    reverseFeature:
      en: "A small, scaly, wine-brown cap, crowded white gills and a belted stem with no sliding ring."
      fr: "Un petit chapeau à écailles vineuses, des lames blanches serrées, un pied guirlandé sans anneau coulissant."
  - id: amanita-rubescens
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "A small cap with wine-brown scales, and a short, belted stem with no true ring."
      fr: "Un petit chapeau à écailles vineuses et un pied court, guirlandé, sans véritable anneau."
    isExpertOnly: true
  - id: chlorophyllum-olivieri
    distinguishingFeature:
      en: "A large, shaggy, grey-brown cap and a smooth stem with a movable double ring."
      fr: "Un grand chapeau gris-brun pelucheux et un pied lisse à anneau double mobile."
    reverseFeature:
      en: "A small cap with wine-brown scales, and a short, belted stem with no true ring."
      fr: "Un petit chapeau à écailles vineuses et un pied court, guirlandé, sans véritable anneau."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "A small cap with wine-brown scales, and a short, belted stem with no true ring."
      fr: "Un petit chapeau à écailles vineuses et un pied court, guirlandé, sans véritable anneau."
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "Notched gills that yellow with age, a bare whitish stem and a mealy smell."
      fr: "Des lames échancrées, jaunissantes, un pied blanchâtre et nu, une odeur de farine."
    reverseFeature:
      en: "Free gills, wine-brown scales, dark belts on the stem and no mealy smell."
      fr: "Des lames libres, des écailles brun vineux, des guirlandes sombres sur le pied, pas d’odeur de farine."
  - id: tricholoma-cingulatum
    distinguishingFeature:
      en: "Notched gills, a grey cap, a whitish stem and a mealy smell, under willows."
      fr: "Des lames échancrées, un chapeau gris, un pied blanchâtre et une odeur de farine, sous les saules."
    reverseFeature:
      en: "Free gills, wine-brown scales, dark belts on the stem and no mealy smell."
      fr: "Des lames libres, des écailles brun vineux, des guirlandes sombres sur le pied, pas d’odeur de farine."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, pink, purple, red, white]
  host-tree: [grassland, other-broadleaf, oak, beech, chestnut, hornbeam, birch, pine, spruce, poplar]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [red, white, brown, purple]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell, funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, scaly, smooth]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#cdb09c', '#e8dacc'], disc: '#54362a', scales: '#74503e' }
  hymenophore: { color: '#f1ecdc', attachment: free, spacing: crowded }
  stipe: { height: 4, width: 0.7, colors: ['#ead8ce', '#cfae9c'], ring: zone, ringColor: '#644434', bands: '#785242' }
