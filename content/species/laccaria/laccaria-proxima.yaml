id: laccaria-proxima
edition: full
sciName: Laccaria proxima
authority: "(Boud.) Pat."
family: Hydnangiaceae
order: Agaricales
synonyms: [Clitocybe proxima]
commonNames:
  en: [Scurfy Deceiver]
  fr: [Laccaire de Moeller]
  it: []
  de: [Braunroter Lacktrichterling, Fuchsiger Lacktrichterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1138
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Often gathered with the deceiver, but rated edible by just one source consulted, so not recommended here."
  fr: "Souvent ramassé avec le laccaire laqué, il n’est dit comestible que par une source et n’est donc pas recommandé ici."
description:
  en: "This is the tall, sturdy deceiver of heaths and bogs. Its orange-brown cap, 3 to 8 cm across, breaks into small scurfy scales, especially in the middle. The pale pink gills are thick and distant. Coarse fibres streak the long stem, which has white down at its base. It grows with pine and birch on acid ground; spore shape confirms it under the microscope."
  fr: "C’est le grand laccaire robuste des landes et des tourbières. Son chapeau fauve orangé, de 3 à 8 cm, se rompt en petites squamules, surtout au centre. Lames rose pâle, épaisses et espacées. De grosses fibres rayent le long pied, feutré de blanc à la base. Sous pins et bouleaux, en sol acide ; la forme des spores le confirme au microscope."
summary:
  en: ["Scurfy orange-brown cap", "Tall, coarsely fibrous stem", "Spaced pink gills"]
  fr: ["Chapeau fauve pelucheux", "Haut pied grossièrement fibreux", "Lames roses espacées"]
lookAlikes:
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "A pointed cap, rusty gills and yellow belts on the stem."
      fr: "Un chapeau pointu, des lames rouille et un pied zébré de jaune."
    reverseFeature:
      en: "Pink gills, white spores and no veil."
      fr: "Des lames roses et une sporée blanche, sans voile."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [orange, light-brown, red, pink]
  host-tree: [spruce, pine, birch]
  flesh-color: [orange-red, white, brown]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, orange, red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  gill-color: [pink]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#ac6034', '#bc7848', '#cc9464'], scales: '#9c5830' }
  hymenophore: { color: '#dcb0a0', attachment: adnate, spacing: distant }
  stipe: { height: 10, width: 0.8, colors: ['#b46c44', '#a05c38'], fibrils: '#d0a07c', mycelium: '#eeeae0' }
  flesh: { color: '#d8b098' }
