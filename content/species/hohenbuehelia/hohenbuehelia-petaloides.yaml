id: hohenbuehelia-petaloides
edition: full
sciName: Hohenbuehelia petaloides
authority: "(Bull.) Schulzer"
family: Pleurotaceae
order: Agaricales
synonyms: [Hohenbuehelia geogenia, Hohenbuehelia petalodes, Pleurotus petaloides, Hohenbuehelia semi-infundibuliformis]
commonNames:
  en: [Shoehorn Oyster]
  fr: [Pleurote pétaloïde, Pleurote terrestre]
  it: []
  de: [Spatelförmiger Muscheling, Erd-Muscheling, Trichterförmiger Muscheling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 507
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Rubbery and not rated by the lists consulted. Do not eat."
  fr: "Élastique et non classé par les listes consultées. Ne pas consommer."
description:
  en: "Upright and rolled like a shoehorn or a funnel split down one side, the brown to beige cap is 4 to 10 cm tall. A gelatinous layer under the skin makes it rubbery. Very crowded, narrow, cream gills run down to a short side stem. It smells of flour and grows in clumps on buried wood, woodchips and sawdust-rich soil."
  fr: "Dressé et enroulé en chausse-pied ou en cornet fendu sur le côté, le chapeau brun à beige atteint 4 à 10 cm. Une couche gélatineuse sous la cuticule le rend élastique. Les lames crème, étroites et très serrées, descendent sur un court pied latéral. Il sent la farine et pousse en touffes sur le bois enfoui, les copeaux et les sols riches en sciure."
summary:
  en: ["Brown shoehorn-shaped cap", "Very crowded gills running down", "On woody debris in the ground"]
  fr: ["Chapeau brun en chausse-pied", "Lames très serrées, décurrentes", "Sur débris ligneux enfouis"]
lookAlikes:
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "Broad, fleshy shelves on trunks, with no jelly layer."
      fr: "De larges consoles charnues sur les troncs, sans couche gélatineuse."
    reverseFeature:
      en: "Upright, rubbery shoehorns on the ground."
      fr: "Des cornets élastiques dressés au sol."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  latex: [none]
  spore-print: [white]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mealy, mild]
morphology:
  form: gilled
  ground: wood-chips
  cap: { shape: fan, diameter: 6.5, colors: ['#8c6c48', '#a4845c', '#b89c78'], features: [inrolled] }
  hymenophore: { color: '#e8dec4', attachment: decurrent, spacing: crowded }
  stipe: { height: 2.5, width: 1.2, colors: ['#dcd0b8'] }
