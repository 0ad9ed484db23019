id: xeromphalina-campanella
edition: full
sciName: Xeromphalina campanella
authority: "(Batsch) Maire"
family: Mycenaceae
order: Agaricales
synonyms: [Omphalia campanella, Omphalina campanella, Omphalopsis campanella, Cantharellus valentini, Omphalia fragilis]
commonNames:
  en: ["Pinewood Gingertail"]
  fr: [Omphale clochette]
  it: []
  de: [Geselliger Glöckchennabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 125
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Tiny and tough, with no established food use."
  fr: "Minuscule et coriace, sans usage alimentaire établi."
description:
  en: >-
    Hundreds of these rusty-orange little caps can smother a rotting conifer stump. Each is 5 to 20 mm wide, lined, with a navel at the centre. The yellowish gills are cross-veined and run down a curved, horny stem, yellow above and dark brown below, with a tuft of tawny hairs at its foot. It is mainly a mountain and northern species, fruiting from spring to autumn.
  fr: >-
    Ses petits chapeaux roux orangé recouvrent parfois par centaines une souche pourrie de conifère. Larges de 5 à 20 mm, ils sont striés et ombiliqués. Les lames, jaunâtres et interveinées, descendent sur un pied corné, arqué, jaune en haut, brun sombre en bas, garni à la base d’une houppe de poils fauves. Surtout montagnarde et nordique, elle fructifie du printemps à l’automne.
summary:
  en: ["Crowds of dimpled orange caps", "Cross-veined gills running down the stem", "On conifer stumps"]
  fr: ["Foule de chapeaux orangés ombiliqués", "Lames décurrentes interveinées", "Sur souches de conifères"]
lookAlikes:
  - id: galerina-marginata
    distinguishingFeature:
      en: "A larger, undimpled cap, a ring zone and rusty spores."
      fr: "Un chapeau plus grand, non ombiliqué, une trace d’anneau et des spores rouille."
    reverseFeature:
      en: "A navel, gills running down a ringless stem, and white spores."
      fr: "Un ombilic, des lames décurrentes, pas d’anneau et des spores blanches."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, light-brown]
  host-tree: [spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [yellow, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery, fleshy]
  gill-color: [yellow, white, orange]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex, bell]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 1.4, colors: ['#a45a22','#ce8a34','#e0b05c'], features: [striate] }
  hymenophore: { color: '#e2c47c', attachment: decurrent, spacing: distant }
  stipe: { height: 2.6, width: 0.13, colors: ['#d8ac54','#8a4c22','#4e2c1a'], mycelium: '#cc8c34' }
  flesh: { color: '#d0a45c' }
