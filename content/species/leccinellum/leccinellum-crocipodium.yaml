id: leccinellum-crocipodium
edition: lite
sciName: Leccinellum crocipodium
referenceName: Leccinum crocipodium
authority: "(Letell.) Della Magg. & Trassin."
family: Boletaceae
order: Boletales
synonyms: [Leccinum crocipodium, Leccinum luteoporum, Leccinum nigrescens, Leccinum tessulatum]
commonNames:
  en: [Saffron Bolete]
  fr: [Bolet craquelé, Bolet rude à pied jaune-safran]
  it: []
  de: [Gelber Raufuß, Gelbporiger Raufußröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 674
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible after thorough cooking; raw or undercooked, it upsets the stomach. It blackens heavily, and is scarce enough in the north to be left alone."
  fr: "Comestible après une cuisson complète ; cru ou mal cuit, il cause des troubles digestifs. Il noircit fortement ; rare dans le Nord, il y mérite d’être épargné."
description:
  en: >-
    A warmth-loving bolete whose velvety cap, 5–12 cm wide, passes from yellow-ochre to olive or dark brown and soon
    cracks into a mosaic. The minute pores are lemon-yellow, later olive-tinged, and bruise brownish. The pale yellow
    stem, often spindle-shaped, is roughened by yellow scales that turn brown. The yellowish flesh becomes brick-pink
    to wine-red when cut, then blackish, and never blue. The smell is faint. It grows with deciduous oaks, often on
    heavy soil in sunny lowland woods, from early summer to the beginning of autumn.
  fr: >-
    Espèce thermophile dont le chapeau velouté, de 5 à 12 cm, passe du jaune ocre au brun olive ou au brun sombre et
    se craquelle vite en mosaïque. Pores minuscules, jaune citron puis olivacés, brunissant au toucher. Le pied jaune
    pâle, souvent fusiforme, est rugueux de mèches jaunes qui brunissent. La chair jaunâtre devient rose brique à
    rouge vineux à la coupe, puis noirâtre, sans jamais bleuir. Odeur faible. Sous les chênes caducs, souvent sur sol
    lourd dans les bois ensoleillés de plaine, du début de l’été au début de l’automne.
summary:
  en: ["Yellow-brown cap that soon cracks", "Lemon-yellow pores and a rough yellow stem", "Flesh reddening, then blackening", "With deciduous oaks"]
  fr: ["Chapeau brun-jaune vite craquelé", "Pores jaune citron et pied jaune rugueux", "Chair rougissant puis noircissant", "Sous chênes caducs"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinellum-lepidum
    distinguishingFeature:
      en: "A greasy, rarely cracked cap and flesh that darkens less; with evergreen oaks in the cool season."
      fr: "Un chapeau gras, rarement craquelé, et une chair qui fonce moins ; sous chênes sempervirents, en saison fraîche."
    reverseFeature:
      en: "A dry, cracking cap and strongly blackening flesh; with deciduous oaks in summer."
      fr: "Un chapeau sec, craquelé, et une chair très noircissante ; sous chênes caducs, en été."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, dark-brown, olive]
  pore-color: [yellow, olive]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [oak, hornbeam, beech, chestnut]
  flesh-color-change: [pink-red, gray-black]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [cracked, dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown, black]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean]
  cap-shade: [deep]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.7, waviness: 0.7, colors: ['#7e5e2c', '#987434', '#b49242'], mottleColor: '#7a6634', velvet: 0.6, wrinkles: 0.4, cracks: { cellSize: 0.7, color: '#dcc880', edgeColor: '#6a4e2a' } }
  hymenophore: { kind: pores, youngColor: '#ecd850', color: '#dcc44c', marginColor: '#e4d05c', tubeColor: '#c9b84c', bruiseColor: '#86643c', poreSize: 0.055, angularity: 0.1, bulge: 0.14 }
  stipe: { height: 10, radii: [0.85, 1.15, 1.45, 1.45, 0.9], colors: ['#e8d878', '#e0cc7c', '#c4a868'], scabers: { color: '#98743a', spacing: 0.11 } }
  flesh: { color: '#f0e4ac', pigments: [], changes: [{ zone: all, color: '#c48e80', strength: 0.8 }, { zone: cap, color: '#84666a', strength: 0.6 }, { zone: apex, color: '#5c4a50', strength: 0.7 }] }
