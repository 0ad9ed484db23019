id: ganoderma-adspersum
edition: full
sciName: Ganoderma adspersum
authority: "(Schulzer) Donk"
family: Polyporaceae
order: Polyporales
synonyms: [Ganoderma australe, Ganoderma europaeum]
commonNames:
  en: [Southern bracket]
  fr: [Ganoderme épaissi, Ganoderme austral, Ganoderme d’Europe]
  it: []
  de: [Wulstiger Lackporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 490
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too woody to eat, and unrated in the lists consulted."
  fr: "Trop ligneux pour être mangé, et non évalué dans les listes consultées."
description:
  en: >-
    A massive, perennial bracket, 15 to 50 cm across, with a thick, very hard, dull brown crust and a swollen, cream margin. The white pores mark brown, and rusty spore dust coats everything nearby. The thick flesh is uniformly dark red-brown. It grows low on living oak, beech, lime and other trees, often in parks and streets. Spore size, under a microscope, confirms it.
  fr: >-
    Console vivace et massive, de 15 à 50 cm, à croûte épaisse, très dure, brun mat, et à marge crème en bourrelet. Les pores blancs se marquent de brun, et une poussière de spores rouille couvre les alentours. La chair épaisse est uniformément brun-rouge sombre. Il pousse au bas des chênes, hêtres, tilleuls et autres arbres vivants, souvent en ville. La taille des spores le confirme au microscope.
summary:
  en: ["Massive brown bracket with a thick margin", "Very hard, dull crust", "Dark red-brown flesh"]
  fr: ["Console brune massive, à marge épaisse", "Croûte mate, très dure", "Chair brun-rouge sombre"]
lookAlikes:
  - id: ganoderma-resinaceum
    distinguishingFeature:
      en: "A varnished, reddish crust and paler, softer flesh."
      fr: "Une croûte vernie, rougeâtre, et une chair plus pâle, plus tendre."
    reverseFeature:
      en: "A dull, hard crust and dark flesh."
      fr: "Une croûte mate et dure, une chair sombre."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [oak, beech, other-broadleaf]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [dry, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 30, thickness: 9, colors: ['#54382a', '#7c5234'], marginColor: '#e8dcc0', zones: 0.5, hymenophore: { kind: pores, color: '#ece6d2', tubeColor: '#644026', bruiseColor: '#5c3c24' }, flesh: { color: '#562e1e' } }
