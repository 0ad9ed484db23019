id: cordyceps-militaris
edition: full
sciName: Cordyceps militaris
authority: "(L.) Link"
family: Cordycipitaceae
order: Hypocreales
synonyms: []
commonNames:
  en: [Scarlet Caterpillarclub]
  fr: [Cordyceps militaire, Cordyceps guerrier]
  it: []
  de: [Orangegelbe Puppenkernkeule, Puppen-Kernkeule]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 464
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Cultivated strains are sold as supplements, but the lists consulted do not rate wild ones. Do not eat it."
  fr: "Des souches cultivées sont vendues en compléments, mais les listes consultées n’évaluent pas la forme sauvage. Ne le consommez pas."
description:
  en: >-
    A bright orange club, 2 to 6 cm tall, whose slightly swollen upper part is roughened by tiny pimples. The smooth, paler, wavy stem leads down to a buried moth pupa or caterpillar, which the fungus has killed; careful digging reveals it. It appears singly or a few together in mossy grass and along woodland edges, from late summer to late autumn.
  fr: >-
    Massue orange vif, haute de 2 à 6 cm, dont la partie supérieure, un peu renflée, est hérissée de fines papilles. Le pied lisse, plus pâle et flexueux, mène à une chrysalide ou à une chenille enterrée, que le champignon a tuée ; on la découvre en creusant avec soin. Il paraît isolé ou par quelques-uns dans l’herbe moussue et les lisières, de la fin de l’été à la fin de l’automne.
summary:
  en: ["Orange club with a pimpled head", "Rises from a buried pupa", "In mossy grass"]
  fr: ["Massue orange à tête papilleuse", "Naît d’une chrysalide enterrée", "Dans l’herbe moussue"]
lookAlikes:
  - id: clavulinopsis-helvola
    distinguishingFeature:
      en: "A smooth yellow club with no insect beneath."
      fr: "Une massue jaune et lisse, sans insecte à la base."
    reverseFeature:
      en: "A pimpled orange head, rising from a pupa."
      fr: "Une tête orange papilleuse, issue d’une chrysalide."
traits:
  hymenophore: [smooth]
  cap-color: [orange, red]
  host-tree: [grassland, oak, beech, spruce, pine]
  flesh-color: [yellow, orange-red, white]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [club]
morphology: { form: club, shape: oval-head, height: 4.5, width: 0.6, color: '#dc6420', stipeColor: '#e4924c', isPimpled: true, flesh: { color: '#eec088' } }
