id: cortinarius-limonius
edition: full
sciName: Cortinarius limonius
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Aureonarius limonius]
commonNames:
  en: [Sunset Webcap]
  fr: [Cortinaire citron]
  it: []
  de: [Löwengelber Raukopf, Zitronengelber Raukopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 133
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Suspected of kidney toxicity, and very easily confused with the deadly webcap of the same woods."
  fr: "Soupçonné de toxicité rénale, et très facile à confondre avec le cortinaire mortel des mêmes forêts."
description:
  en: "Glowing orange when moist, the rounded cap of 3 to 8 cm dries to a warm yellow and has no sharp point. The gills go from yellow to rusty orange. Woolly yellow veil patches mark the stem, which tapers and browns towards its base. The flesh is yellow to orange with little smell. It favours wet, mossy conifer forests on acid soil."
  fr: "Orange lumineux par temps humide, le chapeau arrondi de 3 à 8 cm devient jaune chaud en séchant et n’a pas de mamelon aigu. Lames jaunes puis rouille orangé. Des restes de voile jaunes, laineux, marquent le pied, atténué et roussissant à la base. Chair jaune à orangée, peu odorante. Il affectionne les bois de conifères acides, humides et moussus."
summary:
  en: ["Rounded, bright orange cap drying yellow", "Yellow veil patches on the stem", "In mossy conifer woods"]
  fr: ["Chapeau arrondi orange vif, jaune au sec", "Restes de voile jaunes sur le pied", "Sous conifères moussus"]
lookAlikes:
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Blunt ridges running down the stem, and no veil."
      fr: "Des plis obtus décurrents, sans voile."
    reverseFeature:
      en: "True gills that turn rusty, and veil on the stem."
      fr: "De vraies lames qui rouillent et un pied voilé."
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "A velvety red-brown cap and golden, cross-veined gills."
      fr: "Un chapeau velouté brun-rouge et des lames dorées anastomosées."
    reverseFeature:
      en: "An orange cap and yellow veil patches on the stem."
      fr: "Un chapeau orange et des restes de voile jaunes sur le pied."
    isExpertOnly: true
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
  cap-color: [orange, yellow, light-brown]
  host-tree: [spruce, pine]
  flesh-color: [yellow, orange-red]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [yellow, orange, brown]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#c46c20', '#d88a28', '#e2a838'], features: [hygrophanous] }
  hymenophore: { color: '#c4802c', attachment: adnate, youngColor: '#dcb040' }
  stipe: { height: 7.5, width: 1.3, colors: ['#e2bc4c', '#d0902e', '#b06424'], shape: tapering, bands: '#e8cc58', ring: cortina }
  flesh: { color: '#e2b44c' }
