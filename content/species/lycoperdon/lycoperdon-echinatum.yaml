id: lycoperdon-echinatum
edition: full
sciName: Lycoperdon echinatum
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon constellatum]
commonNames:
  en: [Spiny Puffball]
  fr: [Vesse de loup hérisson]
  it: []
  de: [Igel-Stäubling, Igelbovist]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 715
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Not eaten: it is small, spiny and soon powdery."
  fr: "Ne se mange pas : elle est petite, épineuse et vite poudreuse."
description:
  en: >-
    A brown ball, 2 to 5 cm across, on a very short base, bristling with soft spines 3 to 6 mm long that meet in groups at their tips. When they fall they leave a brown network on the skin. The white interior ripens to a chocolate or purple-brown powder. It grows singly or in small groups in beech litter on chalky soil, in summer and autumn.
  fr: >-
    Boule brune de 2 à 5 cm, à base très courte, hérissée d’aiguillons souples de 3 à 6 mm, réunis en faisceaux par la pointe. En tombant, ils laissent sur la peau un réseau brun. La gléba blanche mûrit en une poudre chocolat à brun pourpré. Elle vient isolée ou en petits groupes dans la litière des hêtraies calcaires, en été et en automne.
summary:
  en: ["Brown ball with long, soft spines", "Net pattern where spines have fallen", "Under beech on chalk"]
  fr: ["Boule brune à longs aiguillons souples", "Réseau là où ils sont tombés", "Sous hêtres, sur calcaire"]
lookAlikes:
  - id: lycoperdon-nigrescens
    distinguishingFeature:
      en: "Dark spines only 1 to 2 mm long, on acid soil."
      fr: "Des aiguillons sombres de 1 à 2 mm seulement, sur sol acide."
    reverseFeature:
      en: "Spines 3 to 6 mm long, on chalky soil."
      fr: "Des aiguillons de 3 à 6 mm, sur sol calcaire."
traits:
  hymenophore: [enclosed]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, oak, hornbeam]
  flesh-color: [white, brown, purple]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 4, width: 4, colors: ['#b8976c', '#9a744a'], ornament: spines, ornamentColor: '#6d4a2a', matureColor: '#5d4636', flesh: { color: '#f2eee2' } }
