id: cortinarius-praestans
edition: full
sciName: Cortinarius praestans
authority: "(Cordier) Gillet"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Goliath Webcap]
  fr: [Cortinaire remarquable]
  it: []
  de: [Schleiereule, Blaugestiefelter Schleimkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 323
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "Eaten cooked in the Jura and Switzerland, but only after expert checking, since other webcaps are deadly. Some specialists advise against all webcaps, and this one is also scarce in many regions."
  fr: "Consommé cuit dans le Jura et en Suisse, mais seulement après contrôle par un expert, d’autres cortinaires étant mortels. Certains spécialistes déconseillent tous les cortinaires ; celui-ci est en outre rare dans bien des régions."
description:
  en: "The giant of the webcaps reaches 20 cm or more. Its sticky, chocolate to wine-brown cap carries whitish veil patches and becomes deeply furrowed at the edge. The gills turn from greyish lilac to clay. The massive, swollen stem is belted with silky bluish-white veil, and the flesh is pale and almost odourless. It forms rings in broadleaved woods on limestone."
  fr: "Ce géant des cortinaires atteint 20 cm et plus. Le chapeau visqueux, chocolat à brun vineux, porte des plaques de voile blanchâtres et se cannelle fortement à la marge. Lames gris lilacin puis argile. Le pied massif, renflé, est guirlandé d’un voile soyeux blanc bleuté ; chair pâle, presque inodore. Il forme des cercles sous les feuillus, en terrain calcaire."
summary:
  en: ["Huge wine-brown cap with a furrowed edge", "Whitish veil patches", "Massive stem belted bluish white"]
  fr: ["Énorme chapeau brun vineux à marge cannelée", "Plaques de voile blanchâtres", "Pied massif guirlandé de blanc bleuté"]
lookAlikes:
  - id: cortinarius-traganus
    distinguishingFeature:
      en: "A dry lilac cap and saffron-brown, strong-smelling flesh."
      fr: "Un chapeau lilas sec et une chair safranée très odorante."
    reverseFeature:
      en: "A sticky wine-brown cap and whitish flesh."
      fr: "Un chapeau visqueux brun vineux et une chair blanchâtre."
  - id: cortinarius-largus
    distinguishingFeature:
      en: "A smaller, paler cap without furrows or veil patches."
      fr: "Un chapeau plus petit, plus pâle, sans cannelures ni plaques."
    reverseFeature:
      en: "A furrowed cap edge and thick veil belts."
      fr: "Une marge cannelée et d’épaisses guirlandes de voile."
  - id: cortinarius-bolaris
    distinguishingFeature:
      en: "A small, dry cap with red scales, and yellowing flesh."
      fr: "Un petit chapeau sec à écailles rouges et une chair jaunissante."
    reverseFeature:
      en: "A huge, sticky, furrowed cap and unchanging flesh."
      fr: "Un énorme chapeau visqueux et cannelé, une chair immuable."
    isExpertOnly: true
  - id: inosperma-erubescens
    distinguishingFeature:
      en: "A conical, fibrous, pale cap that reddens."
      fr: "Un chapeau conique, fibreux et pâle, rougissant."
    reverseFeature:
      en: "A sticky wine-brown cap and a massive, belted stem."
      fr: "Un chapeau visqueux brun vineux et un pied massif guirlandé."
    isExpertOnly: true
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
  cap-margin: [striate, plain]
  spore-print: [brown]
  cap-color: [dark-brown, purple, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, spruce]
  flesh-color: [white]
  cap-surface: [viscid, warty, dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-color: [white, purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, gray, purple, white]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [banded, smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 17, colors: ['#643828', '#7a4838', '#8c6050'], patches: '#a8908c', features: [viscid, grooved] }
  hymenophore: { color: '#a8845c', attachment: notched, spacing: crowded, youngColor: '#c4b8c4' }
  stipe: { height: 14, width: 4, colors: ['#e4dee0', '#dcd2c4'], shape: club, bands: '#c8c0dc', ring: cortina }
  flesh: { color: '#ece6d8' }
