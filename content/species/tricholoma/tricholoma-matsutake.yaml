id: tricholoma-matsutake
edition: full
sciName: Tricholoma matsutake
authority: "(S. Ito & S. Imai) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma goliath, Tricholoma nauseosum]
commonNames:
  en: [Matsutake, Spicy Knight]
  fr: [Matsutaké, Tricholome Matsutaké]
  it: []
  de: [Starkriechender Ritterling, Matsutake]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikidata]
franceRecordCount: 18
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Highly prized, cooked, especially in Japan. Outside northern Europe it is scarce and should be left. It resembles suspect ringed knights."
  fr: "Très recherché, surtout au Japon, il se mange cuit. Rare en Europe hors des pays nordiques, il mérite d’être épargné. Il ressemble à des tricholomes annelés suspects."
description:
  en: >-
    The firm cap, 6 to 20 cm wide, bears broad, flattened brown scales on a cream ground. A thick, cottony veil hides the crowded, whitish gills and leaves a ring; the long, deeply buried stem is white above it and belted with brown below. Its scent is powerful, sweet and spicy, recalling cinnamon. It grows in old pine forests on poor, sandy soil, chiefly in Fennoscandia.
  fr: >-
    Chapeau ferme de 6 à 20 cm, à larges écailles brunes apprimées sur fond crème. Un épais voile cotonneux cache les lames, serrées et blanchâtres, puis laisse un anneau ; le pied, long et profondément enterré, est blanc au-dessus, chiné de brun au-dessous. Parfum puissant, suave et épicé, rappelant la cannelle. Dans les vieilles pinèdes sur sable pauvre, surtout en Fennoscandie.
summary:
  en: ["Powerful sweet, spicy scent", "Brown scales on a cream cap", "Long stem belted below a cottony ring"]
  fr: ["Puissant parfum suave et épicé", "Écailles brunes sur chapeau crème", "Long pied chiné sous un anneau cotonneux"]
lookAlikes:
  - id: tricholoma-focale
    distinguishingFeature:
      en: "An orange to brick-red cap and a mealy smell."
      fr: "Un chapeau orangé à rouge brique et une odeur de farine."
    reverseFeature:
      en: "Brown scales on cream, and a sweet, spicy scent."
      fr: "Des écailles brunes sur fond crème et un parfum suave, épicé."
  - id: catathelasma-imperiale
    distinguishingFeature:
      en: "A double ring, decurrent gills and a mealy smell."
      fr: "Un double anneau, des lames décurrentes et une odeur de farine."
    reverseFeature:
      en: "A single ring, notched gills and a spicy scent."
      fr: "Un anneau simple, des lames échancrées et un parfum épicé."
  - id: tricholoma-pessundatum
    distinguishingFeature:
      en: "A slimy, red-brown cap, no ring and a mealy smell."
      fr: "Un chapeau visqueux brun-rouge, pas d’anneau et une odeur de farine."
    reverseFeature:
      en: "A dry, scaly cap and a cottony ring."
      fr: "Un chapeau sec, écailleux, et un anneau cotonneux."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, white]
  host-tree: [pine, spruce]
  cap-surface: [scaly, fibrous]
  cap-diameter: [6-to-12, over-12]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [spicy, fruity]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [present]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [banded, scaly]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 12, colors: ['#9a7048','#cdb48e','#e4d6ba'], scales: '#84582f', scaleKind: coarse, features: [inrolled,fringed] }
  hymenophore: { color: '#eee6d0', attachment: notched, spacing: crowded }
  stipe: { height: 12, width: 2.6, colors: ['#efe9da','#dfcdae'], shape: tapering, ring: sheath, bands: '#93683f' }
