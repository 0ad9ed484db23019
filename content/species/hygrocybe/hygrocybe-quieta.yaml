id: hygrocybe-quieta
edition: full
sciName: Hygrocybe quieta
authority: "(Kühner) Singer"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus quietus, Hygrocybe obrussea]
commonNames:
  en: [Oily Waxcap]
  fr: [Hygrophore tranquille]
  it: []
  de: [Schnürsporiger Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 459
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted, and a species of declining grassland. Do not eat."
  fr: "Non classé par les listes consultées, et hôte de prairies en régression. Ne pas consommer."
description:
  en: "When rubbed, this waxcap gives off an oily smell like that of the oakbug milkcap. The cap, 2 to 7 cm across, is a dull yellow to orange, greasy at first and then dry, sometimes with a greyish sheen. Its broad gills are a deeper salmon orange, and the stem is smooth and dry. It grows in old grassland and open woods."
  fr: "Frotté, cet hygrophore dégage une odeur huileuse de punaise, comme le lactaire tranquille. Le chapeau, de 2 à 7 cm, d’un jaune à orangé terne, gras puis sec, prend parfois un reflet grisâtre. Ses larges lames sont d’un orange saumoné plus soutenu ; le pied est lisse et sec. Il vient dans les vieilles prairies et les bois clairs."
summary:
  en: ["Salmon-orange gills under a dull yellow cap", "Oily smell"]
  fr: ["Lames orange saumoné sous un chapeau jaune terne", "Odeur huileuse"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [yellow, orange]
  host-tree: [grassland, other-broadleaf]
  flesh-color: [yellow, orange-red]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [orange, yellow, pink]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [foul, chemical, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#dca03c', '#e0b448', '#e4c05c'] }
  hymenophore: { color: '#e89c5c', attachment: adnate, spacing: distant }
  stipe: { height: 5.5, width: 0.7, colors: ['#e4b040', '#e0a03c'] }
  flesh: { color: '#e8c060' }
