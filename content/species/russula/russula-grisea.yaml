id: russula-grisea
edition: full
sciName: Russula grisea
authority: "(Pers.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Russula columbicolor, Russula leucospora, Russula palumbina]
commonNames:
  en: [False charcoal burner]
  fr: [Russule grise, Russule gorge de pigeon]
  it: []
  de: [Grauvioletter Tauben-Täubling, Grauvioletter Täubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 728
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked. It is hard to tell from its close relatives, and greenish caps must be checked against the Death Cap."
  fr: "Comestible cuite. Elle se distingue mal de ses proches, et les chapeaux verdâtres imposent d’écarter l’amanite phalloïde."
description:
  en: >-
    The cap, 5 to 11 cm wide, has the colours of a pigeon’s neck: steel grey shot with lilac and olive. Slug bites on it turn pinkish violet. The brittle gills become distinctly cream, and the white stem sometimes bears a lilac flush. It grows under beech and oak in summer. A microscope is needed to separate it from several close relatives.
  fr: >-
    Le chapeau, de 5 à 11 cm, est gorge-de-pigeon : gris acier nuancé de lilas et d’olive. Les morsures de limaces s’y colorent de rose violacé. Les lames, cassantes, deviennent franchement crème, et le pied blanc est parfois lavé de lilas. Elle pousse en été sous hêtres et chênes. Le microscope est nécessaire pour la séparer de plusieurs espèces voisines.
summary:
  en: ["Grey cap shot with lilac and olive", "Brittle cream gills", "Slug bites turn pinkish"]
  fr: ["Chapeau gris nuancé de lilas et d’olive", "Lames crème cassantes", "Morsures teintées de rose"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "Free white gills, a fibrous stem, a sac at the base and usually a ring."
      fr: "Des lames blanches libres, un pied fibreux, une volve et en général un anneau."
    reverseFeature:
      en: "Cream gills and a chalky stem with no ring or sac."
      fr: "Des lames crème et un pied crayeux, sans anneau ni volve."
traits:
  hymenophore: [gills]
  cap-color: [gray, purple, olive, blue]
  host-tree: [beech, oak, hornbeam]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, purple]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow, white]
  smell: [mild]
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
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#787c66', '#767080', '#8e8494'] }
  hymenophore: { color: '#ece0ba', attachment: adnate, hasEqualGills: true }
  stipe: { height: 6, width: 2, colors: ['#f0ece0'] }
