id: suillus-bellinii
edition: lite
sciName: Suillus bellinii
authority: "(Inzenga) Watling"
family: Suillaceae
order: Boletales
synonyms: [Boletus bellinii, Boletus boudieri, Suillus boudieri]
commonNames:
  en: [Champagne Bolete]
  fr: ["Bolet de Bellini"]
  it: []
  de: ["Bellinis Röhrling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 147
fruitingMonths: [1, 2, 3, 4, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates it edible, which is too little to recommend it; its close relatives are laxative. Do not eat it."
  fr: "Une seule des listes consultées le donne comestible, ce qui ne suffit pas pour le recommander ; ses proches parents sont laxatifs. Ne pas le consommer."
description:
  en: >-
    A squat bolete of Mediterranean pine woods. The slimy cap, 5–12 cm wide, starts white and turns patchily
    grey-brown to chestnut from the centre, the inrolled edge staying pale for a long time. The small pores are
    whitish, then yellow to olive, and weep when young. The short, tapering stem has no ring and is white with coarse
    red-brown dots. The tender flesh is white, yellowish near the tubes, and unchanging, with a slightly fruity smell.
    It grows under Aleppo, stone and maritime pines, often near the coast, in autumn and winter.
  fr: >-
    Bolet trapu des pinèdes méditerranéennes. Le chapeau visqueux, de 5 à 12 cm, d’abord blanc, se marbre de gris-brun
    ou de châtain à partir du centre ; la marge, enroulée, reste longtemps pâle. Pores petits, blanchâtres puis jaunes
    à olivacés, larmoyants dans la jeunesse. Pied court, atténué, sans anneau, blanc, piqueté de grosses granulations
    brun-rouge. Chair tendre, blanche, jaunâtre près des tubes, immuable, d’odeur un peu fruitée. Sous pins d’Alep,
    pins parasols et pins maritimes, souvent près du littoral, en automne et en hiver.
summary:
  en: ["Slimy white cap, browning from the centre", "Short, ringless stem with red-brown dots", "Under Mediterranean pines"]
  fr: ["Chapeau visqueux blanc, brunissant par le centre", "Pied court, sans anneau, ponctué de brun-rouge", "Sous les pins méditerranéens"]
lookAlikes:
  - id: suillus-granulatus
    distinguishingFeature:
      en: "An evenly rusty cap and fine, pale granules on the stem."
      fr: "Un chapeau uniformément roux et de fines granulations pâles sur le pied."
    reverseFeature:
      en: "A cap white at least at the edge, and coarse red-brown dots."
      fr: "Un chapeau blanc au moins à la marge et de grosses granulations brun-rouge."
  - id: suillus-placidus
    distinguishingFeature:
      en: "A long, slender stem; with five-needled pines."
      fr: "Un pied long et grêle ; sous les pins à cinq aiguilles."
    reverseFeature:
      en: "A short stem; with two-needled Mediterranean pines."
      fr: "Un pied court ; sous les pins méditerranéens à deux aiguilles."
traits:
  hymenophore: [pores]
  cap-color: [white, light-brown, gray, dark-brown, yellow]
  pore-color: [yellow, white, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  clustering: [single, tufted]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [red, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mediterranean, lowland]
  cap-shade: [pale, deep]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.5, waviness: 0.85, colors: ['#8a6848', '#b0987a', '#e6dfcc'], mottleColor: '#dcd2bc', rimColor: '#f0ebdc', viscidity: 0.95 }
  hymenophore: { kind: pores, youngColor: '#f0ead0', color: '#e2d07c', marginColor: '#ebdfa2', tubeColor: '#d4c262', poreSize: 0.068, angularity: 0.45, bulge: 0.03, hasDroplets: true }
  stipe: { height: 4.4, radii: [1.1, 1.05, 1, 0.9, 0.7], colors: ['#efe6b8', '#eee8d4', '#e2d6c0'], dots: { color: '#8e4230', spacing: 0.13, start: 0, end: 0.88, coverage: 0.5 } }
  flesh: { color: '#f4f0e0', pigments: [{ zone: aboveTubes, color: '#eee094', strength: 0.65 }], changes: [] }
