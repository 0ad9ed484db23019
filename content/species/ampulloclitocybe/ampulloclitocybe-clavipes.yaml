id: ampulloclitocybe-clavipes
edition: full
sciName: Ampulloclitocybe clavipes
authority: "(Pers.) Redhead, Lutzoni, Moncalvo & Vilgalys"
family: Hygrophoraceae
order: Agaricales
synonyms: [Clitocybe clavipes]
commonNames:
  en: [Club Foot]
  fr: [Clitocybe à pied en massue]
  it: []
  de: [Keulenfüßiger Trichterling, Keulenfuß-Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 1151
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "With alcohol, even drunk days later, it causes flushing, palpitations and nausea within minutes (coprine-like syndrome)."
  fr: "Associé à l’alcool, même bu quelques jours après, il provoque en quelques minutes rougeurs, palpitations et nausées (syndrome de type coprinien)."
description:
  en: "The stem swells into a spongy, often waterlogged club that can be squeezed like a sponge. The soft, grey-brown cap, 4 to 8 cm across, is flat with a low boss and a paler edge. Creamy yellow gills run far down the stem. It has a sweetish, flowery smell and grows in the litter of conifers, birch and beech on acid soil."
  fr: "Le pied s’enfle en une massue molle, souvent gorgée d’eau, que l’on presse comme une éponge. Le chapeau gris-brun, de 4 à 8 cm, est plat, faiblement mamelonné, plus pâle au bord. Les lames crème jaunâtre sont longuement décurrentes. D’odeur douceâtre et florale, il pousse dans la litière des conifères, des bouleaux et des hêtres, sur sol acide."
summary:
  en: ["Spongy, club-shaped stem base", "Cream gills running down the stem", "Flat grey-brown cap"]
  fr: ["Base du pied en massue spongieuse", "Lames crème décurrentes", "Chapeau plat gris-brun"]
lookAlikes:
  - id: infundibulicybe-gibba
    distinguishingFeature:
      en: "A thin, pinkish-tan funnel on a slim stem."
      fr: "Un mince entonnoir beige rosé sur un pied grêle."
    reverseFeature:
      en: "A flat grey-brown cap and a swollen foot."
      fr: "Un chapeau plat gris-brun et un pied renflé."
    isExpertOnly: true
  - id: aspropaxillus-giganteus
    distinguishingFeature:
      en: "A huge cream funnel with crowded gills and a short, firm stem."
      fr: "Un énorme entonnoir crème à lames serrées, sur un pied court et ferme."
    reverseFeature:
      en: "A small grey-brown cap and a spongy club foot."
      fr: "Un petit chapeau gris-brun et un pied en massue spongieuse."
    isExpertOnly: true
  - id: clitocybe-odora
    distinguishingFeature:
      en: "Blue-green tints and a strong aniseed smell."
      fr: "Des teintes bleu-vert et une forte odeur d’anis."
    reverseFeature:
      en: "A grey-brown cap and a spongy club foot."
      fr: "Un chapeau gris-brun et un pied en massue spongieuse."
    isExpertOnly: true
  - id: infundibulicybe-geotropa
    distinguishingFeature:
      en: "A large buff funnel with a boss, on a tall, firm stem."
      fr: "Un grand entonnoir chamois mamelonné, sur un haut pied ferme."
    reverseFeature:
      en: "A flat grey-brown cap and a soft, swollen foot."
      fr: "Un chapeau plat gris-brun et un pied mou, renflé."
    isExpertOnly: true
  - id: hygrophorus-marzuolus
    distinguishingFeature:
      en: "Thick, waxy, greying gills and a firm stem, in early spring."
      fr: "Des lames épaisses, cireuses, grisonnantes et un pied ferme, au premier printemps."
    reverseFeature:
      en: "Thin cream gills and a spongy club foot, in autumn."
      fr: "De minces lames crème et un pied en massue spongieuse, en automne."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [light-brown, gray, dark-brown, olive]
  host-tree: [spruce, pine, birch, beech, oak, larch]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, gray, white]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [white, yellow]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [fruity, mild, aniseed]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 6, colors: ['#74624c', '#8c7c64', '#b8ac94'] }
  hymenophore: { color: '#ece2bc', attachment: decurrent }
  stipe: { height: 6, width: 1.2, colors: ['#c4b69c', '#b0a084'], shape: club, mycelium: '#eeeadc' }
