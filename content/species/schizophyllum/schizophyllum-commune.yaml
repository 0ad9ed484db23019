id: schizophyllum-commune
edition: full
sciName: Schizophyllum commune
authority: "Fr."
family: Schizophyllaceae
order: Agaricales
synonyms: [Schizophyllum alneum, Schizophyllum radiatum]
commonNames:
  en: ["Splitgill"]
  fr: [Schizophylle commun]
  it: []
  de: [Spaltblättling, Gemeiner Spaltblättling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 2157
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Too small and leathery to eat in Europe. Do not sniff it: its spores have occasionally infected the sinuses and lungs."
  fr: "Trop petit et coriace pour être consommé en Europe. Évitez de le renifler : ses spores ont parfois infecté sinus et poumons."
description:
  en: >-
    Small, tough fans, 1 to 4 cm wide, are covered in greyish-white wool and lobed at the edge. Underneath, pinkish-grey folds radiate from the point of attachment, each split lengthwise into two halves that curl up in dry weather and reopen with rain. It is found all year on sun-exposed dead wood, especially beech, and even bursts through the wrapping of silage bales.
  fr: >-
    Petits éventails coriaces de 1 à 4 cm, laineux, blanc grisâtre, à marge lobée. Dessous, des plis gris rosé rayonnent depuis le point d’attache, chacun fendu en long en deux moitiés qui s’enroulent par temps sec et se rouvrent à la pluie. Toute l’année sur le bois mort ensoleillé, de hêtre notamment, et jusque sur les balles d’ensilage enrubannées.
summary:
  en: ["Small, woolly, whitish fans", "Gills split lengthwise", "On sunlit dead wood all year"]
  fr: ["Petits éventails laineux blanchâtres", "Lames fendues en long", "Toute l’année sur bois mort ensoleillé"]
lookAlikes:
  - id: panus-torulosus
    distinguishingFeature:
      en: "A much larger, smooth cap with a stem and unsplit gills."
      fr: "Un chapeau bien plus grand, glabre, un pied et des lames non fendues."
    reverseFeature:
      en: "Small, woolly, stemless fans with split gills."
      fr: "De petits éventails laineux, sessiles, à lames fendues."
traits:
  hymenophore: [gills]
  cap-color: [white, gray]
  host-tree: [beech, oak, other-broadleaf, birch, poplar, alder, hornbeam, chestnut, spruce, pine]
  cap-surface: [hairy]
  cap-diameter: [under-6]
  gill-color: [pink, gray, brown, white]
  gill-spacing: [distant, crowded]
  smell: [mild]
  stipe-position: [lateral-or-absent]
  flesh-color: [white, brown, gray]
  flesh-color-change: [none]
  flesh-texture: [leathery]
  substrate: [wood]
  clustering: [tufted, single]
  latex: [none]
  spore-print: [white, pink, yellow]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 2.8, colors: ['#cfc9be','#e8e4da'], features: [hairy,wavy,inrolled] }
  hymenophore: { color: '#b89e94', attachment: adnate, spacing: distant, edgeColor: '#e6ded6' }
  flesh: { color: '#c8b49c' }
