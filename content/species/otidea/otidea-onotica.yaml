id: otidea-onotica
edition: full
sciName: Otidea onotica
authority: "(Pers.) Fuckel"
family: Pyronemataceae
order: Pezizales
synonyms: [Peziza onotica]
commonNames:
  en: [Hare's Ear]
  fr: [Oreille de lièvre]
  it: []
  de: [Eselsohr, Rötlicher Öhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 744
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The German list accepts it cooked, but no other list consulted does, and it is harmful raw by common report. Not recommended."
  fr: "La liste allemande l’admet cuite, mais aucune autre liste consultée ne le fait, et elle est réputée toxique crue. Déconseillée."
description:
  en: >-
    Upright, elongated cups, 3 to 10 cm tall, are split down one side like a hare’s ear. They are ochre yellow outside and flushed apricot or pink inside, often with rusty spots in age. The short base is white and downy, and the flesh thin and brittle. It grows in clusters in the litter of oak and beech woods, sometimes under conifers, in late summer and autumn.
  fr: >-
    Coupes dressées et allongées, hautes de 3 à 10 cm, fendues d’un côté comme une oreille de lièvre. Jaune ocre à l’extérieur, elles sont lavées d’abricot ou de rose à l’intérieur, souvent piquetées de rouille avec l’âge. La courte base est blanche et duveteuse, la chair mince et cassante. Elle pousse en touffes dans la litière des chênaies et hêtraies, parfois sous conifères, en fin d’été et en automne.
summary:
  en: ["Tall, ear-shaped yellow cup", "Pink flush inside", "Downy white base"]
  fr: ["Haute coupe jaune en oreille", "Intérieur lavé de rose", "Base blanche duveteuse"]
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange, pink]
  host-tree: [oak, beech, hornbeam, spruce]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: split, width: 4, innerColor: '#e4ac74', outerColor: '#dcb45c', stipe: { length: 1, width: 0.8, color: '#ece4ce' }, flesh: { color: '#eee0b8' } }
