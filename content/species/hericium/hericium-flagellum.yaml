id: hericium-flagellum
edition: full
sciName: Hericium flagellum
authority: "(Scop.) Pers."
family: Hericiaceae
order: Russulales
synonyms: [Hericium alpestre]
commonNames:
  en: []
  fr: [Hydne corail des résineux]
  it: []
  de: [Tannen-Stachelbart, Alpen-Stachelbart]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 238
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A rare species of old forests, rated edible by a single list. Do not pick it."
  fr: "Espèce rare des vieilles forêts, dite comestible par une seule liste. Ne la cueillez pas."
description:
  en: >-
    A white to cream mass, 10 to 30 cm across, that divides from a thick base into coral-like branches. Spines 1 to 2 cm long hang in tufts from the branch ends, rather than in rows along them. The flesh is white and soft, and yellows with age. It grows in autumn on large dead trunks and stumps of silver fir, rarely spruce, in old mountain forests.
  fr: >-
    Masse blanche à crème, de 10 à 30 cm, divisée dès sa base épaisse en rameaux coralloïdes. Des aiguillons de 1 à 2 cm pendent en touffes au bout des rameaux, et non en rangées sur leur longueur. La chair, blanche et tendre, jaunit avec l’âge. Il pousse en automne sur les gros troncs morts et les souches de sapin, rarement d’épicéa, dans les vieilles forêts de montagne.
summary:
  en: ["White, branched mass", "Spines hanging in tufts at the tips", "On dead fir"]
  fr: ["Masse blanche ramifiée", "Aiguillons pendant en touffes terminales", "Sur sapin mort"]
traits:
  hymenophore: [spines]
  cap-color: [white, yellow, pink]
  host-tree: [spruce]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  cap-surface: [dry, hairy]
  stipe-position: [lateral-or-absent]
  coral-branching: [hanging-spines, branches]
morphology: { form: spine-cluster, shape: branched, width: 20, spineLength: 1.6, colors: ['#f0eadb', '#ebe0c6'], flesh: { color: '#f0ebdd' } }
