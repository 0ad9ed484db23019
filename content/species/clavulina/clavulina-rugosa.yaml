id: clavulina-rugosa
edition: full
sciName: Clavulina rugosa
authority: "(Bull.) J. Schröt."
family: Clavulinaceae
order: Cantharellales
synonyms: [Clavaria rugosa, Ramaria rugosa]
commonNames:
  en: ["Wrinkled Club"]
  fr: [Clavaire rugueuse]
  it: []
  de: [Runzeliger Korallenpilz, Runzelige Koralle, Runzeliger Keulenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1036
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "The lists consulted give no rating for this slight fungus. Do not eat it."
  fr: "Les listes consultées n’évaluent pas cette espèce sans consistance. Ne la consommez pas."
description:
  en: >-
    A whitish to greyish-cream club, 4 to 12 cm tall and up to 1 cm thick, uneven and wrinkled along its length. It is often flattened or twisted, and may bear a few short, blunt branches like antlers. The white flesh is soft and breaks easily. It grows in scattered groups in moss and along paths, under conifers and broadleaved trees, in autumn.
  fr: >-
    Massue blanchâtre à crème grisâtre, haute de 4 à 12 cm pour 1 cm d’épaisseur au plus, bosselée et ridée en long. Souvent aplatie ou tordue, elle porte parfois quelques courts rameaux obtus, en andouillers. La chair blanche est tendre et fragile. Elle pousse en groupes épars dans la mousse et au bord des sentiers, sous conifères et feuillus, en automne.
summary:
  en: ["Whitish club with lengthwise wrinkles", "Few or no branches", "In woodland moss"]
  fr: ["Massue blanchâtre ridée en long", "Peu ou pas ramifiée", "Dans la mousse des bois"]
traits:
  hymenophore: [smooth]
  cap-color: [white, gray]
  host-tree: [spruce, beech, oak, pine]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [club, coral]
  coral-branching: [branches]
morphology: { form: club, shape: finger, height: 7, width: 0.8, color: '#e8e0cc', flesh: { color: '#eee8d8' } }
