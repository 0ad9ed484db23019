id: inosperma-bongardii
edition: full
sciName: Inosperma bongardii
authority: "(Weinm.) Matheny & Esteve-Rav."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe bongardii]
commonNames:
  en: [Fruity Fibrecap]
  fr: [Inocybe à odeur de poire, Inocybe à odeur de benjoin]
  it: []
  de: ["Duftender Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 657
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Analyses have found no muscarine in it, but it is easily confused with fibrecaps that are rich in it. Severe poisoning is possible: the Danish list rates it deadly."
  fr: "Les analyses n’y ont pas trouvé de muscarine, mais il se confond aisément avec des inocybes qui en sont riches. Une intoxication grave est possible : la liste danoise le classe mortel."
description:
  en: >-
    A strong, sweet scent of overripe pears or balsam announces this fibrecap. The bell-shaped cap, 3 to 6 cm wide, has flat pinkish-brown scales on a paler ground. The long, fibrous stem has no bulb and reddens when handled, as does the cut flesh. The gills turn olive-brown with a white edge. It grows on chalky soil under broadleaf trees and spruce.
  fr: >-
    Une forte odeur suave de poire blette ou de benjoin signale cet inocybe. Chapeau campanulé de 3 à 6 cm, à mèches apprimées brun rosé sur fond plus pâle. Le long pied fibrilleux, sans bulbe, rougit au toucher, comme la chair à la coupe. Lames devenant brun olivâtre, à arête blanche. En sol calcaire, sous feuillus et épicéas.
summary:
  en: ["Scaly pinkish-brown cap", "Reddening flesh", "Strong sweet, fruity scent"]
  fr: ["Chapeau méchuleux brun rosé", "Chair rougissante", "Forte odeur suave et fruitée"]
lookAlikes:
  - id: inosperma-cervicolor
    distinguishingFeature:
      en: "A musty, earthy smell and darker, raised scales."
      fr: "Une odeur terreuse de moisi et des mèches plus sombres, retroussées."
    reverseFeature:
      en: "A sweet, fruity scent."
      fr: "Une odeur suave et fruitée."
traits:
  hymenophore: [gills]
  flesh-color-change: [pink-red, none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, pink, dark-brown]
  host-tree: [beech, oak, hornbeam, spruce, other-broadleaf, pine]
  flesh-color: [white, orange-red]
  cap-surface: [scaly, fibrous]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray, olive]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [fruity]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 4.2, colors: ['#a47e62', '#c8ac90'], scales: '#8c5e46' }
  hymenophore: { color: '#a8916e', attachment: notched, spacing: medium, edgeColor: '#eee6d6' }
  stipe: { height: 7, width: 0.7, colors: ['#e0d0bc', '#bc9478'], fibrils: '#a06c56' }
  flesh: { color: '#ece2d2', change: '#d4988a' }
