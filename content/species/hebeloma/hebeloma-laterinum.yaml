id: hebeloma-laterinum
edition: full
sciName: Hebeloma laterinum
authority: "(Batsch) Vesterh."
family: Hymenogastraceae
order: Agaricales
synonyms: [Hebeloma edurum, Hebeloma fastibile, Hebeloma fusiformiradicatum, Hebeloma senescens, Hebeloma sinuosum]
commonNames:
  en: []
  fr: [Hébélome répugnant]
  it: []
  de: [Bräunender Fälbling, Büscheliger Fälbling, Stolzer Fälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 659
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter, and liable to cause stomach upset like the other poisonpies."
  fr: "Amer, il peut causer des troubles digestifs comme les autres hébélomes."
description:
  en: >-
    A fleshy poisonpie of conifer woods on chalky soil, often in rings or small clumps. The pinkish-buff to reddish-tan cap is 4 to 10 cm wide, with clay-brown gills that do not weep. The flaky stem tapers or roots slightly and turns brown from the base. It smells of cocoa or fruit rather than radish, and becomes unpleasant with age.
  fr: >-
    Hébélome charnu des bois de conifères sur calcaire, souvent en cercles ou en petites touffes. Chapeau de 4 à 10 cm, beige rosé à roussâtre ; lames argile, non larmoyantes. Le pied pelucheux, atténué ou un peu radicant, brunit à partir de la base. Il sent le cacao ou le fruit plutôt que le radis, puis devient désagréable en vieillissant.
summary:
  en: ["Fleshy pinkish-tan cap", "Flaky stem browning from the base", "Cocoa-like smell"]
  fr: ["Chapeau charnu beige roussâtre", "Pied pelucheux brunissant par la base", "Odeur de cacao"]
lookAlikes:
  - id: hebeloma-sinapizans
    distinguishingFeature:
      en: "A bulbous stem and a strong radish smell."
      fr: "Un pied bulbeux et une forte odeur de radis."
    reverseFeature:
      en: "A tapering, browning stem and a cocoa smell."
      fr: "Un pied atténué, brunissant, et une odeur de cacao."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, pink, orange]
  host-tree: [pine, spruce, oak, beech]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, white, pink]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly]
  smell: [fruity, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#b88458', '#d2b08a', '#e4d4ba'] }
  hymenophore: { color: '#b0906e', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 1.5, colors: ['#ece4d2', '#cdb08a', '#8e6440'], shape: spindle, scales: '#dfceb0' }
