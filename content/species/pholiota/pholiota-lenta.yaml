id: pholiota-lenta
edition: full
sciName: Pholiota lenta
authority: "(Pers.) Singer"
family: Strophariaceae
order: Agaricales
synonyms: [Dryophila lenta, Flammula lenta, Flammula betulina, Gymnopilus lentus]
commonNames:
  en: []
  fr: [Pholiote gluante, Pholiote glutineuse]
  it: []
  de: [Tonweißer Schüppling, Tonfalber Schüppling, Tonblasser Schüppling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 847
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "The German list accepts it only with reservations, and it resembles the poisonpies."
  fr: "La liste allemande ne l’admet qu’avec réserve, et elle ressemble aux hébélomes, toxiques."
description:
  en: >-
    A thick coat of slime, in which small white scales float, covers the cream to pale clay cap of 4 to 9 cm. The gills are pale, then cinnamon. The whitish stem is woolly below a faint veil zone and browns at the base. It grows in small groups on litter and buried twigs, especially of beech, late in autumn.
  fr: >-
    Une épaisse couche de mucus, où flottent de petites mèches blanches, couvre le chapeau crème à argile pâle, de 4 à 9 cm. Lames pâles puis cannelle. Le pied blanchâtre, laineux sous une faible zone cortinale, brunit à la base. En petits groupes sur la litière et les brindilles enfouies, surtout de hêtre, tard en automne.
summary:
  en: ["Very slimy pale cap with white flecks", "Woolly stem browning below", "Late autumn litter"]
  fr: ["Chapeau pâle glutineux à flocons blancs", "Pied laineux à base brune", "Litière, en fin d’automne"]
lookAlikes:
  - id: hebeloma-crustuliniforme
    distinguishingFeature:
      en: "No veil flecks, weeping gills and a radish smell."
      fr: "Pas de flocons de voile, des lames larmoyantes et une odeur de radis."
    reverseFeature:
      en: "White flecks in thick slime, and a woolly stem."
      fr: "Des flocons blancs dans un épais mucus et un pied laineux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, light-brown, gray, yellow]
  host-tree: [beech, oak, hornbeam, spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, scaly, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6.5, colors: ['#c8b48c', '#e2dac2'], scales: '#f2eee4', features: [viscid] }
  hymenophore: { color: '#b49c6c', attachment: adnate, spacing: crowded }
  stipe: { height: 7, width: 0.9, colors: ['#ece6d4', '#d4c2a0', '#96704a'], scales: '#f0ebde' }
