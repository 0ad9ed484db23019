id: russula-velenovskyi
edition: full
sciName: Russula velenovskyi
authority: "Melzer & Zvára"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Coral Brittlegill]
  fr: [Russule rouge cuivre]
  it: []
  de: [Ziegelroter Täubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 435
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild, but unrated in the lists consulted and similar to acrid red species."
  fr: "Douce, mais absente des listes consultées et semblable à des russules rouges âcres."
description:
  en: >-
    The cap, 3 to 8 cm across, is brick red to coral or copper and often keeps a low boss in its paler centre. The gills ripen light ochre, sometimes with red edges near the rim. The white stem commonly has a pink flush towards the base. The flesh is mild and odourless. It grows on acid soil, mainly with birch, oak and beech.
  fr: >-
    Le chapeau, de 3 à 8 cm, rouge brique, corail ou cuivré, garde souvent un léger mamelon en son centre plus pâle. Les lames deviennent ocre clair, parfois bordées de rouge vers la marge. Le pied blanc est fréquemment lavé de rose vers la base. Chair douce et inodore. Elle pousse sur sol acide, surtout avec les bouleaux, les chênes et les hêtres.
summary:
  en: ["Brick-red cap, often with a low boss", "Light ochre gills", "Stem pinkish near the base"]
  fr: ["Chapeau rouge brique, souvent mamelonné", "Lames ocre clair", "Pied rosé vers la base"]
lookAlikes:
  - id: russula-paludosa
    distinguishingFeature:
      en: "A much larger size, in boggy conifer woods."
      fr: "Une taille bien supérieure, sous conifères en sol tourbeux."
    reverseFeature:
      en: "A small brick-red cap, mostly under broadleaved trees."
      fr: "Un petit chapeau rouge brique, surtout sous feuillus."
traits:
  hymenophore: [gills]
  cap-color: [red, orange]
  host-tree: [birch, oak, beech, pine]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, red]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow, white]
  spore-print: [yellow]
  smell: [mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#cc7c50', '#c4503c'] }
  hymenophore: { color: '#ead8a0', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5, width: 1.3, colors: ['#f0ece0', '#ecd0c8'] }
