id: clitocybe-phyllophila
edition: full
sciName: Clitocybe phyllophila
authority: "(Fr.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia phyllophila, Omphalia phyllophila, Clitocybe cerussata]
commonNames:
  en: [Frosty Funnel]
  fr: [Clitocybe cérusé, Clitocybe des feuilles, Clitocybe des feuillus]
  it: []
  de: [Bleiweißer Trichterling, Bleiweißer Firnistrichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1490
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Contains muscarine, which causes sweating, salivation, vomiting and a slow pulse within about 2 hours."
  fr: "Contient de la muscarine, responsable de sueurs, d’hypersalivation, de vomissements et d’un ralentissement du cœur dans les 2 heures environ."
description:
  en: >-
    This woodland funnel has a cap of 4 to 11 cm that looks painted with white lead, showing buff, watery marks as it ages. The crowded gills, white then pinkish cream, are broadly attached or only slightly decurrent. Its elastic stem is often bent at the woolly base, which binds the litter. Sweetish-smelling, it grows in troops or small tufts among fallen leaves and needles in autumn.
  fr: >-
    Clitocybe forestier au chapeau de 4 à 11 cm, comme passé à la céruse, marbré de beige aqueux avec l’âge. Lames serrées, blanches puis crème rosé, adnées ou peu décurrentes. Le pied, élastique, souvent coudé, agglomère la litière par sa base cotonneuse. Odeur douceâtre, aromatique. En troupes ou en petites touffes dans les feuilles mortes et les aiguilles, en automne.
summary:
  en: ["White, glazed cap with watery marks", "Crowded cream gills, hardly decurrent", "Woolly stem base binding leaf litter"]
  fr: ["Chapeau blanc glacé, à taches aqueuses", "Lames crème serrées, peu décurrentes", "Base cotonneuse agglomérant la litière"]
lookAlikes:
  - id: clitopilus-prunulus
    isExpertOnly: true
    distinguishingFeature:
      en: "A suede-like cap, fragile flesh smelling of dough, and deeply decurrent pink gills."
      fr: "Un chapeau suédé, une chair fragile à odeur de farine et des lames roses très décurrentes."
    reverseFeature:
      en: "A glazed cap, elastic flesh and barely decurrent gills; it too can have pinkish gills and smell of flour."
      fr: "Un chapeau glacé, une chair élastique, des lames peu décurrentes ; lui aussi peut avoir des lames rosées et sentir la farine."
  - id: aspropaxillus-giganteus
    distinguishingFeature:
      en: "A funnel of 15 to 40 cm on a short, thick stem, usually in grass."
      fr: "Un entonnoir de 15 à 40 cm sur un pied court et épais, surtout dans l’herbe."
    reverseFeature:
      en: "A frosted cap rarely over 11 cm and a slender stem, in leaf litter."
      fr: "Un chapeau givré dépassant rarement 11 cm et un pied mince, dans la litière."
    isExpertOnly: true
  - id: infundibulicybe-geotropa
    distinguishingFeature:
      en: "A tall, buff funnel with a central boss and deeply decurrent gills."
      fr: "Un haut entonnoir chamois, mamelonné, à lames très décurrentes."
    reverseFeature:
      en: "A frosted white, flattish cap and a short, thin stem."
      fr: "Un chapeau blanc givré, assez plat, et un pied court et mince."
    isExpertOnly: true
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "Notched gills and a satiny cap, often with pink or blue spots."
      fr: "Des lames échancrées et un chapeau satiné, souvent taché de rose ou de bleu."
    reverseFeature:
      en: "Gills with no notch, and a woolly base binding leaves."
      fr: "Des lames non échancrées et une base cotonneuse agglomérant les feuilles."
    isExpertOnly: true
  - id: clitocybe-odora
    distinguishingFeature:
      en: "A strong aniseed smell and blue-green tints; leave faded specimens."
      fr: "Une forte odeur d’anis et des tons bleu-vert ; délaissez les exemplaires décolorés."
    reverseFeature:
      en: "A frosted white cap with no green, and no clear aniseed smell."
      fr: "Un chapeau blanc givré, sans vert ni franche odeur d’anis."
  - id: lepista-irina
    distinguishingFeature:
      en: "A fleshy beige cap, notched gills and a flowery scent."
      fr: "Un chapeau beige charnu, des lames échancrées et un parfum floral."
    reverseFeature:
      en: "A thin cap with a white glaze, and gills with no notch."
      fr: "Un chapeau mince à glacis blanc et des lames non échancrées."
  - id: lepista-sordida
    distinguishingFeature:
      en: "Lilac tints in the gills and stem; leave faded specimens."
      fr: "Des tons lilas dans les lames et le pied ; délaissez les exemplaires décolorés."
    reverseFeature:
      en: "A frosted white cap and cream gills, with no lilac anywhere."
      fr: "Un chapeau blanc givré et des lames crème, sans aucune trace de lilas."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, spruce, pine, birch, hornbeam, chestnut, larch, other-broadleaf]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, pink, yellow]
  gill-spacing: [crowded]
  smell: [fruity, mild, spicy, foul, mealy]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached, decurrent]
  cap-shape: [convex, funnel, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white, pink, yellow]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 7.5, colors: ['#e6dece','#f1ede3'], mottle: '#d6c6ac', features: [wavy,inrolled] }
  hymenophore: { color: '#ede1cf', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 6, width: 0.9, colors: ['#e9e0ce'], shape: club, mycelium: '#f3f0e8' }
