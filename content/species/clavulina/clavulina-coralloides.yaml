id: clavulina-coralloides
edition: full
sciName: Clavulina coralloides
authority: "(L.) J. Schröt."
family: Clavulinaceae
order: Cantharellales
synonyms: [Clavaria cristata, Clavulina cristata]
commonNames:
  en: ["Crested Coral", "White Coral Fungus"]
  fr: ["Clavaire crêtée", "Clavaire à crêtes"]
  it: []
  de: [Kammförmiger Korallenpilz, Kammförmige Koralle, Kammförmiger Ziegenbart]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2243
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted calls it edible; pale corals are best left alone."
  fr: "Une seule des listes consultées la dit comestible ; mieux vaut délaisser les clavaires pâles."
description:
  en: >-
    A white to cream coral, 2 to 8 cm tall, whose flattened branches end in many fine, pointed teeth like a cock’s comb. The flesh is white, soft and rather brittle. A parasitic mould often turns it grey or black from the base upwards. It is very common on the ground in conifer and broadleaved woods, from late summer to late autumn.
  fr: >-
    Clavaire blanche à crème, haute de 2 à 8 cm, dont les rameaux aplatis se terminent par de nombreuses petites dents aiguës, en crête de coq. La chair est blanche, tendre, assez cassante. Un champignon parasite la fait souvent griser ou noircir à partir de la base. Elle est très commune au sol, sous conifères et feuillus, de la fin de l’été à la fin de l’automne.
summary:
  en: ["White branches", "Finely fringed tips", "On woodland soil"]
  fr: ["Rameaux blancs", "Extrémités finement frangées", "Sur le sol des bois"]
lookAlikes:
  - id: clavulina-rugosa
    distinguishingFeature:
      en: "Wrinkled clubs, barely branched, with blunt tips."
      fr: "Des massues ridées, à peine ramifiées, à sommet obtus."
    reverseFeature:
      en: "Many branches with fringed tips."
      fr: "De nombreux rameaux à extrémités frangées."
traits:
  hymenophore: [smooth]
  cap-color: [white, gray]
  host-tree: [spruce, beech, oak, pine, birch, hornbeam]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [brittle, fleshy]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: crested, height: 6, width: 5, colors: ['#e2d9c4', '#eee8d8'], flesh: { color: '#eee8d8' } }
