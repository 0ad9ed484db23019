id: paragyromitra-infula
edition: full
sciName: Paragyromitra infula
authority: "(Schaeff.) X.C. Wang & W.Y. Zhuang"
family: Discinaceae
order: Pezizales
synonyms: [Gyromitra infula, Helvella infula]
commonNames:
  en: [Pouched False Morel, Saddle-shaped False Morel]
  fr: [Gyromitre en turban]
  it: []
  de: [Bischofsmütze]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 167
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Suspected of containing gyromitrin, like the related false morels, which damages the liver after a delay of several hours."
  fr: "Soupçonné de contenir, comme les gyromitres voisins, de la gyromitrine, qui atteint le foie après un délai de plusieurs heures."
description:
  en: >-
    The cinnamon to chestnut head, 3 to 10 cm across, is drawn up into two to four points like a mitre. It is uneven but not brain-like, and its edges are fused to the stem. The stem is hollow, unribbed, whitish to pinkish lilac. The flesh is thin and brittle. Unlike its spring relatives it fruits in autumn, on rotten conifer wood and old timber yards, mainly in the mountains.
  fr: >-
    La tête, cannelle à châtain, de 3 à 10 cm, se relève en deux à quatre pointes, comme une mitre. Bosselée mais non cérébriforme, elle a les bords soudés au pied. Celui-ci est creux, sans côtes, blanchâtre à rose lilacin. Chair mince et cassante. À la différence de ses parents printaniers, il vient en automne, sur le bois pourri de conifères et les places de dépôt, surtout en montagne.
summary:
  en: ["Brown head with two to four points", "Unribbed, pinkish stem", "On conifer debris in autumn"]
  fr: ["Tête brune à deux à quatre pointes", "Pied rosâtre, sans côtes", "Sur débris de conifères en automne"]
lookAlikes:
  - id: gyromitra-esculenta
    distinguishingFeature:
      en: "A rounded, brain-like head, in spring."
      fr: "Une tête arrondie en cervelle, au printemps."
    reverseFeature:
      en: "A pointed, mitre-shaped head, in autumn."
      fr: "Une tête en mitre, à pointes, en automne."
  - id: helvella-lacunosa
    distinguishingFeature:
      en: "A grey-black head on a deeply ribbed stem."
      fr: "Une tête gris-noir sur un pied profondément côtelé."
    reverseFeature:
      en: "A cinnamon head on an unribbed stem."
      fr: "Une tête cannelle sur un pied sans côtes."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown, red, orange]
  host-tree: [spruce, pine]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [wood, soil, burnt]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [saddle, brain]
  head-attachment: [lower-edge, halfway, top-only]
morphology: { form: lobed-head, shape: saddle, height: 6, width: 6.5, color: '#8c5430', wrinkles: 0.35, stipe: { length: 6, width: 2, color: '#d8c0b4' }, interior: hollow, flesh: { color: '#eadfce' } }
