id: hygrophorus-limacinus
edition: full
sciName: Hygrophorus limacinus
authority: "(Scop.) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus latitabundus]
commonNames:
  en: [Ebony woodwax]
  fr: [Hygrophore limace, Hygrophore gluant, Baveux]
  it: []
  de: [Großer Kiefern-Schneckling]
  es: [Llanega negra]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 150
fruitingMonths: [10, 11, 12]
edibility: edible
edibilityNote:
  en: "Highly valued in Catalonia and southern France. Remove the slime and cook it."
  fr: "Très apprécié en Catalogne et dans le Midi. Ôtez le mucus et faites-le cuire."
description:
  en: "A thick coat of slime covers this massive woodwax, widely known as Hygrophorus latitabundus. The cap, 6 to 15 cm across, is grey-brown to olive-brown with a darker boss. White, waxy gills run down a thick, spindle-shaped stem, glutinous and mottled brown below a dry white top. The flesh is firm and white. It grows under pines on limestone in late autumn."
  fr: "Une épaisse couche de mucus enrobe cet hygrophore massif, souvent nommé Hygrophorus latitabundus. Le chapeau, de 6 à 15 cm, est gris-brun à brun olivâtre, à mamelon plus sombre. Les lames blanches et cireuses descendent sur un gros pied fusiforme, glutineux et chiné de brun sous un sommet blanc et sec. Chair ferme, blanche. Sous les pins, sur calcaire, en fin d’automne."
summary:
  en: ["Large, very slimy grey-brown cap", "Thick, slimy, mottled stem", "Under pines on limestone"]
  fr: ["Grand chapeau gris-brun très visqueux", "Gros pied visqueux chiné", "Sous les pins, sur calcaire"]
lookAlikes:
  - id: hygrophorus-glutinifer
    distinguishingFeature:
      en: "A slimmer build, under oak or beech."
      fr: "Un port plus élancé, sous chênes ou hêtres."
    reverseFeature:
      en: "A massive stem, under pines."
      fr: "Un pied massif, sous les pins."
  - id: tricholoma-pardinum
    distinguishingFeature:
      en: "A dry, scaly cap, notched gills and a floury smell."
      fr: "Un chapeau sec écailleux, des lames échancrées et une odeur de farine."
    reverseFeature:
      en: "A slimy cap and stem, and gills running down."
      fr: "Un chapeau et un pied visqueux, des lames décurrentes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [dark-brown, gray, light-brown, olive]
  host-tree: [pine]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, brown]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 10.5, colors: ['#4c4232', '#70644c', '#988e78'], features: [viscid] }
  hymenophore: { color: '#f0ecdc', attachment: subdecurrent, spacing: distant }
  stipe: { height: 9, width: 2.8, colors: ['#f2eee4', '#d8d0bc'], shape: spindle, bands: '#8c7c5c', features: [viscid] }
