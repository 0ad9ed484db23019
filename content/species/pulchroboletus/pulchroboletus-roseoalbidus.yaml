id: pulchroboletus-roseoalbidus
edition: lite
sciName: Pulchroboletus roseoalbidus
authority: "(Alessio & Littini) Gelardi, Vizzini & Simonini"
family: Boletaceae
order: Boletales
synonyms: [Boletus roseoalbidus, Xerocomus roseoalbidus, Boletus rigelliae, Xerocomus calaniensis]
commonNames:
  en: []
  fr: []
  it: []
  de: [Rosaweißer Röhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 2
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established in the lists consulted, and it is very rare. Do not pick it."
  fr: "Sa comestibilité n’est pas établie dans les listes consultées et il est très rare. Ne le récoltez pas."
description:
  en: >-
    A very rare southern bolete with a dry, felted cap of 4 to 10 cm, whitish pink to deep rose or red, sometimes
    finely cracked. The pores are yellow, then olive, and bruise blue. The spindle-shaped, rooting stem is yellow,
    speckled with reddish granules that may gather into a ring-like zone, and has at most a trace of a net. The
    cut flesh is lilac pink in the cap and yellow in the stem, and turns blue. It fruits from late summer to
    autumn, often in tufts, in warm, dry Mediterranean oak woods.
  fr: >-
    Très rare bolet méridional, à chapeau de 4 à 10 cm, sec et feutré, blanc rosé, rose soutenu ou rouge, parfois
    finement craquelé. Pores jaunes puis olivacés, bleuissant au toucher. Pied fusiforme et radicant, jaune, semé
    de granulations rougeâtres qui peuvent dessiner une zone pseudo-annulaire ; le réseau est absent ou à peine
    ébauché. À la coupe, la chair se montre rose lilacin dans le chapeau, jaune dans le pied, et bleuit. Il
    fructifie de la fin de l’été à l’automne, souvent en touffes, dans les chênaies méditerranéennes chaudes et
    sèches.
summary:
  en: ["Pink to whitish felted cap", "Pink cap flesh above yellow, bluing pores", "Rooting stems, often in tufts"]
  fr: ["Chapeau feutré rose à blanchâtre", "Chair rose dans le chapeau, pores jaunes bleuissants", "Pieds radicants, souvent en touffes"]
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "A slender stem with orange-red specks inside its base, and yellowish cap flesh."
      fr: "Un pied grêle piqueté de rouge orangé dans la chair de la base, une chair jaunâtre dans le chapeau."
    reverseFeature:
      en: "Pink cap flesh and rooting stems, often in tufts."
      fr: "Une chair rose dans le chapeau et des pieds radicants, souvent en touffes."
traits:
  hymenophore: [pores]
  cap-color: [pink, white, red]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain, reticulum]
  host-tree: [oak, chestnut, cistus]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [yellow, orange-red]
  pore-size: [fine, wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-base-flesh: [same, wine-red, brown]
  stipe-position: [central]
  stipe-ring: [absent, present]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, brown, yellow]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean]
  cap-shade: [pale, deep]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.56, waviness: 1.1, colors: ['#c97c80', '#d69a98', '#e6c4ba'], mottleColor: '#e6cfc4', velvet: 0.7 }
  hymenophore: { kind: pores, youngColor: '#ecda60', color: '#d9c64c', marginColor: '#e0d058', tubeColor: '#bdb444', bruiseColor: '#2c4a64', poreSize: 0.085, angularity: 0.7, bulge: 0.06 }
  stipe: { height: 7, radii: [1, 1.15, 1.3, 1.1, 0.6], colors: ['#e8d060', '#e2c460', '#cf9c58', '#945a40'], dots: { color: '#b4503e', spacing: 0.07, start: 0.1, end: 0.7, coverage: 0.4 }, rootLength: 1.8 }
  flesh: { color: '#eee092', pigments: [{ zone: cap, color: '#dfa4ac', strength: 0.8 }, { zone: base, color: '#a4604a', strength: 0.5 }], changes: [{ zone: aboveTubes, color: '#4c76a0', strength: 0.85 }, { zone: stipe, color: '#6c94b0', strength: 0.7 }, { zone: tubes, color: '#3c6068', strength: 0.75 }] }
