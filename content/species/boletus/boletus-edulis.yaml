id: boletus-edulis
edition: lite
sciName: Boletus edulis
authority: "Bull."
family: Boletaceae
order: Boletales
synonyms: [Boletus bulbosus, Boletus esculentus, Boletus persoonii]
commonNames:
  en: ["Cep", "Penny Bun", "King Bolete", "Porcini"]
  fr: [Cèpe de Bordeaux, Cèpe du Périgord]
  it: [Porcino]
  de: [Steinpilz, Herrenpilz]
  es: [Hongo blanco, Calabaza]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2986
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "One of the finest edible mushrooms, cooked fresh or dried. Cook it through, as it upsets some stomachs raw, and leave soft or mouldy specimens."
  fr: "Excellent comestible, frais ou séché. Il se mange bien cuit, car il est parfois mal toléré cru ; délaissez les exemplaires mous ou moisis."
description:
  en: >-
    The bun-shaped cap, 8 to 25 cm across, is hazel to chestnut brown, a little greasy and puckered, and
    usually edged with a thin white line. Its fine pores start white, then turn yellow and finally olive,
    without ever bruising blue. The stout, pale stem carries a delicate white net, clearest near the top. The
    flesh is white and stays so when cut, apart from a wine-brown tinge just under the cap skin, and smells
    pleasantly nutty. It grows on acid soils with spruce, beech, oak, birch and pine, often along paths and
    edges, from late summer to the first frosts.
  fr: >-
    Chapeau de 8 à 25 cm, charnu, noisette à brun châtain, un peu gras et ridulé, ordinairement ourlé d’un fin
    liseré blanc. Les pores, fins, passent du blanc au jaune puis au vert olive sans jamais bleuir. Le pied,
    obèse puis en massue, blanchâtre à beige, porte un délicat réseau blanc, net surtout au sommet. Chair
    blanche, immuable, teintée de vineux sous la cuticule, à agréable odeur de noisette. Il vient sur sol
    acide sous épicéas, hêtres, chênes, bouleaux ou pins, volontiers en lisière, de la fin de l’été aux
    premières gelées.
summary:
  en: ["Greasy brown cap with a thin white edge", "Fine white net at the top of a stout stem", "Pores white, then yellow and olive", "White flesh that does not change colour"]
  fr: ["Chapeau brun un peu gras, à liseré blanc", "Fin réseau blanc en haut d’un pied trapu", "Pores blancs, puis jaunes et olive", "Chair blanche immuable"]
lookAlikes:
  - id: boletus-reticulatus
    distinguishingFeature:
      en: "A dry, suede-like cap that often cracks, and a net reaching far down the stem."
      fr: "Un chapeau sec, feutré, souvent craquelé, et un réseau qui descend très bas."
    reverseFeature:
      en: "A greasy cap with a white edge, and a wine-brown tinge under its skin."
      fr: "Un chapeau gras à liseré blanc et une teinte vineuse sous la cuticule."
  - id: boletus-pinophilus
    distinguishingFeature:
      en: "A mahogany-red, wrinkled cap and a stem flushed red-brown."
      fr: "Un chapeau acajou, ridé, et un pied lavé de brun-roux."
    reverseFeature:
      en: "A hazel-brown cap and a pale stem with a white net."
      fr: "Un chapeau noisette et un pied pâle à réseau blanc."
  - id: imleria-badia
    distinguishingFeature:
      en: "Pores that bruise blue, and a streaked brown stem with no net."
      fr: "Des pores bleuissants et un pied brun fibrilleux, sans réseau."
    reverseFeature:
      en: "A white net on the stem, and pores that never bruise blue."
      fr: "Un réseau blanc sur le pied et des pores qui ne bleuissent jamais."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, white]
  pore-color: [white, yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [reticulum]
  host-tree: [spruce, beech, oak, birch, pine, chestnut, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [white]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 14, heightRatio: 0.68, waviness: 0.8, colors: ['#694023', '#724627', '#82532d', '#96673a', '#b8915f'], mottleColor: '#a07648', rimColor: '#f0e5cb', wrinkles: 1, viscidity: 0.45 }
  hymenophore: { kind: pores, youngColor: '#eee7d0', color: '#dec888', marginColor: '#e2d69c', tubeColor: '#c6b666', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 11, radii: [1.8, 2.05, 2.65, 3.05, 2.7], colors: ['#bf9f72', '#c0a075', '#d2bb94', '#e4d7bb', '#e9e0ca'], reticulum: { colors: ['#f8f2e2', '#f2ead6'], cellSize: 0.125, extent: 0.8, lineWidth: 0.18, relief: 0.4 }, streaks: { color: '#b89468', strength: 0.35 } }
  flesh: { color: '#f0e8d5', pigments: [{ zone: subcuticle, color: '#b5805f', strength: 0.7 }], changes: [] }
