id: pluteus-plautus
edition: full
sciName: Pluteus plautus
authority: "(Weinm.) Gillet"
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus depauperatus, Pluteus dryophiloides, Pluteus granulatus, Pluteus hiatulus, Pluteus punctatus, Pluteus punctipes]
commonNames:
  en: [Satin Shield]
  fr: [Plutée à pied villeux]
  it: []
  de: [Verschiedenfarbiger Dachpilz, Dünnfleischiger Dachpilz, Körniger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 237
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No consulted source rates this small, variable species."
  fr: "Aucune source consultée n’évalue cette petite espèce variable."
description:
  en: "A variable little shield whose cap, 1.5 to 5 cm across, ranges from almost white to dark brown and is finely velvety or granular, with a lined edge. The free gills turn pink. The stem is downy or dotted with minute tufts and often ends in a small bulb. It grows on rotten wood of both broadleaved trees and conifers. The name covers a group that needs a microscope."
  fr: "Petit plutée variable, dont le chapeau de 1,5 à 5 cm va du presque blanc au brun foncé, finement velouté ou granuleux, strié à la marge. Lames libres, rosissantes. Le pied, pubescent ou ponctué de minuscules flocons, se termine souvent par un petit bulbe. Sur le bois pourri de feuillus comme de conifères. Ce nom recouvre un groupe d’espèces qui exige le microscope."
summary:
  en: ["Finely velvety cap with a lined edge", "Downy stem", "Free pink gills"]
  fr: ["Chapeau finement velouté à marge striée", "Pied pubescent", "Lames libres roses"]
lookAlikes:
  - id: pluteus-ephebeus
    distinguishingFeature:
      en: "A larger, grey-brown cap splitting into radial fibres."
      fr: "Un chapeau gris-brun plus grand, rompu en fibrilles radiales."
    reverseFeature:
      en: "A granular cap with a lined edge, and a downy stem."
      fr: "Un chapeau granuleux à marge striée et un pied pubescent."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, white, gray]
  host-tree: [beech, other-broadleaf, poplar, alder, oak, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, brown, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [velvety, scaly, smooth]
  smell: [mild, foul]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.2, colors: ['#745a42', '#b8a488'], features: [velvety, striate] }
  hymenophore: { color: '#e0bcaa', attachment: free, spacing: crowded }
  stipe: { height: 4, width: 0.35, colors: ['#e6dece'], dots: '#94795c', features: [velvety] }
