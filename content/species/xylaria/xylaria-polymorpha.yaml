id: xylaria-polymorpha
edition: full
sciName: Xylaria polymorpha
authority: "(Pers.) Grev."
family: Xylariaceae
order: Xylariales
synonyms: [Xylaria clavata]
commonNames:
  en: [Dead Man's Fingers]
  fr: [Xylaire polymorphe, Doigt de Satan, Doigt du mort]
  it: []
  de: [Vielgestaltige Holzkeule]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1337
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Woody, and unrated in the lists consulted. Do not eat it."
  fr: "Ligneuse et non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    Swollen, knobbly fingers, 3 to 8 cm tall and 1 to 3 cm thick, rise in bunches on very short stalks. They are powdery grey with pale tips in spring, then dull black and rough. A cut shows hard, white, radiating flesh under a thin crust lined with tiny black chambers. They grow all year at the base of stumps of beech and other broadleaved trees.
  fr: >-
    Doigts renflés et bosselés, hauts de 3 à 8 cm pour 1 à 3 cm d’épaisseur, groupés en bouquets sur des pieds très courts. Poudrés de gris et pâles au sommet au printemps, ils deviennent noir mat et rugueux. La coupe montre une chair blanche, dure et rayonnante, sous une croûte bordée de minuscules loges noires. Elle pousse toute l’année au pied des souches de hêtres et d’autres feuillus.
summary:
  en: ["Bunches of thick black fingers", "Hard white flesh", "At the base of stumps"]
  fr: ["Bouquets de gros doigts noirs", "Chair blanche et dure", "Au pied des souches"]
traits:
  hymenophore: [smooth]
  cap-color: [black, gray, dark-brown]
  host-tree: [beech, oak, other-broadleaf, hornbeam]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [woody]
  growth-form: [club]
morphology: { form: club, shape: finger, height: 6, width: 1.9, color: '#2e2926', isPimpled: true, flesh: { color: '#eee8d8' } }
