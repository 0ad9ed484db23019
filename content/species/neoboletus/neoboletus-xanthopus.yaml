id: neoboletus-xanthopus
edition: lite
sciName: Neoboletus xanthopus
authority: "(Klofac & A. Urb.) Klofac & A. Urb."
family: Boletaceae
order: Boletales
synonyms: [Boletus xanthopus]
commonNames:
  en: []
  fr: []
  it: []
  de: ["Gelbstieliger Hexenröhrling"]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 5
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Described only in 2014 and rated by none of the lists consulted. Its close relatives are toxic raw; do not eat it."
  fr: "Décrit en 2014 seulement, il n’est évalué par aucune des listes consultées. Ses proches parents sont toxiques crus ; ne le consommez pas."
description:
  en: >-
    Long passed over as a pale form of the Scarletina Bolete, this species has a finely felted cap of 6 to 15
    cm in an uneven mix of yellow, ochre, coppery and olive browns, darkening where handled. The fine pores
    are orange to red, often yellow near the edge or fading to yellow, and bruise dark blue. The
    stem is mostly yellow, without a net, and bears only very fine yellowish dots that later brown, rarely orange ones. The yellow
    flesh blues strongly and at once. It grows in summer and early autumn in warm lowland broadleaved woods,
    chiefly with oak, and is probably overlooked.
  fr: >-
    Longtemps pris pour une forme pâle du bolet à pied rouge, il s’en écarte par son chapeau de 6 à 15 cm,
    finement feutré, mêlé de jaune, d’ocre, de brun cuivré et d’olivâtre, fonçant au toucher. Pores fins,
    orangés à rouges, souvent jaunes à la marge ou décolorés en jaune, fortement bleuissants. Le pied, à
    dominante jaune et sans réseau, ne porte qu’une très fine ponctuation jaunâtre puis brunissante, rarement orangée. Chair
    jaune, aussitôt bleu intense. Espèce sans doute méconnue des bois feuillus chauds de plaine, surtout des
    chênaies, en été et au début de l’automne.
summary:
  en: ["Patchy yellow-brown to coppery cap", "Yellow stem with sparse fine dots and no net", "Orange to red pores, yellow at the edge", "Strongly bluing yellow flesh"]
  fr: ["Chapeau bigarré, brun-jaune à cuivré", "Pied jaune à peine ponctué, sans réseau", "Pores orangés à rouges, jaunes à la marge", "Chair jaune très bleuissante"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "An evenly dark brown cap and a stem crowded with red dots."
      fr: "Un chapeau uniformément brun sombre et un pied couvert de ponctuations rouges."
    reverseFeature:
      en: "A paler, patchy cap and a mostly yellow stem with sparse dots."
      fr: "Un chapeau plus clair, bigarré, et un pied surtout jaune, peu ponctué."
  - id: suillellus-queletii
    distinguishingFeature:
      en: "Deep beetroot red in and on the stem base, and an orange to brick cap."
      fr: "Une base du pied rouge betterave, dedans comme dehors, et un chapeau orangé à brique."
    reverseFeature:
      en: "A patchy yellow-brown cap, and little or no red in the stem base."
      fr: "Un chapeau brun-jaune bigarré et peu ou pas de rouge dans la base du pied."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, olive, dark-brown, orange]
  pore-color: [orange, red, yellow]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [oak, beech, hornbeam]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown, red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  line-above-tubes: [none]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 10.5, heightRatio: 0.6, waviness: 0.8, colors: ['#80572c', '#8e6430', '#a07636', '#b38c3e', '#c7a548'], mottleColor: '#86763a', velvet: 0.75, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#e0b63c', color: '#cc642a', marginColor: '#dfac3c', tubeColor: '#c9bb3e', bruiseColor: '#18243e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [1.35, 1.5, 1.8, 2.05, 1.7], colors: ['#e8c84c', '#e4be48', '#dcac44', '#c8903e', '#96763e'], dots: { color: '#b98232', spacing: 0.06, start: 0.15, end: 0.9, coverage: 0.35 } }
  flesh: { color: '#e9d46e', pigments: [], changes: [{ zone: all, color: '#274260', strength: 1 }, { zone: aboveTubes, color: '#172848', strength: 0.7 }, { zone: tubes, color: '#223a44', strength: 0.92 }] }
