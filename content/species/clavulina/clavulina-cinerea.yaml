id: clavulina-cinerea
edition: full
sciName: Clavulina cinerea
authority: "(Bull.) J. Schröt."
family: Clavulinaceae
order: Cantharellales
synonyms: [Ramaria cinerea, Clavaria grisea]
commonNames:
  en: ["Grey Coral"]
  fr: [Clavaire cendrée]
  it: []
  de: [Grauer Korallenpilz, Graue Koralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 926
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "One list rates it edible, but it is poor and resembles poisonous corals. Do not eat it."
  fr: "Une liste la dit comestible, mais elle est médiocre et ressemble à des ramaires toxiques. Ne la mangez pas."
description:
  en: >-
    An ash-grey to lilac-grey coral, 3 to 10 cm tall, with wavy, wrinkled branches rising from a short, paler trunk. The tips are blunt or slightly toothed rather than fringed. The flesh is greyish white and brittle, with a faint earthy smell. It is common on woodland soil, often along paths, in autumn. The boundary with greyed specimens of the crested coral is uncertain.
  fr: >-
    Clavaire gris cendré à gris lilacin, haute de 3 à 10 cm, aux rameaux flexueux et ridés issus d’un tronc court, plus pâle. Les extrémités sont obtuses ou un peu dentées, non frangées. Chair blanc grisâtre, cassante, à faible odeur terreuse. Elle est commune en automne sur le sol des bois, souvent le long des chemins. Sa limite avec les exemplaires grisonnants de la clavaire crêtée reste incertaine.
summary:
  en: ["Ash-grey, wrinkled branches", "Blunt tips", "On woodland soil"]
  fr: ["Rameaux ridés, gris cendré", "Extrémités obtuses", "Sur le sol des bois"]
lookAlikes:
  - id: clavulina-coralloides
    distinguishingFeature:
      en: "White branches ending in fine crests."
      fr: "Des rameaux blancs terminés par de fines crêtes."
    reverseFeature:
      en: "Grey branches with blunt tips."
      fr: "Des rameaux gris à extrémités obtuses."
traits:
  hymenophore: [smooth]
  cap-color: [gray, purple]
  host-tree: [beech, oak, hornbeam, spruce, other-broadleaf]
  flesh-color: [white, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle, fleshy]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 7, width: 6, colors: ['#c8c0b2', '#a09c98', '#96928f'], flesh: { color: '#dad6ce' } }
