id: phellodon-niger
edition: full
sciName: Phellodon niger
authority: "(Fr.) P. Karst."
family: Thelephoraceae
order: Thelephorales
synonyms: [Hydnum nigrum]
commonNames:
  en: [Black Tooth]
  fr: [Hydne noir, Phellodon bleu noir]
  it: []
  de: [Schwarzer Duftstacheling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 386
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Hard and corky; used by dyers, not eaten."
  fr: "Dur et subéreux ; il sert en teinture mais ne se mange pas."
description:
  en: >-
    Felty caps, 3 to 8 cm across and often fused, are blue-black with a pale blue-grey edge, later olive-grey to black. The short spines are bluish white, then grey. The thick, felted stem has a hard core, and the flesh is black throughout. It smells strongly of fenugreek or curry as it dries. It grows in moss under conifers, beech or oak, in late summer and autumn.
  fr: >-
    Les chapeaux feutrés, de 3 à 8 cm, souvent soudés, sont noir bleuté à marge gris-bleu pâle, puis gris olive à noirs. Les courts aiguillons passent du blanc bleuté au gris. Le pied épais et feutré a un cœur dur, et la chair est entièrement noire. En séchant, il sent fortement le fenugrec. Il pousse dans la mousse sous conifères, hêtres ou chênes, en fin d’été et en automne.
summary:
  en: ["Felty, blue-black cap", "Grey spines and black flesh", "Smell of curry when dry"]
  fr: ["Chapeau feutré noir bleuté", "Aiguillons gris et chair noire", "Odeur de curry au sec"]
lookAlikes:
  - id: hydnellum-concrescens
    distinguishingFeature:
      en: "Rusty, zoned caps with brown spines and flesh."
      fr: "Des chapeaux rouille et zonés, à aiguillons et chair bruns."
    reverseFeature:
      en: "Blue-black caps with grey spines and black flesh."
      fr: "Des chapeaux noir bleuté, à aiguillons gris et chair noire."
traits:
  hymenophore: [spines]
  cap-color: [black, gray, blue, olive]
  host-tree: [spruce, pine, beech, oak, chestnut]
  flesh-color: [gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [woody, leathery]
  growth-form: [cap-and-stem]
  cap-surface: [dry, hairy, zoned]
  stipe-position: [central]
morphology: { form: stipitate-polypore, shape: flat, width: 5.5, thickness: 0.7, colors: ['#2a2a2e', '#444856'], marginColor: '#b8c0c8', zones: 0.3, waviness: 0.7, surface: velvety, stipe: { length: 3, width: 1.4, color: '#302e2e' }, hymenophore: { kind: spines, color: '#a0a6ac' }, flesh: { color: '#28282c' } }
