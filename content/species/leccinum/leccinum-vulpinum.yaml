id: leccinum-vulpinum
edition: lite
sciName: Leccinum vulpinum
authority: "Watling"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: [Foxy Bolete]
  fr: [Bolet renard, Bolet rude roux des pins]
  it: []
  de: [Fuchsröhrling, Kiefern-Rotkappe, Fuchsrotkappe]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 10
fruitingMonths: [7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only when thoroughly cooked; raw or undercooked, it upsets the stomach. It is rare outside northern Europe and is better left there."
  fr: "Comestible seulement bien cuit ; cru ou mal cuit, il cause des troubles digestifs. Rare hors de l’Europe du Nord, il mérite d’être épargné."
description:
  en: >-
    The pine-wood member of the red-capped group has a dry, felted cap of 5–15 cm, fox-red to dark rusty brown, with
    skin that overhangs the edge. The small pores are cream, then greyish, and bruise brownish. Scales on the whitish
    stem start pale and become red-brown to smoky brown. The white flesh changes more slowly and weakly than in its
    relatives, to pinkish or greyish, sometimes blue-green at the base. The smell is faint. It grows with pine among
    bilberry and heather, on acid northern or mountain soils, in summer and autumn.
  fr: >-
    C’est le bolet roux des pinèdes. Chapeau sec et feutré de 5 à 15 cm, roux renard à brun rouille foncé, à cuticule
    débordante. Pores petits, crème puis grisâtres, brunissant au toucher. Sur le pied blanchâtre, les mèches, d’abord
    pâles, deviennent brun-roux à brun fuligineux. La chair blanche vire plus lentement et plus faiblement que chez
    ses voisins, au rosâtre ou au grisâtre, parfois au bleu-vert à la base. Odeur faible. Sous les pins, parmi
    myrtilles et callunes, sur sol acide, dans le Nord et en montagne, en été et en automne.
summary:
  en: ["Fox-red to rusty brown cap", "Brown stem scales", "Flesh changing slowly and weakly", "With pine"]
  fr: ["Chapeau roux renard à brun rouille", "Mèches du pied brunes", "Chair virant lentement et faiblement", "Sous les pins"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinum-versipelle
    distinguishingFeature:
      en: "A yellow-orange cap and black stem scales; with birch."
      fr: "Un chapeau jaune orangé et des mèches noires ; sous bouleaux."
    reverseFeature:
      en: "A darker rusty cap and brown stem scales; with pine."
      fr: "Un chapeau rouille plus sombre et des mèches brunes ; sous les pins."
traits:
  hymenophore: [pores]
  cap-color: [red, orange, dark-brown, light-brown]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [pine]
  flesh-color-change: [pink-red, gray-black, none, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, brown, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [brown, red, black, white]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  flesh-change-zone: [stipe]
morphology:
  cap: { diameter: 10, heightRatio: 0.66, waviness: 0.45, colors: ['#7c321e', '#903f24', '#a4522e'], mottleColor: '#a55c38', velvet: 0.6, overhang: 0.4 }
  hymenophore: { kind: pores, youngColor: '#ebe4d0', color: '#d5c9ae', marginColor: '#e0d6be', tubeColor: '#cabfa2', bruiseColor: '#8d6f5c', poreSize: 0.06, angularity: 0.1, bulge: 0.1 }
  stipe: { height: 12.5, radii: [1.05, 1.25, 1.5, 1.75, 1.7], colors: ['#e8e0cc', '#e0d6c2', '#d0d0be'], scabers: { color: '#5e3d2c', spacing: 0.12 } }
  flesh: { color: '#f1ecdf', pigments: [], changes: [{ zone: cap, color: '#d2bab4', strength: 0.5 }, { zone: apex, color: '#b09c9a', strength: 0.55 }, { zone: base, color: '#6a948c', strength: 0.45 }] }
