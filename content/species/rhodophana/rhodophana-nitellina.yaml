id: rhodophana-nitellina
edition: full
sciName: Rhodophana nitellina
authority: "(Fr.) Kühner"
family: Entolomataceae
order: Agaricales
synonyms: [Rhodocybe nitellina, Clitopilus nitellinus, Collybia nitellina, Rhodopaxillus nitellinus]
commonNames:
  en: []
  fr: [Rhodocybe cuivré]
  it: []
  de: [Gelbfuchsiger Tellerling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 288
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Small and not rated by the lists consulted. Do not eat."
  fr: "Petit et non classé par les listes consultées. Ne pas consommer."
description:
  en: "The smooth cap, 1 to 4 cm across, glows orange-brown when moist, with a lined edge, and dries to dull ochre. Its gills are pale ochre with a pinkish cast. The slender, polished stem is orange too, with white down at the foot. A strong, rancid floury smell gives it away. It grows in conifer or broadleaved litter on lime-rich soil."
  fr: "Le chapeau lisse, de 1 à 4 cm, d’un fauve orangé lumineux et strié au bord par temps humide, devient ocre terne en séchant. Les lames sont ocre pâle à reflet rosé. Le pied grêle et poli, orangé lui aussi, est feutré de blanc à la base. Une forte odeur de farine rance le trahit. Dans la litière de conifères ou de feuillus, sur calcaire."
summary:
  en: ["Bright orange-brown cap", "Strong floury smell", "Pinkish-ochre gills"]
  fr: ["Chapeau fauve orangé vif", "Forte odeur de farine", "Lames ocre rosé"]
lookAlikes:
  - id: laccaria-laccata
    distinguishingFeature:
      en: "Thick, widely spaced gills and no floury smell."
      fr: "Des lames épaisses et espacées, sans odeur de farine."
    reverseFeature:
      en: "Closer gills and a strong floury smell."
      fr: "Des lames plus serrées et une forte odeur de farine."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [orange, light-brown]
  host-tree: [spruce, pine, oak, beech, chestnut, hornbeam]
  flesh-color: [yellow, brown, orange-red]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [orange, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, pink, white]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3, colors: ['#b05c24', '#c47834', '#d4984c'], features: [hygrophanous, striate] }
  hymenophore: { color: '#dcb890', attachment: adnate, spacing: crowded }
  stipe: { height: 4.5, width: 0.4, colors: ['#cc8c4c', '#c07c40'], mycelium: '#eeeadc' }
  flesh: { color: '#dcb07c' }
