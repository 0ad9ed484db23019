id: hygrocybe-conica
edition: full
sciName: Hygrocybe conica
authority: "(Schaeff.) P. Kumm."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus conicus]
commonNames:
  en: [Blackening Waxcap, Witch’s Hat]
  fr: [Hygrophore conique]
  it: []
  de: [Kegeliger Saftling, Schwärzender Saftling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1840
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous: it can cause vomiting and diarrhoea within a few hours."
  fr: "Classé toxique : il peut provoquer vomissements et diarrhées en quelques heures."
description:
  en: "Bright red, orange or yellow at first, this waxcap turns black wherever it is bruised, and finally all over. The sharply conical, often lobed cap is 2 to 7 cm wide and sticky when wet. The waxy gills are pale yellow and almost free, and the fibrous yellow stem splits lengthwise. It is common in lawns, pastures, dunes and verges from summer."
  fr: "D’abord rouge vif, orange ou jaune, cet hygrophore noircit au moindre froissement, puis tout entier. Le chapeau en cône aigu, souvent lobé, de 2 à 7 cm, est un peu visqueux par temps humide. Les lames cireuses, jaune pâle, sont presque libres ; le pied jaune, fibreux, se fend en long. Commun dès l’été dans les pelouses, prés, dunes et bords de route."
summary:
  en: ["Sharply conical orange-red cap", "Blackens when bruised or old", "In grass"]
  fr: ["Chapeau en cône aigu, rouge orangé", "Noircit au toucher et avec l’âge", "Dans l’herbe"]
lookAlikes:
  - id: hygrocybe-acutoconica
    distinguishingFeature:
      en: "A yellow to orange cap that does not blacken."
      fr: "Un chapeau jaune à orange qui ne noircit pas."
    reverseFeature:
      en: "Flesh that blackens."
      fr: "Une chair noircissante."
  - id: hygrocybe-punicea
    distinguishingFeature:
      en: "A large, blunt, blood-red cap that never blackens."
      fr: "Un grand chapeau obtus rouge sang, jamais noircissant."
    reverseFeature:
      en: "A pointed cap that blackens."
      fr: "Un chapeau pointu noircissant."
  - id: cuphophyllus-pratensis
    distinguishingFeature:
      en: "A matt apricot cap with gills running down the stem."
      fr: "Un chapeau abricot mat à lames décurrentes."
    reverseFeature:
      en: "A pointed, blackening cap with almost free gills."
      fr: "Un chapeau pointu noircissant, à lames presque libres."
traits:
  hymenophore: [gills]
  flesh-color-change: [gray-black, none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-attachment: [free, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [white]
  cap-color: [orange, red, yellow, black, olive]
  host-tree: [grassland, other-broadleaf, oak, beech, chestnut, hornbeam]
  flesh-color: [yellow, white, gray, orange-red]
  cap-surface: [viscid, dry, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, orange, black, yellow-and-red]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [yellow, white, gray, orange, black]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 4, colors: ['#c43c1c', '#dc6c20', '#e49c2c'], mottle: '#3c3028', features: [viscid] }
  hymenophore: { color: '#e4d484', attachment: free }
  stipe: { height: 7, width: 0.7, colors: ['#e4bc38', '#dc9c30', '#d8d0a8'], fibrils: '#4c4030' }
  flesh: { color: '#e8d478', change: '#38342e' }
