id: hygrocybe-chlorophana
edition: full
sciName: Hygrocybe chlorophana
authority: "(Fr.) Wünsche"
family: Hygrophoraceae
order: Agaricales
synonyms: [Godfrinia chlorophana, Hygrophorus chlorophanus, Hygrocybe euroflavescens, Hygrocybe flavescens, Hygrophorus euroflavescens, Hygrophorus flavescens]
commonNames:
  en: [Golden Waxcap]
  fr: [Hygrocybe jaune soufre, Hygrophore jaune soufre, Hygrophore jaunissant]
  it: []
  de: [Stumpfer Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 671
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Called edible by one source and suspect by another, and a species of threatened grassland. Do not eat."
  fr: "Comestible pour une source, suspect pour une autre, et hôte de prairies menacées. Ne pas consommer."
description:
  en: "Lemon to egg yellow throughout, this waxcap has a slimy, rounded then flat cap of 2 to 7 cm, faintly lined at the edge. The paler gills are narrowly attached. Its smooth, hollow stem is often flattened, with a lengthwise groove, and nothing blackens or smells. It is among the more frequent waxcaps of unfertilised meadows and old lawns in autumn."
  fr: "Entièrement jaune citron à jaune d’œuf, cet hygrophore a un chapeau visqueux, arrondi puis plat, de 2 à 7 cm, un peu strié au bord. Les lames plus pâles sont étroitement adnées. Le pied lisse et creux est souvent comprimé et sillonné ; ni noircissement ni odeur. C’est l’un des plus fréquents en automne dans les prés non amendés et les vieilles pelouses."
summary:
  en: ["Slimy, rounded lemon-yellow cap", "Narrowly attached pale gills", "Smooth, often grooved stem"]
  fr: ["Chapeau arrondi, visqueux, jaune citron", "Lames pâles étroitement adnées", "Pied lisse, souvent sillonné"]
lookAlikes:
  - id: hygrocybe-quieta
    distinguishingFeature:
      en: "A drier cap, salmon-orange gills and an oily smell."
      fr: "Un chapeau plus sec, des lames orange saumoné et une odeur huileuse."
    reverseFeature:
      en: "A slimy cap, pale yellow gills and no smell."
      fr: "Un chapeau visqueux, des lames jaune pâle, sans odeur."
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
  cap-margin: [striate, plain]
  spore-print: [white]
  cap-color: [yellow, orange]
  host-tree: [grassland]
  flesh-color: [yellow]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  gill-color: [yellow, white]
  gill-spacing: [distant]
  cap-shape: [convex]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#e8c028', '#ecd43c'], features: [viscid, striate] }
  hymenophore: { color: '#f0e490', attachment: notched, spacing: distant }
  stipe: { height: 6, width: 0.7, colors: ['#ecd440', '#e8cc3c'] }
  flesh: { color: '#f0e070' }
