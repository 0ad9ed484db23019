id: humaria-hemisphaerica
edition: full
sciName: Humaria hemisphaerica
authority: "(Wiggers) Fuckel"
family: Pyronemataceae
order: Pezizales
synonyms: [Peziza hemisphaerica, Patella albida]
commonNames:
  en: [Glazed Cup, Brown-haired White Cup]
  fr: ["Pézize hémisphérique", "Lachnée hémisphérique"]
  it: []
  de: [Halbkugeliger Borstlingsbecherling, Halbkugeliger Borstling, Halbkugeliger Borstenbecherling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 451
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Too small and bristly to eat."
  fr: "Trop petite et trop hérissée pour être mangée."
description:
  en: >-
    A neat, stemless bowl, 1 to 3 cm across, with a smooth, greyish-white inside like glazed porcelain. The outside and rim are covered in stiff, dark brown hairs. It starts almost closed and stays deeply cupped. The flesh is thin and pale. It grows in small groups on damp, shaded soil or very rotten wood in woodland, in summer and autumn.
  fr: >-
    Petit bol régulier et sessile, de 1 à 3 cm, à intérieur lisse, blanc grisâtre, comme de la porcelaine vernie. L’extérieur et le bord sont couverts de poils raides, brun sombre. D’abord presque fermée, elle reste profondément creusée. Chair mince et pâle. Elle pousse en petits groupes sur la terre humide et ombragée ou le bois très pourri des forêts, en été et en automne.
summary:
  en: ["Small bowl, grey-white inside", "Stiff brown hairs outside", "On damp woodland soil"]
  fr: ["Petit bol blanc-gris dedans", "Poils bruns et raides dehors", "Sur la terre humide des bois"]
lookAlikes:
  - id: geopora-sumneriana
    distinguishingFeature:
      en: "A larger, sunken cup that splits into lobes, under cedars in spring."
      fr: "Une coupe plus grande, enterrée, fendue en lobes, sous les cèdres au printemps."
    reverseFeature:
      en: "A small bowl with an entire rim, in summer and autumn."
      fr: "Un petit bol à bord entier, en été et en automne."
traits:
  hymenophore: [smooth]
  cap-color: [white, gray, light-brown]
  host-tree: [beech, oak, hornbeam, spruce]
  flesh-color: [white]
  cap-diameter: [under-6]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 2, innerColor: '#d8d8ce', outerColor: '#94704a', hairColor: '#54381f', waviness: 0.1, gloss: 0.4, flesh: { color: '#e6e0d0' } }
