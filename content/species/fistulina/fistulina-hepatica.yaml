id: fistulina-hepatica
edition: lite
sciName: Fistulina hepatica
authority: "(Schaeff.) With."
family: Fistulinaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Beefsteak Fungus, Beefsteak Polypore]
  fr: [Langue de bœuf, Fistuline hépatique]
  it: [Lingua di bue]
  de: [Leberreischling, Eichen-Leberreischling, Ochsenzunge]
  es: [Hígado de buey, Lengua de buey]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1520
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: Eaten young, before it turns dark and tough. The flesh is sour and rich in tannin, so it is usually soaked and then cooked.
  fr: Se consomme jeune, avant qu’elle ne fonce et durcisse. La chair, acide et riche en tanins, est en général mise à dégorger puis cuite.
description:
  en: >-
    A thick, soft bracket 8 to 25 cm across, shaped like a tongue and attached directly or by a short side stem. The top is
    pinkish orange at first, then blood red and finally liver brown, rough with tiny pimples and sticky in damp weather.
    The fine pores are cream to straw yellow and turn reddish brown with bruising or age; under a lens each tube stands free of its neighbours.
    The flesh is red, marbled with paler veins like raw beef, and oozes a red juice. The smell is faint and slightly sour.
    It grows low on the trunks and stumps of old oaks and sweet chestnuts, from midsummer to autumn.
  fr: >-
    Console épaisse et molle de 8 à 25 cm, en forme de langue, sessile ou portée par un court pied latéral. La face supérieure,
    d’abord rose orangé, devient rouge sang puis brun foie ; elle est finement papilleuse et gluante par temps humide.
    Les pores, fins, crème à jaune paille, deviennent brun-rouge au toucher ou avec l’âge ; à la loupe, les tubes sont libres entre eux.
    La chair rouge, marbrée de veines claires comme une viande crue, laisse s’écouler un suc rouge. L’odeur est faible, un peu acidulée.
    Elle vient au bas des troncs et sur les souches des vieux chênes et châtaigniers, du milieu de l’été à l’automne.
summary:
  en: ["Soft, sticky red tongue on oak or chestnut", "Marbled flesh that oozes red juice", "Cream tubes that are separate from each other"]
  fr: ["Langue rouge, molle et gluante, sur chêne ou châtaignier", "Chair marbrée laissant couler un suc rouge", "Tubes crème libres entre eux"]
traits:
  hymenophore: [pores]
  cap-color: [red, orange, pink, dark-brown]
  pore-color: [white, yellow, pink, red, brown]
  pore-bruising: [brown]
  host-tree: [oak, chestnut, other-broadleaf]
  flesh-color-change: [none, pink-red]
  flesh-color: [orange-red]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep]
morphology:
  form: bracket
  shape: tongue
  width: 16
  colors: ['#5e1f1a', '#832b24', '#a4452f']
  marginColor: '#c27a58'
  waviness: 0.4
  surface: lacquered
  hymenophore: { kind: pores, color: '#e8cf9e', poreSize: 0.06, tubeColor: '#e0bd8c', bruiseColor: '#9a4a34' }
  flesh: { color: '#9a3a34', veinColor: '#e5b3a0' }
