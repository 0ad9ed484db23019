id: russula-mairei
edition: full
sciName: Russula mairei
authority: "Singer"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Beechwood Sickener]
  fr: [Russule de Maire, Russule émétique compacte]
  it: []
  de: [Gedrungener Buchen-Speitäubling, Buchenspeitäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 309
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Irritates the gut: vomiting and diarrhoea begin within a few hours (gastrointestinal syndrome)."
  fr: "Irritante : vomissements et diarrhées surviennent en quelques heures (syndrome gastro-intestinal)."
description:
  en: >-
    A neat scarlet brittlegill of beech woods, with a rather matt cap 3 to 8 cm wide that may fade to pink or white in patches. The skin peels only about a third of the way, revealing pink flesh. The white gills have a faint blue-green glint when young. The white stem is firm, and the acrid flesh smells of coconut or honey.
  fr: >-
    Jolie russule écarlate des hêtraies, à chapeau de 3 à 8 cm plutôt mat, parfois décoloré de rose ou de blanc par plages. La cuticule ne se pèle que sur un tiers et découvre une chair rosée. Les lames blanches ont un léger reflet glauque dans la jeunesse. Pied blanc et ferme ; chair âcre, à odeur de coco ou de miel.
summary:
  en: ["Rather matt scarlet cap", "White gills with a blue-green glint", "Firm white stem, under beech"]
  fr: ["Chapeau écarlate assez mat", "Lames blanches à reflet glauque", "Pied blanc ferme, sous hêtres"]
lookAlikes:
  - id: russula-emetica
    distinguishingFeature:
      en: "A glossy, fully peeling cap, in conifer bogs."
      fr: "Un chapeau luisant très séparable, en tourbière sous conifères."
    reverseFeature:
      en: "A duller cap and firmer flesh, under beech."
      fr: "Un chapeau plus mat et une chair plus ferme, sous hêtres."
  - id: russula-lepida
    distinguishingFeature:
      en: "Very hard flesh and a stem usually flushed red."
      fr: "Une chair très dure et un pied souvent lavé de rouge."
    reverseFeature:
      en: "A stem that is always white."
      fr: "Un pied toujours blanc."
  - id: russula-vesca
    isExpertOnly: true
    distinguishingFeature:
      en: "A brownish-pink cap and rust-spotted gills."
      fr: "Un chapeau rose brunâtre et des lames tachées de rouille."
    reverseFeature:
      en: "A scarlet cap and unspotted gills."
      fr: "Un chapeau écarlate et des lames sans taches."
  - id: russula-delica
    isExpertOnly: true
    distinguishingFeature:
      en: "A large, hard, earth-covered funnel with no red or pink."
      fr: "Un grand entonnoir dur, couvert de terre, sans rouge ni rose."
    reverseFeature:
      en: "A smallish, smooth cap with scarlet or pink on it, and pink flesh under the skin."
      fr: "Un chapeau assez petit, lisse, teinté d’écarlate ou de rose, à chair rosée sous la cuticule."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A smallish, smooth cap with scarlet or pink on it, and pink flesh under the skin."
      fr: "Un chapeau assez petit, lisse, teinté d’écarlate ou de rose, à chair rosée sous la cuticule."
  - id: russula-virescens
    isExpertOnly: true
    distinguishingFeature:
      en: "A hard cap cracked into greenish patches, with no red or pink."
      fr: "Un chapeau dur, craquelé en plaques verdâtres, sans rouge ni rose."
    reverseFeature:
      en: "A smallish, smooth cap with scarlet or pink on it, and pink flesh under the skin."
      fr: "Un chapeau assez petit, lisse, teinté d’écarlate ou de rose, à chair rosée sous la cuticule."
traits:
  hymenophore: [gills]
  cap-color: [red, pink, white]
  host-tree: [beech, oak]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, spicy, mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#c22a28', '#d6473e'] }
  hymenophore: { color: '#eef0e6', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.3, colors: ['#f0ece0'] }
