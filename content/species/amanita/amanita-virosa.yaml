id: amanita-virosa
edition: full
sciName: Amanita virosa
authority: "(Fr.) Bertill."
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Destroying Angel"]
  fr: [Amanite vireuse, Ange de la mort, Ange destructeur]
  it: []
  de: [Kegelhütiger Knollenblätterpilz, Spitzhütiger Knollenblätterpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 495
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "One specimen can kill. Its amatoxins survive cooking and attack the liver, with the first vomiting only after 6 to 24 hours: call emergency services without waiting."
  fr: "Un seul exemplaire peut tuer. Ses amatoxines résistent à la cuisson et détruisent le foie ; les vomissements ne surviennent qu’après 6 à 24 heures : appelez les secours sans attendre."
description:
  en: "White throughout, sometimes yellowing with age, with a conical, often lopsided cap of 5 to 10 cm that is slightly sticky in rain and seldom opens flat. The gills never darken. The long stem is shaggy, and its fragile ring is often torn, stuck to the cap edge or missing. A sac encloses the bulb. The smell turns sickly with age. It favours damp, acid woods of spruce, birch and beech in summer and autumn."
  fr: "Entièrement blanche, parfois jaunie avec l’âge, cette amanite a un chapeau de 5 à 10 cm, conique, souvent asymétrique, un peu visqueux par la pluie et rarement étalé. Les lames ne foncent jamais. Le pied, élancé et pelucheux, porte un anneau fragile, souvent déchiré, collé à la marge ou disparu. Bulbe enveloppé d’une volve en sac. Odeur vireuse avec l’âge. Bois humides et acides d’épicéas, de bouleaux et de hêtres, en été et en automne."
summary:
  en: ["All white, gills included", "Conical, lopsided cap", "Shaggy stem with a torn ring", "Sac at the base"]
  fr: ["Tout blanc, lames comprises", "Chapeau conique, asymétrique", "Pied pelucheux à anneau déchiré", "Volve en sac"]
lookAlikes:
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "Gills turning pinkish grey, then brown, an aniseed smell and no sac."
      fr: "Des lames gris rosé puis brunes, une odeur anisée, pas de volve."
    reverseFeature:
      en: "Gills that stay pure white, a shaggy stem and a sac at the base."
      fr: "Des lames toujours blanches, un pied pelucheux et une volve en sac."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Gills that end chocolate brown, and no sac."
      fr: "Des lames finalement chocolat et pas de volve."
    reverseFeature:
      en: "Gills that stay pure white, a shaggy stem and a sac at the base."
      fr: "Des lames toujours blanches, un pied pelucheux et une volve en sac."
  - id: agaricus-essettei
    distinguishingFeature:
      en: "Darkening gills and a bare, flattened bulb."
      fr: "Des lames qui foncent et un bulbe aplati, nu."
    reverseFeature:
      en: "Gills that stay pure white, a shaggy stem and a sac at the base."
      fr: "Des lames toujours blanches, un pied pelucheux et une volve en sac."
  - id: leucocoprinus-leucothites
    distinguishingFeature:
      en: "A smooth stem with a club-shaped base and no sac."
      fr: "Un pied lisse, en massue, sans volve."
    reverseFeature:
      en: "Gills that stay pure white, a shaggy stem and a sac at the base."
      fr: "Des lames toujours blanches, un pied pelucheux et une volve en sac."
  - id: volvopluteus-gloiocephalus
    distinguishingFeature:
      en: "Pink mature gills and a smooth, ringless stem."
      fr: "Des lames roses à maturité et un pied lisse sans anneau."
    reverseFeature:
      en: "White gills at every age, and a shaggy stem."
      fr: "Des lames blanches à tout âge et un pied pelucheux."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "A spiny skin, and uniform flesh when halved."
      fr: "Une surface à aiguillons et une chair homogène à la coupe."
    reverseFeature:
      en: "The halved egg shows a developing cap and gills."
      fr: "L’œuf coupé montre l’ébauche du chapeau et des lames."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds and a bare bulb with no sac; a grooved ring does not rule out a deadly amanita."
      fr: "Des blessures vineuses et un bulbe nu, sans volve en sac ; un anneau strié n’exclut pas une amanite mortelle."
    reverseFeature:
      en: "A conical white cap, a shaggy stem and a sac at the base."
      fr: "Un chapeau blanc conique, un pied pelucheux et une volve en sac."
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "Notched gills, and a stem with no ring, bulb or sac, often stained blue-green at the base."
      fr: "Des lames échancrées et un pied sans anneau, bulbe ni volve, souvent taché de bleu-vert à la base."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: tricholoma-album
    distinguishingFeature:
      en: "A matt cap, notched gills, and no ring or sac."
      fr: "Un chapeau mat, des lames échancrées, ni anneau ni volve."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Pink, then chocolate gills, and no sac at the base."
      fr: "Des lames roses puis chocolat, et aucune volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [spruce, oak, beech, chestnut, hornbeam, birch, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac, rimmed-bulb]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild, fruity, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 7.5, colors: ['#ece5d0', '#f2efe6'], features: [viscid] }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 13, width: 1.3, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: sac, scales: '#e2ddcc' }
