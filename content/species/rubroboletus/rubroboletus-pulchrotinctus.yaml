id: rubroboletus-pulchrotinctus
edition: lite
sciName: Rubroboletus pulchrotinctus
authority: "(Alessio) Kuan Zhao & Zhu L. Yang"
family: Boletaceae
order: Boletales
synonyms: [Boletus pulchrotinctus, Boletus cicognanii]
commonNames:
  en: []
  fr: []
  it: []
  de: [Schöngefärbter Dickröhrling]
  es: []
references: [dgfm-taxref, fongibase, uib-bolets]
franceRecordCount: 7
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "A close relative of the Devil’s Bolete, to be treated as poisonous to the stomach and gut. Its often yellow pores make it deceptive."
  fr: "Proche parent du bolet Satan, à tenir pour responsable de troubles digestifs. Ses pores souvent jaunes le rendent trompeur."
description:
  en: >-
    A large Mediterranean bolete with a cream to greyish-beige cap of 7 to 20 cm, washed with bright
    lilac-pink, most strongly in a band around the edge. The fine pores stay yellow for a long time, usually
    becoming orange only at maturity, and bruise blue. The stout stem is pale yellow, often with a pink zone,
    and has a fine net of the same colour. The whitish to yellowish flesh shows a pink layer under the cap
    skin and turns a gentle sky blue. The smell is faint, somewhat fruity. It grows with holm oak and other
    oaks on limestone, in late summer and autumn.
  fr: >-
    Gros bolet méditerranéen, au chapeau de 7 à 20 cm, crème à beige grisâtre, lavé d’un beau rose lilacin qui
    dessine surtout une bande marginale. Les pores, fins et bleuissants, restent longtemps jaunes et ne
    deviennent orangés qu’à maturité. Pied robuste, jaune pâle, souvent zoné de rose, à fin réseau concolore.
    La chair, blanchâtre à jaunâtre, rose sous la cuticule, vire doucement au bleu ciel. Odeur faible, un peu
    fruitée. Strictement thermophile, il accompagne le chêne vert et le chêne pubescent sur calcaire, à la fin
    de l’été et en automne.
summary:
  en: ["Pale cap with a lilac-pink edge", "Yellow pores, later orange", "Pink layer under the cap skin", "Mediterranean oak woods on limestone"]
  fr: ["Chapeau pâle à marge rose lilacin", "Pores jaunes, puis orangés", "Chair rose sous la cuticule", "Chênaies méditerranéennes sur calcaire"]
lookAlikes:
  - id: rubroboletus-satanas
    distinguishingFeature:
      en: "Blood-red pores, a carmine stem, and no pink layer under the cap skin."
      fr: "Des pores rouge sang, un pied carmin et pas de rose sous la cuticule."
    reverseFeature:
      en: "A pink cap edge, yellow to orange pores and a paler stem."
      fr: "Une marge rose, des pores jaunes à orangés et un pied plus pâle."
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A cap that is pink-red all over, and bright yellow flesh that hardly ever blues."
      fr: "Un chapeau entièrement rose-rouge et une chair jaune vif, presque immuable."
    reverseFeature:
      en: "A pale cap with a pink edge, and pale flesh that turns blue."
      fr: "Un chapeau pâle à marge rose et une chair pâle bleuissante."
    isExpertOnly: true
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "Pores that never turn orange, and no pink layer under the silvery cap skin."
      fr: "Des pores jamais orangés et pas de rose sous la cuticule argentée."
    reverseFeature:
      en: "A lilac-pink cap edge, a pink layer under the skin, and pores that turn orange."
      fr: "Une marge rose lilacin, du rose sous la cuticule et des pores devenant orangés."
    isExpertOnly: true
  - id: butyriboletus-appendiculatus
    distinguishingFeature:
      en: "A warm brown cap with no pink on or under its skin."
      fr: "Un chapeau brun chaud, sans rose ni sur la cuticule ni dessous."
    reverseFeature:
      en: "A pale cap with a pink edge, and a pink layer under its skin."
      fr: "Un chapeau pâle à marge rose et une chair rose sous la cuticule."
    isExpertOnly: true
traits:
  hymenophore: [pores]
  cap-color: [pink, white, gray, light-brown, purple]
  pore-color: [yellow, orange, red, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, hornbeam]
  flesh-color-change: [weak-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, red]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mediterranean]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 14, heightRatio: 0.65, waviness: 1, colors: ['#c6b6a2', '#ccbaa8', '#d0b4aa', '#d29ca2', '#cc7c96'], mottleColor: '#bcaa94', velvet: 0.35, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#e8d05c', color: '#e0a43e', marginColor: '#e4c452', tubeColor: '#c8ba4c', bruiseColor: '#44687c', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [2.1, 2.5, 3.1, 3.3, 2.5], colors: ['#ead678', '#e8d286', '#dca896', '#d8a898', '#cfc094'], reticulum: { colors: ['#e0bc58', '#d49878'], cellSize: 0.11, extent: 0.6, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f1e9c2', pigments: [{ zone: subcuticle, color: '#d87c9c', strength: 0.9 }], changes: [{ zone: cap, color: '#a8c4d0', strength: 0.65 }, { zone: aboveTubes, color: '#84aac0', strength: 0.8 }, { zone: apex, color: '#9cbcc8', strength: 0.6 }, { zone: tubes, color: '#55807c', strength: 0.7 }] }
