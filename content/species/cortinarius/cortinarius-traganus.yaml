id: cortinarius-traganus
edition: full
sciName: Cortinarius traganus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Gassy Webcap]
  fr: [Cortinaire à odeur de poire, Cortinaire à odeur d’acétylène]
  it: []
  de: [Lila Dickfuß, Safranfleischiger Dickfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 359
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter, and known to cause vomiting and diarrhoea within a few hours."
  fr: "Amer, il provoque vomissements et diarrhées en quelques heures."
description:
  en: "Outside, this stout webcap is silky lilac, fading to silver or ochre, with a dry cap of 5 to 12 cm and a club-shaped, woolly-belted stem. Inside, the flesh is marbled saffron brown, and the gills are ochre even when young. The heavy, sweetish smell recalls overripe pears or acetylene. It is typical of acid mountain conifer forests."
  fr: "À l’extérieur, ce robuste cortinaire est lilas soyeux, puis argenté ou ocracé, avec un chapeau sec de 5 à 12 cm et un pied en massue guirlandé de voile. À l’intérieur, la chair est marbrée de brun safrané, et les lames sont ocre dès le début. Odeur lourde de poire blette ou d’acétylène. Typique des bois de conifères acides de montagne."
summary:
  en: ["Lilac outside, saffron-brown inside", "Ochre young gills", "Heavy smell of pears"]
  fr: ["Lilas dehors, brun safrané dedans", "Jeunes lames ocre", "Odeur lourde de poire"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "Lilac gills and flesh, no veil, and pale pinkish spores."
      fr: "Des lames et une chair lilas, sans cortine, à sporée rosâtre."
    reverseFeature:
      en: "A cobweb veil, ochre gills and saffron-brown flesh."
      fr: "Une cortine, des lames ocre et une chair brun safrané."
  - id: cortinarius-camphoratus
    distinguishingFeature:
      en: "Violet young gills and flesh, and a stench of burnt horn."
      fr: "Des lames jeunes et une chair violettes, à odeur de corne brûlée."
    reverseFeature:
      en: "Ochre gills, brown flesh and a pear smell."
      fr: "Des lames ocre, une chair brune et une odeur de poire."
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
  cap-color: [purple, white, light-brown, gray]
  host-tree: [spruce, pine, birch, beech]
  flesh-color: [brown, yellow]
  cap-surface: [dry, fibrous, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, yellow]
  gill-spacing: [distant, crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [banded, smooth]
  smell: [fruity, chemical]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#bca8b8', '#b4a0c8', '#c4b4d4'], fibrils: '#d4cadc' }
  hymenophore: { color: '#a87038', attachment: notched, youngColor: '#c4944c' }
  stipe: { height: 8, width: 2.2, colors: ['#b8a4cc', '#c4b4c8'], shape: club, bands: '#d4c8dc', ring: cortina }
  flesh: { color: '#c0904c' }
