id: pleurotus-eryngii
edition: full
sciName: Pleurotus eryngii
authority: "(DC.) Quél."
family: Pleurotaceae
order: Agaricales
synonyms: [Omphalomyces fuscus, Pleurotus aquifolii, Pleurotus fuscus]
commonNames:
  en: ["King Oyster", "King Trumpet Mushroom"]
  fr: [Pleurote du panicaut]
  it: [Cardoncello]
  de: [Kräuter-Seitling, Brauner Kräuter-Seitling]
  es: [Seta de cardo]
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 239
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "An excellent, firm edible, cooked, and widely cultivated. Poisonous white funnels share its pastures."
  fr: "Excellent comestible à chair ferme, à cuire, largement cultivé. Des clitocybes blancs toxiques partagent ses pelouses."
description:
  en: >-
    Unlike other oysters, it seems to grow from the ground, but is attached to the roots of eryngo and other umbellifers. The fleshy cap, 4 to 12 cm wide, is beige to dark brown, finely felted and inrolled. Fairly distant whitish gills run down a solid, often off-centre stem. It fruits in dry southern grassland and coastal dunes in autumn, occasionally in spring.
  fr: >-
    À la différence des autres pleurotes, il semble terrestre, mais naît des racines de panicauts et d’autres ombellifères. Chapeau charnu de 4 à 12 cm, beige à brun sombre, finement feutré, à marge enroulée. Lames blanchâtres, assez espacées, décurrentes sur un pied plein, souvent excentré. Pelouses sèches méridionales et dunes littorales, en automne, quelquefois au printemps.
summary:
  en: ["Fleshy brown cap with an inrolled edge", "Whitish, deeply decurrent gills", "In dry grassland, beside eryngo"]
  fr: ["Chapeau brun charnu à marge enroulée", "Lames blanchâtres très décurrentes", "En pelouse sèche, au pied des panicauts"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray, white]
  host-tree: [grassland]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, gray]
  gill-spacing: [distant, crowded]
  smell: [mild]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-position: [central, lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#6e5642','#8c7358','#a8937a'], fibrils: '#5e4836', features: [inrolled] }
  hymenophore: { color: '#e9e1cc', attachment: decurrent }
  stipe: { height: 4.5, width: 1.9, colors: ['#ece6d8'], shape: tapering, features: [eccentric] }
