id: mycena-pura
edition: full
sciName: Mycena pura
authority: "(Pers.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena pseudopura, Poromycena pseudopura]
commonNames:
  en: [Lilac Bonnet]
  fr: ["Mycène pure"]
  it: []
  de: [Rettich-Helmling]
  es: [Micena pura]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 4506
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Poisonous: linked to stomach upset and muscarine-like sweating, usually within two hours."
  fr: "Toxique : responsable de troubles digestifs et de sueurs de type muscarinien, en général dans les deux heures."
description:
  en: >-
    A very variable bonnet, usually lilac but also pink, blue-grey, yellowish or white. The cap, 2 to 5 cm across, soon flattens, is lined at the edge when moist and fades as it dries. The broad, pale gills are joined by cross-veins, and the smooth, hollow stem breaks easily. A strong smell of radish marks every colour form. It is common in broadleaf and conifer litter, mainly in autumn.
  fr: >-
    Mycène très variable, d’ordinaire lilas, mais aussi rose, gris-bleu, jaunâtre ou blanche. Le chapeau, de 2 à 5 cm, vite étalé, strié par temps humide, pâlit en séchant. Lames larges, pâles, interveinées ; pied lisse, creux et cassant. Toutes les formes dégagent une forte odeur de radis. Elle abonde dans la litière des feuillus comme des conifères, surtout en automne.
summary:
  en: ["Lilac cap with a lined edge", "Gills paler than the cap", "Strong smell of radish"]
  fr: ["Chapeau lilas à marge striée", "Lames plus pâles que le chapeau", "Forte odeur de radis"]
lookAlikes:
  - id: laccaria-amethystina
    distinguishingFeature:
      en: "Thick, widely spaced, deep violet gills, a tough fibrous stem and no radish smell."
      fr: "Des lames épaisses, espacées, violet foncé, un pied fibreux tenace, sans odeur de radis."
    reverseFeature:
      en: "Whitish to pale lilac gills, a smooth fragile stem and a radish smell."
      fr: "Des lames blanchâtres à lilas pâle, un pied lisse et fragile, une odeur de radis."
  - id: lepista-sordida
    distinguishingFeature:
      en: "Crowded gills, a fibrous, usually solid stem and a pinkish spore print."
      fr: "Des lames serrées, un pied fibreux, le plus souvent plein, et une sporée rosâtre."
    reverseFeature:
      en: "A hollow, brittle stem, a radish smell and a white spore print."
      fr: "Un pied creux et cassant, une odeur de radis et une sporée blanche."
  - id: mycena-rosea
    distinguishingFeature:
      en: "A larger, clear pink cap on a whitish, club-shaped stem."
      fr: "Un chapeau plus grand, rose franc, sur un pied blanchâtre en massue."
    reverseFeature:
      en: "A usually lilac cap and a stem of much the same colour."
      fr: "Un chapeau d’ordinaire lilas et un pied presque concolore."
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, gray, white, blue, yellow, light-brown]
  host-tree: [beech, oak, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine, larch, grassland]
  flesh-color-change: [none]
  flesh-color: [white, purple, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [purple, red, gray, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [white, purple, pink, gray]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.8, colors: ['#b49aa8','#a98aab','#c7b2c6'], features: [striate, hygrophanous] }
  hymenophore: { color: '#ddd2dc', attachment: notched, spacing: medium }
  stipe: { height: 6, width: 0.5, colors: ['#b59cb4','#9d8098'], mycelium: '#eee8de' }
  flesh: { color: '#ddd0da' }
