id: lenzites-betulinus
edition: full
sciName: Lenzites betulinus
authority: "(L.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Trametes betulina, Lenzites betulina]
commonNames:
  en: ["Birch Mazegill", "Gilled Polypore"]
  fr: [Lenzite du bouleau, Tramète du bouleau]
  it: []
  de: [Birken-Blättling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 952
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Dry and leathery."
  fr: "Sec et coriace."
description:
  en: >-
    From above it resembles a turkeytail: a thin, hairy fan, 3 to 10 cm across, zoned in cream, grey and tan and often green with algae. Beneath, however, are tough, cream, radiating plates like gills, forked and sometimes joined into a maze. The flesh is white and leathery. It grows in tiers on stumps and logs of birch, oak and beech, and lasts all year.
  fr: >-
    Vu de dessus, il rappelle une tramète : mince éventail velu de 3 à 10 cm, zoné de crème, de gris et de fauve, souvent verdi par les algues. Le dessous porte pourtant des lames rayonnantes, crème et coriaces, fourchues et parfois anastomosées en dédale. La chair est blanche et tenace. Il pousse en étages sur les souches et troncs de bouleau, de chêne et de hêtre, et persiste toute l’année.
summary:
  en: ["Hairy, zoned fan", "Tough, cream, gill-like plates", "White, leathery flesh"]
  fr: ["Éventail velu et zoné", "Lames crème coriaces", "Chair blanche et tenace"]
lookAlikes:
  - id: trametes-hirsuta
    distinguishingFeature:
      en: "Small, round pores beneath."
      fr: "De petits pores ronds dessous."
    reverseFeature:
      en: "Gill-like plates beneath."
      fr: "Des lames dessous."
traits:
  hymenophore: [gills, pores]
  cap-color: [gray, light-brown, white, olive, orange]
  host-tree: [birch, oak, beech, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, woody]
  cap-surface: [zoned, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [maze]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  woodland-type: [broadleaf]
  gill-color: [white, yellow, gray]
  gill-spacing: [distant, crowded]
  latex: [none]
  smell: [mild]
  spore-print: [white]
morphology: { form: bracket, shape: thin, width: 7, thickness: 1.2, colors: ['#8c9470', '#c4b898', '#a88c60', '#d8ceb4'], zones: 0.9, surface: hairy, hymenophore: { kind: plates, color: '#e2d4b0', poreSize: 0.2 }, flesh: { color: '#eee8d8' } }
