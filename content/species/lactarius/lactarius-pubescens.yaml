id: lactarius-pubescens
edition: full
sciName: Lactarius pubescens
authority: "(Schrad.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus pubescens, Lactarius blumii, Lactarius groenlandicus]
commonNames:
  en: [Bearded Milkcap]
  fr: [Lactaire pubescent]
  it: []
  de: [Flaumiger Milchling, Blasser Birkenreizker]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 767
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Like the Woolly Milkcap, it causes colic, vomiting and diarrhoea within a few hours."
  fr: "Comme le lactaire à toison, il provoque coliques, vomissements et diarrhées en quelques heures."
description:
  en: >-
    A pale counterpart of the Woolly Milkcap, with a cream cap of 4 to 10 cm, faintly pink at the centre and without zones. The inrolled margin is fringed with short, soft hairs. The crowded gills are tinged salmon, and the short stem often has a rosy band at the top. Its white milk is very acrid. It accompanies birch on lawns, verges and waste ground.
  fr: >-
    Réplique pâle du lactaire à toison, à chapeau crème de 4 à 10 cm, à peine rosé au centre et dépourvu de zones. La marge enroulée est frangée de poils courts et doux. Les lames serrées ont un reflet saumoné, et le pied court est souvent cerclé de rose au sommet. Lait blanc très âcre. Il suit les bouleaux sur pelouses, talus et friches.
summary:
  en: ["Cream cap without zones", "Downy, bearded edge", "White milk, under birch"]
  fr: ["Chapeau crème non zoné", "Marge barbue et duveteuse", "Lait blanc, sous bouleaux"]
lookAlikes:
  - id: lactarius-torminosus
    distinguishingFeature:
      en: "A deeper pink cap with clear zones."
      fr: "Un chapeau d’un rose plus soutenu, nettement zoné."
    reverseFeature:
      en: "A cream cap with no zones."
      fr: "Un chapeau crème, sans zones."
traits:
  hymenophore: [gills]
  cap-color: [white, pink, yellow]
  host-tree: [birch]
  cap-surface: [hairy, dry, viscid]
  cap-diameter: [6-to-12, under-6]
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
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#e4c8ac', '#eee4d0'], features: [hairy, inrolled] }
  hymenophore: { color: '#eedcc4', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 4, width: 1.6, colors: ['#e8c8b8', '#eee4d4'] }
