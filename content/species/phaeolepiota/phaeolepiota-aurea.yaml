id: phaeolepiota-aurea
edition: full
sciName: Phaeolepiota aurea
authority: "(Matt.) Maire ex Konrad & Maubl."
family: Agaricaceae
order: Agaricales
synonyms: [Cystoderma aureum, Lepiota pyrenaea, Pholiota vahlii]
commonNames:
  en: [Golden Bootleg, Golden Cap]
  fr: [Pholiote dorée]
  it: []
  de: [Goldfarbener Glimmerschüppling, Goldfarbiger Glimmerschüppling, Gemeiner Glimmerschüppling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 82
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Formerly eaten, but it contains hydrocyanic acid, accumulates cadmium and causes stomach upsets in some people."
  fr: "Autrefois consommée, elle contient de l’acide cyanhydrique, accumule le cadmium et provoque parfois des troubles digestifs."
description:
  en: "A big, golden-tan mushroom, 8 to 25 cm across, coated in a fine powder that rubs off. The same coating sheathes the stout stem like a boot and flares into a wide ring. The gills are pale ochre, then rusty. The flesh is whitish to yellowish, with a faint smell of bitter almond. It is uncommon, but forms large groups on rich, disturbed soil, often among nettles."
  fr: "Grand champignon fauve doré de 8 à 25 cm, couvert d’une fine poudre détersile. Le même revêtement gaine le pied robuste comme une botte et s’évase en un large anneau. Lames ocre pâle, puis rouille. Chair blanchâtre à jaunâtre, à légère odeur d’amande amère. Peu commune, elle forme de grandes troupes sur les sols riches et remués, souvent parmi les orties."
summary:
  en: ["Large, powdery, tawny cap", "Boot-like sheath with a flaring ring", "Rusty ochre gills"]
  fr: ["Grand chapeau doré et poudré", "Armille en botte à anneau évasé", "Lames ocre rouille"]
lookAlikes:
  - id: gymnopilus-junonius
    distinguishingFeature:
      en: "A fibrous cap, in tufts on wood."
      fr: "Un chapeau fibrilleux, en touffes sur le bois."
    reverseFeature:
      en: "A powdery cap and sheath, on soil."
      fr: "Un chapeau et une armille poudrés, au sol."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, light-brown]
  host-tree: [other-broadleaf, poplar, alder, grassland, oak, beech, chestnut, hornbeam, birch, spruce]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown, orange]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [aniseed, mild]
  spore-print: [brown, yellow]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 15, colors: ['#c48838', '#dca858'], features: [granular] }
  hymenophore: { color: '#c8964c', youngColor: '#e6d09c', attachment: notched, spacing: crowded }
  stipe: { height: 15, width: 2.8, colors: ['#e4c890', '#d09c4c'], shape: club, ring: sheath, ringColor: '#d4a254' }
  flesh: { color: '#f0e4bc' }
