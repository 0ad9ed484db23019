id: tricholoma-vaccinum
edition: full
sciName: Tricholoma vaccinum
authority: "(Schaeff.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Scaly Knight"]
  fr: [Tricholome couleur de vache]
  it: []
  de: [Zottiger Ritterling, Bärtiger Ritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 581
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter, and suspected of causing mild digestive poisoning."
  fr: "Amer, il est soupçonné de causer de légères intoxications digestives."
description:
  en: >-
    Shaggy, copper-brown scales cover the dry cap, 3 to 8 cm wide, whose inrolled edge is bearded with woolly veil when young. The cream, notched gills become spotted red-brown. The fibrous stem is soon hollow, and the pale flesh slowly reddens. Its smell is earthy to faintly mealy. It grows in troops under spruce, less often pine, especially on lime-rich upland soil.
  fr: >-
    Des mèches laineuses brun cuivré couvrent le chapeau sec de 3 à 8 cm, dont la marge enroulée est barbue dans la jeunesse. Lames crème, échancrées, se tachant de roux. Le pied, fibrilleux, est vite creux, et la chair pâle rougit lentement. Odeur terreuse ou un peu farineuse. En troupes sous épicéas, plus rarement sous pins, surtout en montagne calcaire.
summary:
  en: ["Shaggy, copper-brown cap", "Woolly, bearded edge", "Hollow stem, under spruce"]
  fr: ["Chapeau laineux brun cuivré", "Marge barbue", "Pied creux, sous épicéas"]
lookAlikes:
  - id: tricholoma-fulvum
    distinguishingFeature:
      en: "A smooth, sticky cap and yellow gills."
      fr: "Un chapeau lisse, visqueux, et des lames jaunes."
    reverseFeature:
      en: "A dry, shaggy cap and cream gills."
      fr: "Un chapeau sec, laineux, et des lames crème."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, red, light-brown, orange]
  host-tree: [spruce, pine]
  cap-surface: [scaly, hairy, fibrous]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, brown]
  gill-spacing: [crowded, distant]
  smell: [mild, mealy, foul]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none, pink-red]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent, cobweb]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#8a4c2e','#b48058','#cca680'], scales: '#84462a', scaleKind: shaggy, features: [hairy,inrolled] }
  hymenophore: { color: '#e6d6bc', attachment: notched, spots: '#a86a48' }
  stipe: { height: 7, width: 1.2, colors: ['#e6d8c2','#bc8e68','#a06a46'], fibrils: '#8e5636' }
