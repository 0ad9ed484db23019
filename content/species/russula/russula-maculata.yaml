id: russula-maculata
edition: full
sciName: Russula maculata
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule maculée]
  it: []
  de: [Gefleckter Täubling, Großsporiger Flecken-Täubling, Flecken-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 245
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, and not rated by the lists consulted."
  fr: "Âcre, et non évaluée par les listes consultées."
description:
  en: >-
    The firm, shiny cap, 5 to 10 cm wide, is red to orange, fading to yellowish in places and freckled with rusty spots. The gills ripen orange-yellow. The hard stem, white or slightly pink, browns from the base. Its acrid flesh smells faintly of fruit or cedar wood. It grows in warm woods of oak and beech on limestone.
  fr: >-
    Le chapeau ferme et brillant, de 5 à 10 cm, rouge à orangé, se décolore par endroits en jaunâtre et se crible de taches rouille. Les lames deviennent jaune orangé. Le pied dur, blanc ou un peu rosé, brunit depuis la base. La chair âcre sent faiblement le fruit ou le cèdre. Elle vient dans les chênaies et hêtraies chaudes, sur calcaire.
summary:
  en: ["Red-orange cap with rusty spots", "Orange-yellow gills", "Broadleaved woods on limestone"]
  fr: ["Chapeau rouge orangé taché de rouille", "Lames jaune orangé", "Feuillus sur calcaire"]
lookAlikes:
  - id: russula-aurea
    distinguishingFeature:
      en: "Lemon-yellow gill edges and a yellow-washed stem."
      fr: "Des arêtes jaune citron et un pied lavé de jaune."
    reverseFeature:
      en: "Rusty spots, and no yellow on the stem."
      fr: "Des taches rouille et un pied sans jaune."
traits:
  hymenophore: [gills]
  cap-color: [red, orange, pink, yellow]
  host-tree: [oak, beech, hornbeam]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, red, brown]
  stipe-width: [over-10]
  gill-color: [yellow, orange]
  spore-print: [yellow]
  smell: [fruity, spicy, mild]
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
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#dcac6c', '#d06848', '#c84c40'], features: [viscid], spots: '#8c4424' }
  hymenophore: { color: '#e6bc64', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5.5, width: 2, colors: ['#f0ece0', '#dcc8a8'] }
