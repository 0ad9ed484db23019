id: ischnoderma-benzoinum
edition: full
sciName: Ischnoderma benzoinum
authority: "(Wahlenb.) P. Karst."
family: Ischnodermataceae
order: Polyporales
synonyms: [Lasiochlaena benzoina, Polyporus benzoinus]
commonNames:
  en: [Benzoin Bracket]
  fr: ["Polypore balsamique", "Polypore à odeur de benjoin"]
  it: []
  de: [Schwarzgebänderter Harzporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 547
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Soon hard, and not rated in the lists consulted."
  fr: "Vite dur, et non évalué dans les listes consultées."
description:
  en: >-
    Flat brackets, 5 to 20 cm across, have a rough, velvety, radially wrinkled top, dark red-brown with tarry blue-black bands and a white growing edge. The fine, whitish pores bruise brown and may carry amber drops. The pale ochre flesh is juicy at first, then hard. It grows singly or in tiers on dead spruce, fir and pine, mostly in autumn and early winter.
  fr: >-
    Ses consoles aplaties, de 5 à 20 cm, ont un dessus rêche et velouté, ridé radialement, brun-rouge sombre à zones noir bleuté comme goudronnées, et une marge de croissance blanche. Les pores fins, blanchâtres, brunissent au toucher et portent parfois des gouttes ambrées. La chair ocre pâle, d’abord juteuse, durcit. Il pousse isolé ou étagé sur les épicéas, sapins et pins morts, surtout en automne et en début d’hiver.
summary:
  en: ["Dark brown bracket with blue-black bands", "Whitish pores bruising brown", "On dead conifers"]
  fr: ["Console brun sombre à zones noir bleuté", "Pores blanchâtres brunissants", "Sur conifères morts"]
lookAlikes:
  - id: heterobasidion-annosum
    distinguishingFeature:
      en: "A hard, hairless crust, and pores that do not bruise."
      fr: "Une croûte dure et glabre, des pores immuables."
    reverseFeature:
      en: "A velvety top with tarry bands, and pores that bruise brown."
      fr: "Un dessus velouté à zones goudronnées et des pores brunissants."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, black]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, brown]
  cap-diameter: [6-to-12, over-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [leathery, woody, fleshy]
  cap-surface: [zoned, dry, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white, brown]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 13, thickness: 1.8, colors: ['#282428', '#54341f', '#302c34', '#74482a'], marginColor: '#e4d8bc', zones: 0.7, waviness: 0.7, surface: velvety, hymenophore: { kind: pores, color: '#e2d6ba', bruiseColor: '#84582f' }, flesh: { color: '#ccb080' } }
