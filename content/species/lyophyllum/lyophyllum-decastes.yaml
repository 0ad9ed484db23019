id: lyophyllum-decastes
edition: full
sciName: Lyophyllum decastes
authority: "(Fr.) Singer"
family: Lyophyllaceae
order: Agaricales
synonyms: [Clitocybe coffeata, Clitocybe hortensis, Lyophyllum aggregatum, Lyophyllum conglobatum]
commonNames:
  en: [Clustered Domecap]
  fr: [Tricholome agrégé, Lyophylle en touffes]
  it: []
  de: [Büschel-Rasling, Gepanzerter Rasling, Ockerbrauner Büschel-Rasling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1343
fruitingMonths: [9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Good and firm when thoroughly cooked, never raw. Check that the spores are white, to exclude pinkgills, and avoid roadsides and polluted ground."
  fr: "Bon comestible ferme, à bien cuire, jamais cru. Vérifiez que la sporée est blanche pour écarter les entolomes, et évitez bords de route et sols pollués."
description:
  en: "Dense clumps of smooth, grey-brown to hazel caps, each 4 to 12 cm wide, rise from stems fused at the base. The crowded gills are whitish and never turn pink. The pale, fibrous stems are often bent, and the flesh is notably elastic, with little smell. It favours disturbed soil along paths and in parks, gardens and open woods in autumn."
  fr: "Des touffes denses de chapeaux lisses, gris-brun à noisette, de 4 à 12 cm, naissent de pieds soudés à la base. Les lames serrées sont blanchâtres et ne rosissent jamais. Les pieds pâles et fibreux sont souvent courbés ; la chair, remarquablement élastique, est peu odorante. Il affectionne en automne les sols remués des chemins, parcs, jardins et bois clairs."
summary:
  en: ["Dense clumps of grey-brown caps", "Whitish gills that never turn pink", "Elastic flesh"]
  fr: ["Touffes denses de chapeaux gris-brun", "Lames blanchâtres, jamais roses", "Chair élastique"]
lookAlikes:
  - id: entoloma-sinuatum
    distinguishingFeature:
      en: "Gills white or yellow then salmon, pink spores and a floury smell."
      fr: "Des lames blanches ou jaunes puis saumon, une sporée rose et une odeur de farine."
    reverseFeature:
      en: "Whitish gills, white spores and elastic flesh."
      fr: "Des lames blanchâtres, une sporée blanche et une chair élastique."
  - id: entoloma-lividoalbum
    distinguishingFeature:
      en: "Gills that turn pink, and a strong floury smell."
      fr: "Des lames rosissantes et une forte odeur de farine."
    reverseFeature:
      en: "Fused stems and gills that stay whitish."
      fr: "Des pieds soudés et des lames restant blanchâtres."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "Fine dark scales on the cap and veil remains on the stem."
      fr: "De fines mèches sombres sur le chapeau et un pied à restes de voile."
    reverseFeature:
      en: "A smooth cap and no veil."
      fr: "Un chapeau lisse, sans voile."
    isExpertOnly: true
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A frosted, whitish cap and a sweetish smell, in leaf litter."
      fr: "Un chapeau blanchâtre givré et une odeur douceâtre, dans la litière."
    reverseFeature:
      en: "Brown, elastic caps on fused stems."
      fr: "Des chapeaux bruns élastiques sur des pieds soudés."
    isExpertOnly: true
  - id: desarmillaria-tabescens
    distinguishingFeature:
      en: "Scaly honey-brown caps and pinkish gills running down the stem."
      fr: "Des chapeaux brun miel écailleux et des lames carnées décurrentes."
    reverseFeature:
      en: "Smooth grey-brown caps and whitish gills."
      fr: "Des chapeaux gris-brun lisses et des lames blanchâtres."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [light-brown, gray, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, other-broadleaf, grassland, birch, spruce, pine]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white, gray]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, mealy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#746048', '#8c785c', '#a8987c'], features: [wavy] }
  hymenophore: { color: '#e8e2d0', attachment: adnate, spacing: crowded }
  stipe: { height: 9.2, width: 1.2, colors: ['#ece8dc', '#d4ccb8'] }
