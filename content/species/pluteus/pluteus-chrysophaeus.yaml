id: pluteus-chrysophaeus
edition: full
sciName: Pluteus chrysophaeus
authority: "(Schaeff.) Quél."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus chrysophlebius, Pluteus galeroides, Pluteus luteovirens, Pluteus xanthophaeus]
commonNames:
  en: [Yellow Shield]
  fr: [Plutée jaune-verdâtre]
  it: []
  de: [Zimtfarbener Dachpilz, Zimtfarbiger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 470
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Too small to be gathered, and not rated by any consulted source."
  fr: "Trop petit pour être récolté, il n’est évalué par aucune source consultée."
description:
  en: "A small shield with a smooth, matt cap of 1.5 to 4 cm, mustard to greenish yellow, often wrinkled at the centre and lined at the edge. The free gills are whitish or yellowish before turning pink. The thin stem is white to pale yellow. It grows on very rotten broadleaved wood, particularly beech and elm. Authors apply the name differently, and confirmation needs a microscope."
  fr: "Petit plutée à chapeau glabre et mat de 1,5 à 4 cm, jaune moutarde à jaune verdâtre, souvent ridé au centre et strié à la marge. Lames libres, blanchâtres ou jaunâtres avant de rosir. Pied grêle, blanc à jaune pâle. Sur le bois très pourri de feuillus, notamment de hêtres et d’ormes. Ce nom est diversement interprété, et le microscope est nécessaire."
summary:
  en: ["Small mustard-yellow cap", "Free pink gills", "Pale, thin stem"]
  fr: ["Petit chapeau jaune moutarde", "Lames libres roses", "Pied grêle et pâle"]
lookAlikes:
  - id: pluteus-romellii
    distinguishingFeature:
      en: "A brown cap on a bright yellow stem."
      fr: "Un chapeau brun sur un pied jaune vif."
    reverseFeature:
      en: "A yellow cap on a paler stem."
      fr: "Un chapeau jaune sur un pied plus pâle."
traits:
  hymenophore: [gills]
  cap-color: [yellow, olive, light-brown]
  host-tree: [beech, other-broadleaf, poplar, alder, oak]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white, yellow]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#a8902c', '#ccb848'], features: [wrinkled, striate] }
  hymenophore: { color: '#e2bea8', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.3, colors: ['#eee8c8'] }
