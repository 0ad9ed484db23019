id: russula-aeruginea
edition: full
sciName: Russula aeruginea
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula graminicolor]
commonNames:
  en: [Green Brittlegill]
  fr: [Russule verdâtre, Russule vert-de-gris]
  it: []
  de: [Grasgrüner Birken-Täubling, Grasgrüner Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 588
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten cooked in northern Europe, but only one list consulted rates it edible. It upsets the stomach raw and resembles the Death Cap."
  fr: "Consommée cuite en Europe du Nord, mais une seule liste consultée la dit comestible. Indigeste crue, elle ressemble à l’amanite phalloïde."
description:
  en: >-
    The smooth, rather shiny cap, 5 to 10 cm across, is grass green to greyish olive, darker in the centre and often flecked with rust. Its brittle gills turn yellowish cream and fork near the stem. The white stem has no ring or sac and may be rust-spotted below. It is common with birch, sometimes spruce, on acid soil and grassy edges.
  fr: >-
    Le chapeau lisse, assez luisant, de 5 à 10 cm, est vert d’herbe à olive grisâtre, plus sombre au centre et souvent piqué de rouille. Les lames cassantes deviennent crème jaunâtre et fourchent près du pied. Celui-ci, blanc, sans anneau ni volve, se tache parfois de roux en bas. Commune sous bouleaux, parfois épicéas, sur sol acide et en lisière herbeuse.
summary:
  en: ["Smooth grass-green cap", "Brittle yellowish-cream gills", "Bare white stem, under birch"]
  fr: ["Chapeau lisse vert d’herbe", "Lames crème jaunâtre cassantes", "Pied blanc et nu, sous bouleaux"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [olive, gray]
  host-tree: [birch, spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow, white]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7.5, colors: ['#647848', '#94a878'], features: [viscid] }
  hymenophore: { color: '#ece2b8', attachment: adnate, hasEqualGills: true, spacing: crowded }
  stipe: { height: 6, width: 1.7, colors: ['#f0ece0'] }
