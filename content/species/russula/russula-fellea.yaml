id: russula-fellea
edition: full
sciName: Russula fellea
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Geranium Brittlegill]
  fr: [Russule de fiel]
  it: []
  de: [Gallentäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2008
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter and very acrid, and liable to upset the stomach."
  fr: "Amère et très âcre, elle peut déranger l’estomac."
description:
  en: >-
    Cap, gills and stem all share the same straw to honey tone, a little deeper at the centre of the cap, which is 4 to 9 cm wide. The skin peels only at the edge. The firm, very acrid flesh smells distinctly of geranium leaves or stewed apples. It is common in autumn under beech, more rarely with oak or spruce.
  fr: >-
    Chapeau, lames et pied partagent la même teinte paille à miel, un peu plus soutenue au centre du chapeau, large de 4 à 9 cm. La cuticule ne se pèle qu’au bord. La chair, ferme et très âcre, sent nettement le pélargonium ou la compote de pommes. Elle est commune en automne sous les hêtres, plus rare sous chênes ou épicéas.
summary:
  en: ["Honey-coloured all over", "Smell of geranium leaves", "Under beech"]
  fr: ["Entièrement couleur de miel", "Odeur de pélargonium", "Sous hêtres"]
lookAlikes:
  - id: russula-ochroleuca
    distinguishingFeature:
      en: "White gills and stem, and almost no smell."
      fr: "Des lames et un pied blancs, presque pas d’odeur."
    reverseFeature:
      en: "Gills and stem tinted like the cap, and a geranium smell."
      fr: "Des lames et un pied concolores, une odeur de pélargonium."
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown, orange]
  host-tree: [beech, oak, spruce]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, white]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [white]
  smell: [spicy, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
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
  cap: { shape: convex, diameter: 6.5, colors: ['#c8984c', '#dcc080'] }
  hymenophore: { color: '#e6d4a0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.6, colors: ['#e6d4a4'] }
