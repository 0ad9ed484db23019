id: entoloma-sericeum
edition: full
sciName: Entoloma sericeum
authority: "(Bull. ex Mérat) Quél."
family: Entolomataceae
order: Agaricales
synonyms: [Rhodophyllus sericeus, Entoloma cryptocystidiatum, Entoloma occultipigmentatum]
commonNames:
  en: [Silky Pinkgill]
  fr: [Entolome soyeux]
  it: []
  de: [Seidiger Rötling, Seidiger Glöckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 594
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Generally held to cause stomach and bowel upset, like related pinkgills. It is common on lawns, within reach of children."
  fr: "Généralement tenu pour responsable de troubles digestifs, comme les entolomes voisins. Il est commun sur les pelouses, à portée des enfants."
description:
  en: "Dark sepia when wet, the cap of 2 to 5 cm dries to a pale grey-brown with a silky sheen and often has a small boss. The greyish gills become dirty pink. The rather short, grey-brown stem is streaked with fibres and splits easily. It smells strongly of flour and forms troops in lawns and pastures from summer to late autumn."
  fr: "Sépia foncé une fois imbu, le chapeau de 2 à 5 cm, souvent un peu mamelonné, sèche en gris-brun pâle à éclat soyeux. Les lames grisâtres deviennent rose sale. Le pied assez court, gris-brun et fibrilleux, se fend aisément. Il sent fortement la farine et forme des troupes dans les pelouses et les prés, de l’été à la fin de l’automne."
summary:
  en: ["Dark brown cap drying silky", "Dirty pink gills", "Strong floury smell, in grass"]
  fr: ["Chapeau brun sombre, soyeux au sec", "Lames rose sale", "Forte odeur de farine, dans l’herbe"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "A tan cap, spaced cream gills and a stem too tough to snap."
      fr: "Un chapeau chamois, des lames crème espacées et un pied très tenace."
    reverseFeature:
      en: "Greyish-pink gills, a brittle stem and a floury smell."
      fr: "Des lames gris rosé, un pied cassant et une odeur de farine."
  - id: lepista-panaeolus
    distinguishingFeature:
      en: "A thick, fleshy, often spotted cap and a solid, thicker stem."
      fr: "Un chapeau épais et charnu, souvent guttulé, sur un pied plein plus gros."
    reverseFeature:
      en: "A thin, silky cap and a slim, hollow stem."
      fr: "Un chapeau mince et soyeux sur un pied grêle et creux."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [pink]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [grassland]
  flesh-color: [brown, gray, white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [brown, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink, gray, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.8, colors: ['#48382c', '#685644', '#887864'], features: [hygrophanous, striate] }
  hymenophore: { color: '#b89888', attachment: notched, youngColor: '#b0a498' }
  stipe: { height: 4, width: 0.45, colors: ['#8c7c68', '#786854'], fibrils: '#c0b8a8' }
  flesh: { color: '#988874' }
