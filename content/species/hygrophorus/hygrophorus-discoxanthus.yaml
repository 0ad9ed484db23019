id: hygrophorus-discoxanthus
edition: full
sciName: Hygrophorus discoxanthus
authority: "(Fr.) Rea"
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus chrysaspis]
commonNames:
  en: [Yellowing Woodwax]
  fr: [Hygrophore à disque jaune]
  it: []
  de: [Verfärbender Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 379
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "It has no edibility rating in the lists consulted. Do not eat."
  fr: "Il n’a pas de classement alimentaire dans les listes consultées. Ne pas consommer."
description:
  en: "White when it emerges, this slimy woodwax turns yellow and then rusty brown as it ages or dries, starting at the cap edge and gills. The cap is 3 to 7 cm across, with thick, spaced gills running down a glutinous stem. It has a sourish, aromatic smell and grows only with beech, on lime-rich soil, from late summer."
  fr: "Blanc à sa sortie de terre, cet hygrophore visqueux jaunit puis devient brun rouille en vieillissant ou en séchant, à commencer par la marge et les lames. Le chapeau mesure 3 à 7 cm ; les lames épaisses et espacées descendent sur un pied glutineux. D’odeur aromatique acidulée, il ne vient que sous les hêtres, sur calcaire, dès la fin de l’été."
summary:
  en: ["Slimy white cap turning rusty", "Gills browning with age", "Under beech"]
  fr: ["Chapeau blanc visqueux, roussissant", "Lames brunissant avec l’âge", "Sous hêtres"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white, yellow, light-brown, orange]
  host-tree: [beech]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white, yellow, brown]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [spicy, foul, fruity]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#ece0c0', '#eadcb8', '#d4ac68'], features: [viscid] }
  hymenophore: { color: '#e4cc9c', attachment: decurrent, spacing: distant, youngColor: '#f0ece0' }
  stipe: { height: 6.5, width: 0.9, colors: ['#f0eadc', '#e0cca0'], shape: tapering, features: [viscid] }
