id: collybia-tuberosa
edition: full
sciName: Collybia tuberosa
authority: "(Bull.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Agaricus tuberosus, Microcollybia tuberosa, Collybia picetorum, Marasmius sclerotipes]
commonNames:
  en: [Lentil Shanklet]
  fr: [Collybie à sclérote noir]
  it: []
  de: [Braunknolliger Sklerotienrübling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 295
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Too minute to be food, and rooted in putrefied mushrooms."
  fr: "Trop infime pour être un aliment, elle naît de champignons putréfiés."
description:
  en: >-
    Each slender, whitish stem sprouts from a shiny, red-brown tuber shaped like an apple pip. The cap is 0.3 to 1.5 cm wide, white with a faintly tan centre, flat or a little dimpled, with whitish, attached gills. It grows in crowds on the black, mummified remains of brittlegills and milkcaps, in conifer and broadleaved woods, from late summer to late autumn.
  fr: >-
    Chaque pied, grêle et blanchâtre, sort d’un sclérote luisant, brun-rouge, en forme de pépin de pomme. Chapeau de 0,3 à 1,5 cm, blanc à centre à peine ocré, plan ou un peu déprimé, à lames adnées blanchâtres. En colonies sur les restes noirs et momifiés de russules et de lactaires, sous conifères et feuillus, de la fin de l’été à la fin de l’automne.
summary:
  en: ["Tiny white cap", "Dark tuber like an apple pip", "On blackened brittlegills and milkcaps"]
  fr: ["Minuscule chapeau blanc", "Sclérote sombre en pépin de pomme", "Sur russules et lactaires noircis"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [spruce, pine, beech, oak, birch]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [crowded, distant]
  smell: [mild]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  gill-attachment: [attached]
  cap-shape: [convex, funnel]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [fungus, soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 1, colors: ['#dfceb4','#f0ece0'] }
  hymenophore: { color: '#efeadc', attachment: adnate }
  stipe: { height: 2.6, width: 0.1, colors: ['#ece5d4','#e0d0b6','#d6c0a2','#5e2e1e'], shape: bulb }
