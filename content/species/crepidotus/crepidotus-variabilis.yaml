id: crepidotus-variabilis
edition: full
sciName: Crepidotus variabilis
authority: "(Pers.) P. Kumm."
family: Inocybaceae
order: Agaricales
synonyms: [Crepidotus microsporus, Crepidotus sessilis]
commonNames:
  en: [Variable Oysterling]
  fr: [Crépidote variable]
  it: []
  de: [Gemeines Stummelfüßchen, Gemeines Krüppelfüßchen]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1741
fruitingMonths: [6, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Much too small and thin to eat."
  fr: "Bien trop petit et mince pour être consommé."
description:
  en: >-
    The white, felted cap, 0.5 to 2.5 cm wide, is kidney-shaped and often lobed, fixed directly to the wood. Its fairly close gills radiate from an off-centre point and turn from white to pinkish ochre and cinnamon. It grows in groups on fallen twigs of broadleaf trees, chiefly in autumn and winter. Several relatives are identical without a microscope.
  fr: >-
    Chapeau blanc et feutré de 0,5 à 2,5 cm, réniforme, souvent lobé, fixé directement au bois. Les lames, assez serrées, rayonnent d’un point excentré et passent du blanc à l’ocre rosé puis au cannelle. En groupes sur les brindilles tombées de feuillus, surtout en automne et en hiver. Plusieurs espèces voisines sont identiques sans microscope.
summary:
  en: ["Small, white, lobed shell", "Gills turning pinkish cinnamon", "On fallen twigs"]
  fr: ["Petite coquille blanche lobée", "Lames devenant cannelle rosé", "Sur brindilles tombées"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white]
  cap-surface: [hairy, dry]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, pink, white]
  gill-spacing: [crowded, distant]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.8, colors: ['#f0ece2'], features: [velvety, wavy] }
  hymenophore: { color: '#c8a688', attachment: adnate, spacing: medium }
