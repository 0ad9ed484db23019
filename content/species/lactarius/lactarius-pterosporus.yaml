id: lactarius-pterosporus
edition: full
sciName: Lactarius pterosporus
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Lactaire ridulé, Lactaire à spores ailées]
  it: []
  de: [Flügelsporiger Milchling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 333
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, and not rated by the lists consulted."
  fr: "Âcre, et non évalué par les listes consultées."
description:
  en: >-
    The dry cap, 4 to 9 cm across, is ochre-grey to pale brown and wrinkled with radiating veins around the centre. The crowded gills are a warm ochre, and the stem is whitish. The cut flesh turns pink within a minute or two. It grows under beech and hornbeam. The tall, wing-like ridges on its spores confirm it under a microscope.
  fr: >-
    Le chapeau sec, de 4 à 9 cm, gris ochracé à brun pâle, est ridé de veines rayonnantes autour du centre. Les lames serrées sont d’un ocre chaud et le pied est blanchâtre. La chair coupée rosit en une à deux minutes. Il pousse sous les hêtres et les charmes. Les hautes crêtes ailées de ses spores le confirment au microscope.
summary:
  en: ["Pale brown cap wrinkled at the centre", "Crowded ochre gills", "Flesh quickly turning pink"]
  fr: ["Chapeau brun pâle ridé au centre", "Lames ocre serrées", "Chair vite rosissante"]
lookAlikes:
  - id: lactarius-azonites
    distinguishingFeature:
      en: "A smoother cap and more spaced, irregular gills."
      fr: "Un chapeau plus lisse et des lames plus espacées, irrégulières."
    reverseFeature:
      en: "A wrinkled cap and crowded gills."
      fr: "Un chapeau ridé et des lames serrées."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray]
  host-tree: [beech, hornbeam, oak]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [yellow, orange]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [pink-red]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6.5, colors: ['#98805c', '#b8a480'], features: [velvety, wrinkled] }
  hymenophore: { color: '#dcb878', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5.5, width: 1.3, colors: ['#e8dcc4'] }
  flesh: { change: '#e48c84' }
