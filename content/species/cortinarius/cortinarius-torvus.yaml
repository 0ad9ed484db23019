id: cortinarius-torvus
edition: full
sciName: Cortinarius torvus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius testaceofractus, Cortinarius torvovelatus]
commonNames:
  en: [Stocking Webcap]
  fr: [Cortinaire farouche, Cortinaire à odeur suave, Cortinaire odorant]
  it: []
  de: [Wohlriechender Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 955
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated by any list consulted. Do not eat."
  fr: "Il n’est classé par aucune des listes consultées. Ne pas consommer."
description:
  en: "A cream stocking of veil sheathes the swollen stem and flares into a membranous ring, above which the stem is violet. The dry, finely fibrous cap, 4 to 9 cm across, is greyish to reddish brown. Thick, widely spaced gills turn from purplish to rust. The flesh has a sweetish, fruity smell. It is common under beech and oak in autumn."
  fr: "Une armille crème chausse le pied renflé et s’évase en anneau membraneux, au-dessus duquel le pied est violeté. Le chapeau sec, finement fibrilleux, de 4 à 9 cm, est brun grisâtre à brun-roux. Les lames épaisses et espacées passent du violacé à la rouille. La chair dégage une odeur douceâtre et fruitée. Commun en automne sous hêtres et chênes."
summary:
  en: ["Stocking-like sheath ending in a ring", "Thick, widely spaced gills", "Sweetish smell"]
  fr: ["Armille terminée par un anneau", "Lames épaisses et espacées", "Odeur douceâtre"]
lookAlikes:
  - id: cortinarius-caperatus
    distinguishingFeature:
      en: "A wrinkled straw cap and crowded clay gills."
      fr: "Un chapeau paille ridé et des lames argile serrées."
    reverseFeature:
      en: "A brown cap and distant, purplish gills."
      fr: "Un chapeau brun et des lames violacées espacées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [present, cobweb]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, dark-brown, gray, purple]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color: [brown, white, purple]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, brown, purple]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, purple]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth, banded]
  smell: [fruity]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6.5, colors: ['#805c48', '#94745c', '#a8907c'], fibrils: '#bcac9c' }
  hymenophore: { color: '#805440', attachment: adnate, spacing: distant, youngColor: '#806078' }
  stipe: { height: 7.5, width: 1.4, colors: ['#ac9cb8', '#d8ccb4', '#d0c0a4'], shape: club, ring: sheath, ringColor: '#e4dcc8' }
  flesh: { color: '#c8b4a4' }
