id: leccinum-piceinum
edition: lite
sciName: Leccinum piceinum
authority: "Pilát & Dermek"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: [Bolet rude des épicéas]
  it: []
  de: [Fichten-Rotkappe]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 13
fruitingMonths: [7,8,9,10]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates it separately from the Foxy Bolete. Do not eat it; it is also uncommon."
  fr: "Aucune des listes consultées ne l’évalue séparément du Bolet renard. Ne pas le consommer ; il est en outre peu commun."
description:
  en: >-
    A mountain bolete of spruce forests, often treated as the same species as the Foxy Bolete. The dry, suede-like
    cap, 5–15 cm wide, is orange-brown to rusty brick, with slightly overhanging skin. The fine pores are dingy cream
    to grey-beige and bruise brownish. The robust whitish stem is covered in grey-brown to blackish scales. Its firm
    white flesh slowly turns pinkish, then violet-grey, and may show blue-green in the base. The smell is faint. Look
    for it among bilberry and moss under spruce, on acid soil, from summer to early autumn.
  fr: >-
    Bolet montagnard des pessières, souvent réuni au Bolet renard. Chapeau sec de 5 à 15 cm, à toucher de daim, brun
    orangé à brique rouillé, à cuticule un peu débordante. Pores fins, crème sale à gris-beige, brunissant au
    froissement. Pied robuste, blanchâtre, couvert de mèches gris-brun à noirâtres. La chair, ferme et blanche, rosit
    lentement puis devient gris violacé ; elle peut se teinter de bleu-vert à la base. Odeur faible. À chercher parmi
    les myrtilles et les mousses, sous épicéas, sur sol acide, de l’été au début de l’automne.
summary:
  en: ["Rusty orange-brown cap", "Grey-brown to blackish stem scales", "With spruce in the mountains"]
  fr: ["Chapeau brun orangé rouillé", "Mèches du pied gris-brun à noirâtres", "Sous épicéas, en montagne"]
lookAlikes:
  - id: leccinum-vulpinum
    distinguishingFeature:
      en: "Grows with pine; otherwise almost identical."
      fr: "Vient sous les pins ; presque identique par ailleurs."
    reverseFeature:
      en: "Grows with spruce; otherwise almost identical."
      fr: "Vient sous les épicéas ; presque identique par ailleurs."
  - id: leccinum-versipelle
    distinguishingFeature:
      en: "A brighter yellow-orange cap; with birch."
      fr: "Un chapeau jaune orangé plus vif ; sous bouleaux."
    reverseFeature:
      en: "A duller, rusty brown cap; with spruce."
      fr: "Un chapeau brun rouille plus terne ; sous épicéas."
traits:
  hymenophore: [pores]
  cap-color: [orange, red, light-brown, dark-brown]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [spruce]
  flesh-color-change: [pink-red, gray-black, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [black, brown]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep]
  flesh-change-zone: [stipe]
morphology:
  cap: { diameter: 10, heightRatio: 0.68, waviness: 0.45, colors: ['#944a26', '#a65a2e', '#b6703e'], mottleColor: '#b87846', velvet: 0.6, overhang: 0.3 }
  hymenophore: { kind: pores, youngColor: '#ddd5c0', color: '#cdc1a8', marginColor: '#d9cfb9', tubeColor: '#c6bba0', bruiseColor: '#866c5c', poreSize: 0.06, angularity: 0.1, bulge: 0.1 }
  stipe: { height: 12.5, radii: [1.15, 1.35, 1.65, 1.9, 1.8], colors: ['#e5decc', '#ddd5c2', '#cccfc0'], scabers: { color: '#44362e', spacing: 0.12 } }
  flesh: { color: '#f1ecdf', pigments: [], changes: [{ zone: all, color: '#ccb4b0', strength: 0.6 }, { zone: apex, color: '#8e7e86', strength: 0.6 }, { zone: base, color: '#62908a', strength: 0.5 }] }
