id: russula-paludosa
edition: full
sciName: Russula paludosa
authority: "Britzelm."
family: Russulaceae
order: Russulales
synonyms: [Russula elatior]
commonNames:
  en: [Hintapink]
  fr: [Russule des marais, Russule palustre, Russule écarlate]
  it: []
  de: [Apfeltäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 142
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Good when cooked, but it shares its bogs and its colour with the toxic Sickener."
  fr: "Bonne une fois cuite, mais elle partage ses tourbières et sa couleur avec la russule émétique, toxique."
description:
  en: >-
    A tall, handsome brittlegill with a shiny cap 7 to 15 cm wide, red like a ripe apple and often more orange at the centre. The gills become butter yellow, sometimes red-edged near the rim. Its long, firm white stem is usually flushed pink on one side. It grows in damp, peaty pine and spruce forests, among bilberry and moss.
  fr: >-
    Grande et belle russule à chapeau brillant de 7 à 15 cm, rouge comme une pomme mûre, souvent plus orangé au centre. Les lames deviennent jaune beurre, parfois bordées de rouge vers la marge. Le pied, long, ferme et blanc, est d’ordinaire lavé de rose d’un côté. Elle pousse dans les pinèdes et pessières tourbeuses, parmi les myrtilles et les mousses.
summary:
  en: ["Large, shiny apple-red cap", "Butter-yellow gills", "Tall pink-flushed stem"]
  fr: ["Grand chapeau rouge pomme brillant", "Lames jaune beurre", "Long pied lavé de rose"]
lookAlikes:
  - id: amanita-muscaria
    distinguishingFeature:
      en: "Free white gills, a bulb ringed with warts and usually a ring; rain can wash the cap bare."
      fr: "Des lames blanches libres, un bulbe à bourrelets et en général un anneau ; la pluie peut dénuder le chapeau."
    reverseFeature:
      en: "Butter-yellow gills and a brittle stem with no ring or bulb."
      fr: "Des lames jaune beurre et un pied cassant, sans anneau ni bulbe."
traits:
  hymenophore: [gills]
  cap-color: [red, orange]
  host-tree: [pine, spruce]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [white, red]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 11, colors: ['#c85c34', '#c0342c'], features: [viscid] }
  hymenophore: { color: '#eee0ac', attachment: adnate, hasEqualGills: true }
  stipe: { height: 10, width: 2.5, colors: ['#f0ece0', '#ecc4bc'] }
