id: russula-persicina
edition: full
sciName: Russula persicina
authority: "Krombh."
family: Russulaceae
order: Russulales
synonyms: [Russula roseocremea, Russula rubicunda]
commonNames:
  en: []
  fr: [Russule couleur de pêche]
  it: []
  de: [Schwachfleckender Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 359
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, like the red brittlegills that cause stomach upsets."
  fr: "Âcre, comme les russules rouges responsables de troubles digestifs."
description:
  en: >-
    The cap, 4 to 9 cm wide, is peach pink to blood red, often with cream patches, and its skin barely peels. The cream gills run slightly down a firm stem that is white or flushed pink and yellows dully when handled. The acrid flesh smells faintly fruity. It grows on damp clay under birch, oak, poplar and willow.
  fr: >-
    Le chapeau, de 4 à 9 cm, rose pêche à rouge sang, souvent marqué de plages crème, se pèle à peine. Les lames crème descendent un peu sur un pied ferme, blanc ou lavé de rose, qui jaunit faiblement à la manipulation. La chair âcre a une légère odeur fruitée. Elle pousse sur argile humide, sous bouleaux, chênes, peupliers et saules.
summary:
  en: ["Peach-red cap with cream patches", "Cream gills slightly running down", "Under broadleaved trees"]
  fr: ["Chapeau rouge pêche à plages crème", "Lames crème un peu décurrentes", "Sous feuillus"]
lookAlikes:
  - id: russula-sanguinaria
    distinguishingFeature:
      en: "A redder stem, under pines."
      fr: "Un pied plus rouge, sous les pins."
    reverseFeature:
      en: "A mostly white stem, under broadleaved trees."
      fr: "Un pied surtout blanc, sous feuillus."
traits:
  hymenophore: [gills]
  cap-color: [red, pink, white]
  host-tree: [birch, oak, poplar, other-broadleaf, beech, hornbeam]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, red]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow, white]
  smell: [fruity, mild]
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
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6.5, colors: ['#d4584c', '#dc7468'], mottle: '#ecd8b8' }
  hymenophore: { color: '#ecdeb0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.5, colors: ['#f0ece0', '#ecd0c4'] }
