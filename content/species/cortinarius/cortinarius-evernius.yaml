id: cortinarius-evernius
edition: full
sciName: Cortinarius evernius
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Silky webcap]
  fr: [Cortinaire abondant]
  it: []
  de: [Violettstieliger Rettich-Gürtelfuß, Rettich-Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 232
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "There is no edibility rating for this webcap. Do not eat."
  fr: "Ce cortinaire ne fait l’objet d’aucun classement alimentaire. Ne pas consommer."
description:
  en: "A long, tapering violet stem, banded with white veil, lifts the cap clear of the bog moss. The bell-shaped cap, 3 to 9 cm across, is purplish brown when wet and fades to pale ochre. The broad, distant gills turn from violet-brown to rust. It smells slightly of radish and inhabits wet conifer forests in the mountains and the north."
  fr: "Un long pied violet, atténué et guirlandé de blanc, hisse le chapeau au-dessus des sphaignes. Campanulé, large de 3 à 9 cm, celui-ci est brun pourpré par temps humide et pâlit jusqu’à l’ocre. Les lames larges et espacées passent du brun violacé à la rouille. Légère odeur de radis. Il habite les bois de conifères tourbeux, en montagne et dans le Nord."
summary:
  en: ["Long violet stem with white bands", "Purplish-brown cap that fades", "In boggy conifer woods"]
  fr: ["Long pied violet guirlandé de blanc", "Chapeau brun pourpré pâlissant", "Sous conifères tourbeux"]
lookAlikes:
  - id: cortinarius-torvus
    distinguishingFeature:
      en: "A swollen stem with a stocking-like ring, under broadleaved trees."
      fr: "Un pied renflé chaussé d’une armille, sous feuillus."
    reverseFeature:
      en: "A tapering violet stem, under conifers."
      fr: "Un pied violet atténué, sous conifères."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [dark-brown, light-brown, purple]
  host-tree: [spruce, pine, birch]
  flesh-color: [purple, brown]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [purple, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [brown, purple]
  gill-spacing: [distant]
  cap-shape: [bell, umbonate, convex]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 5.5, colors: ['#5c3c34', '#74504c', '#947468'], features: [hygrophanous] }
  hymenophore: { color: '#80584c', attachment: adnate, spacing: distant, youngColor: '#7c5c80' }
  stipe: { height: 12, width: 1.2, colors: ['#a894c4', '#8c74b4'], shape: tapering, bands: '#e0dae4', ring: cortina }
  flesh: { color: '#a08cb4' }
