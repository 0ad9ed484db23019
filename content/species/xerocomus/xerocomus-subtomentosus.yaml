id: xerocomus-subtomentosus
edition: lite
sciName: Xerocomus subtomentosus
authority: "(L.) Quél."
family: Boletaceae
order: Boletales
synonyms: [Boletus subtomentosus]
commonNames:
  en: [Suede Bolete]
  fr: [Bolet subtomenteux, Bolet tomenteux]
  it: []
  de: [Ziegenlippe]
  es: [Boleto aterciopelado]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1498
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, though soft and bland. Keep only young, firm specimens with no trace of white or yellow mould."
  fr: "Comestible cuit, mais mou et fade. Ne gardez que les jeunes exemplaires fermes, sans trace de moisissure blanche ou jaune."
description:
  en: >-
    The cap, 4 to 12 cm wide, feels like suede and is olive yellow to olive brown; if it cracks, no red shows
    beneath. The large, angular pores are bright golden yellow, duller with age, and bruise faintly blue or not at
    all. The slender yellowish stem often carries brown ribs, which can form a very coarse net near the top. The
    flesh is pale yellow, pinkish brown low in the stem, and blues little. The smell is faint. Common from early
    summer to autumn, usually in ones and twos, with oak and other broadleaved trees.
  fr: >-
    Chapeau de 4 à 12 cm, doux comme du daim, jaune olivâtre à brun olive, sans trace de rouge dans les
    éventuelles gerçures. Pores amples et anguleux, d’un jaune d’or vif qui ternit avec l’âge, à peine ou non
    bleuissants. Le pied, élancé et jaunâtre, porte souvent des côtes brunes, parfois réunies au sommet en un
    réseau très lâche. Chair jaune pâle, brun rosé dans le bas du pied, bleuissant peu ; odeur faible. Commun du
    début de l’été à l’automne, souvent isolé, sous les chênes et divers autres feuillus.
summary:
  en: ["Olive suede cap with no red beneath the skin", "Large, bright yellow pores", "Flesh pinkish brown low in the stem"]
  fr: ["Chapeau feutré olivâtre, sans rouge sous la cuticule", "Larges pores jaune vif", "Chair brun rosé dans le bas du pied"]
lookAlikes:
  - id: xerocomus-ferrugineus
    distinguishingFeature:
      en: "Whitish flesh throughout and yellow mycelium, often under conifers."
      fr: "Une chair entièrement blanchâtre et un mycélium jaune, souvent sous conifères."
    reverseFeature:
      en: "Pale yellow flesh, pinkish brown low in the stem."
      fr: "Une chair jaune pâle, brun rosé dans le bas du pied."
  - id: xerocomellus-chrysenteron
    distinguishingFeature:
      en: "Pink-red cracks in the cap and a largely red stem."
      fr: "Des craquelures rose-rouge et un pied en grande partie rouge."
    reverseFeature:
      en: "No red under the cap skin, and brighter golden pores."
      fr: "Pas de rouge sous la cuticule et des pores d’un jaune plus vif."
traits:
  hymenophore: [pores]
  cap-color: [olive, light-brown, yellow, dark-brown, red]
  pore-color: [yellow, olive]
  pore-bruising: [blue, none]
  stipe-ornament: [plain, dots, reticulum]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, spruce, pine]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [yellow, brown, yellow-and-red]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [brown, same, orange]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [brown, red, yellow]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 8, heightRatio: 0.54, waviness: 0.8, colors: ['#7c6c3c', '#8c7c46', '#a08f56'], mottleColor: '#86804c', velvet: 1 }
  hymenophore: { kind: pores, youngColor: '#f0da48', color: '#e4c836', marginColor: '#ead242', tubeColor: '#cfbe3c', bruiseColor: '#7c9880', poreSize: 0.13, angularity: 1, bulge: 0.1 }
  stipe: { height: 7.5, radii: [0.9, 0.82, 0.85, 0.82, 0.6], colors: ['#e0cc74', '#d2b66a', '#c29e66', '#cbb884'], streaks: { color: '#966238', strength: 0.55 } }
  flesh: { color: '#f0e6b0', pigments: [{ zone: base, color: '#cf9f7c', strength: 0.7 }], changes: [{ zone: aboveTubes, color: '#a8c0bc', strength: 0.35 }] }
