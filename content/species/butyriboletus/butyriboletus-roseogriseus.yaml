id: butyriboletus-roseogriseus
edition: lite
sciName: Butyriboletus roseogriseus
authority: "(Šutara, M. Graca, M. Kolarík, V. Janda & M. Kríž) Vizzini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus roseogriseus]
commonNames:
  en: []
  fr: []
  it: []
  de: ["Rosagrauer Anhängsel-Röhrling"]
  es: []
references: [dgfm-taxref]
franceRecordCount: 0
fruitingMonths: [7, 8, 9]
edibility: unknown
edibilityNote:
  en: "Described in 2014 and rated by none of the lists consulted. It is known from very few places; do not pick or eat it."
  fr: "Décrit en 2014, il n’est évalué par aucune des listes consultées. Connu de très rares stations, il ne doit être ni cueilli ni consommé."
description:
  en: >-
    The matt cap, about 7 to 12 cm wide, is pale pink to greyish pink and looks frosted when young, later
    turning grey, ochre or brown while often keeping some pink at the edge. The small pores are bright yellow
    and bruise greenish blue. The stout stem is evenly yellow, with a yellow net and normally no red belt. The
    flesh is pale yellow, browner in the stem base, and blues mainly in the cap. Described from Moravia in
    2014, this very rarely recorded bolete grows with silver fir in foothill forests, in summer and early
    autumn.
  fr: >-
    Chapeau de 7 à 12 cm environ, mat, rose pâle à gris rosé et pruineux dans la jeunesse, puis gris, ochracé
    ou brun, la marge gardant souvent un peu de rose. Pores petits, jaune vif, tachés de bleu-vert au toucher.
    Le pied, robuste, uniformément jaune et réticulé de jaune, est normalement dépourvu de zone rouge. Chair
    jaune pâle, plus brune à la base du pied, bleuissant surtout dans le chapeau. Décrit de Moravie en 2014 et
    très rarement signalé, il accompagne le sapin blanc dans les forêts submontagnardes, en été et au début de
    l’automne.
summary:
  en: ["Frosted greyish-pink cap that browns with age", "Yellow pores that bruise blue", "Evenly yellow, netted stem", "With silver fir"]
  fr: ["Chapeau gris rosé pruineux, brunissant avec l’âge", "Pores jaunes bleuissants", "Pied réticulé uniformément jaune", "Sous sapin blanc"]
lookAlikes:
  - id: butyriboletus-fuscoroseus
    distinguishingFeature:
      en: "A red belt on the stem, under broadleaved trees."
      fr: "Une zone rouge sur le pied, sous feuillus."
    reverseFeature:
      en: "A greyer cap and an evenly yellow stem, under fir."
      fr: "Un chapeau plus gris et un pied tout jaune, sous sapins."
  - id: butyriboletus-subappendiculatus
    distinguishingFeature:
      en: "An ochre-brown cap without pink, and pores that hardly blue."
      fr: "Un chapeau brun ochracé sans rose et des pores à peine bleuissants."
    reverseFeature:
      en: "Pink and grey tones on the cap, and pores that bruise blue."
      fr: "Des tons roses et gris sur le chapeau et des pores bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [pink, gray, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [spruce]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [brown, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 10.5, heightRatio: 0.62, waviness: 0.75, colors: ['#9c8878', '#a68e80', '#b09288', '#ba948c', '#c2908c'], mottleColor: '#a89c8c', velvet: 0.8, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', bruiseColor: '#44707e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.6, 1.85, 2.2, 2.35, 1.9], colors: ['#ecd658', '#ead25c', '#e4ca60', '#d8bc60', '#b4945c'], reticulum: { colors: ['#f2e48c', '#dec45c'], cellSize: 0.1, extent: 0.75, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#f1e59c', pigments: [{ zone: base, color: '#bc9870', strength: 0.6 }], changes: [{ zone: cap, color: '#94b6c6', strength: 0.65 }, { zone: aboveTubes, color: '#6c9cb8', strength: 0.8 }, { zone: tubes, color: '#4c7c7c', strength: 0.7 }] }
