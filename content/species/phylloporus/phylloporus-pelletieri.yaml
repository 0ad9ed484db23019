id: phylloporus-pelletieri
edition: full
sciName: Phylloporus pelletieri
authority: "(Lév.) Quél."
family: Boletaceae
order: Boletales
synonyms: [Xerocomus pelletieri]
commonNames:
  en: ["Golden Gilled Bolete"]
  fr: ["Phyllopore de Pelletier", "Phyllopore d’Europe"]
  it: []
  de: [Europäisches Goldblatt]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 215
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, but rare and red-listed in several countries: leave it in place."
  fr: "Comestible cuit, mais rare et inscrit sur plusieurs listes rouges : laissez-le en place."
description:
  en: >-
    From above it looks like a small suede bolete, with a dry, red-brown to olive-brown cap of 3 to 8 cm. Underneath are thick, bright golden gills that run down the stem, linked by so many cross-veins that they almost form pores. The stem tapers and is flushed reddish. It is an uncommon find on acid soil under beech, oak or conifers, in summer and autumn.
  fr: >-
    Vu de dessus, on dirait un petit bolet : chapeau sec et velouté de 3 à 8 cm, brun-rouge à brun olivâtre. Dessous, d’épaisses lames jaune d’or, décurrentes, si fortement anastomosées qu’elles ébauchent des pores. Pied atténué, lavé de roux. Peu commun, il vient en sol acide sous hêtres, chênes ou conifères, en été et en automne.
summary:
  en: ["Velvety red-brown cap", "Thick golden gills joined by cross-veins", "Tapering reddish stem"]
  fr: ["Chapeau brun-rouge velouté", "Lames dorées épaisses, anastomosées", "Pied roussâtre atténué"]
lookAlikes:
  - id: xerocomus-subtomentosus
    distinguishingFeature:
      en: "True tubes with angular pores under the cap."
      fr: "De vrais tubes à pores anguleux sous le chapeau."
    reverseFeature:
      en: "Golden gills linked by cross-veins."
      fr: "Des lames dorées reliées par des veines."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, red, olive]
  host-tree: [beech, oak, chestnut, spruce, pine]
  flesh-color: [yellow, white, orange-red]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow]
  gill-attachment: [decurrent, attached]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 6, colors: ['#7c452e', '#925c3a'], features: [velvety] }
  hymenophore: { color: '#e2bb2e', attachment: subdecurrent, spacing: distant }
  stipe: { height: 4.5, width: 1, colors: ['#cfa648', '#a2643c', '#c9b070'], shape: tapering }
  flesh: { color: '#ecdfae' }
