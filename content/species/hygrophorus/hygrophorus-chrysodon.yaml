id: hygrophorus-chrysodon
edition: full
sciName: Hygrophorus chrysodon
authority: "(Batsch) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: []
commonNames:
  en: [Gold Flecked Woodwax]
  fr: [Hygrophore à dents jaunes, Hygrophore à dents d’or]
  it: []
  de: [Goldzahn-Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 430
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated by the lists consulted, and sometimes bitter. Do not eat."
  fr: "Non classé par les listes consultées, et parfois amer. Ne pas consommer."
description:
  en: "Golden-yellow flakes edge the white cap and crown the top of the stem, making this woodwax easy to know. The cap is 3 to 7 cm across and slimy when wet. Its white, waxy gills are distant and run down the stem, and bruised parts may yellow. It grows in autumn under beech, oak or conifers, chiefly on lime-rich soil."
  fr: "Des flocons jaune d’or bordent le chapeau blanc et couronnent le sommet du pied, ce qui rend cet hygrophore facile à reconnaître. Le chapeau, de 3 à 7 cm, est visqueux par temps humide. Les lames blanches, cireuses et espacées, sont décurrentes ; les parties froissées jaunissent parfois. En automne sous hêtres, chênes ou conifères, surtout sur sol calcaire."
summary:
  en: ["Golden flakes on the cap edge and stem top", "White, spaced gills"]
  fr: ["Flocons dorés à la marge et en haut du pied", "Lames blanches espacées"]
lookAlikes:
  - id: hygrophorus-eburneus
    distinguishingFeature:
      en: "Pure white, with no yellow flakes."
      fr: "Un blanc pur, sans flocons jaunes."
    reverseFeature:
      en: "Golden flakes on the cap edge and stem."
      fr: "Des flocons dorés à la marge et sur le pied."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, yellow]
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
  cap-color: [white, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [mild, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#eee8d4', '#f0ece0', '#f0ece0', '#eee8d0', '#e6cc50'], features: [viscid, granular] }
  hymenophore: { color: '#f2eee0', attachment: decurrent, spacing: distant }
  stipe: { height: 6, width: 1, colors: ['#f0ece0', '#eee8d8'], dots: '#e4c030' }
