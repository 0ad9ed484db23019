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
edibilityNote:
  en: "Good and firm when thoroughly cooked, never raw. Take only fused clumps with white spores, to exclude pinkgills and poisonous knights, and avoid roadsides and polluted ground."
  fr: "Bon comestible ferme, à bien cuire, jamais cru. Ne prenez que des touffes soudées à sporée blanche, pour écarter entolomes et tricholomes toxiques, et évitez bords de route et sols pollués."
description:
  en: "Dense clumps of smooth, grey-brown to hazel caps, each 4 to 12 cm wide, rise from stems fused at the base; it occasionally grows singly. The crowded gills are whitish and never turn pink. The pale, fibrous stems are often bent, and the flesh is notably elastic, with little smell. It favours disturbed soil along paths and in parks, gardens and open woods in autumn."
  fr: "Des touffes denses de chapeaux lisses, gris-brun à noisette, de 4 à 12 cm, naissent de pieds soudés à la base ; les sujets isolés sont plus rares. Les lames serrées sont blanchâtres et ne rosissent jamais. Les pieds pâles et fibreux sont souvent courbés ; la chair, remarquablement élastique, est peu odorante. Il affectionne en automne les sols remués des chemins, parcs, jardins et bois clairs."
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
  - id: clitocybe-nebularis
    distinguishingFeature:
      en: "A cloud-grey cap with a bloom, cream gills running down a spongy stem, and a heavy, sweetish smell."
      fr: "Un chapeau gris pruineux, des lames crème décurrentes, un pied spongieux et une odeur forte, douceâtre."
    reverseFeature:
      en: "Whitish gills and a firm, elastic stem, usually in fused clumps; leave any that grows singly."
      fr: "Des lames blanchâtres et un pied ferme et élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: ampulloclitocybe-clavipes
    distinguishingFeature:
      en: "A spongy, club-shaped stem base, and creamy yellow gills running far down the stem."
      fr: "Un pied en massue spongieuse et des lames jaune crème, longuement décurrentes."
    reverseFeature:
      en: "Whitish gills and a firm, elastic stem, usually in fused clumps; leave any that grows singly."
      fr: "Des lames blanchâtres et un pied ferme et élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A small cap frosted with white over pinkish buff, on a slim stem."
      fr: "Un petit chapeau givré de blanc sur fond carné et un pied mince."
    reverseFeature:
      en: "A grey-brown to hazel cap with no white frosting, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau gris-brun à noisette, non givré, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: clitocybe-quisquiliarum
    distinguishingFeature:
      en: "A small, matt ivory cap on a slim stem."
      fr: "Un petit chapeau ivoire mat et un pied mince."
    reverseFeature:
      en: "A grey-brown to hazel cap with no white frosting, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau gris-brun à noisette, non givré, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: tricholoma-pardinum
    distinguishingFeature:
      en: "Grey-brown scales on a silvery cap, and a smell of flour."
      fr: "Un chapeau argenté à écailles gris-brun et une odeur de farine."
    reverseFeature:
      en: "A smooth cap and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau lisse et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: tricholoma-filamentosum
    distinguishingFeature:
      en: "A grey cap covered in radial fibres, and a smell of flour."
      fr: "Un chapeau gris couvert de fibrilles radiales et une odeur de farine."
    reverseFeature:
      en: "A smooth cap and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau lisse et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: tricholoma-josserandii
    distinguishingFeature:
      en: "A dry, silky, mouse-grey cap and a smell of rancid flour and shield bug."
      fr: "Un chapeau gris souris, sec et soyeux, et une odeur de farine rance et de punaise."
    reverseFeature:
      en: "A smooth cap and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Un chapeau lisse et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: tricholoma-pessundatum
    distinguishingFeature:
      en: "A slimy red-brown cap, rust-stained gills and a strong smell of flour."
      fr: "Un chapeau brun-roux visqueux, des lames tachées de rouille et une forte odeur de farine."
    reverseFeature:
      en: "Gills without rusty spots, and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Des lames sans taches rouille et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: tricholoma-ustale
    distinguishingFeature:
      en: "A sticky chestnut cap that blackens, and rust-spotted gills, under beech."
      fr: "Un chapeau châtain visqueux, noircissant, et des lames tachées de rouille, sous les hêtres."
    reverseFeature:
      en: "Gills without rusty spots, and elastic flesh, usually in fused clumps; leave any that grows singly."
      fr: "Des lames sans taches rouille et une chair élastique, d’ordinaire en touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: amanita-franchetii
    distinguishingFeature:
      en: "Yellow warts, a yellow-edged ring and a bulb circled with yellow crumbs; warts and ring can be lost."
      fr: "Des verrues jaunes, un anneau bordé de jaune et un bulbe cerclé de flocons jaunes ; verrues et anneau peuvent disparaître."
    reverseFeature:
      en: "No warts, ring or rimmed bulb, and usually fused clumps; leave any that grows singly."
      fr: "Ni verrues, ni anneau, ni bulbe marginé, et d’ordinaire des touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: amanita-gemmata
    distinguishingFeature:
      en: "A pale yellow cap with a lined edge, and a rimmed bulb; its white patches and ring are often lost."
      fr: "Un chapeau jaune pâle à marge striée et un bulbe marginé ; ses plaques blanches et son anneau disparaissent souvent."
    reverseFeature:
      en: "No warts, ring or rimmed bulb, and usually fused clumps; leave any that grows singly."
      fr: "Ni verrues, ni anneau, ni bulbe marginé, et d’ordinaire des touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
  - id: amanita-solitaria
    distinguishingFeature:
      en: "Pointed warts on a whitish cap, a ring and a scaly, rooting bulb; warts and ring can be lost."
      fr: "Des verrues pointues sur un chapeau blanchâtre, un anneau et un bulbe radicant, écailleux ; verrues et anneau peuvent disparaître."
    reverseFeature:
      en: "No warts, ring or rimmed bulb, and usually fused clumps; leave any that grows singly."
      fr: "Ni verrues, ni anneau, ni bulbe marginé, et d’ordinaire des touffes soudées ; laissez les sujets isolés."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [tufted, single]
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
