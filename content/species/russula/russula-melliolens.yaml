id: russula-melliolens
edition: full
sciName: Russula melliolens
authority: "Quél."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Russule à odeur de miel]
  it: []
  de: [Honig-Täubling]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 290
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Mild, but unrated in the lists consulted and similar to acrid red species."
  fr: "Douce, mais absente des listes consultées et semblable à des russules rouges âcres."
description:
  en: >-
    A stout brittlegill with a cap 5 to 11 cm across, red, coppery or wine-coloured and often yellower in the centre. The cream gills and white or rosy stem become stained yellow-brown with age. As it dries, the mild flesh develops a clear smell of honey or gingerbread. It grows under oak, chestnut and beech; its round, almost smooth spores are distinctive.
  fr: >-
    Russule trapue à chapeau de 5 à 11 cm, rouge, cuivré ou vineux, souvent plus jaune au centre. Les lames crème et le pied blanc ou rosé se tachent de brun-jaune avec l’âge. En séchant, la chair douce développe une nette odeur de miel ou de pain d’épices. Elle vient sous chênes, châtaigniers et hêtres ; ses spores rondes, presque lisses, sont caractéristiques.
summary:
  en: ["Red to coppery cap", "Stem staining yellow-brown", "Honey smell on drying"]
  fr: ["Chapeau rouge à cuivré", "Pied se tachant de brun-jaune", "Odeur de miel en séchant"]
lookAlikes:
  - id: russula-viscida
    distinguishingFeature:
      en: "A darker purple cap and very hard flesh, usually under conifers."
      fr: "Un chapeau pourpre plus sombre et une chair très dure, surtout sous conifères."
    reverseFeature:
      en: "A redder cap and a honey smell, under broadleaved trees."
      fr: "Un chapeau plus rouge et une odeur de miel, sous feuillus."
traits:
  hymenophore: [gills]
  cap-color: [red, orange, purple, pink]
  host-tree: [oak, chestnut, beech]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown, red]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [fruity, mild]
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
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 8, colors: ['#c07c48', '#b8443c'] }
  hymenophore: { color: '#ecdeb8', attachment: adnate, hasEqualGills: true }
  stipe: { height: 5.5, width: 2.1, colors: ['#eee6d4', '#d4b47c'] }
