id: lepista-panaeolus
edition: full
sciName: Lepista panaeolus
authority: "(Fr.) P. Karst."
family: Tricholomataceae
order: Agaricales
synonyms: [Gyrophila panaeolus, Rhodopaxillus panaeolus, Clitocybe nimbata, Lepista luscina, Rhodopaxillus nimbatus]
commonNames:
  en: ["Spotted Blewit"]
  fr: ["Argouane", "Lépiste à gouttelettes"]
  it: []
  de: [Graubräunlicher Rötelritterling, Horngrauer Rötelritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 366
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible well cooked. Greyish, mealy-smelling pinkgills are poisonous and very similar, so have it checked."
  fr: "Comestible bien cuit. Des entolomes gris à odeur de farine, toxiques, lui ressemblent beaucoup : faites contrôler la récolte."
description:
  en: >-
    The fleshy, grey-beige to grey-brown cap, 4 to 12 cm wide, is usually marked with darker drop-like spots in concentric rows. Crowded gills, whitish then pinkish grey, come away easily from the flesh. The short, fibrous stem shows no violet. It smells mealy and a little spicy, and forms rings in unimproved pastures and upland grassland in autumn, often several stems together.
  fr: >-
    Chapeau charnu de 4 à 12 cm, gris-beige à gris-brun, ordinairement marqué de guttules sombres en rangs concentriques. Les lames, serrées, blanchâtres puis gris rosé, se séparent facilement de la chair. Pied court, fibrilleux, sans trace de violet. Odeur farineuse, un peu épicée. En ronds dans les pâtures maigres et les pelouses d’altitude, en automne, souvent par petites touffes.
summary:
  en: ["Grey-brown cap with drop-like spots", "Crowded, pinkish-grey gills", "Rings in pasture"]
  fr: ["Chapeau gris-brun guttulé", "Lames serrées gris rosé", "En ronds dans les pâtures"]
lookAlikes:
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A small, thin, frosted cap and a white spore print."
      fr: "Un petit chapeau mince, givré, et une sporée blanche."
    reverseFeature:
      en: "A fleshy, spotted, grey-brown cap and a pinkish spore print."
      fr: "Un chapeau charnu, gris-brun, guttulé, et une sporée rosâtre."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown]
  host-tree: [grassland]
  cap-surface: [dry, zoned]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, gray, pink]
  gill-spacing: [crowded]
  smell: [mealy, spicy]
  stipe-color: [gray, white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached, decurrent]
  cap-shape: [convex, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#8e8272','#a69a88','#bcb2a2'], spots: '#746858', features: [inrolled] }
  hymenophore: { color: '#d6c8ba', attachment: adnate, spacing: crowded }
  stipe: { height: 4.5, width: 1.5, colors: ['#cdc4b4'], fibrils: '#aca190' }
