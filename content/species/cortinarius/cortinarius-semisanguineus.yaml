id: cortinarius-semisanguineus
edition: full
sciName: Cortinarius semisanguineus
authority: "(Fr.) Gillet"
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe semisanguinea]
commonNames:
  en: [Surprise Webcap]
  fr: [Cortinaire à demi sanguin, Dermocybe semi-sanguin, Cortinaire semi-sanguin]
  it: []
  de: [Blutblättriger Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 714
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Rated poisonous: its anthraquinone pigments can upset the gut. It is gathered only for dyeing wool."
  fr: "Classé toxique : ses pigments anthraquinoniques peuvent irriter le tube digestif. On ne le récolte que pour teindre la laine."
description:
  en: "From above it is a plain ochre to olive-brown mushroom, with a dry, silky, often bossed cap of 2 to 7 cm. Turning it over reveals crowded, blood-red gills. The stem is pale ochre-yellow, sometimes with pinkish down at the base, and the flesh yellowish with a radish smell. It is common in autumn under pine, spruce and birch on poor, acid soils."
  fr: "Vu de dessus, c’est un banal champignon ocre à brun olivâtre, au chapeau sec, soyeux, souvent mamelonné, de 2 à 7 cm. Retourné, il révèle des lames serrées rouge sang. Pied jaune ocre pâle, parfois feutré de rosé à la base ; chair jaunâtre à odeur de radis. Commun en automne sous pins, épicéas et bouleaux, sur sol pauvre et acide."
summary:
  en: ["Blood-red gills", "Ochre-brown dry cap", "Pale yellowish stem"]
  fr: ["Lames rouge sang", "Chapeau sec brun ocré", "Pied jaunâtre pâle"]
lookAlikes:
  - id: cortinarius-purpureus
    distinguishingFeature:
      en: "A red-brown cap and red belts on the stem."
      fr: "Un chapeau brun-rouge et un pied chiné de rouge."
    reverseFeature:
      en: "An ochre cap and a plain yellowish stem."
      fr: "Un chapeau ocre et un pied jaunâtre uni."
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
  cap-color: [light-brown, yellow, olive, dark-brown]
  host-tree: [spruce, pine, birch]
  flesh-color: [yellow, brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [red, brown]
  gill-spacing: [crowded]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#8c6434', '#a88044', '#b89858'], fibrils: '#866034' }
  hymenophore: { color: '#8c2020', attachment: notched, spacing: crowded }
  stipe: { height: 6.5, width: 0.7, colors: ['#d8c078', '#c8a860'], mycelium: '#d8a088', ring: cortina }
  flesh: { color: '#d4bc78' }
