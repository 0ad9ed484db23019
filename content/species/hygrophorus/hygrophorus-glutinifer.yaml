id: hygrophorus-glutinifer
edition: full
sciName: Hygrophorus glutinifer
authority: "Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus dichrous, Hygrophorus persoonii]
commonNames:
  en: []
  fr: [Hygrophore dicolore, Baveux, Hygrophore bicolore]
  it: []
  de: [Olivgestiefelter Schneckling, Zweifarbiger Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 459
fruitingMonths: [10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Eaten in Catalonia, but only one source consulted rates it edible, too few to recommend it."
  fr: "Consommé en Catalogne, il n’est dit comestible que par une source consultée, trop peu pour le recommander."
description:
  en: "Also called Hygrophorus persoonii, this woodwax has a very slimy, bossed cap of 4 to 9 cm, dark brown at the centre and olive-grey outwards. Its white gills are thick and run down the stem. Olive-brown bands of slime pattern the tapering stem below a dry, white, granular top. It grows under oak and beech on lime-rich soil in late autumn."
  fr: "Également nommé Hygrophorus persoonii, il porte un chapeau mamelonné très visqueux de 4 à 9 cm, brun sombre au centre, gris olivâtre vers le bord. Les lames blanches sont épaisses et décurrentes. Des bandes de mucus brun olive chinent le pied atténué, sous un sommet blanc, sec et granuleux. En fin d’automne sous chênes et hêtres, sur sol calcaire."
summary:
  en: ["Slimy olive-brown cap", "Stem banded with brown slime", "Under oak or beech"]
  fr: ["Chapeau visqueux brun olive", "Pied chiné de mucus brun", "Sous chênes ou hêtres"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent, attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [dark-brown, olive, light-brown, gray]
  host-tree: [oak, beech, hornbeam]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [umbonate, convex]
  stipe-width: [over-10]
  stipe-surface: [banded]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 6.5, colors: ['#44382a', '#70603f', '#9c9070'], features: [viscid] }
  hymenophore: { color: '#f0ecdc', attachment: subdecurrent, spacing: distant }
  stipe: { height: 9, width: 1.4, colors: ['#f2eee4', '#d4ccb0'], shape: spindle, bands: '#847048', features: [viscid] }
