id: postia-lactea
edition: full
sciName: Postia lactea
authority: "(Fr.) P. Karst."
family: Dacryobolaceae
order: Polyporales
synonyms: [Postia tephroleuca, Leptoporus lacteus, Oligoporus lacteus, Polyporus lacteus, Spongiporus lacteus, Tyromyces lacteus]
commonNames:
  en: [Greyling Bracket]
  fr: [Polypore souris]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 817
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Soft but not a food; the lists consulted do not rate it."
  fr: "Tendre mais sans usage alimentaire ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    A fleshy bracket, 3 to 10 cm across, milk white to mouse grey on top and finely felted or nearly smooth. The small white pores do not change when bruised. The flesh is soft, juicy and fibrous, not markedly bitter, and becomes brittle on drying. It grows on dead wood of broadleaved trees and conifers in autumn. White brackets like this one need a microscope for certainty.
  fr: >-
    Console charnue de 3 à 10 cm, blanc de lait à gris souris sur le dessus, finement feutrée ou presque lisse. Les petits pores blancs sont immuables au toucher. La chair, molle, juteuse et fibreuse, sans amertume marquée, devient cassante en séchant. Il pousse en automne sur le bois mort de feuillus et de conifères. Comme les autres polypores blancs, il demande le microscope pour conclure.
summary:
  en: ["Soft bracket, white to mouse grey", "Unchanging white pores", "Juicy, fibrous flesh"]
  fr: ["Console molle, blanche à gris souris", "Pores blancs immuables", "Chair juteuse et fibreuse"]
lookAlikes:
  - id: tyromyces-chioneus
    distinguishingFeature:
      en: "A thin skin that yellows with age; certain only with a microscope."
      fr: "Une fine pellicule jaunissant avec l’âge ; certitude au microscope seulement."
    reverseFeature:
      en: "A felted, often greyish top with no skin."
      fr: "Un dessus feutré, souvent grisâtre, sans pellicule."
  - id: postia-stiptica
    distinguishingFeature:
      en: "A rough, lumpy top and milky drops on the pores."
      fr: "Un dessus rugueux, bosselé, et des gouttes laiteuses sur les pores."
    reverseFeature:
      en: "A more even, often greyish top."
      fr: "Un dessus plus régulier, souvent grisâtre."
traits:
  hymenophore: [pores]
  cap-color: [white, gray]
  host-tree: [beech, birch, spruce, pine, oak, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  cap-surface: [dry, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf, conifer]
morphology: { form: bracket, shape: thick, width: 7, thickness: 2, colors: ['#b4aea2', '#dcd8cc'], marginColor: '#eeeade', surface: velvety, hymenophore: { kind: pores, color: '#eeeadc' }, flesh: { color: '#f0ece0' } }
