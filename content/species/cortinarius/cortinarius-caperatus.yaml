id: cortinarius-caperatus
edition: full
sciName: Cortinarius caperatus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Rozites caperatus, Dryophila caperata, Togaria caperata]
commonNames:
  en: [The Gypsy]
  fr: [Pholiote ridée]
  it: []
  de: [Reifpilz, Hühnerkoppe]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 847
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Good when cooked, but it concentrates radioactive caesium and cadmium, so eat it sparingly. Insist on the true ring: its genus includes deadly species."
  fr: "Bon comestible cuit, mais il concentre césium radioactif et cadmium : à consommer avec modération. Exigez l’anneau membraneux, car le genre compte des espèces mortelles."
description:
  en: "The straw to ochre cap, 5 to 12 cm wide, is radially wrinkled and frosted at the centre with a silvery lilac bloom. Its clay-coloured gills have finely toothed edges. Unusually for a webcap, the solid, whitish stem bears a true membranous ring. The flesh is pale and mild-smelling. It grows in troops on acid soil with conifers or beech, often among bilberry."
  fr: "Chapeau de 5 à 12 cm, paille à ocre, ridé radialement et givré au centre d’une pruine argentée à reflet lilas. Les lames argile ont l’arête finement crénelée. Fait rare chez un cortinaire, le pied plein, blanchâtre, porte un véritable anneau membraneux. Chair pâle, d’odeur douce. En troupes sur sol acide, sous conifères ou hêtres, souvent parmi les myrtilles."
summary:
  en: ["Wrinkled ochre cap with a frosted centre", "True ring on a pale stem", "Clay gills with toothed edges"]
  fr: ["Chapeau ocre ridé, givré au centre", "Véritable anneau sur un pied pâle", "Lames argile à arête crénelée"]
lookAlikes:
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "A pointed tawny cap and an orange-brown stem with no ring."
      fr: "Un chapeau fauve pointu et un pied roux sans anneau."
    reverseFeature:
      en: "A frosted straw cap and a whitish, ringed stem."
      fr: "Un chapeau paille givré et un pied blanchâtre à anneau."
  - id: cortinarius-traganus
    distinguishingFeature:
      en: "Saffron-brown flesh, a cobweb veil and a heavy smell."
      fr: "Une chair brun safrané, une cortine et une odeur lourde."
    reverseFeature:
      en: "Whitish flesh and a membranous ring."
      fr: "Une chair blanchâtre et un anneau membraneux."
  - id: inosperma-erubescens
    distinguishingFeature:
      en: "A fibrous, splitting cap that reddens, and no ring."
      fr: "Un chapeau fibreux, fendillé, rougissant, sans anneau."
    reverseFeature:
      en: "A ring, and flesh that never reddens."
      fr: "Un anneau et une chair qui ne rougit pas."
  - id: amanita-phalloides
    distinguishingFeature:
      en: "Free white gills and a sac at the stem base."
      fr: "Des lames blanches libres et une volve en sac."
    reverseFeature:
      en: "Attached clay-brown gills and no sac."
      fr: "Des lames argile adnées, sans volve en sac."
  - id: pseudosperma-rimosum
    distinguishingFeature:
      en: "A pointed, fibrous, splitting cap, no ring and a spermatic smell."
      fr: "Un chapeau pointu, fibreux et fendillé, sans anneau, à odeur spermatique."
    reverseFeature:
      en: "A wrinkled, frosted cap and a membranous ring."
      fr: "Un chapeau ridé et givré, et un anneau membraneux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [present]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [brown]
  cap-color: [light-brown, yellow]
  host-tree: [spruce, pine, beech, birch, oak, chestnut]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [brown, yellow, white]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
  ring-type: [narrow, skirt, sliding]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8.5, colors: ['#d4c0ac', '#cca460', '#d4b474'], features: [wrinkled] }
  hymenophore: { color: '#bc9860', attachment: adnate, spacing: crowded, youngColor: '#d8c49c' }
  stipe: { height: 10, width: 1.6, colors: ['#e8dfc8', '#dccca8'], ring: band }
  flesh: { color: '#ece2cc' }
