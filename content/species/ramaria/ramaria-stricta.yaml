id: ramaria-stricta
edition: full
sciName: Ramaria stricta
authority: "(Pers.) Quél."
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria stricta, Clavariella stricta, Corallium strictum, Merisma strictum, Clavaria condensata, Clavaria kewensis]
commonNames:
  en: ["Upright Coral"]
  fr: [Clavaire dressée, Ramaire étroite, Clavaire droite]
  it: []
  de: [Steife Koralle, Gleichfarbige Koralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1761
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Bitter and tough, and part of a genus that the German list rates as causing stomach poisoning."
  fr: "Amère et coriace, elle appartient à un genre que la liste allemande tient pour responsable de troubles digestifs."
description:
  en: >-
    A slender coral, 4 to 10 cm tall, with straight, parallel, upright branches, ochre to pinkish buff with pale yellow tips when young. It bruises wine brown. The flesh is tough and elastic, with a faint smell of aniseed, and white cords spread from the base. It is common on rotten or buried wood of beech and other trees, and on wood chips, in autumn.
  fr: >-
    Ramaire élancée, haute de 4 à 10 cm, à rameaux droits, parallèles et dressés, ocre à beige rosé, à pointes jaune pâle dans la jeunesse. Elle se tache de brun vineux. La chair, tenace et élastique, sent faiblement l’anis ; des cordons blancs partent de la base. Elle est commune en automne sur le bois pourri ou enfoui de hêtre et d’autres essences, ainsi que sur les copeaux.
summary:
  en: ["Straight, parallel ochre branches", "Bruises wine brown", "On dead wood, with white cords"]
  fr: ["Rameaux ocre, droits et parallèles", "Se tache de brun vineux", "Sur bois mort, à cordons blancs"]
lookAlikes:
  - id: artomyces-pyxidatus
    distinguishingFeature:
      en: "Branches that end in tiny crowns."
      fr: "Des rameaux terminés par de petites couronnes."
    reverseFeature:
      en: "Branches that end in simple points."
      fr: "Des rameaux terminés par de simples pointes."
  - id: phaeoclavulina-flaccida
    distinguishingFeature:
      en: "A smaller, limp coral on needles, which does not bruise."
      fr: "Une ramaire plus petite et molle, sur aiguilles, immuable."
    reverseFeature:
      en: "Stiff branches on wood, bruising wine brown."
      fr: "Des rameaux raides, sur bois, se tachant de brun vineux."
  - id: sparassis-crispa
    distinguishingFeature:
      en: "A large, rounded mass of flat, curled lobes."
      fr: "Une grosse masse arrondie de lobes plats et crépus."
    reverseFeature:
      en: "A small tuft of thin, straight branches."
      fr: "Une petite touffe de rameaux fins et droits."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, yellow]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce, pine]
  flesh-color: [white, brown]
  cap-diameter: [6-to-12, under-6]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [leathery, fleshy]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 8, width: 5.5, colors: ['#b8946c', '#ccac78', '#d4b880'], tipColor: '#e0d080', flesh: { color: '#e8dcc0', changeColor: '#a07868' } }
