id: russula-ionochlora
edition: full
sciName: Russula ionochlora
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: [Russula variegatula]
commonNames:
  en: [Oilslick Brittlegill]
  fr: [Russule verte et violette]
  it: []
  de: [Kleiner Frauentäubling, Papageien-Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 317
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mostly mild, but unrated in the lists consulted; green caps can recall the Death Cap."
  fr: "À peu près douce, mais absente des listes consultées ; les chapeaux verts peuvent rappeler la phalloïde."
description:
  en: >-
    The cap, 4 to 8 cm across, typically has a yellowish-green centre inside a lilac or violet rim, with a matt finish. Its brittle gills are pale cream, and the white stem is occasionally touched with violet. Nibbled spots turn pinkish. It grows under beech and oak on fairly acid soil. Only a microscope separates it surely from Russula grisea.
  fr: >-
    Le chapeau mat, de 4 à 8 cm, montre typiquement un centre vert jaunâtre entouré d’une marge lilas ou violette. Les lames cassantes sont crème pâle, et le pied blanc est parfois touché de violet. Les morsures rosissent. Elle pousse sous hêtres et chênes, sur sol plutôt acide. Seul le microscope la sépare avec certitude de Russula grisea.
summary:
  en: ["Green centre and lilac rim", "Brittle pale cream gills", "Under beech and oak"]
  fr: ["Centre vert et marge lilas", "Lames crème pâle cassantes", "Sous hêtres et chênes"]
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
      en: "Supple, greasy white gills."
      fr: "Des lames blanches, souples et lardacées."
    reverseFeature:
      en: "Cream gills that flake when rubbed."
      fr: "Des lames crème qui se brisent sous le doigt."
traits:
  hymenophore: [gills]
  cap-color: [purple, olive, gray]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, purple]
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
  cap: { shape: depressed, diameter: 6.5, colors: ['#98a068', '#888480', '#94789c'] }
  hymenophore: { color: '#eee6c8', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 5, width: 1.6, colors: ['#f0ece0'] }
