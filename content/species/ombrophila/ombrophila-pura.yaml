id: ombrophila-pura
edition: full
sciName: Ombrophila pura
authority: "(Pers.) Baral"
family: Helotiaceae
order: Helotiales
synonyms: [Bulgaria pura, Neobulgaria pura, Ascocoryne microspora, Coryne foliacea, Neobulgaria foliacea]
commonNames:
  en: [Beech Jellydisc]
  fr: []
  it: []
  de: [Gemeiner Buchen-Kreisling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 325
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Watery and unrated in the lists consulted. Do not eat it."
  fr: "Aqueuse et non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    Translucent, whitish to pale pinkish-brown jellies, 1 to 3 cm across, shaped like spinning tops with a flat disc and a finely toothed rim. They press together in clusters and can become contorted and brain-like. The flesh is firm and gelatinous. It grows on the bark of recently fallen beech trunks and branches in autumn, and is also known as Neobulgaria pura.
  fr: >-
    Toupies gélatineuses et translucides de 1 à 3 cm, blanchâtres à brun rosé pâle, à disque plat et bord finement denticulé. Serrées en groupes, elles se déforment parfois jusqu’à prendre un aspect cérébriforme. La chair est ferme et élastique. Elle pousse en automne sur l’écorce des troncs et des branches de hêtre récemment tombés ; on la connaît aussi sous le nom de Neobulgaria pura.
summary:
  en: ["Pale, translucent jelly tops", "Flat disc", "Clustered on fallen beech"]
  fr: ["Toupies de gelée pâle et translucide", "Disque plat", "En groupes sur hêtre tombé"]
traits:
  hymenophore: [smooth]
  cap-color: [pink, white, light-brown]
  host-tree: [beech]
  flesh-color: [white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [gelatinous]
  growth-form: [cup, cushion]
morphology: { form: cup, shape: top, width: 2, innerColor: '#d4bcb0', outerColor: '#c4a89c', gloss: 0.8, flesh: { color: '#dccac0' } }
