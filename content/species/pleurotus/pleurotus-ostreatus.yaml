id: pleurotus-ostreatus
edition: full
sciName: Pleurotus ostreatus
authority: "(Jacq.) P. Kumm."
family: Pleurotaceae
order: Agaricales
synonyms: [Pleurotus allochrous, Pleurotus columbinus, Pleurotus limpidus, Pleurotus spodoleucus]
commonNames:
  en: [Oyster Mushroom]
  fr: [Pleurote en huître, Pleurote en forme d’huître]
  it: ["Gelone", "Orecchione"]
  de: [Austernseitling, Taubenblauer Seitling]
  es: ["Seta de ostra"]
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 994
fruitingMonths: [1, 2, 3, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A good edible when young and well cooked; the stems and old caps are tough. Leave thin, pure white fans growing on conifers."
  fr: "Bon comestible jeune et bien cuit ; les pieds et les vieux chapeaux sont coriaces. Délaissez les éventails minces et blanc pur venant sur conifères."
description:
  en: >-
    Fleshy, shell-shaped caps, 5 to 20 cm wide, overlap in tiers, smooth and slate blue, grey or brown. The crowded whitish gills run down to a very short, hairy stem set at one side. The flesh is white and firm, and the spore print pale lilac grey. It grows on dead or weakened broadleaved trees, especially beech and poplar, mostly from late autumn through winter.
  fr: >-
    Chapeaux charnus de 5 à 20 cm, en coquille, étagés en touffes, lisses, bleu ardoise, gris ou bruns. Les lames, serrées et blanchâtres, descendent sur un pied latéral très court et poilu. Chair blanche et ferme ; sporée gris lilas pâle. Sur feuillus morts ou affaiblis, hêtres et peupliers en tête, surtout de la fin de l’automne à la fin de l’hiver.
summary:
  en: ["Tiers of grey to brown shells", "Whitish gills running down a stub of stem", "On broadleaved wood in the cold months"]
  fr: ["Coquilles étagées, grises à brunes", "Lames blanchâtres décurrentes sur un pied très court", "Sur feuillus en saison froide"]
lookAlikes:
  - id: pleurotus-pulmonarius
    distinguishingFeature:
      en: "Paler, thinner caps that yellow, in summer and early autumn."
      fr: "Des chapeaux plus pâles, plus minces, jaunissants, en été et en début d’automne."
    reverseFeature:
      en: "Thick, grey to brown caps in the cold months."
      fr: "Des chapeaux épais, gris à bruns, en saison froide."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown, blue, white, black]
  host-tree: [beech, poplar, other-broadleaf, birch, oak, hornbeam, alder, chestnut, spruce]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, gray]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-position: [lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [wood]
  clustering: [tufted, single]
  latex: [none]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 12, colors: ['#8b8279','#6f6d70'], features: [inrolled] }
  hymenophore: { color: '#eee8d8', attachment: decurrent, spacing: crowded }
  stipe: { height: 2, width: 1.8, colors: ['#ece6d6'] }
