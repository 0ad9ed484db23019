id: coprinopsis-lagopus
edition: full
sciName: Coprinopsis lagopus
authority: "(Fr.) Redhead, Vilgalys & Moncalvo"
family: Psathyrellaceae
order: Agaricales
synonyms: [Coprinus lagopus, Coprinus tomentosus]
commonNames:
  en: ["Hare’s Foot Inkcap"]
  fr: [Coprin pied-de-lièvre]
  it: []
  de: [Hasenpfote, Filziger Tintling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 616
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Too flimsy to eat; the German list rates its whole genus poisonous with alcohol."
  fr: "Trop ténu pour être consommé ; la liste allemande classe tout son genre toxique avec l’alcool."
description:
  en: >-
    The young cap is a narrow grey egg wrapped in white fur, like a hare’s foot. Within hours it opens into a translucent, grooved disc 2 to 4 cm wide, whose edge curls up as the black gills vanish. The tall white stem is woolly and extremely fragile. It grows on leaf litter and woodchips, and seldom lasts beyond the morning.
  fr: >-
    Le jeune chapeau est un étroit ovoïde gris vêtu d’une toison blanche, comme une patte de lièvre. En quelques heures, il s’ouvre en un disque translucide et sillonné de 2 à 4 cm, dont la marge se retrousse tandis que les lames noires disparaissent. Long pied blanc, laineux, extrêmement fragile. Sur litière et copeaux ; il passe rarement la matinée.
summary:
  en: ["Grey cap in white fur", "Edge curling upwards", "Tall, woolly, fragile stem"]
  fr: ["Chapeau gris à toison blanche", "Marge se retroussant", "Long pied laineux et fragile"]
lookAlikes:
  - id: coprinopsis-picacea
    distinguishingFeature:
      en: "A much larger dark cap with white patches."
      fr: "Un chapeau sombre bien plus grand, à plaques blanches."
    reverseFeature:
      en: "A small, translucent, furry cap."
      fr: "Un petit chapeau translucide et pelucheux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [gray, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, gray]
  cap-surface: [hairy, scaly]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [black, gray, white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, convex, funnel]
  cap-margin: [striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 3, colors: ['#8e8678', '#9c9a96'], scales: '#eeebe4', scaleKind: shaggy, features: [grooved] }
  hymenophore: { color: '#343030', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 0.35, colors: ['#f0ede6'], scales: '#f6f4ee' }
