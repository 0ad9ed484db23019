id: russula-parazurea
edition: full
sciName: Russula parazurea
authority: "Jul. Schäff."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Powdery Brittlegill]
  fr: [Russule bleu-vert, Russule presque bleue]
  it: []
  de: [Blaugrüner Reiftäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 873
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mostly mild, but unrated in the lists consulted; greenish caps can recall the Death Cap."
  fr: "À peu près douce, mais absente des listes consultées ; les chapeaux verdâtres peuvent rappeler la phalloïde."
description:
  en: >-
    A greyish bloom, like frost, covers the matt cap, which is 4 to 8 cm wide and the blue-green or slate colour of a stormy sea. The brittle gills are pale cream. The stem is white and rather short, with neither ring nor sac. It is frequent from early summer under oak, lime and beech, in parks and avenues on sandy soil.
  fr: >-
    Une pruine grisâtre, semblable à du givre, couvre le chapeau mat, de 4 à 8 cm, bleu-vert ou ardoise comme une mer d’orage. Les lames cassantes sont crème pâle. Le pied est blanc, assez court, sans anneau ni volve. Elle est fréquente dès le début de l’été sous chênes, tilleuls et hêtres, dans les parcs et les allées, sur sol sableux.
summary:
  en: ["Frosted blue-green cap", "Brittle pale cream gills", "Often in parks"]
  fr: ["Chapeau bleu-vert givré", "Lames crème pâle cassantes", "Souvent dans les parcs"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "Free white gills, a fibrous stem, a sac at the base and usually a ring."
      fr: "Des lames blanches libres, un pied fibreux, une volve et en général un anneau."
    reverseFeature:
      en: "Brittle cream gills and a stem that snaps like chalk, with no ring or sac."
      fr: "Des lames crème cassantes et un pied cassant comme la craie, sans anneau ni volve."
  - id: russula-cyanoxantha
    distinguishingFeature:
      en: "A greasy cap and supple white gills."
      fr: "Un chapeau gras et des lames blanches souples."
    reverseFeature:
      en: "A frosted cap and brittle cream gills."
      fr: "Un chapeau givré et des lames crème cassantes."
traits:
  hymenophore: [gills]
  cap-color: [gray, olive, blue, purple]
  host-tree: [oak, beech, other-broadleaf, birch, pine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white, yellow]
  smell: [mild]
  cap-margin: [plain]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6.5, colors: ['#4c5c5c', '#748884', '#98a4a0'], features: [velvety] }
  hymenophore: { color: '#eee6c8', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 4.5, width: 1.5, colors: ['#f0ece0'] }
