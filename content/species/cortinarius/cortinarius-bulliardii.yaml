id: cortinarius-bulliardii
edition: full
sciName: Cortinarius bulliardii
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius colus]
commonNames:
  en: [Hotfoot Webcap]
  fr: [Cortinaire de Bulliard, Cortinaire à base rouge, Cortinaire à pied de feu]
  it: []
  de: [Feuerfüßiger Gürtelfuß, Zinnoberfüßiger Wasserkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 258
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists consulted do not rate this red-pigmented webcap. Do not eat."
  fr: "Les listes consultées ne classent pas ce cortinaire à pigment rouge. Ne pas consommer."
description:
  en: "The foot of the stem looks dipped in vermilion, while its top is whitish to lilac. The smooth cap, 4 to 8 cm wide, is chestnut to red-brown and fades as it dries. Broad gills start violet and end rust brown. The smell is slight. It is an autumn species of warm beech, oak and hornbeam woods on limestone."
  fr: "La base du pied semble trempée dans le vermillon, alors que son sommet est blanchâtre à lilas. Le chapeau lisse, de 4 à 8 cm, châtain à brun-rouge, pâlit en séchant. Les lames larges, d’abord violettes, finissent brun rouille. Odeur faible. C’est une espèce automnale des bois chauds de hêtres, de chênes et de charmes, sur calcaire."
summary:
  en: ["Fiery red stem base", "Violet young gills", "Chestnut cap"]
  fr: ["Base du pied rouge feu", "Jeunes lames violettes", "Chapeau châtain"]
lookAlikes: []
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
  cap-color: [dark-brown, light-brown, red]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color: [brown, white, orange-red]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [red, white, purple, orange]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, purple]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#6c3c2c', '#845038', '#9c7054'], features: [hygrophanous] }
  hymenophore: { color: '#845444', attachment: notched, youngColor: '#84648c' }
  stipe: { height: 7, width: 1.2, colors: ['#d0c4d0', '#c89880', '#cc4020'], shape: club, fibrils: '#c84c2c', ring: cortina }
  flesh: { color: '#ccb4a0', baseColor: '#c8603c' }
