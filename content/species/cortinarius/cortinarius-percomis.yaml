id: cortinarius-percomis
edition: full
sciName: Cortinarius percomis
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius percomium, Phlegmacium percome]
commonNames:
  en: []
  fr: [Cortinaire à odeur de lavande, Cortinaire aromatique, Cortinaire très aimable]
  it: []
  de: [Würziger Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 309
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its pleasant scent says nothing about edibility, and it resembles the poisonous splendid webcap. Do not eat."
  fr: "Son parfum agréable ne dit rien de sa comestibilité, et il ressemble au cortinaire resplendissant, toxique. Ne pas consommer."
description:
  en: "A sweet, spicy scent of marjoram or orange blossom sets this yellow webcap apart. The slimy cap is 4 to 8 cm across and golden to ochre. Its gills and flesh are sulphur yellow, as is the firm stem, which is cylindrical or club-shaped and lacks a rimmed bulb. It fruits under spruce and fir on lime-rich ground in autumn."
  fr: "Un parfum suave et épicé de marjolaine ou de fleur d’oranger distingue ce cortinaire jaune. Le chapeau visqueux, de 4 à 8 cm, est doré à ocre. Les lames et la chair sont jaune soufre, ainsi que le pied ferme, cylindrique ou clavé, dépourvu de bulbe marginé. Il fructifie en automne sous épicéas et sapins, en terrain calcaire."
summary:
  en: ["Scent of marjoram", "Sulphur-yellow flesh and gills", "No rimmed bulb"]
  fr: ["Parfum de marjolaine", "Chair et lames jaune soufre", "Pas de bulbe marginé"]
lookAlikes:
  - id: cortinarius-splendens
    distinguishingFeature:
      en: "A rimmed bulb and almost no smell."
      fr: "Un bulbe marginé et une odeur presque nulle."
    reverseFeature:
      en: "A club-shaped stem and a marjoram scent."
      fr: "Un pied clavé et un parfum de marjolaine."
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
  cap-color: [yellow, orange, light-brown]
  host-tree: [spruce, pine]
  flesh-color: [yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [yellow, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [spicy, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#c8943c', '#d8b048', '#e0c860'], features: [viscid] }
  hymenophore: { color: '#c0a040', attachment: notched, spacing: crowded, youngColor: '#dcd050' }
  stipe: { height: 6.5, width: 1.5, colors: ['#e4dc78', '#d4c060'], shape: club, ring: cortina }
  flesh: { color: '#e4dc60' }
