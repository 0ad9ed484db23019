id: russula-lilacea
edition: full
sciName: Russula lilacea
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: [Russula carnicolor, Russula cremeoflavescens, Russula pseudolilacea]
commonNames:
  en: [Lilac Brittlegill]
  fr: [Russule lilas, Russule violet clair]
  it: []
  de: [Rotstieliger Reiftäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 338
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Mild, but small and not rated by the lists consulted."
  fr: "Douce, mais petite et non évaluée par les listes consultées."
description:
  en: >-
    A slight species with a matt, finely powdered cap 3 to 6 cm across, lilac to wine pink and often browner in the middle. The skin peels almost completely. Its gills stay white, and the fragile stem is commonly tinged pink. The flesh is mild and odourless. It grows in summer under hornbeam and oak, and is best confirmed with a microscope.
  fr: >-
    Espèce menue à chapeau mat, finement pruineux, de 3 à 6 cm, lilas à rose vineux, souvent plus brun au centre. La cuticule se pèle presque entièrement. Les lames restent blanches et le pied fragile est fréquemment teinté de rose. Chair douce et inodore. Elle pousse en été sous les charmes et les chênes, et se confirme de préférence au microscope.
summary:
  en: ["Powdery lilac cap", "White gills", "Fragile stem tinged pink"]
  fr: ["Chapeau lilas pruineux", "Lames blanches", "Pied fragile teinté de rose"]
lookAlikes:
  - id: russula-fragilis
    distinguishingFeature:
      en: "A shiny cap, toothed gills and a sweet smell."
      fr: "Un chapeau luisant, des lames denticulées et une odeur de bonbon."
    reverseFeature:
      en: "A matt cap and no smell."
      fr: "Un chapeau mat et aucune odeur."
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, red]
  host-tree: [hornbeam, oak, beech]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [white, red]
  stipe-width: [3-to-10, over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.5, colors: ['#845860', '#a8748c'], features: [velvety] }
  hymenophore: { color: '#f2efe4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 0.9, colors: ['#f0ece0', '#e8c4c8'] }
