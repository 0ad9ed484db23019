id: cortinarius-claricolor
edition: full
sciName: Cortinarius claricolor
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Bright webcap]
  fr: [Cortinaire clair]
  it: []
  de: [Weißgestiefelter Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 340
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted, and large ochre webcaps are hard to name. Do not eat."
  fr: "Non classé par les listes consultées ; les grands cortinaires ocre sont difficiles à nommer. Ne pas consommer."
description:
  en: "Thick white wool clothes the firm, bulbless stem of this heavy webcap and fringes the young cap. The cap is 6 to 12 cm wide, yellow-ochre to orange-brown and only briefly sticky. Very crowded gills turn from whitish to pale clay, with no violet. The flesh is white and hard. It grows in groups in dry conifer forests, chiefly in the mountains."
  fr: "Une épaisse laine blanche habille le pied ferme et sans bulbe de ce lourd cortinaire, et frange le jeune chapeau. Celui-ci, de 6 à 12 cm, jaune ocre à fauve, n’est que brièvement visqueux. Lames très serrées, blanchâtres puis argile pâle, sans violet. Chair blanche et dure. En groupes dans les bois secs de conifères, surtout en montagne."
summary:
  en: ["Woolly white stem without a bulb", "Ochre cap", "Very crowded pale gills"]
  fr: ["Pied blanc laineux, sans bulbe", "Chapeau ocre", "Lames pâles très serrées"]
lookAlikes:
  - id: cortinarius-triumphans
    distinguishingFeature:
      en: "Ochre-yellow belts on the stem, under birch."
      fr: "Des bracelets jaune ocre, sous bouleaux."
    reverseFeature:
      en: "A white woolly veil, under conifers."
      fr: "Un voile blanc laineux, sous conifères."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown, orange]
  host-tree: [spruce, pine, birch]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white, brown, gray]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [scaly, banded]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#c48c3c', '#d4a854', '#e0c480'], features: [fringed, inrolled] }
  hymenophore: { color: '#c8ac84', attachment: notched, spacing: crowded, youngColor: '#e4dcc8' }
  stipe: { height: 9, width: 2.2, colors: ['#f0ece0', '#e8e0cc'], scales: '#f6f2e8', ring: cortina }
