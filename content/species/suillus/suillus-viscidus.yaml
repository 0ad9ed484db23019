id: suillus-viscidus
edition: lite
sciName: Suillus viscidus
authority: "(L.) Roussel"
family: Suillaceae
order: Boletales
synonyms: ["Fuscoboletinus viscidus", "Boletus elbensis"]
commonNames:
  en: [Sticky Bolete]
  fr: ["Bolet gris des mélèzes"]
  it: [Laricino viscido]
  de: [Grauer Lärchen-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 207
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible peeled and well cooked, but soft and of poor quality. Like other slimy boletes, it can be laxative."
  fr: "Comestible pelé et bien cuit, mais mou et de piètre qualité. Comme les autres bolets visqueux, il peut être laxatif."
description:
  en: >-
    A drab larch bolete with a slimy cap of 4–10 cm, dirty white to grey-beige or olive-brown, often blotched and
    wrinkled. The wide, angular pores are whitish, then grey and finally grey-brown, bruising dull greenish or
    brownish. The greyish stem has a thin whitish ring that soon darkens and collapses, with a faint net above it. The
    soft flesh is whitish, yellower in the stem, and may turn slightly blue-green. The smell is faintly fruity. It
    grows only with larch, preferably on chalky soil and in mountains, during summer and autumn.
  fr: >-
    Bolet terne des mélèzes, au chapeau visqueux de 4 à 10 cm, blanc sale à gris-beige ou brun olivâtre, souvent taché
    et ridé. Pores amples, anguleux, blanchâtres puis gris et enfin gris-brun, verdâtres ou brunâtres au froissement.
    Le pied grisâtre, vaguement réticulé au sommet, porte un mince anneau blanchâtre, vite bruni et affaissé. Chair
    molle, blanchâtre, plus jaune dans le pied, se teintant parfois un peu de bleu-vert. Légère odeur fruitée.
    Uniquement sous mélèzes, de préférence sur calcaire et en montagne, en été et en automne.
summary:
  en: ["Slimy grey-beige cap", "Wide grey pores", "Thin, fleeting whitish ring", "With larch"]
  fr: ["Chapeau visqueux gris-beige", "Pores amples et gris", "Mince anneau blanchâtre, fugace", "Sous mélèzes"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-grevillei
    distinguishingFeature:
      en: "A golden cap and small yellow pores."
      fr: "Un chapeau doré et de petits pores jaunes."
    reverseFeature:
      en: "A greyish cap and wide grey pores."
      fr: "Un chapeau grisâtre et des pores amples et gris."
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, white, olive]
  pore-color: [gray, white, brown, olive]
  pore-bruising: [brown, blue, none]
  stipe-ornament: [plain, reticulum]
  host-tree: [larch]
  flesh-color-change: [none, weak-blue]
  flesh-color: [white, yellow]
  pore-size: [wide]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, absent]
  stipe-color: [gray, white, brown, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, yellow, blue-green, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [white, black, brown]
  flesh-change-zone: [stipe, everywhere, cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine, coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.52, waviness: 0.8, colors: ['#988c72', '#ada48a', '#c6c0aa'], mottleColor: '#857c60', viscidity: 0.95, wrinkles: 0.6, fibrils: 0.3 }
  hymenophore: { kind: pores, youngColor: '#dcd8ca', color: '#a59c8c', marginColor: '#bcb5a5', tubeColor: '#9c9282', bruiseColor: '#74705c', poreSize: 0.14, angularity: 0.95, bulge: 0.05 }
  stipe: { height: 7, radii: [0.75, 0.75, 0.8, 0.85, 0.8], colors: ['#dad6c2', '#c4bba2', '#ad9e80'], streaks: { color: '#8c7658', strength: 0.45 }, ring: { position: 0.24, length: 0.5, flare: 0.12, color: '#dcd6c6', edgeColor: '#85725c' } }
  flesh: { color: '#ece9dc', pigments: [{ zone: base, color: '#ccba80', strength: 0.55 }], changes: [{ zone: stipe, color: '#b0c2bc', strength: 0.4 }] }
