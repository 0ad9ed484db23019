id: pleurotus-cornucopiae
edition: full
sciName: Pleurotus cornucopiae
authority: "(Paulet) Rolland"
family: Pleurotaceae
order: Agaricales
synonyms: [Pleurotus cornucopioides]
commonNames:
  en: [Branching Oyster]
  fr: ["Pleurote corne d’abondance"]
  it: []
  de: [Rillstieliger Seitling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 467
fruitingMonths: [4, 5, 6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible young and well cooked, without the fibrous stems. Never take tufted funnels whose gills and flesh are orange."
  fr: "Comestible jeune et bien cuit, sans les pieds, fibreux. Ne prenez jamais d’entonnoirs en touffe à lames et chair orangées."
description:
  en: >-
    Cream to pale ochre funnels, 4 to 12 cm wide, rise in clusters on curved stems that branch from a shared base. The whitish gills run almost to the foot, joining into a long-meshed net of ridges. The white flesh smells of flour with a hint of aniseed. It grows from spring to autumn on fallen broadleaved trunks, above all elm, often in riverside woods.
  fr: >-
    Cornets crème à ocre pâle de 4 à 12 cm, dressés en bouquets sur des pieds courbes, ramifiés à partir d’une base commune. Les lames, blanchâtres, descendent presque jusqu’en bas et s’y anastomosent en réseau étiré. Chair blanche à odeur de farine un peu anisée. Du printemps à l’automne sur troncs couchés de feuillus, d’ormes surtout, souvent en forêt riveraine.
summary:
  en: ["Clusters of cream funnels", "Gills forming a net down the stem", "Branching stems on broadleaved wood"]
  fr: ["Bouquets de cornets crème", "Lames en réseau sur le pied", "Pieds ramifiés, sur feuillus"]
lookAlikes:
  - id: omphalotus-illudens
    distinguishingFeature:
      en: "Orange to yellow gills, stem and flesh."
      fr: "Des lames, un pied et une chair orange à jaunes."
    reverseFeature:
      en: "White flesh, and whitish gills forming a net on the stem."
      fr: "Une chair blanche et des lames blanchâtres en réseau sur le pied."
  - id: omphalotus-olearius
    distinguishingFeature:
      en: "Orange to yellow gills, stem and flesh."
      fr: "Des lames, un pied et une chair orange à jaunes."
    reverseFeature:
      en: "White flesh, and whitish gills forming a net on the stem."
      fr: "Une chair blanche et des lames blanchâtres en réseau sur le pied."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, yellow]
  host-tree: [other-broadleaf, poplar, beech, oak]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white]
  gill-spacing: [distant, crowded]
  smell: [mealy, aniseed, mild]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [lateral-or-absent, central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [wood]
  clustering: [tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 8, colors: ['#d2bd98','#e4d7ba'], features: [wavy] }
  hymenophore: { color: '#efe9d8', attachment: decurrent }
  stipe: { height: 5, width: 1.4, colors: ['#eee7d6'], shape: tapering, features: [eccentric,grooved] }
