id: lactarius-turpis
edition: full
sciName: Lactarius turpis
authority: "(Weinm.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus turpis]
commonNames:
  en: [Ugly Milkcap]
  fr: [Lactaire plombé]
  it: []
  de: [Olivbrauner Milchling, Mordschwamm]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1183
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Still salted and eaten in parts of eastern Europe, but it irritates the gut and contains necatorin, a mutagen that cooking does not fully remove."
  fr: "Encore consommé en saumure en Europe de l’Est, il irrite le tube digestif et contient de la nécatorine, mutagène que la cuisson n’élimine pas entièrement."
description:
  en: >-
    Easily missed among dead leaves, the sticky cap of 7 to 18 cm is dark olive to almost black, with a yellower, felted, inrolled rim. The crowded, dingy cream gills spot brown and yield plenty of acrid white milk. The short olive stem is often pitted. Ammonia turns every part violet. It is common with birch and spruce on acid soil.
  fr: >-
    Peu visible dans les feuilles mortes, le chapeau visqueux, de 7 à 18 cm, est olive sombre à presque noir, à marge enroulée, feutrée et plus jaune. Les lames serrées, crème sale, se tachent de brun et donnent un lait blanc, âcre, abondant. Pied court, olivâtre, souvent scrobiculé. L’ammoniaque le colore en violet. Commun sous bouleaux et épicéas, sur sol acide.
summary:
  en: ["Sticky blackish-olive cap", "Dingy gills spotting brown", "White milk, under birch or spruce"]
  fr: ["Chapeau visqueux olive noirâtre", "Lames sales tachées de brun", "Lait blanc, sous bouleaux ou épicéas"]
lookAlikes:
  - id: lactarius-blennius
    distinguishingFeature:
      en: "A paler grey-green cap with drop-like spots, under beech."
      fr: "Un chapeau gris-vert plus pâle, guttulé, sous hêtres."
    reverseFeature:
      en: "A blackish-olive cap with a felted rim."
      fr: "Un chapeau olive noirâtre à marge feutrée."
traits:
  hymenophore: [gills]
  cap-color: [olive, dark-brown, black]
  host-tree: [birch, spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [green, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow, brown]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 12, colors: ['#2c2a1c', '#48442a', '#7c7438'], features: [viscid, inrolled] }
  hymenophore: { color: '#d8cea0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded, spots: '#645030' }
  stipe: { height: 5, width: 2.4, colors: ['#7c784c', '#5c5836'] }
