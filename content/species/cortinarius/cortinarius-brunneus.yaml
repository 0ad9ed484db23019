id: cortinarius-brunneus
edition: full
sciName: Cortinarius brunneus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Brown webcap]
  fr: [Cortinaire brun]
  it: []
  de: [Dunkelbrauner Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 304
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No edibility rating; it is known to concentrate radioactive caesium. Do not eat."
  fr: "Aucun classement alimentaire ; il est connu pour concentrer le césium radioactif. Ne pas consommer."
description:
  en: "Everything about this webcap is dull, dark brown. The bossed cap, 3 to 8 cm across, dries paler and blackens with age, above thick, widely spaced gills. The club-shaped, streaky stem has one dirty white girdle near the middle. Its brown flesh smells faintly earthy. It forms troops in damp, mossy spruce forests on acid soil from late summer."
  fr: "Tout est d’un brun sombre et terne chez ce cortinaire. Le chapeau mamelonné, de 3 à 8 cm, pâlit au sec et noircit avec l’âge ; les lames sont épaisses et espacées. Le pied clavé, fibrilleux, porte vers le milieu un bracelet blanc sale. Chair brune, à faible odeur terreuse. En troupes dans les pessières acides et moussues, dès la fin de l’été."
summary:
  en: ["Dark brown throughout", "Thick, widely spaced gills", "One whitish girdle on the stem"]
  fr: ["Entièrement brun sombre", "Lames épaisses et espacées", "Un bracelet blanchâtre sur le pied"]
lookAlikes:
  - id: cortinarius-hinnuleus
    distinguishingFeature:
      en: "A paler tawny cap and a strong earthy smell, under oak."
      fr: "Un chapeau fauve plus clair et une forte odeur terreuse, sous chênes."
    reverseFeature:
      en: "A dark brown cap, under spruce."
      fr: "Un chapeau brun sombre, sous épicéas."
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
  cap-color: [dark-brown, light-brown, black]
  host-tree: [spruce, pine]
  flesh-color: [brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [brown]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, smooth]
  smell: [mild, radish, foul]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#3e2a20', '#563a28', '#70523a'], features: [hygrophanous] }
  hymenophore: { color: '#664028', attachment: notched, spacing: distant }
  stipe: { height: 9, width: 1.2, colors: ['#846850', '#5c4230'], shape: club, ring: zone, ringColor: '#ccc0ac', fibrils: '#a8947c' }
  flesh: { color: '#846850' }
