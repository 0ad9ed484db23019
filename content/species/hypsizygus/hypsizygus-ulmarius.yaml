id: hypsizygus-ulmarius
edition: full
sciName: Hypsizygus ulmarius
authority: "(Bull.) Redhead"
family: Lyophyllaceae
order: Agaricales
synonyms: [Lyophyllum ulmarium, Pleuropus ulmarius, Pleurotus ulmariae, Pleurotus ulmarius]
commonNames:
  en: [Elm Leech, Elm Mushroom, Elm Oyster]
  fr: [Pleurote de l’orme, Lyophylle de l’orme]
  it: []
  de: [Ulmen-Rasling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 54
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible when young and well cooked, but soon tough. It has become scarce with the loss of elms."
  fr: "Comestible jeune et bien cuit, mais vite coriace. Il s’est raréfié avec la disparition des ormes."
description:
  en: "Often high on a living trunk, it emerges in small clusters from wounds of elm, poplar and other broadleaved trees. The fleshy cap, 6 to 20 cm across, is cream to pale ochre and may crack with age. Its whitish gills are notched rather than running down the long, curved, often off-centre stem. The firm flesh smells slightly floury or sour."
  fr: "Souvent haut perché sur un tronc vivant, il sort en petites touffes des blessures de l’orme, du peuplier et d’autres feuillus. Le chapeau charnu, de 6 à 20 cm, crème à ocre pâle, se craquelle parfois avec l’âge. Les lames blanchâtres sont échancrées, non décurrentes, sur un long pied courbe souvent excentré. Chair ferme, à odeur un peu farineuse ou acidulée."
summary:
  en: ["Large cream cap, on living trunks", "Gills not running down the stem", "Long, curved stem"]
  fr: ["Grand chapeau crème, sur troncs vivants", "Lames non décurrentes", "Long pied courbe"]
lookAlikes:
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "Gills running down a very short side stem."
      fr: "Des lames décurrentes sur un pied latéral très court."
    reverseFeature:
      en: "Notched gills and a long stem."
      fr: "Des lames échancrées et un long pied."
  - id: omphalotus-olearius
    distinguishingFeature:
      en: "Orange gills running down the stem, and orange flesh."
      fr: "Des lames orange décurrentes et une chair orangée."
    reverseFeature:
      en: "Whitish, notched gills and white flesh."
      fr: "Des lames blanchâtres échancrées et une chair blanche."
  - id: pleurocybella-porrigens
    distinguishingFeature:
      en: "Thin, stemless white fans on conifer wood."
      fr: "De minces éventails blancs sans pied, sur conifères."
    reverseFeature:
      en: "A thick cap and a long stem, on broadleaved trees."
      fr: "Un chapeau épais et un long pied, sur feuillus."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "A finely scaly brown cap and veil remains on the stem."
      fr: "Un chapeau brun finement écailleux et un pied à restes de voile."
    reverseFeature:
      en: "A smooth cream cap and no veil."
      fr: "Un chapeau crème lisse, sans voile."
    isExpertOnly: true
  - id: desarmillaria-tabescens
    distinguishingFeature:
      en: "Scaly honey-brown caps and gills running down, at the foot of oaks."
      fr: "Des chapeaux brun miel écailleux à lames décurrentes, au pied des chênes."
    reverseFeature:
      en: "A smooth cream cap and notched gills, up on the trunk."
      fr: "Un chapeau crème lisse et des lames échancrées, en hauteur sur le tronc."
    isExpertOnly: true
  - id: gymnopus-fusipes
    distinguishingFeature:
      en: "A red-brown cap and a grooved, rooting stem, at the foot of trees."
      fr: "Un chapeau brun-roux et un pied sillonné radicant, au pied des arbres."
    reverseFeature:
      en: "A cream cap and a whitish stem, up on the trunk."
      fr: "Un chapeau crème et un pied blanchâtre, en hauteur sur le tronc."
    isExpertOnly: true
  - id: megacollybia-platyphylla
    distinguishingFeature:
      en: "A thin, streaky grey-brown cap and white cords."
      fr: "Un mince chapeau gris-brun rayé et des cordons blancs."
    reverseFeature:
      en: "A thick cream cap and no cords."
      fr: "Un épais chapeau crème, sans cordons."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, light-brown, yellow, gray]
  host-tree: [other-broadleaf, poplar, beech, birch, oak]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mealy, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 12, colors: ['#d4c098', '#e2d6b8', '#eae2cc'] }
  hymenophore: { color: '#eee8d4', attachment: notched }
  stipe: { height: 10, width: 2.2, colors: ['#eee8d8', '#e0d6bc'], features: [eccentric] }
