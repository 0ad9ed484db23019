id: lactarius-fuliginosus
edition: full
sciName: Lactarius fuliginosus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus fuliginosus]
commonNames:
  en: [Sooty Milkcap]
  fr: [Lactaire fuligineux, Lactaire enfumé]
  it: []
  de: [Rußfarbener Milchling, Rußstieliger Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1337
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Slightly acrid, and not rated by the lists consulted."
  fr: "Un peu âcre, et non évalué par les listes consultées."
description:
  en: >-
    The dry, finely velvety cap, 4 to 10 cm across, is sooty to greyish brown, and the stem is nearly the same shade. Between them the gills are ochre-cream. The milk is white, but wounds and cut flesh turn salmon pink within minutes. It grows mostly under beech and oak. A microscope helps to separate the several sooty milkcaps.
  fr: >-
    Le chapeau sec, finement velouté, de 4 à 10 cm, est brun de suie à gris-brun, et le pied presque de même teinte. Entre les deux, les lames sont crème ochracé. Le lait est blanc, mais les blessures et la chair coupée deviennent rose saumon en quelques minutes. Il pousse surtout sous hêtres et chênes. Le microscope aide à séparer les lactaires de ce groupe.
summary:
  en: ["Velvety sooty-brown cap and stem", "Ochre gills", "Flesh turning salmon pink"]
  fr: ["Chapeau et pied brun de suie, veloutés", "Lames ocre", "Chair devenant rose saumon"]
lookAlikes:
  - id: lactarius-picinus
    distinguishingFeature:
      en: "A blackish-brown cap, under mountain spruce."
      fr: "Un chapeau brun-noir, sous épicéas de montagne."
    reverseFeature:
      en: "A paler cap, under broadleaved trees."
      fr: "Un chapeau plus clair, sous feuillus."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, gray]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [pink-red]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, velvety]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#64544c', '#84705c'], features: [velvety] }
  hymenophore: { color: '#e0c898', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 5.5, width: 1.4, colors: ['#a8947c', '#887460'] }
  flesh: { change: '#e09480' }
