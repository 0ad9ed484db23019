id: agaricus-porphyrizon
edition: full
sciName: Agaricus porphyrizon
authority: "P.D. Orton"
family: Agaricaceae
order: Agaricales
synonyms: [Agaricus brunneolus]
commonNames:
  en: [Lilac Mushroom]
  fr: [Agaric porphyre, Psalliote porphyre]
  it: []
  de: [Purpurfaseriger Egerling, Purpurfarbiger Champignon]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 284
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it, and other yellowing mushrooms of its genus are poisonous."
  fr: "Aucune source consultée ne l’évalue, et d’autres agarics jaunissants sont toxiques."
description:
  en: "Purplish to wine-coloured fibres cover the cap, 4 to 9 cm across, most densely at the centre. The gills are greyish before turning dark purple-brown. The white stem carries a thin ring and widens to a club-shaped base that stains deep yellow to orange. The flesh smells of bitter almonds. It is an occasional autumn species of broadleaved or mixed woods and parks, often on sandy soil."
  fr: "Chapeau de 4 à 9 cm, couvert de fibrilles pourpres à vineuses, plus denses au centre. Lames grisâtres avant de devenir brun pourpré. Le pied, blanc, porte un anneau mince et s’élargit en une massue qui se tache de jaune vif ou d’orangé. Chair à odeur d’amande amère. Espèce automnale assez peu commune des bois feuillus ou mêlés et des parcs, souvent sur sol sableux."
summary:
  en: ["Purplish, fibrous cap", "Yellowing, club-shaped base", "Almond smell"]
  fr: ["Chapeau à fibrilles pourpres", "Base en massue, jaunissante", "Odeur d’amande"]
lookAlikes:
  - id: agaricus-semotus
    distinguishingFeature:
      en: "A smaller, mostly white cap and a thin stem."
      fr: "Un chapeau plus petit, surtout blanc, et un pied grêle."
    reverseFeature:
      en: "A fleshier cap that is purplish all over."
      fr: "Un chapeau plus charnu, entièrement pourpré."
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, light-brown, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine, spruce, other-broadleaf]
  flesh-color-change: [yellow, none]
  flesh-color: [white]
  cap-surface: [fibrous, scaly]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, pink, white, brown, black]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [aniseed]
  spore-print: [black, brown]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6.5, colors: ['#7c4e5a', '#a88088', '#d4bcb8'], fibrils: '#74424e' }
  hymenophore: { color: '#8c706a', youngColor: '#dcd0ca', attachment: free, spacing: crowded }
  stipe: { height: 6, width: 1.2, colors: ['#f0ece0', '#e4c470'], shape: club, ring: band }
