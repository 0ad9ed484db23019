id: helvella-elastica
edition: full
sciName: Helvella elastica
authority: "Bull."
family: Helvellaceae
order: Pezizales
synonyms: [Leptopodia elastica]
commonNames:
  en: [Elastic Saddle]
  fr: [Helvelle élastique]
  it: []
  de: [Elastische Lorchel]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 550
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Of no food value, and liable to upset the stomach like other saddles."
  fr: "Sans valeur alimentaire, et susceptible de causer des troubles digestifs comme les autres helvelles."
description:
  en: >-
    A small, beige to grey-brown saddle, 1 to 4 cm across, with two or three smooth lobes curving down towards the stem. The underside is pale and hairless. The whitish stem is slender, round, smooth, hollow and springy, up to 10 cm tall. It grows in small groups on damp soil beside woodland paths, under broadleaved trees and conifers, in summer and autumn.
  fr: >-
    Petite selle beige à brun-gris, de 1 à 4 cm, à deux ou trois lobes lisses rabattus vers le pied. Le dessous est pâle et glabre. Le pied blanchâtre, grêle, cylindrique, lisse, creux et élastique, atteint 10 cm. Elle pousse en petits groupes sur la terre fraîche, au bord des chemins forestiers, sous feuillus et conifères, en été et en automne.
summary:
  en: ["Small beige saddle", "Slender, smooth white stem", "Hairless underside"]
  fr: ["Petite selle beige", "Pied blanc, grêle et lisse", "Dessous glabre"]
lookAlikes:
  - id: helvella-macropus
    distinguishingFeature:
      en: "A grey cup, downy outside, on a downy stem."
      fr: "Une coupe grise, veloutée dehors, sur un pied velouté."
    reverseFeature:
      en: "A down-turned saddle on a smooth white stem."
      fr: "Une selle rabattue sur un pied blanc et lisse."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, gray, white]
  host-tree: [beech, oak, spruce, hornbeam]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [saddle, knob]
  head-attachment: [top-only, halfway, lower-edge]
morphology: { form: lobed-head, shape: saddle, height: 2, width: 2.6, color: '#b09a76', wrinkles: 0.1, stipe: { length: 7, width: 0.6, color: '#ebe4d0' }, interior: hollow, flesh: { color: '#eee8d8' } }
