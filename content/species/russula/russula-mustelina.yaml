id: russula-mustelina
edition: full
sciName: Russula mustelina
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula elephantina]
commonNames:
  en: [Russet Brittlegill]
  fr: [Russule belette, Russule couleur de belette]
  it: []
  de: [Wiesel-Täubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 425
fruitingMonths: [8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good edible with very firm flesh; cook it through."
  fr: "Bon comestible à chair très ferme, à bien cuire."
description:
  en: >-
    Half buried in the soil, this heavy brittlegill looks like a cep from above. The cap, 6 to 14 cm across, is hazel to warm ochre-brown with a smooth edge. Crowded cream gills become spotted with rust, and the hard, whitish stem browns with age. The flesh is mild and almost odourless. It grows under mountain spruce and fir on acid ground.
  fr: >-
    À demi enterrée, cette lourde russule ressemble de dessus à un cèpe. Le chapeau, de 6 à 14 cm, est noisette à brun ochracé chaud, à marge unie. Les lames, crème et serrées, se tachent de rouille, et le pied dur, blanchâtre, brunit avec l’âge. Chair douce, presque inodore. Elle croît en montagne sous épicéas et sapins, sur sol acide.
summary:
  en: ["Hazel-brown cap like a cep’s", "Hard, heavy flesh", "Half buried under mountain spruce"]
  fr: ["Chapeau noisette évoquant un cèpe", "Chair dure et lourde", "À demi enterrée sous épicéas de montagne"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, orange]
  host-tree: [spruce, pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#8c5c2c', '#ac7c40'] }
  hymenophore: { color: '#eadcb4', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 6, width: 3, colors: ['#eee6d0', '#d4bc90'] }
