id: cortinarius-cinnamomeus
edition: full
sciName: Cortinarius cinnamomeus
authority: "(L.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe cinnamomea]
commonNames:
  en: [Cinnamon Webcap]
  fr: [Cortinaire cannelle, Dermocybe à lames cannelle, Cortinaire à lames cannelle]
  it: []
  de: [Zimt-Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 578
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Rated poisonous for its anthraquinone pigments, and close in looks to the deadly webcaps."
  fr: "Classé toxique en raison de ses pigments anthraquinoniques, et d’aspect proche des cortinaires mortels."
description:
  en: "Bright orange young gills, later cinnamon, are the best clue to this small webcap. The dry, silky cap is 2 to 6 cm wide, yellow-brown to reddish brown and often bossed. The slender yellow stem carries thin brownish veil fibres, and the yellow flesh smells faintly of radish. It is frequent in autumn with conifers and birch on sandy, acid ground."
  fr: "Les jeunes lames orange vif, plus tard cannelle, sont le meilleur repère de ce petit cortinaire. Chapeau de 2 à 6 cm, sec, soyeux, brun-jaune à brun-roux, souvent mamelonné. Le pied, grêle et jaune, porte de fines fibrilles brunâtres ; la chair jaune sent un peu le radis. Fréquent en automne sous conifères et bouleaux, en terrain sableux et acide."
summary:
  en: ["Orange young gills", "Dry cinnamon-brown cap", "Slender yellow stem"]
  fr: ["Jeunes lames orange", "Chapeau sec brun cannelle", "Pied grêle et jaune"]
lookAlikes:
  - id: cortinarius-croceus
    distinguishingFeature:
      en: "Mustard to saffron-yellow young gills."
      fr: "De jeunes lames jaune moutarde à safran."
    reverseFeature:
      en: "Distinctly orange young gills."
      fr: "De jeunes lames franchement orange."
  - id: cortinarius-malicorius
    distinguishingFeature:
      en: "An orange veil on the cap edge, and olive flesh."
      fr: "Un voile orange à la marge et une chair olive."
    reverseFeature:
      en: "A brownish veil and yellow flesh."
      fr: "Un voile brunâtre et une chair jaune."
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "A pierced cap with greyish ridges down the stem."
      fr: "Un chapeau percé et des plis grisâtres décurrents."
    reverseFeature:
      en: "A domed cap with crowded, true orange gills."
      fr: "Un chapeau bombé à vraies lames orange, serrées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, orange, yellow, dark-brown]
  host-tree: [spruce, pine, birch]
  flesh-color: [yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [orange, brown, yellow]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4, colors: ['#8e562a', '#a87034', '#bc8c44'], fibrils: '#86522a' }
  hymenophore: { color: '#c4702a', attachment: notched, spacing: crowded, youngColor: '#dc8428' }
  stipe: { height: 6, width: 0.6, colors: ['#d8bc58', '#c4a048'], fibrils: '#9c7038', ring: cortina }
  flesh: { color: '#d8c060' }
