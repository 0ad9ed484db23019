id: trametes-versicolor
edition: full
sciName: Trametes versicolor
authority: "(L.) Lloyd"
family: Polyporaceae
order: Polyporales
synonyms: [Coriolus versicolor, Polyporus versicolor]
commonNames:
  en: ["Turkeytail", "Many-zoned Polypore"]
  fr: [Tramète versicolore, Tramète à couleur changeante]
  it: []
  de: [Schmetterlings-Tramete, Schmetterlings-Porling, Bunter Porling]
  es: ["Cola de pavo"]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 5915
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Too leathery to eat, although extracts are sold as supplements."
  fr: "Trop coriace pour être mangée, bien qu’on en vende des extraits comme compléments."
description:
  en: >-
    Thin, flexible fans, 3 to 8 cm across, overlap in tiers and rosettes. The top is sharply banded in brown, grey, ochre, slate blue and black, velvety zones alternating with silky ones, and has a pale edge. The underside has tiny white to cream pores. The flesh is white and leathery. It is abundant all year on stumps and dead wood of nearly every broadleaved tree.
  fr: >-
    De minces éventails souples, de 3 à 8 cm, s’imbriquent en étages et en rosettes. Le dessus, à marge pâle, est nettement zoné de brun, de gris, d’ocre, de bleu ardoise et de noir, des bandes veloutées alternant avec des bandes soyeuses. Le dessous porte de minuscules pores blancs à crème. Chair blanche et coriace. Elle abonde toute l’année sur les souches et le bois mort de presque tous les feuillus.
summary:
  en: ["Thin fans with many-coloured bands", "Silky and velvety zones", "Tiny white pores"]
  fr: ["Minces éventails à bandes multicolores", "Zones soyeuses et veloutées", "Minuscules pores blancs"]
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, gray, light-brown, black, blue, orange, olive]
  host-tree: [beech, oak, birch, hornbeam, other-broadleaf, chestnut, alder, poplar]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [zoned, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 6, colors: ['#3a3735', '#8a6a45', '#55606b', '#b09468'], marginColor: '#ece3cb', zones: 1, surface: velvety, hymenophore: { kind: pores, color: '#ebe2ca' }, flesh: { color: '#eee8d8' } }
