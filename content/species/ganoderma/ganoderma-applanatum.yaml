id: ganoderma-applanatum
edition: full
sciName: Ganoderma applanatum
authority: "(Pers.) Pat."
family: Polyporaceae
order: Polyporales
synonyms: [Ganoderma lipsiense, Ganoderma lipsiensis]
commonNames:
  en: [Artist's Bracket, Artist's conk, Artist's fungus]
  fr: [Ganoderme plat, Ganoderme aplani, Polypore aplani]
  it: []
  de: [Flacher Lackporling, Malerpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2145
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Hard and woody throughout."
  fr: "Entièrement dur et ligneux."
description:
  en: >-
    A flat, perennial shelf, 10 to 50 cm across, with a lumpy, dull grey-brown crust that can be dented with a fingernail and is often dusted with cocoa-coloured spores. The white pores turn brown at once where scratched, and frequently carry small insect galls. The brown flesh is streaked with white. It grows on stumps and dead trunks of beech and other broadleaved trees.
  fr: >-
    Console vivace et aplatie, de 10 à 50 cm, à croûte bosselée, brun-gris mat, cédant sous l’ongle et souvent poudrée de spores cacao. Les pores blancs brunissent aussitôt à la griffure et portent fréquemment de petites galles d’insecte. La chair brune est veinée de blanc. Il pousse sur les souches et les troncs morts de hêtre et d’autres feuillus.
summary:
  en: ["Flat shelf dusted with brown spores", "White pores that can be drawn on", "Often with galls beneath"]
  fr: ["Console plate poudrée de spores brunes", "Pores blancs sur lesquels on peut dessiner", "Souvent des galles dessous"]
lookAlikes:
  - id: ganoderma-adspersum
    distinguishingFeature:
      en: "A thick margin, a harder crust, dark flesh without white streaks and no galls."
      fr: "Une marge épaisse, une croûte plus dure, une chair sombre sans veines blanches, pas de galles."
    reverseFeature:
      en: "A thin crust, white-streaked flesh and often galls."
      fr: "Une croûte mince, une chair veinée de blanc et souvent des galles."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [beech, poplar, oak, birch, other-broadleaf]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [zoned, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 28, thickness: 4, colors: ['#74604c', '#8c6c4c', '#98846c'], marginColor: '#ece6d6', zones: 0.6, hymenophore: { kind: pores, color: '#ece8da', tubeColor: '#74502f', bruiseColor: '#5c3c24' }, flesh: { color: '#744a2c', veinColor: '#d8ccb4' } }
