id: baorangia-emileorum
edition: lite
sciName: Baorangia emileorum
referenceName: Boletus emilei
authority: "(Barbier) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus emilei]
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 35
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is not established, and none of the lists consulted rates it. It is rare; do not pick or eat it."
  fr: "Sa comestibilité n’est pas établie et aucune des listes consultées ne l’évalue. Rare, il ne doit être ni cueilli ni consommé."
description:
  en: >-
    The fleshy cap, 6 to 18 cm wide, is velvety, deep pink to garnet red, often lumpy and lobed. Under it lies
    a remarkably thin layer of yellow tubes that runs a little way down the stem; the pores, irregular with
    age, bruise blue-green. The short, thick stem tapers downwards and is yellow, largely covered with fine
    red dots, with at most a trace of net at the top. The pale yellow flesh turns greyish blue and smells
    faintly fruity. This rare southern bolete grows with oak and sweet chestnut, often in small clumps, from
    late summer to autumn.
  fr: >-
    Chapeau charnu de 6 à 18 cm, velouté, rose foncé à rouge grenat, souvent bosselé et lobé. Les tubes,
    jaunes, sont remarquablement courts et un peu décurrents ; les pores, irréguliers avec l’âge, se tachent
    de bleu-vert. Le pied, court et épais, atténué vers le bas, est largement ponctué de rouge sur fond jaune,
    avec tout au plus une trace de réseau au sommet. Chair jaune pâle, virant au bleu grisâtre, d’odeur
    faiblement fruitée. Rare espèce méridionale des chênaies et des châtaigneraies, souvent en petites
    touffes, de la fin de l’été à l’automne.
summary:
  en: ["Velvety pink to garnet cap", "Very short yellow tubes running down the stem", "Short, tapering stem dotted with red"]
  fr: ["Chapeau velouté rose à grenat", "Tubes jaunes très courts et décurrents", "Pied court, atténué, ponctué de rouge"]
lookAlikes:
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A yellow, netted stem, and flesh that hardly ever blues."
      fr: "Un pied jaune réticulé et une chair presque immuable."
    reverseFeature:
      en: "A red-dotted stem, very short tubes, and flesh that turns blue."
      fr: "Un pied ponctué de rouge, des tubes très courts et une chair bleuissante."
  - id: rubroboletus-lupinus
    distinguishingFeature:
      en: "Red pores and a mostly yellow stem."
      fr: "Des pores rouges et un pied presque tout jaune."
    reverseFeature:
      en: "Yellow pores running down a red-dotted stem."
      fr: "Des pores jaunes décurrents sur un pied ponctué de rouge."
traits:
  hymenophore: [pores]
  cap-color: [red, pink, purple, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain, reticulum]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine, wide]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red]
  stipe-shape: [rooting, swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland]
  cap-shade: [deep]
  stipe-structure: [uniform]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 12.5, heightRatio: 0.55, waviness: 1.35, colors: ['#8c3038', '#98363e', '#a43e46', '#ae4c50', '#b86060'], mottleColor: '#a86854', velvet: 0.75, wrinkles: 0.55 }
  hymenophore: { kind: pores, youngColor: '#ead858', color: '#dcc648', marginColor: '#e2d054', tubeColor: '#c8bc48', bruiseColor: '#456c78', poreSize: 0.08, angularity: 0.5, bulge: 0.02, isDecurrent: true }
  stipe: { height: 7, radii: [2.1, 2.1, 2.2, 1.95, 1.3], colors: ['#e6cc58', '#dcac54', '#c4704c', '#a8443f', '#843438'], dots: { color: '#a02830', spacing: 0.06, start: 0.12, end: 0.95, coverage: 0.7 } }
  flesh: { color: '#f0e6ac', pigments: [{ zone: subcuticle, color: '#c86068', strength: 0.6 }, { zone: base, color: '#b46058', strength: 0.55 }], changes: [{ zone: cap, color: '#9cbccb', strength: 0.7 }, { zone: aboveTubes, color: '#709ab4', strength: 0.85 }, { zone: apex, color: '#8cb0c0', strength: 0.65 }, { zone: tubes, color: '#4f7a76', strength: 0.7 }] }
