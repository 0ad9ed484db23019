id: phallus-impudicus
edition: full
sciName: Phallus impudicus
authority: "L."
family: Phallaceae
order: Phallales
synonyms: [Ithyphallus impudicus, Phallus foetidus, Phallus volvatus, Phallus vulgaris]
commonNames:
  en: ["Stinkhorn"]
  fr: [Satyre puant, Morille du diable, Phallus impudique]
  it: []
  de: ["Gemeine Stinkmorchel", "Stinkmorchel"]
  es: [Falo hediondo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2607
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Repellent when mature. The core of the egg is eaten in some regions, but the egg can be confused with that of a deadly Amanita."
  fr: "Repoussant à maturité. Le cœur de l’œuf se mange dans certaines régions, mais l’œuf peut être confondu avec celui d’une amanite mortelle."
description:
  en: >-
    Usually smelt before it is seen. A heavy white egg, 4 to 6 cm across, with a layer of jelly under its skin and a cord at the base, sends up a spongy, hollow stem 10 to 20 cm tall within hours. The conical cap is covered in olive slime that reeks of carrion; flies strip it to a white honeycomb. It is common in woods and gardens in summer and autumn.
  fr: >-
    On le sent d’ordinaire avant de le voir. D’un œuf blanc et lourd de 4 à 6 cm, gélatineux sous la peau et muni d’un cordon, jaillit en quelques heures un pied spongieux et creux de 10 à 20 cm. Le chapeau conique porte une gléba olive à odeur de charogne ; les mouches n’en laissent que des alvéoles blanches. Il est commun dans les bois et les jardins, en été et en automne.
summary:
  en: ["Slimy olive cap on a spongy white stem", "Stench of carrion", "White egg with a jelly layer"]
  fr: ["Chapeau olive visqueux sur un pied blanc spongieux", "Odeur de charogne", "Œuf blanc à couche gélatineuse"]
lookAlikes:
  - id: morchella-esculenta
    distinguishingFeature:
      en: "A dry, tan, pitted head, with no egg at the base and no stench."
      fr: "Une tête alvéolée sèche et blonde, sans œuf à la base ni puanteur."
    reverseFeature:
      en: "A jelly-filled sac at the base and a foul smell."
      fr: "Un sac gélatineux à la base et une odeur fétide."
  - id: amanita-phalloides
    distinguishingFeature:
      en: "An egg with no jelly layer, showing a tiny cap and gills when cut."
      fr: "Un œuf sans couche gélatineuse, montrant un petit chapeau et des lames à la coupe."
    reverseFeature:
      en: "An egg with a thick jelly layer around an olive core."
      fr: "Un œuf à épaisse couche gélatineuse autour d’un cœur olive."
traits:
  hymenophore: [pitted, enclosed, smooth]
  cap-color: [olive, white]
  host-tree: [beech, oak, spruce, pine, hornbeam, chestnut, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, gelatinous, fleshy]
  growth-form: [stinkhorn, ball]
morphology: { form: stinkhorn, shape: capped, height: 17, width: 3, color: '#eee9da', eggColor: '#e6dcc4' }
