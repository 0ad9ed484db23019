id: collybia-cirrhata
edition: full
sciName: Collybia cirrhata
authority: "(Schumach.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia amanitae, Microcollybia cirrhata, Collybia alumna, Collybia ocellata, Sclerotium truncorum]
commonNames:
  en: [Piggyback Shanklet]
  fr: []
  it: []
  de: [Seidiger Sklerotienrübling, Augen-Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 375
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Far too tiny to eat, and it grows on rotting fungi."
  fr: "Bien trop menue pour être consommée, elle pousse sur des champignons pourris."
description:
  en: >-
    Swarms of whitish caps, seldom more than 1 cm wide, rise on thread-like stems from the blackened remains of old mushrooms, or from moss where these have vanished. The narrow gills are white and crowded. The stem base is hairy with mycelium but, unlike that of its two close relatives, never springs from a hard tuber. It occurs in damp woods from late summer.
  fr: >-
    Des nuées de chapeaux blanchâtres, dépassant rarement 1 cm, se dressent sur des pieds filiformes parmi les restes noircis de vieux champignons, ou dans la mousse où ceux-ci ont disparu. Lames blanches, étroites et serrées. La base du pied, hérissée de mycélium, ne naît jamais d’un sclérote, contrairement à celle de ses deux proches parentes. Bois humides, dès la fin de l’été.
summary:
  en: ["Tiny white caps in swarms", "On decayed mushrooms", "No tuber at the stem base"]
  fr: ["Minuscules chapeaux blancs en troupes", "Sur champignons décomposés", "Pas de sclérote à la base"]
lookAlikes:
  - id: collybia-cookei
    distinguishingFeature:
      en: "A rounded, ochre-yellow tuber under the stem."
      fr: "Un sclérote arrondi, jaune ocre, sous le pied."
    reverseFeature:
      en: "A hairy base with no tuber."
      fr: "Une base hérissée, sans sclérote."
  - id: collybia-tuberosa
    distinguishingFeature:
      en: "A dark red-brown tuber like an apple pip."
      fr: "Un sclérote brun-rouge sombre, en pépin de pomme."
    reverseFeature:
      en: "No tuber, even when carefully dug up."
      fr: "Aucun sclérote, même en le déterrant avec soin."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [spruce, pine, birch, beech, oak]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [attached]
  cap-shape: [convex, funnel]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [fungus, soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 1, colors: ['#e2d4bc','#f0ece0'] }
  hymenophore: { color: '#f0ece0', attachment: adnate, spacing: crowded }
  stipe: { height: 2.2, width: 0.09, colors: ['#ebe3d0','#dcc8a8'], mycelium: '#f2efe6' }
