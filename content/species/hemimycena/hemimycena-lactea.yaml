id: hemimycena-lactea
edition: full
sciName: Hemimycena lactea
authority: "(Pers.) Singer"
family: Mycenaceae
order: Agaricales
synonyms: [Hemimycena lactella, Marasmiellus lacteus, Mycena lactea, Trogia lactea, Hemimycena delicatella, Marasmiellus delicatellus]
commonNames:
  en: [Milky Bonnet]
  fr: [Mycène blanc de lait]
  it: []
  de: [Milchweißer Scheinhelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 495
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny, and of unrecorded edibility; do not eat."
  fr: "Minuscule et de comestibilité inconnue ; à ne pas consommer."
description:
  en: >-
    This milk-white bonnet can dot the needle carpet of spruce and pine woods by the hundred. Its cap, 5 to 15 mm wide, is bell-shaped, then flatter and often irregular, with a faintly lined edge. The white gills are well formed, and the delicate stem is powdery, with fine hairs at its foot. It fruits from late summer to early winter; certain identification needs a microscope.
  fr: >-
    Cette mycène blanc de lait constelle parfois par centaines les tapis d’aiguilles des épicéas et des pins. Chapeau de 5 à 15 mm, en cloche puis étalé et souvent irrégulier, à marge faiblement striée. Lames blanches, bien formées ; pied délicat, pruineux, finement poilu à la base. Elle paraît de la fin de l’été au début de l’hiver ; sa détermination sûre demande le microscope.
summary:
  en: ["Milk white throughout", "Small, often irregular cap", "In troops on needles"]
  fr: ["Entièrement blanc de lait", "Petit chapeau souvent irrégulier", "En troupes sur les aiguilles"]
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.1, colors: ['#ede8d8','#f1eee4'], features: [striate] }
  hymenophore: { color: '#f1eee4', attachment: adnate, spacing: medium }
  stipe: { height: 3, width: 0.1, colors: ['#efece2'], mycelium: '#f1eee4' }
