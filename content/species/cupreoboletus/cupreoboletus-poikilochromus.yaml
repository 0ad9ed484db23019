id: cupreoboletus-poikilochromus
edition: lite
sciName: Cupreoboletus poikilochromus
referenceName: Boletus poikilochromus
authority: "(Pöder, Cetto & Zuccher.) Simonini, Gelardi & Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus poikilochromus]
commonNames:
  en: []
  fr: ["Bolet multicolore", "Bolet polychrome"]
  it: []
  de: [Duftender Hexen-Röhrling, Italienischer Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata]
franceRecordCount: 1
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this rare species, and too little is known of its effects. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce rare, dont les effets sont trop mal connus. Ne la consommez pas."
description:
  en: >-
    The colours of this Mediterranean bolete shift as it ages. The cap, 4 to 13 cm wide, passes from
    yellow-ochre to blotchy orange-brown and copper, and marks dark blue when touched. The fine pores are
    yellow, later olive or rusty. The stem, often rooting, is yellow above and red-brown below, with a more or
    less distinct net. The yellow flesh blues strongly at once, then fades over hours to a coppery tone. The
    strong, lasting smell suggests fermenting fruit. It is rare, growing on limestone with holm oak and other
    oaks, sometimes among pines, in late summer and autumn.
  fr: >-
    Les teintes de ce bolet méditerranéen changent avec l’âge : le chapeau, de 4 à 13 cm, passe du jaune
    ochracé au brun orangé et au cuivré, par plages, et se tache de bleu sombre au toucher. Pores fins,
    jaunes, puis olivacés ou rouillés. Pied souvent radicant, jaune en haut, brun-rouge en bas, plus ou moins
    nettement réticulé. La chair, jaune, bleuit aussitôt, puis devient cuivrée en quelques heures. Odeur forte
    et tenace de fruits fermentés. Rare, sur calcaire, sous les chênes, verts surtout, parfois mêlés de pins,
    en fin d’été et en automne.
summary:
  en: ["Blotchy ochre to coppery cap", "Yellow pores and a netted stem", "Flesh that blues strongly, then turns coppery", "Strong smell of fermenting fruit"]
  fr: ["Chapeau bigarré, ochracé à cuivré", "Pores jaunes et pied réticulé", "Chair très bleuissante, puis cuivrée", "Forte odeur de fruits fermentés"]
lookAlikes:
  - id: cyanoboletus-pulverulentus
    distinguishingFeature:
      en: "A slimmer stem with no net, and no strong smell."
      fr: "Un pied plus grêle, sans réseau, et pas d’odeur forte."
    reverseFeature:
      en: "A netted stem and a strong smell of fermenting fruit."
      fr: "Un pied réticulé et une forte odeur de fruits fermentés."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "Orange-red pores, a coarse net, and usually a red line above the tubes."
      fr: "Des pores rouge orangé, un gros réseau et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "Yellow pores, a finer net and a strong smell of fermenting fruit."
      fr: "Des pores jaunes, un réseau plus fin et une forte odeur de fruits fermentés."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, orange, red, olive, dark-brown]
  pore-color: [yellow, olive, orange]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, pine]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red, brown]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [yellow, brown, red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black]
  region: [mediterranean]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 9, heightRatio: 0.6, waviness: 0.9, colors: ['#9c5c30', '#aa6c34', '#b6803c', '#c09446', '#c8a650'], mottleColor: '#94482c', velvet: 0.35, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#e8d254', color: '#d6b844', marginColor: '#dec650', tubeColor: '#c0b444', bruiseColor: '#1c2c48', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 7.5, radii: [1.3, 1.5, 1.8, 1.8, 1.2], colors: ['#e6cc5c', '#debc54', '#c89048', '#a45c38', '#7c4430'], reticulum: { colors: ['#d4ac48', '#b07438', '#8c4c2c'], cellSize: 0.13, extent: 0.75, lineWidth: 0.18, relief: 0.45 } }
  flesh: { color: '#eddc84', pigments: [{ zone: base, color: '#a4603c', strength: 0.6 }], changes: [{ zone: cap, color: '#33547a', strength: 0.9 }, { zone: apex, color: '#2c4a6c', strength: 0.9 }, { zone: stipe, color: '#38587a', strength: 0.65 }, { zone: tubes, color: '#264048', strength: 0.9 }] }
