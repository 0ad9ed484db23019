id: clavulinopsis-helvola
edition: full
sciName: Clavulinopsis helvola
authority: "(Pers.) Corner"
family: Clavariaceae
order: Agaricales
synonyms: [Clavaria helvola, Ramariopsis helvola, Clavaria angustata, Clavaria helveola]
commonNames:
  en: ["Yellow Club"]
  fr: [Clavaire lumineuse]
  it: []
  de: [Goldgelbes Wiesenkeulchen, Goldgelbe Wiesenkeule]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 500
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too slight to be of interest, and unrated in the lists consulted."
  fr: "Trop menue pour présenter un intérêt, et non évaluée dans les listes consultées."
description:
  en: >-
    Slender, unbranched clubs, 2 to 6 cm tall and 2 to 4 mm thick, yellow to orange-yellow with a blunt tip and a paler base. They stand singly or in small, loose groups among moss in old lawns, pastures and open woods in autumn. The flesh is pale yellow and has no smell. Only a microscope, showing its coarsely spiny spores, separates it from other yellow clubs.
  fr: >-
    Massues grêles et simples, hautes de 2 à 6 cm pour 2 à 4 mm d’épaisseur, jaunes à jaune orangé, à sommet obtus et base plus pâle. Elles se dressent isolées ou en petits groupes dans la mousse des vieilles pelouses, des pâtures et des bois clairs, en automne. Chair jaune pâle, inodore. Seul le microscope, qui montre des spores à grosses épines, la sépare des autres clavaires jaunes.
summary:
  en: ["Small, unbranched yellow stalks", "Blunt tips", "Scattered in mossy grass"]
  fr: ["Petites massues jaunes simples", "Sommet obtus", "Dispersées dans l’herbe moussue"]
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange]
  host-tree: [grassland, other-broadleaf, beech]
  flesh-color: [yellow]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [club]
morphology: { form: club, shape: club, height: 4.5, width: 0.35, color: '#e8b62c', stipeColor: '#e6cc70', flesh: { color: '#ecd88c' } }
