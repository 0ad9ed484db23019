id: hygrophorus-marzuolus
edition: full
sciName: Hygrophorus marzuolus
authority: "(Fr.) Bres."
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: [March Waxy Cap]
  fr: [Hygrophore de mars]
  it: []
  de: [Märzschneckling, Märzellerling, Schneepilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikidata]
franceRecordCount: 259
fruitingMonths: [1, 2, 3, 4, 5]
edibility: edible
edibilityNote:
  en: "An excellent early edible once cooked. It is rare or protected in some regions; do not rake the litter to find it."
  fr: "Excellent comestible précoce, à cuire. Rare ou protégé dans certaines régions ; ne ratissez pas la litière pour le trouver."
description:
  en: "Soon after the snow melts, this stocky woodwax develops hidden under moss and needles. The irregular cap, 4 to 12 cm wide, is white while buried and turns slate grey to blackish in the light. Thick, waxy, widely spaced gills go from white to grey, like the short, solid stem. It grows with fir, spruce, pine and beech, mostly in the mountains."
  fr: "Peu après la fonte des neiges, cet hygrophore trapu se développe caché sous la mousse et les aiguilles. Le chapeau irrégulier, de 4 à 12 cm, blanc tant qu’il est enfoui, devient ardoise à noirâtre à la lumière. Les lames épaisses, cireuses et espacées grisonnent, comme le pied court et plein. Sous sapins, épicéas, pins et hêtres, surtout en montagne."
summary:
  en: ["Slate-grey cap, half buried", "Thick, waxy, greying gills", "In late winter and spring"]
  fr: ["Chapeau ardoise à demi enfoui", "Lames épaisses, cireuses, grisonnantes", "En fin d’hiver et au printemps"]
lookAlikes:
  - id: entoloma-vernum
    distinguishingFeature:
      en: "A thin conical cap, a slim stem and pinkish gills."
      fr: "Un mince chapeau conique, un pied grêle et des lames rosées."
    reverseFeature:
      en: "A thick, stocky build and waxy grey-white gills."
      fr: "Un port épais et trapu, des lames cireuses gris-blanc."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "A finely scaly brown cap and a veil on the stem, in autumn."
      fr: "Un chapeau brun finement écailleux et un pied voilé, en automne."
    reverseFeature:
      en: "A smooth slate cap and no veil, in early spring."
      fr: "Un chapeau ardoise lisse, sans voile, au premier printemps."
    isExpertOnly: true
  - id: desarmillaria-tabescens
    distinguishingFeature:
      en: "Scaly honey-brown caps in dense tufts, in summer and autumn."
      fr: "Des chapeaux brun miel écailleux en touffes denses, en été et en automne."
    reverseFeature:
      en: "A slate cap and thick, waxy gills, in early spring."
      fr: "Un chapeau ardoise et d’épaisses lames cireuses, au premier printemps."
    isExpertOnly: true
  - id: gymnopus-fusipes
    distinguishingFeature:
      en: "A red-brown cap and a tough, grooved, rooting stem."
      fr: "Un chapeau brun-roux et un pied tenace, sillonné, radicant."
    reverseFeature:
      en: "A slate cap and a short, tender, pale stem."
      fr: "Un chapeau ardoise et un pied court, tendre et pâle."
    isExpertOnly: true
  - id: megacollybia-platyphylla
    distinguishingFeature:
      en: "A thin, streaky cap and white cords at the base."
      fr: "Un chapeau mince et rayé, des cordons blancs à la base."
    reverseFeature:
      en: "Thick flesh, waxy gills and no cords."
      fr: "Une chair épaisse et des lames cireuses, sans cordons."
    isExpertOnly: true
  - id: tricholoma-ustale
    distinguishingFeature:
      en: "A chestnut cap and notched, rust-spotted gills, in autumn."
      fr: "Un chapeau châtain et des lames échancrées tachées de roux, en automne."
    reverseFeature:
      en: "A slate cap and thick, greying gills, in early spring."
      fr: "Un chapeau ardoise et d’épaisses lames grisonnantes, au premier printemps."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [gray, black, white, dark-brown]
  host-tree: [spruce, pine, beech, oak, chestnut]
  flesh-color: [white, gray]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white, gray]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 8.5, colors: ['#444448', '#606064', '#8c8c8c'], mottle: '#c8c6c0', features: [wavy] }
  hymenophore: { color: '#d0d0cc', attachment: subdecurrent, spacing: distant, youngColor: '#eeece4' }
  stipe: { height: 5, width: 2.4, colors: ['#e8e8e4', '#c4c4c0'] }
