id: mycena-acicula
edition: full
sciName: Mycena acicula
authority: "(Schaeff.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: [Pruinomycena acicula, Trogia acicula]
commonNames:
  en: [Orange Bonnet]
  fr: [Mycène aiguille, Mycène rouge orange]
  it: []
  de: [Orangeroter Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 959
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Far too small to be eaten."
  fr: "Bien trop petite pour être consommée."
description:
  en: >-
    A spark of colour on the woodland floor: the bell-shaped cap is just 3 to 10 mm wide, vivid orange-red fading to yellow at the edge. Its pale yellow gills rise towards the stem and never run down it. The stem is a translucent lemon-yellow thread. It grows singly or a few together on twigs and bark fragments in damp broadleaf woods, from spring to autumn.
  fr: >-
    Une étincelle sur le sol forestier : son chapeau en cloche, de 3 à 10 mm seulement, est rouge orangé vif, plus jaune au bord. Les lames, jaune pâle, sont ascendantes, jamais décurrentes. Le pied est un fil translucide, jaune citron. Elle pousse isolée ou par quelques individus sur les brindilles et fragments d’écorce des bois de feuillus humides, du printemps à l’automne.
summary:
  en: ["Minute orange-red bell", "Thread-like yellow stem", "On twigs and debris"]
  fr: ["Minuscule cloche rouge orangé", "Pied jaune filiforme", "Sur brindilles et débris"]
traits:
  hymenophore: [gills]
  cap-color: [orange, red, yellow]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar]
  flesh-color-change: [none]
  flesh-color: [yellow, orange-red, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, white, orange]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 0.7, colors: ['#d4421c','#e67424','#eca83c'], features: [striate] }
  hymenophore: { color: '#f0dea0', attachment: notched, spacing: medium }
  stipe: { height: 3.5, width: 0.06, colors: ['#e8d058','#ece0a0'] }
  flesh: { color: '#ecc468' }
