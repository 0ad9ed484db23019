id: russula-foetens
edition: full
sciName: Russula foetens
authority: "Pers."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Stinking Brittlegill]
  fr: [Russule fétide]
  it: [Russola fetente]
  de: [Stink-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1252
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Nauseating and acrid; it causes vomiting and diarrhoea within a few hours."
  fr: "Nauséabonde et âcre, elle provoque vomissements et diarrhées en quelques heures."
description:
  en: >-
    Emerging as a slimy ball, the honey-brown cap spreads to 8 to 16 cm and develops a deeply furrowed, knobbly margin. The cream gills weep when young and become spotted brown. The stout, pale stem is hollowed into chambers. The acrid flesh has a heavy smell of rancid oil. It appears from summer under both broadleaved trees and conifers.
  fr: >-
    D’abord en boule glutineuse, le chapeau brun miel s’étale jusqu’à 8 à 16 cm et montre une marge profondément cannelée et tuberculeuse. Les lames crème, larmoyantes dans la jeunesse, se tachent de brun. Le pied, robuste et pâle, est creusé de cavernes. La chair, âcre, répand une lourde odeur d’huile rance. Elle paraît dès l’été sous feuillus et conifères.
summary:
  en: ["Slimy honey-brown cap with a furrowed edge", "Rancid smell", "Stout chambered stem"]
  fr: ["Chapeau brun miel visqueux, cannelé", "Odeur rance", "Gros pied caverneux"]
lookAlikes:
  - id: russula-mustelina
    distinguishingFeature:
      en: "A smooth margin, a hard stem and no bad smell."
      fr: "Une marge lisse, un pied dur et aucune mauvaise odeur."
    reverseFeature:
      en: "A furrowed, slimy cap and a rancid smell."
      fr: "Un chapeau cannelé, visqueux, et une odeur rance."
  - id: russula-grata
    distinguishingFeature:
      en: "A clear smell of bitter almonds."
      fr: "Une nette odeur d’amande amère."
    reverseFeature:
      en: "A purely rancid smell and a larger size."
      fr: "Une odeur seulement rance et une taille supérieure."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, orange]
  host-tree: [oak, beech, spruce, birch, hornbeam, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [foul]
  cap-margin: [striate, plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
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
  cap: { shape: convex, diameter: 12, colors: ['#9c6c2c', '#c0944c'], features: [viscid, grooved] }
  hymenophore: { color: '#e8dab4', attachment: adnate, hasEqualGills: true, spots: '#a87840' }
  stipe: { height: 9, width: 3, colors: ['#ece2c8', '#d4bc8c'] }
