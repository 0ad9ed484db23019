id: entoloma-bloxamii
edition: full
sciName: Entoloma bloxamii
authority: "(Berk. & Broome) Sacc."
family: Entolomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Big Blue Pinkgill]
  fr: [Entolome de Bloxam]
  it: []
  de: [Blauer Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 241
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rare, threatened and related to poisonous species; the one source that rates it has reservations. Do not eat."
  fr: "Rare, menacé et parent d’espèces toxiques ; la seule source qui le classe émet des réserves. Ne pas consommer."
description:
  en: "Stout as a knight mushroom, this pinkgill has a bossed, greyish-blue to violet-blue cap of 4 to 8 cm that browns with age. Its notched gills turn from cream to salmon. The thick stem is streaked blue, with a white or yellowish base, and the white flesh smells of flour. It is confined to old, unfertilised, usually chalky grassland."
  fr: "Trapu comme un tricholome, cet entolome a un chapeau mamelonné de 4 à 8 cm, bleu-gris à bleu violacé, brunissant avec l’âge. Ses lames échancrées passent du crème au saumon. Le pied épais, rayé de bleu, est blanc ou jaunâtre à la base ; la chair blanche sent la farine. Il est confiné aux vieilles prairies non amendées, souvent calcaires."
summary:
  en: ["Stout, greyish-blue cap and stem", "Salmon gills", "Floury smell, in old grassland"]
  fr: ["Chapeau et pied trapus, bleu-gris", "Lames saumon", "Odeur de farine, en vieille prairie"]
lookAlikes:
  - id: entoloma-nitidum
    distinguishingFeature:
      en: "A slender, darker blue build, in conifer woods."
      fr: "Un port élancé, d’un bleu plus sombre, sous conifères."
    reverseFeature:
      en: "A stout build, in grassland."
      fr: "Un port trapu, en prairie."
  - id: lepista-personata
    distinguishingFeature:
      en: "A beige cap, and no floury smell."
      fr: "Un chapeau beige, sans odeur de farine."
    reverseFeature:
      en: "A blue cap, salmon gills and a floury smell."
      fr: "Un chapeau bleu, des lames saumon et une odeur de farine."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [blue, gray, purple, light-brown]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [dry, fibrous, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [purple, gray, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#505878', '#687090', '#8488a4'], fibrils: '#484e6c' }
  hymenophore: { color: '#e0bca8', attachment: notched, youngColor: '#ece4d0' }
  stipe: { height: 6, width: 1.6, colors: ['#747ca0', '#9098b4', '#e8e2c8'], fibrils: '#586088' }
