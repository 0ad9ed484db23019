id: xerula-pudens
edition: full
sciName: Xerula pudens
authority: "(Pers.) Singer"
family: Physalacriaceae
order: Agaricales
synonyms: [Oudemansiella pudens, Collybia badia, Oudemansiella longipes, Xerula longipes]
commonNames:
  en: []
  fr: [Collybie à poils ras, Marasme à long pied, Collybie à long pied]
  it: []
  de: [Braunhaariger Wurzelrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 391
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Tough, with hardly any flesh; not eaten."
  fr: "Coriace et presque sans chair ; ne se consomme pas."
description:
  en: >-
    Both the cap and the tall, stiff stem are clothed in short brown hairs, giving a dry, velvet finish. The cap is 3 to 8 cm wide, grey-brown to tawny, with a low boss, and contrasts with the broad, distant white gills. The stem continues underground as a long taproot. It grows singly from buried roots, mainly of oak on warm, chalky soils, in late summer and autumn.
  fr: >-
    Le chapeau et le long pied raide sont tous deux vêtus de courts poils bruns qui leur donnent un aspect de velours sec. Large de 3 à 8 cm, gris-brun à fauve, un peu mamelonné, le chapeau tranche sur les lames blanches, larges et espacées. Le pied se prolonge en un long pivot. Elle naît isolément de racines enfouies, de chêne surtout, sur sol calcaire chaud, en fin d’été et en automne.
summary:
  en: ["Dry, velvety cap and stem", "Long taproot", "Distant white gills"]
  fr: ["Chapeau et pied secs, veloutés", "Long pivot", "Lames blanches espacées"]
lookAlikes:
  - id: xerula-radicata
    distinguishingFeature:
      en: "A slimy, wrinkled cap and a hairless stem."
      fr: "Un chapeau visqueux et ridé, un pied glabre."
    reverseFeature:
      en: "Brown velvet on both cap and stem."
      fr: "Un velours brun sur le chapeau et le pied."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [oak, beech, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, hairy]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [rooting]
  stipe-interior: [solid]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [velvety]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#705436','#9c7e58'], features: [velvety] }
  hymenophore: { color: '#f0eadc', attachment: notched, spacing: distant }
  stipe: { height: 13, width: 0.6, colors: ['#bc9c6c','#7e5430'], shape: rooting, features: [velvety] }
