id: suillus-luteus
edition: lite
sciName: Suillus luteus
authority: "(L.) Roussel"
family: Suillaceae
order: Boletales
synonyms: [Boletus luteus]
commonNames:
  en: ["Slippery Jack"]
  fr: [Nonnette voilée, Bolet nonnette]
  it: ["Pinarolo"]
  de: [Butterpilz, Butter-Röhrling]
  es: ["Boleto anillado"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1099
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible once the slimy skin is peeled off and the flesh well cooked. It is laxative for many people and occasionally causes allergy, so keep portions small."
  fr: "Comestible une fois pelé de sa cuticule visqueuse et bien cuit. Laxatif pour bien des personnes et parfois allergisant, il ne se consomme qu’en petite quantité."
description:
  en: >-
    The chocolate to chestnut cap, 5–12 cm wide, is thickly slimy in the wet, glossy when dry, and peels easily. A
    white veil hides the small lemon-yellow pores at first, then tears to leave a large ring that turns violet-brown
    beneath and may shrivel away. Above the ring the stem is yellow with brown dots; below, it is whitish to brownish.
    The soft, white to pale yellow flesh does not change. The smell is faintly fruity. It grows in troops under
    two-needled pines, especially along grassy tracks and in young plantations, mainly in autumn.
  fr: >-
    Chapeau de 5 à 12 cm, chocolat à châtain, très visqueux sous la pluie, luisant par temps sec, facile à peler. Un
    voile blanc cache d’abord les petits pores jaune citron, puis se déchire en un ample anneau, brun violacé en
    dessous, qui peut finir par disparaître. Pied jaune et ponctué de brun au-dessus de l’anneau, blanchâtre à
    brunâtre plus bas. Chair tendre, blanche à jaune pâle, immuable. Légère odeur fruitée. En troupes sous les pins à
    deux aiguilles, surtout dans les allées herbeuses et les jeunes plantations, principalement en automne.
summary:
  en: ["Slimy chocolate-brown cap", "Large white to violet-brown ring", "Small yellow pores", "Under pines"]
  fr: ["Chapeau visqueux brun chocolat", "Ample anneau blanc à brun violacé", "Petits pores jaunes", "Sous les pins"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-granulatus
    distinguishingFeature:
      en: "No ring, and milky droplets on young pores."
      fr: "Pas d’anneau, et des gouttelettes laiteuses sur les jeunes pores."
    reverseFeature:
      en: "A membranous ring and a darker cap."
      fr: "Un anneau membraneux et un chapeau plus sombre."
  - id: suillus-collinitus
    distinguishingFeature:
      en: "No ring, and a pink stem base."
      fr: "Pas d’anneau, et une base du pied rose."
    reverseFeature:
      en: "A membranous ring, and no pink at the base."
      fr: "Un anneau membraneux et pas de rose à la base."
  - id: suillus-grevillei
    distinguishingFeature:
      en: "A golden to orange cap and pores that bruise brown; with larch."
      fr: "Un chapeau doré à orangé et des pores brunissant au toucher ; sous mélèzes."
    reverseFeature:
      en: "A chocolate cap and a violet-tinged ring; with pine."
      fr: "Un chapeau chocolat et un anneau violacé ; sous les pins."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [dots]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
morphology:
  cap: { diameter: 10, heightRatio: 0.58, waviness: 0.6, colors: ['#45261c', '#5b3421', '#7f5530'], mottleColor: '#7d5530', viscidity: 1, fibrils: 0.55, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#efdf88', color: '#ebc95c', marginColor: '#e8d06a', tubeColor: '#d9bb3c', poreSize: 0.066, angularity: 0.4, bulge: 0.04 }
  stipe: { height: 7, radii: [1.05, 1.05, 1.1, 1.18, 1.1], colors: ['#ecd670', '#ecdc8e', '#eadfc4', '#dccbb0', '#c8b294'], dots: { color: '#80502c', spacing: 0.095, start: 0, end: 0.36, coverage: 0.35 }, streaks: { color: '#9a7860', strength: 0.3 }, ring: { position: 0.33, length: 1, flare: 0.3, color: '#e9dfcf', edgeColor: '#74525a' } }
  flesh: { color: '#f4eed2', pigments: [{ zone: aboveTubes, color: '#efdd78', strength: 0.8 }, { zone: apex, color: '#f0e08a', strength: 0.7 }, { zone: base, color: '#c5a582', strength: 0.6 }], changes: [] }
