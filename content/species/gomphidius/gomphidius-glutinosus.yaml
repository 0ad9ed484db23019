id: gomphidius-glutinosus
edition: full
sciName: Gomphidius glutinosus
authority: "(Schaeff.) Fr."
family: Gomphidiaceae
order: Boletales
synonyms: [Leucogomphidius glutinosus]
commonNames:
  en: [Slimy Spike]
  fr: [Gomphide glutineux, Mufle de vache]
  it: []
  de: [Kuhmaul, Großer Schmierling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 716
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Good cooked, once the slimy skin has been peeled off. The flesh darkens in the pan."
  fr: "Bon comestible cuit, une fois ôtée la pellicule visqueuse. La chair noircit à la cuisson."
description:
  en: >-
    A thick layer of clear slime covers the grey-brown to violet-grey cap, 5 to 12 cm wide, and veils the young gills. These are thick, spaced and run down the stem, whitish and later sooty. The white stem has a slimy ring zone and a vivid chrome-yellow base. It grows in moss under spruce from summer to autumn, spotting black with age.
  fr: >-
    Un épais mucus transparent couvre le chapeau gris-brun à gris violacé, de 5 à 12 cm, et voile les jeunes lames. Celles-ci sont épaisses, espacées, décurrentes, blanchâtres puis fuligineuses. Le pied blanc montre un bourrelet glaireux et une base jaune de chrome. Dans la mousse sous les épicéas, en été et en automne ; il se tache de noir en vieillissant.
summary:
  en: ["Grey-brown cap under thick slime", "Greying gills running down the stem", "Chrome-yellow stem base"]
  fr: ["Chapeau gris-brun sous un épais mucus", "Lames décurrentes grisonnantes", "Base du pied jaune de chrome"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: gomphidius-maculatus
    distinguishingFeature:
      en: "A stem spotted wine red and reddening flesh, under larch."
      fr: "Un pied moucheté de vineux et une chair rougissante, sous mélèzes."
    reverseFeature:
      en: "A slimy ring zone and unchanging flesh, under spruce."
      fr: "Un bourrelet glaireux et une chair immuable, sous épicéas."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [gray, light-brown, dark-brown, purple]
  host-tree: [spruce]
  flesh-color: [white, yellow]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white, black]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#75605a', '#927e78'], spots: '#3c3434', features: [viscid] }
  hymenophore: { color: '#aaa49e', attachment: decurrent, spacing: distant }
  stipe: { height: 7.5, width: 1.8, colors: ['#eeeae0', '#e8e2d0', '#e2bf2c'], ring: zone, ringColor: '#4e4644', features: [viscid] }
  flesh: { color: '#eeeae0', baseColor: '#e6c22c' }
