id: sparassis-crispa
edition: full
sciName: Sparassis crispa
authority: "(Wulfen ex Jacq.) Fr."
family: Sparassidaceae
order: Polyporales
synonyms: []
commonNames:
  en: [Wood Cauliflower, Cauliflower Fungus]
  fr: ["Sparassis crépu", "Clavaire crépue"]
  it: []
  de: [Krause Glucke]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 724
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Good when young and cream coloured, well washed and cooked. Browned specimens are indigestible."
  fr: "Bon comestible jeune, encore crème, bien lavé et bien cuit. Les exemplaires brunis sont indigestes."
description:
  en: >-
    A rounded mass like a sponge or cauliflower, 15 to 40 cm across, made of countless flat, tightly curled lobes on a thick, rooting base. It is cream, then ochre, browning at the edges. The white flesh is waxy and slightly elastic, with a spicy, resinous smell. It grows at the foot of pines, more rarely other conifers, in late summer and autumn, often for years running.
  fr: >-
    Masse arrondie en éponge ou en chou-fleur, de 15 à 40 cm, faite d’innombrables lobes aplatis et crépus, issus d’un tronc épais et radicant. Crème puis ochracé, il brunit sur les bords. La chair blanche, cireuse et un peu élastique, a une odeur épicée et résineuse. Il pousse au pied des pins, plus rarement d’autres conifères, en fin d’été et en automne, souvent plusieurs années de suite.
summary:
  en: ["Large, cream, sponge-like mass", "Flat, tightly curled lobes", "At the foot of pines"]
  fr: ["Grosse masse crème en éponge", "Lobes aplatis et crépus", "Au pied des pins"]
lookAlikes:
  - id: ramaria-botrytis
    distinguishingFeature:
      en: "Stout, round branches with short tips, wine red when young."
      fr: "De gros rameaux cylindriques à pointes courtes, vineuses dans la jeunesse."
    reverseFeature:
      en: "Flat, curled cream lobes with no red tips."
      fr: "Des lobes crème, plats et crépus, sans pointes rouges."
  - id: sparassis-brevipes
    distinguishingFeature:
      en: "Broad, upright, barely curled blades, with fir, beech or oak."
      fr: "De larges lames dressées, peu crépues, sous sapins, hêtres ou chênes."
    reverseFeature:
      en: "Small, tightly curled lobes, with pine."
      fr: "De petits lobes très crépus, sous les pins."
  - id: grifola-frondosa
    distinguishingFeature:
      en: "Grey-brown fans with pores beneath, at the foot of oaks."
      fr: "Des éventails brun-gris, porés dessous, au pied des chênes."
    reverseFeature:
      en: "Cream lobes, smooth on both faces."
      fr: "Des lobes crème, lisses sur les deux faces."
traits:
  hymenophore: [smooth]
  cap-color: [white, yellow, light-brown]
  host-tree: [pine, spruce, larch]
  flesh-color: [white]
  cap-diameter: [over-12]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [leaves]
morphology: { form: rosette, shape: cauliflower, width: 24, lobeWidth: 4, colors: ['#efe6cc', '#ebdfbc'], marginColor: '#e0cc9e', hymenophore: { kind: smooth, color: '#ece2c4' }, flesh: { color: '#eee6cf' } }
