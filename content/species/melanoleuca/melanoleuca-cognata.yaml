id: melanoleuca-cognata
edition: full
sciName: Melanoleuca cognata
authority: "(Fr.) Konrad & Maubl."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Spring Cavalier]
  fr: [Melanoleuca vernal des montagnes]
  it: []
  de: [Frühlings-Weichritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 151
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "The German list rates it edible, but field features do not separate it reliably from several poisonous species."
  fr: "La liste allemande le dit comestible, mais ses caractères de terrain ne le séparent pas avec certitude de plusieurs espèces toxiques."
description:
  en: >-
    One of the few cavaliers recognisable in the field, thanks to crowded, notched gills that turn ochre or salmon buff. The smooth cap, 5 to 12 cm wide, is warm ochre brown, flat with a low boss. Its straight, lined stem is slightly swollen at the base, and the spore print is cream. It appears mainly in spring, along conifer paths, on wood chips and in grass.
  fr: >-
    L’un des rares Melanoleuca reconnaissables sur le terrain, grâce à ses lames serrées, échancrées, devenant ocre ou saumonées. Chapeau lisse de 5 à 12 cm, d’un brun ocré chaud, plan, à mamelon bas. Pied droit, strié, un peu renflé à la base ; sporée crème. Surtout printanier, il vient au bord des chemins sous conifères, sur les copeaux et dans l’herbe.
summary:
  en: ["Flat, ochre-brown cap with a boss", "Crowded ochre to salmon gills", "Mainly in spring"]
  fr: ["Chapeau plan, brun ocré, mamelonné", "Lames serrées ocre à saumonées", "Surtout au printemps"]
lookAlikes:
  - id: melanoleuca-polioleuca
    distinguishingFeature:
      en: "A dark grey-brown cap and white gills."
      fr: "Un chapeau gris-brun sombre et des lames blanches."
    reverseFeature:
      en: "An ochre-brown cap and ochre gills."
      fr: "Un chapeau brun ocré et des lames ocre."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [spruce, pine, grassland, beech]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [yellow, pink, orange, white]
  gill-spacing: [crowded]
  smell: [mild, mealy, fruity]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, yellow, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white, yellow]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8.5, colors: ['#8e6a42','#b08c5c','#c4a476'] }
  hymenophore: { color: '#dcb88a', attachment: notched, spacing: crowded }
  stipe: { height: 9, width: 1.1, colors: ['#cdb48c'], shape: club, fibrils: '#a0825a' }
  flesh: { color: '#e8dabc' }
