id: lanmaoa-fragrans
edition: lite
sciName: Lanmaoa fragrans
referenceName: Boletus fragrans
authority: "(Vittad.) Vizzini, Gelardi & Simonini"
family: Boletaceae
order: Boletales
synonyms: [Boletus fragrans, Leccinum fragrans]
commonNames:
  en: []
  fr: [Bolet odorant]
  it: []
  de: [Starkriechender Röhrling]
  es: []
references: [dgfm-taxref, fongibase, wikidata]
franceRecordCount: 91
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this species, which is uncommon outside the south. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce, peu commune hors du Midi. Ne la consommez pas."
description:
  en: >-
    This sturdy southern bolete often grows in clumps. The velvety cap, 6 to 15 cm across, is dark to reddish
    brown, with a wavy edge that stays rolled in for a long time. The fine pores are bright yellow, later
    olive, and bruise blue. The spindle-shaped stem has no net; it is yellow above, often flushed red-brown
    lower down, and blackish brown at the tapering base. The yellowish flesh blues moderately, mostly in the
    cap. The smell is fruity at first and later recalls chicory. It grows with oak and sweet chestnut in warm
    woods, from summer to autumn.
  fr: >-
    Robuste bolet méridional, souvent cespiteux. Chapeau de 6 à 15 cm, velouté, brun sombre à brun-roux, à
    marge ondulée et longtemps enroulée. Pores fins, jaune vif puis olivacés, bleuissants. Le pied, fusiforme
    et sans réseau, est jaune en haut, souvent lavé de brun-rouge plus bas, brun noirâtre à la base atténuée.
    La chair, jaunâtre, bleuit modérément, surtout dans le chapeau. L’odeur, d’abord fruitée, rappelle ensuite
    la chicorée. Il pousse sous les chênes et les châtaigniers, dans les bois chauds, de l’été à l’automne.
summary:
  en: ["Velvety dark brown cap with a wavy edge", "Yellow pores that bruise blue", "Spindle-shaped stem with no net and a dark base", "Often in clumps"]
  fr: ["Chapeau brun sombre velouté, à marge ondulée", "Pores jaunes bleuissants", "Pied fusiforme sans réseau, à base sombre", "Souvent en touffes"]
lookAlikes:
  - id: butyriboletus-appendiculatus
    distinguishingFeature:
      en: "A fine yellow net on the stem."
      fr: "Un fin réseau jaune sur le pied."
    reverseFeature:
      en: "A stem with no net and a blackish-brown base."
      fr: "Un pied sans réseau, à base brun noirâtre."
  - id: hemileccinum-impolitum
    distinguishingFeature:
      en: "A paler cap, no bluing, and an iodine smell at the stem base."
      fr: "Un chapeau plus pâle, aucun bleuissement et une odeur d’iode à la base du pied."
    reverseFeature:
      en: "A dark brown cap, and pores and flesh that turn blue."
      fr: "Un chapeau brun sombre, des pores et une chair bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, chestnut, beech]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red, brown]
  stipe-shape: [rooting, swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown, wine-red]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, red, brown]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 11.5, heightRatio: 0.6, waviness: 1.3, colors: ['#4c3222', '#563826', '#62422a', '#6e4c30', '#7c5838'], mottleColor: '#7a5636', velvet: 0.95, wrinkles: 0.45 }
  hymenophore: { kind: pores, youngColor: '#eed84c', color: '#e2c23c', marginColor: '#e8ce48', tubeColor: '#ccbc40', bruiseColor: '#4c7478', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.7, 2.15, 2.5, 2.2, 1.2], colors: ['#ead264', '#e4c864', '#cc9c58', '#9c603e', '#4c362a'], streaks: { color: '#a8683c', strength: 0.3 }, rootLength: 1 }
  flesh: { color: '#f0e4a0', pigments: [{ zone: base, color: '#a87858', strength: 0.55 }], changes: [{ zone: cap, color: '#9cbccb', strength: 0.7 }, { zone: aboveTubes, color: '#709ab4', strength: 0.85 }, { zone: apex, color: '#8cb0c0', strength: 0.65 }, { zone: tubes, color: '#4f7a76', strength: 0.7 }] }
