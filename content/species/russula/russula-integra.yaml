id: russula-integra
edition: full
sciName: Russula integra
authority: "(L.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula campestris, Russula polychroma]
commonNames:
  en: [Nutty Brittlegill]
  fr: [Russule intègre, Russule champêtre, Russule des épicéas]
  it: []
  de: [Brauner Ledertäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18]
franceRecordCount: 1520
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good, crunchy edible when cooked, but acrid, poisonous species share its woods and can match it in cap, gills and white stem. Have it checked by an expert."
  fr: "Bon comestible croquant, à cuire, mais des espèces âcres et toxiques partagent ses bois, parfois avec le même chapeau, les mêmes lames et le même pied blanc. Faites-la contrôler par un expert."
description:
  en: >-
    The shiny cap, 6 to 12 cm wide, is very variable, mostly brown mixed with purple, olive or yellow, and often paler in the middle. Thick, broad gills ripen to a rich yellow. The stout stem stays white, without any pink, and the flesh is hard and mild. It is abundant in mountain forests of spruce and fir from summer on.
  fr: >-
    Le chapeau luisant, de 6 à 12 cm, est très variable, surtout brun mêlé de pourpre, d’olive ou de jaune, souvent plus pâle au centre. Les lames, larges et épaisses, deviennent d’un beau jaune. Le pied robuste reste blanc, sans trace de rose, et la chair est dure et douce. Elle abonde dès l’été dans les pessières et sapinières de montagne.
summary:
  en: ["Shiny brown to purplish cap", "Thick yellow gills", "Firm white stem, mountain conifers"]
  fr: ["Chapeau luisant, brun à pourpré", "Lames jaunes épaisses", "Pied blanc ferme, conifères de montagne"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, purple, red, olive, yellow]
  host-tree: [spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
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
  cap: { shape: depressed, diameter: 9, colors: ['#8c7040', '#6c3c2c', '#7c443c'], features: [viscid] }
  hymenophore: { color: '#e4c878', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6.5, width: 2.3, colors: ['#f0ece0'] }
