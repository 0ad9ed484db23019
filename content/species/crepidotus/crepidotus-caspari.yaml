id: crepidotus-caspari
edition: full
sciName: Crepidotus caspari
authority: "Velen."
family: Inocybaceae
order: Agaricales
synonyms: [Crepidotus lundellii, Crepidotus amygdalosporus, Crepidotus inhonestus, Crepidotus sambuci, Crepidotus subtilis]
commonNames:
  en: [Pale Oysterling]
  fr: []
  it: []
  de: ["Glatthütiges Stummelfüßchen", "Mandelsporiges Stummelfüßchen"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 244
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too small to have been assessed as food."
  fr: "Trop petit pour avoir été évalué comme aliment."
description:
  en: >-
    A stemless white to cream shell, 0.5 to 2.5 cm wide, finely felted and becoming smoother with age. Its gills fan out from the point of attachment and turn from whitish to dull clay brown, with little or no pink. It grows on fallen twigs and branches of broadleaf trees on rich, damp ground. Only its faintly roughened spores, under a microscope, identify it.
  fr: >-
    Coquille sessile, blanche à crème, de 0,5 à 2,5 cm, finement feutrée puis presque glabre. Les lames rayonnent depuis le point d’attache et passent du blanchâtre au brun argile terne, sans guère de rose. Sur brindilles et branches tombées de feuillus, en terrain riche et frais. Seules ses spores à peine rugueuses, vues au microscope, permettent de l’identifier.
summary:
  en: ["Small cream shell without a stem", "Dull clay-brown gills"]
  fr: ["Petite coquille crème sans pied", "Lames brun argile terne"]
lookAlikes:
  - id: crepidotus-variabilis
    distinguishingFeature:
      en: "Pinker gills; only a microscope is decisive."
      fr: "Des lames plus rosées ; seul le microscope tranche."
    reverseFeature:
      en: "Duller brown gills; only a microscope is decisive."
      fr: "Des lames d’un brun plus terne ; seul le microscope tranche."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, hairy]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-spacing: [crowded, distant]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.7, colors: ['#ece6d6', '#e2d8c0'], features: [velvety] }
  hymenophore: { color: '#b49c7a', attachment: adnate, spacing: medium }
