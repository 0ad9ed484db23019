id: lepista-sordida
edition: full
sciName: Lepista sordida
authority: "(Schumach.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia sordida, Rhodopaxillus sordidus, Tricholoma sordidum, Lepista tarda]
commonNames:
  en: ["Sordid Blewit"]
  fr: ["Lépiste sordide"]
  it: []
  de: [Schmutziger Röteltrichterling, Schmutziger Rötelritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 1331
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible thoroughly cooked, never raw. Its small size makes it easy to confuse with poisonous lilac bonnets, fibrecaps and webcaps."
  fr: "Comestible bien cuit, jamais cru. Sa petite taille le fait aisément confondre avec des mycènes, des inocybes et des cortinaires lilas toxiques."
description:
  en: >-
    A slighter relative of the Wood Blewit, with a thin, often wavy cap of 3 to 8 cm, lilac to dingy violet-brown and much paler when dry. The gills are lilac, fading to greyish buff, and the slim, fibrous stem has no veil. The smell is faint and the spore print pale pink. It grows in groups or tufts on rich ground: gardens, compost heaps and manured grass.
  fr: >-
    Parent grêle du pied bleu, à chapeau mince de 3 à 8 cm, souvent ondulé, lilas à brun violacé sale, pâlissant beaucoup en séchant. Lames lilas puis beige grisâtre ; pied mince, fibrilleux, sans cortine. Odeur faible et sporée rose pâle. En groupes ou en touffes sur les sols riches : jardins, tas de compost, prés fumés.
summary:
  en: ["Thin, dingy lilac cap that dries pale", "Slim stem with no cobweb", "On compost and rich soil"]
  fr: ["Chapeau mince, lilas sale, pâlissant au sec", "Pied grêle sans cortine", "Sur compost et sols riches"]
lookAlikes:
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "In its lilac form, a silky, pointed cap, clay-brown gills and a spermatic smell."
      fr: "Dans sa forme lilas, un chapeau soyeux et pointu, des lames brun argile, une odeur spermatique."
    reverseFeature:
      en: "A smooth, moist cap, lilac gills and a pale pink spore print."
      fr: "Un chapeau lisse et imbu, des lames lilas et une sporée rose pâle."
traits:
  hymenophore: [gills]
  cap-color: [purple, light-brown, gray, pink]
  host-tree: [grassland, other-broadleaf, oak, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [purple, gray, pink, brown]
  gill-spacing: [crowded, distant]
  smell: [mild, fruity, foul]
  stipe-color: [purple, brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [purple, gray, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#846a64', '#927c84', '#a492a6'], features: [hygrophanous,wavy] }
  hymenophore: { color: '#b4a4b6', attachment: notched }
  stipe: { height: 5, width: 0.65, colors: ['#9e8c9e'], fibrils: '#cabed0' }
  flesh: { color: '#c4b4c8' }
