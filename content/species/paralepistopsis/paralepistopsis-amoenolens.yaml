id: paralepistopsis-amoenolens
edition: full
sciName: Paralepistopsis amoenolens
authority: "(Malençon) Vizzini"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe amoenolens]
commonNames:
  en: ["Paralysis Funnel"]
  fr: ["Clitocybe à bonne odeur"]
  it: []
  de: [Parfümierter Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase]
franceRecordCount: 21
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Acromelic acid causes burning pain, redness and swelling of the hands and feet, starting a day to a week after the meal and lasting weeks or months."
  fr: "L’acide acromélique provoque une érythermalgie : mains et pieds rouges, gonflés et brûlants, un jour à une semaine après le repas, pendant des semaines ou des mois."
description:
  en: >-
    The matt cap, 3 to 8 cm wide, is beige to tawny, often with drop-like spots, flat then shallowly sunken with a long-inrolled edge. Crowded cream gills run down a short, pale stem. The strong scent recalls jasmine or ripe pear. This rare autumn species grows in conifer litter on limestone, notably in the Alps, central Italy, Spain and the cedar woods of Morocco.
  fr: >-
    Chapeau mat de 3 à 8 cm, beige à fauve, souvent guttulé, plan puis faiblement déprimé, à marge longtemps enroulée. Lames serrées, crème, décurrentes sur un pied court et pâle. Le parfum, puissant, évoque le jasmin ou la poire mûre. Rare et automnal, il vient dans la litière des conifères sur calcaire, notamment dans les Alpes, en Italie centrale, en Espagne et dans les cédraies marocaines.
summary:
  en: ["Strong scent of jasmine or pear", "Beige to tawny cap, only slightly sunken", "Under mountain conifers on limestone"]
  fr: ["Fort parfum de jasmin ou de poire", "Chapeau beige à fauve, peu déprimé", "Sous conifères de montagne, sur calcaire"]
lookAlikes:
  - id: lepista-flaccida
    distinguishingFeature:
      en: "A thinner, shinier, deeper funnel with a faint, sour smell; a microscope is needed to be certain."
      fr: "Un entonnoir plus mince, plus luisant et plus creux, à faible odeur acidulée ; seul le microscope tranche."
    reverseFeature:
      en: "A fleshier, matt cap and a strong flowery scent."
      fr: "Un chapeau plus charnu, mat, et un fort parfum floral."
  - id: infundibulicybe-gibba
    distinguishingFeature:
      en: "A thin, deep funnel with a small boss, white gills and a faint almond smell."
      fr: "Un entonnoir mince et profond, mamelonné, à lames blanches et faible odeur d’amande."
    reverseFeature:
      en: "A shallow, often spotted cap, cream gills and a heady scent."
      fr: "Un chapeau peu creusé, souvent guttulé, des lames crème et un parfum entêtant."
    isExpertOnly: true
  - id: infundibulicybe-geotropa
    distinguishingFeature:
      en: "A much taller stem and a deep funnel with a central boss."
      fr: "Un pied bien plus haut et un entonnoir profond, mamelonné."
    reverseFeature:
      en: "A short stem, a shallow cap and a jasmine scent."
      fr: "Un pied court, un chapeau peu creusé et un parfum de jasmin."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, orange, yellow, white]
  host-tree: [pine, spruce, larch]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [fruity, spicy]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, yellow, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6, colors: ['#bf8f5c','#d2ae80','#dfc6a0'], spots: '#b07c4c', features: [inrolled] }
  hymenophore: { color: '#e8d8b4', attachment: decurrent, spacing: crowded }
  stipe: { height: 4, width: 1.05, colors: ['#dfcaa8'], mycelium: '#eee8da' }
