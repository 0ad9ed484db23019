id: russula-aurora
edition: full
sciName: Russula aurora
authority: "Krombh."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Dawn Brittlegill]
  fr: [Russule aurore]
  it: []
  de: [Großer Rosa-Täubling, Morgenrottäubling, Netzflockiger Rosa-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 1041
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Mild, but unrated in the lists consulted and easily confused with acrid red species."
  fr: "Douce, mais absente des listes consultées et facile à confondre avec des russules rouges âcres."
description:
  en: >-
    The matt cap, 5 to 9 cm wide, has the tints of a dawn sky, soft pink to peach with a creamy centre. The gills are white to pale cream. Its white stem is finely powdered at the top and turns vivid red with sulphovanillin, the deciding chemical test. The flesh is mild and rather soft. It grows under beech, oak and hornbeam.
  fr: >-
    Le chapeau mat, de 5 à 9 cm, a les teintes de l’aube : rose tendre à pêche, avec un centre crème. Les lames sont blanches à crème pâle. Le pied blanc, finement floconneux au sommet, devient rouge vif à la sulfovanilline, réaction décisive. La chair est douce et assez tendre. Elle pousse sous les hêtres, les chênes et les charmes.
summary:
  en: ["Matt pink cap with a cream centre", "White stem powdered at the top", "Rather soft flesh"]
  fr: ["Chapeau rose mat à centre crème", "Pied blanc floconneux au sommet", "Chair assez tendre"]
lookAlikes:
  - id: russula-lepida
    distinguishingFeature:
      en: "Very hard flesh, a redder cap and often a pink stem."
      fr: "Une chair très dure, un chapeau plus rouge et un pied souvent rose."
    reverseFeature:
      en: "Softer flesh and a white stem."
      fr: "Une chair plus tendre et un pied blanc."
traits:
  hymenophore: [gills]
  cap-color: [pink, red, orange, white]
  host-tree: [beech, oak, hornbeam, chestnut]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#e8cca8', '#e09488', '#d87c78'], features: [velvety] }
  hymenophore: { color: '#f1ecdc', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 6, width: 1.6, colors: ['#f0ece0'] }
