id: cortinarius-laniger
edition: full
sciName: Cortinarius laniger
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Woolly webcap]
  fr: [Cortinaire couleur rouge-cannelle]
  it: []
  de: [Zimtroter Gürtelfuß, Zimtrötlicher Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 236
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "No list consulted says whether it can be eaten. Do not eat."
  fr: "Aucune liste consultée ne se prononce sur sa comestibilité. Ne pas consommer."
description:
  en: "Bright cinnamon-orange gills, vivid from the start, contrast with the abundant white veil of this stocky webcap. The dry, red-brown cap is 4 to 10 cm across and silky white at the edge when young. Woolly white belts and a ring zone wrap the club-shaped stem. It smells of radish and grows in mossy mountain forests of spruce and pine."
  fr: "Des lames cannelle orangé, vives dès le début, contrastent avec l’abondant voile blanc de ce cortinaire trapu. Le chapeau sec, brun-roux, de 4 à 10 cm, est soyeux et blanc à la marge dans la jeunesse. Des guirlandes laineuses et une zone annulaire enveloppent le pied en massue. Odeur de radis. Dans les pessières et pinèdes moussues de montagne."
summary:
  en: ["Bright cinnamon gills", "Woolly white belts on a stout stem", "Dry red-brown cap"]
  fr: ["Lames cannelle vif", "Pied trapu à guirlandes blanches laineuses", "Chapeau sec brun-roux"]
lookAlikes:
  - id: cortinarius-armillatus
    distinguishingFeature:
      en: "Brick-red belts, under birch."
      fr: "Des bracelets rouge brique, sous bouleaux."
    reverseFeature:
      en: "White belts, under conifers."
      fr: "Des guirlandes blanches, sous conifères."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, present, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, orange, red]
  host-tree: [spruce, pine]
  flesh-color: [brown, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [brown, orange]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [banded, scaly]
  smell: [radish, mild]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#a0603c', '#ac744c', '#c8a888'], fibrils: '#dcccb8' }
  hymenophore: { color: '#b8642c', attachment: notched }
  stipe: { height: 8, width: 1.8, colors: ['#dcccb8', '#c0a080'], shape: club, bands: '#f0ece0', ring: zone, ringColor: '#f0ece0' }
  flesh: { color: '#d4b898' }
