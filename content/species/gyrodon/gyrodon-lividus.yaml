id: gyrodon-lividus
edition: lite
sciName: Gyrodon lividus
authority: "(Bull.) Sacc."
family: Paxillaceae
order: Boletales
synonyms: [Boletus lividus, Uloporus lividus, Boletus rubescens, Boletus sistotremoides, Gyrodon sistotrema]
commonNames:
  en: [Alder Bolete]
  fr: [Bolet livide, Bolet de l’aulne]
  it: []
  de: [Erlengrübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 321
fruitingMonths: [8, 9, 10]
edibility: edible
edibilityNote:
  en: "Listed as edible cooked, but of very poor quality. It is uncommon and its wet habitat is shrinking: better left."
  fr: "Donné comestible cuit, mais très médiocre. Peu commun, dans des milieux humides en recul, il est à laisser en place."
description:
  en: >-
    A bolete found only with alders. The cap, 4 to 15 cm wide, is straw to ochre or rusty brown, sticky when wet,
    and becomes flat and wavy. The very short tubes run well down the stem and are hard to peel off; their
    irregular, maze-like pores are bright yellow, then olive, and bruise blue-green before browning. The slender
    stem, often curved or off-centre, matches the cap. The yellowish flesh blues in the cap and is rusty brown at
    the base. It fruits in groups in late summer and autumn on marshy ground and stream banks.
  fr: >-
    Bolet strictement lié aux aulnes. Chapeau de 4 à 15 cm, paille, ochracé ou brun roussâtre, visqueux à
    l’humidité, vite aplani et onduleux. Les tubes, très courts, longuement décurrents et difficiles à détacher,
    s’ouvrent en pores irréguliers, labyrinthiques, jaune vif puis olivacés, qui bleuissent au toucher avant de
    brunir. Pied assez grêle, concolore, souvent courbé ou excentré. Chair jaunâtre, bleuissant dans le chapeau,
    brun rouillé à la base du pied. Il vient en troupes, en fin d’été et en automne, dans les aulnaies
    marécageuses et le long des ruisseaux.
summary:
  en: ["Very short tubes running down the stem", "Maze-like yellow pores that bruise blue", "Always under alders"]
  fr: ["Tubes très courts et décurrents", "Pores jaunes labyrinthiques, bleuissants", "Toujours sous les aulnes"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-bovinus
    distinguishingFeature:
      en: "Dull pores that do not turn blue, under pines."
      fr: "Des pores ternes, non bleuissants, sous les pins."
    reverseFeature:
      en: "Bright yellow pores that bruise blue, under alders."
      fr: "Des pores jaune vif bleuissants, sous les aulnes."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, white, olive]
  pore-color: [yellow, olive]
  pore-bruising: [blue, brown]
  stipe-ornament: [plain]
  host-tree: [alder]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [wide, fine, maze]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [brown, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [brown, wine-red]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 9, heightRatio: 0.36, waviness: 1.4, colors: ['#b08c54', '#c0a068', '#d0b880'], mottleColor: '#a87848', viscidity: 0.45, fibrils: 0.3 }
  hymenophore: { kind: pores, youngColor: '#ecdc50', color: '#d8c644', marginColor: '#e2d24c', tubeColor: '#c4b840', bruiseColor: '#4c7074', poreSize: 0.11, angularity: 1, bulge: 0.01, isDecurrent: true }
  stipe: { height: 6.5, radii: [1, 0.78, 0.72, 0.7, 0.55], colors: ['#d4bc68', '#c0a064', '#ac8254', '#946444'], streaks: { color: '#8c583c', strength: 0.45 } }
  flesh: { color: '#eee4a8', pigments: [{ zone: base, color: '#a86c48', strength: 0.8 }], changes: [{ zone: aboveTubes, color: '#78a0b0', strength: 0.7 }, { zone: cap, color: '#a4bcb8', strength: 0.4 }, { zone: tubes, color: '#588078', strength: 0.6 }] }
