id: hygrophorus-nemoreus
edition: full
sciName: Hygrophorus nemoreus
authority: "(Pers.) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: [Oak Woodwax]
  fr: [Hygrophore des bois]
  it: []
  de: [Wald-Schneckling, Hain-Schneckling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 454
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good, firm edible when cooked, though uncommon in many regions."
  fr: "Bon comestible à chair ferme, à cuire ; peu commun dans bien des régions."
description:
  en: "Unlike most woodwaxes, this one is dry. The fleshy cap, 4 to 10 cm across, is apricot to orange-tan, with very fine radial fibres and a low boss. Thick, spaced, cream to pale ochre gills run down the solid stem, which tapers below and is powdery at the top. It smells faintly of flour and grows under oak, chestnut and beech."
  fr: "À la différence de la plupart des hygrophores forestiers, celui-ci est sec. Le chapeau charnu, de 4 à 10 cm, abricot à fauve orangé, est très finement fibrilleux et un peu mamelonné. Les lames épaisses, espacées, crème à ocre pâle, descendent sur un pied plein, atténué en bas, poudré au sommet. Faible odeur de farine. Sous chênes, châtaigniers et hêtres."
summary:
  en: ["Dry apricot cap", "Spaced cream gills running down the stem", "Faint floury smell, under oak"]
  fr: ["Chapeau sec abricot", "Lames crème espacées, décurrentes", "Faible odeur de farine, sous chênes"]
lookAlikes:
  - id: cortinarius-orellanus
    distinguishingFeature:
      en: "Rust-orange gills that stop at a yellow stem, and rusty spores."
      fr: "Des lames rouille non décurrentes, un pied jaune et une sporée rouille."
    reverseFeature:
      en: "Cream gills running down the stem, and white spores."
      fr: "Des lames crème décurrentes et une sporée blanche."
  - id: omphalotus-olearius
    distinguishingFeature:
      en: "Crowded orange gills and orange flesh, tufted on wood."
      fr: "Des lames orange serrées et une chair orangée, en touffes sur bois."
    reverseFeature:
      en: "Spaced cream gills and pale flesh, on soil."
      fr: "Des lames crème espacées et une chair pâle, au sol."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "Dark scales at the cap centre and veil remains on the stem."
      fr: "Des mèches sombres au centre du chapeau et un pied à restes de voile."
    reverseFeature:
      en: "An apricot cap without scales and a tapering stem without veil."
      fr: "Un chapeau abricot sans mèches et un pied atténué sans voile."
    isExpertOnly: true
  - id: entoloma-sinuatum
    distinguishingFeature:
      en: "Notched gills, yellow and then salmon, and pink spores; both smell of flour."
      fr: "Des lames échancrées, jaunes puis saumon, et une sporée rose ; les deux sentent la farine."
    reverseFeature:
      en: "An apricot cap, gills running down the stem, and white spores."
      fr: "Un chapeau abricot, des lames décurrentes et une sporée blanche."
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
  cap-color: [orange, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color: [white]
  cap-surface: [dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, orange]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white, yellow, orange]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10]
  stipe-surface: [smooth, scaly]
  smell: [mealy, mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7.5, colors: ['#c47c44', '#d49860', '#e0b888'], fibrils: '#bc7844' }
  hymenophore: { color: '#ecdcb8', attachment: decurrent, spacing: distant }
  stipe: { height: 6.5, width: 1.4, colors: ['#eee4cc', '#e4cca4'], shape: tapering }
