id: rheubarbariboletus-persicolor
edition: lite
sciName: Rheubarbariboletus persicolor
referenceName: Xerocomus persicolor
authority: "(H. Engel, Klofac, H. Grünert & R. Grünert) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Xerocomus persicolor, Boletus persicolor]
commonNames:
  en: []
  fr: []
  it: []
  de: [Pfirsichfarbener Filzröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 23
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A scarce southern species that the lists consulted do not rate. Do not eat it."
  fr: "Espèce méridionale peu commune, non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A small southern bolete with the colours of a ripe peach. The dry, finely felted cap, 3 to 7 cm wide, blends
    pinkish red, orange and yellow, and seldom cracks. The angular pores are yellow, then olive, and bruise blue.
    The stem is yellow, flushed with orange or pink, and narrows at the base. The flesh is pale yellow and lightly
    bluing in the cap, and vivid saffron to orange in the stem base. It fruits mainly in autumn in warm woods of
    oak, chestnut or hop hornbeam, and is hard to tell from Rheubarbariboletus armeniacus.
  fr: >-
    Petit bolet méridional aux couleurs de pêche mûre. Chapeau de 3 à 7 cm, sec, finement feutré, mêlant le rouge
    rosé, l’orangé et le jaune, rarement craquelé. Pores anguleux, jaunes puis olivacés, bleuissants. Pied jaune,
    lavé d’orangé ou de rose, aminci à la base. La chair, jaune pâle et légèrement bleuissante dans le chapeau,
    est d’un jaune safran à orangé vif au bas du pied. Surtout automnal, il fréquente les bois chauds de chênes,
    de châtaigniers ou de charmes-houblons. Il se distingue difficilement du bolet abricot sans microscope.
summary:
  en: ["Peach-coloured felted cap", "Vivid saffron flesh in the stem base", "In warm southern broadleaved woods"]
  fr: ["Chapeau feutré couleur de pêche", "Chair safran vif à la base du pied", "Dans les bois feuillus chauds du Midi"]
lookAlikes:
  - id: rheubarbariboletus-armeniacus
    distinguishingFeature:
      en: "A cap that cracks more readily and a redder stem; a microscope is needed to be sure."
      fr: "Un chapeau plus volontiers gercé et un pied plus rouge ; le microscope est nécessaire pour trancher."
    reverseFeature:
      en: "A peach-coloured cap that seldom cracks, and a mostly yellow stem."
      fr: "Un chapeau couleur de pêche, rarement gercé, et un pied surtout jaune."
traits:
  hymenophore: [pores]
  cap-color: [pink, orange, red, yellow, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, chestnut, hornbeam, pine]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, orange-red]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, yellow-and-red, orange]
  stipe-shape: [rooting, cylindrical]
  stipe-base-flesh: [orange, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.4, heightRatio: 0.56, waviness: 0.8, colors: ['#cc7460', '#da906c', '#e4b07c'], mottleColor: '#dcae68', velvet: 0.7 }
  hymenophore: { kind: pores, youngColor: '#ecdc64', color: '#dec852', marginColor: '#e4d25c', tubeColor: '#c4b844', bruiseColor: '#50767c', poreSize: 0.095, angularity: 0.9, bulge: 0.08 }
  stipe: { height: 5.8, radii: [0.7, 0.74, 0.78, 0.68, 0.42], colors: ['#ead460', '#e6c45c', '#dc9c58', '#dca840'], streaks: { color: '#cc7050', strength: 0.35 } }
  flesh: { color: '#f2e6a4', pigments: [{ zone: stipe, color: '#eed060', strength: 0.6 }, { zone: base, color: '#eca020', strength: 1 }], changes: [{ zone: aboveTubes, color: '#94b4b8', strength: 0.5 }, { zone: apex, color: '#a0bcb8', strength: 0.35 }] }
