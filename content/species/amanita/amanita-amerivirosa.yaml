id: amanita-amerivirosa
edition: full
sciName: Amanita amerivirosa
authority: "Tulloss, L.V. Kudzma & M. Tulloss"
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [fongibase]
franceRecordCount: 168
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: deadly
edibilityNote:
  en: "A destroying angel: its amatoxins cause liver failure after a symptom-free delay of 6 to 24 hours. Call emergency services at once if any was eaten."
  fr: "Proche de l’amanite vireuse, elle provoque un syndrome phalloïdien après 6 à 24 heures sans symptôme. Appelez immédiatement les secours en cas d’ingestion."
description:
  en: "A white destroying angel described from North America and now recorded in France. It is often more robust than the European species, with a smooth cap that opens to a regular dome. The gills stay white, and the stem has a membranous skirt and a bulb inside a sac. It grows in summer and autumn, notably with oak and chestnut. Telling it from the other deadly white species takes a microscope or DNA."
  fr: "Amanite blanche décrite d’Amérique du Nord et désormais signalée en France. Souvent plus robuste que l’amanite vireuse, elle a un chapeau lisse qui s’ouvre en dôme régulier. Les lames restent blanches ; le pied porte un anneau membraneux et un bulbe logé dans une volve en sac. Été et automne, notamment sous chênes et châtaigniers. Seuls le microscope ou l’ADN la séparent des autres amanites blanches mortelles."
summary:
  en: ["Robust and all white", "Membranous skirt", "Bulb in a sac"]
  fr: ["Robuste et toute blanche", "Anneau membraneux", "Bulbe dans une volve en sac"]
lookAlikes:
  - id: amanita-virosa
    distinguishingFeature:
      en: "Usually a conical, lopsided cap, a shaggy stem and a torn ring; just as deadly."
      fr: "Un chapeau plutôt conique, asymétrique, un pied pelucheux, un anneau déchiré ; tout aussi mortelle."
    reverseFeature:
      en: "Usually a larger, more regular cap and a nearly smooth stem; just as deadly."
      fr: "Un chapeau souvent plus grand, plus régulier, et un pied presque lisse ; tout aussi mortelle."
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "Gills that darken to brown, and no sac."
      fr: "Des lames brunissantes et pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the bulb."
      fr: "Des lames restant blanches et un bulbe dans une volve en sac."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds and a bare bulb with no sac; a grooved ring does not rule out a deadly amanita."
      fr: "Des blessures vineuses et un bulbe nu, sans volve en sac ; un anneau strié n’exclut pas une amanite mortelle."
    reverseFeature:
      en: "White all over, never reddening, with a sac at the base."
      fr: "Une blancheur totale, sans rougissement, et une volve en sac."
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "Notched gills, and a stem with no ring, bulb or sac, often stained blue-green at the base."
      fr: "Des lames échancrées et un pied sans anneau, bulbe ni volve, souvent taché de bleu-vert à la base."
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
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Gills that darken to chocolate, a cogwheel under the ring and no sac."
      fr: "Des lames devenant chocolat, un anneau à roue dentée, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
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
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild, fruity, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#ede7d4', '#f2efe6'] }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 1.7, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: sac }
