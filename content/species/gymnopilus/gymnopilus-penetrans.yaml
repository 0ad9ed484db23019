id: gymnopilus-penetrans
edition: full
sciName: Gymnopilus penetrans
authority: "(Fr.) Murrill"
family: Strophariaceae
order: Agaricales
synonyms: [Flammula penetrans, Flammula hybrida, Gymnopilus hybridus]
commonNames:
  en: ["Common Rustgill"]
  fr: [Gymnopile pénétrant, Pholiote pénétrante]
  it: []
  de: [Geflecktblättriger Flämmling, Gemeiner Flämmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 3017
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Very bitter and not eaten. It shares its logs with the deadly Funeral Bell."
  fr: "Très amer, il ne se consomme pas. Il partage ses troncs avec la galère marginée, mortelle."
description:
  en: >-
    The dry, smooth or silky cap, 3 to 7 cm wide, is golden to orange-tawny. Its crowded yellow gills become freckled with rust spots. The yellowish stem is streaked with whitish fibres, has no ring and is downy white at the base. It is very common in autumn on conifer stumps, branches and woodchips, and occasional on broadleaf wood.
  fr: >-
    Chapeau sec, lisse ou soyeux, de 3 à 7 cm, jaune d’or à fauve orangé. Les lames, jaunes et serrées, se piquettent de rouille. Pied jaunâtre rayé de fibrilles blanchâtres, sans anneau, cotonneux de blanc à la base. Très commun en automne sur souches, branches et copeaux de conifères, plus rare sur feuillus.
summary:
  en: ["Dry orange-tawny cap", "Yellow gills freckled with rust", "On conifer wood"]
  fr: ["Chapeau sec fauve orangé", "Lames jaunes piquetées de rouille", "Sur bois de conifères"]
lookAlikes:
  - id: galerina-marginata
    distinguishingFeature:
      en: "A greasy cap that dries paler, a small ring and unspotted gills."
      fr: "Un chapeau gras, hygrophane, un petit anneau et des lames non tachées."
    reverseFeature:
      en: "A dry cap, no ring and rust-spotted yellow gills."
      fr: "Un chapeau sec, pas d’anneau et des lames jaunes tachées de rouille."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [orange, yellow, light-brown]
  host-tree: [spruce, pine, larch, birch, oak, beech]
  flesh-color: [yellow, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [wood, cone]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, orange, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#bf742a', '#d8a242'] }
  hymenophore: { color: '#d8ac44', attachment: adnate, spacing: crowded, spots: '#9c5220' }
  stipe: { height: 5.5, width: 0.65, colors: ['#e2cc84', '#b4844a'], fibrils: '#ece4cc', mycelium: '#f0ece2' }
  flesh: { color: '#e4d08a' }
