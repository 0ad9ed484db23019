id: exsudoporus-permagnificus
edition: lite
sciName: Exsudoporus permagnificus
referenceName: Boletus permagnificus
authority: "(Pöder) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus permagnificus, Boletus siculus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Büscheliger Hexen-Röhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 3
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates it. It is rare and resembles poisonous red-pored boletes; do not eat it."
  fr: "Aucune des listes consultées ne l’évalue. Rare et semblable à des bolets toxiques à pores rouges, il ne doit pas être consommé."
description:
  en: >-
    This vivid Mediterranean bolete usually grows in tufts. The cap, 5 to 12 cm across, is blood red to
    coppery, a little sticky when wet, and marks blue-black when handled. The pores, yellow at the very first
    and soon orange-red, ooze golden droplets when young. The stem narrows towards the base and is yellow to
    red under a marked red net. The yellowish flesh turns blue quickly and is wine-red low in the stem. The
    smell is faintly fruity. It is rare, growing on acid soils with cork oak, other oaks and sweet chestnut,
    in late summer and autumn.
  fr: >-
    Éclatant bolet méditerranéen, le plus souvent cespiteux. Chapeau de 5 à 12 cm, rouge sang à cuivré, un peu
    visqueux par temps humide, taché de bleu-noir à la manipulation. Les pores, jaunes au tout début puis
    rouge orangé, exsudent dans la jeunesse des gouttelettes dorées. Le pied, atténué à la base, jaune à
    rouge, porte un réseau rouge bien marqué. Chair jaunâtre, vite bleuissante, vineuse au bas du pied. Odeur
    faible, fruitée. Rare, il vient sur sol acide sous les chênes, notamment le chêne-liège, et les
    châtaigniers, en fin d’été et en automne.
summary:
  en: ["Blood-red cap", "Red pores oozing golden droplets when young", "Tapering stem with a red net", "Usually in tufts"]
  fr: ["Chapeau rouge sang", "Pores rouges perlés de gouttes dorées dans la jeunesse", "Pied atténué à réseau rouge", "Le plus souvent en touffes"]
lookAlikes:
  - id: suillellus-luridus
    distinguishingFeature:
      en: "An olive to ochre cap, and pores without golden droplets."
      fr: "Un chapeau olivâtre à ochracé et des pores sans gouttes dorées."
    reverseFeature:
      en: "A blood-red cap, golden droplets on young pores, and tufted growth."
      fr: "Un chapeau rouge sang, des gouttes dorées sur les jeunes pores et une pousse en touffes."
  - id: rubroboletus-dupainii
    distinguishingFeature:
      en: "A dotted stem with little or no net, growing singly on limestone."
      fr: "Un pied ponctué, peu ou pas réticulé, et une pousse isolée sur calcaire."
    reverseFeature:
      en: "A netted stem and golden droplets, in tufts on acid soil."
      fr: "Un pied réticulé et des gouttes dorées, en touffes sur sol acide."
traits:
  hymenophore: [pores]
  cap-color: [red, orange, pink, purple]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, cistus]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine, wide]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, orange]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [blue-black]
  region: [mediterranean]
  cap-shade: [deep]
  reticulum-mesh: [coarse, fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 8.5, heightRatio: 0.55, waviness: 1, colors: ['#901e22', '#9e2424', '#ac2c26', '#b6382a', '#c04c30'], mottleColor: '#b05838', viscidity: 0.45, wrinkles: 0.35 }
  hymenophore: { kind: pores, youngColor: '#dc9430', color: '#b83022', marginColor: '#d0642c', tubeColor: '#c6b440', bruiseColor: '#1c2c48', poreSize: 0.085, angularity: 0.4, bulge: 0.04, hasDroplets: true }
  stipe: { height: 7, radii: [1.25, 1.35, 1.5, 1.35, 0.85], colors: ['#e0ac40', '#d8883c', '#c45838', '#a0302f', '#70222c'], reticulum: { colors: ['#b82c22', '#9c1c22', '#7c1624'], cellSize: 0.17, extent: 0.95, lineWidth: 0.18, relief: 0.7 } }
  flesh: { color: '#ecd880', pigments: [{ zone: base, color: '#8c2434', strength: 0.85 }], changes: [{ zone: cap, color: '#33547a', strength: 0.9 }, { zone: apex, color: '#2c4a6c', strength: 0.9 }, { zone: stipe, color: '#38587a', strength: 0.65 }, { zone: tubes, color: '#264048', strength: 0.9 }] }
