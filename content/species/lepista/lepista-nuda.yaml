id: lepista-nuda
edition: full
sciName: Lepista nuda
authority: "(Bull.) Cooke"
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia nuda, Gyrophila nuda, Rhodopaxillus nudus, Tricholoma nudum]
commonNames:
  en: ["Wood Blewit"]
  fr: ["Pied bleu"]
  it: ["Agarico violetto"]
  de: [Violetter Rötelritterling]
  es: ["Pie azul"]
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2361
fruitingMonths: [1, 9, 10, 11, 12]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Good when thoroughly cooked, but upsetting raw and not tolerated by everyone. Reject any with cobweb threads or rusty dust on the stem: those are webcaps."
  fr: "Bon comestible bien cuit, indigeste cru et parfois mal toléré. Rejetez tout exemplaire portant une cortine ou une poussière rouille sur le pied : c’est un cortinaire."
description:
  en: >-
    Violet throughout when young, it has a smooth, moist cap of 5 to 15 cm that browns from the centre. The crowded, notched gills fade from lilac to buff but never turn rusty. The stout stem is frosted with pale fibres and has no veil. Its scent is sweet and fruity, and the spore print pale pink. It forms rings in deep litter and compost, late in the year.
  fr: >-
    Entièrement violet dans sa jeunesse, il porte un chapeau lisse et gras de 5 à 15 cm, brunissant depuis le centre. Les lames, serrées et échancrées, passent du lilas au beige sans jamais rouiller. Pied robuste, givré de fibrilles pâles, sans cortine. Odeur douce et fruitée ; sporée rose pâle. En cercles dans la litière épaisse et le compost, en arrière-saison.
summary:
  en: ["Violet gills that never turn rusty", "Stout violet stem with no cobweb", "Sweet, fruity smell"]
  fr: ["Lames violettes ne rouillant jamais", "Pied violet robuste, sans cortine", "Odeur douce et fruitée"]
lookAlikes:
  - id: lepista-sordida
    distinguishingFeature:
      en: "A smaller, thinner cap and a slim stem, with little scent."
      fr: "Un chapeau plus petit, plus mince, un pied grêle et peu de parfum."
    reverseFeature:
      en: "A fleshy cap, a stout stem and a fruity scent."
      fr: "Un chapeau charnu, un pied robuste et un parfum fruité."
  - id: lepista-personata
    distinguishingFeature:
      en: "A beige cap and gills, with violet only on the stem."
      fr: "Un chapeau et des lames beiges, le violet limité au pied."
    reverseFeature:
      en: "Violet gills as well as a violet stem."
      fr: "Des lames violettes comme le pied."
  - id: lepista-glaucocana
    distinguishingFeature:
      en: "Very pale, greyish-lilac colours from the start, and an earthy smell."
      fr: "Des teintes gris lilacé très pâles dès le début et une odeur terreuse."
    reverseFeature:
      en: "Deep violet when young, with a fruity scent."
      fr: "Un violet soutenu dans la jeunesse et un parfum fruité."
  - id: mycena-pura
    distinguishingFeature:
      en: "A thin cap with a lined edge, a slender, hollow stem and a radish smell."
      fr: "Un chapeau mince à marge striée, un pied grêle et creux, une odeur de radis."
    reverseFeature:
      en: "A fleshy cap, a stout, solid stem and a fruity scent."
      fr: "Un chapeau charnu, un pied robuste et plein, un parfum fruité."
traits:
  hymenophore: [gills]
  cap-color: [purple, light-brown, dark-brown, blue]
  host-tree: [beech, oak, spruce, pine, birch, hornbeam, chestnut, larch, other-broadleaf, grassland]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [purple, pink, brown]
  gill-spacing: [crowded]
  smell: [fruity]
  stipe-color: [purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [purple, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [pink]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#8a6a54', '#92766e', '#9a86a2'], features: [inrolled] }
  hymenophore: { color: '#ab98b8', youngColor: '#9c86b4', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 2, colors: ['#a292b2'], shape: club, fibrils: '#d2c8de', mycelium: '#b8a4cc' }
  flesh: { color: '#cdbfd8' }
