id: stropharia-caerulea
edition: full
sciName: Stropharia caerulea
authority: "Kreisel"
family: Strophariaceae
order: Agaricales
synonyms: [Psilocybe caerulea]
commonNames:
  en: [Blue Roundhead]
  fr: [Strophaire bleutée]
  it: []
  de: [Blauer Träuschling, Grünblauer Träuschling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 1117
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Sources disagree on it, and it is hard to tell from the suspect Verdigris Roundhead."
  fr: "Les sources divergent à son sujet, et elle se distingue mal de la strophaire vert-de-gris, suspecte."
description:
  en: >-
    The slimy cap, 3 to 7 cm wide, is blue-green at first but soon fades to patchy straw yellow. The gills become a rather pale brown, without a white edge. The bluish stem is flaky below a faint ring zone that quickly disappears. It grows in autumn on rich soil in gardens, parks and woodland edges, often among nettles.
  fr: >-
    Chapeau visqueux de 3 à 7 cm, d’abord bleu-vert, vite décoloré par plages en jaune paille. Les lames deviennent d’un brun assez clair, sans arête blanche. Le pied bleuté est floconneux sous une zone annulaire ténue et fugace. En automne sur sol riche, dans les jardins, les parcs et les lisières, souvent parmi les orties.
summary:
  en: ["Blue-green cap fading to straw", "Fleeting ring", "Rich soil, among nettles"]
  fr: ["Chapeau bleu-vert se décolorant en paille", "Anneau fugace", "Sol riche, parmi les orties"]
lookAlikes:
  - id: stropharia-pseudocyanea
    distinguishingFeature:
      en: "A slighter build and a smell of ground pepper, in grassland."
      fr: "Un port plus grêle et une odeur de poivre moulu, dans les prés."
    reverseFeature:
      en: "A sturdier stem and no peppery smell."
      fr: "Un pied plus robuste et pas d’odeur poivrée."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [olive, blue, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent, present]
  stipe-color: [green, purple, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white, purple]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [brown, black]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#bcbc7c', '#74aaa0', '#86b8b4'], features: [viscid] }
  hymenophore: { color: '#9c8474', attachment: notched, spacing: medium }
  stipe: { height: 6.5, width: 0.7, colors: ['#d2e0d8', '#a4c6c0'], ring: zone, ringColor: '#907868', scales: '#e9eee6' }
