id: cortinarius-mussivus
edition: full
sciName: Cortinarius mussivus
authority: "(Fr.) Melot"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius russeus]
commonNames:
  en: [Stinking webcap]
  fr: []
  it: []
  de: [Stinkender Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist]
franceRecordCount: 271
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Foul-smelling and unrated; yellow-fleshed webcaps are suspected of toxicity. Do not eat."
  fr: "Malodorant et non classé ; les cortinaires à chair jaune sont soupçonnés de toxicité. Ne pas consommer."
description:
  en: "The smell of this stout webcap soon becomes heavy and unpleasant, however fruity it may seem at first. Its slimy cap, 5 to 10 cm wide, is olive-yellow, turning coppery brown from the centre. Gills, flesh and the club-shaped stem are sulphur to greenish yellow, and there is no rimmed bulb. It grows in mountain conifer forests on limestone."
  fr: "L’odeur de ce cortinaire robuste, parfois fruitée au début, devient vite lourde et désagréable. Son chapeau visqueux, de 5 à 10 cm, jaune olivacé, vire au brun cuivré à partir du centre. Les lames, la chair et le pied clavé sont jaune soufre à jaune verdâtre, sans bulbe marginé. Il pousse dans les forêts de conifères des montagnes calcaires."
summary:
  en: ["Greenish-yellow flesh", "Unpleasant smell", "Club-shaped stem, under conifers"]
  fr: ["Chair jaune verdâtre", "Odeur désagréable", "Pied clavé, sous conifères"]
lookAlikes:
  - id: cortinarius-percomis
    distinguishingFeature:
      en: "A clearer yellow cap and a pleasant marjoram smell."
      fr: "Un chapeau d’un jaune plus franc et une agréable odeur de marjolaine."
    reverseFeature:
      en: "A browner, olive cap and an unpleasant smell."
      fr: "Un chapeau plus brun, olivacé, et une odeur désagréable."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, yellow, olive, orange]
  host-tree: [spruce, pine]
  flesh-color: [yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, green]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [yellow, olive, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [foul, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#946030', '#a88c3c', '#b8ac4c'], features: [viscid] }
  hymenophore: { color: '#a48838', attachment: notched, spacing: crowded, youngColor: '#c4bc48' }
  stipe: { height: 7, width: 1.8, colors: ['#d4cc60', '#bcac50'], shape: club, ring: cortina }
  flesh: { color: '#d8d058' }
