id: caloboletus-polygonius
edition: lite
sciName: Caloboletus polygonius
authority: "(A.E. Hills & Vassiliades) Vizzini"
family: Boletaceae
order: Boletales
synonyms: ["Boletus polygonius"]
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 23
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated by none of the lists consulted. Its closest relatives are bitter and cause stomach upsets; do not eat it."
  fr: "Il n’est évalué par aucune des listes consultées. Ses plus proches parents sont amers et causent des troubles digestifs ; ne le consommez pas."
description:
  en: >-
    This little-known bolete is very close to the Bitter Beech Bolete, and is named after the way its dry,
    greyish to pale brown cap breaks up into polygonal plates. The pores are yellow and bruise blue. The stout
    stem is yellow above, more or less red below, and netted. The pale flesh turns blue when cut. It was
    described from Greece and is reported mainly from mountain conifer woods, in summer and autumn. Its
    relative also cracks in dry weather, so a cracked cap alone proves nothing, and any record needs
    confirming by a specialist.
  fr: >-
    Ce bolet mal connu, très proche du bolet à beau pied, doit son nom à son chapeau sec, grisâtre à brun
    pâle, qui se fragmente en plaques polygonales. Les pores sont jaunes et bleuissent au toucher. Le pied,
    robuste et réticulé, est jaune en haut, plus ou moins rouge en bas. La chair, pâle, bleuit à la coupe.
    Décrit de Grèce, il est surtout signalé sous les conifères de montagne, en été et en automne. Son voisin
    se craquelant lui aussi par temps sec, ce seul caractère ne prouve rien : toute récolte demande l’avis
    d’un spécialiste.
summary:
  en: ["Pale cap cracked into polygonal plates", "Yellow pores that bruise blue", "Netted yellow and red stem"]
  fr: ["Chapeau pâle craquelé en plaques polygonales", "Pores jaunes bleuissants", "Pied réticulé, jaune et rouge"]
lookAlikes:
  - id: caloboletus-calopus
    distinguishingFeature:
      en: "A cap that usually stays unbroken, except in drought."
      fr: "Un chapeau qui reste d’ordinaire uni, sauf par sécheresse."
    reverseFeature:
      en: "A cap regularly broken into polygonal plates."
      fr: "Un chapeau régulièrement fragmenté en plaques polygonales."
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, white]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [spruce, pine]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [cracked, dry, scaly]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
morphology:
  cap: { diameter: 11, heightRatio: 0.64, waviness: 0.9, colors: ['#968870', '#a0937a', '#aa9e86', '#b4a992', '#bcb29c'], mottleColor: '#8c8066', velvet: 0.6, cracks: { cellSize: 1.1, color: '#e2dac0', edgeColor: '#b8a888' } }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#dcc650', marginColor: '#e2d05c', tubeColor: '#c4b848', bruiseColor: '#456c78', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.6, 1.85, 2.3, 2.5, 2], colors: ['#e6d264', '#dec066', '#c87858', '#ac4444', '#84443e'], reticulum: { colors: ['#f2eabc', '#e8c8a4', '#cc907c'], cellSize: 0.14, extent: 0.85, lineWidth: 0.18, relief: 0.5 } }
  flesh: { color: '#f0e9c8', pigments: [{ zone: base, color: '#a87860', strength: 0.45 }], changes: [{ zone: cap, color: '#9cbccb', strength: 0.7 }, { zone: aboveTubes, color: '#709ab4', strength: 0.85 }, { zone: apex, color: '#8cb0c0', strength: 0.65 }, { zone: tubes, color: '#4f7a76', strength: 0.7 }] }
