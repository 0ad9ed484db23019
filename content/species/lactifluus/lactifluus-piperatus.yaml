id: lactifluus-piperatus
edition: full
sciName: Lactifluus piperatus
authority: "(L.) Roussel"
family: Russulaceae
order: Russulales
synonyms: [Agaricus piperatus, Lactarius piperatus]
commonNames:
  en: [Peppery Milkcap]
  fr: [Lactaire poivré]
  it: []
  de: [Langstieliger Pfeffer-Milchling, Pfeffermilchling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 977
fruitingMonths: [6, 7, 8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Fiercely peppery and hard on the stomach. It is eaten in parts of eastern Europe after special preparation, but no list consulted rates it plainly edible."
  fr: "Très poivré et indigeste. Consommé en Europe de l’Est après préparation spéciale, il n’est donné comestible sans réserve par aucune liste consultée."
description:
  en: >-
    The dry, smooth, creamy-white cap, 6 to 15 cm across, becomes funnel-shaped and may crack or spot with ochre. Its narrow, forking gills are so crowded that they can hardly be told apart. The solid white stem is fairly long and tapers downwards. The copious white milk is extremely peppery. It appears in summer, often in rows, under oak and beech.
  fr: >-
    Le chapeau sec et glabre, blanc crème, de 6 à 15 cm, se creuse en entonnoir et peut se gercer ou se tacher d’ocre. Les lames, étroites et fourchues, sont si serrées qu’on les distingue à peine. Le pied blanc, plein, assez long, s’atténue vers le bas. Le lait blanc, abondant, est extrêmement poivré. Il paraît en été, souvent en lignes, sous chênes et hêtres.
summary:
  en: ["Smooth white funnel", "Extremely crowded gills", "Copious white milk"]
  fr: ["Entonnoir blanc et glabre", "Lames extrêmement serrées", "Lait blanc abondant"]
lookAlikes:
  - id: lactifluus-vellereus
    distinguishingFeature:
      en: "A fleecy cap, spaced gills and a very short stem."
      fr: "Un chapeau laineux, des lames espacées et un pied très court."
    reverseFeature:
      en: "A smooth cap and extremely crowded gills."
      fr: "Un chapeau glabre et des lames extrêmement serrées."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, beech, chestnut, hornbeam]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 11, colors: ['#e6dcc0', '#f0eada'] }
  hymenophore: { color: '#f0e6c8', attachment: decurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 7, width: 2.2, colors: ['#f0ece0'], shape: tapering }
