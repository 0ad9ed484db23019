id: rubroboletus-satanas
edition: lite
sciName: Rubroboletus satanas
authority: "(Lenz) Kuan Zhao & Zhu L. Yang"
family: Boletaceae
order: Boletales
synonyms: [Boletus satanas, Suillellus satanas, Suillus satanas, Tubiporus satanas, Boletus crataegi, Boletus foetidus]
commonNames:
  en: ["Devil’s Bolete", "Satan’s Bolete"]
  fr: [Bolet Satan]
  it: ["Porcino malefico", "Boleto satana"]
  de: [Satansröhrling]
  es: ["Boleto de Satanás"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 499
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Causes violent, prolonged vomiting and diarrhoea, sometimes needing hospital care. It is worst raw, but cooking does not make it edible."
  fr: "Provoque des vomissements et des diarrhées violents et prolongés, imposant parfois l’hospitalisation. Redoutable cru, il reste toxique après cuisson."
description:
  en: >-
    A squat, massive bolete whose cap, 10 to 30 cm across, is chalky white to putty grey, later stained with
    dingy ochre or olive. The fine pores are briefly yellow, then orange and blood red, and bruise blue. The
    stem is bulbous, often as wide as it is tall, yellow above and carmine below, with a fine red net. The
    whitish to pale yellow flesh turns only a soft sky blue. Faint at first, the smell becomes putrid with
    age. It grows on chalk and limestone with oak, beech and hornbeam, on warm, sunny wood edges in summer and
    early autumn.
  fr: >-
    Bolet massif et trapu, au chapeau de 10 à 30 cm, blanc crayeux à gris mastic, sali d’ocre ou d’olivâtre
    avec l’âge. Pores fins, d’abord jaunes, vite orangés puis rouge sang, bleuissants. Le pied, obèse, souvent
    aussi large que haut, est jaune au sommet, rose carmin plus bas, et porte un fin réseau rouge. La chair,
    blanchâtre à jaune pâle, ne bleuit que modérément. L’odeur, d’abord faible, devient nauséeuse,
    cadavérique. Calcicole et thermophile, il vient sous chênes, hêtres et charmes, dans les lisières
    ensoleillées, en été et au début de l’automne.
summary:
  en: ["Large chalky whitish cap", "Orange to blood-red pores", "Bulbous yellow and carmine stem with a fine red net", "Pale flesh that blues weakly and smells foul with age"]
  fr: ["Gros chapeau blanc crayeux", "Pores orangés à rouge sang", "Pied obèse jaune et carmin, à fin réseau rouge", "Chair pâle peu bleuissante, fétide avec l’âge"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A chalky whitish cap, a bulbous stem with a fine red net, and pale flesh that blues weakly."
      fr: "Un chapeau blanc crayeux, un pied obèse à fin réseau rouge et une chair pâle peu bleuissante."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A chalky whitish cap, a bulbous stem with a fine red net, and pale flesh that blues weakly."
      fr: "Un chapeau blanc crayeux, un pied obèse à fin réseau rouge et une chair pâle peu bleuissante."
  - id: suillellus-queletii
    distinguishingFeature:
      en: "Orange pores, and a stem with no net and beetroot-red flesh in its base."
      fr: "Des pores orangés et un pied sans réseau, à chair rouge betterave à la base."
    reverseFeature:
      en: "A chalky whitish cap, a bulbous stem with a fine red net, and pale flesh that blues weakly."
      fr: "Un chapeau blanc crayeux, un pied obèse à fin réseau rouge et une chair pâle peu bleuissante."
  - id: caloboletus-calopus
    distinguishingFeature:
      en: "Pores that stay yellow, and a more slender stem with a pale net."
      fr: "Des pores qui restent jaunes et un pied plus élancé, à réseau pâle."
    reverseFeature:
      en: "Orange to red pores, and a bulbous stem with a red net."
      fr: "Des pores orangés à rouges et un pied obèse à réseau rouge."
  - id: boletus-edulis
    distinguishingFeature:
      en: "A brown cap, no red on the pores or stem, and flesh that never turns blue."
      fr: "Un chapeau brun, aucun rouge aux pores ni au pied, et une chair jamais bleuissante."
    reverseFeature:
      en: "A whitish cap, red on the pores and stem, and flesh that turns blue."
      fr: "Un chapeau blanchâtre, du rouge aux pores et au pied, et une chair bleuissante."
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "A silvery cap, a yellow net, and pores that never turn red."
      fr: "Un chapeau argenté, un réseau jaune et des pores jamais rouges."
    reverseFeature:
      en: "A red net, and pores that are yellow only when very young, then red."
      fr: "Un réseau rouge et des pores jaunes seulement au tout début, puis rouges."
    isExpertOnly: true
  - id: boletus-aereus
    distinguishingFeature:
      en: "A dark brown cap, no red on the pores or stem, and flesh that never turns blue."
      fr: "Un chapeau brun sombre, aucun rouge aux pores ni au pied, et une chair jamais bleuissante."
    reverseFeature:
      en: "A whitish cap, red on the pores and stem, and flesh that turns blue."
      fr: "Un chapeau blanchâtre, du rouge aux pores et au pied, et une chair bleuissante."
traits:
  hymenophore: [pores]
  cap-color: [white, gray, olive, light-brown]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, hornbeam, chestnut, other-broadleaf]
  flesh-color-change: [weak-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked, viscid]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 18, heightRatio: 0.68, waviness: 1.15, colors: ['#bdb29a', '#c5bca8', '#ccc4b3', '#cfc6b6', '#d2c2b0'], mottleColor: '#a99e82', velvet: 0.35, wrinkles: 0.45 }
  hymenophore: { kind: pores, youngColor: '#dd9a35', color: '#ab3226', marginColor: '#d88a3c', tubeColor: '#c4b548', bruiseColor: '#2c4258', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [2.4, 2.9, 4.1, 4.6, 3.7], colors: ['#dfb548', '#deae4e', '#cc7458', '#ad4046', '#a84a4c', '#b9a478'], reticulum: { colors: ['#c2502c', '#a0202a', '#8c1c2c'], cellSize: 0.135, extent: 0.9, lineWidth: 0.18, relief: 0.3 } }
  flesh: { color: '#f0e8c6', pigments: [{ zone: stipe, color: '#eee0a0', strength: 0.5 }, { zone: base, color: '#d8a598', strength: 0.4 }], changes: [{ zone: cap, color: '#abc2ca', strength: 0.65 }, { zone: aboveTubes, color: '#7fa4b8', strength: 0.8 }, { zone: apex, color: '#92b2c0', strength: 0.7 }, { zone: tubes, color: '#4f7a78', strength: 0.7 }] }
