id: clathrus-archeri
edition: full
sciName: Clathrus archeri
authority: "(Berk.) Dring"
family: Phallaceae
order: Phallales
synonyms: [Anthurus archeri, Lysurus archeri, Anthurus aseroeformis, Anthurus muellerianus]
commonNames:
  en: [Devil's Fingers, Octopus Stinkhorn, Seastar Stinkhorn]
  fr: ["Anthurus d’Archer", "Anthurus étoilé"]
  it: []
  de: [Tintenfischpilz, Krakenarmpilz, Krakenpilz]
  es: [Dedos del diablo]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1278
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Its stench of carrion rules it out as food."
  fr: "Son odeur de charogne exclut toute consommation."
description:
  en: >-
    From a whitish to pinkish, jelly-lined egg rise four to eight red arms, joined at the tips at first and then spread like a starfish 10 to 20 cm across. They are spongy, fragile and smeared with olive-black slime that stinks of rotten meat and draws flies. Introduced from Australasia, it grows in acid woods, meadows and wood chips in summer and autumn.
  fr: >-
    D’un œuf blanchâtre à rosé, doublé de gelée, sortent quatre à huit bras rouges, d’abord unis au sommet, puis étalés en étoile de mer sur 10 à 20 cm. Spongieux et fragiles, ils sont maculés d’une gléba noir olive dont l’odeur de viande pourrie attire les mouches. Introduit d’Australasie, il pousse dans les bois acides, les prés et sur les copeaux, en été et en automne.
summary:
  en: ["Red arms spread like a starfish", "Foul, dark slime", "Hatches from an egg"]
  fr: ["Bras rouges étalés en étoile de mer", "Gléba sombre et fétide", "Sort d’un œuf"]
lookAlikes:
  - id: clathrus-ruber
    distinguishingFeature:
      en: "A closed, rounded lattice."
      fr: "Un grillage arrondi et fermé."
    reverseFeature:
      en: "Free arms that spread outwards."
      fr: "Des bras libres qui s’étalent."
traits:
  hymenophore: [enclosed, smooth, pitted]
  cap-color: [red, pink, white]
  host-tree: [oak, beech, chestnut, spruce, grassland, pine]
  flesh-color: [orange-red, white]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, gelatinous, fleshy]
  growth-form: [stinkhorn, star]
morphology: { form: stinkhorn, shape: arms, height: 8, width: 14, color: '#cc3c34', eggColor: '#dccbbc' }
