id: collybia-cookei
edition: full
sciName: Collybia cookei
authority: "(Bres.) J.D. Arnold"
family: Tricholomataceae
order: Agaricales
synonyms: [Microcollybia cookei]
commonNames:
  en: [Splitpea Shanklet]
  fr: [Collybie à sclérote jaune]
  it: []
  de: [Gelbknolliger Sklerotienrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 361
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A minute species of decayed fungi, of no use as food."
  fr: "Espèce minuscule des champignons décomposés, sans intérêt alimentaire."
description:
  en: >-
    Following the wavy, hair-thin stem down into the litter reveals a lumpy, ochre-yellow tuber the size of a split pea. The cap above is under 1 cm wide, whitish with a cream centre, and has close white gills. It grows in groups on the long-decayed remains of other fungi, often no longer recognisable, in the humus of broadleaved and mixed woods in autumn.
  fr: >-
    En suivant dans la litière son pied flexueux, fin comme un fil, on découvre un sclérote bosselé, jaune ocre, gros comme un pois cassé. Le chapeau, de moins de 1 cm, est blanchâtre à centre crème, à lames blanches et serrées. En groupes sur les restes très dégradés d’autres champignons, souvent méconnaissables, dans l’humus des bois feuillus ou mêlés, en automne.
summary:
  en: ["Tiny whitish cap", "Rounded, ochre-yellow tuber", "On old fungal remains"]
  fr: ["Minuscule chapeau blanchâtre", "Sclérote arrondi jaune ocre", "Sur vieux restes de champignons"]
lookAlikes:
  - id: collybia-tuberosa
    distinguishingFeature:
      en: "A pointed, dark red-brown tuber."
      fr: "Un sclérote pointu, brun-rouge sombre."
    reverseFeature:
      en: "A rounded, yellowish tuber."
      fr: "Un sclérote arrondi, jaunâtre."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, birch, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  gill-attachment: [attached]
  cap-shape: [convex]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [fungus, soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 0.8, colors: ['#e4d4b0','#f0ebdd'] }
  hymenophore: { color: '#f0ece0', attachment: adnate, spacing: crowded }
  stipe: { height: 2.4, width: 0.09, colors: ['#ebe3d0','#e2d2b0','#dcc8a0','#cc9e44'], shape: bulb }
