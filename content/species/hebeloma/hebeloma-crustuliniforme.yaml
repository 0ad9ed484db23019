id: hebeloma-crustuliniforme
edition: full
sciName: Hebeloma crustuliniforme
authority: "(Bull.) Quél."
family: Hymenogastraceae
order: Agaricales
synonyms: [Hylophila crustuliniformis, Hebeloma macrosporum]
commonNames:
  en: [Poisonpie, Fairy-cakes]
  fr: ["Hébélome croûte de pain", "Hébélome échaudé"]
  it: []
  de: [Tonblasser Fälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1462
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting, cramps and diarrhoea within a few hours."
  fr: "Provoque vomissements, coliques et diarrhée en quelques heures."
description:
  en: >-
    The cream cap, 4 to 10 cm wide, is tinted like bread crust at the centre and greasy in the wet. Its clay-coloured gills weep clear droplets that dry as brown spots. The white stem is flaky at the top and has no veil. It smells strongly of radish. Groups and rings appear in autumn in woods and parks; its many relatives need a microscope.
  fr: >-
    Chapeau de 4 à 10 cm, crème à centre croûte de pain, visqueux par temps humide. Les lames argile pleurent des gouttelettes limpides qui sèchent en taches brunes. Pied blanc, floconneux au sommet, sans cortine. Forte odeur de radis. En groupes ou en cercles à l’automne, dans les bois et les parcs ; ses nombreux voisins exigent le microscope.
summary:
  en: ["Greasy cream to tan cap", "Clay gills with droplets or spots", "Smell of radish"]
  fr: ["Chapeau visqueux crème à roussâtre", "Lames argile larmoyantes ou tachetées", "Odeur de radis"]
lookAlikes:
  - id: hebeloma-sinapizans
    distinguishingFeature:
      en: "A larger build, a scaly bulbous stem and dry gills."
      fr: "Un port plus robuste, un pied écailleux bulbeux et des lames sèches."
    reverseFeature:
      en: "Weeping gills and a paler cap."
      fr: "Des lames larmoyantes et un chapeau plus pâle."
  - id: calocybe-gambosa
    distinguishingFeature:
      en: "A mealy smell, and white gills and spores, in spring."
      fr: "Une odeur de farine, des lames et une sporée blanches, au printemps."
    reverseFeature:
      en: "A radish smell, brown spores, and whitish gills that slowly turn clay brown."
      fr: "Une odeur de radis, une sporée brune et des lames blanchâtres prenant lentement une teinte argile."
  - id: lepista-irina
    distinguishingFeature:
      en: "A sweet floral scent and pinkish-cream spores."
      fr: "Un parfum floral et une sporée crème rosé."
    reverseFeature:
      en: "A radish smell and brown spores."
      fr: "Une odeur de radis et une sporée brune."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none, clear]
  volva: [none]
  cap-color: [white, light-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch, grassland]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [radish]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#c8a674', '#e0cfaa', '#ebe2cc'], features: [viscid, inrolled] }
  hymenophore: { color: '#b8a080', attachment: notched, spacing: crowded, spots: '#7c5a3c' }
  stipe: { height: 6, width: 1.4, colors: ['#efeadc'], dots: '#f6f3ea' }
