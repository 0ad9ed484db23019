id: suillus-tridentinus
edition: lite
sciName: Suillus tridentinus
authority: "(Bres.) Singer"
family: Suillaceae
order: Boletales
synonyms: [Boletus tridentinus]
commonNames:
  en: []
  fr: ["Bolet du Trentin"]
  it: []
  de: [Rostroter Lärchen-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 94
fruitingMonths: [7,8,9,10]
edibility: edible
edibilityNote:
  en: "Edible peeled and well cooked, but mediocre and possibly laxative. It is rare outside the limestone Alps and better left."
  fr: "Comestible pelé et bien cuit, mais médiocre et parfois laxatif. Rare hors des Alpes calcaires, il mérite d’être épargné."
description:
  en: >-
    Orange pores set this larch bolete apart. The cap, 5–12 cm wide, is apricot to rusty cinnamon, slimy when wet and
    marked with darker, flattened fibrous scales. The pores are wide and angular, run slightly down the stem, and
    deepen from yellow-orange to rust. The stem matches the cap, with a whitish, short-lived ring and a slight net
    above it. The yellow to salmon-tinged flesh may slowly redden but never turns blue. The smell is faintly fruity.
    It grows with larch on limestone, chiefly in the Alps, in summer and autumn.
  fr: >-
    Ses pores orangés le distinguent des autres bolets des mélèzes. Chapeau de 5 à 12 cm, abricot à cannelle rouillé,
    visqueux par temps humide, orné de mèches apprimées plus sombres. Pores amples, anguleux, un peu décurrents, jaune
    orangé puis rouille. Le pied, concolore au chapeau et légèrement réticulé au sommet, porte un anneau blanchâtre
    fugace. La chair, jaune à saumonée, peut roussir lentement mais ne bleuit jamais. Légère odeur fruitée. Sous
    mélèzes, sur calcaire, principalement dans les Alpes, en été et en automne.
summary:
  en: ["Rusty-orange cap with flattened scales", "Wide orange pores", "Fleeting whitish ring", "With larch on limestone"]
  fr: ["Chapeau orange rouille à mèches apprimées", "Pores amples et orangés", "Anneau blanchâtre fugace", "Sous mélèzes, sur calcaire"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-grevillei
    distinguishingFeature:
      en: "A smooth cap and small yellow pores."
      fr: "Un chapeau lisse et de petits pores jaunes."
    reverseFeature:
      en: "A fibrous-scaly cap and wide orange pores."
      fr: "Un chapeau méchuleux et des pores amples, orangés."
  - id: suillus-cavipes
    distinguishingFeature:
      en: "A dry, shaggy cap, yellow-olive pores and a hollow stem."
      fr: "Un chapeau sec et pelucheux, des pores jaune olive et un pied creux."
    reverseFeature:
      en: "A slimy cap, orange pores and a solid stem."
      fr: "Un chapeau visqueux, des pores orangés et un pied plein."
traits:
  hymenophore: [pores]
  cap-color: [orange, light-brown, red, yellow]
  pore-color: [orange, brown, yellow, red]
  pore-bruising: [brown, none]
  stipe-ornament: [plain, reticulum]
  host-tree: [larch]
  flesh-color-change: [none, pink-red]
  flesh-color: [yellow, orange-red]
  pore-size: [wide]
  cap-surface: [viscid, scaly, dry, fibrous]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, absent]
  stipe-color: [brown, yellow, yellow-and-red, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown, orange]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [red, brown, yellow]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  reticulum-mesh: [fine, coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 8, heightRatio: 0.56, waviness: 0.65, colors: ['#ad5e2a', '#c27434', '#d6944c'], mottleColor: '#d29450', viscidity: 0.7, fibrils: 0.6, scales: { color: '#8c4824', size: 0.28, relief: 0.15 } }
  hymenophore: { kind: pores, youngColor: '#eaa848', color: '#d67c34', marginColor: '#e09440', tubeColor: '#cc8c3c', bruiseColor: '#9c5430', poreSize: 0.14, angularity: 0.95, bulge: 0.04, isDecurrent: true }
  stipe: { height: 6.5, radii: [0.85, 0.85, 0.92, 1, 0.9], colors: ['#dc9c48', '#c8803e', '#aa6636'], streaks: { color: '#94502c', strength: 0.45 }, ring: { position: 0.25, length: 0.5, flare: 0.14, color: '#ece0c4', edgeColor: '#bc8850' } }
  flesh: { color: '#f0d890', pigments: [{ zone: stipe, color: '#e4b070', strength: 0.55 }], changes: [{ zone: all, color: '#e0aa80', strength: 0.35 }] }
