id: stereum-gausapatum
edition: full
sciName: Stereum gausapatum
authority: "(Fr.) Fr."
family: Stereaceae
order: Russulales
synonyms: [Thelephora gausapata]
commonNames:
  en: [Bleeding Oak Crust]
  fr: [Stérée à barbe hérissée]
  it: []
  de: [Zottiger Eichen-Schichtpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 352
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A leathery crust, unrated in the lists consulted."
  fr: "Croûte coriace, non évaluée dans les listes consultées."
description:
  en: >-
    Crusts merge along the bark and lift into narrow, strongly crimped brackets 1 to 3 cm wide, felty and rusty brown with a white edge. The underside is smooth or radially puckered, dull ochre to chestnut, and bleeds red when scratched while fresh. The flesh is thin and tough. It grows all year on dead trunks and branches of oak, rarely on chestnut.
  fr: >-
    Ses croûtes confluent le long de l’écorce et se relèvent en consoles étroites, très crispées, de 1 à 3 cm, feutrées, brun rouille à bord blanc. Le dessous, lisse ou plissé radialement, ocre terne à châtain, saigne rouge quand on le griffe à l’état frais. Chair mince et tenace. Elle pousse toute l’année sur les troncs et branches morts de chêne, rarement de châtaignier.
summary:
  en: ["Crimped, rusty brackets", "Smooth underside that bleeds red", "On oak"]
  fr: ["Consoles rouille crispées", "Dessous lisse saignant rouge", "Sur chêne"]
lookAlikes:
  - id: stereum-sanguinolentum
    distinguishingFeature:
      en: "Thinner, greyer crusts on conifers."
      fr: "Des croûtes plus minces, plus grises, sur conifères."
    reverseFeature:
      en: "Rusty, crimped brackets on oak."
      fr: "Des consoles rouille et crispées, sur chêne."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown, orange, red]
  host-tree: [oak, chestnut]
  flesh-color: [brown, white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 2.5, colors: ['#74482c', '#a06c3c'], marginColor: '#e6d8bc', zones: 0.5, waviness: 1, surface: velvety, hymenophore: { kind: smooth, color: '#9c7048', bruiseColor: '#941e1c' }, flesh: { color: '#bc9c70' } }
