id: imperator-torosus
edition: lite
sciName: Imperator torosus
referenceName: Boletus torosus
authority: "(Fr.) Assyov, Bellanger et al."
family: Boletaceae
order: Boletales
synonyms: ["Boletus torosus", "Dictyopus torosus", "Suillellus torosus", "Suillus torosus", "Tubiporus torosus"]
commonNames:
  en: ["Brawny Bolete"]
  fr: [Bolet de plomb, Bolet massif]
  it: []
  de: [Ochsen-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 147
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Causes stomach and gut upsets, particularly raw, and is suspected of reacting with alcohol. It is very rare and should be left."
  fr: "Responsable de troubles digestifs, surtout cru, et soupçonné de réagir avec l’alcool. Très rare, il est à laisser en place."
description:
  en: >-
    This bolete is astonishingly heavy for its size. The cap, 8 to 20 cm across, is sulphur yellow mottled
    with grey-olive at first, later dingy brown with reddish patches, and blackens where handled. The tiny
    pores stay yellow for a long time, turning orange or red only with age. The barrel-shaped stem is yellow,
    then stained purplish red from the base, with a fine net that darkens with it. The very dense yellow flesh
    turns dark blue at once, as does every surface. It grows on limestone with beech, oak and fir, mostly in
    hills and mountains, in summer and early autumn.
  fr: >-
    Ce bolet étonne par son poids. Chapeau de 8 à 20 cm, d’abord jaune soufre marbré de gris olivâtre, puis
    brun sale taché de rougeâtre, noircissant à la manipulation. Les pores, très fins, restent longtemps
    jaunes et ne se teintent d’orangé ou de rouge qu’avec l’âge. Pied en tonneau, jaune puis envahi de pourpre
    depuis la base, à fin réseau concolore. La chair, jaune, extrêmement dense, bleuit aussitôt et
    intensément, comme toutes les surfaces. Calcicole, il vient sous hêtres, chênes et sapins, surtout aux
    étages collinéen et montagnard, en été et au début de l’automne.
summary:
  en: ["Remarkably dense and heavy", "Yellow and grey-olive cap that blackens when handled", "Pores long yellow, reddening late", "Flesh instantly dark blue"]
  fr: ["Remarquablement dense et lourd", "Chapeau jaune et gris olive, noircissant au toucher", "Pores longtemps jaunes, rougissant tard", "Chair aussitôt bleu sombre"]
lookAlikes:
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, and pores that are orange-red from an early age."
      fr: "Un gros réseau à mailles étirées et des pores très tôt rouge orangé."
    reverseFeature:
      en: "A fine net, pores that stay yellow for a long time, and very heavy flesh."
      fr: "Un réseau fin, des pores longtemps jaunes et une chair très lourde."
    isExpertOnly: true
  - id: butyriboletus-appendiculatus
    distinguishingFeature:
      en: "A brown cap that does not blacken, and flesh that blues only lightly."
      fr: "Un chapeau brun qui ne noircit pas et une chair peu bleuissante."
    reverseFeature:
      en: "A cap that turns blue-black at a touch, and flesh that turns inky blue throughout."
      fr: "Un chapeau bleu-noir au toucher et une chair virant tout entière au bleu d’encre."
  - id: imperator-luteocupreus
    distinguishingFeature:
      en: "Pores that are red from the start, and a yellow cap that turns coppery."
      fr: "Des pores rouges dès le début et un chapeau jaune devenant cuivré."
    reverseFeature:
      en: "Pores that stay yellow for a long time, and grey-olive tones on the cap."
      fr: "Des pores longtemps jaunes et des tons gris olive sur le chapeau."
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "A silvery cap that does not blacken, and flesh that turns sky blue mainly in the cap."
      fr: "Un chapeau argenté qui ne noircit pas et une chair bleu ciel surtout dans le chapeau."
    reverseFeature:
      en: "A cap that turns blue-black at a touch, and flesh that turns inky blue throughout."
      fr: "Un chapeau bleu-noir au toucher et une chair virant tout entière au bleu d’encre."
traits:
  hymenophore: [pores]
  cap-color: [yellow, olive, gray, light-brown, dark-brown, red]
  pore-color: [yellow, orange, red]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [beech, oak, spruce, hornbeam]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red, red, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [yellow, red, brown]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [blue-black]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 14, heightRatio: 0.68, waviness: 1, colors: ['#867c4c', '#94884c', '#a6964c', '#b6a24c', '#c2aa4c'], mottleColor: '#5f6050', velvet: 0.45, wrinkles: 0.6 }
  hymenophore: { kind: pores, youngColor: '#e6cc44', color: '#deb23a', marginColor: '#e2c444', tubeColor: '#c6ba40', bruiseColor: '#141e38', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [2.2, 2.8, 3.5, 3.7, 2.9], colors: ['#e4c644', '#dcb840', '#c8983e', '#9c503c', '#6c2c34'], reticulum: { colors: ['#d0a834', '#b07030', '#7c2c2c'], cellSize: 0.11, extent: 0.9, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#ead65a', pigments: [{ zone: base, color: '#842838', strength: 0.75 }], changes: [{ zone: all, color: '#1f3556', strength: 1 }, { zone: aboveTubes, color: '#142240', strength: 0.75 }, { zone: tubes, color: '#1c303c', strength: 0.95 }] }
