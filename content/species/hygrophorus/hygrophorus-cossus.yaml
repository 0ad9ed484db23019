id: hygrophorus-cossus
edition: full
sciName: Hygrophorus cossus
authority: "(Sowerby) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Hygrophore à odeur de cossus, Hygrophore à odeur de chenille Cossus]
  it: []
  de: [Nichtverfärbender Schneckling, Eichen-Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 581
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Slimy, strong-smelling and unrated. Do not eat."
  fr: "Visqueux, d’odeur forte et non classé. Ne pas consommer."
description:
  en: "The sour, clinging smell of this woodwax is traditionally compared to that of the goat moth caterpillar. Its slimy cap, 3 to 8 cm wide, is white with a cream to pale ochre centre and does not turn rusty. Spaced, creamy gills run down the slimy stem, which is granular at the top. It grows with oak on clay or limestone."
  fr: "L’odeur aigre et tenace de cet hygrophore est traditionnellement comparée à celle de la chenille du cossus gâte-bois. Son chapeau visqueux, de 3 à 8 cm, blanc à centre crème ou ocre pâle, ne roussit pas. Les lames crème, espacées, descendent sur un pied visqueux, granuleux au sommet. Il est lié aux chênes, sur argile ou calcaire."
summary:
  en: ["Slimy creamy-white cap", "Strong sour smell", "Under oak"]
  fr: ["Chapeau visqueux blanc crème", "Forte odeur aigre", "Sous chênes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white]
  host-tree: [oak]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [foul, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#e4d8b8', '#f0eadc'], features: [viscid] }
  hymenophore: { color: '#eee6d0', attachment: decurrent, spacing: distant }
  stipe: { height: 7, width: 1, colors: ['#f0ece0', '#e8dec8'], shape: tapering, features: [viscid], dots: '#faf8f0' }
