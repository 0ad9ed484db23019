id: tapinella-panuoides
edition: full
sciName: Tapinella panuoides
authority: "(Batsch) E.-J. Gilbert"
family: Tapinellaceae
order: Boletales
synonyms: [Paxillus panuoides]
commonNames:
  en: [Oyster Rollrim]
  fr: [Paxille faux-panus]
  it: []
  de: [Muschelkrempling, Gemeiner Muschelkrempling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 455
fruitingMonths: [8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin, soft and not eaten."
  fr: "Mince et mou, il ne se consomme pas."
description:
  en: >-
    The ochre to olive-yellow cap, 2 to 8 cm wide, is shaped like a shell or fan and has almost no stem. Downy at first, it is sometimes tinged lilac where it joins the wood. The yellow-buff gills are forked, crimped and joined by veins near the base. It grows in tiers on conifer stumps, woodchips and damp timber, causing a brown rot.
  fr: >-
    Chapeau ocre à jaune olivâtre de 2 à 8 cm, en coquille ou en éventail, presque sans pied. D’abord feutré, il est parfois lilacin au point d’attache. Les lames, jaune ocré, sont fourchues, crispées et interveinées vers la base. Étagé sur souches, copeaux et bois d’œuvre humide de conifères, où il produit une pourriture brune.
summary:
  en: ["Stemless ochre fan", "Crimped, forked yellow gills", "On conifer wood"]
  fr: ["Éventail ocre sans pied", "Lames jaunes crispées et fourchues", "Sur bois de conifères"]
lookAlikes:
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "Thick flesh and straight whitish gills, mostly on broadleaf wood."
      fr: "Une chair épaisse et des lames blanchâtres droites, surtout sur feuillus."
    reverseFeature:
      en: "Crimped yellow gills, on conifer wood."
      fr: "Des lames jaunes crispées, sur conifères."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [yellow, light-brown, olive]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, yellow]
  cap-surface: [dry, hairy]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow, orange, brown]
  gill-spacing: [crowded]
  smell: [mild]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 5.5, colors: ['#b08e54', '#c8a860'], features: [velvety, inrolled, wavy] }
  hymenophore: { color: '#d6ac58', attachment: decurrent, spacing: crowded }
