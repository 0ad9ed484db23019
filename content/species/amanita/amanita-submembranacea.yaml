id: amanita-submembranacea
edition: full
sciName: Amanita submembranacea
authority: "(Bon) Gröger"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita subalpina]
commonNames:
  en: ["Olive Amanita"]
  fr: [Amanite à volve grise, Amanite à volve submembraneuse]
  it: []
  de: [Grauhäutiger Scheidenstreifling, Subalpiner Scheidenstreifling]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18]
franceRecordCount: 364
fruitingMonths: [6,7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it; like other grisettes, it should be presumed poisonous raw."
  fr: "Aucune source consultée ne l’évalue ; comme les amanites voisines, elle est présumée toxique crue."
description:
  en: "This upland grisette has an olive-brown cap of 5 to 11 cm, grooved at the edge and often topped by a grey flap of veil. The gills are whitish. Its pale, ringless stem is faintly patterned and stands in a sac that soon turns grey and cracks like old papier-mâché. It grows on acid soil with spruce, fir, larch and birch in summer and autumn."
  fr: "Amanite montagnarde à chapeau de 5 à 11 cm, brun olivâtre, cannelé à la marge, souvent coiffé d’un lambeau de voile gris. Lames blanchâtres. Le pied, pâle, sans anneau et à peine chiné, sort d’une volve qui grisonne vite et se déchire comme du papier mâché. Elle pousse sur sol acide, sous épicéas, sapins, mélèzes et bouleaux, en été et en automne."
summary:
  en: ["Olive-brown, grooved cap", "No ring", "Grey, cracking sac"]
  fr: ["Chapeau brun olive cannelé", "Pas d’anneau", "Volve grise qui se déchire"]
lookAlikes:
  - id: amanita-vaginata
    distinguishingFeature:
      en: "A grey cap and a white sheath."
      fr: "Un chapeau gris et une volve blanche."
    reverseFeature:
      en: "An olive-brown cap and a grey, fragile sac."
      fr: "Un chapeau brun olive et une volve grise, fragile."
traits:
  hymenophore: [gills]
  cap-color: [olive, dark-brown, light-brown, gray]
  host-tree: [spruce, pine, larch, birch, beech]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, banded, scaly]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#594e32', '#807450', '#a09674'], patches: '#a5a29a', features: [grooved] }
  hymenophore: { color: '#f0ece0', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 1.4, colors: ['#e4dfd0'], volva: sheath, volvaColor: '#aaa69e' }
