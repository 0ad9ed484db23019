id: russula-sardonia
edition: full
sciName: Russula sardonia
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula chrysodacryon, Russula confertissima, Russula drimeia, Russula expallens, Russula rubrocaerulescens]
commonNames:
  en: [Primrose Brittlegill]
  fr: [Russule sardoine, Russule à lames jaune citron]
  it: []
  de: [Zitronenblättriger Täubling]
  es: [Rúsula acre]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1135
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Very acrid; it causes stomach pains, vomiting and diarrhoea within a few hours."
  fr: "Très âcre, elle cause douleurs d’estomac, vomissements et diarrhées en quelques heures."
description:
  en: >-
    The firm cap, 4 to 10 cm wide, is violet to dark wine, occasionally greenish or yellow. Its crowded gills are primrose yellow from the start and may weep droplets. The hard stem is flushed lilac-purple under a fine bloom, but sometimes stays white. The acrid flesh smells faintly fruity and turns pink with ammonia. It is common in autumn under pines on sandy, acid soil.
  fr: >-
    Chapeau ferme de 4 à 10 cm, violet à vineux sombre, parfois verdâtre ou jaune. Les lames, serrées, sont d’emblée jaune citron et pleurent quelquefois des gouttelettes. Le pied, dur, est lavé de violet sous une fine pruine, mais reste parfois blanc. La chair, âcre, à faible odeur fruitée, rosit à l’ammoniaque. Elle est commune en automne sous les pins, sur sol sableux acide.
summary:
  en: ["Dark violet cap", "Lemon-yellow gills", "Purple stem, under pines"]
  fr: ["Chapeau violet sombre", "Lames jaune citron", "Pied violacé, sous les pins"]
lookAlikes:
  - id: russula-xerampelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A shellfish smell and a red stem that bruises brown."
      fr: "Une odeur de crustacés et un pied rouge brunissant."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-turci
    isExpertOnly: true
    distinguishingFeature:
      en: "A white stem smelling of iodine at the base."
      fr: "Un pied blanc à base sentant l’iode."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A dry, velvety cap, often yellow, and a faint shellfish smell."
      fr: "Un chapeau sec et velouté, souvent jaune, une légère odeur de crustacés."
    reverseFeature:
      en: "A smooth cap and lemon gills, only under pine."
      fr: "Un chapeau lisse et des lames citron, uniquement sous pins."
  - id: russula-decolorans
    isExpertOnly: true
    distinguishingFeature:
      en: "A coppery orange cap, and a white stem and flesh that turn grey."
      fr: "Un chapeau orangé cuivré, un pied et une chair blancs qui grisonnent."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-integra
    isExpertOnly: true
    distinguishingFeature:
      en: "A shiny, mostly brown cap and a stem with no pink or violet."
      fr: "Un chapeau luisant, surtout brun, et un pied sans rose ni violet."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-mustelina
    isExpertOnly: true
    distinguishingFeature:
      en: "A smooth hazel-brown cap, cream gills and a hard stem with no pink or violet."
      fr: "Un chapeau lisse brun noisette, des lames crème et un pied dur, sans rose ni violet."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-paludosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A shiny, bright apple-red cap and pale butter-yellow gills, on peaty ground."
      fr: "Un chapeau brillant, rouge pomme vif, et des lames beurre pâle, sur sol tourbeux."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
  - id: russula-vinosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A white stem and flesh that turn grey to black."
      fr: "Un pied et une chair blancs qui grisonnent puis noircissent."
    reverseFeature:
      en: "Lemon-yellow gills from the start, under pine; the stem is usually violet but can be white."
      fr: "Des lames d’emblée jaune citron, sous pins ; le pied, d’ordinaire violacé, peut être blanc."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, olive, yellow, dark-brown]
  host-tree: [pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, red, white]
  stipe-width: [over-10]
  gill-color: [yellow]
  spore-print: [yellow, white]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel, umbonate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#3c1c30', '#64284a'] }
  hymenophore: { color: '#e8dc8a', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 6.5, width: 1.8, colors: ['#a87490', '#925878'] }
