id: tricholoma-filamentosum
edition: full
sciName: Tricholoma filamentosum
authority: "(Alessio) Alessio"
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Tricholome filamenteux]
  it: []
  de: [Faseriger Tiger-Ritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 79
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes severe vomiting and diarrhoea within a few hours, like the Tiger Tricholoma, of which it was long a variety."
  fr: "Cause une gastro-entérite sévère en quelques heures, comme le tricholome tigré, dont il fut longtemps une variété."
description:
  en: >-
    This close relative of the Tiger Tricholoma has a pale grey to grey-brown cap, 5 to 12 cm wide, covered in radial fibres that break into fine scales at most. The notched gills are whitish to cream. Its solid, sturdy stem is white, browning at the base, and the flesh smells of flour. It is uncommon, under beech, oak and chestnut, mostly on lime-rich soil.
  fr: >-
    Proche parent du tricholome tigré, à chapeau de 5 à 12 cm, gris pâle à gris-brun, vêtu de fibrilles radiales tout au plus rompues en fines mèches. Lames échancrées, blanchâtres à crème. Pied plein, robuste, blanc, brunissant à la base ; chair à odeur de farine. Peu commun, il vient sous hêtres, chênes et châtaigniers, surtout en terrain calcaire.
summary:
  en: ["Grey cap, fibrous rather than scaly", "Sturdy, solid white stem", "Mealy smell"]
  fr: ["Chapeau gris, plus fibrilleux qu’écailleux", "Pied blanc, plein et robuste", "Odeur de farine"]
lookAlikes:
  - id: tricholoma-pardinum
    distinguishingFeature:
      en: "Distinct scales in concentric rows."
      fr: "Des écailles nettes, en rangs concentriques."
    reverseFeature:
      en: "A radially fibrous cap with fine scales at most."
      fr: "Un chapeau à fibrilles radiales, tout au plus finement méchuleux."
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A frail stem and no mealy smell, under pines."
      fr: "Un pied fragile et aucune odeur de farine, sous les pins."
    reverseFeature:
      en: "Firm, thick flesh smelling of flour, under broadleaved trees."
      fr: "Une chair ferme et épaisse à odeur de farine, sous feuillus."
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A slender build and gills that yellow with age."
      fr: "Un port grêle et des lames jaunissant avec l’âge."
    reverseFeature:
      en: "A fleshy cap on a thick, solid stem."
      fr: "Un chapeau charnu sur un pied épais et plein."
    isExpertOnly: true
  - id: tricholoma-atrosquamosum
    distinguishingFeature:
      en: "Dense blackish scales and a peppery smell."
      fr: "Des écailles noirâtres denses et une odeur poivrée."
    reverseFeature:
      en: "A pale grey, radially fibrous cap, a sturdy stem and a plain mealy smell."
      fr: "Un chapeau gris pâle à fibrilles radiales, un pied robuste et une simple odeur de farine."
    isExpertOnly: true
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "A satiny white cap with no scales or warts, notched gills, and no ring or bulb."
      fr: "Un chapeau blanc satiné, sans écailles ni verrues, des lames échancrées, ni anneau ni bulbe."
    reverseFeature:
      en: "A pale grey, radially fibrous cap, a sturdy stem and a plain mealy smell."
      fr: "Un chapeau gris pâle à fibrilles radiales, un pied robuste et une simple odeur de farine."
    isExpertOnly: true
  - id: tricholoma-orirubens
    distinguishingFeature:
      en: "Blackish scales, gills that slowly turn pink, and a honeyed smell."
      fr: "Des mèches noirâtres, des lames rosissant lentement et une odeur de miel."
    reverseFeature:
      en: "A pale grey, radially fibrous cap, a sturdy stem and a plain mealy smell."
      fr: "Un chapeau gris pâle à fibrilles radiales, un pied robuste et une simple odeur de farine."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [beech, oak, chestnut, hornbeam, spruce]
  cap-surface: [fibrous, scaly, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded, distant]
  smell: [mealy]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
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
  cap: { shape: umbonate, diameter: 9, colors: ['#8e877e','#b0aaa0','#cdc8be'], fibrils: '#716a62' }
  hymenophore: { color: '#ebe5d2', attachment: notched }
  stipe: { height: 8, width: 2.1, colors: ['#eeeadf','#e8e1d2','#cbb594'], shape: club }
