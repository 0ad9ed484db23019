id: armillaria-mellea
edition: full
sciName: Armillaria mellea
authority: "(Vahl) P. Kumm."
family: Physalacriaceae
order: Agaricales
synonyms: [Armillariella mellea, Armillariella cerasi, Armillariella nigritula]
commonNames:
  en: ["Honey Fungus"]
  fr: [Armillaire couleur de miel, Armillaire des feuillus]
  it: [Chiodino]
  de: [Honiggelber Hallimasch, Goldgelber Hallimasch, Stuppling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3576
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Traditionally eaten after long cooking, but poisonous raw or undercooked, and it causes vomiting and diarrhoea in some people even when cooked."
  fr: "Traditionnellement consommée après une longue cuisson, elle est toxique crue ou mal cuite et cause, même cuite, vomissements et diarrhées chez certains."
description:
  en: >-
    This tree parasite forms dense tufts on broadleaf trunks, stumps and roots in autumn. The honey-yellow to olive cap, 4 to 12 cm wide, has only tiny scales at its darker centre. The whitish gills become rust-spotted and shed white spores. Long, fibrous stems taper to a shared base and carry a thick, lasting ring edged with yellow. Black bootlace-like cords spread beneath the bark.
  fr: >-
    Ce parasite forme en automne des touffes denses sur les troncs, souches et racines de feuillus. Chapeau de 4 à 12 cm, jaune miel à olivâtre, à peine moucheté sur son centre plus sombre. Les lames, blanchâtres, se tachent de roux ; sporée blanche. Les pieds, longs et fibreux, soudés à la base, portent un anneau épais, persistant, bordé de jaune. Des cordons noirs courent sous l’écorce.
summary:
  en: ["Dense tufts of honey-yellow caps", "Thick, yellow-edged ring", "Pale gills and white spores"]
  fr: ["Touffes denses de chapeaux jaune miel", "Anneau épais bordé de jaune", "Lames pâles et sporée blanche"]
lookAlikes:
  - id: cyclocybe-cylindracea
    distinguishingFeature:
      en: "A bald, often wrinkled cap, and gills and spores that turn tobacco brown."
      fr: "Un chapeau nu, souvent ridé, des lames et une sporée tabac."
    reverseFeature:
      en: "White spores, a yellow-edged ring and, unless worn off, tiny scales at the cap centre."
      fr: "Une sporée blanche, un anneau bordé de jaune et de fines mèches, parfois fugaces, au centre du chapeau."
  - id: armillaria-ostoyae
    distinguishingFeature:
      en: "A red-brown, distinctly scaly cap and dark scales under the ring."
      fr: "Un chapeau brun-roux nettement squameux et des écailles sombres sous l’anneau."
    reverseFeature:
      en: "An almost smooth, yellowish cap and a yellow-edged ring."
      fr: "Un chapeau jaunâtre presque lisse et un anneau bordé de jaune."
  - id: desarmillaria-tabescens
    distinguishingFeature:
      en: "No ring at any age."
      fr: "Aucun anneau, à tout âge."
    reverseFeature:
      en: "A thick, lasting ring."
      fr: "Un anneau épais et persistant."
  - id: kuehneromyces-mutabilis
    distinguishingFeature:
      en: "A smooth, two-toned cap, cinnamon gills and brown spores."
      fr: "Un chapeau lisse et bicolore, des lames cannelle et des spores brunes."
    reverseFeature:
      en: "White spores, pale gills and, unless worn off, tiny scales on the cap."
      fr: "Des spores blanches, des lames pâles et de fines mèches, parfois fugaces, sur le chapeau."
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown, olive, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, pine, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [brown, yellow, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [white, yellow, pink, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, funnel]
  cap-margin: [striate, plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#7e6430','#c0a04c','#d4bc72'], scales: '#8a7038' }
  hymenophore: { color: '#e8dabc', attachment: subdecurrent, spacing: medium }
  stipe: { height: 12, width: 1.3, colors: ['#e2d2b0','#b0925a','#6e5634'], shape: tapering, ring: skirt, ringColor: '#e8dc9c' }
