id: langermannia-gigantea
edition: full
sciName: Langermannia gigantea
authority: "(Batsch) Rostk."
family: Lycoperdaceae
order: Agaricales
synonyms: [Bovista gigantea, Calvatia gigantea, Lycoperdon giganteum, Calvatia maxima]
commonNames:
  en: ["Giant Puffball"]
  fr: [Vesse de loup géante]
  it: []
  de: [Riesenbovist]
  es: [Bejín grande]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 266
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible sliced and cooked while the flesh is firm and pure white. Once it yellows it upsets the stomach. Leave small ones, which can be confused with Amanita eggs."
  fr: "Comestible en tranches cuites tant que la chair est ferme et blanc pur ; jaunie, elle est indigeste. Laissez les petits exemplaires, qui se confondent avec des œufs d’amanites."
description:
  en: >-
    An enormous white ball, commonly 20 to 50 cm across and weighing several kilos, attached to the soil by a thin cord. The skin is smooth like kid leather and later breaks away in plates. The uniform white interior turns yellow, then to olive-brown powder. It appears in summer and autumn on rich ground in pastures, orchards and hedgerows, often among nettles, and returns year after year.
  fr: >-
    Énorme boule blanche, mesurant couramment 20 à 50 cm et pesant plusieurs kilos, reliée au sol par un mince cordon. La peau, lisse comme du chevreau, se détache ensuite par plaques. La gléba blanche et homogène jaunit, puis se réduit en poudre brun olive. Elle paraît en été et en automne sur les sols riches des prés, des vergers et des haies, souvent parmi les orties, fidèle à ses stations.
summary:
  en: ["Huge, smooth white ball", "No stem", "On rich ground, often among nettles"]
  fr: ["Énorme boule blanche et lisse", "Pas de pied", "Sur sol riche, souvent parmi les orties"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "In the egg stage, a small ball showing a cap, gills and stem when cut."
      fr: "Au stade d’œuf, une petite boule montrant chapeau, lames et pied à la coupe."
    reverseFeature:
      en: "A far larger ball, uniformly white inside when young."
      fr: "Une boule bien plus grosse, uniformément blanche dedans à l’état jeune."
  - id: amanita-virosa
    distinguishingFeature:
      en: "In the egg stage, a small ball showing a cap and gills when cut."
      fr: "Au stade d’œuf, une petite boule montrant chapeau et lames à la coupe."
    reverseFeature:
      en: "A far larger ball, uniformly white inside."
      fr: "Une boule bien plus grosse, uniformément blanche dedans."
  - id: lycoperdon-utriforme
    distinguishingFeature:
      en: "A smaller ball with a mosaic skin and a thick base."
      fr: "Une boule plus petite, à peau en mosaïque et base épaisse."
    reverseFeature:
      en: "A smooth skin and no distinct base."
      fr: "Une peau lisse, sans base distincte."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [white, yellow, brown]
  cap-diameter: [over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 26, width: 32, colors: ['#e4dcc6', '#f0ebdd'], matureColor: '#8b7c42', flesh: { color: '#f2eee2' } }
