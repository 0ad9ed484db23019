id: hebeloma-radicosum
edition: full
sciName: Hebeloma radicosum
authority: "(Bull.) Ricken"
family: Hymenogastraceae
order: Agaricales
synonyms: [Hylophila radicosa, Myxocybe radicosa, Pholiota radicosa]
commonNames:
  en: [Rooting Poisonpie]
  fr: [Hébélome radicant]
  it: []
  de: [Marzipan-Fälbling, Wurzel-Fälbling, Wurzelnder Marzipanfälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1145
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Bitter despite its marzipan smell, and listed with its genus as a cause of stomach upset."
  fr: "Amer malgré son odeur d’amande, et classé avec son genre parmi les causes de troubles digestifs."
description:
  en: >-
    A robust poisonpie with a true ring and a strong smell of marzipan. The slimy cap, 5 to 12 cm wide, is cream to tan with flat brownish scales. The stem is scaly below the ring, swells at soil level and continues as a long root, which leads down to the latrine of a mole or mouse. It grows under beech and oak in autumn.
  fr: >-
    Hébélome robuste, à véritable anneau et forte odeur d’amande amère. Chapeau visqueux de 5 à 12 cm, crème à fauve clair, à squames brunâtres apprimées. Le pied, écailleux sous l’anneau, se renfle au ras du sol et se prolonge en une longue racine qui rejoint des latrines de taupe ou de mulot. Sous hêtres et chênes, en automne.
summary:
  en: ["Ringed, scaly stem with a long root", "Smell of marzipan", "Slimy pale tan cap"]
  fr: ["Pied annelé, écailleux, longuement radicant", "Odeur d’amande amère", "Chapeau visqueux fauve pâle"]
lookAlikes:
  - id: hemipholiota-populnea
    distinguishingFeature:
      en: "A woolly cap and no root, on poplar wood."
      fr: "Un chapeau laineux et pas de racine, sur bois de peuplier."
    reverseFeature:
      en: "A long root in the soil and a marzipan smell."
      fr: "Une longue racine en terre et une odeur d’amande."
  - id: cortinarius-caperatus
    distinguishingFeature:
      en: "A dry, frosted, wrinkled cap and no root or almond smell."
      fr: "Un chapeau sec, givré et ridé, sans racine ni odeur d’amande."
    reverseFeature:
      en: "A slimy cap, a rooting stem and a marzipan smell."
      fr: "Un chapeau visqueux, un pied radicant et une odeur d’amande."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, yellow]
  host-tree: [beech, oak, hornbeam, birch, chestnut]
  flesh-color: [white]
  cap-surface: [viscid, scaly]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present]
  stipe-color: [white, brown]
  stipe-shape: [rooting, swollen]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly]
  smell: [aniseed]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#c2a070', '#dcc8a2'], scales: '#a88054', features: [viscid] }
  hymenophore: { color: '#ae906c', attachment: notched, spacing: crowded }
  stipe: { height: 10, width: 1.7, colors: ['#eee8d8', '#d6c2a0'], shape: rooting, ring: band, scales: '#a88458' }
