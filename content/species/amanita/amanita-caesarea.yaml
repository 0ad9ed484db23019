id: amanita-caesarea
edition: full
sciName: Amanita caesarea
authority: "(Scop.) Pers."
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus caesareus, Amanita aurantia]
commonNames:
  en: ["Caesar’s Mushroom"]
  fr: ["Oronge", "Amanite des Césars"]
  it: ["Ovolo buono"]
  de: [Kaiserling]
  es: ["Oronja"]
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 379
fruitingMonths: [7,8,9,10]
edibility: edible
edibilityNote:
  en: "A prized edible, protected in some countries. Never collect closed eggs, which can be confused with those of the death cap."
  fr: "Comestible très recherché, protégé dans certains pays. Ne récoltez jamais les œufs fermés, que l’on peut confondre avec ceux de l’amanite phalloïde."
description:
  en: "A glossy orange cap, 8 to 18 cm across and lined at the edge, breaks out of a thick white egg, sometimes keeping one large flap of it. The gills, the hanging ring and the stem are all golden yellow, and the base remains in a roomy white sac. The flesh is white, yellow towards the surface. It needs warmth, fruiting after summer storms under oak and chestnut, mostly in southern Europe."
  fr: "D’un œuf blanc et épais sort un chapeau orange vif de 8 à 18 cm, luisant, strié à la marge, gardant parfois un large lambeau de voile. Les lames, l’anneau en jupe et le pied sont jaune d’or ; la base reste logée dans une ample volve blanche. Chair blanche, jaune en périphérie. Thermophile, elle paraît après les orages d’été sous chênes et châtaigniers, surtout dans le sud de l’Europe."
summary:
  en: ["Bare orange cap", "Golden gills, ring and stem", "Large white sac"]
  fr: ["Chapeau orange et nu", "Lames, anneau et pied jaune d’or", "Ample volve blanche"]
lookAlikes:
  - id: amanita-crocea
    distinguishingFeature:
      en: "Whitish gills and no ring."
      fr: "Des lames blanchâtres et pas d’anneau."
    reverseFeature:
      en: "Golden gills and a golden ring."
      fr: "Des lames et un anneau jaune d’or."
traits:
  hymenophore: [gills]
  cap-color: [orange, red, yellow]
  host-tree: [oak, chestnut, beech, cistus]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [convex, bell]
  cap-margin: [striate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white, yellow]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 12, colors: ['#d4501a', '#e47420', '#eb9a30'], features: [striate] }
  hymenophore: { color: '#edc84c', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 2.3, colors: ['#ecca58'], ring: skirt, ringColor: '#ecc850', volva: sac, volvaColor: '#f2eee2' }
