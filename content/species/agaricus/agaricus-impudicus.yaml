id: agaricus-impudicus
edition: full
sciName: Agaricus impudicus
authority: "(Rea) Pilát"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus reae, Agaricus variegans]
commonNames:
  en: ["Tufted Wood Mushroom"]
  fr: [Agaric variable]
  it: []
  de: [Braunscheckiger Stink-Champignon]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 469
fruitingMonths: [8,9,10,11,12]
edibility: unknown
edibilityNote:
  en: "Sources differ on whether it can be eaten, and it resembles the poisonous inky mushroom."
  fr: "Les sources divergent sur sa comestibilité, et il ressemble à l’agaric pintade, toxique."
description:
  en: "Dark brown scales spread out from a solid brown centre over the paler cap, 5 to 12 cm across. The gills are greyish pink, then dark brown. The white stem has a hanging ring and a slightly swollen base. The flesh turns faintly pink at most and has a rubbery smell like that of the stinking dapperling. It grows in woods and parks, often under coastal conifers."
  fr: "Chapeau de 5 à 12 cm, à centre brun uni d’où rayonnent des squames brun foncé sur fond plus clair. Lames gris rosé, puis brun sombre. Le pied, blanc, porte un anneau pendant et s’épaissit un peu à la base. La chair rosit tout au plus et dégage une odeur de caoutchouc rappelant la lépiote crêtée. Bois et parcs, souvent sous les conifères du littoral."
summary:
  en: ["Dark brown scales", "Flesh hardly changing", "Rubbery smell"]
  fr: ["Squames brun foncé", "Chair presque immuable", "Odeur de caoutchouc"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown]
  host-tree: [pine, spruce, oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color-change: [none, pink-red]
  flesh-color: [white]
  cap-surface: [scaly, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, gray, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [chemical, foul, radish, mild]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8.5, colors: ['#ac9078', '#dccdb8'], disc: '#503626', scales: '#644430' }
  hymenophore: { color: '#8a6a62', youngColor: '#d8c0b8', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.3, colors: ['#eee8dc'], shape: club, ring: skirt }
