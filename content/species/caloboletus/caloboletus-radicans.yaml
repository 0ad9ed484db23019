id: caloboletus-radicans
edition: lite
sciName: Caloboletus radicans
authority: "(Pers.) Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus radicans, Boletus albidus, Boletus amarus, Boletus candicans]
commonNames:
  en: ["Rooting Bolete", "Whitish Bolete"]
  fr: ["Bolet radicant", "Bolet blanchâtre"]
  it: []
  de: ["Wurzelnder Bitterröhrling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 614
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Very bitter even after cooking, and known to have caused severe vomiting and diarrhoea."
  fr: "Très amer même après cuisson, il a déjà provoqué de sévères vomissements et diarrhées."
description:
  en: >-
    A big, pale bolete with a cap of 8 to 25 cm, dirty white to grey-beige, finely felted and often cracked in
    the centre. The fine pores are lemon yellow, later olive, and bruise blue at once. The swollen stem is
    pale yellow with a fine, often faint net, normally has no red, and ends in a tapering root. The whitish to
    pale yellow flesh quickly turns sky blue, then fades. The smell is somewhat sour. It grows in groups on
    chalky soils with oak, beech and lime, often in parks and on roadside verges, in summer and early autumn.
  fr: >-
    Gros bolet pâle, au chapeau de 8 à 25 cm, blanc sale à gris-beige, finement feutré, souvent craquelé au
    centre. Pores fins, jaune citron puis olivâtres, bleuissant aussitôt. Le pied, ventru, jaune pâle,
    normalement dépourvu de rouge, porte un fin réseau parfois peu visible et se termine en racine. La chair,
    blanchâtre à jaune pâle, vire rapidement au bleu ciel avant de pâlir. Odeur un peu acide. Il pousse en
    groupes sur calcaire, sous chênes, hêtres et tilleuls, souvent dans les parcs et au bord des routes, en
    été et au début de l’automne.
summary:
  en: ["Large, dirty white cap", "Lemon-yellow pores that bruise blue", "Pale yellow rooting stem, normally without red", "Pale flesh that turns sky blue"]
  fr: ["Gros chapeau blanc sale", "Pores jaune citron bleuissants", "Pied jaune pâle radicant, normalement sans rouge", "Chair pâle virant au bleu ciel"]
lookAlikes:
  - id: hemileccinum-impolitum
    distinguishingFeature:
      en: "Pores and flesh that do not turn blue, no net, and an iodine smell at the stem base."
      fr: "Des pores et une chair non bleuissants, pas de réseau et une odeur d’iode à la base du pied."
    reverseFeature:
      en: "Pores and flesh that turn blue, and a fine net."
      fr: "Des pores et une chair bleuissants, et un fin réseau."
  - id: butyriboletus-appendiculatus
    distinguishingFeature:
      en: "A warm brown cap, golden pores and yellower flesh."
      fr: "Un chapeau d’un brun chaud, des pores jaune d’or et une chair plus jaune."
    reverseFeature:
      en: "A whitish to pale grey cap, and pale flesh that quickly turns sky blue."
      fr: "Un chapeau blanchâtre à gris pâle et une chair pâle vite bleu ciel."
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "Usually a pink-red belt on the stem, and pinkish flesh in its base. Doubtful specimens need an expert."
      fr: "D’ordinaire une zone rose-rouge sur le pied et une chair rosée à la base. Dans le doute, l’avis d’un expert s’impose."
    reverseFeature:
      en: "A paler, rooting stem, normally without a red belt."
      fr: "Un pied plus pâle, radicant, normalement sans zone rouge."
    isExpertOnly: true
  - id: boletus-reticulatus
    distinguishingFeature:
      en: "A brown cap, and white flesh that never turns blue."
      fr: "Un chapeau brun et une chair blanche jamais bleuissante."
    reverseFeature:
      en: "A whitish to pale grey cap, and pale flesh that quickly turns sky blue."
      fr: "Un chapeau blanchâtre à gris pâle et une chair pâle vite bleu ciel."
  - id: rubroboletus-satanas
    distinguishingFeature:
      en: "Orange to red pores and a carmine stem."
      fr: "Des pores orangés à rouges et un pied carmin."
    reverseFeature:
      en: "Yellow pores and a pale yellow stem."
      fr: "Des pores jaunes et un pied jaune pâle."
  - id: gyroporus-cyanescens
    distinguishingFeature:
      en: "Whitish pores, and a brittle stem that becomes chambered and has no net."
      fr: "Des pores blanchâtres et un pied cassant, vite caverneux, sans réseau."
    reverseFeature:
      en: "Lemon-yellow pores and a solid, rooting stem."
      fr: "Des pores jaune citron et un pied plein, radicant."
  - id: butyriboletus-subappendiculatus
    distinguishingFeature:
      en: "An ochre-brown cap and flesh that hardly blues, under mountain conifers."
      fr: "Un chapeau brun ochracé et une chair à peine bleuissante, sous conifères de montagne."
    reverseFeature:
      en: "A whitish cap and flesh that quickly blues, under broadleaved trees."
      fr: "Un chapeau blanchâtre et une chair vite bleuissante, sous feuillus."
    isExpertOnly: true
  - id: hemileccinum-depilatum
    distinguishingFeature:
      en: "A dented, browner cap, and pores and flesh that do not turn blue."
      fr: "Un chapeau martelé, plus brun, des pores et une chair qui ne bleuissent pas."
    reverseFeature:
      en: "A whitish cap, and pores and flesh that turn blue."
      fr: "Un chapeau blanchâtre, des pores et une chair qui bleuissent."
traits:
  hymenophore: [pores]
  cap-color: [white, gray, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum, plain]
  host-tree: [oak, beech, other-broadleaf, hornbeam, chestnut, birch, cistus]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, white, yellow-and-red]
  stipe-shape: [rooting, swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, white, brown]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale]
  reticulum-mesh: [fine]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 16, heightRatio: 0.62, waviness: 1.1, colors: ['#b8ae98', '#c2b9a5', '#cac3b0', '#d0c9b8', '#d4cebc'], mottleColor: '#a89c82', velvet: 0.5, wrinkles: 0.4 }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#dcc650', marginColor: '#e2d05c', tubeColor: '#c4b848', bruiseColor: '#456c78', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9, radii: [2.1, 2.6, 3.3, 3.2, 1.8], colors: ['#e8da7c', '#e4d88c', '#dcd29c', '#ccc098', '#ab9c78'], reticulum: { colors: ['#efe6b0', '#d8cc94'], cellSize: 0.1, extent: 0.6, lineWidth: 0.18, relief: 0.25 }, rootLength: 2 }
  flesh: { color: '#f0eac4', pigments: [{ zone: base, color: '#c8b088', strength: 0.45 }], changes: [{ zone: cap, color: '#6c98b8', strength: 0.85 }, { zone: aboveTubes, color: '#4c7ca4', strength: 0.85 }, { zone: apex, color: '#6892b0', strength: 0.7 }, { zone: tubes, color: '#3c6866', strength: 0.8 }] }
