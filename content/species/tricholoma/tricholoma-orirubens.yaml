id: tricholoma-orirubens
edition: full
sciName: Tricholoma orirubens
authority: "Quél."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Tricholome à base rougissante, Tricholome à marge rougissante, Tricholome à marge rouge]
  it: []
  de: [Rötender Ritterling, Rosafüßiger Ritterling, Rötender Erd-Ritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 681
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked. Its reddening can take days or fail to appear, and fresh specimens are easily confused with the poisonous Tiger Tricholoma."
  fr: "Comestible cuit. Le rougissement peut demander plusieurs jours, voire faire défaut, et les exemplaires frais se confondent aisément avec le tricholome tigré, toxique."
description:
  en: >-
    The dark grey cap, 4 to 10 cm wide, is covered in blackish, felty scales. Its whitish, notched gills usually turn pink with age or many hours after picking. The white stem often shows blue-green spots at the base and rises from pale yellow mycelium. The smell is sweet and honeyed, mealy once cut. It grows in groups on limestone, mostly under beech and oak.
  fr: >-
    Chapeau de 4 à 10 cm, gris sombre, couvert de mèches feutrées noirâtres. Les lames, blanchâtres et échancrées, rosissent d’ordinaire avec l’âge ou de longues heures après la cueillette. Pied blanc, souvent taché de bleu-vert à la base, issu d’un mycélium jaune pâle. Odeur suave de miel, farineuse à la coupe. En groupes sur calcaire, surtout sous hêtres et chênes.
summary:
  en: ["Dark, scaly cap", "Gills slowly turning pink", "Blue-green spots and yellow mycelium at the base"]
  fr: ["Chapeau sombre, écailleux", "Lames rosissant lentement", "Base tachée de bleu-vert, à mycélium jaune"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [gray, black, dark-brown]
  host-tree: [beech, oak, hornbeam, spruce]
  cap-surface: [scaly, fibrous]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, pink, gray]
  gill-spacing: [crowded, distant]
  smell: [fruity, mealy]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, orange-red]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7, colors: ['#423e3c','#7c7670','#a59f97'], scales: '#34302f' }
  hymenophore: { color: '#e8dad2', youngColor: '#e9e6dc', attachment: notched, edgeColor: '#e0bcb4' }
  stipe: { height: 6.5, width: 1.4, colors: ['#ece8de','#e8e3d6','#b4c6b8'], mycelium: '#e4da92' }
