id: amanita-proxima
edition: full
sciName: Amanita proxima
authority: "Dumée"
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: ["Amanite à volve rousse"]
  it: []
  de: [Ockerscheidiger Eier-Wulstling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, uib-bolets]
franceRecordCount: 42
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes acute kidney failure: vomiting starts after about 2 to 24 hours or more, and kidney damage follows within days. It can require dialysis and be life-threatening, so hospital care is urgent."
  fr: "Provoque le syndrome proximien : troubles digestifs après 2 à 24 heures ou davantage, puis insuffisance rénale aiguë en quelques jours. Il peut imposer une dialyse et engager le pronostic vital : l’hospitalisation est urgente."
description:
  en: "The ivory cap, 5 to 12 cm across, is smooth and unlined, occasionally with a rusty patch of veil. Below the white to pinkish-cream gills hangs a membranous ring, on a slightly fleecy stem. The key feature is the ochre to rusty sac around the often rooting base, although its colour can be weak. It grows in autumn on Mediterranean limestone, under holm oak and pine."
  fr: "Chapeau de 5 à 12 cm, blanc ivoire, lisse, non strié, portant parfois un lambeau de voile roux. Sous les lames blanches à crème rosé pend un anneau membraneux ; le pied est un peu floconneux. Le caractère essentiel est la volve ocre à rousse, parfois pâle, qui engaine une base souvent radicante. En automne, sur calcaire, sous chênes verts et pins de la région méditerranéenne."
summary:
  en: ["Ivory cap", "Ochre to rusty sac", "Membranous ring"]
  fr: ["Chapeau ivoire", "Volve ocre à rousse", "Anneau membraneux"]
lookAlikes:
  - id: amanita-ovoidea
    distinguishingFeature:
      en: "A creamy ring that smears, and usually a paler sac; the two grow together."
      fr: "Un anneau crémeux et une volve souvent plus pâle ; les deux poussent ensemble."
    reverseFeature:
      en: "White gills, a membranous ring and a rusty ochre sac."
      fr: "Des lames blanches, un anneau membraneux et une volve ocre roux."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Gills that turn chocolate, and no sac."
      fr: "Des lames devenant chocolat et pas de volve."
    reverseFeature:
      en: "White gills, a membranous ring and a rusty ochre sac."
      fr: "Des lames blanches, un anneau membraneux et une volve ocre roux."
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Gills that end chocolate, and a tapering base with no sac."
      fr: "Des lames finissant chocolat et une base atténuée, sans volve."
    reverseFeature:
      en: "White to pinkish-cream gills that never darken, and a buried, rusty ochre sac."
      fr: "Des lames blanches à crème rosé, ne fonçant jamais, et une volve ocre roux, enterrée."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, pine, cistus]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [free, attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [sac]
  cap-shape: [convex, bell, funnel]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild, foul, fishy]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#ebe2ca', '#f1ecde'] }
  hymenophore: { color: '#f1ebd8', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 1.7, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: sac, volvaColor: '#c48a4c' }
