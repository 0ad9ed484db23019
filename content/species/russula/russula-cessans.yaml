id: russula-cessans
edition: full
sciName: Russula cessans
authority: "A. Pearson"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Tardy Brittlegill]
  fr: [Russule tardive]
  it: []
  de: [Kiefern-Täubling, Kiefern-Weich-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 319
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Mild, but only one list consulted rates it edible, and it is hard to name."
  fr: "Douce, mais une seule liste consultée la dit comestible, et sa détermination est délicate."
description:
  en: >-
    This late, smallish brittlegill has a cap 3 to 7 cm wide, wine red to purple with a darker, sometimes olive or blackish centre. The gills become deep yellow, and the soft stem stays white. The flesh is mild and nearly odourless. It grows with pines, often in young plantations on sand. Its netted spores must be checked under a microscope.
  fr: >-
    Cette russule tardive, plutôt petite, a un chapeau de 3 à 7 cm, rouge vineux à pourpre, à centre plus sombre, parfois olive ou noirâtre. Les lames deviennent jaune foncé et le pied tendre reste blanc. Chair douce, presque inodore. Elle accompagne les pins, souvent en jeune plantation sur sable. Ses spores réticulées doivent être vérifiées au microscope.
summary:
  en: ["Small wine-red cap, darker in the centre", "Deep yellow gills", "Late, under pines"]
  fr: ["Petit chapeau vineux à centre sombre", "Lames jaune foncé", "Tardive, sous les pins"]
lookAlikes:
  - id: russula-nauseosa
    distinguishingFeature:
      en: "A paler, more furrowed cap, under spruce."
      fr: "Un chapeau plus pâle et plus cannelé, sous épicéas."
    reverseFeature:
      en: "A darker cap, under pine."
      fr: "Un chapeau plus sombre, sous pins."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, dark-brown, olive]
  host-tree: [pine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [yellow]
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
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 5, colors: ['#40242c', '#843c4c'], features: [viscid] }
  hymenophore: { color: '#e4c068', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 1.2, colors: ['#f0ece0'] }
