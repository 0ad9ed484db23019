id: xerocomellus-chrysenteron
edition: lite
sciName: Xerocomellus chrysenteron
authority: "(Bull.) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus chrysenteron, Xerocomus chrysenteron]
commonNames:
  en: [Red Cracking Bolete]
  fr: [Bolet à chair jaune]
  it: [Boleto dorato]
  de: [Rotfußröhrling, Echter Rotfußröhrling]
  es: [Boleto de carne amarilla]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3187
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked when young and firm, but mediocre. It is very often attacked by a white, then yellow mould: discard any such specimen."
  fr: "Comestible médiocre, à cuire jeune et ferme. Il est très souvent envahi par une moisissure blanche puis jaune : jetez tout exemplaire atteint."
description:
  en: >-
    The dry, velvety cap, 3 to 10 cm wide, is olive brown to grey brown and soon cracks, showing pink-red in the
    cracks and wherever slugs have grazed. The large, angular pores are pale yellow, then olive, and bruise slowly
    blue. The slender stem is yellow at the top and finely dotted and streaked with red below, without a net. The
    soft, pale yellow flesh is reddish in the lower stem and blues weakly; the smell is slightly sour. It is
    common from summer to autumn on acid soil, mainly under conifers and beech.
  fr: >-
    Chapeau de 3 à 10 cm, sec et velouté, brun olivâtre à gris-brun, vite craquelé, laissant voir du rose-rouge
    dans les gerçures et les morsures de limaces. Pores amples et anguleux, jaune pâle puis olivacés, lentement
    bleuissants. Pied grêle, sans réseau, jaune au sommet, finement ponctué et strié de rouge en dessous. Chair
    molle, jaune pâle, rougeâtre dans le bas du pied, bleuissant faiblement ; odeur un peu acidulée. Commun de
    l’été à l’automne sur sol acide, principalement sous les conifères et les hêtres ; les récoltes sous chênes
    relèvent souvent d’espèces voisines.
summary:
  en: ["Brown cap with pink-red cracks", "Slender, red-streaked stem", "Wide yellow pores that slowly bruise blue"]
  fr: ["Chapeau brun à craquelures rose-rouge", "Pied grêle strié de rouge", "Larges pores jaunes lentement bleuissants"]
lookAlikes:
  - id: xerocomellus-cisalpinus
    distinguishingFeature:
      en: "Stem flesh that turns strongly blue within minutes, mostly under oak."
      fr: "Une chair du pied fortement bleuissante en quelques minutes, surtout sous les chênes."
    reverseFeature:
      en: "Only weak bluing, mostly under conifers or beech."
      fr: "Un bleuissement faible, surtout sous conifères ou hêtres."
  - id: xerocomellus-pruinatus
    distinguishingFeature:
      en: "A dark, usually uncracked cap with a bloom, and firm bright yellow flesh."
      fr: "Un chapeau sombre et pruineux, rarement craquelé, une chair ferme jaune vif."
    reverseFeature:
      en: "A soon cracked cap and soft, pale flesh."
      fr: "Un chapeau vite craquelé et une chair molle et pâle."
  - id: xerocomellus-porosporus
    distinguishingFeature:
      en: "Pale cracks with no red, and a dull grey-brown stem."
      fr: "Des craquelures pâles, sans rouge, et un pied gris-brun terne."
    reverseFeature:
      en: "Pink-red cracks and a largely red stem."
      fr: "Des craquelures rose-rouge et un pied en grande partie rouge."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, olive, dark-brown, gray]
  pore-color: [yellow, olive]
  pore-bruising: [blue, none]
  stipe-ornament: [dots, plain]
  host-tree: [beech, spruce, pine, oak, chestnut, larch]
  flesh-color-change: [weak-blue, none, pink-red]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [cracked, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [cylindrical]
  stipe-base-flesh: [wine-red, same, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red]
  flesh-change-zone: [cap, everywhere, stipe]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7, heightRatio: 0.55, waviness: 1, colors: ['#5c4730', '#6f5a3b', '#86704a'], mottleColor: '#77704a', velvet: 0.8, cracks: { cellSize: 0.42, color: '#d2b988', edgeColor: '#ae5f52' } }
  hymenophore: { kind: pores, youngColor: '#e8d668', color: '#ddc460', marginColor: '#dccb5e', tubeColor: '#bfb244', bruiseColor: '#58787a', poreSize: 0.092, angularity: 1, bulge: 0.12 }
  stipe: { height: 6.4, radii: [0.68, 0.6, 0.62, 0.66, 0.54], colors: ['#dcc766', '#d3b660', '#c39054', '#ae5c46', '#a2503f', '#b09a68'], dots: { color: '#98323a', spacing: 0.04, start: 0.15, end: 0.92, coverage: 0.5 }, streaks: { color: '#8f3036', strength: 0.6 } }
  flesh: { color: '#f0e5ac', pigments: [{ zone: subcuticle, color: '#bf4f58', strength: 0.9 }, { zone: stipe, color: '#d9b068', strength: 0.6 }, { zone: base, color: '#a8443f', strength: 0.8 }], changes: [{ zone: aboveTubes, color: '#8fb0b6', strength: 0.55 }, { zone: apex, color: '#9bb7b6', strength: 0.45 }, { zone: tubes, color: '#6c8c78', strength: 0.45 }] }
