id: omphalotus-olearius
edition: full
sciName: Omphalotus olearius
authority: "(DC.) Singer"
family: Omphalotaceae
order: Agaricales
synonyms: [Pleurotus olearius]
commonNames:
  en: ["Jack-o’-lantern Mushroom"]
  fr: [Pleurote de l’olivier, Clitocybe de l’olivier]
  it: [Fungo dell'ulivo]
  de: [Leuchtender Ölbaumpilz, Dunkler Ölbaumpilz, Dunkler Ölbaumtrichterling]
  es: [Seta de olivo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 51
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes violent vomiting and abdominal pain, usually within three hours, even when cooked. Often picked by mistake for chanterelles."
  fr: "Provoque de violents vomissements et des douleurs abdominales, en général dans les trois heures, même cuit. Souvent cueilli pour des girolles."
description:
  en: >-
    The funnel-shaped cap, 5 to 14 cm across, is orange to dark red-brown and radially streaked. Thin, crowded, golden-orange true gills run far down a tapering, often off-centre stem and may glow faintly in the dark. The fibrous flesh is yellow-orange throughout. This Mediterranean species forms tufts on olive and oak stumps in autumn, but can appear to grow from the soil when on buried roots.
  fr: >-
    Chapeau de 5 à 14 cm, en entonnoir, orangé à brun-rouge sombre, vergeté. Les lames, fines, serrées, jaune orangé, descendent longuement sur un pied atténué, souvent excentré, et luisent parfois dans l’obscurité. Chair fibreuse, entièrement jaune orangé. Cette espèce méditerranéenne vient en automne, en touffes sur les souches d’oliviers et de chênes, mais paraît terrestre sur des racines enfouies.
summary:
  en: ["Orange to red-brown funnels in tufts", "Thin true gills running down the stem", "Yellow-orange flesh"]
  fr: ["Entonnoirs orangés à brun-rouge, en touffes", "Vraies lames fines et décurrentes", "Chair jaune orangé"]
lookAlikes:
  - id: laetiporus-sulphureus
    distinguishingFeature:
      en: "Stemless brackets with tiny yellow pores beneath."
      fr: "Des consoles sans pied, à minuscules pores jaunes dessous."
    reverseFeature:
      en: "Gills running down a distinct stem."
      fr: "Des lames décurrentes sur un pied bien formé."
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Blunt, forked ridges and whitish flesh; grows on soil."
      fr: "Des plis épais et fourchus, une chair blanchâtre ; pousse au sol."
    reverseFeature:
      en: "Thin, sharp gills and orange flesh; grows on wood or buried roots."
      fr: "De vraies lames minces et une chair orangée ; sur bois ou racines enfouies."
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "A grey to brown shell with whitish gills and white flesh."
      fr: "Une coquille grise à brune, à lames blanchâtres et chair blanche."
    reverseFeature:
      en: "Gills, stem and flesh all yellow-orange."
      fr: "Des lames, un pied et une chair jaune orangé."
  - id: hygrophoropsis-aurantiaca
    distinguishingFeature:
      en: "Small and soft, with a felty cap and repeatedly forked gills, under conifers."
      fr: "Petit et mou, à chapeau feutré et lames très fourchues, sous conifères."
    reverseFeature:
      en: "Large, fibrous tufts with mostly unforked gills, on broadleaf wood."
      fr: "De grosses touffes fibreuses à lames presque toutes simples, sur feuillus."
  - id: omphalotus-illudens
    distinguishingFeature:
      en: "A brighter yellow-orange cap, often with a small boss."
      fr: "Un chapeau jaune orangé plus vif, souvent mamelonné."
    reverseFeature:
      en: "A darker, red-brown cap; mainly Mediterranean."
      fr: "Un chapeau brun-rouge plus sombre ; surtout méditerranéen."
  - id: cantharellus-amethysteus
    distinguishingFeature:
      en: "Lilac scales on yellow, and blunt, forked ridges running far down the stem."
      fr: "Des écailles lilas sur fond jaune et des plis obtus, fourchus, longuement décurrents."
    reverseFeature:
      en: "Thin, crowded true gills and orange flesh, on wood or buried roots."
      fr: "De vraies lames fines et serrées et une chair orangée, sur bois ou racines enterrées."
traits:
  hymenophore: [gills]
  cap-color: [orange, dark-brown, red, light-brown, yellow]
  host-tree: [other-broadleaf, oak, chestnut, beech]
  flesh-color-change: [none]
  flesh-color: [yellow, orange-red]
  cap-surface: [dry, fibrous]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  stipe-color: [orange, yellow, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [orange, yellow, brown]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul, fruity]
  spore-print: [white, yellow]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 10, colors: ['#8f3f1a','#b85c1e','#d07c26'], fibrils: '#7a3416', features: [inrolled, wavy] }
  hymenophore: { color: '#e39a2c', attachment: decurrent, spacing: crowded }
  stipe: { height: 8, width: 1.6, colors: ['#dc9632','#a8642a'], shape: tapering }
  flesh: { color: '#e6a848' }
