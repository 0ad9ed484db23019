id: clathrus-ruber
edition: full
sciName: Clathrus ruber
authority: "P. Micheli ex Pers."
family: Phallaceae
order: Phallales
synonyms: [Clathrus cancellatus, Clathrus flavescens, Clathrus volvaceus]
commonNames:
  en: [Red Cage, Red Cage Stinkhorn, Basket stinkhorn]
  fr: [Clathre rouge, Cage grillagée, Clathre grillagé]
  it: [Cuore di strega]
  de: [Scharlachroter Gitterling, Gitterling, Roter Gitterpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 396
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Foul-smelling and not eaten."
  fr: "Nauséabond, il ne se mange pas."
description:
  en: >-
    A white egg, marked with a faint network, bursts to release a hollow, rounded lattice 6 to 12 cm tall. Its spongy, brittle bars are coral red to orange and coated on the inside with olive slime that smells of carrion. It collapses within a day or two. It grows in gardens, parks and open woods in Mediterranean and mild Atlantic regions, from spring to autumn.
  fr: >-
    Un œuf blanc, marqué d’un léger réseau, éclate et libère une cage arrondie et creuse, haute de 6 à 12 cm. Ses barreaux spongieux et fragiles, rouge corail à orangés, sont enduits à l’intérieur d’une gléba olive à odeur cadavérique. Il s’affaisse en un jour ou deux. Il pousse dans les jardins, les parcs et les bois clairs des régions méditerranéennes et atlantiques douces, du printemps à l’automne.
summary:
  en: ["Hollow red lattice", "Foul olive slime inside", "White egg at the base"]
  fr: ["Grillage rouge et creux", "Gléba olive fétide à l’intérieur", "Œuf blanc à la base"]
traits:
  hymenophore: [enclosed, smooth, pitted]
  cap-color: [red, orange, pink, white]
  host-tree: [oak, pine, other-broadleaf, grassland]
  flesh-color: [orange-red, white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, gelatinous, fleshy]
  growth-form: [stinkhorn]
morphology: { form: stinkhorn, shape: cage, height: 10, width: 8, color: '#d9543c', eggColor: '#e6dcc4' }
