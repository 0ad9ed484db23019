id: collybiopsis-peronata
edition: full
sciName: Collybiopsis peronata
authority: "(Bolton) R.H. Petersen"
family: Omphalotaceae
order: Agaricales
synonyms: [Collybia peronata, Gymnopus peronatus, Marasmius urens]
commonNames:
  en: [Wood Woollyfoot]
  fr: [Collybie guêtrée, Marasme brûlant]
  it: []
  de: [Brennender Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 2662
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Leathery and burning like pepper; it is not eaten."
  fr: "Coriace et d’une âcreté poivrée, elle ne se consomme pas."
description:
  en: >-
    The lower stem wears a gaiter of shaggy, yellowish hairs that binds dead leaves. The pliant, leathery cap, 3 to 6 cm wide, is ochre to reddish brown and wrinkles with age. Its gills are fairly distant, yellowish and later tan, and almost free of the stem. It smells slightly of vinegar when crushed, and is very common in beech, oak and conifer litter.
  fr: >-
    Le bas du pied porte une guêtre de poils laineux jaunâtres qui agglomère les feuilles mortes. Chapeau souple et coriace de 3 à 6 cm, ocre à brun-roux, ridé avec l’âge. Lames assez espacées, jaunâtres puis fauves, presque libres. Légère odeur de vinaigre au froissement. Très commune dans la litière des hêtres, des chênes et des conifères.
summary:
  en: ["Shaggy, yellowish stem base", "Leathery, wrinkled tan cap", "Distant, yellowish gills"]
  fr: ["Base du pied guêtrée de laine jaunâtre", "Chapeau fauve, coriace et ridé", "Lames jaunâtres espacées"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A bare stem and cream gills, in open grass."
      fr: "Un pied nu et des lames crème, dans l’herbe."
    reverseFeature:
      en: "A woolly stem base and yellowish gills, in woodland litter."
      fr: "Une base laineuse et des lames jaunâtres, dans la litière des bois."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow]
  host-tree: [beech, oak, hornbeam, chestnut, birch, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [yellow, brown]
  gill-spacing: [distant]
  smell: [mild, chemical]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached, free]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [yellow, white]
  flesh-color-change: [none]
  flesh-texture: [leathery]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [scaly]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 4.5, colors: ['#a07848','#b8945e','#c6a874'], features: [wrinkled] }
  hymenophore: { color: '#cdb474', attachment: notched, spacing: distant }
  stipe: { height: 5.5, width: 0.5, colors: ['#d6c28a','#ccb474'], shape: club, mycelium: '#e2d488' }
  flesh: { color: '#e4d8a4' }
