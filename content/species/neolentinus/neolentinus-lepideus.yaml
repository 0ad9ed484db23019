id: neolentinus-lepideus
edition: full
sciName: Neolentinus lepideus
authority: "(Fr.) Redhead & Ginns"
family: Gloeophyllaceae
order: Gloeophyllales
synonyms: [Lentinus gallicus, Clitocybe lepidea, Lentinus lepideus, Panus lepideus, Lentinus domesticus, Lentinus squamosus]
commonNames:
  en: [Scaly Sawgill, Trainwrecker]
  fr: [Lentin écailleux]
  it: []
  de: [Schuppiger Sägeblättling]
  es: []
references: [dgfm-taxref, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1
fruitingMonths: [5, 6, 7, 8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Too tough to eat, and it often grows on timber treated with toxic preservatives."
  fr: "Trop coriace pour être mangé, il pousse souvent sur des bois traités par des produits toxiques."
description:
  en: >-
    The cream cap, 5 to 15 cm wide, carries coarse, flattened brown scales. Its whitish gills have conspicuously saw-toothed edges and run slightly down a hard, scaly stem, which may show a ring when young. The very tough flesh often smells of aniseed. It causes a brown rot in conifer stumps, above all pine, and in railway sleepers and posts, even in dry, sunny places.
  fr: >-
    Chapeau crème de 5 à 15 cm, à grosses écailles brunes apprimées. Les lames, blanchâtres, à arête nettement dentée en scie, sont un peu décurrentes sur un pied dur, écailleux, parfois annelé dans la jeunesse. Chair très tenace, souvent anisée. Agent de pourriture brune des souches de conifères, de pins surtout, des traverses et des poteaux, même en station sèche et ensoleillée.
summary:
  en: ["Saw-toothed gill edges", "Cream cap with brown scales", "Tough flesh, on conifer wood"]
  fr: ["Lames dentées en scie", "Chapeau crème à écailles brunes", "Chair tenace, sur bois de conifères"]
lookAlikes:
  - id: pleurotus-dryinus
    distinguishingFeature:
      en: "Smooth gill edges and a felted cap, mostly on living broadleaved trees."
      fr: "Des arêtes entières et un chapeau feutré, surtout sur feuillus vivants."
    reverseFeature:
      en: "Saw-toothed gills and brown scales, on dead conifer wood."
      fr: "Des lames dentées et des écailles brunes, sur conifère mort."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, yellow]
  host-tree: [pine, larch, spruce]
  cap-surface: [scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [distant, crowded]
  smell: [aniseed, fruity, mild]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-position: [central, lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [leathery, fleshy]
  substrate: [wood]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent, present]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [scaly]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#d4bc90','#e8dcbe'], scales: '#8a6038', scaleKind: coarse }
  hymenophore: { color: '#ebe0c0', attachment: subdecurrent }
  stipe: { height: 6, width: 1.8, colors: ['#e9dfc6','#d6c09a','#7c583a'], scales: '#966c44' }
