id: gliophorus-psittacinus
edition: full
sciName: Gliophorus psittacinus
authority: "(Schaeff.) Herink"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrocybe psittacina, Hygrophorus psittacinus]
commonNames:
  en: [Parrot Waxcap]
  fr: [Hygrophore perroquet]
  it: []
  de: [Papageien-Saftling, Papageigrüner Saftling, Papageiengrüner Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 848
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Sources disagree, one calling it edible and another suspect. It is tiny and very slimy: do not eat."
  fr: "Les sources divergent, l’une le disant comestible, l’autre suspect. Minuscule et très visqueux, il est à laisser."
description:
  en: "Green slime coats the young cap and stem, then washes away to reveal yellow, orange, pink or lilac. The bell-shaped, lined cap is only 1 to 4 cm wide. Some green nearly always lingers at the top of the slippery stem and between the spaced, yellowish gills. It hides in the short grass of unfertilised pastures, lawns and churchyards in autumn."
  fr: "Un mucus vert enduit le jeune chapeau et le pied, puis se délave en révélant du jaune, de l’orange, du rose ou du lilas. Le chapeau campanulé et strié ne mesure que 1 à 4 cm. Un peu de vert persiste presque toujours au sommet du pied glissant et entre les lames jaunâtres espacées. En automne, dans l’herbe rase des prés et pelouses non amendés."
summary:
  en: ["Very slimy green and yellow cap", "Green at the stem top", "In short grass"]
  fr: ["Chapeau vert et jaune très visqueux", "Sommet du pied vert", "Dans l’herbe rase"]
lookAlikes:
  - id: gliophorus-laetus
    distinguishingFeature:
      en: "A flat orange-brown cap and gills running down the stem."
      fr: "Un chapeau plat brun orangé et des lames décurrentes."
    reverseFeature:
      en: "A bell-shaped cap with bright green tints."
      fr: "Un chapeau en cloche teinté de vert vif."
  - id: entoloma-incanum
    distinguishingFeature:
      en: "A dry cap, pink gills and a smell of mice."
      fr: "Un chapeau sec, des lames roses et une odeur de souris."
    reverseFeature:
      en: "A slimy cap and stem, with no smell."
      fr: "Un chapeau et un pied visqueux, sans odeur."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [white]
  cap-color: [olive, yellow, orange, pink, purple]
  host-tree: [grassland]
  flesh-color: [yellow, white]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-color: [green, yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [yellow, olive, orange]
  gill-spacing: [distant]
  cap-shape: [bell, umbonate, convex]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.5, colors: ['#4c7c38', '#88a040', '#d4c04c'], features: [viscid, striate] }
  hymenophore: { color: '#ccc458', attachment: adnate, spacing: distant }
  stipe: { height: 5, width: 0.4, colors: ['#3c7c48', '#4c8c48', '#74a048', '#d0bc4c'], features: [viscid] }
  flesh: { color: '#d0cc74' }
