id: panus-torulosus
edition: full
sciName: Panus torulosus
authority: "(Pers.) Fr."
family: Panaceae
order: Polyporales
synonyms: [Panus conchatus, Lentinus torulosus, Agaricus carneotomentosus, Agaricus carnosus, Lentinus conchatus, Panus carneotomentosus]
commonNames:
  en: [Lilac Oysterling]
  fr: [Panus en éventail]
  it: []
  de: [Birken-Knäueling, Laubholz-Knäueling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 255
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Not known to be poisonous, but it soon becomes too leathery to eat."
  fr: "Sans toxicité connue, il devient vite trop coriace pour être mangé."
description:
  en: >-
    The tough, lopsided funnel or shell, 4 to 10 cm wide, is a fine lilac when young and fades to ochre or reddish tan. Narrow gills, tinged violet and then cream, run down a short, off-centre stem coated in lilac-grey down. The whitish flesh turns leathery. It grows in small tufts on stumps and logs of beech, birch and poplar, from late spring to autumn.
  fr: >-
    Entonnoir dissymétrique ou coquille tenace de 4 à 10 cm, d’un beau lilas dans la jeunesse, puis ocre à fauve. Les lames, étroites, violacées puis crème, descendent sur un pied court, excentré, feutré de gris lilas. La chair, blanchâtre, devient coriace. En petites touffes sur souches et troncs de hêtres, de bouleaux et de peupliers, de la fin du printemps à l’automne.
summary:
  en: ["Lilac cap fading to tan", "Leathery flesh", "Short, downy, off-centre stem"]
  fr: ["Chapeau lilas virant au fauve", "Chair coriace", "Pied court, feutré, excentré"]
lookAlikes:
  - id: pleurotus-cornucopiae
    distinguishingFeature:
      en: "Soft flesh, no lilac tint, and gills forming a net on the stem."
      fr: "Une chair tendre, aucun ton lilas et des lames en réseau sur le pied."
    reverseFeature:
      en: "Leathery flesh and lilac tints when young."
      fr: "Une chair coriace et des tons lilas dans la jeunesse."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, purple, pink, yellow]
  host-tree: [beech, birch, poplar, oak, other-broadleaf]
  cap-surface: [dry, scaly]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, yellow, purple, pink]
  gill-spacing: [crowded]
  smell: [mild, fruity]
  stipe-color: [purple, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [lateral-or-absent, central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [leathery, fleshy]
  substrate: [wood]
  clustering: [tufted, single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [velvety, smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 7.5, colors: ['#b8946c','#ac8880','#9c7898'], features: [wavy,inrolled] }
  hymenophore: { color: '#dcc8b0', attachment: decurrent, spacing: crowded }
  stipe: { height: 2.5, width: 1.5, colors: ['#a890a4'], features: [eccentric,velvety] }
