id: buchwaldoboletus-lignicola
edition: lite
sciName: Buchwaldoboletus lignicola
authority: "(Kallenb.) Pilát"
family: Boletaceae
order: Boletales
synonyms: [Boletus lignicola, Pulveroboletus lignicola, Boletus lignatilis]
commonNames:
  en: [Wood Bolete]
  fr: [Bolet lignicole]
  it: []
  de: [Nadelholz-Röhrling, Rostbrauner Goldröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 26
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated in the lists consulted, and rare throughout Europe. Do not eat it; leave it in place."
  fr: "Non évalué dans les listes consultées et rare dans toute l’Europe. Ne le consommez pas et laissez-le en place."
description:
  en: >-
    One of the very few boletes that grow on wood. The cap, 3 to 10 cm across, is rusty yellow to orange brown,
    softly felted, with a margin that stays rolled in. The short golden tubes run slightly down the stem and their
    pores bruise blue-green. The rusty yellow stem has no net, may be off-centre, and rises from yellow mycelium.
    The yellow flesh turns blue mainly above the tubes and smells faintly aromatic. It fruits in summer and autumn
    on stumps and at the foot of pine, larch or spruce, usually beside the bracket fungus Phaeolus schweinitzii.
  fr: >-
    L’un des très rares bolets lignicoles. Chapeau de 3 à 10 cm, jaune rouillé à brun orangé, mollement feutré, à
    marge longtemps enroulée. Tubes courts, un peu décurrents ; pores jaune d’or, bleu-vert au toucher. Le pied,
    jaune roussâtre, sans réseau, parfois excentré, naît d’un mycélium jaune. Chair jaune, bleuissant surtout
    au-dessus des tubes, à odeur légèrement aromatique. Il fructifie en été et en automne sur les souches ou au
    pied des pins, des mélèzes et des épicéas, presque toujours en compagnie du polypore Phaeolus schweinitzii,
    dont il semble dépendre.
summary:
  en: ["On conifer stumps or roots", "Felted rusty orange cap", "Golden pores that run down the stem and bruise blue"]
  fr: ["Sur souches ou racines de conifères", "Chapeau feutré roux orangé", "Pores dorés, décurrents et bleuissants"]
lookAlikes:
  - id: buchwaldoboletus-sphaerocephalus
    distinguishingFeature:
      en: "A sulphur-yellow cap, often in large tufts on sawdust."
      fr: "Un chapeau jaune soufre, souvent en grosses touffes sur la sciure."
    reverseFeature:
      en: "A felted, rusty orange cap."
      fr: "Un chapeau feutré, roux orangé."
  - id: suillus-variegatus
    distinguishingFeature:
      en: "Dull olive-brown pores and a finely scaly cap, on the ground."
      fr: "Des pores brun olivâtre et un chapeau finement squamuleux, au sol."
    reverseFeature:
      en: "Golden pores running down the stem, on wood or roots."
      fr: "Des pores dorés et décurrents, sur bois ou racines."
traits:
  hymenophore: [pores]
  cap-color: [orange, light-brown, yellow]
  pore-color: [yellow, olive]
  pore-bruising: [blue, none]
  stipe-ornament: [plain]
  host-tree: [pine, larch, spruce]
  flesh-color-change: [weak-blue]
  flesh-color: [yellow]
  pore-size: [fine, wide]
  cap-surface: [dry, cracked, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, brown, yellow-and-red, orange]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [same, yellow, brown]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.55, waviness: 1, colors: ['#a8622a', '#b97632', '#c98f42'], mottleColor: '#c48a40', velvet: 1 }
  hymenophore: { kind: pores, youngColor: '#ecd450', color: '#d9bc3c', marginColor: '#e0c848', tubeColor: '#c2b03c', bruiseColor: '#4a7470', poreSize: 0.075, angularity: 0.6, bulge: 0.02, isDecurrent: true }
  stipe: { height: 6, radii: [1, 0.95, 1, 1, 0.75], colors: ['#dcb648', '#c48a3a', '#ac6c32', '#c8a040'], streaks: { color: '#985828', strength: 0.35 }, myceliumColor: '#e6cc44' }
  flesh: { color: '#ecdc7c', pigments: [{ zone: base, color: '#d4a440', strength: 0.6 }], changes: [{ zone: aboveTubes, color: '#78a4ac', strength: 0.65 }, { zone: tubes, color: '#5f8878', strength: 0.5 }] }
