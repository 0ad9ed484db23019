id: butyriboletus-appendiculatus
edition: lite
sciName: Butyriboletus appendiculatus
authority: "(Schaeff.) D. Arora & J.L. Frank"
family: Boletaceae
order: Boletales
synonyms: [Boletus appendiculatus, Boletus irideus]
commonNames:
  en: [Oak Bolete, Butter Bolete]
  fr: [Bolet appendiculé]
  it: [Boleto appendicolato]
  de: ["Anhängsel-Röhrling", "Echter Anhängselröhrling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 475
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "A good, firm edible when well cooked. It is uncommon and protected in some countries, so is often better left."
  fr: "Bon comestible à chair ferme, à bien cuire. Peu commun et protégé dans certains pays, il gagne souvent à être épargné."
description:
  en: >-
    Built like a cep but butter-yellow beneath, this bolete has a finely felted, chestnut to orange-brown cap
    of 7 to 20 cm. The tiny pores are lemon to golden yellow and bruise blue. The yellow stem bears a fine net
    of the same colour and usually narrows into a pointed, rooting base. The firm, pale yellow flesh blues
    lightly, mainly above the tubes, and is pinkish brown at the bottom of the stem. The smell is pleasant. It
    grows with oak and beech in warm broadleaved woods, mostly on chalk or clay, from early summer to autumn.
  fr: >-
    Silhouette de cèpe, mais dessous jaune beurre : le chapeau, de 7 à 20 cm, finement feutré, châtain à brun
    orangé, abrite des pores très fins, jaune citron à jaune d’or, bleuissant au toucher. Le pied, jaune, à
    fin réseau concolore, s’atténue d’ordinaire en un appendice radicant. Chair ferme, jaune pâle, légèrement
    bleuissante surtout au-dessus des tubes, brun rosé à la base du pied. Odeur agréable. Il vient sous chênes
    et hêtres, dans les bois feuillus chauds, de préférence argilo-calcaires, du début de l’été à l’automne.
summary:
  en: ["Warm brown cap over golden pores", "Yellow, rooting stem with a fine yellow net", "Pale yellow flesh that blues lightly"]
  fr: ["Chapeau brun chaud sur des pores jaune d’or", "Pied jaune radicant, à fin réseau jaune", "Chair jaune pâle légèrement bleuissante"]
lookAlikes:
  - id: butyriboletus-subappendiculatus
    distinguishingFeature:
      en: "Pores and flesh that hardly blue, under mountain conifers."
      fr: "Des pores et une chair à peine bleuissants, sous conifères de montagne."
    reverseFeature:
      en: "Pores that bruise blue and a rooting stem, under broadleaved trees."
      fr: "Des pores bleuissants et un pied radicant, sous feuillus."
  - id: butyriboletus-fuscoroseus
    distinguishingFeature:
      en: "A pinkish-brown cap and a red belt on the stem."
      fr: "Un chapeau brun rosé et une zone rouge sur le pied."
    reverseFeature:
      en: "A brown cap without pink, and a stem that is usually all yellow."
      fr: "Un chapeau brun sans rose et un pied d’ordinaire tout jaune."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, orange]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, hornbeam, chestnut]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [rooting, swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [brown, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 13, heightRatio: 0.62, waviness: 0.75, colors: ['#80502c', '#8a5830', '#966236', '#a26e3c', '#ae7e46'], mottleColor: '#a87c48', velvet: 0.6, wrinkles: 0.25 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', bruiseColor: '#4c7880', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [1.8, 2.1, 2.5, 2.4, 1.4], colors: ['#ecd458', '#e8ce5c', '#e0c460', '#ccaa5c', '#a47c4c'], reticulum: { colors: ['#f2e28c', '#dcbc58', '#c09c4c'], cellSize: 0.1, extent: 0.8, lineWidth: 0.18, relief: 0.35 }, rootLength: 1.8 }
  flesh: { color: '#f1e6a4', pigments: [{ zone: base, color: '#c4967c', strength: 0.65 }], changes: [{ zone: cap, color: '#b0c8c8', strength: 0.4 }, { zone: aboveTubes, color: '#84acbc', strength: 0.75 }, { zone: tubes, color: '#5c8880', strength: 0.6 }] }
