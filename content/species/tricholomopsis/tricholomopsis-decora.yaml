id: tricholomopsis-decora
edition: full
sciName: Tricholomopsis decora
authority: "(Fr.) Singer"
family: Incertae sedis
order: Agaricales
synonyms: [Tricholoma decorum]
commonNames:
  en: [Prunes and Custard]
  fr: [Tricholome décoré]
  it: []
  de: [Olivgelber Holzritterling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 629
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is recorded as unknown. Do not eat."
  fr: "Sa comestibilité est donnée pour inconnue. Ne pas consommer."
description:
  en: "Golden yellow in cap, gills, stem and flesh, it is sprinkled with minute olive-brown to blackish scales, densest at the cap centre. The cap measures 3 to 8 cm and often dips with age. The slim, ringless stem is commonly curved and slightly off-centre. It grows on mossy, rotting trunks of spruce and pine, mostly in mountain and northern forests."
  fr: "Jaune d’or par le chapeau, les lames, le pied et la chair, il est semé de fines squamules brun olive à noirâtres, plus denses au centre. Le chapeau mesure 3 à 8 cm et se creuse souvent avec l’âge. Le pied mince, sans anneau, est volontiers courbé et un peu excentré. Sur troncs pourris et moussus d’épicéas et de pins, surtout en montagne."
summary:
  en: ["Golden cap with tiny dark scales", "Golden gills", "On rotting conifer trunks"]
  fr: ["Chapeau doré à fines squamules sombres", "Lames dorées", "Sur troncs pourris de conifères"]
lookAlikes:
  - id: gymnopilus-penetrans
    distinguishingFeature:
      en: "A smooth cap and rust-spotted gills with rusty spores."
      fr: "Un chapeau lisse et des lames tachées de rouille, à sporée rouille."
    reverseFeature:
      en: "Dark scales and white spores."
      fr: "Des squamules sombres et une sporée blanche."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [yellow, olive]
  host-tree: [spruce, pine]
  flesh-color: [yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [yellow]
  gill-spacing: [crowded]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#a8903c', '#d4b440', '#e0c448'], scales: '#544a28' }
  hymenophore: { color: '#e4bc34', attachment: adnate, spacing: crowded }
  stipe: { height: 5.5, width: 0.7, colors: ['#e0c850', '#d4b848'] }
  flesh: { color: '#e4cc5c' }
