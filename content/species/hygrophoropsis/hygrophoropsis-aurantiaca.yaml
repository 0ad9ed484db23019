id: hygrophoropsis-aurantiaca
edition: full
sciName: Hygrophoropsis aurantiaca
authority: "(Wulfen) Maire"
family: Hygrophoropsidaceae
order: Boletales
synonyms: [Cantharellus aurantiacus]
commonNames:
  en: [False Chanterelle]
  fr: [Fausse girolle, Fausse chanterelle, Clitocybe orangé]
  it: []
  de: [Falscher Pfifferling]
  es: ["Falso rebozuelo"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2614
fruitingMonths: [8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Sometimes eaten, but it gives some people digestive upsets and none of our sources rates it plainly edible."
  fr: "Parfois consommée, elle cause des troubles digestifs à certains et aucune de nos sources ne la dit comestible sans réserve."
description:
  en: >-
    The soft, finely felted cap, 2 to 8 cm wide, is orange-yellow and shallowly funnelled, with an inrolled edge. Beneath are true gills, thin, crowded and repeatedly forked, usually a deeper orange than the cap. The slender stem often darkens towards the base. The limp, pale orange flesh has no fruity scent. It is common in needle litter and on rotten conifer wood in autumn.
  fr: >-
    Chapeau mou de 2 à 8 cm, finement feutré, jaune orangé, un peu en entonnoir, à marge enroulée. Il porte de vraies lames, minces, serrées, plusieurs fois fourchues, souvent d’un orange plus vif que lui. Pied grêle, brunissant volontiers vers la base. Chair flasque, orangé pâle, sans parfum fruité. Commune en automne dans les aiguilles et sur le bois pourri de conifères.
summary:
  en: ["Thin, crowded, forking orange gills", "Soft, felted cap", "In conifer litter"]
  fr: ["Lames orange minces, serrées et fourchues", "Chapeau mou et feutré", "Dans la litière de conifères"]
lookAlikes:
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Thick, blunt ridges, firm whitish flesh and an apricot scent."
      fr: "Des plis épais, une chair ferme et blanchâtre et un parfum d’abricot."
    reverseFeature:
      en: "Thin, crowded orange gills and limp flesh with no scent."
      fr: "Des lames orange minces et serrées et une chair flasque, sans parfum."
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, light-brown, white]
  host-tree: [pine, spruce, larch, birch]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [orange, yellow]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [orange, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10]
  stipe-position: [central]
  flesh-color: [yellow, orange-red, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil, wood]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 5.5, colors: ['#c87c2c','#e09c3c','#e8b45c'], features: [velvety,inrolled] }
  hymenophore: { color: '#e6842a', attachment: decurrent, spacing: crowded }
  stipe: { height: 4, width: 0.65, colors: ['#dc8c34','#b06a2c'] }
  flesh: { color: '#ecc484' }
