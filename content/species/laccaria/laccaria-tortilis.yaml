id: laccaria-tortilis
edition: full
sciName: Laccaria tortilis
authority: "(Bolton) Cooke"
family: Hydnangiaceae
order: Agaricales
synonyms: [Clitocybe tortilis, Collybia tortilis, Omphalia tortilis, Clitocybe echinospora, Clitocybe revoluta]
commonNames:
  en: [Twisted Deceiver]
  fr: [Laccaire tortueux]
  it: []
  de: [Verbogener Lacktrichterling, Stachelsporiger Lacktrichterling, Zwerg-Lacktrichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 499
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Far too small to be food, and unrated. Do not eat."
  fr: "Bien trop petit pour être consommé, et non classé. Ne pas consommer."
description:
  en: "The smallest of the common deceivers has a crumpled, translucent, pinkish-brown cap rarely wider than 1.5 cm, with dark radial lines. It bears only a few, very distant pink gills, and the stem is so short that the cap seems to rest on the ground. It grows in swarms on bare, wet mud under willow, alder and other broadleaved trees."
  fr: "Le plus petit des laccaires courants a un chapeau chiffonné, translucide, brun rosé, dépassant rarement 1,5 cm et strié de sombre. Il ne porte que quelques lames roses très espacées, et son pied est si court que le chapeau semble posé au sol. Il vient en essaims sur la boue nue et humide, sous saules, aulnes et autres feuillus."
summary:
  en: ["Tiny, crumpled pinkish cap", "Very few gills", "On bare wet mud"]
  fr: ["Minuscule chapeau rosé chiffonné", "Lames très peu nombreuses", "Sur la boue nue"]
lookAlikes:
  - id: laccaria-laccata
    distinguishingFeature:
      en: "A larger, regular cap on a long stem."
      fr: "Un chapeau plus grand, régulier, sur un long pied."
    reverseFeature:
      en: "A tiny, crumpled cap on a very short stem."
      fr: "Un minuscule chapeau chiffonné sur un pied très court."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [striate]
  spore-print: [white]
  cap-color: [pink, orange, light-brown]
  host-tree: [other-broadleaf, alder, birch, poplar, oak, beech, chestnut, hornbeam]
  flesh-color: [orange-red]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [red, brown, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [pink]
  gill-spacing: [distant]
  cap-shape: [funnel, convex]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 1.3, colors: ['#ac6848', '#c88c6c', '#d8a88c'], features: [striate, wavy] }
  hymenophore: { color: '#dcac98', attachment: adnate, spacing: distant }
  stipe: { height: 1.2, width: 0.15, colors: ['#c48c70', '#b87c60'] }
  flesh: { color: '#d8ac94' }
