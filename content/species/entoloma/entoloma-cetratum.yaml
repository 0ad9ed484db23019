id: entoloma-cetratum
edition: full
sciName: Entoloma cetratum
authority: "(Fr.) M.M. Moser"
family: Entolomataceae
order: Agaricales
synonyms: [Nolanea cetrata, Rhodophyllus cetratus, Entoloma farinogustus, Nolanea majalis]
commonNames:
  en: [Honey Pinkgill]
  fr: [Entolome ocellé]
  it: []
  de: [Scherbengelber Rötling, Ockerblättriger Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 413
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A small pinkgill rated suspect. Do not eat."
  fr: "Petit entolome jugé suspect. Ne pas consommer."
description:
  en: "The honey-brown, bell-shaped cap, 1 to 3 cm wide, is so thin that the gills show through as lines when it is moist. Those gills are ochre before turning pinkish. The long, fragile stem is yellow-brown with silvery streaks, and there is little smell. It grows scattered in moss and needles under conifers. Its two-spored basidia confirm it under the microscope."
  fr: "Le chapeau campanulé brun miel, de 1 à 3 cm, est si mince que les lames s’y dessinent par transparence une fois imbu. Celles-ci sont ocre avant de rosir. Le long pied fragile, brun-jaune, est rayé d’argent ; odeur faible. Il vient dispersé dans la mousse et les aiguilles des conifères. Ses basides bisporiques le confirment au microscope."
summary:
  en: ["Lined honey-brown cap", "Ochre-pink gills", "In moss under conifers"]
  fr: ["Chapeau brun miel strié", "Lames ocre rosé", "Dans la mousse sous conifères"]
lookAlikes:
  - id: entoloma-conferendum
    distinguishingFeature:
      en: "A greyer-brown cap and a floury smell."
      fr: "Un chapeau plus gris-brun et une odeur de farine."
    reverseFeature:
      en: "A honey cap and ochre gills."
      fr: "Un chapeau miel et des lames ocre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, free]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [pink]
  cap-color: [light-brown, yellow]
  host-tree: [spruce, pine, birch]
  flesh-color: [brown, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [pink, yellow]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, convex, umbonate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.3, colors: ['#94703c', '#b08c54', '#c4a874'], features: [striate, hygrophanous] }
  hymenophore: { color: '#d4ac84', attachment: notched }
  stipe: { height: 6, width: 0.25, colors: ['#c0a474', '#b09464'], fibrils: '#dcd0b8' }
  flesh: { color: '#c8b088' }
