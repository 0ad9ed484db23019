id: armillaria-lutea
edition: full
sciName: Armillaria lutea
authority: "Gillet"
family: Physalacriaceae
order: Agaricales
synonyms: [Armillaria gallica, Armillaria bulbosa, Armillaria inflata, Armillariella bulbosa]
commonNames:
  en: [Bulbous Honey Fungus]
  fr: [Armillaire à voile jaune, Armillaire à écailles jaunes, Armillaire bulbeuse]
  it: []
  de: [Wandelbarer Hallimasch, Fleischfarbener Hallimasch, Dunkler Laubholzhallimasch]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 893
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Sometimes eaten after long cooking, but poisonous raw or undercooked and poorly tolerated by some people even then."
  fr: "Parfois consommée après une longue cuisson, elle est toxique crue ou mal cuite et reste mal tolérée par certains."
description:
  en: >-
    This honey fungus often stands alone or in small groups on the ground, fed by buried broadleaf wood. The pinkish-brown to ochre cap, 4 to 10 cm wide, bears fine yellowish or brown scales, and the pale gills run a little down the stem. That stem is club-shaped, flecked with yellow veil remnants, and has a cobwebby ring that soon collapses. It fruits in autumn.
  fr: >-
    Cette armillaire pousse souvent isolée ou en petits groupes, à terre, sur du bois de feuillus enfoui. Chapeau de 4 à 10 cm, brun rosé à ocre, à fines mèches jaunâtres ou brunes ; lames pâles, un peu décurrentes. Le pied, en massue, parsemé de flocons de voile jaunes, porte un anneau aranéeux qui s’affaisse vite. Elle fructifie en automne.
summary:
  en: ["Bulbous stem with yellow flecks", "Flimsy, cobwebby ring", "Finely scaly brown cap"]
  fr: ["Pied bulbeux à flocons jaunes", "Anneau aranéeux fugace", "Chapeau brun finement méchuleux"]
lookAlikes:
  - id: armillaria-mellea
    distinguishingFeature:
      en: "Dense tufts of tapering stems with thick rings."
      fr: "Des touffes denses de pieds atténués, à anneau épais."
    reverseFeature:
      en: "Small groups of bulbous stems with flimsy rings."
      fr: "De petits groupes de pieds bulbeux, à anneau fugace."
  - id: galerina-marginata
    distinguishingFeature:
      en: "A small, smooth cap, a slender stem and rusty spores."
      fr: "Un petit chapeau lisse, un pied grêle et des spores rouille."
    reverseFeature:
      en: "A scaly cap, a stout bulbous stem and white spores."
      fr: "Un chapeau méchuleux, un pied bulbeux robuste et des spores blanches."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, yellow, pink]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [brown, yellow, white, gray]
  stipe-shape: [swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, pink, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild, foul]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#86603c','#b48c60','#c8a87c'], scales: '#7c6230' }
  hymenophore: { color: '#e6d4bc', attachment: subdecurrent, spacing: medium }
  stipe: { height: 8, width: 1.4, colors: ['#dcc4a8','#96744e','#a08c44'], shape: club, ring: zone, ringColor: '#e8dca4', scales: '#d4bc54' }
