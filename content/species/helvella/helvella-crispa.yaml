id: helvella-crispa
edition: full
sciName: Helvella crispa
authority: "(Scop.) Fr."
family: Helvellaceae
order: Pezizales
synonyms: [Helvella nivea]
commonNames:
  en: [White Saddle]
  fr: ["Helvelle crépue"]
  it: []
  de: [Herbstlorchel, Krause Lorchel]
  es: ["Oreja de gato"]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1337
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Traditionally eaten after long cooking, and one list still rates it edible, but it is poisonous raw, sometimes even when cooked, and is suspected of containing gyromitrin-like compounds."
  fr: "Traditionnellement consommée après une longue cuisson, et encore dite comestible par une liste, elle est toxique crue, parfois même cuite, et suspectée de renfermer des composés proches de la gyromitrine."
description:
  en: >-
    The cream to pale buff head, 2 to 6 cm across, is a thin, crumpled saddle with curled lobes that stay free of the stem. The white stem, up to 12 cm tall, is deeply ribbed and pocketed, and chambered inside. The flesh is brittle in the head and gristly below. It grows along grassy woodland paths, under broadleaved trees on chalky soil, in autumn.
  fr: >-
    La tête, crème à beige pâle, de 2 à 6 cm, forme une mince selle chiffonnée, à lobes crépus libres du pied. Ce dernier, blanc, haut de 12 cm au plus, est profondément côtelé, lacuneux et cloisonné à l’intérieur. La chair est cassante dans la tête, cartilagineuse dessous. Elle pousse en automne le long des chemins herbeux, sous les feuillus, sur sol calcaire.
summary:
  en: ["Crumpled, cream saddle", "White, deeply ribbed stem", "Along paths in autumn"]
  fr: ["Selle crème chiffonnée", "Pied blanc profondément côtelé", "Le long des chemins en automne"]
lookAlikes:
  - id: helvella-lacunosa
    distinguishingFeature:
      en: "A grey to black head on a grey stem."
      fr: "Une tête grise à noire sur un pied gris."
    reverseFeature:
      en: "A cream head on a white stem."
      fr: "Une tête crème sur un pied blanc."
  - id: helvella-elastica
    distinguishingFeature:
      en: "A slender, smooth, round stem."
      fr: "Un pied grêle, lisse et cylindrique."
    reverseFeature:
      en: "A thick, deeply ribbed stem."
      fr: "Un pied épais, profondément côtelé."
traits:
  hymenophore: [smooth]
  cap-color: [white, light-brown]
  host-tree: [beech, oak, hornbeam, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [saddle, brain]
  head-attachment: [top-only, halfway, lower-edge]
morphology: { form: lobed-head, shape: saddle, height: 3.5, width: 4.5, color: '#e6d9b8', wrinkles: 0.8, stipe: { length: 7, width: 2.4, color: '#ece6d4', isRibbed: true }, interior: chambered, flesh: { color: '#eee8d8' } }
