id: xerula-radicata
edition: full
sciName: Xerula radicata
authority: "(Relhan) Dörfelt"
family: Physalacriaceae
order: Agaricales
synonyms: [Hymenopellis radicata, Collybia radicata, Mucidula radicata, Oudemansiella radicata, Collybia macroura]
commonNames:
  en: ["Rooting Shank"]
  fr: [Collybie radicante]
  it: []
  de: [Wurzelnder Schleimrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, uib-bolets, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 3520
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Sources disagree on whether the caps are edible; they are thin and slimy, and the stem is too tough."
  fr: "Les sources divergent sur la comestibilité des chapeaux, minces et visqueux ; le pied est trop coriace."
description:
  en: >-
    A tall, upright mushroom whose stem continues below ground as a long taproot reaching buried wood. The hazel to olive-brown cap, 3 to 10 cm wide, is slimy when wet and radially wrinkled around a boss. The white gills are broad and distant, sometimes edged brown. The rigid stem is white above and brownish below, often twisted. It is common near beech stumps in summer and autumn.
  fr: >-
    Champignon haut et droit, dont le pied se prolonge sous terre en un long pivot jusqu’au bois enfoui. Chapeau de 3 à 10 cm, noisette à brun olivâtre, visqueux par temps humide, ridé radialement autour d’un mamelon. Lames blanches, larges, espacées, parfois bordées de brun. Pied rigide, souvent torsadé, blanc en haut, brunâtre en bas. Commune près des souches de hêtre, en été et en automne.
summary:
  en: ["Slimy, radially wrinkled cap", "Tall stem with a long taproot", "Distant white gills"]
  fr: ["Chapeau visqueux ridé radialement", "Haut pied à long pivot", "Lames blanches espacées"]
lookAlikes:
  - id: megacollybia-platyphylla
    distinguishingFeature:
      en: "A dry, streaked cap and thick white cords instead of a taproot."
      fr: "Un chapeau sec et vergeté, de gros cordons blancs au lieu d’un pivot."
    reverseFeature:
      en: "A slimy, wrinkled cap and a single taproot."
      fr: "Un chapeau visqueux et ridé, un pivot unique."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, olive, gray, white]
  host-tree: [beech, oak, hornbeam, chestnut]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown, gray]
  stipe-shape: [rooting]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#86683e','#b0946a'], features: [viscid, wrinkled] }
  hymenophore: { color: '#f1ede2', attachment: adnate, spacing: distant }
  stipe: { height: 15, width: 0.7, colors: ['#eee9dc','#b09c7c'], shape: rooting }
