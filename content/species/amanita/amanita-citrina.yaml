id: amanita-citrina
edition: full
sciName: Amanita citrina
authority: "(Schaeff.) Pers."
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus citrinus, Amanita mappa]
commonNames:
  en: ["False Deathcap"]
  fr: [Amanite citrine]
  it: []
  de: [Gelber Knollenblätterpilz, Gelber Wulstling, Gelblicher Knollenblätterpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 5724
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Rated poisonous, though only mildly so. The greater danger is taking a death cap for it."
  fr: "Classée toxique, quoique faiblement. Le plus grand danger est de prendre pour elle une amanite phalloïde."
description:
  en: "The cap, 4 to 10 cm across, is pale lemon or pure white, unlined, and usually bears irregular cream patches that turn brownish. The gills and hanging ring are whitish to faintly yellow. The stem ends abruptly in a large, round, spongy bulb with a distinct rim. Cut flesh smells strongly of raw potato. One of the commonest autumn fungi of acid woods, under beech, oak and pine."
  fr: "Chapeau de 4 à 10 cm, citrin pâle ou blanc pur, non strié, ordinairement garni de plaques crème irrégulières qui brunissent. Lames et anneau blanchâtres à jaune très pâle. Le pied se termine brusquement par un gros bulbe rond, spongieux, nettement marginé. Forte odeur de pomme de terre crue. C’est l’un des champignons d’automne les plus communs des bois acides, sous hêtres, chênes et pins."
summary:
  en: ["Pale lemon or white cap with patches", "Large rimmed bulb", "Raw potato smell"]
  fr: ["Chapeau citrin ou blanc à plaques", "Gros bulbe marginé", "Odeur de pomme de terre crue"]
lookAlikes:
  - id: agaricus-essettei
    distinguishingFeature:
      en: "Gills that turn brown, and an aniseed smell."
      fr: "Des lames brunissantes et une odeur d’anis."
    reverseFeature:
      en: "Pale gills that never darken, and a raw potato smell."
      fr: "Des lames qui restent pâles et une odeur de pomme de terre crue."
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "Gills that turn brown, no patches on the cap, and an aniseed smell."
      fr: "Des lames brunissantes, un chapeau sans plaques et une odeur d’anis."
    reverseFeature:
      en: "Pale gills that never darken, a large rimmed bulb and a raw potato smell."
      fr: "Des lames qui restent pâles, un gros bulbe marginé et une odeur de pomme de terre crue."
traits:
  hymenophore: [gills]
  cap-color: [yellow, white, olive]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, yellow]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, sac]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [radish]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#ddd894', '#ebe8bc'], patches: '#d6c6a0' }
  hymenophore: { color: '#f2efdc', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 1.3, colors: ['#efecd0'], shape: rimmed-bulb, ring: skirt, volva: collar }
