id: bolbitius-titubans
edition: full
sciName: Bolbitius titubans
authority: "(Bull.) Fr."
family: Bolbitiaceae
order: Agaricales
synonyms: [Bolbitius boltonii, Bolbitius flavidus, Bolbitius fragilis, Bolbitius vitellinus]
commonNames:
  en: ["Yellow Fieldcap"]
  fr: ["Bolbitie jaune d’œuf"]
  it: []
  de: [Goldmistpilz, Verschiedenfarbiger Goldmistpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1364
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Far too thin and short-lived to eat."
  fr: "Bien trop mince et éphémère pour être consommé."
description:
  en: >-
    The cap starts as a slimy, egg-yolk yellow bell, then within a day flattens to 2 to 5 cm, fades to greyish buff and becomes deeply grooved around a yellow centre. The thin gills turn from straw to cinnamon. The pale yellow, powdered stem is hollow and so weak that it soon topples. It grows on dung, rotting straw, woodchips and manured grass.
  fr: >-
    Le chapeau, d’abord en cloche visqueuse jaune d’œuf, s’étale en un jour sur 2 à 5 cm, pâlit en beige grisâtre et se sillonne autour d’un centre resté jaune. Lames minces, paille puis cannelle. Le pied jaune pâle, poudré et creux, est si faible qu’il se couche vite. Sur fumier, paille pourrie, copeaux et herbe engraissée.
summary:
  en: ["Slimy egg-yellow cap that fades", "Grooved edge and cinnamon gills", "Very fragile stem"]
  fr: ["Chapeau visqueux jaune d’œuf, pâlissant", "Marge sillonnée et lames cannelle", "Pied très fragile"]
lookAlikes:
  - id: hygrocybe-chlorophana
    distinguishingFeature:
      en: "Thick, waxy yellow gills and white spores."
      fr: "Des lames jaunes épaisses, cireuses, et une sporée blanche."
    reverseFeature:
      en: "Thin gills turning cinnamon."
      fr: "Des lames minces devenant cannelle."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, gray, white]
  host-tree: [grassland]
  flesh-color: [yellow, white]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, dung, wood]
  clustering: [single]
  flesh-texture: [brittle]
  gill-color: [yellow, brown, orange]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 3, colors: ['#e6bc22', '#e8d060', '#d4c498'], features: [viscid, grooved] }
  hymenophore: { color: '#c49c5c', attachment: free, spacing: crowded }
  stipe: { height: 8, width: 0.3, colors: ['#efe8b8', '#f0ecd8'] }
