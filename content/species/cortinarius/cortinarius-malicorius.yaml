id: cortinarius-malicorius
edition: full
sciName: Cortinarius malicorius
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe malicoria, Cortinarius croceofolius, Dermocybe croceifolia]
commonNames:
  en: [Gilded webcap]
  fr: [Dermocybe à chair olive, Cortinaire à chair olive]
  it: []
  de: [Orangerandiger Hautkopf, Orangegrüner Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 286
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Rich in anthraquinone pigments, like its poisonous relatives, and liable to cause digestive upset."
  fr: "Riche en pigments anthraquinoniques, comme ses parents toxiques, il expose à des troubles digestifs."
description:
  en: "An orange veil leaves a bright rim on the dry, red-brown cap, which is 2 to 5 cm across, and orange threads on the yellow stem. The crowded gills are vivid orange. Cutting it shows unexpectedly dark, olive-green to olive-yellow flesh. It fruits from late summer in damp spruce woods, and sometimes along streams where alders grow."
  fr: "Un voile orange ourle vivement le chapeau sec, brun-roux, de 2 à 5 cm, et laisse des fibrilles de même teinte sur le pied jaune. Les lames serrées sont orange vif. La coupe révèle une chair étonnamment sombre, vert olive à jaune olivâtre. Il fructifie dès la fin de l’été dans les pessières fraîches, parfois près des aulnes."
summary:
  en: ["Vivid orange gills", "Orange rim on a brown cap", "Olive flesh"]
  fr: ["Lames orange vif", "Chapeau brun ourlé d’orange", "Chair olive"]
lookAlikes: []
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
  cap-color: [orange, light-brown, dark-brown]
  host-tree: [spruce, pine, alder]
  flesh-color: [yellow, brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [orange, brown]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth, banded]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#7e4424', '#9c5a28', '#d88c2c'], features: [velvety] }
  hymenophore: { color: '#d07424', attachment: notched, spacing: crowded, youngColor: '#e48420' }
  stipe: { height: 5, width: 0.7, colors: ['#dcb040', '#b88c38'], fibrils: '#cc7426', ring: cortina }
  flesh: { color: '#8e8a38' }
