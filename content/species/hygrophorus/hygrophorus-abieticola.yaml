id: hygrophorus-abieticola
edition: full
sciName: Hygrophorus abieticola
authority: "Krieglst. ex Gröger & Bresinsky"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus pudorinus, Limacium pudorinum]
commonNames:
  en: [Rosy Woodwax]
  fr: [Hygrophore pudibond]
  it: []
  de: [Terpentinschneckling, Orange-Schneckling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 558
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its turpentine flavour is unpleasant and the lists consulted do not rate it. Do not eat."
  fr: "Sa saveur de térébenthine est déplaisante et les listes consultées ne le classent pas. Ne pas consommer."
description:
  en: "Long known as Hygrophorus pudorinus, this large woodwax smells of resin or turpentine. The slightly slimy cap, 5 to 15 cm wide, is apricot to pinkish orange. Its spaced gills are cream with a salmon glow, and the thick stem is dotted with white flakes above and yellow-orange at the base. It grows in troops under silver fir on limestone."
  fr: "Longtemps nommé Hygrophorus pudorinus, ce grand hygrophore sent la résine ou la térébenthine. Le chapeau un peu visqueux, de 5 à 15 cm, est abricot à orangé rosé. Les lames espacées sont crème à reflet saumon ; le pied épais, floconneux de blanc en haut, est jaune orangé à la base. Il vient en troupes sous les sapins, sur calcaire."
summary:
  en: ["Large, slimy apricot cap", "Turpentine smell", "Under silver fir"]
  fr: ["Grand chapeau visqueux abricot", "Odeur de térébenthine", "Sous les sapins"]
lookAlikes:
  - id: hygrophorus-nemoreus
    distinguishingFeature:
      en: "A dry cap and a floury smell, under oak."
      fr: "Un chapeau sec et une odeur de farine, sous chênes."
    reverseFeature:
      en: "A slimy cap and a resinous smell, under fir."
      fr: "Un chapeau visqueux et une odeur de résine, sous sapins."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [orange, pink, yellow]
  host-tree: [spruce]
  flesh-color: [white, orange-red]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, orange, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white, pink, orange]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [scaly, smooth]
  smell: [chemical, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9.5, colors: ['#dc9450', '#e4ac74', '#ecc8a0'], features: [viscid] }
  hymenophore: { color: '#f0dcc0', attachment: subdecurrent, spacing: distant }
  stipe: { height: 9, width: 2.2, colors: ['#f0e8d8', '#ecd0a8', '#e4b060'], dots: '#f6f2e8' }
