id: panaeolus-acuminatus
edition: full
sciName: Panaeolus acuminatus
authority: "Quél."
family: Bolbitiaceae
order: Agaricales
synonyms: [Panaeolus rickenii, Coprinarius acuminatus, Panaeolus caliginosus]
commonNames:
  en: [Dewdrop Mottlegill]
  fr: []
  it: []
  de: [Kegelhütiger Düngerling, Kegeliger Düngerling, Langstieliger Düngerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 250
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and some mottlegills contain psilocybin."
  fr: "Sa comestibilité n’est pas établie, et certains panéoles contiennent de la psilocybine."
description:
  en: >-
    The conical cap, 1 to 2.5 cm wide, is dark red-brown when wet and dries paler in bands; its edge has no veil. The gills are mottled grey and black. The long, stiff, red-brown stem is powdered and often beaded with droplets at the top. It grows in pastures and grassy rides, on manured soil, from spring to late autumn.
  fr: >-
    Chapeau conique de 1 à 2,5 cm, brun-rouge sombre à l’état imbu, pâlissant par zones en séchant, à marge sans voile. Lames pommelées de gris et de noir. Le long pied raide, brun-rouge et pruineux, est souvent perlé de gouttelettes au sommet. Dans les pâtures et les allées herbeuses, sur sol fumé, du printemps à la fin de l’automne.
summary:
  en: ["Dark conical cap drying in bands", "Mottled black gills", "Long stem with droplets at the top"]
  fr: ["Chapeau conique sombre, zoné en séchant", "Lames noires pommelées", "Long pied perlé au sommet"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [grassland]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [brown, red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, dung]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-color: [black, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.8, colors: ['#967252', '#5c3c2c', '#483026'], features: [hygrophanous] }
  hymenophore: { color: '#464040', attachment: notched, spacing: medium, spots: '#201c1c' }
  stipe: { height: 9, width: 0.22, colors: ['#a88e7c', '#694232'] }
