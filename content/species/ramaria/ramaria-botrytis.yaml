id: ramaria-botrytis
edition: full
sciName: Ramaria botrytis
authority: "(Pers.) Bourdot"
family: Gomphaceae
order: Gomphales
synonyms: [Clavaria botrytis, Corallium botrytis, Clavaria acroporphyrea, Clavaria plebeja]
commonNames:
  en: [Rosso Coral]
  fr: ["Clavaire chou-fleur", "Ramaire chou-fleur"]
  it: []
  de: [Hahnenkamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 206
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Traditionally eaten young, but it can be laxative and is easily confused with poisonous corals. The German mycological society lists the whole genus as poisonous: do not eat."
  fr: "Traditionnellement consommée jeune, elle peut être laxative et se confond avec des clavaires toxiques. La société mycologique allemande classe tout le genre comme toxique : à ne pas consommer."
description:
  en: >-
    This massive coral, 8 to 20 cm across, resembles a cauliflower. A thick white trunk divides into stout, cream branches ending in short, crowded tips of wine red or pink. With age the whole fungus turns ochre and becomes very hard to tell from its relatives without a microscope. The flesh is white and firm. It is uncommon, growing mainly under beech in late summer and autumn.
  fr: >-
    Cette clavaire massive, de 8 à 20 cm, évoque un chou-fleur. Un tronc blanc épais se divise en gros rameaux crème, terminés par de courtes pointes serrées, rose vineux. Avec l’âge, l’ensemble devient ocre et ne se distingue plus guère de ses voisines sans microscope. Chair blanche et ferme. Peu commune, elle vient surtout sous les hêtres, en fin d’été et en automne.
summary:
  en: ["Cauliflower shape on a thick white trunk", "Short, wine-red tips", "Firm white flesh"]
  fr: ["Aspect de chou-fleur sur un gros tronc blanc", "Courtes pointes rouge vineux", "Chair blanche et ferme"]
lookAlikes:
  - id: ramaria-formosa
    distinguishingFeature:
      en: "Long salmon-pink branches with yellow tips."
      fr: "De longs rameaux saumon à pointes jaunes."
    reverseFeature:
      en: "Stout whitish branches with wine-red tips."
      fr: "De gros rameaux blanchâtres à pointes vineuses."
  - id: ramaria-mairei
    distinguishingFeature:
      en: "Longer, wrinkled, milky-coffee branches with at most lilac tips."
      fr: "Des rameaux plus longs, ridés, café au lait, à pointes tout au plus lilacines."
    reverseFeature:
      en: "A compact head with distinctly wine-red tips when young."
      fr: "Une tête compacte à pointes nettement vineuses dans la jeunesse."
traits:
  hymenophore: [smooth]
  cap-color: [pink, white, red, purple, light-brown, yellow]
  host-tree: [beech, oak, chestnut, spruce]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single, tufted]
  growth-form: [coral]
  flesh-texture: [fleshy, brittle]
  coral-branching: [branches]
morphology: { form: coral, shape: cauliflower, height: 12, width: 14, colors: ['#eee6d2','#e4d0ae'], tipColor: '#b8747c', flesh: { color: '#f0ebdd' } }
