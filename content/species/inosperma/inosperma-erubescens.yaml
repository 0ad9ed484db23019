id: inosperma-erubescens
edition: full
sciName: Inosperma erubescens
authority: "(A. Blytt) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe erubescens, Inocybe patouillardii]
commonNames:
  en: [Deadly Fibrecap]
  fr: [Inocybe de Patouillard]
  it: []
  de: ["Ziegelroter Risspilz"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 136
fruitingMonths: [4, 5, 6, 7, 8, 9, 10]
edibility: deadly
edibilityNote:
  en: "Very rich in muscarine: heavy sweating, drooling and a slow pulse begin within 15 minutes to 2 hours. It has killed."
  fr: "Très riche en muscarine : sueurs profuses, salivation et pouls ralenti en 15 minutes à 2 heures. Il a causé des décès."
description:
  en: >-
    Ivory white when young, this sturdy fibrecap turns straw-coloured and slowly stains brick red with age or handling. The conical cap, 3 to 8 cm wide, is radially fibrous and splits as it spreads. Its gills pass from whitish or pink to olive-brown, and the firm stem has no ring. It fruits mainly from May to July on chalky soil under beech, lime and oak, often in park grass.
  fr: >-
    Blanc ivoire dans la jeunesse, cet inocybe robuste devient paille et se tache lentement de rouge brique avec l’âge ou au toucher. Chapeau de 3 à 8 cm, conique, fibrilleux, se fendant en s’étalant. Lames blanchâtres ou rosées, puis brun olivâtre ; pied ferme, sans anneau. Surtout de mai à juillet, sur sol calcaire, sous hêtres, tilleuls et chênes, souvent dans l’herbe des parcs.
summary:
  en: ["Ivory cap slowly staining brick red", "Conical, fibrous and splitting", "Late spring, on chalky soil"]
  fr: ["Chapeau ivoire se tachant de rouge brique", "Conique, fibrilleux et fendillé", "Fin du printemps, sur calcaire"]
lookAlikes:
  - id: calocybe-gambosa
    distinguishingFeature:
      en: "A smooth, rounded cap, gills that stay white, a strong mealy smell and no reddening."
      fr: "Un chapeau lisse et arrondi, des lames restant blanches, une forte odeur de farine et aucun rougissement."
    reverseFeature:
      en: "A conical, fibrous cap, gills turning brown and no mealy smell; young ones are white and may not redden yet."
      fr: "Un chapeau conique et fibrilleux, des lames brunissantes, pas d’odeur de farine ; les jeunes sont blancs et peuvent ne pas rougir encore."
  - id: agaricus-campestris
    isExpertOnly: true
    distinguishingFeature:
      en: "A rounded cap, free gills that end chocolate, and a thin ring that is often lost."
      fr: "Un chapeau arrondi, des lames libres finissant chocolat et un anneau mince, souvent disparu."
    reverseFeature:
      en: "A conical, fibrous, splitting cap that slowly stains brick red; its gills can be pink too, but end olive-brown."
      fr: "Un chapeau conique, fibrilleux, fendillé, lentement taché de rouge brique ; ses lames, parfois roses aussi, finissent brun olivâtre."
  - id: inocybe-whitei
    distinguishingFeature:
      en: "A smaller, silky cap, in autumn under conifers."
      fr: "Un chapeau plus petit, soyeux, en automne sous conifères."
    reverseFeature:
      en: "A stout build, in late spring under broadleaf trees."
      fr: "Un port robuste, en fin de printemps sous feuillus."
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A smooth tan cap, widely spaced cream gills and a ringless stem that twists without breaking."
      fr: "Un chapeau fauve et lisse, des lames crème très espacées et un pied sans anneau qui se tord sans rompre."
    reverseFeature:
      en: "A conical, fibrous cap that slowly reddens, and gills turning olive-brown."
      fr: "Un chapeau conique, fibrilleux, lentement rougissant, et des lames devenant brun olivâtre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none, rimmed-bulb]
  cap-color: [white, yellow, red, light-brown, pink, orange]
  host-tree: [beech, other-broadleaf, oak, hornbeam, chestnut, birch, spruce, grassland]
  flesh-color: [white, orange-red]
  cap-surface: [fibrous, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, red, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray, pink, olive, red]
  gill-attachment: [attached, free]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 6, colors: ['#d8b88e', '#e5d3b0', '#ece0c8'], fibrils: '#cfa478', mottle: '#c07c56' }
  hymenophore: { color: '#b09a76', attachment: notched, spacing: crowded, spots: '#b5553e', youngColor: '#e9dfd0' }
  stipe: { height: 7, width: 1.3, colors: ['#eee6d6', '#e2c4aa'], fibrils: '#c88462' }
  flesh: { color: '#f0e9dc', change: '#e0b5a2' }
