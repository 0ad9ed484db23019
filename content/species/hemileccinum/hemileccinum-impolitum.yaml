id: hemileccinum-impolitum
edition: lite
sciName: Hemileccinum impolitum
authority: "(Fr.) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus impolitus, Leccinum impolitum, Xerocomus impolitus, Boletus aquosus, Boletus suspectus]
commonNames:
  en: [Iodine Bolete]
  fr: [Bolet dépoli, Bolet feutré, Bolet à odeur d’iode]
  it: []
  de: [Fahler Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 286
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, without the stem base, which smells of iodine. It is uncommon in the north, where it is better left."
  fr: "Comestible cuit, une fois ôtée la base du pied, à odeur iodée. Peu commun dans le Nord, où il mérite d’être épargné."
description:
  en: >-
    A stout, pale bolete with a clay, buff or tawny cap of 6 to 18 cm, finely felted at first and smoother with
    age. The small pores are lemon to golden yellow, later olive, and do not change when pressed. The thick, pale
    yellow stem has no net but feels rough with tiny granules, and may be flushed reddish. The whitish to pale
    yellow flesh does not turn blue; cut at the stem base it smells distinctly of iodine. It fruits in summer and
    autumn in warm oak woods and parks, on clay or limestone.
  fr: >-
    Bolet trapu aux teintes pâles, à chapeau de 6 à 18 cm, argilacé, beige ou fauve clair, d’abord finement feutré
    puis glabrescent. Pores petits, jaune citron à jaune d’or, olivacés sur le tard, immuables au toucher. Pied
    épais, jaune pâle, parfois lavé de rougeâtre, sans réseau mais rendu rugueux par de fines granulations. La
    chair, blanchâtre à jaune pâle, ne bleuit pas et dégage à la base du pied une odeur iodée caractéristique.
    Espèce thermophile des chênaies claires et des parcs, sur sol argileux ou calcaire, en été et en automne.
summary:
  en: ["Pale clay-coloured cap", "Yellow pores and flesh that do not turn blue", "Rough stem without a net, smelling of iodine at the base"]
  fr: ["Chapeau argilacé pâle", "Pores jaunes et chair ne bleuissant pas", "Pied rugueux sans réseau, à odeur iodée à la base"]
lookAlikes:
  - id: hemileccinum-depilatum
    distinguishingFeature:
      en: "A bald cap dented as if hammered, usually under hornbeam."
      fr: "Un chapeau glabre, cabossé comme au marteau, surtout sous les charmes."
    reverseFeature:
      en: "An even, finely felted cap, usually under oak."
      fr: "Un chapeau régulier, finement feutré, surtout sous les chênes."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, gray, olive]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [plain, dots, scabers]
  host-tree: [oak, beech, hornbeam, chestnut]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [yellow, yellow-and-red, white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-base-flesh: [same, yellow, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown, red]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 12.5, heightRatio: 0.6, waviness: 0.8, colors: ['#ad8c5e', '#bb9d6e', '#cbb386'], mottleColor: '#a68a62', velvet: 0.5, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#eee070', color: '#e2cb48', marginColor: '#e8d65c', tubeColor: '#c9bd46', poreSize: 0.065, angularity: 0.2, bulge: 0.09 }
  stipe: { height: 9.5, radii: [1.6, 1.8, 2.15, 2.35, 1.8], colors: ['#ead874', '#e6d68e', '#dcc88c', '#bf9a68'], dots: { color: '#c9ad62', spacing: 0.07, start: 0, end: 0.85, coverage: 0.35 } }
  flesh: { color: '#f2ebc6', pigments: [{ zone: aboveTubes, color: '#eedd72', strength: 0.7 }, { zone: base, color: '#dfc56a', strength: 0.5 }], changes: [] }
