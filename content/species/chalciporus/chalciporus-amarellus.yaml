id: chalciporus-amarellus
edition: lite
sciName: Chalciporus amarellus
authority: "(Quél.) Bataille"
family: Boletaceae
order: Boletales
synonyms: [Boletus amarellus, Chalciporus pierrhuguesii]
commonNames:
  en: []
  fr: [Bolet nain]
  it: []
  de: [Bitterlicher Röhrling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 43
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A rare, somewhat bitter species with no rating in the lists consulted. Do not eat it."
  fr: "Espèce rare et un peu amère, non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A small, rather squat bolete whose pale cap contrasts with its pink underside. The cap is 2 to 6 cm wide,
    cream ochre to light brown, often pinkish at the margin, matt or barely sticky. The angular pores are
    raspberry pink when young and grow rusty with age; they do not turn blue. The short yellowish stem tapers to a
    bright yellow base. The flesh is whitish to pale yellow, unchanging, with little smell. It is uncommon,
    fruiting in late summer and autumn under pine, spruce or fir on limestone, chiefly in the mountains and the
    south.
  fr: >-
    Petit bolet assez trapu, dont le chapeau pâle contraste avec le dessous rose. Chapeau de 2 à 6 cm, crème
    ochracé à brun clair, souvent rosé à la marge, mat ou à peine visqueux. Pores anguleux, d’un beau rose
    framboise dans la jeunesse, rouillés avec l’âge, non bleuissants. Pied court, jaunâtre, atténué vers une base
    jaune vif. Chair blanchâtre à jaune pâle, immuable, d’odeur faible. Peu commun, il vient en fin d’été et en
    automne sous les pins, les épicéas ou les sapins, sur sol calcaire, surtout en montagne et dans le Midi.
summary:
  en: ["Raspberry-pink pores", "Small pale ochre cap", "Yellow stem base, under conifers on limestone"]
  fr: ["Pores rose framboise", "Petit chapeau ocre pâle", "Base du pied jaune, sous conifères sur calcaire"]
lookAlikes:
  - id: chalciporus-rubinus
    distinguishingFeature:
      en: "A carmine stem and pores, under broadleaved trees."
      fr: "Un pied et des pores carmin, sous feuillus."
    reverseFeature:
      en: "A yellowish stem, under conifers."
      fr: "Un pied jaunâtre, sous conifères."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, pink]
  pore-color: [pink, red, brown, orange, yellow]
  pore-bruising: [none, brown]
  stipe-ornament: [plain]
  host-tree: [pine, spruce]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  pore-size: [wide, fine]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-color: [yellow, brown, yellow-and-red]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [mountain-or-north, mediterranean, lowland]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 4.2, heightRatio: 0.56, waviness: 0.8, colors: ['#c09c68', '#cfae7c', '#d8b094'], mottleColor: '#c8a478', viscidity: 0.2 }
  hymenophore: { kind: pores, youngColor: '#d06470', color: '#bc5c5c', marginColor: '#cc7070', tubeColor: '#c4806a', poreSize: 0.1, angularity: 0.9, bulge: 0.04 }
  stipe: { height: 4, radii: [0.52, 0.5, 0.48, 0.42, 0.3], colors: ['#d8a488', '#dcc088', '#dcc070', '#e6c638'], myceliumColor: '#e8cc3c' }
  flesh: { color: '#f1e8c4', pigments: [{ zone: aboveTubes, color: '#e4b4a4', strength: 0.5 }, { zone: base, color: '#ecca30', strength: 0.9 }], changes: [] }
