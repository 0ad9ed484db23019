id: cortinarius-armillatus
edition: full
sciName: Cortinarius armillatus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Red Banded Webcap]
  fr: [Cortinaire à bracelets, Cortinaire armillé]
  it: []
  de: [Geschmückter Gürtelfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 384
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Once eaten, but now listed as poisonous because traces of the kidney toxin orellanine have been reported in it."
  fr: "Autrefois consommé, il est désormais classé toxique : des traces d’orellanine, toxique pour les reins, y ont été signalées."
description:
  en: "Several slanting, brick-red bracelets around a tall, pale, club-shaped stem make this webcap easy to name. The dry cap, 5 to 12 cm wide, is rusty orange-brown and finely fibrous, bell-shaped before it spreads. Broad gills darken from pale cinnamon to rust. It smells slightly of radish and accompanies birch on damp, acid ground from late summer."
  fr: "Plusieurs bracelets obliques rouge brique, sur un haut pied pâle en massue, signalent ce cortinaire. Le chapeau sec, de 5 à 12 cm, fauve roux et finement fibrilleux, est campanulé avant de s’étaler. Lames larges, cannelle pâle puis rouille. Légère odeur de radis. Il accompagne les bouleaux sur sol acide et humide, dès la fin de l’été."
summary:
  en: ["Brick-red bracelets on the stem", "Dry, rusty cap", "Under birch"]
  fr: ["Bracelets rouge brique sur le pied", "Chapeau sec, fauve roux", "Sous bouleaux"]
lookAlikes:
  - id: cortinarius-bulliardii
    distinguishingFeature:
      en: "A fiery red stem base and violet young gills."
      fr: "Une base du pied rouge feu et de jeunes lames violettes."
    reverseFeature:
      en: "Separate red belts on the stem, under birch."
      fr: "Des bracelets rouges distincts, sous bouleaux."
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
  cap-color: [orange, light-brown, red]
  host-tree: [birch]
  flesh-color: [brown, white]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [brown, white, red]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, yellow]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, bell, umbonate]
  stipe-width: [over-10]
  stipe-surface: [banded]
  smell: [radish, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#96502c', '#b06c3c', '#c08852'], fibrils: '#8e4c2a' }
  hymenophore: { color: '#a06a3c', attachment: notched, youngColor: '#c8a070' }
  stipe: { height: 12, width: 1.7, colors: ['#d8c4a8', '#c4a684'], shape: club, bands: '#b8482c', features: [belted], ring: cortina }
  flesh: { color: '#d4bc9c' }
