id: mycena-amicta
edition: full
sciName: Mycena amicta
authority: "(Fr.) Quél."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena calorrhiza, Mycena iris]
commonNames:
  en: [Coldfoot Bonnet]
  fr: []
  it: []
  de: [Geschmückter Helmling]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 234
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is not known; do not eat."
  fr: "Sa comestibilité n’est pas connue ; à ne pas consommer."
description:
  en: >-
    Look for a touch of blue-green at the foot of the stem or on the rim of young caps. The conical cap, 5 to 15 mm wide, is otherwise grey-beige, with a rubbery skin that peels off whole. The gills are greyish white, and the grey stem is densely downy along its length. It grows on conifer litter and rotten wood, less often under broadleaf trees, from spring to late autumn.
  fr: >-
    Il faut chercher une touche de bleu-vert à la base du pied ou au bord des jeunes chapeaux. Pour le reste, le chapeau, conique, de 5 à 15 mm, est gris-beige, à pellicule élastique séparable. Lames blanc grisâtre ; pied gris, entièrement pubescent. Elle vient sur la litière et le bois pourri de conifères, plus rarement de feuillus, du printemps à la fin de l’automne.
summary:
  en: ["Blue-green stem base", "Downy grey stem", "Peelable cap skin"]
  fr: ["Base du pied bleu-vert", "Pied gris pubescent", "Pellicule du chapeau séparable"]
lookAlikes:
  - id: mycena-filopes
    distinguishingFeature:
      en: "No blue, a smooth stem and an iodine smell on drying."
      fr: "Aucun bleu, un pied lisse et une odeur d’iode en séchant."
    reverseFeature:
      en: "A downy stem, often blue at the base."
      fr: "Un pied pubescent, souvent bleu à la base."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, blue, olive]
  host-tree: [spruce, pine, beech, oak]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, purple, green, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [velvety, smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.2, colors: ['#8c8470','#aaa894','#92aaa8'], features: [striate] }
  hymenophore: { color: '#dcdad0', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.14, colors: ['#bcbab0','#96948a','#4e8a98'], features: [velvety] }
