id: hygrophorus-pustulatus
edition: full
sciName: Hygrophorus pustulatus
authority: "(Pers.) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: [Limacium pustulatum, Hygrophorus odoratus, Hygrophorus tephroleucus]
commonNames:
  en: [Blistered woodwax]
  fr: [Hygrophore pustuleux, Hygrophore à pied pustuleux]
  it: []
  de: [Schwarzpunktierter Schneckling, Pustel-Schneckling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 295
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Edible once cooked, but small and bland."
  fr: "Comestible une fois cuit, mais petit et fade."
description:
  en: "Tiny blackish dots pepper the dry, white stem of this late woodwax. The grey-brown cap, 2 to 5 cm wide, is slightly sticky, with a darker, minutely scaly centre. The pure white gills are waxy and distant, and run down the stem. It has almost no smell and appears in troops in mossy spruce forests, often after the first frosts."
  fr: "De minuscules points noirâtres criblent le pied blanc et sec de cet hygrophore tardif. Le chapeau gris-brun, de 2 à 5 cm, un peu visqueux, est plus sombre et finement squamuleux au centre. Les lames d’un blanc pur sont cireuses, espacées et décurrentes. Presque inodore, il paraît en troupes dans les pessières moussues, souvent après les premières gelées."
summary:
  en: ["White stem dotted with black", "Grey-brown cap", "Spaced white gills, under spruce"]
  fr: ["Pied blanc ponctué de noir", "Chapeau gris-brun", "Lames blanches espacées, sous épicéas"]
lookAlikes:
  - id: tricholoma-virgatum
    distinguishingFeature:
      en: "A pointed, streaky cap, notched gills and an undotted stem."
      fr: "Un chapeau pointu vergeté, des lames échancrées et un pied non ponctué."
    reverseFeature:
      en: "A dotted stem and gills running down it."
      fr: "Un pied ponctué et des lames décurrentes."
  - id: armillaria-cepistipes
    distinguishingFeature:
      en: "A yellow-brown cap and a veiled, bulbous stem, on wood."
      fr: "Un chapeau brun-jaune et un pied voilé, bulbeux, sur bois."
    reverseFeature:
      en: "A grey cap and a black-dotted stem without veil."
      fr: "Un chapeau gris et un pied ponctué de noir, sans voile."
    isExpertOnly: true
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
  cap-color: [gray, light-brown]
  host-tree: [spruce]
  flesh-color: [white]
  cap-surface: [viscid, scaly, dry]
  cap-diameter: [under-6]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate, funnel]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.8, colors: ['#645a50', '#8c8478', '#aca69c'], features: [viscid] }
  hymenophore: { color: '#f2eee4', attachment: subdecurrent, spacing: distant }
  stipe: { height: 6, width: 0.7, colors: ['#eeeae2', '#e4e0d8'], dots: '#403a36' }
