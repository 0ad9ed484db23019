id: mycena-stylobates
edition: full
sciName: Mycena stylobates
authority: "(Pers.) P. Kumm."
family: Mycenaceae
order: Agaricales
synonyms: [Mycena dilatata]
commonNames:
  en: [Bulbous Bonnet]
  fr: [Mycène à disque basal, Mycène à socle]
  it: []
  de: [Postament-Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 564
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Minute and fragile, of no food value."
  fr: "Minuscule et fragile, sans valeur alimentaire."
description:
  en: >-
    This translucent little bonnet stands on its own pedestal, a grooved white disc about 2 mm wide with a finely hairy rim. The cap, 3 to 10 mm across, is whitish to pale grey and lined, sometimes with a few minute spines at the centre. The gills are white and almost free. It grows on dead leaves, needles and grass stems in summer and autumn.
  fr: >-
    Cette petite mycène translucide se dresse sur son propre socle, un disque blanc d’environ 2 mm, strié et finement cilié. Le chapeau, de 3 à 10 mm, blanchâtre à gris pâle, strié, porte parfois au centre quelques infimes aiguillons. Lames blanches, presque libres. Elle pousse sur les feuilles mortes, les aiguilles et les tiges de graminées, en été et en automne.
summary:
  en: ["Stem standing on a grooved disc", "Translucent greyish-white cap", "On dead leaves"]
  fr: ["Pied dressé sur un disque strié", "Chapeau translucide blanc grisâtre", "Sur feuilles mortes"]
lookAlikes:
  - id: mycena-tenerrima
    distinguishingFeature:
      en: "A cap dusted as if with sugar, on bark and twigs."
      fr: "Un chapeau comme saupoudré de sucre, sur écorces et brindilles."
    reverseFeature:
      en: "An unfrosted cap and a broad, grooved basal disc, on leaves."
      fr: "Un chapeau non givré et un large disque basal strié, sur feuilles."
traits:
  hymenophore: [gills]
  cap-color: [white, gray]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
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
  cap: { shape: bell, diameter: 0.8, colors: ['#c4c0b6','#e8e6de'], features: [striate] }
  hymenophore: { color: '#eeece4', attachment: free, spacing: distant }
  stipe: { height: 3, width: 0.06, colors: ['#e8e6de'], shape: bulb }
