id: russula-aurea
edition: full
sciName: Russula aurea
authority: "Pers."
family: Russulaceae
order: Russulales
synonyms: [Russula aurata, Russula blumii]
commonNames:
  en: [Gilded Brittlegill]
  fr: [Russule dorée]
  it: []
  de: [Gold-Täubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 871
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible when cooked. Make sure of the yellow gill edges and the bare, brittle stem."
  fr: "Bon comestible une fois cuit. Assurez-vous de l’arête jaune des lames et du pied nu et cassant."
description:
  en: >-
    Fiery red, orange and gold mingle on a cap 5 to 9 cm across. The gills ripen pale ochre and are typically edged with lemon yellow, a colour that also washes the white stem and the flesh just under the cap skin. The flesh is mild and odourless. It is a summer species, scattered in broadleaved or mixed woods on neutral to chalky soil.
  fr: >-
    Rouge feu, orangé et jaune d’or se mêlent sur un chapeau de 5 à 9 cm. Les lames, ocre clair à maturité, ont typiquement l’arête jaune citron, teinte qui lave aussi le pied blanc et la chair sous la cuticule. Chair douce et inodore. C’est une espèce estivale, disséminée dans les bois de feuillus ou mêlés, sur sol neutre à calcaire.
summary:
  en: ["Fiery red and gold cap", "Gills edged lemon yellow", "Stem washed with yellow"]
  fr: ["Chapeau rouge feu et or", "Lames à arête jaune citron", "Pied lavé de jaune"]
lookAlikes:
  - id: amanita-muscaria
    distinguishingFeature:
      en: "Free white gills, a bulb ringed with warts and usually a ring."
      fr: "Des lames blanches libres, un bulbe à bourrelets et en général un anneau."
    reverseFeature:
      en: "Yellow gills and a bare, brittle stem."
      fr: "Des lames jaunes et un pied nu, cassant."
traits:
  hymenophore: [gills]
  cap-color: [orange, red, yellow]
  host-tree: [oak, beech, hornbeam, chestnut, spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, yellow]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#c8401e', '#dc6c24', '#e4a030'] }
  hymenophore: { color: '#ecd890', attachment: adnate, hasEqualGills: true, edgeColor: '#ecd230' }
  stipe: { height: 6, width: 1.8, colors: ['#f0ece0', '#eedc80'] }
