id: helvella-macropus
edition: full
sciName: Helvella macropus
authority: "(Pers.) P. Karst."
family: Helvellaceae
order: Pezizales
synonyms: [Cyathipodia macropus, Macropodia macropus, Macroscyphus macropus, Peziza macropus, Helvella bulbosa]
commonNames:
  en: ["Felt Saddle"]
  fr: [Helvelle à long pied]
  it: []
  de: [Grauer Langfüßer, Grauer Langfuß, Knolliger Becherpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18]
franceRecordCount: 574
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated in the lists consulted, and related to species that are poisonous raw. Do not eat it."
  fr: "Non évaluée dans les listes consultées, et parente d’espèces toxiques crues. Ne la consommez pas."
description:
  en: >-
    A shallow, grey-brown cup, 1 to 4 cm across, held up on a slender stem 2 to 5 cm tall. The inside is smooth, while the outside and the round, unribbed stem are covered in tufts of grey down. The flesh is thin and pale. It grows singly on soil or very rotten wood in broadleaved woods, in summer and autumn. Its spindle-shaped spores confirm it under a microscope.
  fr: >-
    Coupe peu profonde, brun-gris, de 1 à 4 cm, portée par un pied grêle de 2 à 5 cm. L’intérieur est lisse, tandis que l’extérieur et le pied, cylindrique et sans côtes, sont couverts d’un duvet gris en petites touffes. Chair mince et pâle. Elle vient isolée sur la terre ou le bois très pourri, sous feuillus, en été et en automne. Ses spores fusiformes la confirment au microscope.
summary:
  en: ["Grey cup on a long stem", "Downy outside", "Stem without ribs"]
  fr: ["Coupe grise longuement pédicellée", "Extérieur duveteux", "Pied sans côtes"]
traits:
  hymenophore: [smooth]
  cap-color: [gray, light-brown]
  host-tree: [beech, oak, hornbeam, birch]
  flesh-color: [white, gray]
  cap-diameter: [under-6]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: saucer, width: 2.5, innerColor: '#7c7060', outerColor: '#a09a8e', stipe: { length: 4, width: 0.35, color: '#a8a296' }, flesh: { color: '#d8d2c4' } }
