id: vascellum-pratense
edition: full
sciName: Vascellum pratense
authority: "(Pers.) Kreisel"
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon pratense, Calvatia depressa, Lycoperdon depressum, Lycoperdon hyemale, Vascellum depressum]
commonNames:
  en: [Meadow Puffball]
  fr: [Vesse de loup des prés, Vesse de loup à diaphragme]
  it: []
  de: [Wiesen-Stäubling, Abgeflachter Wiesenstäubling, Wiesen-Staubbecher]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1067
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Occasionally eaten young, but unrated in the lists consulted. Do not eat it."
  fr: "Parfois mangée jeune, mais non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A squat, flat-topped puffball, 2 to 5 cm across, white to cream and scurfy with tiny spines that soon rub off. Cut lengthwise, it shows a thin membrane separating the spore mass from the spongy base. The top eventually opens wide, leaving a shiny brown bowl. It is common in groups on lawns, golf courses and pastures from summer to late autumn.
  fr: >-
    Vesse trapue à sommet aplati, de 2 à 5 cm, blanche à crème, poudrée de minuscules aiguillons vite effacés. Coupée en long, elle montre un mince diaphragme qui sépare la gléba de la base spongieuse. Le sommet finit par s’ouvrir largement et laisse une coupe brune et luisante. Elle est commune en groupes sur les pelouses, les golfs et les pâtures, de l’été à la fin de l’automne.
summary:
  en: ["Flat-topped white ball in grass", "Membrane above the spongy base", "Opens into a bowl"]
  fr: ["Boule blanche à sommet plat, dans l’herbe", "Membrane au-dessus de la base spongieuse", "S’ouvre en coupe"]
lookAlikes:
  - id: bovista-plumbea
    distinguishingFeature:
      en: "A smooth, round ball with no sterile base."
      fr: "Une boule lisse et ronde, sans base stérile."
    reverseFeature:
      en: "A scurfy skin and a spongy base under a membrane."
      fr: "Une peau furfuracée et une base spongieuse sous un diaphragme."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown, yellow]
  host-tree: [grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 3.2, width: 3.8, colors: ['#ded2b4', '#eee6d0'], ornament: granules, matureColor: '#72643c', flesh: { color: '#f2eee2' } }
