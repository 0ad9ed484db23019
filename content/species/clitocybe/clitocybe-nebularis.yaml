id: clitocybe-nebularis
edition: full
sciName: Clitocybe nebularis
authority: "(Batsch) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Lepista nebularis]
commonNames:
  en: ["Clouded Funnel", "Clouded Agaric"]
  fr: ["Clitocybe nébuleux"]
  it: ["Agarico nebbioso"]
  de: ["Nebeltrichterling", "Nebelkappe", "Graukappe"]
  es: ["Pardilla"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3500
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Still eaten in some regions, but it gives many people vomiting and diarrhoea within a few hours, even cooked. It also contains nebularine and is suspected of being mutagenic."
  fr: "Encore consommé par endroits, il cause souvent vomissements et diarrhées en quelques heures, même cuit. Il contient en outre de la nébularine et on le soupçonne d’être mutagène."
description:
  en: >-
    The fleshy cap, 6 to 20 cm across, is cloud grey to grey-brown, often with a whitish bloom, and stays rounded or flat for a long time. Crowded cream gills run shortly down a club-shaped stem that becomes spongy. The white flesh has a heavy, sweetish, rather sickly smell. It forms large rings and lines in the litter of all kinds of woods, late in autumn.
  fr: >-
    Chapeau charnu de 6 à 20 cm, gris nuage à gris-brun, souvent pruineux, restant longtemps convexe ou plan. Lames serrées, crème, brièvement décurrentes sur un pied en massue qui devient spongieux. La chair, blanche, dégage une odeur forte, douceâtre, un peu écœurante. Il dessine de grands cercles et des traînées dans la litière de tous les bois, en arrière-saison.
summary:
  en: ["Large, fleshy grey cap with a bloom", "Crowded cream gills, shortly decurrent", "Heavy, sweetish smell"]
  fr: ["Grand chapeau gris, charnu et pruineux", "Lames crème serrées, un peu décurrentes", "Odeur forte et douceâtre"]
lookAlikes:
  - id: lepista-panaeolus
    distinguishingFeature:
      en: "A cap with drop-like spots and pinkish-grey gills, in pasture."
      fr: "Un chapeau guttulé et des lames gris rosé, dans les pâtures."
    reverseFeature:
      en: "Cream gills, a club-shaped stem and a heavy smell, in woods."
      fr: "Des lames crème, un pied en massue et une odeur lourde, en forêt."
  - id: lepista-personata
    distinguishingFeature:
      en: "A violet-streaked stem and notched gills."
      fr: "Un pied fibrillé de violet et des lames échancrées."
    reverseFeature:
      en: "A greyish stem with no violet, and shortly decurrent gills."
      fr: "Un pied grisâtre, sans violet, et des lames un peu décurrentes."
  - id: ampulloclitocybe-clavipes
    distinguishingFeature:
      en: "A smaller brown cap, deeply decurrent gills and a very swollen, soggy base."
      fr: "Un chapeau brun plus petit, des lames très décurrentes et une base très renflée, gorgée d’eau."
    reverseFeature:
      en: "A large grey cap with a bloom, and shortly decurrent gills."
      fr: "Un grand chapeau gris pruineux et des lames peu décurrentes."
  - id: aspropaxillus-giganteus
    distinguishingFeature:
      en: "A very wide ivory funnel on a short stem, with deeply decurrent gills."
      fr: "Un très large entonnoir ivoire sur un pied court, à lames très décurrentes."
    reverseFeature:
      en: "A thick, usually grey cap, shortly decurrent gills and a heavy, sweetish smell."
      fr: "Un chapeau épais, d’ordinaire gris, des lames un peu décurrentes et une odeur lourde, douceâtre."
    isExpertOnly: true
  - id: infundibulicybe-geotropa
    distinguishingFeature:
      en: "A deep, buff funnel with a central boss, on a tall stem."
      fr: "Un entonnoir profond, chamois, mamelonné, sur un pied élancé."
    reverseFeature:
      en: "A thick, usually grey cap, shortly decurrent gills and a heavy, sweetish smell."
      fr: "Un chapeau épais, d’ordinaire gris, des lames un peu décurrentes et une odeur lourde, douceâtre."
    isExpertOnly: true
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "A satiny white cap with no scales or warts, notched gills, and no ring or bulb."
      fr: "Un chapeau blanc satiné, sans écailles ni verrues, des lames échancrées, ni anneau ni bulbe."
    reverseFeature:
      en: "A thick, usually grey cap, shortly decurrent gills and a heavy, sweetish smell."
      fr: "Un chapeau épais, d’ordinaire gris, des lames un peu décurrentes et une odeur lourde, douceâtre."
    isExpertOnly: true
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A thin, dry, finely scaly greyish cap, and notched white gills that yellow only with age."
      fr: "Un chapeau grisâtre mince, sec, méchuleux, et des lames blanches échancrées, ne jaunissant qu’avec l’âge."
    reverseFeature:
      en: "A thick, usually grey cap, shortly decurrent gills and a heavy, sweetish smell."
      fr: "Un chapeau épais, d’ordinaire gris, des lames un peu décurrentes et une odeur lourde, douceâtre."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, white]
  host-tree: [beech, spruce, oak, pine, birch, hornbeam, chestnut, larch, other-broadleaf]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [fruity, foul, mealy]
  stipe-color: [gray, white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white, yellow]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#857e74','#a09a90','#bcb7ad'], features: [inrolled] }
  hymenophore: { color: '#e9e0c6', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 8.5, width: 2.5, colors: ['#cdc7ba'], shape: club, fibrils: '#a8a194', mycelium: '#eeeae0' }
