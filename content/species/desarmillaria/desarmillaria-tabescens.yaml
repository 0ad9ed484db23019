id: desarmillaria-tabescens
edition: full
sciName: Desarmillaria tabescens
authority: "(Scop.) R.A. Koch & Aime"
family: Physalacriaceae
order: Agaricales
synonyms: [Armillaria tabescens, Armillariella tabescens, Armillaria socialis, Clitocybe socialis]
commonNames:
  en: [Ringless Honey Fungus]
  fr: [Armillaire sans anneau]
  it: []
  de: [Ringloser Hallimasch]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata]
franceRecordCount: 456
fruitingMonths: [8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Eaten in places after long cooking, but it causes stomach upsets when undercooked and in sensitive people, and resembles the poisonous Jack O’Lantern."
  fr: "Consommée localement après une longue cuisson, elle cause des troubles digestifs mal cuite ou chez les personnes sensibles, et ressemble aux Omphalotus toxiques."
description:
  en: >-
    A honey fungus with no ring at any stage. The tawny caps, 3 to 8 cm wide, have small darker scales at the centre, and the whitish to pinkish-brown gills run down the stem. Slender, fibrous stems fuse into large, dense tufts. It favours warm oak woods, on stumps or buried roots, and appears in late summer, earlier than its ringed relatives.
  fr: >-
    Armillaire dépourvue d’anneau à tout âge. Les chapeaux, de 3 à 8 cm, fauve ocré, portent au centre de petites mèches plus sombres ; les lames, blanchâtres puis brun rosé, sont décurrentes. Les pieds, grêles et fibreux, se soudent en grosses touffes denses. Elle aime les chênaies chaudes, sur souches ou racines enfouies, et paraît dès la fin de l’été, avant ses parentes annelées.
summary:
  en: ["Dense tufts with no ring", "Tawny cap with small central scales", "Pale gills running down the stem"]
  fr: ["Touffes denses, sans anneau", "Chapeau fauve méchuleux au centre", "Lames pâles décurrentes"]
lookAlikes:
  - id: omphalotus-illudens
    distinguishingFeature:
      en: "Bright orange gills and flesh, and a scaleless cap."
      fr: "Des lames et une chair orange vif, un chapeau sans mèches."
    reverseFeature:
      en: "Pale gills, whitish flesh and a finely scaly cap."
      fr: "Des lames pâles, une chair blanchâtre et un chapeau méchuleux."
  - id: pleurotus-cornucopiae
    distinguishingFeature:
      en: "Smooth, pale funnels with gills running to the stem base as a net of ridges."
      fr: "Des cornets pâles et lisses, à lames prolongées en réseau jusqu’à la base du pied."
    reverseFeature:
      en: "Tawny, finely scaly caps on long, bare stems."
      fr: "Des chapeaux fauves méchuleux sur de longs pieds nus."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, dark-brown, orange]
  host-tree: [oak, chestnut, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [white, pink, brown]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, funnel]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#8c5e32','#bc8e54','#cca670'], scales: '#6e4626' }
  hymenophore: { color: '#e0c6ac', attachment: subdecurrent, spacing: medium }
  stipe: { height: 9, width: 0.8, colors: ['#dcc8a6','#9c7648'], shape: tapering }
