id: cerioporus-squamosus
edition: lite
sciName: Cerioporus squamosus
authority: "(Huds.) Quél."
family: Polyporaceae
order: Polyporales
synonyms: [Polyporus squamosus]
commonNames:
  en: [Dryad’s Saddle]
  fr: [Polypore écailleux]
  it: [Poliporo squamoso]
  de: [Schuppiger Porling, Schuppiger Schwarzfuß-Porling, Schuppiger Stiel-Porling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 633
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: Not known to be poisonous, and some people cook the very young caps, but it quickly becomes too leathery to digest.
  fr: Sans toxicité connue, il est parfois cuisiné très jeune, mais devient vite trop coriace pour être digeste.
description:
  en: >-
    A large fan-shaped or kidney-shaped cap, 10 to 50 cm across, cream to ochre and covered with rings of flat brown scales like a
    pheasant’s feathers. The pores are cream, wide and angular, 1 to 3 mm across, and run down the stem as a net. The short, thick stem
    is set to one side and is velvety brown-black at the base. The white flesh is soft when young and leathery later,
    and smells strongly of cucumber or fresh flour. It grows alone or in tiers on living and dead ash, sycamore, elm, beech,
    poplar and willow, mainly in spring and early summer, sometimes again in autumn.
  fr: >-
    Grand chapeau en éventail ou en rein, de 10 à 50 cm, crème à ocre, couvert d’écailles brunes apprimées, disposées en cercles
    comme un plumage de faisan. Les pores crème, larges et anguleux, de 1 à 3 mm, descendent en réseau sur le pied. Celui-ci, court
    et épais, est latéral ou excentré, velouté de brun-noir à la base. La chair blanche, tendre puis coriace, sent fortement
    le concombre ou la farine fraîche. Il pousse seul ou en étages sur les frênes, érables, ormes, hêtres, peupliers et saules,
    vivants ou morts, surtout au printemps et au début de l’été, parfois de nouveau en automne.
summary:
  en: ["Large ochre fan with flat brown scales", "Wide, angular cream pores", "Short side stem with a black base", "Smell of cucumber or flour"]
  fr: ["Grand éventail ocre à écailles brunes apprimées", "Pores crème, larges et anguleux", "Pied court, latéral, à base noire", "Odeur de concombre ou de farine"]
lookAlikes:
  - id: meripilus-giganteus
    distinguishingFeature:
      en: A rosette of zoned fans without large scales, and very fine pores that blacken.
      fr: Une touffe d’éventails zonés, sans grandes écailles, aux pores très fins et noircissants.
    reverseFeature:
      en: Large brown scales, wide pores that do not blacken, and a stem with a black base.
      fr: De grandes écailles brunes, des pores larges ne noircissant pas et un pied à base noire.
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, white]
  pore-color: [white, yellow]
  pore-bruising: [none]
  host-tree: [other-broadleaf, beech, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [wide]
  cap-surface: [scaly]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, leathery]
  woodland-type: [broadleaf]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale, deep]
morphology:
  form: bracket
  shape: thick
  width: 26
  thickness: 3
  colors: ['#b98f56', '#d9bc82', '#e2cd9c']
  waviness: 0.35
  surface: scaly
  scaleColor: '#6f4526'
  stipe: { length: 4.5, width: 4, color: '#e2d3ac', baseColor: '#2f241d' }
  hymenophore: { kind: pores, color: '#ebdfba', poreSize: 0.24 }
  flesh: { color: '#f1ebda' }
