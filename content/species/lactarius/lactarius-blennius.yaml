id: lactarius-blennius
edition: full
sciName: Lactarius blennius
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus blennius, Lactarius viridis]
commonNames:
  en: [Beech Milkcap, Slimy Milkcap]
  fr: [Lactaire muqueux]
  it: []
  de: [Graugrüner Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2132
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Acrid and slimy, and liable to upset the stomach."
  fr: "Âcre et visqueux, il peut déranger l’estomac."
description:
  en: >-
    The slimy cap, 4 to 10 cm across, is a dull grey-green to olive brown, with darker drop-like spots arranged in rings near the edge. The crowded gills are white and turn grey where bruised, as the acrid white milk dries. The stem is paler than the cap and sticky. It is one of the commonest autumn mushrooms under beech.
  fr: >-
    Le chapeau visqueux, de 4 à 10 cm, gris-vert terne à brun olive, porte près du bord des guttules plus sombres disposées en cercles. Les lames, serrées et blanches, se tachent de gris aux blessures, à mesure que sèche le lait blanc et âcre. Le pied, visqueux, est plus pâle que le chapeau. C’est l’un des champignons d’automne les plus communs sous les hêtres.
summary:
  en: ["Slimy grey-green cap with dark spots", "White gills bruising grey", "Under beech"]
  fr: ["Chapeau gris-vert visqueux, guttulé", "Lames blanches tachées de gris", "Sous hêtres"]
lookAlikes:
  - id: lactarius-fluens
    distinguishingFeature:
      en: "A less slimy cap with a whitish rim, and cream gills."
      fr: "Un chapeau moins visqueux à liseré blanchâtre et des lames crème."
    reverseFeature:
      en: "A very slimy cap and white gills."
      fr: "Un chapeau très visqueux et des lames blanches."
traits:
  hymenophore: [gills]
  cap-color: [olive, gray, light-brown]
  host-tree: [beech]
  cap-surface: [viscid, zoned, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [gray, white, green]
  stipe-width: [over-10]
  gill-color: [white, gray]
  spore-print: [white, yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#70705c', '#949478'], features: [viscid], spots: '#545040' }
  hymenophore: { color: '#f0ecdc', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#989c8c' }
  stipe: { height: 5, width: 1.6, colors: ['#c8c8b4'] }
