id: rubroboletus-rubrosanguineus
edition: lite
sciName: Rubroboletus rubrosanguineus
authority: "(Cheype) Kuan Zhao & Zhu L. Yang"
family: Boletaceae
order: Boletales
synonyms: [Boletus rubrosanguineus, Suillellus rubrosanguineus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Blutroter Purpurröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 146
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous to the stomach and gut, like its relatives. It shares mountain forests with the edible Scarletina Bolete, so always check the stem for a net."
  fr: "Tenu pour toxique, comme ses proches. Il partage les forêts de montagne avec le bolet à pied rouge : vérifiez toujours la présence d’un réseau."
description:
  en: >-
    This mountain bolete has a cap of 7 to 18 cm that begins grey to milky coffee, then turns wine-red or
    blood red as its pale felt wears away. The fine pores are deep red from an early age and bruise blue. The
    club-shaped stem is largely carmine to purplish red, yellow-orange only near the top, under a fine, close
    red net. The pale yellow flesh blues in both cap and stem and is often wine-red at the base. The smell is
    faint. It grows with spruce and fir, sometimes beech, on limestone in the Alps, Jura and Carpathians, in
    summer and early autumn.
  fr: >-
    Bolet montagnard au chapeau de 7 à 18 cm, d’abord gris à café au lait, puis rouge vineux à rouge sang à
    mesure que s’efface son feutrage. Pores fins, très tôt rouge sombre, bleuissants. Le pied, en massue,
    carmin à pourpre, jaune orangé au sommet seulement, porte un réseau rouge fin et serré. La chair, jaune
    pâle, souvent vineuse à la base, bleuit dans le chapeau comme dans le pied. Odeur faible. Sous épicéas et
    sapins, parfois sous hêtres, sur les calcaires des Alpes, du Jura et des Carpates, en été et au début de
    l’automne.
summary:
  en: ["Grey cap that turns wine-red", "Deep red pores", "Red stem with a fine red net", "Mountain conifers on limestone"]
  fr: ["Chapeau gris devenant rouge vineux", "Pores rouge sombre", "Pied rouge à fin réseau rouge", "Conifères de montagne sur calcaire"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A greyish cap that turns wine-red, and a red stem with a fine, close net."
      fr: "Un chapeau grisâtre devenant rouge vineux et un pied rouge à réseau fin et serré."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A greyish cap that turns wine-red, and a red stem with a fine, close net."
      fr: "Un chapeau grisâtre devenant rouge vineux et un pied rouge à réseau fin et serré."
    isExpertOnly: true
  - id: rubroboletus-legaliae
    distinguishingFeature:
      en: "A paler, old-rose cap and a smell of chicory, in lowland broadleaved woods."
      fr: "Un chapeau plus pâle, vieux rose, et une odeur de chicorée, sous feuillus de plaine."
    reverseFeature:
      en: "A cap that ends blood red, under mountain conifers."
      fr: "Un chapeau à la fin rouge sang, sous conifères de montagne."
  - id: boletus-pinophilus
    distinguishingFeature:
      en: "White to olive pores, and white flesh that never turns blue."
      fr: "Des pores blancs à olive et une chair blanche jamais bleuissante."
    reverseFeature:
      en: "Red pores, and yellowish flesh that turns blue."
      fr: "Des pores rouges et une chair jaunâtre bleuissante."
traits:
  hymenophore: [pores]
  cap-color: [red, pink, purple, gray, light-brown]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [spruce, beech]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [red, yellow-and-red]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mountain-or-north, lowland]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 13, heightRatio: 0.64, waviness: 0.85, colors: ['#8e5c56', '#964e4e', '#9a4248', '#9e3a44', '#a23c46'], mottleColor: '#a08878', velvet: 0.4, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#c0502a', color: '#8e1c22', marginColor: '#b0402a', tubeColor: '#c0b246', bruiseColor: '#22344c', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [1.8, 2.1, 2.6, 2.9, 2.4], colors: ['#dc9c48', '#c8644a', '#b0403f', '#98303c', '#7c3a40'], reticulum: { colors: ['#a82024', '#8c1824', '#741426'], cellSize: 0.115, extent: 1, lineWidth: 0.18, relief: 0.45 } }
  flesh: { color: '#eee2a4', pigments: [{ zone: base, color: '#a04452', strength: 0.65 }], changes: [{ zone: cap, color: '#5f8db0', strength: 0.85 }, { zone: aboveTubes, color: '#44749c', strength: 0.85 }, { zone: apex, color: '#5a88a8', strength: 0.8 }, { zone: stipe, color: '#7ba0b2', strength: 0.5 }, { zone: tubes, color: '#38605f', strength: 0.8 }] }
