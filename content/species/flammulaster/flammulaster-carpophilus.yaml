id: flammulaster-carpophilus
edition: full
sciName: Flammulaster carpophilus
authority: "(Fr.) Earle"
family: Inocybaceae
order: Agaricales
synonyms: [Flocculina carpophila, Naucoria carpophila, Phaeomarasmius carpophilus, Tubaria carpophila]
commonNames:
  en: [Leaf Spark]
  fr: [Naucorie des faînes]
  it: []
  de: [Buchenwald-Schnitzling, Bucheckern-Flockenschüppling, Buchenwald-Flockenschnitzling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 234
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Minute, and never assessed as food."
  fr: "Minuscule, et jamais évaluée comme aliment."
description:
  en: >-
    A tiny mushroom of beech litter, growing on old husks and leaves from spring to autumn. The pale ochre to pinkish-buff cap, seldom over 1 cm wide, is coated with fine grains and slightly toothed at the edge. The spaced gills are cream, then ochre. The thread-like stem is the same colour and finely flaky. A microscope separates it from its relatives.
  fr: >-
    Minuscule espèce de la litière des hêtraies, venant sur les vieilles cupules et les feuilles, du printemps à l’automne. Le chapeau ocre pâle à beige rosé, dépassant rarement 1 cm, est couvert de fins granules et un peu denticulé au bord. Lames espacées, crème puis ocre. Pied filiforme, concolore, finement floconneux. Le microscope la sépare de ses voisines.
summary:
  en: ["Tiny grainy buff cap", "On beech husks and leaves"]
  fr: ["Minuscule chapeau beige granuleux", "Sur cupules et feuilles de hêtre"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, white]
  host-tree: [beech]
  flesh-color: [white, yellow, brown]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [cone, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, white, brown]
  gill-attachment: [attached]
  gill-spacing: [distant]
  cap-shape: [convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [scaly, smooth]
  smell: [mild, spicy]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 0.9, colors: ['#c8a068', '#dfc69a'], features: [granular, fringed] }
  hymenophore: { color: '#d4b884', attachment: notched, spacing: distant }
  stipe: { height: 2.4, width: 0.1, colors: ['#dcc498', '#c09c68'] }
