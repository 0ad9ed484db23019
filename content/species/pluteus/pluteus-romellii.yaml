id: pluteus-romellii
edition: full
sciName: Pluteus romellii
authority: "(Britzelm.) Sacc."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus lutescens, Pluteus splendidus, Pluteus sternbergii]
commonNames:
  en: [Goldleaf Shield]
  fr: [Plutée de Romell]
  it: []
  de: [Gelbstieliger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, uib-bolets]
franceRecordCount: 699
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Too small and insubstantial to eat."
  fr: "Trop petit et trop peu charnu pour être consommé."
description:
  en: "A dull brown cap of 1.5 to 5 cm, often veined at the centre, contrasts with a lemon to chrome-yellow stem, brightest at the base. The free gills are pale yellow when young and pink later. The thin flesh has no particular smell. It is fairly common from spring to autumn on fallen branches, wood chips and buried fragments of broadleaved wood, on rich soil."
  fr: "Le chapeau brun terne, de 1,5 à 5 cm, souvent veiné au centre, contraste avec un pied jaune citron à jaune de chrome, plus vif à la base. Lames libres, jaune pâle dans la jeunesse, puis roses. Chair mince, sans odeur particulière. Assez commun du printemps à l’automne sur les branches tombées, les copeaux et les débris enfouis de feuillus, sur sol riche."
summary:
  en: ["Small brown cap", "Yellow stem", "Free gills, yellowish then pink"]
  fr: ["Petit chapeau brun", "Pied jaune", "Lames libres, jaunâtres puis roses"]
lookAlikes:
  - id: pluteus-phlebophorus
    distinguishingFeature:
      en: "A white stem and a more strongly veined cap."
      fr: "Un pied blanc et un chapeau plus fortement veiné."
    reverseFeature:
      en: "A yellow stem."
      fr: "Un pied jaune."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, olive]
  host-tree: [beech, other-broadleaf, poplar, alder, oak, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, yellow, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3.2, colors: ['#54402a', '#866c3c'], features: [wrinkled] }
  hymenophore: { color: '#e0bca0', youngColor: '#eee2a0', attachment: free, spacing: crowded }
  stipe: { height: 4.5, width: 0.35, colors: ['#ece298', '#e2c83c'] }
