id: albatrellus-subrubescens
edition: full
sciName: Albatrellus subrubescens
authority: "(Murrill) Pouzar"
family: Albatrellaceae
order: Russulales
synonyms: [Scutiger subrubescens, Albatrellus similis]
commonNames:
  en: []
  fr: []
  it: []
  de: [Rötender Schafporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 40
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Suspected of causing stomach upsets: one list rates it poisonous and another suspect."
  fr: "Soupçonné de causer des troubles digestifs : une liste le dit toxique, une autre suspect."
description:
  en: >-
    The irregular cap, 4 to 12 cm across, is whitish, then yellowish to pale brown, often with fine violet-grey scales at the centre. Tiny white pores run down a short stem that is commonly spotted orange at the base. The firm white flesh, and the surface where handled, slowly stain yellow-orange. It is somewhat bitter. It grows in groups on the ground under pines, from late summer to autumn.
  fr: >-
    Le chapeau irrégulier, de 4 à 12 cm, blanchâtre puis jaunâtre à brun pâle, porte souvent au centre de fines écailles gris violacé. De minuscules pores blancs descendent sur un pied court, volontiers taché d’orange à la base. La chair blanche et ferme, un peu amère, se teinte lentement de jaune orangé, comme les surfaces manipulées. Il pousse en groupes au sol, sous les pins, en fin d’été et en automne.
summary:
  en: ["Whitish cap with a violet-grey centre", "Stains orange", "On the ground under pines"]
  fr: ["Chapeau blanchâtre à centre gris violacé", "Se tache d’orange", "Au sol, sous les pins"]
lookAlikes:
  - id: albatrellus-ovinus
    distinguishingFeature:
      en: "Lemon or greenish-yellow stains, under spruce."
      fr: "Des taches jaune citron ou verdâtres, sous les épicéas."
    reverseFeature:
      en: "Orange stains and violet tints, under pines."
      fr: "Des taches orange et des tons violacés, sous les pins."
  - id: albatrellus-confluens
    distinguishingFeature:
      en: "Fused, apricot-coloured caps in large masses."
      fr: "Des chapeaux abricot, soudés en grosses masses."
    reverseFeature:
      en: "Whitish caps that only stain orange."
      fr: "Des chapeaux blanchâtres, seulement tachés d’orange."
traits:
  hymenophore: [pores]
  cap-color: [white, yellow, light-brown, gray, orange, purple]
  host-tree: [pine]
  flesh-color: [white, yellow, orange-red]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  cap-surface: [dry, scaly, cracked]
  stipe-position: [central, lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none, brown]
  pore-size: [fine]
  flesh-color-change: [none, yellow]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [pale]
  woodland-type: [conifer]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [white, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, orange]
  stipe-thickness: [under-2, over-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: convex, width: 8, thickness: 1.2, colors: ['#a8948c', '#d8c8a8', '#e6dcc0'], waviness: 0.8, stipe: { length: 4, width: 1.7, color: '#ebe4d1', baseColor: '#d89c58' }, hymenophore: { kind: pores, color: '#eee9d6', poreSize: 0.04 }, flesh: { color: '#f1ecdc', changeColor: '#ecc888' } }
