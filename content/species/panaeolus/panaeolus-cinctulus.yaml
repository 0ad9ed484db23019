id: panaeolus-cinctulus
edition: full
sciName: Panaeolus cinctulus
authority: "(Bolton) Sacc."
family: Bolbitiaceae
order: Agaricales
synonyms: [Panaeolus alveolatus, Panaeolus rufus, Panaeolus semiglobatus, Panaeolus subbalteatus, Panaeolus venenosus]
commonNames:
  en: [Banded Mottlegill]
  fr: []
  it: []
  de: [Dunkelrandiger Düngerling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 47
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Contains psilocybin, which causes hallucinations, anxiety and nausea within an hour."
  fr: "Contient de la psilocybine, cause d’hallucinations, d’angoisse et de nausées en moins d’une heure."
description:
  en: >-
    Fleshier than most mottlegills, it has a convex to flat, red-brown cap of 2 to 5 cm that dries buff from the centre, leaving a dark band at the edge. The gills are mottled, then black. The reddish-brown stem is powdered and finely lined. It grows in groups or tufts on horse manure, compost and rich lawns from spring to autumn.
  fr: >-
    Plus charnu que la plupart des panéoles, il a un chapeau brun-roux de 2 à 5 cm, convexe puis plat, qui sèche en beige depuis le centre en gardant une ceinture marginale sombre. Lames nuageuses puis noires. Pied brun rougeâtre, pruineux et finement strié. En groupes ou en touffes sur fumier de cheval, compost et pelouses grasses, du printemps à l’automne.
summary:
  en: ["Cap with a dark marginal band", "Mottled black gills", "On manure and compost"]
  fr: ["Chapeau ceinturé de sombre", "Lames noires nuageuses", "Sur fumier et compost"]
lookAlikes:
  - id: panaeolus-foenisecii
    distinguishingFeature:
      en: "A smaller cap, a paler stem and dark brown spores."
      fr: "Un chapeau plus petit, un pied plus pâle et une sporée brun sombre."
    reverseFeature:
      en: "A sturdier build and jet-black spores."
      fr: "Un port plus robuste et une sporée noire."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, white]
  host-tree: [grassland]
  flesh-color: [brown, white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [brown, red, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [dung, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  gill-color: [black, brown, gray]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.8, colors: ['#b8946a', '#c8ac86', '#6a4632'], features: [hygrophanous] }
  hymenophore: { color: '#4a3e3a', attachment: adnate, spacing: medium, spots: '#26201e' }
  stipe: { height: 6.5, width: 0.45, colors: ['#c4a890', '#8e6248'] }
