id: cyanoboletus-pulverulentus
edition: lite
sciName: Cyanoboletus pulverulentus
authority: "(Opat.) Gelardi, Vizzini & Simonini"
family: Boletaceae
order: Boletales
synonyms: [Boletus pulverulentus, Xerocomus pulverulentus, Boletus hortensis]
commonNames:
  en: [Inkstain Bolete]
  fr: [Bolet bleu-noir, Bolet pulvérulent]
  it: []
  de: [Schwarzblauender Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 430
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Older books call it edible, but it accumulates very high amounts of arsenic. Do not eat it."
  fr: "Donné comestible dans les anciens ouvrages, il accumule de très fortes quantités d’arsenic. Ne le consommez pas."
description:
  en: >-
    A modest bolete that turns inky blue-black at the slightest touch. The cap, 4 to 10 cm across, is dull brown,
    olive brown or reddish brown, downy at first and slightly tacky when wet. The pores are lemon yellow, then
    olive. The slender, powdery stem is bright yellow above and reddish brown below, with no net. The yellow flesh
    becomes deep blue the instant it is cut; the smell is faint. It grows in summer and autumn along damp paths
    and in parks and woods, with oak, beech and other broadleaved trees, sometimes with conifers.
  fr: >-
    Ce bolet de taille modeste se tache de bleu-noir au moindre contact. Chapeau de 4 à 10 cm, brun terne,
    olivâtre ou brun-rouge, d’abord feutré, un peu collant par temps humide. Pores jaune citron puis olivacés. Le
    pied, assez grêle et pruineux, sans réseau, est jaune vif en haut et brun rougeâtre en bas. La chair jaune
    vire instantanément au bleu intense à la coupe ; odeur faible. Il pousse en été et en automne au bord des
    chemins frais, dans les parcs et les bois de feuillus, parfois sous conifères.
summary:
  en: ["Every part turns blue-black at once when touched", "Yellow pores", "Stem yellow above, red-brown below, without a net"]
  fr: ["Bleu-noir instantané au moindre contact", "Pores jaunes", "Pied jaune en haut, brun-rouge en bas, sans réseau"]
lookAlikes:
  - id: imleria-badia
    distinguishingFeature:
      en: "Whitish flesh that turns only lightly blue, and a stem streaked brown throughout."
      fr: "Une chair blanchâtre peu bleuissante et un pied entièrement fibrillé de brun."
    reverseFeature:
      en: "Yellow flesh that turns blue-black at once, and a bright yellow stem top."
      fr: "Une chair jaune virant aussitôt au bleu-noir et un sommet de pied jaune vif."
  - id: xerocomellus-cisalpinus
    distinguishingFeature:
      en: "A cracked cap, and bluing that takes minutes, mostly in the stem."
      fr: "Un chapeau craquelé et un bleuissement lent, surtout dans le pied."
    reverseFeature:
      en: "A cap that seldom cracks, and instant blue-black stains on every part."
      fr: "Un chapeau rarement craquelé et des taches bleu-noir immédiates sur toutes les parties."
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "Red pores and a stout stem densely dotted with red."
      fr: "Des pores rouges et un pied robuste densément ponctué de rouge."
    reverseFeature:
      en: "Yellow pores and a slender stem."
      fr: "Des pores jaunes et un pied grêle."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, olive, red]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, beech, chestnut, hornbeam, other-broadleaf, spruce, pine]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine, wide]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow-and-red, yellow, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [same, wine-red, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, yellow, brown]
  flesh-change-zone: [everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [blue-black]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.52, waviness: 1, colors: ['#5f432c', '#71523a', '#886a46'], mottleColor: '#4a4038', velvet: 0.5 }
  hymenophore: { kind: pores, youngColor: '#ecdc58', color: '#d8c644', marginColor: '#e0d052', tubeColor: '#bfb63e', bruiseColor: '#121c38', poreSize: 0.085, angularity: 0.7, bulge: 0.06 }
  stipe: { height: 6.5, radii: [0.9, 0.85, 0.88, 0.85, 0.6], colors: ['#e8cf48', '#dcb842', '#a5603a', '#6c3c2c'], streaks: { color: '#6f3c2c', strength: 0.35 } }
  flesh: { color: '#ead868', pigments: [{ zone: base, color: '#9c4c34', strength: 0.6 }], changes: [{ zone: all, color: '#1f3868', strength: 1 }, { zone: tubes, color: '#182c44', strength: 0.95 }] }
