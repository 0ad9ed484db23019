id: mycena-pseudocorticola
edition: full
sciName: Mycena pseudocorticola
authority: "Kühner"
family: Mycenaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Steely Bonnet]
  fr: [Mycène corticole grise]
  it: []
  de: [Falscher Rinden-Helmling, Blauer Rindenhelmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 298
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute, and of no use as food."
  fr: "Minuscule, sans usage alimentaire."
description:
  en: >-
    After autumn and winter rain, these tiny slate-blue bells appear on the mossy bark of living broadleaf trees. The cap is 3 to 10 mm wide, grooved and frosted, and browns with age. There are only a few broad, pale grey gills. The short, powdery stem curves out from the trunk. Old brown specimens need a microscope to be told from other bark bonnets.
  fr: >-
    Après les pluies d’automne et d’hiver, ces minuscules clochettes bleu ardoise paraissent sur l’écorce moussue des feuillus vivants. Le chapeau, de 3 à 10 mm, sillonné et givré, brunit avec l’âge. Lames peu nombreuses, larges, gris pâle. Le pied, court et pruineux, se recourbe en sortant du tronc. Les vieux sujets bruns ne se séparent des autres mycènes corticoles qu’au microscope.
summary:
  en: ["Tiny, grooved slate-blue cap", "Short, curved stem", "On mossy living bark"]
  fr: ["Minuscule chapeau bleu ardoise sillonné", "Pied court et arqué", "Sur écorce moussue d’arbres vivants"]
lookAlikes:
  - id: phloeomana-speirea
    distinguishingFeature:
      en: "A beige cap and gills running down a longer stem."
      fr: "Un chapeau beige et des lames décurrentes sur un pied plus long."
    reverseFeature:
      en: "A blue-grey, grooved cap, on living trunks."
      fr: "Un chapeau gris-bleu sillonné, sur troncs vivants."
traits:
  hymenophore: [gills]
  cap-color: [gray, blue, light-brown]
  host-tree: [other-broadleaf, oak, poplar, beech, hornbeam, chestnut, birch, alder]
  flesh-color-change: [none]
  flesh-color: [gray, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [gray, white]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 0.7, colors: ['#56647a','#8694a4','#b4bcc4'], features: [grooved] }
  hymenophore: { color: '#ccd0d2', attachment: adnate, spacing: distant }
  stipe: { height: 1.5, width: 0.07, colors: ['#a8b0ba','#7c8694'] }
  flesh: { color: '#bcc2c6' }
