id: panaeolus-foenisecii
edition: full
sciName: Panaeolus foenisecii
authority: "(Pers.) J. Schröt."
family: Bolbitiaceae
order: Agaricales
synonyms: [Drosophila foenisecii, Panaeolina foenisecii, Psathyrella foenisecii, Psilocybe foenisecii]
commonNames:
  en: [Brown Mottlegill, Mower’s Mushroom]
  fr: [Panéole des moissons]
  it: []
  de: [Heu-Düngerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 510
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Not a food. Toddlers often pick it on lawns, where poisonous little brown species also grow: call a poison centre if one is swallowed."
  fr: "Non comestible. Les tout-petits le cueillent souvent sur les pelouses, où poussent aussi de petites espèces brunes toxiques : appelez un centre antipoison en cas d’ingestion."
description:
  en: >-
    Perhaps the commonest mushroom of mown lawns in summer. The rounded cap, 1 to 3 cm wide, is dull brown and dries to pinkish beige from the centre, often leaving a darker rim. The gills are mottled dark brown rather than black. The thin, brittle stem is paler than the cap and has no ring. It never grows directly on dung.
  fr: >-
    Sans doute le champignon le plus commun des gazons tondus en été. Le chapeau arrondi, de 1 à 3 cm, brun terne, sèche en beige rosé depuis le centre, en gardant souvent un bord plus sombre. Lames nuageuses, brun foncé plutôt que noires. Pied grêle et cassant, plus pâle que le chapeau, sans anneau. Il ne vient jamais directement sur le fumier.
summary:
  en: ["Small brown cap drying in zones", "Mottled dark brown gills", "Mown lawns"]
  fr: ["Petit chapeau brun séchant par zones", "Lames nuageuses brun foncé", "Gazons tondus"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "Spaced cream gills and a tough, pliant stem."
      fr: "Des lames crème espacées et un pied tenace."
    reverseFeature:
      en: "Dark mottled gills and a brittle stem."
      fr: "Des lames sombres, nuageuses, et un pied cassant."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [grassland]
  flesh-color: [brown, white]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  gill-color: [brown, black]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, convex]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black, brown]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 2, colors: ['#c0a482', '#b09070', '#72523e'], features: [hygrophanous] }
  hymenophore: { color: '#665044', attachment: adnate, spacing: medium, spots: '#40302a' }
  stipe: { height: 5.5, width: 0.22, colors: ['#dfd2be', '#b89c7e'] }
