id: tricholoma-saponaceum
edition: full
sciName: Tricholoma saponaceum
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Soapy Knight]
  fr: [Tricholome à odeur de savon]
  it: []
  de: [Seifenritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2126
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Rated inedible or edible depending on the source, but it can cause nausea and vomiting within a few hours."
  fr: "Jugé immangeable ou comestible selon les sources, il peut provoquer nausées et vomissements en quelques heures."
description:
  en: >-
    Very variable in colour, the smooth, greasy cap of 4 to 12 cm may be olive grey, brown, yellowish or nearly white, always paler at the edge. The fairly distant gills are cream with a greenish cast. Its spindle-shaped stem, smooth or darkly scaly, slowly turns pink at the base. The smell of unscented soap is the best clue, but can be missing. It is common under broadleaved trees and conifers.
  fr: >-
    De couleur très variable, le chapeau de 4 à 12 cm, lisse et gras, peut être gris olive, brun, jaunâtre ou presque blanc, toujours plus pâle au bord. Lames assez espacées, crème à reflet verdâtre. Pied fusiforme, lisse ou squamuleux, rosissant lentement à la base. L’odeur de savon de Marseille reste le meilleur indice, mais fait parfois défaut. Commun sous feuillus et conifères.
summary:
  en: ["Smell of plain soap", "Greasy, olive-grey cap with a pale edge", "Tapering stem that slowly turns pink"]
  fr: ["Odeur de savon", "Chapeau gras, gris olive, à marge pâle", "Pied fusiforme rosissant lentement"]
lookAlikes:
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "Black radial streaks, a mealy smell and flesh that never turns pink."
      fr: "Des vergetures noires, une odeur de farine et une chair jamais rosissante."
    reverseFeature:
      en: "An unstreaked cap, a soapy smell and a reddening stem base."
      fr: "Un chapeau non vergeté, une odeur de savon et une base rougissante."
  - id: tricholoma-terreum
    isExpertOnly: true
    distinguishingFeature:
      en: "A dry, felted cap, fragile flesh that never turns pink, and no smell."
      fr: "Un chapeau sec, feutré, une chair fragile ne rosissant jamais et aucune odeur."
    reverseFeature:
      en: "Firm flesh that slowly turns pink at the base; the cap can be dry and scaly, and the soapy smell faint."
      fr: "Une chair ferme rosissant lentement à la base ; le chapeau peut être sec et squamuleux, l’odeur de savon faible."
  - id: hygrophorus-limacinus
    isExpertOnly: true
    distinguishingFeature:
      en: "Thick slime on both cap and stem, and waxy gills running down the stem."
      fr: "Un épais mucus sur le chapeau et le pied, des lames cireuses décurrentes."
    reverseFeature:
      en: "Notched gills and flesh that slowly turns pink at the base; the soapy smell can be faint."
      fr: "Des lames échancrées et une chair rosissant lentement à la base ; l’odeur de savon peut être faible."
  - id: hygrophorus-marzuolus
    isExpertOnly: true
    distinguishingFeature:
      en: "Very thick, waxy gills that turn grey, from late winter to spring."
      fr: "Des lames très épaisses, cireuses, devenant grises, de la fin de l’hiver au printemps."
    reverseFeature:
      en: "Notched gills and flesh that slowly turns pink at the base; the soapy smell can be faint."
      fr: "Des lames échancrées et une chair rosissant lentement à la base ; l’odeur de savon peut être faible."
  - id: hygrophorus-penarius
    isExpertOnly: true
    distinguishingFeature:
      en: "Waxy gills running slightly down the stem, and flesh that never turns pink."
      fr: "Des lames cireuses un peu décurrentes et une chair ne rosissant jamais."
    reverseFeature:
      en: "Notched gills and flesh that slowly turns pink at the base; the soapy smell can be faint."
      fr: "Des lames échancrées et une chair rosissant lentement à la base ; l’odeur de savon peut être faible."
  - id: hygrophorus-pustulatus
    isExpertOnly: true
    distinguishingFeature:
      en: "A small cap, and pure white, waxy gills running down a black-dotted stem."
      fr: "Un petit chapeau et des lames cireuses blanc pur, décurrentes sur un pied ponctué de noir."
    reverseFeature:
      en: "Notched gills and flesh that slowly turns pink at the base; the soapy smell can be faint."
      fr: "Des lames échancrées et une chair rosissant lentement à la base ; l’odeur de savon peut être faible."
  - id: tricholoma-columbetta
    isExpertOnly: true
    distinguishingFeature:
      en: "A pure white, satiny cap, closer white gills, and often a blue-green stain at the base."
      fr: "Un chapeau blanc pur et satiné, des lames blanches plus serrées et une base souvent tachée de bleu-vert."
    reverseFeature:
      en: "Spaced, cream to greenish gills, even in white forms, and flesh that slowly turns pink at the base; the soapy smell can be faint."
      fr: "Des lames espacées, crème à verdâtres même chez les formes blanches, et une chair rosissant lentement à la base ; l’odeur de savon peut être faible."
traits:
  hymenophore: [gills]
  cap-color: [olive, gray, light-brown, dark-brown, white, yellow]
  host-tree: [beech, spruce, oak, pine, birch, chestnut, hornbeam]
  cap-surface: [dry, viscid, cracked, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white, yellow, olive]
  gill-spacing: [distant]
  smell: [chemical, mild]
  stipe-color: [white, gray, red, brown]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, orange-red]
  flesh-color-change: [none, pink-red]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#686650','#8e8e70','#c6c4a8'], features: [wavy] }
  hymenophore: { color: '#e2e0c0', attachment: notched, spacing: distant }
  stipe: { height: 8, width: 1.8, colors: ['#e6e2d0','#d2cfba','#d8b4a0'], shape: spindle }
  flesh: { baseColor: '#e2b6a2' }
