id: suillus-bresadolae
edition: lite
sciName: Suillus bresadolae
authority: "(Quél.) Gerhold"
family: Suillaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: ["Bolet de Bresadola", "Bolet gris-jaune des mélèzes"]
  it: []
  de: [Bresadolas Lärchen-Röhrling, Gelbfleischiger Lärchen-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 23
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this rare alpine bolete. Do not eat it, and leave it in place."
  fr: "Aucune des listes consultées n’évalue ce bolet alpin rare. Ne pas le consommer et le laisser en place."
description:
  en: >-
    An alpine relative of the Sticky Bolete, sometimes ranked as a variety of it. The slimy cap, 4–10 cm wide, is
    chestnut to reddish brown, paler and yellower at the edge, where scraps of yellow veil may hang. The wide, angular
    pores are yellowish grey, then grey-brown. The stem is yellowish above a fragile yellow ring and stained reddish
    brown below. The flesh is yellowish, especially in the stem, and may turn greenish or bluish in places. The smell is faint. It grows with
    larch at high altitude, mostly on limestone, from summer to early autumn.
  fr: >-
    Parent alpin du Bolet gris des mélèzes, dont on fait parfois une simple variété. Chapeau visqueux de 4 à 10 cm,
    châtain à brun-roux, plus pâle et plus jaune à la marge, où peuvent pendre des lambeaux de voile jaune. Pores
    amples, anguleux, gris jaunâtre puis gris-brun. Pied jaunâtre au-dessus d’un anneau jaune fragile, taché de
    brun-roux en dessous. Chair jaunâtre, surtout dans le pied, parfois verdissante ou bleuissante par endroits. Odeur faible. Sous les mélèzes, en
    altitude, surtout sur calcaire, de l’été au début de l’automne.
summary:
  en: ["Slimy chestnut cap", "Wide greyish pores", "Yellow veil and ring", "With larch at high altitude"]
  fr: ["Chapeau visqueux châtain", "Pores amples, grisâtres", "Voile et anneau jaunes", "Sous mélèzes, en altitude"]
lookAlikes:
  - id: suillus-viscidus
    distinguishingFeature:
      en: "A grey-beige cap and a whitish ring."
      fr: "Un chapeau gris-beige et un anneau blanchâtre."
    reverseFeature:
      en: "A chestnut cap and a yellow ring."
      fr: "Un chapeau châtain et un anneau jaune."
  - id: suillus-grevillei
    distinguishingFeature:
      en: "Small, bright yellow pores."
      fr: "De petits pores jaune vif."
    reverseFeature:
      en: "Wide, greyish pores."
      fr: "Des pores amples et grisâtres."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, yellow]
  pore-color: [gray, yellow, brown]
  pore-bruising: [brown, none, blue]
  stipe-ornament: [plain, reticulum]
  host-tree: [larch]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [yellow, white]
  pore-size: [wide]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, absent]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, yellow, brown, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow, brown, black]
  flesh-change-zone: [stipe, everywhere, cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep]
  reticulum-mesh: [coarse, fine]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7, heightRatio: 0.56, waviness: 0.7, colors: ['#683c26', '#84532f', '#b08c4c'], mottleColor: '#9c7040', rimColor: '#dcc870', viscidity: 0.95, wrinkles: 0.5 }
  hymenophore: { kind: pores, youngColor: '#d8d0a0', color: '#aca284', marginColor: '#c4ba8c', tubeColor: '#a2987c', bruiseColor: '#7c6850', poreSize: 0.135, angularity: 0.95, bulge: 0.05 }
  stipe: { height: 6.2, radii: [0.78, 0.8, 0.86, 0.95, 0.88], colors: ['#dcd08c', '#c0a06c', '#a47c54'], streaks: { color: '#8c5638', strength: 0.5 }, ring: { position: 0.25, length: 0.5, flare: 0.14, color: '#e6d47c', edgeColor: '#b0904c' } }
  flesh: { color: '#efe6bc', pigments: [{ zone: stipe, color: '#e6d27c', strength: 0.6 }], changes: [] }
