id: aspropaxillus-giganteus
edition: full
sciName: Aspropaxillus giganteus
authority: "(Sowerby) Kühner & Maire"
family: Tricholomataceae
order: Agaricales
synonyms: [Leucopaxillus giganteus, Clitocybe gigantea, Aspropaxillus candidus, Clitocybe candida, Leucopaxillus candidus]
commonNames:
  en: [Giant Funnel]
  fr: ["Leucopaxille géant", "Clitocybe géant"]
  it: []
  de: [Riesen-Krempentrichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 142
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible young and thoroughly cooked, though it upsets some stomachs. Small specimens are easily confused with poisonous white funnels."
  fr: "Comestible jeune et bien cuit, quoique parfois mal toléré. Les petits exemplaires se confondent facilement avec les clitocybes blancs toxiques."
description:
  en: >-
    The ivory cap reaches 15 to 40 cm across, flat and inrolled at first, then a wide funnel with no central boss and an often grooved edge. Very crowded cream gills, some forked, run down a stem that is short and thick for its size. The white flesh smells faintly pleasant. It forms huge rings in pastures, roadsides and clearings, especially in upland areas.
  fr: >-
    Le chapeau ivoire atteint 15 à 40 cm ; d’abord plan et enroulé, il se creuse en large entonnoir sans mamelon, à marge souvent cannelée. Lames crème très serrées, parfois fourchues, décurrentes sur un pied proportionnellement court et épais. Chair blanche à odeur faible, agréable. Il forme d’immenses ronds dans les pâturages, les clairières et au bord des routes, surtout en montagne.
summary:
  en: ["Huge ivory funnel with no boss", "Short, thick stem", "Large rings in grass"]
  fr: ["Immense entonnoir ivoire sans mamelon", "Pied court et épais", "Grands ronds dans l’herbe"]
lookAlikes:
  - id: infundibulicybe-geotropa
    distinguishingFeature:
      en: "A tall stem and a buff cap with a central boss."
      fr: "Un pied élancé et un chapeau chamois mamelonné."
    reverseFeature:
      en: "A squat stem and a wider, ivory cap with no boss."
      fr: "Un pied trapu et un chapeau ivoire plus large, sans mamelon."
  - id: clitocybe-rivulosa
    distinguishingFeature:
      en: "A thin, frosted cap of about 6 cm at most, on a slender stem."
      fr: "Un chapeau mince et givré d’environ 6 cm au plus, sur un pied grêle."
    reverseFeature:
      en: "A fleshy funnel of 15 cm or more when grown, on a thick stem."
      fr: "Un entonnoir charnu d’au moins 15 cm à maturité, sur un pied épais."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [grassland, spruce, pine, beech, oak, other-broadleaf]
  cap-surface: [dry, cracked]
  cap-diameter: [over-12, 6-to-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mild, mealy, aniseed]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 26, colors: ['#dfd2b4','#eee7d4'], features: [inrolled,wavy] }
  hymenophore: { color: '#eadfc2', attachment: decurrent, spacing: crowded }
  stipe: { height: 7, width: 3.8, colors: ['#ece5d2'] }
