id: cortinarius-variecolor
edition: full
sciName: Cortinarius variecolor
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Phlegmacium variecolor, Cortinarius pseudovariicolor]
commonNames:
  en: []
  fr: [Cortinaire de couleur variable, Cortinaire à odeur terreuse]
  it: []
  de: [Erdigriechender Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 759
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "It has no edibility rating and an off-putting earthy smell. Do not eat."
  fr: "Sans classement alimentaire, et d’odeur terreuse rebutante. Ne pas consommer."
description:
  en: "This heavy webcap smells strongly of earth or a dusty cellar. The cap, 6 to 15 cm across, is slimy at first, then dry and fibrous, and red-brown with a lasting violet edge. Lilac gills turn cinnamon. The short, club-shaped stem is pale violet and browns with handling. It grows in rings under spruce and fir, mainly on mountain limestone."
  fr: "Ce lourd cortinaire sent fortement la terre ou la cave poussiéreuse. Le chapeau, de 6 à 15 cm, d’abord visqueux puis sec et fibrilleux, est brun-roux à marge longtemps violette. Les lames lilas deviennent cannelle. Le pied court, en massue, violet pâle, brunit au toucher. Il vient en cercles sous épicéas et sapins, surtout en montagne calcaire."
summary:
  en: ["Brown cap with a violet edge", "Strong earthy smell", "Under conifers"]
  fr: ["Chapeau brun à marge violette", "Forte odeur terreuse", "Sous conifères"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "A perfumed smell, no veil and pale pinkish spores."
      fr: "Une odeur parfumée, pas de cortine et une sporée rosâtre."
    reverseFeature:
      en: "An earthy smell, a cobweb veil and rusty spores."
      fr: "Une odeur terreuse, une cortine et une sporée rouille."
  - id: cortinarius-varius
    distinguishingFeature:
      en: "A yellow-orange cap without violet, and a white stem."
      fr: "Un chapeau jaune fauve sans violet et un pied blanc."
    reverseFeature:
      en: "A violet cap edge and an earthy smell."
      fr: "Une marge violette et une odeur terreuse."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [dark-brown, light-brown, purple]
  host-tree: [spruce, pine]
  flesh-color: [white, purple]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [purple, white, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [foul]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10.5, colors: ['#7c5038', '#8c6850', '#8c78a4'], fibrils: '#64402c' }
  hymenophore: { color: '#987468', attachment: notched, spacing: crowded, youngColor: '#9c88c0' }
  stipe: { height: 7.5, width: 2.4, colors: ['#b8acd0', '#c4b4a4'], shape: club, ring: cortina }
  flesh: { color: '#d8d0dc' }
