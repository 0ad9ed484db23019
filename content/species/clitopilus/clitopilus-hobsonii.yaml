id: clitopilus-hobsonii
edition: full
sciName: Clitopilus hobsonii
authority: "(Berk.) P.D. Orton"
family: Entolomataceae
order: Agaricales
synonyms: [Pleurotus hobsonii, Clitopilus pleurotelloides, Pleurotus romellianus]
commonNames:
  en: [Miller’s oysterling]
  fr: [Clitopile sessile, Clitopile de Hobson]
  it: []
  de: [Muschelförmiger Räsling, Muschel-Räsling, Blassblättriger Räsling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 296
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Far too small to eat, and unrated. Do not eat."
  fr: "Bien trop petit pour être consommé, et non classé. Ne pas consommer."
description:
  en: "These chalk-white, downy little shells, 0.5 to 2 cm across, are attached by their side or back with hardly any stem. The gills radiate from that point and turn from white to pale pink. The thin flesh may smell faintly of flour. It grows on damp dead wood, twigs and plant stems; a microscope separates it reliably from the small oysterlings."
  fr: "Ces petites coquilles duveteuses d’un blanc de craie, de 0,5 à 2 cm, sont fixées par le côté ou le dos, presque sans pied. Les lames rayonnent de ce point et passent du blanc au rose pâle. La chair mince sent parfois un peu la farine. Sur bois mort humide, brindilles et tiges ; le microscope le sépare sûrement des petits crépidotes."
summary:
  en: ["Tiny white stemless shell", "Gills turning pale pink"]
  fr: ["Minuscule coquille blanche sans pied", "Lames devenant rose pâle"]
lookAlikes:
  - id: crepidotus-variabilis
    distinguishingFeature:
      en: "Gills that turn cinnamon brown."
      fr: "Des lames devenant brun cannelle."
    reverseFeature:
      en: "Gills that remain pale pink."
      fr: "Des lames restant rose pâle."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  substrate: [wood, fungus]
  clustering: [single]
  flesh-texture: [fleshy]
  latex: [none]
  spore-print: [pink]
  cap-color: [white]
  host-tree: [oak, beech, chestnut, hornbeam, other-broadleaf, birch, poplar, alder]
  flesh-color: [white]
  cap-surface: [dry, hairy]
  cap-diameter: [under-6]
  gill-color: [white, pink]
  gill-spacing: [crowded, distant]
  smell: [mild, mealy]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.3, colors: ['#f0eee6', '#f2f0e8'], features: [velvety] }
  hymenophore: { color: '#ecd8c8', attachment: adnate }
