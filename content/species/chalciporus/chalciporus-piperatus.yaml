id: chalciporus-piperatus
edition: lite
sciName: Chalciporus piperatus
authority: "(Bull.) Bataille"
family: Boletaceae
order: Boletales
synonyms: [Boletus piperatus, Ixocomus piperatus]
commonNames:
  en: [Peppery Bolete]
  fr: [Bolet poivré]
  it: [Boleto pepato]
  de: [Pfefferröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1460
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Burning hot. Some use a cooked pinch as a seasoning, but it can upset the stomach and is not a mushroom to eat."
  fr: "Très poivré. Parfois employé cuit, à dose infime, comme condiment, il peut être indigeste et ne constitue pas un comestible."
description:
  en: >-
    A small bolete in shades of copper and cinnamon. The cap, 2 to 7 cm wide, is smooth, slightly sticky when wet
    and shiny when dry. The wide, angular pores are rusty orange to cinnamon brown and never turn blue. The
    slender stem matches the cap except at the base, which is bright chrome yellow inside and out. The flesh is
    buff to pinkish in the cap, with little smell. It is common from late summer to autumn on acid soil under
    spruce, pine and birch, very often close to the Fly Agaric, which it is thought to parasitise.
  fr: >-
    Petit bolet aux tons de cuivre et de cannelle. Chapeau de 2 à 7 cm, lisse, un peu visqueux par temps humide,
    luisant au sec. Pores amples et anguleux, orangé rouillé à brun cannelle, jamais bleuissants. Le pied, grêle
    et concolore, est d’un jaune de chrome vif à la base, en surface comme à la coupe. Chair jaunâtre à rosâtre
    dans le chapeau, presque inodore. Commun de la fin de l’été à l’automne sur sol acide, sous épicéas, pins et
    bouleaux, très souvent au voisinage de l’amanite tue-mouches, qu’il parasiterait.
summary:
  en: ["Wide, rusty cinnamon pores", "Chrome-yellow stem base", "Small coppery cap"]
  fr: ["Larges pores rouille à cannelle", "Base du pied jaune de chrome", "Petit chapeau cuivré"]
lookAlikes:
  - id: chalciporus-amarellus
    distinguishingFeature:
      en: "Raspberry-pink pores and a paler cap, on limestone."
      fr: "Des pores rose framboise et un chapeau plus pâle, sur calcaire."
    reverseFeature:
      en: "Rusty cinnamon pores, on acid soil."
      fr: "Des pores rouille à cannelle, sur sol acide."
  - id: suillus-bovinus
    distinguishingFeature:
      en: "Olive-yellow compound pores, and no chrome yellow in the stem base."
      fr: "Des pores composés jaune olivâtre, sans jaune de chrome à la base du pied."
    reverseFeature:
      en: "Rusty pores and a chrome-yellow stem base."
      fr: "Des pores rouille et une base de pied jaune de chrome."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, yellow, red]
  pore-color: [brown, orange, red]
  pore-bruising: [none, brown]
  stipe-ornament: [plain]
  host-tree: [spruce, pine, birch, beech, oak, larch]
  flesh-color-change: [none]
  flesh-color: [yellow, orange-red, white]
  pore-size: [wide, fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, yellow, orange]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5, heightRatio: 0.54, waviness: 0.6, colors: ['#a2622f', '#b2743a', '#c28c50'], mottleColor: '#b8804a', viscidity: 0.4 }
  hymenophore: { kind: pores, youngColor: '#c47c40', color: '#a4562e', marginColor: '#b46a38', tubeColor: '#b06c3a', poreSize: 0.11, angularity: 0.95, bulge: 0.04 }
  stipe: { height: 5.5, radii: [0.46, 0.42, 0.42, 0.4, 0.32], colors: ['#b47040', '#b87a44', '#c08c44', '#e8c42c'], streaks: { color: '#985a30', strength: 0.3 }, myceliumColor: '#eccb28' }
  flesh: { color: '#e8cc8c', pigments: [{ zone: cap, color: '#dfae88', strength: 0.5 }, { zone: stipe, color: '#e8c650', strength: 0.7 }, { zone: base, color: '#f0c818', strength: 1 }], changes: [] }
