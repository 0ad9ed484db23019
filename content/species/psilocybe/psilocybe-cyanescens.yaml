id: psilocybe-cyanescens
edition: full
sciName: Psilocybe cyanescens
authority: "Wakef."
family: Hymenogastraceae
order: Agaricales
synonyms: [Geophila cyanescens, Hypholoma cyanescens, Psilocybe mairei]
commonNames:
  en: [Blueleg Brownie, Wavy Cap]
  fr: []
  it: []
  de: [Blaufärbender Kahlkopf, Blauender Kahlkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 2
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Psilocybin causes hallucinations, panic and confusion within an hour. Possession is illegal in many countries, and deadly bells share its woodchips."
  fr: "La psilocybine provoque hallucinations, angoisse et confusion en moins d’une heure. Sa détention est interdite dans de nombreux pays, et des galères mortelles partagent ses copeaux."
description:
  en: >-
    An introduced species of woodchip mulch in parks and gardens, fruiting in cold autumn weather. The caramel cap, 2 to 5 cm wide, is sticky when wet, dries to straw and becomes wavy at the edge. The gills darken to purple-brown. The white, silky stem has no lasting ring, and both it and the cap bruise blue.
  fr: >-
    Espèce introduite des paillis de copeaux, dans les parcs et les jardins, fructifiant par temps froid en automne. Chapeau caramel de 2 à 5 cm, visqueux à l’état humide, paille au sec, à marge devenant onduleuse. Lames fonçant jusqu’au brun pourpré. Le pied blanc et soyeux, sans anneau durable, bleuit au froissement, comme le chapeau.
summary:
  en: ["Wavy caramel cap", "White stem bruising blue", "On woodchips"]
  fr: ["Chapeau caramel onduleux", "Pied blanc bleuissant", "Sur copeaux"]
lookAlikes:
  - id: hypholoma-capnoides
    distinguishingFeature:
      en: "Smoke-grey gills and a rusty stem base that never turns blue."
      fr: "Des lames gris fumée et un pied à base rouille, jamais bleuissant."
    reverseFeature:
      en: "A wavy cap and a white stem bruising blue."
      fr: "Un chapeau onduleux et un pied blanc bleuissant."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [weak-blue, strong-blue, none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, dark-brown, orange]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch, grassland]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [white, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, black, purple]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mealy, mild]
  spore-print: [black]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: flat, diameter: 3.8, colors: ['#c9a060', '#a86e34'], features: [wavy, hygrophanous, viscid] }
  hymenophore: { color: '#765848', attachment: adnate, spacing: medium }
  stipe: { height: 6, width: 0.5, colors: ['#eeeae0', '#dfe0da', '#9cb0b8'] }
  flesh: { color: '#e8dec6', change: '#7c9cb0' }
