id: lentinus-arcularius
edition: full
sciName: Lentinus arcularius
authority: "(Batsch) Zmitr."
family: Polyporaceae
order: Polyporales
synonyms: [Polyporellus arcularius, Polyporus arcularius, Polyporus anisoporus, Polyporus intermedius, Polyporus rhombiporus]
commonNames:
  en: [Spring Polypore]
  fr: [Polypore alvéolé]
  it: []
  de: [Weitlöcheriger Porling, Borstrandiger Porling, Borstrandiger Stielporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 233
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Thin and leathery; the lists consulted do not rate it."
  fr: "Mince et coriace ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    A small, stalked polypore with an ochre-brown, finely scaly cap, 1 to 5 cm across, dimpled at the centre and fringed with hairs. The cream pores are large and diamond-shaped, 1 to 2 mm long, arranged in radial rows like a honeycomb. The thin, central stem is brownish, never black. It grows on dead branches of oak and other broadleaved trees in warm, sunny places, mainly in spring.
  fr: >-
    Petit polypore à chapeau brun ocre, finement écailleux, de 1 à 5 cm, ombiliqué et bordé de cils. Les pores crème, grands et losangiques, longs de 1 à 2 mm, s’alignent radialement en nid d’abeilles. Le pied central, grêle, est brunâtre, jamais noir. Il pousse sur les branches mortes de chêne et d’autres feuillus, dans les lieux chauds et ensoleillés, surtout au printemps.
summary:
  en: ["Small scaly cap with a hairy fringe", "Large, diamond-shaped pores", "Thin, central stem"]
  fr: ["Petit chapeau écailleux à bord cilié", "Grands pores losangiques", "Pied central grêle"]
lookAlikes:
  - id: lentinus-brumalis
    distinguishingFeature:
      en: "A darker, smoother cap and smaller pores, in winter."
      fr: "Un chapeau plus sombre et plus lisse, des pores plus petits, en hiver."
    reverseFeature:
      en: "A fringed, scaly cap and honeycomb pores."
      fr: "Un chapeau cilié, écailleux, et des pores en nid d’abeilles."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [oak, beech, chestnut, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [leathery]
  cap-surface: [scaly, hairy]
  stipe-position: [central]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mediterranean, lowland]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
  stipe-ornament: [plain, dots]
  stipe-ornament-color: [brown]
  stipe-ring: [absent]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: funnel, width: 3.2, thickness: 0.25, colors: ['#9c7444', '#c4a46c'], surface: scaly, scaleColor: '#74522e', stipe: { length: 2.8, width: 0.35, color: '#9c7c54' }, hymenophore: { kind: pores, color: '#e8dcbc', poreSize: 0.15 }, flesh: { color: '#eee6d2' } }
