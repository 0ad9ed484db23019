id: aureoboletus-gentilis
edition: lite
sciName: Aureoboletus gentilis
authority: "(Quél.) Pouzar"
family: Boletaceae
order: Boletales
synonyms: [Pulveroboletus gentilis, Xerocomus gentilis, Aureoboletus cramesinus, Pulveroboletus cramesinus]
commonNames:
  en: [Gilded Bolete]
  fr: [Bolet cramoisi]
  it: []
  de: [Goldporiger Röhrling, Kirschroter Goldröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 462
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists consulted give it no rating. It is small and scarce: leave it in place."
  fr: "Les listes consultées ne l’évaluent pas. Petit et peu fréquent, il est à laisser en place."
description:
  en: >-
    A small bolete that is recognised as soon as it is turned over: the pores are a luminous golden yellow that
    neither bruises nor fades on drying. The cap, 2 to 6 cm wide, is dusky pink to reddish brown, finely streaked,
    and sticky in damp weather. The slender stem is smooth, yellow above, flushed pinkish below, and tapers at the
    base. The soft whitish flesh is pink under the skin and never turns blue; the smell is faintly fruity. It
    fruits from late summer to autumn in warm oak, chestnut and beech woods, sometimes on old fire sites.
  fr: >-
    Petit bolet que l’on reconnaît dès qu’on le retourne : ses pores, d’un jaune d’or éclatant, sont immuables et
    gardent leur couleur en séchant. Chapeau de 2 à 6 cm, vieux rose à brun-rouge, finement vergeté, visqueux par
    temps humide. Pied grêle et lisse, atténué à la base, jaune en haut, lavé de rosâtre plus bas. Chair molle,
    blanchâtre, rosée sous la cuticule, jamais bleuissante, à faible odeur fruitée. De la fin de l’été à l’automne
    dans les bois chauds de chênes, de châtaigniers ou de hêtres, parfois sur d’anciennes places à feu.
summary:
  en: ["Luminous golden pores that do not bruise", "Small, sticky, dusky pink cap", "Smooth tapering stem"]
  fr: ["Pores jaune d’or éclatant, immuables", "Petit chapeau visqueux vieux rose", "Pied lisse, atténué à la base"]
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "A dry, velvety cap and duller pores that bruise blue."
      fr: "Un chapeau sec et velouté, des pores plus ternes et bleuissants."
    reverseFeature:
      en: "A sticky cap and brilliant golden pores that do not bruise."
      fr: "Un chapeau visqueux et des pores jaune d’or vif, immuables."
traits:
  hymenophore: [pores]
  cap-color: [pink, red, light-brown]
  pore-color: [yellow]
  pore-bruising: [none]
  stipe-ornament: [plain]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [none, pink-red]
  flesh-color: [white, yellow]
  pore-size: [wide, fine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [rooting, cylindrical]
  stipe-base-flesh: [same, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 4.6, heightRatio: 0.6, waviness: 0.6, colors: ['#9c564e', '#b06c62', '#c48c7c'], mottleColor: '#8e4c48', viscidity: 0.85, fibrils: 0.4 }
  hymenophore: { kind: pores, youngColor: '#f6dc2c', color: '#f2cc18', marginColor: '#f4d628', tubeColor: '#e8c620', poreSize: 0.1, angularity: 0.7, bulge: 0.12 }
  stipe: { height: 5.6, radii: [0.48, 0.55, 0.6, 0.52, 0.3], colors: ['#eed458', '#e6c878', '#d2a07c', '#c49a7c'], streaks: { color: '#b87462', strength: 0.35 }, rootLength: 0.7 }
  flesh: { color: '#f3edda', pigments: [{ zone: subcuticle, color: '#d8908c', strength: 0.7 }, { zone: aboveTubes, color: '#f0de78', strength: 0.6 }], changes: [] }
