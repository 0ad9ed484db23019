id: gloeophyllum-odoratum
edition: full
sciName: Gloeophyllum odoratum
authority: "(Wulfen) Imazeki"
family: Gloeophyllaceae
order: Gloeophyllales
synonyms: [Anisomyces odoratus, Osmoporus odoratus, Trametes odorata]
commonNames:
  en: [Anise Mazegill]
  fr: [Polypore anisé, Tramète odoriférante, Gloeophyllum odoriférant]
  it: []
  de: [Fenchelporling, Fenchel-Tramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 487
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Fragrant but corky, and unrated in the lists consulted."
  fr: "Parfumé mais subéreux, et non évalué dans les listes consultées."
description:
  en: >-
    Lumpy cushions or thick brackets, 5 to 15 cm across, are felted and orange-yellow where growing, and red-brown to almost black in their older parts. The pores are rounded or angular, golden and then brown. The corky, rust-brown flesh smells strongly of aniseed and fennel. It lives for several years on old spruce stumps, often on the cut surface, mainly in the uplands.
  fr: >-
    Coussins bosselés ou consoles épaisses de 5 à 15 cm, feutrés et jaune orangé dans les zones en croissance, brun-rouge à presque noirs dans les parties âgées. Les pores, ronds ou anguleux, sont dorés puis bruns. La chair subéreuse, brun rouille, sent fortement l’anis et le fenouil. Il vit plusieurs années sur les vieilles souches d’épicéa, souvent sur la tranche, surtout en montagne.
summary:
  en: ["Dark cushion with an orange edge", "Strong smell of aniseed", "On spruce stumps"]
  fr: ["Coussin sombre à bord orangé", "Forte odeur d’anis", "Sur souches d’épicéa"]
lookAlikes:
  - id: gloeophyllum-sepiarium
    distinguishingFeature:
      en: "Thin brackets with gill-like plates and no aniseed smell."
      fr: "De minces consoles lamellées, sans odeur d’anis."
    reverseFeature:
      en: "Thick cushions with pores, smelling of aniseed."
      fr: "D’épais coussins porés, à odeur d’anis."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, orange, yellow, black]
  host-tree: [spruce, pine, larch]
  flesh-color: [brown]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [dry, hairy, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [yellow, brown, orange]
  pore-bruising: [none, brown]
  pore-size: [wide, fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thick, width: 10, colors: ['#30261f', '#64381f', '#a86428'], marginColor: '#dc9c38', zones: 0.4, surface: rough, hymenophore: { kind: pores, color: '#c89c50', poreSize: 0.08 }, flesh: { color: '#8c5428' } }
