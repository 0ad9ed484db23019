id: arrhenia-spathulata
edition: full
sciName: Arrhenia spathulata
authority: "(Fr.) Redhead"
family: Hygrophoraceae
order: Agaricales
synonyms: [Leptoglossum spathulatum, Leptoglossum muscigenum, Leptoglossum queletii]
commonNames:
  en: [Spatulate oysterling]
  fr: [Leptoglosse en forme de spatule]
  it: []
  de: [Gezonter Adermoosling, Gezonter Adernmoosling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, uib-bolets]
franceRecordCount: 289
fruitingMonths: [1, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin as a membrane and rated inedible."
  fr: "Mince comme une membrane et classé non comestible."
description:
  en: "Small grey-brown spoons or split funnels, 0.5 to 2.5 cm wide, stand among mosses on a short side stalk. The thin, wavy cap is translucent and faintly zoned when wet, and much paler when dry. Underneath are only low, forking veins instead of gills. It fruits in the cold months on mossy dunes, dry chalky turf and old walls."
  fr: "De petites spatules ou des entonnoirs fendus gris-brun, de 0,5 à 2,5 cm, se dressent parmi les mousses sur un court pied latéral. Le chapeau mince et ondulé, translucide et vaguement zoné par temps humide, pâlit beaucoup au sec. Le dessous ne porte que des veines basses et fourchues. À la saison froide, sur les dunes moussues, les pelouses calcaires et les vieux murs."
summary:
  en: ["Small grey-brown spoon among mosses", "Low veins instead of gills"]
  fr: ["Petite spatule gris-brun parmi les mousses", "Veines basses en guise de lames"]
lookAlikes:
  - id: craterellus-sinuosus
    distinguishingFeature:
      en: "A larger funnel on a central stem, in broadleaved woods."
      fr: "Un entonnoir plus grand à pied central, sous feuillus."
    reverseFeature:
      en: "A tiny spoon with a side stalk, on moss."
      fr: "Une minuscule spatule à pied latéral, sur les mousses."
traits:
  hymenophore: [ridges, smooth]
  stipe-position: [lateral-or-absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [grassland]
  flesh-color: [gray, brown]
  cap-surface: [dry, zoned]
  cap-diameter: [under-6]
  growth-form: [bracket, cap-and-stem, cup]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.6, colors: ['#746858', '#8c8070', '#a49a88'], zones: '#645848', features: [wavy] }
  hymenophore: { color: '#a89e8c', attachment: decurrent, spacing: distant, kind: ridges }
  stipe: { height: 0.4, width: 0.2, colors: ['#a89e8c'] }
