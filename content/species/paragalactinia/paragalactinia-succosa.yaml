id: paragalactinia-succosa
edition: full
sciName: Paragalactinia succosa
authority: "(Berk.) Van Vooren"
family: Pezizaceae
order: Pezizales
synonyms: [Galactinia succosa, Peziza succosa]
commonNames:
  en: [Yellowing Cup]
  fr: [Pézize à suc]
  it: []
  de: [Gelbmilchender Becherling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 373
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Not rated in the lists consulted; many cup fungi are harmful raw."
  fr: "Non évaluée dans les listes consultées ; beaucoup de pézizes sont toxiques crues."
description:
  en: >-
    A stemless cup, 2 to 6 cm across, hazel to grey-brown inside and paler outside, often yellowish near the rim. When the brittle flesh is broken it releases a juice that turns bright yellow within a minute or two. It grows in small groups on bare, damp clay or chalky soil beside paths in broadleaved woods, in summer and early autumn.
  fr: >-
    Coupe sessile de 2 à 6 cm, noisette à brun-gris à l’intérieur, plus pâle à l’extérieur et souvent jaunâtre près du bord. À la cassure, la chair fragile laisse sourdre un suc qui devient jaune vif en une ou deux minutes. Elle pousse en petits groupes sur la terre nue et fraîche, argileuse ou calcaire, au bord des chemins sous feuillus, en été et en début d’automne.
summary:
  en: ["Grey-brown cup", "Juice turning bright yellow", "On bare woodland soil"]
  fr: ["Coupe brun-gris", "Suc devenant jaune vif", "Sur la terre nue des bois"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, gray, yellow]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color: [white, yellow]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 4, innerColor: '#9c8460', outerColor: '#ccc0a0', flesh: { color: '#e6dec6', changeColor: '#dcc83c' } }
