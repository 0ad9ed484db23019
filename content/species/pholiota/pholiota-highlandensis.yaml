id: pholiota-highlandensis
edition: full
sciName: Pholiota highlandensis
authority: "(Peck) Quadr. & Lunghini"
family: Strophariaceae
order: Agaricales
synonyms: [Agaricus highlandensis, Agaricus carbonarius, Pholiota carbonaria]
commonNames:
  en: [Bonfire Scalycap]
  fr: [Pholiote des charbonnières]
  it: []
  de: [Kohlen-Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 258
fruitingMonths: [1, 3, 4, 5, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Not eaten: small, slimy and gritty with ash."
  fr: "Ne se consomme pas : petite, visqueuse et souillée de cendre."
description:
  en: >-
    This scalycap grows only on burnt ground and charred wood, often in crowds, at almost any season. The smooth, sticky cap, 2 to 5 cm wide, is orange-brown with a paler edge. The gills turn from clay to dull brown. The yellowish stem is flecked with small fibrous scales below a faint veil zone and darkens at the base.
  fr: >-
    Cette pholiote ne vient que sur les places à feu et le bois carbonisé, souvent en nombre, presque en toute saison. Chapeau lisse et visqueux de 2 à 5 cm, brun orangé, plus pâle au bord. Lames argile puis brun terne. Le pied jaunâtre, pelucheux sous une faible zone cortinale, fonce à la base.
summary:
  en: ["Sticky orange-brown cap", "Flecked yellowish stem", "On burnt ground"]
  fr: ["Chapeau brun orangé visqueux", "Pied jaunâtre pelucheux", "Sur places à feu"]
lookAlikes:
  - id: hebeloma-mesophaeum
    distinguishingFeature:
      en: "A duller, dark-centred cap and a radish smell."
      fr: "Un chapeau plus terne, à centre sombre, et une odeur de radis."
    reverseFeature:
      en: "An orange-brown cap and a flecked stem, always on burnt ground."
      fr: "Un chapeau brun orangé et un pied pelucheux, toujours sur brûlis."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, orange, dark-brown, yellow]
  host-tree: [spruce, pine, larch, beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [yellow, white, brown]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [burnt]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.5, colors: ['#9a5428', '#b87c40', '#d2ac6c'], features: [viscid] }
  hymenophore: { color: '#9c7c50', attachment: adnate, spacing: crowded }
  stipe: { height: 4, width: 0.5, colors: ['#dfd09c', '#a88050'], scales: '#9c7040' }
  flesh: { color: '#dccc98' }
