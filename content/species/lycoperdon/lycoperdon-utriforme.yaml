id: lycoperdon-utriforme
edition: full
sciName: Lycoperdon utriforme
authority: "Bull."
family: Lycoperdaceae
order: Agaricales
synonyms: [Calvatia utriformis, Bovistella utriformis, Handkea utriformis, Calvatia caelata, Lycoperdon bovista, Lycoperdon caelatum]
commonNames:
  en: [Mosaic Puffball]
  fr: [Vesse-de-loup ciselée]
  it: []
  de: ["Hasen-Stäubling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 423
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible peeled and cooked while white throughout. Cut it open first to check that the inside is soft and uniform."
  fr: "Comestible pelée et cuite tant qu’elle est toute blanche. Ouvrez-la d’abord pour vérifier que l’intérieur est tendre et homogène."
description:
  en: >-
    A squat, broadly pear-shaped puffball, 6 to 15 cm across, whose white skin cracks into a mosaic of flat, many-sided warts. It turns grey-brown, and the whole top crumbles to release olive-brown powder. The thick sterile base remains for months as a leathery bowl. It grows in dry, unimproved pasture and on dunes, up into the mountains, from early summer to autumn.
  fr: >-
    Grosse vesse trapue, en large poire de 6 à 15 cm, dont la peau blanche est ciselée en une mosaïque de verrues plates et polygonales. Elle devient brun-gris, puis tout le sommet s’effrite et libère une poudre brun olive. L’épaisse base stérile persiste des mois, telle une coupe de cuir. Elle pousse dans les pâturages secs et sur les dunes, jusqu’en montagne, du début de l’été à l’automne.
summary:
  en: ["Large, squat ball with a mosaic skin", "Whole top crumbles away", "In dry pasture"]
  fr: ["Grosse boule trapue à peau en mosaïque", "Sommet s’effritant en entier", "Dans les pâturages secs"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "In the egg stage, a smooth skin and the outline of a cap, gills and stem when cut."
      fr: "Au stade d’œuf, une peau lisse et l’ébauche d’un chapeau, de lames et d’un pied à la coupe."
    reverseFeature:
      en: "A mosaic skin, and no outline of a mushroom inside."
      fr: "Une peau en mosaïque, sans ébauche de champignon à l’intérieur."
  - id: scleroderma-citrinum
    distinguishingFeature:
      en: "A hard ochre ball with a thick rind, near trees; its firm flesh is white at first, then blackish."
      fr: "Une boule ocre et dure, à enveloppe épaisse, près des arbres ; sa chair ferme est d’abord blanche, puis noirâtre."
    reverseFeature:
      en: "A soft white ball, white inside when young, in open grass."
      fr: "Une boule blanche et molle, blanche dedans à l’état jeune, en prairie."
traits:
  hymenophore: [enclosed]
  cap-color: [white, gray, light-brown]
  host-tree: [grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 10, width: 11, colors: ['#d8cdb4', '#ece5d2'], ornament: cracks, ornamentColor: '#c2b496', matureColor: '#665632', flesh: { color: '#f2eee2' } }
