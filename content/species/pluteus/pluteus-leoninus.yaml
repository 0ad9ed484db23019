id: pluteus-leoninus
edition: full
sciName: Pluteus leoninus
authority: "(Schaeff.) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus luteomarginatus, Pluteus sororiatus]
commonNames:
  en: [Lion Shield]
  fr: ["Plutée couleur de lion", "Plutée jaune de lion"]
  it: []
  de: [Löwengelber Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1254
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one consulted source calls it edible, which is not enough to recommend it."
  fr: "Une seule des sources consultées le dit comestible, ce qui ne suffit pas à le recommander."
description:
  en: "The golden-yellow cap, 3 to 6 cm across, is finely velvety, especially at the darker centre, and faintly lined at the edge when moist. The free gills turn from white to pink, sometimes with a yellow edge. The slender stem is whitish, flushed yellow below. It has almost no smell. It grows alone or in small groups on decaying oak, beech and other broadleaved wood."
  fr: "Chapeau de 3 à 6 cm, jaune d’or, finement velouté, surtout au centre plus foncé, un peu strié à la marge par temps humide. Lames libres, blanches puis roses, parfois bordées de jaune. Le pied, élancé, est blanchâtre, lavé de jaune en bas. Odeur presque nulle. Isolé ou en petits groupes sur le bois pourrissant de chênes, de hêtres et d’autres feuillus."
summary:
  en: ["Velvety golden cap", "Free pink gills", "On rotten wood"]
  fr: ["Chapeau velouté jaune d’or", "Lames libres roses", "Sur bois pourri"]
lookAlikes:
  - id: pluteus-chrysophaeus
    distinguishingFeature:
      en: "A smaller, smooth, mustard or greenish-yellow cap."
      fr: "Un chapeau plus petit, glabre, moutarde ou jaune verdâtre."
    reverseFeature:
      en: "A velvety, golden-yellow cap."
      fr: "Un chapeau velouté jaune d’or."
  - id: pluteus-aurantiorugosus
    distinguishingFeature:
      en: "A smooth, scarlet to orange cap."
      fr: "Un chapeau glabre, écarlate à orangé."
    reverseFeature:
      en: "A velvety, golden-yellow cap."
      fr: "Un chapeau velouté jaune d’or."
traits:
  hymenophore: [gills]
  cap-color: [yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.8, colors: ['#c89a24', '#e6c438'], features: [velvety] }
  hymenophore: { color: '#e4bea8', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 6.5, width: 0.55, colors: ['#f0ead4', '#e8d890'] }
