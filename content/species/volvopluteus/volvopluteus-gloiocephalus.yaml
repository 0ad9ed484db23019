id: volvopluteus-gloiocephalus
edition: full
sciName: Volvopluteus gloiocephalus
authority: "(DC.) Vizzini, Contu & Justo"
family: Pluteaceae
order: Agaricales
synonyms: [Volvariella gloiocephala, Volvaria speciosa, Volvariella speciosa]
commonNames:
  en: [Stubble Rosegill, Common Rosegill]
  fr: [Volvaire gluante, Volvaire visqueuse]
  it: []
  de: [Großer Scheidling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 797
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Some people eat it, but it is mediocre, sources disagree, and young ones with white gills are nearly identical to deadly amanitas. Leave it."
  fr: "Parfois consommée, mais médiocre et diversement jugée ; les jeunes, à lames blanches, sont presque identiques aux amanites mortelles. À délaisser."
description:
  en: "The cap, 6 to 14 cm across, is white to olive-grey, slimy when wet and shiny when dry. The free gills begin white and turn salmon pink. The tall stem never has a ring and rises from a whitish sac. The flesh smells of radish. It grows on enriched ground such as stubble fields, gardens, compost, straw and wood chips, from spring to early winter."
  fr: "Chapeau de 6 à 14 cm, blanc à gris olivâtre, visqueux par temps humide, luisant au sec. Les lames, libres, d’abord blanches, deviennent rose saumon. Le pied, élancé, toujours dépourvu d’anneau, sort d’une volve blanchâtre. Odeur de radis. Elle pousse sur les sols enrichis, chaumes, jardins, compost, paille et copeaux, du printemps au début de l’hiver."
summary:
  en: ["Slimy white or grey cap", "Gills turning pink", "Sac but no ring"]
  fr: ["Chapeau visqueux blanc ou gris", "Lames rosissantes", "Volve, mais pas d’anneau"]
traits:
  hymenophore: [gills]
  cap-color: [white, gray, olive, light-brown]
  host-tree: [grassland, other-broadleaf, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil, wood, dung]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild, foul]
  spore-print: [pink, brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 10, colors: ['#a8a490', '#dedace'], features: [viscid] }
  hymenophore: { color: '#dcb09c', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 1.4, colors: ['#f0ece0'], shape: club, volva: sac }
