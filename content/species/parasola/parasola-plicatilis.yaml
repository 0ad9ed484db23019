id: parasola-plicatilis
edition: full
sciName: Parasola plicatilis
authority: "(Curtis) Redhead, Vilgalys & Hopple"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus plicatilis]
commonNames:
  en: ["Pleated Inkcap", "Little Japanese Umbrella"]
  fr: [Coprin parasol, Coprin plissé]
  it: []
  de: [Glimmeriger Scheibchen-Tintling, Gemeiner Scheibchentintling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 934
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Paper-thin and of no value as food."
  fr: "Mince comme du papier et sans valeur alimentaire."
description:
  en: >-
    This little parasol opens overnight in short grass and has withered by afternoon. The translucent grey cap, 1 to 3 cm wide, is deeply pleated around a slightly sunken tawny disc. The spaced, grey to black gills join a collar round the top of the stem and do not turn to ink. The stem is thread-like. Close relatives differ only in their spores.
  fr: >-
    Cette petite ombrelle s’ouvre la nuit dans l’herbe rase et se fane dès l’après-midi. Le chapeau gris et translucide, de 1 à 3 cm, est profondément plissé autour d’un disque fauve un peu déprimé. Les lames espacées, grises puis noires, rejoignent un collarium et ne se liquéfient pas. Pied filiforme. Ses proches voisins n’en diffèrent que par les spores.
summary:
  en: ["Pleated grey parasol with a tawny disc", "Gills joined to a collar", "In lawns"]
  fr: ["Ombrelle grise plissée à disque fauve", "Lames reliées à un collarium", "Dans les pelouses"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [gray, light-brown, white]
  host-tree: [grassland]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [gray, black]
  gill-attachment: [free]
  gill-spacing: [distant]
  cap-shape: [convex, bell, funnel]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 2.2, colors: ['#bab4aa', '#b0aca8'], disc: '#b08448', features: [grooved] }
  hymenophore: { color: '#5e5a58', attachment: free, spacing: distant }
  stipe: { height: 5.5, width: 0.14, colors: ['#ece8dc'] }
