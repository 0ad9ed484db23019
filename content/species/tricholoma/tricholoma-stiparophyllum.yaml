id: tricholoma-stiparophyllum
edition: full
sciName: Tricholoma stiparophyllum
authority: "(S. Lundell) P. Karst."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma pseudoalbum]
commonNames:
  en: [Chemical Knight]
  fr: [Tricholome blanc des bouleaux]
  it: []
  de: [Strohblasser Ritterling, Weißer Birken-Ritterling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 606
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Acrid and foul-smelling, and listed as possibly poisonous."
  fr: "Âcre et malodorant, il est signalé comme peut-être toxique."
description:
  en: >-
    This sturdy, whitish knight is tied to birch. The dry cap, 5 to 12 cm wide, turns straw yellow to ochre in the middle and usually has short ribs around the edge. Its notched gills are regular and fairly crowded, and the solid stem stains brownish. The strong smell is musty and chemical. It often forms arcs in damp woods and parks in autumn.
  fr: >-
    Ce robuste tricholome blanchâtre est lié aux bouleaux. Chapeau sec de 5 à 12 cm, devenant paille à ocre au centre, ordinairement bordé de courtes cannelures. Lames échancrées, régulières, assez serrées ; pied plein, se salissant de brunâtre. Odeur forte, chimique et moisie. Il dessine souvent des arcs de cercle dans les bois frais et les parcs, en automne.
summary:
  en: ["Whitish cap with a ribbed edge", "Strong musty, chemical smell", "With birch"]
  fr: ["Chapeau blanchâtre à marge côtelée", "Forte odeur chimique et moisie", "Sous les bouleaux"]
lookAlikes:
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "A satiny, pure white cap and a faint mealy smell."
      fr: "Un chapeau satiné, blanc pur, et une faible odeur de farine."
    reverseFeature:
      en: "A matt, ribbed cap and a strong, unpleasant smell."
      fr: "Un chapeau mat, côtelé, et une forte odeur désagréable."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow, light-brown]
  host-tree: [birch]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  smell: [chemical, foul]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate, plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#dcc898','#ebe3cc','#efeadc'], features: [grooved] }
  hymenophore: { color: '#eee8d4', attachment: notched, spacing: crowded }
  stipe: { height: 8, width: 1.6, colors: ['#eee9da','#dccfb2'], shape: club }
