id: russula-illota
edition: full
sciName: Russula illota
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Freckled Brittlegill]
  fr: [Russule mal lavée, Russule tachée, Russule à arêtes ponctuées]
  it: []
  de: [Morsetäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 357
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Acrid and nauseating, like the related Stinking Brittlegill, which is toxic."
  fr: "Âcre et écœurante, comme sa parente toxique la russule fétide."
description:
  en: >-
    The gill edges, marked with dark brown dots and dashes like Morse code, identify this large brittlegill. Its dirty ochre cap, 7 to 14 cm wide, is furrowed at the margin and coated in a greyish-violet slime when young. The chambered stem is speckled too. It smells both rancid and of bitter almonds, and grows under broadleaved trees and conifers.
  fr: >-
    L’arête des lames, marquée de points et de tirets brun sombre comme du morse, signe cette grande russule. Le chapeau ocre sale, de 7 à 14 cm, cannelé à la marge, est enduit dans la jeunesse d’un mucus gris violacé. Le pied caverneux est lui aussi moucheté. Elle sent à la fois le rance et l’amande amère, et vient sous feuillus et conifères.
summary:
  en: ["Gill edges dotted dark brown", "Slimy, dirty ochre cap", "Rancid almond smell"]
  fr: ["Arête des lames ponctuée de brun", "Chapeau ocre sale, glutineux", "Odeur rance et d’amande"]
lookAlikes:
  - id: russula-foetens
    distinguishingFeature:
      en: "Undotted gill edges and no almond note."
      fr: "Des arêtes non ponctuées et aucune note d’amande."
    reverseFeature:
      en: "Dark dots along the gill edges."
      fr: "Des points sombres sur l’arête des lames."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [beech, oak, spruce, hornbeam]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [aniseed, foul]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth, scaly]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10.5, colors: ['#8c6c44', '#b8945c'], features: [viscid, grooved] }
  hymenophore: { color: '#e6d8b4', attachment: adnate, hasEqualGills: true, edgeColor: '#644438' }
  stipe: { height: 8, width: 2.5, colors: ['#e8dec4', '#ccb48c'], dots: '#745040' }
