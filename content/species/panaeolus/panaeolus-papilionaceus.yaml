id: panaeolus-papilionaceus
edition: full
sciName: Panaeolus papilionaceus
authority: "(Bull.) Quél."
family: Bolbitiaceae
order: Agaricales
synonyms: [Panaeolus campanulatus, Panaeolus niveus, Panaeolus sphinctrinus]
commonNames:
  en: [Petticoat Mottlegill]
  fr: [Panéole campanulé]
  it: []
  de: [Behangener Düngerling, Glocken-Düngerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 947
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous on suspicion of psilocybin, although most analyses find none."
  fr: "Classé toxique car soupçonné de contenir de la psilocybine, bien que la plupart des analyses n’en trouvent pas."
description:
  en: >-
    Little white teeth of veil hang from the edge of the bell-shaped cap, which is 1 to 4 cm wide, grey to grey-brown, and may crack in dry weather. The gills are mottled grey and black with a white edge. The tall, stiff, brittle stem is powdered grey-brown. It grows on cow and horse dung in pastures from spring to autumn.
  fr: >-
    De petites dents de voile blanches festonnent la marge du chapeau en cloche, large de 1 à 4 cm, gris à gris-brun, parfois craquelé par temps sec. Lames pommelées de gris et de noir, à arête blanche. Long pied raide et cassant, gris-brun, pruineux. Sur bouses et crottin dans les pâturages, du printemps à l’automne.
summary:
  en: ["Grey bell edged with white teeth", "Mottled black gills", "On dung"]
  fr: ["Cloche grise bordée de dents blanches", "Lames noires pommelées", "Sur bouses et crottin"]
lookAlikes:
  - id: panaeolus-acuminatus
    distinguishingFeature:
      en: "A dark cap that dries paler, with no teeth on its edge."
      fr: "Un chapeau sombre, hygrophane, sans dents à la marge."
    reverseFeature:
      en: "A grey cap edged with white teeth."
      fr: "Un chapeau gris bordé de dents blanches."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [gray, light-brown, white, dark-brown]
  host-tree: [grassland]
  flesh-color: [gray, brown, white]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [dung, soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-color: [black, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.6, colors: ['#94846e', '#a8a092'], features: [fringed] }
  hymenophore: { color: '#4c4a48', attachment: adnate, spacing: medium, spots: '#222020', edgeColor: '#e6e2da' }
  stipe: { height: 10, width: 0.28, colors: ['#b4aa9e', '#826c5c'] }
