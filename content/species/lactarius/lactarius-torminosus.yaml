id: lactarius-torminosus
edition: full
sciName: Lactarius torminosus
authority: "(Schaeff.) Gray"
family: Russulaceae
order: Russulales
synonyms: [Agaricus torminosus]
commonNames:
  en: [Woolly Milkcap]
  fr: [Lactaire à toison, Lactaire à coliques, Lactaire aux coliques]
  it: []
  de: [Birken-Milchling, Birken-Reizker, Zottiger Birken-Milchling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 956
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes colic, vomiting and diarrhoea within about three hours. It is eaten in Finland and Russia only after lengthy boiling and salting."
  fr: "Provoque coliques, vomissements et diarrhées dans les trois heures environ. Il n’est consommé en Finlande et en Russie qu’après ébullition prolongée et salage."
description:
  en: >-
    The salmon-pink cap, 5 to 12 cm wide, is ringed with darker zones and its inrolled edge is thickly bearded with woolly hairs, which old caps can lose. Crowded pinkish-cream gills bleed a very acrid white milk that does not change colour. The pale stem soon hollows and may carry a few pits. It always grows with birch, in woods, heaths and parks, in late summer and autumn.
  fr: >-
    Le chapeau, de 5 à 12 cm, rose saumoné, est cerclé de zones plus foncées, et sa marge enroulée porte une épaisse toison laineuse, qui peut disparaître avec l’âge. Les lames serrées, crème rosé, laissent couler un lait blanc immuable, très âcre. Le pied pâle, vite creux, montre parfois quelques fossettes. Toujours lié aux bouleaux, il vient en fin d’été et en automne dans les bois, landes et parcs.
summary:
  en: ["Zoned salmon-pink cap", "Shaggy inrolled edge", "White milk, under birch"]
  fr: ["Chapeau rose saumoné zoné", "Marge enroulée laineuse", "Lait blanc, sous bouleaux"]
lookAlikes:
  - id: lactarius-deliciosus
    distinguishingFeature:
      en: "Carrot-orange milk and a hairless cap, under pine."
      fr: "Un lait orange carotte et un chapeau glabre, sous pins."
    reverseFeature:
      en: "White milk and a woolly edge."
      fr: "Un lait blanc et une marge laineuse."
  - id: lactarius-deterrimus
    distinguishingFeature:
      en: "Orange milk and green stains, under spruce."
      fr: "Un lait orange et des taches vertes, sous épicéas."
    reverseFeature:
      en: "White milk and a shaggy pink cap."
      fr: "Un lait blanc et un chapeau rose laineux."
  - id: lactarius-salmonicolor
    distinguishingFeature:
      en: "Orange milk and a smooth cap, under fir."
      fr: "Un lait orange et un chapeau lisse, sous sapins."
    reverseFeature:
      en: "White milk and a bearded edge, under birch."
      fr: "Un lait blanc et une marge barbue, sous bouleaux."
  - id: lactarius-porninsis
    distinguishingFeature:
      en: "A hairless orange cap, under larch."
      fr: "Un chapeau orange et glabre, sous mélèzes."
    reverseFeature:
      en: "A pink cap, woolly at the edge until old, under birch; both have white milk."
      fr: "Un chapeau rose, à marge laineuse sauf chez les vieux sujets, sous bouleaux ; les deux ont le lait blanc."
traits:
  hymenophore: [gills]
  cap-color: [pink, orange, red, light-brown]
  host-tree: [birch]
  cap-surface: [hairy, zoned, viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [white, red]
  stipe-width: [over-10]
  gill-color: [white, pink]
  spore-print: [white, yellow]
  smell: [mild, fruity, spicy]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth, pitted]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 9, colors: ['#d08c74', '#e4b4a0'], features: [hairy, inrolled], zones: '#bc6c58' }
  hymenophore: { color: '#eed8c0', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 5.5, width: 1.8, colors: ['#ecd4c4'] }
