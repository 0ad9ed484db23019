id: tricholoma-focale
edition: full
sciName: Tricholoma focale
authority: "(Fr.) Ricken"
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma robustum]
commonNames:
  en: [Booted Knight]
  fr: [Tricholome cravaté]
  it: []
  de: [Halsband-Ritterling, Orangebrauner Halsbandritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 109
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Unpleasant, often bitter, and listed as possibly poisonous. It is also rare."
  fr: "Désagréable, souvent amer, et signalé comme peut-être toxique. Il est en outre rare."
description:
  en: >-
    The cap, 5 to 12 cm wide, is streaked orange-brown to brick red, occasionally with olive tints, and hung with scraps of veil. Its stem tapers to a point and is booted with tawny, woolly belts up to a distinct ring. The whitish gills spot brown with age. It smells strongly of flour and grows in lichen-rich pinewoods on poor sand, including coastal dunes.
  fr: >-
    Chapeau de 5 à 12 cm, fibrilleux, brun orangé à rouge brique, parfois mêlé d’olive, à marge appendiculée. Le pied, atténué en pointe, est chaussé de bandes laineuses fauves jusqu’à un anneau bien formé. Lames blanchâtres, tachées de brun avec l’âge. Forte odeur de farine. Dans les pinèdes à lichens sur sable pauvre, y compris sur les dunes littorales.
summary:
  en: ["Orange to brick-red, streaked cap", "Woolly ring on a pointed stem", "In sandy pinewoods"]
  fr: ["Chapeau fibrilleux orangé à brique", "Anneau laineux sur un pied en pointe", "Dans les pinèdes sablonneuses"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [orange, red, light-brown, dark-brown, olive]
  host-tree: [pine]
  cap-surface: [fibrous, viscid, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mealy]
  stipe-color: [brown, orange, white]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [present]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [banded, scaly]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#9a4a26','#b86834','#c88c50'], fibrils: '#7e3c20', features: [fringed] }
  hymenophore: { color: '#ece4d0', attachment: notched, spacing: crowded }
  stipe: { height: 7, width: 2, colors: ['#eee8d8','#dcbc94'], shape: tapering, ring: sheath, ringColor: '#bf8656', bands: '#a85e32' }
