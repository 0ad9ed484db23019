id: cortinarius-rubicundulus
edition: full
sciName: Cortinarius rubicundulus
authority: "(Rea) A. Pearson"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius pseudobolaris]
commonNames:
  en: [Ruddy webcap]
  fr: [Cortinaire brun orangé]
  it: []
  de: [Gilbender Raukopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 272
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated, and a close relative of the dappled webcap, which is held to be poisonous. Do not eat."
  fr: "Non classé, et proche parent du cortinaire teint en rouge, tenu pour toxique. Ne pas consommer."
description:
  en: "Wherever it is touched or cut, this pale webcap turns chrome yellow and then slowly orange-red. The dry, often irregular cap, 3 to 8 cm across, is ochre with reddening fibres. The gills are buff to cinnamon and the stem whitish and swollen. It has little smell and grows on acid soil under spruce, beech or oak from summer."
  fr: "Partout où on le touche ou le coupe, ce cortinaire pâle vire au jaune de chrome puis lentement au rouge orangé. Le chapeau sec, souvent irrégulier, de 3 à 8 cm, est ocre à fibrilles rougissantes. Lames beiges à cannelle ; pied blanchâtre et renflé. Peu odorant, il vient dès l’été sur sol acide, sous épicéas, hêtres ou chênes."
summary:
  en: ["Flesh turning bright yellow", "Ochre cap with reddening fibres"]
  fr: ["Chair virant au jaune vif", "Chapeau ocre à fibrilles rougissantes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [yellow]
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
  cap-color: [yellow, light-brown, orange, red]
  host-tree: [spruce, oak, beech, chestnut, hornbeam, pine]
  flesh-color: [white, yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [brown, yellow]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#c8884c', '#d4a86c', '#e0c494'], fibrils: '#bc5c34' }
  hymenophore: { color: '#bc9058', attachment: adnate, spacing: crowded, youngColor: '#dcc89c' }
  stipe: { height: 6.5, width: 1.5, colors: ['#ece2c8', '#dcb470'], shape: club, fibrils: '#c86c3c', ring: cortina }
  flesh: { color: '#ece4c8', change: '#e4c038' }
