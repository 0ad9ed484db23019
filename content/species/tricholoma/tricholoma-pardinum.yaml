id: tricholoma-pardinum
edition: full
sciName: Tricholoma pardinum
referenceName: Tricholoma pardalotum
authority: '(Pers.) Quél.'
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma pardalotum]
commonNames:
  en: ["Tiger Tricholoma", "Spotted Tricholoma"]
  fr: ["Tricholome tigré"]
  it: []
  de: [Tiger-Ritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 261
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes violent vomiting and diarrhoea, usually 15 minutes to 3 hours after the meal, which can last for days and need hospital care."
  fr: "Provoque une gastro-entérite violente, en général 15 minutes à 3 heures après le repas, qui peut durer plusieurs jours et nécessiter une hospitalisation."
description:
  en: >-
    A stout knight whose cap, 5 to 15 cm wide, bears grey-brown scales in roughly concentric rows on a silvery ground, or occasionally just fibres. The broad, notched gills are cream, sometimes faintly sea-green, and weep droplets when young, as does the top of the thick, solid, club-shaped stem. The firm flesh smells of flour. It grows with beech, fir and spruce on limestone, mainly in the mountains.
  fr: >-
    Tricholome robuste, à chapeau de 5 à 15 cm couvert d’écailles gris-brun plus ou moins concentriques sur fond argenté, parfois simplement fibrilleux. Lames larges, échancrées, crème à reflet parfois glauque, larmoyantes dans la jeunesse, comme le sommet du pied, qui est épais, plein et clavé. Chair ferme à odeur de farine. Sous hêtres, sapins et épicéas, sur calcaire, surtout en montagne.
summary:
  en: ["Large silvery cap with concentric grey scales", "Thick, solid, club-shaped stem", "Mealy smell"]
  fr: ["Grand chapeau argenté à écailles grises concentriques", "Pied épais, plein, en massue", "Odeur de farine"]
lookAlikes:
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A small, fragile, felted cap, greyish gills and no mealy smell."
      fr: "Un petit chapeau fragile et feutré, des lames grisâtres, pas d’odeur de farine."
    reverseFeature:
      en: "A stout build, thick firm flesh and a mealy smell; the cap is usually scaly but can be merely fibrous."
      fr: "Un port robuste, une chair épaisse et ferme à odeur de farine ; le chapeau, d’ordinaire écailleux, peut n’être que fibrilleux."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A sticky, streaked cap with no scales, and yellow tints on stem and gills."
      fr: "Un chapeau viscidule, vergeté, sans écailles, et des reflets jaunes sur le pied et les lames."
    reverseFeature:
      en: "A dry, scaly cap and no lemon tint on the stem."
      fr: "Un chapeau sec, écailleux, et un pied sans reflet citrin."
  - id: tricholoma-atrosquamosum
    distinguishingFeature:
      en: "A smaller cap with blackish scales, and a peppery smell."
      fr: "Un chapeau plus petit, à écailles noirâtres, et une odeur poivrée."
    reverseFeature:
      en: "Broader, paler scales, a massive stem and a purely mealy smell."
      fr: "Des écailles plus larges et plus pâles, un pied massif et une odeur de farine seule."
    isExpertOnly: true
  - id: tricholoma-orirubens
    distinguishingFeature:
      en: "Gills that slowly turn pink, yellow mycelium and a honeyed smell."
      fr: "Des lames rosissant lentement, un mycélium jaune et une odeur de miel."
    reverseFeature:
      en: "Gills that never redden, and a thick base stained rusty brown."
      fr: "Des lames jamais rougissantes et une base épaisse tachée de roux."
    isExpertOnly: true
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A thin cap, a slender stem, and gills that yellow with age."
      fr: "Un chapeau mince, un pied grêle et des lames jaunissant avec l’âge."
    reverseFeature:
      en: "Thick flesh and a stem usually 2 cm wide or more."
      fr: "Une chair épaisse et un pied large le plus souvent de 2 cm ou davantage."
    isExpertOnly: true
  - id: tricholoma-squarrulosum
    isExpertOnly: true
    distinguishingFeature:
      en: "A slim stem densely covered in blackish scales, and a peppery smell."
      fr: "Un pied mince densément couvert de squamules noirâtres et une odeur poivrée."
    reverseFeature:
      en: "A thick, whitish stem, at most dotted with small brownish scales, and a purely mealy smell."
      fr: "Un pied épais, blanchâtre, tout au plus ponctué de squamules brunâtres, et une odeur purement farineuse."
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "A satiny white cap with no scales or warts, notched gills, and no ring or bulb."
      fr: "Un chapeau blanc satiné, sans écailles ni verrues, des lames échancrées, ni anneau ni bulbe."
    reverseFeature:
      en: "Grey scales in concentric rows, and a thick, club-shaped stem."
      fr: "Des écailles grises concentriques et un pied épais, en massue."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white, dark-brown]
  host-tree: [beech, spruce, oak, pine]
  cap-surface: [scaly, fibrous, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, yellow, olive]
  gill-spacing: [crowded, distant]
  smell: [mealy]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate, bell]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white, gray]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none, clear]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 11, colors: ['#a19b92','#c6c2b9','#dad6cd'], scales: '#68615a', scaleKind: coarse, features: [inrolled] }
  hymenophore: { color: '#e8e4cc', attachment: notched }
  stipe: { height: 8, width: 2.7, colors: ['#eeeadf','#e6dfcf','#c6aa84'], shape: club }
