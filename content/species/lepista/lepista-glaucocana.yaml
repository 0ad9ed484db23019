id: lepista-glaucocana
edition: full
sciName: Lepista glaucocana
authority: "(Bres.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe glaucocana, Rhodopaxillus glaucocanus, Tricholoma glaucocanum]
commonNames:
  en: [Pale Violet Blewit]
  fr: [Lépiste blanchâtre, Tricholome gris glauque]
  it: []
  de: [Blassblauer Rötelritterling, Lavendelfarbener Rötelritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 397
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten cooked in places, but only one of our sources rates it edible, and it resembles pale lilac webcaps."
  fr: "Consommé cuit par endroits, il n’est donné comestible que par une seule de nos sources et ressemble à des cortinaires lilas pâle."
description:
  en: >-
    It looks like a washed-out Wood Blewit from the start. The smooth, fleshy cap, 6 to 14 cm wide, is pale bluish grey to lilac cream, and the crowded gills and stout stem are only tinged with pinkish lilac. There is no veil. The smell is rather earthy and the spore print pale pink. It grows in rings in conifer and beech litter, mostly on limestone.
  fr: >-
    On dirait un pied bleu délavé dès sa naissance. Chapeau lisse et charnu de 6 à 14 cm, gris bleuté pâle à crème lilacin ; les lames serrées et le pied robuste sont à peine teintés de lilas rosé. Pas de cortine. Odeur plutôt terreuse, sporée rose pâle. En cercles dans la litière des conifères et des hêtres, surtout sur calcaire.
summary:
  en: ["Pale bluish-grey, fleshy cap", "Faintly lilac gills and stem", "No cobweb veil"]
  fr: ["Chapeau charnu gris bleuté pâle", "Lames et pied à peine lilacins", "Pas de cortine"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [gray, white, purple, light-brown]
  host-tree: [spruce, beech, pine, oak]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  gill-color: [purple, pink, white]
  gill-spacing: [crowded]
  smell: [foul, mild, fruity]
  stipe-color: [white, purple, gray]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white, purple]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#c6bcb8','#cdc6ce','#dad5dc'], features: [inrolled] }
  hymenophore: { color: '#dac8d2', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 2, colors: ['#d6ceda'], shape: club, fibrils: '#ebe6ec' }
