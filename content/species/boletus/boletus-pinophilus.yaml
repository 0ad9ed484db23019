id: boletus-pinophilus
edition: lite
sciName: Boletus pinophilus
authority: "Pilát & Dermek"
family: Boletaceae
order: Boletales
synonyms: [Boletus pinicola]
commonNames:
  en: [Pine Bolete]
  fr: [Cèpe des pins, Bolet des pins, Bolet pinicole]
  it: ["Porcino dei pini", "Boleto dei pini", Porcino rosso]
  de: [Kiefern-Steinpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 400
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A very good edible with dense flesh, to be eaten cooked. It is scarce in the lowlands, where it deserves to be left."
  fr: "Très bon comestible à chair dense, à consommer cuit. Peu fréquent en plaine, où il mérite d’être épargné."
description:
  en: >-
    This massive cep has a mahogany to wine-brown cap, 8 to 25 cm wide, bumpy and wrinkled, slightly sticky in
    rain and often dusted with a whitish bloom at the edge when young. The fine pores are white, then yellow
    and olive, and may turn rusty with age. The very swollen stem is flushed red-brown beneath a fine net,
    white at the top and reddish lower down. The white flesh does not change when cut, but is wine-red just
    below the cap skin. Its smell is mild. It favours poor acid soils under pine, also fir, spruce, beech and
    chestnut, in late spring and again in autumn.
  fr: >-
    Cèpe massif, au chapeau de 8 à 25 cm, acajou à brun vineux, bosselé et ridé, un peu visqueux par la pluie,
    souvent pruineux au bord dans la jeunesse. Pores fins, blancs, puis jaunes et olive, parfois rouillés avec
    l’âge. Pied très obèse, lavé de brun-roux sous un fin réseau blanc au sommet, roussâtre plus bas. Chair
    blanche, immuable, vineuse sous la cuticule, d’odeur douce. Il recherche les sols acides et pauvres, sous
    les pins, mais aussi les sapins, épicéas, hêtres et châtaigniers, dès la fin du printemps puis en automne.
summary:
  en: ["Wrinkled mahogany-red cap", "Very swollen, red-brown stem with a fine net", "Unchanging white flesh, wine-red under the cap skin"]
  fr: ["Chapeau acajou, ridé", "Pied obèse brun-roux, finement réticulé", "Chair blanche immuable, vineuse sous la cuticule"]
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, red, purple]
  pore-color: [white, yellow, olive, brown]
  pore-bruising: [none]
  stipe-ornament: [reticulum]
  host-tree: [pine, spruce, beech, chestnut, oak, birch]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, red, white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [white, brown, red]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 15, heightRatio: 0.7, waviness: 1, colors: ['#55231d', '#612920', '#6f3124', '#7d3c2a', '#8f5038'], mottleColor: '#8a4a34', rimColor: '#cfae98', wrinkles: 1, viscidity: 0.3 }
  hymenophore: { kind: pores, youngColor: '#efe8d2', color: '#d8c47e', marginColor: '#dfd198', tubeColor: '#c2b260', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10.5, radii: [2.1, 2.7, 3.5, 3.9, 3.1], colors: ['#caa47c', '#b9825a', '#ad714e', '#b88a64', '#d8c4a4'], reticulum: { colors: ['#f4ead6', '#dfbf9c', '#b57a58'], cellSize: 0.115, extent: 0.85, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f2ebda', pigments: [{ zone: subcuticle, color: '#a05648', strength: 0.85 }], changes: [] }
