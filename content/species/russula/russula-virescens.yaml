id: russula-virescens
edition: full
sciName: Russula virescens
authority: "(Schaeff.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Greencracked Brittlegill]
  fr: [Russule verdoyante, Palomet]
  it: []
  de: [Grüngefelderter Täubling, Grünfelderiger Täubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1321
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Among the best brittlegills, cooked. Check the whole stem for a ring or sac, as the deadly Death Cap is also green."
  fr: "Une des meilleures russules, à cuire. Vérifiez sur le pied entier l’absence d’anneau et de volve : la mortelle phalloïde est verte aussi."
description:
  en: >-
    The dry, matt cap, 6 to 14 cm across, breaks into a mosaic of verdigris patches on a paler ground. Its crowded gills are creamy white and brittle. The thick white stem, without ring or sac, may brown a little at the base. The flesh is dense and mild. It fruits in warm summer weather in open woods of oak, beech and chestnut.
  fr: >-
    Le chapeau, de 6 à 14 cm, sec et mat, se craquelle en une mosaïque de plaques vert-de-gris sur fond plus pâle. Les lames sont serrées, blanc crème et cassantes. Le pied, épais et blanc, sans anneau ni volve, roussit un peu à la base. Chair compacte et douce. Elle fructifie par temps chaud dans les bois clairs de chênes, hêtres et châtaigniers.
summary:
  en: ["Green cap cracked into a mosaic", "Hard, chalky white flesh", "No ring or sac"]
  fr: ["Chapeau vert craquelé en mosaïque", "Chair blanche, dure et crayeuse", "Ni anneau ni volve"]
lookAlikes:
  - id: russula-aeruginea
    distinguishingFeature:
      en: "A smooth, shiny cap, under birch."
      fr: "Un chapeau lisse et luisant, sous bouleaux."
    reverseFeature:
      en: "A dry cap broken into patches."
      fr: "Un chapeau sec, rompu en plaques."
traits:
  hymenophore: [gills]
  cap-color: [olive, white, gray]
  host-tree: [oak, beech, chestnut, birch]
  cap-surface: [cracked, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, fruity]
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
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#6e9070', '#94ae8c'], cracks: '#dce0c8' }
  hymenophore: { color: '#f0ead6', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 6.5, width: 2.8, colors: ['#f0ece0'] }
