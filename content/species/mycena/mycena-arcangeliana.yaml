id: mycena-arcangeliana
edition: full
sciName: Mycena arcangeliana
authority: "Bres."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena oortiana]
commonNames:
  en: [Angel’s Bonnet]
  fr: [Mycène jaune olive, Mycène olivâtre]
  it: []
  de: [Olivgrauer Helmling, Olivgelber Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 677
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin-fleshed and smelling of antiseptic; not eaten."
  fr: "Peu charnue et à odeur de pharmacie ; ne se consomme pas."
description:
  en: >-
    Groups of this bonnet crowd dead beech and ash wood in autumn. The bell-shaped cap, 1 to 3 cm wide, is pale grey-brown with a yellow or olive cast. Its white gills become pinkish with age. Young stems are tinged lilac-grey and later turn greyish. A smell of iodine develops as it dries, clearest after a while in a closed box.
  fr: >-
    Cette mycène se presse en automne sur le bois mort de hêtre et de frêne. Chapeau campanulé de 1 à 3 cm, gris-brun pâle à reflets jaunes ou olivâtres. Les lames, blanches, rosissent avec l’âge. Le pied, gris lilacin dans la jeunesse, devient grisâtre. Une odeur d’iode se développe à la dessiccation, surtout après un séjour en boîte fermée.
summary:
  en: ["Olive-tinged cap", "Lilac-grey young stem", "Iodine smell on drying"]
  fr: ["Chapeau à reflets olivâtres", "Jeune pied gris lilacin", "Odeur d’iode en séchant"]
lookAlikes:
  - id: mycena-flavescens
    distinguishingFeature:
      en: "A radish or raw potato smell and faintly yellow gill edges, in litter."
      fr: "Une odeur de radis ou de pomme de terre crue et des arêtes jaunâtres, dans la litière."
    reverseFeature:
      en: "An iodine smell, in clusters on wood."
      fr: "Une odeur d’iode, en groupes sur le bois."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, olive, gray, yellow, white]
  host-tree: [beech, other-broadleaf, oak, hornbeam, chestnut, birch, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, purple, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [chemical, mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 2.2, colors: ['#847a52','#b0a87c','#dad6bc'], features: [striate] }
  hymenophore: { color: '#ece4dc', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.18, colors: ['#bab4bc','#8e8688'], mycelium: '#eee8dc' }
