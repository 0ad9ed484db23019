id: pluteus-phlebophorus
edition: full
sciName: Pluteus phlebophorus
authority: "(Ditmar) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Wrinkled Shield]
  fr: ["Plutée veiné"]
  it: []
  de: [Runzeliger Dachpilz, Netzaderiger Zwerg-Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 577
fruitingMonths: [5,6,7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates it; small brown mushrooms on wood include deadly species."
  fr: "Aucune source consultée ne l’évalue ; les petits champignons bruns lignicoles comptent des espèces mortelles."
description:
  en: "A network of raised veins spreads from the centre of the hazel to date-brown cap, which is 2 to 5 cm across and faintly lined at the edge. The free gills pass from white to pink. The smooth, silky stem is white to cream and has no ring. It grows on well-rotted broadleaved wood, especially beech and ash. Close relatives are separated under the microscope."
  fr: "Un réseau de veines saillantes s’étend depuis le centre du chapeau, de 2 à 5 cm, noisette à brun datte, un peu strié à la marge. Lames libres, blanches puis roses. Le pied, lisse et soyeux, blanc à crème, n’a pas d’anneau. Sur le bois très décomposé de feuillus, surtout de hêtres et de frênes. Les espèces voisines se séparent au microscope."
summary:
  en: ["Brown cap with raised veins", "Free pink gills", "Smooth white stem"]
  fr: ["Chapeau brun à veines saillantes", "Lames libres roses", "Pied blanc et lisse"]
lookAlikes:
  - id: pluteus-nanus
    distinguishingFeature:
      en: "A darker, sooty-looking cap and a greyish stem."
      fr: "Un chapeau plus sombre, comme poudré de suie, et un pied grisâtre."
    reverseFeature:
      en: "A warmer brown, strongly veined cap."
      fr: "Un chapeau d’un brun plus chaud, fortement veiné."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, other-broadleaf, poplar, alder, oak, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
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
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#5e4028', '#96704a'], features: [wrinkled, striate] }
  hymenophore: { color: '#e0baa6', attachment: free, spacing: crowded }
  stipe: { height: 4.8, width: 0.35, colors: ['#f0ebdc'] }
