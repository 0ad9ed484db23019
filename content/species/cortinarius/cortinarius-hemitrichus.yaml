id: cortinarius-hemitrichus
edition: full
sciName: Cortinarius hemitrichus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius fusisemen]
commonNames:
  en: [Frosty Webcap]
  fr: [Cortinaire à flocons blancs]
  it: []
  de: [Weißflockiger Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1117
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Rated inedible, and too small and too easily confused to be of use."
  fr: "Classé non comestible, trop petit et trop facile à confondre pour avoir un intérêt."
description:
  en: "Minute white, curly fibres frost the grey-brown cap, which is 2 to 5 cm across, bossed, and darker when wet. The gills are pale greyish before turning cinnamon. White, fleecy veil covers the lower stem and often forms a ring zone. It has no particular smell and is a faithful companion of birch, on heaths and in damp woods and gardens."
  fr: "De minuscules fibrilles blanches et frisées givrent le chapeau gris-brun, mamelonné, de 2 à 5 cm, plus foncé par temps humide. Les lames sont grisâtre pâle avant de devenir cannelle. Un voile blanc floconneux couvre le bas du pied et dessine souvent une zone annulaire. Sans odeur particulière, c’est un fidèle compagnon du bouleau, dans les landes, les bois frais et les jardins."
summary:
  en: ["Cap frosted with white fibres", "Fleecy white belts on the stem", "Odourless, under birch"]
  fr: ["Chapeau givré de fibrilles blanches", "Pied à bracelets blancs floconneux", "Inodore, sous bouleaux"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent, present]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [birch]
  flesh-color: [brown]
  cap-surface: [scaly, hairy, fibrous]
  cap-diameter: [under-6]
  stipe-color: [brown, white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [brown, gray]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell, convex]
  stipe-width: [3-to-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.5, colors: ['#54443a', '#746252', '#948470'], scales: '#e8e2d8' }
  hymenophore: { color: '#9c7c58', attachment: adnate, spacing: crowded, youngColor: '#b4a898' }
  stipe: { height: 5.5, width: 0.5, colors: ['#b8ac9c', '#94806c'], bands: '#ece8e0', ring: cortina }
  flesh: { color: '#9c8870' }
