id: thelephora-terrestris
edition: full
sciName: Thelephora terrestris
authority: "Ehrh."
family: Thelephoraceae
order: Thelephorales
synonyms: [Thelephora laciniata, Thelephora minor]
commonNames:
  en: ["Earthfan"]
  fr: ["Théléphore terrestre"]
  it: []
  de: [Erd-Warzenpilz, Fächerförmiger Erd-Warzenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata]
franceRecordCount: 587
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Felt-like and tough; the lists consulted do not rate it."
  fr: "Feutré et tenace ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    Overlapping fans, 2 to 6 cm wide, form flat rosettes on the ground. They are rusty to chocolate brown, coarsely fibrous, with a ragged, paler fringe. The underside is cocoa brown, wrinkled and warty, without pores. The thin flesh is felt-like and smells earthy. It is common on sandy, acid soil with pine, spruce and birch, and often climbs round seedlings in tree nurseries.
  fr: >-
    Des éventails imbriqués, de 2 à 6 cm, forment au sol des rosettes aplaties. Rouille à brun chocolat, grossièrement fibreux, ils ont une frange déchiquetée plus pâle. Le dessous, brun cacao, est ridé et verruqueux, sans pores. La chair mince, feutrée, sent la terre. Il est commun sur sol sablonneux acide, avec pins, épicéas et bouleaux, et enserre souvent les jeunes plants en pépinière.
summary:
  en: ["Rosette of fibrous brown fans", "Fringed edge", "Warty underside without pores"]
  fr: ["Rosette d’éventails bruns fibreux", "Bord frangé", "Dessous verruqueux, sans pores"]
lookAlikes:
  - id: coltricia-perennis
    distinguishingFeature:
      en: "A neat, zoned funnel with pores and a stem."
      fr: "Un entonnoir régulier et zoné, avec pores et pied."
    reverseFeature:
      en: "Ragged fans with a warty underside."
      fr: "Des éventails déchiquetés, verruqueux dessous."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown, light-brown]
  host-tree: [pine, spruce, birch, oak]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil, wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket, cap-and-stem]
morphology: { form: rosette, shape: fans, width: 9, lobeWidth: 4, colors: ['#48322a', '#6c4c38'], marginColor: '#c0ac94', zones: 0.3, surface: fibrous, hymenophore: { kind: wrinkles, color: '#745848' }, flesh: { color: '#64483a' } }
