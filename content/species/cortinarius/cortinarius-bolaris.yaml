id: cortinarius-bolaris
edition: full
sciName: Cortinarius bolaris
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Dappled Webcap]
  fr: [Cortinaire teint en rouge]
  it: []
  de: [Rotschuppiger Raukopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 829
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Generally regarded as poisonous, although its toxins are poorly known."
  fr: "Généralement tenu pour toxique, bien que ses toxines soient mal connues."
description:
  en: "Small, flat, brick-red scales dapple the pale ground of both the dry cap, 3 to 7 cm wide, and the stem. The gills are buff, then cinnamon. Its whitish flesh yellows when cut, especially in the base, and handled parts slowly turn orange-red. It has little smell and grows under beech, oak and birch on acid soil from summer to autumn."
  fr: "De petites écailles apprimées rouge brique mouchettent, sur fond pâle, le chapeau sec de 3 à 7 cm ainsi que le pied. Lames beiges puis cannelle. La chair blanchâtre jaunit à la coupe, surtout à la base, et les parties manipulées rougissent lentement. Peu odorant, il pousse sous hêtres, chênes et bouleaux, sur sol acide, en été et en automne."
summary:
  en: ["Brick-red scales on cap and stem", "Flesh that yellows when cut"]
  fr: ["Écailles rouge brique sur le chapeau et le pied", "Chair jaunissant à la coupe"]
lookAlikes:
  - id: cortinarius-rubicundulus
    distinguishingFeature:
      en: "A streaky ochre cap without distinct red scales."
      fr: "Un chapeau ocre fibrilleux, sans écailles rouges nettes."
    reverseFeature:
      en: "Distinct red scales on a pale ground."
      fr: "Des écailles rouges nettes sur fond pâle."
traits:
  hymenophore: [gills]
  flesh-color-change: [yellow, none]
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
  cap-color: [red, orange, light-brown, pink]
  host-tree: [oak, beech, chestnut, hornbeam, birch]
  flesh-color: [white, yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [red, white, orange, yellow-and-red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [brown, yellow]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly, banded]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#d0a07c', '#e0c4a0'], scales: '#ac3c28' }
  hymenophore: { color: '#b48a58', attachment: adnate, youngColor: '#d4bc94' }
  stipe: { height: 5.5, width: 1, colors: ['#e8dcc4', '#dcbc94'], scales: '#b4442c', ring: cortina }
  flesh: { color: '#ece2c8', change: '#e0bc48', changeZone: base }
