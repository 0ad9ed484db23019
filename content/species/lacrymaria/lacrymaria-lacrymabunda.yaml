id: lacrymaria-lacrymabunda
edition: full
sciName: Lacrymaria lacrymabunda
authority: "(Bull.) Pat."
family: Psathyrellaceae
order: Agaricales
synonyms: [Psathyrella lacrymabunda, Lacrymaria velutina, Psathyrella velutina]
commonNames:
  en: ["Weeping Widow"]
  fr: [Lacrymaire velouté, Psathyrelle veloutée, Psathyrelle pleureuse]
  it: []
  de: [Tränender Saumpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1727
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Sources disagree: some accept it cooked and very fresh, others reject it. It is bitterish and spoils quickly."
  fr: "Les sources divergent : certaines l’admettent cuit et très frais, d’autres le rejettent. Un peu amer, il s’altère vite."
description:
  en: >-
    The ochre-brown cap, 3 to 10 cm wide, is felted with woolly fibres and fringed with veil. The mottled, blackish gills have a white edge that weeps droplets in damp weather. The fibrous stem bears a cobwebby zone blackened by spores. It grows in groups on disturbed, grassy ground, by paths and in gardens, from spring to autumn.
  fr: >-
    Chapeau brun ocré de 3 à 10 cm, feutré de fibrilles laineuses et frangé de voile. Les lames, noirâtres et pommelées, ont une arête blanche qui pleure des gouttelettes par temps humide. Le pied fibrilleux porte une zone cortinale noircie par les spores. En groupes sur les sols herbeux remués, au bord des chemins et dans les jardins, du printemps à l’automne.
summary:
  en: ["Felted, fringed ochre cap", "Black gills weeping droplets", "Blackened veil zone on the stem"]
  fr: ["Chapeau ocre feutré et frangé", "Lames noires larmoyantes", "Zone cortinale noircie"]
lookAlikes:
  - id: agaricus-sylvaticus
    distinguishingFeature:
      en: "Free gills, a skin-like ring and reddening flesh."
      fr: "Des lames libres, un anneau membraneux et une chair rougissante."
    reverseFeature:
      en: "Attached, weeping gills and a cobwebby zone."
      fr: "Des lames adnées larmoyantes et une zone cortinale."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none, clear]
  volva: [none]
  cap-color: [light-brown, yellow, orange, dark-brown]
  host-tree: [grassland, beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [brown, white]
  cap-surface: [hairy, fibrous, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  gill-color: [black, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6, colors: ['#a4703a', '#bc945c'], fibrils: '#84582e', features: [fringed] }
  hymenophore: { color: '#44342e', attachment: adnate, spacing: crowded, spots: '#221c1a', edgeColor: '#6c5e54' }
  stipe: { height: 7.5, width: 0.8, colors: ['#e2d6be', '#b08c5e'], ring: zone, ringColor: '#342a28', fibrils: '#8e663e' }
  flesh: { color: '#c0a078' }
