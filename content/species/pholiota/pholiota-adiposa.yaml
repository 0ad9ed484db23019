id: pholiota-adiposa
edition: full
sciName: Pholiota adiposa
authority: "(Batsch) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Pholiota aurivellus]
commonNames:
  en: []
  fr: [Pholiote adipeuse]
  it: []
  de: [Hochthronender Schüppling, Schleimiger Schüppling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 257
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A mushroom of this name is cultivated in Asia, but no list consulted rates the wild European one."
  fr: "Un champignon de ce nom est cultivé en Asie, mais aucune liste consultée n’évalue la forme sauvage européenne."
description:
  en: >-
    The golden cap, 5 to 15 cm wide, is thickly slimy, with flat rusty scales that can slide off in rain. The gills turn from pale yellow to rust brown. The yellow stem is scaly below a fleeting ring zone. It grows in tufts on living or fallen beech and other broadleaf trees, often from wounds high up. Its close relatives are separated by spore size.
  fr: >-
    Chapeau jaune d’or de 5 à 15 cm, très visqueux, à écailles rousses apprimées que la pluie peut entraîner. Lames jaune pâle puis brun rouille. Pied jaune, écailleux sous une zone annulaire fugace. En touffes sur hêtres et autres feuillus, vivants ou tombés, souvent en hauteur sur les blessures. Ses proches voisines s’en séparent par la taille des spores.
summary:
  en: ["Slimy golden cap with rusty scales", "Scaly yellow stem", "Tufts on broadleaf trunks"]
  fr: ["Chapeau doré visqueux à écailles rousses", "Pied jaune écailleux", "Touffes sur troncs de feuillus"]
lookAlikes:
  - id: pholiota-flammans
    distinguishingFeature:
      en: "A dry orange cap with sulphur-yellow scales, on conifers."
      fr: "Un chapeau orangé sec à écailles jaune soufre, sur conifères."
    reverseFeature:
      en: "A slimy cap with scales darker than the ground."
      fr: "Un chapeau visqueux à écailles plus sombres que le fond."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange, light-brown]
  host-tree: [beech, other-broadleaf, poplar, birch, alder, spruce]
  flesh-color: [yellow, white]
  cap-surface: [viscid, scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [cobweb, present, absent]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
  spore-print: [brown]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#cf922a', '#e0b83e'], scales: '#8e4c1e', scaleKind: coarse, features: [viscid] }
  hymenophore: { color: '#b8924a', attachment: adnate, spacing: crowded }
  stipe: { height: 9, width: 1.4, colors: ['#e6d27c', '#c89a42', '#96602a'], ring: zone, scales: '#9c5c26' }
  flesh: { color: '#eadc9a' }
