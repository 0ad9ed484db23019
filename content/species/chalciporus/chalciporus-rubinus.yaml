id: chalciporus-rubinus
edition: lite
sciName: Chalciporus rubinus
authority: "(W.G. Sm.) Singer"
family: Boletaceae
order: Boletales
synonyms: [Boletus rubinus, Rubinoboletus rubinus]
commonNames:
  en: [Crimson Bolete]
  fr: [Bolet rubis]
  it: []
  de: [Kurzsporiger Zwerg-Röhrling, Kurzsporiger Röhrling, Rubinroter Zwergröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 7
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Very rare, and unrated in the lists consulted. Do not eat it; leave it in place."
  fr: "Très rare et non évalué dans les listes consultées. Ne le consommez pas et laissez-le en place."
description:
  en: >-
    A rare little bolete with a plain top and a vivid underside. The dry, felted cap, 3 to 8 cm wide, is yellowish
    to reddish brown, often pink at the edge and sometimes cracked. The angular pores and the tubes are carmine
    red and do not turn blue. The short stem is also carmine, tapering to a chrome-yellow base. The flesh is
    whitish, stained pink in the cap and bright yellow at the foot of the stem, and does not change. It fruits in
    summer and early autumn in grass under old oaks or limes, in warm parks and river valleys.
  fr: >-
    Petit bolet rare, terne dessus mais éclatant dessous. Chapeau de 3 à 8 cm, sec et feutré, brun jaunâtre à brun
    rougeâtre, souvent rosé au bord, parfois craquelé. Tubes et pores anguleux rouge carmin, non bleuissants. Le
    pied, court, également carminé, s’atténue en une base jaune de chrome. Chair immuable, blanchâtre, tachée de
    rose dans le chapeau et jaune vif au bas du pied. Il apparaît en été et au début de l’automne dans l’herbe,
    sous les vieux chênes ou les tilleuls des parcs et des vallées alluviales aux étés chauds.
summary:
  en: ["Carmine pores that do not turn blue", "Carmine stem with a yellow base", "In grass under old oaks"]
  fr: ["Pores carmin non bleuissants", "Pied carmin à base jaune", "Dans l’herbe sous de vieux chênes"]
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "A red cap and yellow pores that bruise blue."
      fr: "Un chapeau rouge et des pores jaunes bleuissants."
    reverseFeature:
      en: "A brownish cap and carmine pores that do not turn blue."
      fr: "Un chapeau brunâtre et des pores carmin non bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, red, pink]
  pore-color: [red, pink]
  pore-bruising: [none]
  stipe-ornament: [plain, dots]
  host-tree: [oak, other-broadleaf, beech, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white, yellow, orange-red]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [red, yellow-and-red]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.5, heightRatio: 0.52, waviness: 0.9, colors: ['#a47c50', '#b48c5e', '#bc8470'], mottleColor: '#ac845c', velvet: 0.6 }
  hymenophore: { kind: pores, youngColor: '#cc4858', color: '#b43848', marginColor: '#c4505a', tubeColor: '#bc6060', poreSize: 0.095, angularity: 0.8, bulge: 0.04 }
  stipe: { height: 4.5, radii: [0.7, 0.66, 0.64, 0.56, 0.4], colors: ['#b8404e', '#bc4c54', '#c8745a', '#e4c038'], myceliumColor: '#e8cc3c' }
  flesh: { color: '#f1e8d0', pigments: [{ zone: cap, color: '#e4b0ac', strength: 0.5 }, { zone: base, color: '#ecc628', strength: 0.95 }], changes: [] }
