id: butyriboletus-subappendiculatus
edition: lite
sciName: Butyriboletus subappendiculatus
authority: "(Dermek, Lazebn. & J. Veselský) D. Arora & J.L. Frank"
family: Boletaceae
order: Boletales
synonyms: [Boletus subappendiculatus]
commonNames:
  en: []
  fr: [Bolet des sapins, Bolet presque appendiculé]
  it: []
  de: [Falscher Anhängsel-Röhrling, Nadelwald-Anhängsel-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 166
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible and firm-fleshed when well cooked. It is local and uncommon, so take little or leave it."
  fr: "Comestible à chair ferme, à bien cuire. Localisé et peu commun, il est à récolter avec parcimonie, voire à laisser."
description:
  en: >-
    The mountain counterpart of the Oak Bolete has a dry, felted cap of 6 to 15 cm, ochre-brown to pale
    cinnamon. Its fine pores are bright yellow, later olive-tinged, and barely change when pressed. The
    club-shaped stem is pale yellow, browner below, with a fine net of the same colour and a base that roots
    little if at all. The firm flesh is whitish to pale yellow, often pinkish brown at the base, and normally
    does not turn blue. The smell is mild. It grows with fir and spruce, mostly on limestone, in mountain
    forests in summer and early autumn.
  fr: >-
    Pendant montagnard du bolet appendiculé, il porte un chapeau de 6 à 15 cm, sec, feutré, brun ochracé à
    cannelle clair. Les pores, fins, jaune vif puis olivacés, ne changent guère à la pression. Pied en massue,
    jaune pâle, brunissant vers le bas, à fin réseau concolore, peu ou pas radicant. La chair, ferme,
    blanchâtre à jaune pâle, souvent brun rosé à la base, ne bleuit normalement pas. Odeur faible. On le
    rencontre dans les sapinières et les pessières de montagne, surtout sur calcaire, en été et au début de
    l’automne.
summary:
  en: ["Ochre-brown cap over bright yellow pores", "Pale yellow stem with a fine net", "Pores and flesh that hardly turn blue", "Mountain fir and spruce"]
  fr: ["Chapeau brun ochracé sur des pores jaune vif", "Pied jaune pâle finement réticulé", "Pores et chair à peine bleuissants", "Sapins et épicéas de montagne"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, yellow, dark-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none, blue]
  stipe-ornament: [reticulum]
  host-tree: [spruce, beech]
  flesh-color-change: [none, weak-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [brown, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [yellow, white, brown]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 11, heightRatio: 0.62, waviness: 0.75, colors: ['#9a6c3a', '#a47640', '#ae8248', '#b88e52', '#c29c60'], mottleColor: '#b89460', velvet: 0.65, wrinkles: 0.25 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [1.55, 1.8, 2.2, 2.4, 1.8], colors: ['#ecd86c', '#e8d478', '#e0ca80', '#ceb274', '#ac8c5c'], reticulum: { colors: ['#f2e6a0', '#dcc474', '#c4a45c'], cellSize: 0.1, extent: 0.8, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f3ecc4', pigments: [{ zone: aboveTubes, color: '#eedc78', strength: 0.6 }, { zone: base, color: '#ccaa8c', strength: 0.55 }], changes: [] }
