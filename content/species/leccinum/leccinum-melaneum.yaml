id: leccinum-melaneum
edition: lite
sciName: Leccinum melaneum
authority: "(Smotl.) Pilát & Dermek"
family: Boletaceae
order: Boletales
synonyms: [Boletus melaneus]
commonNames:
  en: []
  fr: [Bolet rude noirâtre, Bolet rude sombre]
  it: []
  de: [Schwarzbrauner Birkenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 92
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this uncommon and debated species. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce peu commune et discutée. Ne pas la consommer."
description:
  en: >-
    A very dark relative of the Brown Birch Bolete, which some authors regard as a mere form of it. The cap, 5–12 cm
    wide, is dark brown to nearly black, matt, and slightly greasy when wet. The fine pores are off-white, then
    grey-brown, and bruise browner. The stem, often thickened below, looks sooty because its close, small black scales
    sit on a greyish ground. The whitish flesh is unchanging or faintly pink, with no blue at the base, and has little
    smell. It appears with birch in late summer and autumn.
  fr: >-
    Proche parent très sombre du Bolet rude, dont certains auteurs ne font qu’une simple forme. Chapeau de 5 à 12 cm,
    brun foncé à presque noir, mat, un peu gras par temps humide. Pores fins, blanc sale puis gris-brun, brunissant au
    toucher. Le pied, souvent épaissi vers le bas, paraît charbonné : ses petites mèches noires et serrées reposent
    sur un fond grisâtre. Chair blanchâtre, immuable ou à peine rosée, sans bleu à la base, presque inodore. Sous les
    bouleaux, en fin d’été et en automne.
summary:
  en: ["Evenly blackish-brown cap", "Greyish stem with dense black scales", "No blue in the flesh; with birch"]
  fr: ["Chapeau brun-noir uniforme", "Pied grisâtre à mèches noires serrées", "Chair sans trace de bleu ; sous bouleaux"]
lookAlikes:
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "A paler brown cap, and a whitish stem beneath the scales."
      fr: "Un chapeau d’un brun plus clair et un pied blanchâtre sous les mèches."
    reverseFeature:
      en: "A nearly black cap, and a greyish stem beneath the scales."
      fr: "Un chapeau presque noir et un pied grisâtre sous les mèches."
  - id: leccinum-variicolor
    distinguishingFeature:
      en: "A marbled cap and blue-green flesh in the stem base."
      fr: "Un chapeau marbré et une chair bleu-vert à la base du pied."
    reverseFeature:
      en: "An evenly dark cap and no blue-green at the base."
      fr: "Un chapeau uniformément sombre et pas de bleu-vert à la base."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, gray, black]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [none, pink-red]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [gray, white, black]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, yellow]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.64, waviness: 0.5, colors: ['#2e2520', '#3b2f27', '#524236'], mottleColor: '#54463a', velvet: 0.4, viscidity: 0.15 }
  hymenophore: { kind: pores, youngColor: '#e2dccc', color: '#c4b9a4', marginColor: '#d2c9b6', tubeColor: '#c2b8a2', bruiseColor: '#8a6e54', poreSize: 0.06, angularity: 0.1, bulge: 0.16 }
  stipe: { height: 11, radii: [0.85, 1.05, 1.3, 1.55, 1.5], colors: ['#bcb6aa', '#a29c92', '#aaa498'], scabers: { color: '#221e1c', spacing: 0.095 } }
  flesh: { color: '#eee9dc', pigments: [], changes: [] }
