id: naucoria-scolecina
edition: full
sciName: Naucoria scolecina
authority: "(Fr.) Quél."
family: Hymenogastraceae
order: Agaricales
synonyms: [Alnicola scolecina]
commonNames:
  en: [Cinnamon Aldercap]
  fr: [Alnicole rougeâtre, Alnicole sombre]
  it: []
  de: [Kahler Erlenschnitzling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist]
franceRecordCount: 356
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Nothing is recorded of its edibility, and it looks like several poisonous small brown species."
  fr: "Sa comestibilité n’est pas documentée, et elle ressemble à plusieurs petites espèces brunes toxiques."
description:
  en: >-
    Troops of this small mushroom grow on wet, bare soil under alders. The red-brown cap, 1 to 2.5 cm wide, is nearly smooth, finely lined at the edge when moist, and dries paler. The gills are cinnamon. The thin stem has no ring and darkens to deep brown from the base. The aldercaps can be separated only with a microscope.
  fr: >-
    Cette petite espèce vient en troupes sur la terre nue et mouillée des aulnaies. Chapeau brun-roux de 1 à 2,5 cm, presque lisse, finement strié au bord à l’état imbu, pâlissant au sec. Lames cannelle. Pied grêle, sans anneau, devenant brun sombre à partir de la base. Les alnicoles ne se séparent qu’au microscope.
summary:
  en: ["Small red-brown cap", "Thin dark stem", "Wet soil under alder"]
  fr: ["Petit chapeau brun-roux", "Pied grêle et sombre", "Sol mouillé sous les aulnes"]
lookAlikes:
  - id: tubaria-furfuracea
    distinguishingFeature:
      en: "White flecks at the cap edge and slightly decurrent gills, on woody debris."
      fr: "Des flocons blancs à la marge et des lames subdécurrentes, sur débris ligneux."
    reverseFeature:
      en: "A bare cap and a dark stem, on soil under alder."
      fr: "Un chapeau nu et un pied sombre, à terre sous les aulnes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, orange]
  host-tree: [alder]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.8, colors: ['#7a4428', '#9c663e'], features: [striate, hygrophanous] }
  hymenophore: { color: '#9c7044', attachment: adnate, spacing: medium }
  stipe: { height: 4, width: 0.2, colors: ['#a87c54', '#5e3c26'] }
  flesh: { color: '#a07a52' }
