id: amanita-excelsa
edition: full
sciName: Amanita excelsa
authority: "(Fr.) Bertill."
family: Amanitaceae
order: Agaricales
synonyms: [Amanita spissa, Agaricus excelsus, Amanita ampla]
commonNames:
  en: ["Grey Spotted Amanita"]
  fr: ["Amanite épaisse", "Amanite élevée"]
  it: []
  de: [Grauer Wulstling, Grauer Perlpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3278
fruitingMonths: [6,7,8,9,10,11]
edibility: inedible
edibilityNote:
  en: "Some people eat it cooked, but sources disagree and it is very like the poisonous panthercap. Leave it."
  fr: "Parfois consommée cuite, mais les avis divergent et elle ressemble beaucoup à l’amanite panthère. À délaisser."
description:
  en: "Flat, mealy grey patches map the grey-brown cap, which is 6 to 15 cm across and unlined at the edge. The gills are white and the flesh does not redden. The sturdy stem has a ring grooved on its upper side, greyish scales below it, and a turnip-shaped base without a rim. It smells faintly of radish. Common from early summer on acid soil, under conifers and broadleaved trees."
  fr: "Chapeau de 6 à 15 cm, gris-brun, à marge lisse, couvert de plaques grises et farineuses en carte de géographie. Lames blanches, chair non rougissante. Le pied, robuste, porte un anneau strié dessus, puis des squames grisâtres jusqu’à une base en navet, sans bourrelet. Légère odeur de rave. Commune dès le début de l’été sur sol acide, sous conifères et feuillus."
summary:
  en: ["Grey patches on a grey-brown cap", "Grooved ring", "Unchanging flesh smelling of radish"]
  fr: ["Plaques grises sur fond gris-brun", "Anneau strié", "Chair immuable à odeur de rave"]
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, light-brown]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, gray]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, banded, smooth]
  smell: [radish, mild]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 11, colors: ['#5f5244', '#85776a'], patches: '#b9b4aa' }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 2.1, colors: ['#f0ece0', '#d6d0c4'], shape: bulb, ring: skirt, scales: '#aaa398' }
