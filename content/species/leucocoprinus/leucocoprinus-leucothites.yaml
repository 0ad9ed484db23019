id: leucocoprinus-leucothites
edition: full
sciName: Leucocoprinus leucothites
authority: "(Vittad.) Redhead"
family: Agaricaceae
order: Agaricales
synonyms: [Leucoagaricus leucothites, Lepiota carneifolia, Lepiota densifolia, Lepiota naucina, Lepiota pudica, Leucoagaricus carneifolius]
commonNames:
  en: ["White Dapperling"]
  fr: [Lépiote pudique, Lépiote pudique à lames roses]
  it: [Mazza di tamburo liscia]
  de: [Rosablättriger Egerlingsschirmpilz, Rosablättriger Egerlingsschirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 782
fruitingMonths: [8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Once eaten, it causes stomach upsets and is extremely easy to confuse with the deadly white amanitas."
  fr: "Autrefois consommée, elle provoque des troubles digestifs et se confond très facilement avec les amanites blanches mortelles."
description:
  en: "The smooth cap, 4 to 10 cm across, is white or slightly greyish and feels like kid leather. The free gills are white, turning faintly pink only with age. The hollow stem has a narrow ring that may come loose, and a club-shaped base with no sac. It can bruise yellow and turns brownish with age. The white flesh has little smell. It is common in lawns, meadows, gardens and on roadsides in autumn."
  fr: "Chapeau de 4 à 10 cm, lisse, blanc ou un peu grisâtre, doux comme une peau de chevreau. Les lames, libres et blanches, ne rosissent que tardivement. Le pied, creux, porte un anneau étroit, parfois mobile, et s’épaissit en massue, sans volve. Il peut jaunir au toucher et brunit avec l’âge. Chair blanche, presque inodore. Commune en automne dans les pelouses, les prés, les jardins et au bord des routes."
summary:
  en: ["Smooth white cap", "White gills, late turning pinkish", "Club-shaped base with no sac"]
  fr: ["Chapeau blanc et lisse", "Lames blanches tardivement rosées", "Base en massue sans volve"]
lookAlikes:
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Bright pink gills that turn chocolate."
      fr: "Des lames rose vif devenant chocolat."
    reverseFeature:
      en: "Gills that are white or barely pink, and white spores."
      fr: "Des lames blanches ou à peine rosées et une sporée blanche."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Gills that turn dark brown, and an aniseed smell."
      fr: "Des lames devenant brun foncé et une odeur d’anis."
    reverseFeature:
      en: "Gills that are white or barely pink, and white spores."
      fr: "Des lames blanches ou à peine rosées et une sporée blanche."
  - id: macrolepiota-excoriata
    isExpertOnly: true
    distinguishingFeature:
      en: "A buff cap skin that tears back from the edge."
      fr: "Une cuticule beige, excoriée à la marge."
    reverseFeature:
      en: "A smooth, unbroken white cap."
      fr: "Un chapeau blanc, lisse, non excorié."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "A smooth white cap with no scales or warts, and a narrow ring."
      fr: "Un chapeau blanc et lisse, sans écailles ni verrues, et un anneau étroit."
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A pointed brown nipple, and a tall, finely speckled stem with a movable ring."
      fr: "Un mamelon brun pointu et un long pied finement moucheté, à anneau mobile."
    reverseFeature:
      en: "A smooth white cap with no scales or warts, and a narrow ring."
      fr: "Un chapeau blanc et lisse, sans écailles ni verrues, et un anneau étroit."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, light-brown]
  host-tree: [grassland, other-broadleaf, oak, pine, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, pink]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white, pink]
  ring-type: [narrow, sliding, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#e6e0d0', '#f2efe6'] }
  hymenophore: { color: '#f0e6de', attachment: free, spacing: crowded }
  stipe: { height: 8, width: 1.1, colors: ['#f0ece0'], shape: club, ring: band }
