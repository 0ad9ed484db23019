id: cortinarius-elatior
edition: full
sciName: Cortinarius elatior
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Wrinkled Webcap, Tall webcap]
  fr: [Cortinaire élevé]
  it: []
  de: [Langstieliger Schleimfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, taxref-v18, uib-bolets]
franceRecordCount: 732
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Lists disagree: one allows it, another rates it inedible. It is very slimy and best left alone."
  fr: "Les listes divergent : l’une l’admet, l’autre le dit non comestible. Très visqueux, il est à délaisser."
description:
  en: "The glutinous, bell-shaped cap, 5 to 12 cm across, is ochre to olive-brown and deeply wrinkled towards the edge. Broad, rusty gills are veined on their faces. The tall stem is spindle-shaped and rooting, sheathed in pale violet slime that breaks into bands. Rubbing the base releases a honey smell. It grows in autumn under beech and oak on acid soil."
  fr: "Le chapeau glutineux, campanulé, de 5 à 12 cm, ocre à brun olivâtre, est profondément ridé-cannelé vers la marge. Les lames larges, rouille, sont veinées sur les faces. Le haut pied fusiforme et radicant est gainé d’un mucus violet pâle qui se rompt en bandes. Frottée, la base sent le miel. En automne sous hêtres et chênes, sur sol acide."
summary:
  en: ["Slimy cap with a deeply wrinkled edge", "Tall, slimy, spindle-shaped stem", "Honey smell at the base"]
  fr: ["Chapeau visqueux à marge très ridée", "Haut pied visqueux en fuseau", "Odeur de miel à la base"]
lookAlikes:
  - id: cortinarius-mucifluoides
    distinguishingFeature:
      en: "A smaller, barely wrinkled cap."
      fr: "Un chapeau plus petit, à peine ridé."
    reverseFeature:
      en: "A large, deeply wrinkled cap and veined gills."
      fr: "Un grand chapeau très ridé et des lames veinées."
  - id: cortinarius-trivialis
    distinguishingFeature:
      en: "A stem ringed with thick, brownish ridges of slime."
      fr: "Un pied cerclé d’épais bourrelets visqueux brunâtres."
    reverseFeature:
      en: "A wrinkled cap and a smoother, violet stem."
      fr: "Un chapeau ridé et un pied violacé plus lisse."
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
  cap-margin: [striate]
  spore-print: [brown]
  cap-color: [light-brown, dark-brown, olive, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch]
  flesh-color: [white, yellow]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [solid]
  gill-color: [brown, purple]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth, banded]
  smell: [fruity, mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 8.5, colors: ['#7c5c34', '#9c7c48', '#ac9870'], features: [viscid, grooved, wrinkled] }
  hymenophore: { color: '#8c603c', attachment: adnate }
  stipe: { height: 13, width: 1.7, colors: ['#e4dce0', '#c4b4d4', '#d4c8b4'], shape: spindle, features: [viscid], ring: cortina }
  flesh: { color: '#e4d8bc' }
