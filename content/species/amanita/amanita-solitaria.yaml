id: amanita-solitaria
edition: full
sciName: Amanita solitaria
authority: "(Bull.) Mérat"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita echinocephala, Aspidella solitaria]
commonNames:
  en: [Solitary Amanita]
  fr: [Amanite épineuse, Amanite à squames pointues]
  it: []
  de: [Stachelschuppiger Wulstling, Igel-Wulstling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 405
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Can cause kidney failure like Amanita proxima, beginning with vomiting several hours after the meal."
  fr: "Peut provoquer une insuffisance rénale comme Amanita proxima, annoncée par des vomissements plusieurs heures après le repas."
description:
  en: "Pointed, pyramid-shaped warts stud the ivory to greyish cap, 6 to 15 cm across. The gills are cream, often with a sea-green cast. The solid stem carries a thin membranous ring and swells into a rooting base circled by small upturned scales, with no sac. The smell is faint or unpleasant. It is an uncommon fungus of warm, dry, chalky woods, especially with oak and beech."
  fr: "Chapeau de 6 à 15 cm, ivoire à grisâtre, hérissé de verrues pyramidales et pointues. Lames crème, souvent à reflet glauque. Le pied, plein, porte un anneau mince et membraneux et se renfle en une base radicante, cerclée de petites écailles retroussées, sans volve en sac. Odeur faible ou désagréable. Espèce peu commune des bois calcaires chauds et secs, surtout sous chênes et hêtres."
summary:
  en: ["Pointed warts on a whitish cap", "Gills with a greenish cast", "Rooting, scaly bulb"]
  fr: ["Verrues pointues sur fond blanchâtre", "Lames à reflet glauque", "Bulbe radicant et écailleux"]
lookAlikes:
  - id: amanita-strobiliformis
    distinguishingFeature:
      en: "Broad felty plates and a creamy ring."
      fr: "De larges plaques feutrées et un anneau crémeux."
    reverseFeature:
      en: "Pointed warts and a thin, membranous ring."
      fr: "Des verrues pointues et un anneau mince, membraneux."
  - id: amanita-vittadinii
    distinguishingFeature:
      en: "A stem scaly all the way up to the ring, in open grassland."
      fr: "Un pied écailleux jusqu’à l’anneau, en pleine prairie."
    reverseFeature:
      en: "A bulbous stem scaly mainly at the base, near trees."
      fr: "Un pied bulbeux, écailleux surtout à la base, près des arbres."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "Pointed warts on a whitish cap, a scaly rooting bulb and usually a ring."
      fr: "Des verrues pointues sur fond blanchâtre, un bulbe radicant écailleux, ordinairement un anneau."
traits:
  hymenophore: [gills]
  cap-color: [white, gray, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [warty, scaly, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [rooting, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, olive, yellow]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild, foul, chemical]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#e0dac6', '#eeeadc'], scales: '#cdc5ae', scaleKind: erect }
  hymenophore: { color: '#e6e8d0', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 1.9, colors: ['#eeeadc'], shape: bulb, ring: skirt, volva: warts }
