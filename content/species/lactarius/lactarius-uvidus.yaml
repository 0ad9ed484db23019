id: lactarius-uvidus
edition: full
sciName: Lactarius uvidus
authority: "(Fr.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus uvidus, Lactarius azonus, Lactarius livescens, Lactarius lividorubescens]
commonNames:
  en: [Shiner]
  fr: [Lactaire humide]
  it: []
  de: [Klebriger Violett-Milchling, Ungezonter Violett-Milchling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 767
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter, and suspected of upsetting the stomach."
  fr: "Amer, et soupçonné d’être indigeste."
description:
  en: >-
    Wounds on this milkcap turn lilac, then violet, as the white milk reacts with the flesh. The slimy cap, 4 to 9 cm across, is pale greyish brown with a lilac or pinkish cast and practically no zones. The gills are cream, and the pale, sticky stem often yellows at the base. It grows on wet ground with birch, willow and spruce.
  fr: >-
    Les blessures de ce lactaire deviennent lilas puis violettes, le lait blanc réagissant au contact de la chair. Le chapeau visqueux, de 4 à 9 cm, est gris-brun pâle à reflet lilas ou rosé, pratiquement sans zones. Les lames sont crème, et le pied pâle et gluant jaunit souvent à la base. Il vient sur sol mouillé, avec bouleaux, saules et épicéas.
summary:
  en: ["Wounds turning violet", "Slimy greyish-lilac cap", "Wet ground"]
  fr: ["Blessures virant au violet", "Chapeau gris lilacin visqueux", "Sol mouillé"]
lookAlikes:
  - id: lactarius-vietus
    distinguishingFeature:
      en: "Gills that spot grey, never violet."
      fr: "Des lames tachées de gris, jamais de violet."
    reverseFeature:
      en: "Gills and flesh that stain violet."
      fr: "Des lames et une chair tachées de violet."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, purple, pink]
  host-tree: [birch, other-broadleaf, spruce, poplar]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray, purple]
  stipe-width: [over-10]
  gill-color: [white, purple]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [purple, none]
  flesh-color: [white, purple]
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
  cap: { shape: depressed, diameter: 6.5, colors: ['#a08c84', '#bcaca4'], features: [viscid] }
  hymenophore: { color: '#eee4cc', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#886098' }
  stipe: { height: 5.5, width: 1.4, colors: ['#e4dccc', '#dccca4'] }
  flesh: { change: '#a078ac' }
