id: leccinellum-lepidum
edition: lite
sciName: Leccinellum lepidum
referenceName: Leccinum lepidum
authority: "(H. Bouchet ex Essette) Bresinsky & Manfr. Binder"
family: Boletaceae
order: Boletales
synonyms: [Leccinum lepidum]
commonNames:
  en: ["Neat Bolete"]
  fr: [Bolet des chênes verts, Bolet joli des chênes verts]
  it: [Leccino]
  de: []
  es: [Boleto agradable]
references: [dgfm-taxref, inaturalist, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 0
fruitingMonths: [1,2,3,4,5,10,11,12]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible after thorough cooking; raw or undercooked, it may upset the stomach. Young caps are the part used, the stem being fibrous."
  fr: "Comestible après une cuisson complète ; cru ou mal cuit, il peut causer des troubles digestifs. On n’en garde que les jeunes chapeaux, le pied étant fibreux."
description:
  en: >-
    A Mediterranean bolete of the cool season. The cap, 5–15 cm wide, is yellow-brown to chestnut or dark brown, often
    a little bumpy, and greasy in wet weather. The fine pores are bright yellow, later olive-tinged, and bruise
    ochre-brown. The stout yellow stem is covered in small scales of the same colour that brown with age. Its pale
    yellow flesh slowly turns pinkish, then violet-grey, sometimes hardly at all. The smell is mild. It grows with
    holm oak and other evergreen oaks, from late autumn through mild winters into spring.
  fr: >-
    Bolet méditerranéen de la saison fraîche. Chapeau de 5 à 15 cm, brun-jaune à châtain ou brun foncé, souvent un peu
    bosselé, gras par temps humide. Pores fins, jaune vif puis olivacés, tachés de brun ocre au toucher. Le pied,
    trapu et jaune, est couvert de petites mèches concolores qui brunissent avec l’âge. La chair jaune pâle rosit
    lentement puis devient gris violacé, parfois à peine. Odeur douce. Sous le chêne vert et les autres chênes
    sempervirents, de la fin de l’automne au printemps, y compris pendant les hivers doux.
summary:
  en: ["Greasy, bumpy brown cap", "Yellow pores and a rough yellow stem", "With evergreen oaks, late autumn to spring"]
  fr: ["Chapeau brun, gras et bosselé", "Pores jaunes et pied jaune rugueux", "Sous chênes verts, de la fin de l’automne au printemps"]
hasNoKnownToxicLookAlike: true
lookAlikes: []
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, yellow, orange]
  pore-color: [yellow, olive]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [oak]
  flesh-color-change: [pink-red, gray-black, none]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mediterranean, lowland]
  cap-shade: [deep]
morphology:
  cap: { diameter: 10, heightRatio: 0.64, waviness: 0.7, colors: ['#66401f', '#80552a', '#a47a3a'], mottleColor: '#ab8440', wrinkles: 0.8, viscidity: 0.45 }
  hymenophore: { kind: pores, youngColor: '#eeda54', color: '#e0c84e', marginColor: '#e6d260', tubeColor: '#cdbb4a', bruiseColor: '#a07840', poreSize: 0.055, angularity: 0.1, bulge: 0.13 }
  stipe: { height: 9.5, radii: [1.1, 1.4, 1.7, 1.75, 1.25], colors: ['#ead874', '#e2cc74', '#c8a862'], scabers: { color: '#b08e44', spacing: 0.1 } }
  flesh: { color: '#f2e8b4', pigments: [], changes: [{ zone: all, color: '#dcb4a0', strength: 0.5 }, { zone: apex, color: '#ad9494', strength: 0.45 }] }
