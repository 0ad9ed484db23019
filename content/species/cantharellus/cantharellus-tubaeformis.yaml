id: cantharellus-tubaeformis
edition: full
sciName: Cantharellus tubaeformis
authority: "Fr."
family: Cantharellaceae
order: Cantharellales
synonyms: [Craterellus tubaeformis]
commonNames:
  en: [Trumpet Chanterelle, Funnel Chanterelle, Winter Chanterelle]
  fr: [Chanterelle en tube, Craterelle en tube]
  it: []
  de: [Trompeten-Pfifferling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2490
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Good cooked and easily dried. Pick it one by one, since deadly webcaps grow in the same moss and can slip into a handful."
  fr: "Bon comestible cuit, facile à sécher. Cueillez-la pied par pied : des cortinaires mortels poussent dans la même mousse et peuvent se glisser dans une poignée."
description:
  en: >-
    The thin, grey-brown to yellow-brown cap, 2 to 6 cm across, has a navel that opens into the hollow stem. Beneath it are distinct, forked, greyish-yellow ridges. The stem is dull yellow, often flattened and grooved. The flesh is thin and pliant, with a faint smell. Large troops grow in moss and around rotten wood in acid conifer or beech woods, from late summer into early winter.
  fr: >-
    Le chapeau mince, brun-gris à brun-jaune, de 2 à 6 cm, est percé d’un ombilic qui communique avec le pied creux. Il porte dessous des plis nets, fourchus, gris jaunâtre. Le pied, jaune terne, est souvent comprimé et sillonné. Chair mince et souple, d’odeur faible. Elle vient en grandes troupes dans la mousse et près du bois pourri, sous conifères ou hêtres en sol acide, jusqu’au début de l’hiver.
summary:
  en: ["Brown cap with a pierced navel", "Distinct greyish-yellow ridges", "Hollow, flattened yellow stem"]
  fr: ["Chapeau brun à ombilic percé", "Plis nets, gris jaunâtre", "Pied jaune, creux et comprimé"]
lookAlikes:
  - id: craterellus-lutescens
    distinguishingFeature:
      en: "An almost smooth, orange-tinted underside and a strong fruity smell."
      fr: "Un dessous presque lisse, orangé, et une forte odeur fruitée."
    reverseFeature:
      en: "Well-formed greyish ridges and little smell."
      fr: "Des plis grisâtres bien formés et une odeur faible."
  - id: leotia-lubrica
    distinguishingFeature:
      en: "A rubbery, rounded head with no ridges beneath."
      fr: "Une tête arrondie et gélatineuse, sans plis dessous."
    reverseFeature:
      en: "A thin, pierced cap with forked ridges."
      fr: "Un chapeau mince, percé, à plis fourchus."
traits:
  hymenophore: [ridges]
  cap-color: [light-brown, dark-brown, gray, yellow]
  host-tree: [spruce, pine, beech, oak, chestnut]
  flesh-color: [yellow, white, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry, scaly, fibrous]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: trumpet, diameter: 4.5, colors: ['#62492e', '#846640', '#9a7e50'], features: [wavy] }, hymenophore: { kind: ridges, color: '#bcae8c', attachment: decurrent, spacing: distant }, stipe: { height: 6, width: 0.8, colors: ['#bfa050', '#d4ae3e'], features: [grooved] }, flesh: { color: '#ddcc9c' } }
