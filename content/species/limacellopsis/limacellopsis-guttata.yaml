id: limacellopsis-guttata
edition: full
sciName: Limacellopsis guttata
authority: "(Pers.) Zhu L. Yang, Q. Cai & Y.Y. Cui"
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus guttatus, Lepiota guttata, Limacella guttata, Amanita megalodactyla, Limacella lenticularis]
commonNames:
  en: ["Weeping Slimecap"]
  fr: [Limacelle à anneau guttulé, Limacelle tachetée, Limacelle tachée]
  it: []
  de: [Getropfter Schleimschirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 314
fruitingMonths: [8,9,10,11]
edibility: edible
edibilityNote:
  en: "Edible cooked, but uncommon and too like the deadly white amanitas for anyone but an expert."
  fr: "Comestible cuite, mais peu commune et trop proche des amanites blanches mortelles pour qui n’est pas expert."
description:
  en: "The smooth, slightly sticky cap, 6 to 12 cm across, is cream to pinkish tan. The gills are white and free. In damp weather the large ring and the stem top weep droplets that dry to olive-grey spots. The stem is dry and a little swollen at the base, with no sac. The flesh smells strongly of flour. It grows in autumn in damp, rich woods, coniferous or broadleaved."
  fr: "Chapeau de 6 à 12 cm, lisse, un peu visqueux, crème à beige rosé. Lames blanches et libres. Par temps humide, l’ample anneau et le haut du pied exsudent des gouttelettes qui sèchent en taches gris olive. Le pied est sec, un peu renflé à la base, sans volve. Forte odeur de farine. En automne, dans les bois frais et riches, de conifères ou de feuillus."
summary:
  en: ["Sticky cream to tan cap", "Large ring spotted by droplets", "Floury smell and no sac"]
  fr: ["Chapeau visqueux crème à beige", "Ample anneau guttulé", "Odeur de farine, pas de volve"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "A sac around the bulb, and no floury smell."
      fr: "Une volve en sac et aucune odeur de farine."
    reverseFeature:
      en: "A floury smell, a spotted ring and no sac."
      fr: "Une odeur de farine, un anneau guttulé et pas de volve."
  - id: amanita-virosa
    distinguishingFeature:
      en: "A shaggy white stem rising from a sac."
      fr: "Un pied blanc pelucheux sortant d’une volve."
    reverseFeature:
      en: "A floury smell, a spotted ring and no sac."
      fr: "Une odeur de farine, un anneau guttulé et pas de volve."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, pink]
  host-tree: [spruce, beech, other-broadleaf, poplar, alder, pine, oak]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mealy]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 9, colors: ['#cfac84', '#e6d4b6'], features: [viscid] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 1.5, colors: ['#efe9da'], shape: club, ring: skirt, dots: '#9a9878' }
