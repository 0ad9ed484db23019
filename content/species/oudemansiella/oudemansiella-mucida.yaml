id: oudemansiella-mucida
edition: full
sciName: Oudemansiella mucida
authority: "(Schrad.) Höhn."
family: Physalacriaceae
order: Agaricales
synonyms: [Mucidula mucida, Armillaria mucida, Collybia mucida, Lepiota mucida]
commonNames:
  en: [Porcelain Fungus, Porcelain Mushroom]
  fr: [Collybie visqueuse, Mucidule visqueuse]
  it: []
  de: [Beringter Schleimrübling, Buchen-Schleimrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 3352
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten once the slime is removed, but the lists used here do not rate it; do not eat."
  fr: "Parfois consommée une fois débarrassée de son mucus, mais les listes consultées ne l’évaluent pas ; à ne pas consommer."
description:
  en: >-
    Glistening, translucent white caps, 3 to 8 cm wide, cluster on dead or dying beech trunks, often high overhead. They are greyish when young and always coated in slime in damp weather. The broad white gills are widely spaced. The slender, tough stem curves upwards from a darker, swollen base and carries a thin white ring. It fruits in autumn, only rarely on other trees.
  fr: >-
    Ses chapeaux blancs, luisants et translucides comme de la porcelaine, de 3 à 8 cm, se groupent sur les troncs de hêtres morts ou dépérissants, souvent très haut. Grisâtres dans la jeunesse, ils ruissellent de mucus par temps humide. Lames blanches, larges, très espacées. Le pied, grêle, tenace, arqué, à base renflée plus sombre, porte un mince anneau blanc. Elle vient en automne, rarement sur d’autres essences.
summary:
  en: ["Translucent, slimy white cap", "Thin ring", "Tufts on beech"]
  fr: ["Chapeau blanc, translucide et gluant", "Anneau mince", "En touffes sur hêtre"]
lookAlikes:
  - id: hygrophorus-eburneus
    distinguishingFeature:
      en: "No ring, and gills running down the stem, on soil."
      fr: "Pas d’anneau et des lames décurrentes, au sol."
    reverseFeature:
      en: "A ringed stem and a translucent cap, on beech wood."
      fr: "Un pied annelé et un chapeau translucide, sur bois de hêtre."
traits:
  hymenophore: [gills]
  cap-color: [white, gray]
  host-tree: [beech, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#dcd6c6','#f1eee6'], features: [viscid, wrinkled] }
  hymenophore: { color: '#f1eee6', attachment: adnate, spacing: distant }
  stipe: { height: 6, width: 0.5, colors: ['#f0ece2','#d6d0c2','#8e8270'], shape: club, ring: skirt }
