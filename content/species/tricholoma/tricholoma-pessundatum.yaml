id: tricholoma-pessundatum
edition: full
sciName: Tricholoma pessundatum
authority: "(Fr.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma cedretorum, Tricholoma tridentinum]
commonNames:
  en: [Tacked Knight]
  fr: [Tricholome farineux des pins]
  it: []
  de: [Getropfter Ritterling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 264
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea, sometimes severe, within a few hours."
  fr: "Provoque en quelques heures des vomissements et des diarrhées parfois sévères."
description:
  en: >-
    A squat knight with a slimy, shiny red-brown cap, 6 to 14 cm across, typically marked near the edge with a circle of darker, drop-like spots. The crowded whitish gills become stained with rust. The thick stem is whitish, browning from below, with no sharply defined white zone. The flesh smells strongly of flour. It grows with pine and spruce on poor, sandy soil.
  fr: >-
    Tricholome trapu, à chapeau de 6 à 14 cm, visqueux et luisant, brun-rouge, typiquement orné près de la marge d’un cercle de guttules plus sombres. Lames serrées, blanchâtres, se tachant de rouille. Pied épais, blanchâtre, brunissant par le bas, sans zone blanche délimitée. Forte odeur de farine. Sous pins et épicéas, sur les sols pauvres et sablonneux.
summary:
  en: ["Slimy red-brown cap with drop-like spots", "Strong mealy smell", "With conifers"]
  fr: ["Chapeau brun-rouge visqueux et guttulé", "Forte odeur de farine", "Sous conifères"]
lookAlikes:
  - id: tricholoma-ustale
    distinguishingFeature:
      en: "An unspotted cap and almost no smell, under beech."
      fr: "Un chapeau sans guttules et une odeur presque nulle, sous hêtres."
    reverseFeature:
      en: "A spotted cap and a strong mealy smell, under conifers."
      fr: "Un chapeau guttulé et une forte odeur de farine, sous conifères."
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A thin, dry, finely scaly greyish cap, and notched white gills that yellow only with age."
      fr: "Un chapeau grisâtre mince, sec, méchuleux, et des lames blanches échancrées, ne jaunissant qu’avec l’âge."
    reverseFeature:
      en: "A fleshy, slimy, red-brown cap and rust-stained gills."
      fr: "Un chapeau charnu, visqueux, brun-rouge, et des lames tachées de rouille."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, red, light-brown, orange]
  host-tree: [pine, spruce]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, brown]
  gill-spacing: [crowded]
  smell: [mealy]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#733a24','#934e2e','#b88058'], spots: '#5e2e1c', features: [viscid,wavy] }
  hymenophore: { color: '#e9dfc8', attachment: notched, spacing: crowded, spots: '#a86a42' }
  stipe: { height: 5.5, width: 2.3, colors: ['#ece5d5','#dcc6a8','#b88c66'] }
