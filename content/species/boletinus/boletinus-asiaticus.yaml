id: boletinus-asiaticus
edition: lite
sciName: Boletinus asiaticus
authority: "Singer"
family: Suillaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: ["Bolet asiatique", "Bolet méchuleux d’Asie"]
  it: []
  de: [Asiatischer Schuppenröhrling]
  es: []
references: [dgfm-taxref, inaturalist]
franceRecordCount: 0
fruitingMonths: [7,8,9]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this species, which is very rare in Europe. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce, très rare en Europe. Ne pas la consommer."
description:
  en: >-
    A striking Siberian bolete with a dry, felty-scaly cap of 4–12 cm, carmine to purplish red. Its wide yellow pores
    are stretched radially, run down the stem and become olive-tinged with age. The hollow stem is yellow at the top
    and red like the cap below a soft, pinkish ring. The yellow flesh does not change when cut and has no marked
    smell. It grows only with larch, in late summer and early autumn; in Europe it is confined mainly to Russia and to
    plantings of Siberian larch in Finland and Sweden.
  fr: >-
    Spectaculaire bolet sibérien, au chapeau sec de 4 à 12 cm, feutré et méchuleux, carmin à rouge pourpre. Pores
    jaunes, amples, étirés dans le sens du rayon, décurrents, olivacés avec l’âge. Le pied creux est jaune au sommet,
    rouge comme le chapeau sous un anneau mou et rosé. Chair jaune, immuable, sans odeur notable. Strictement lié aux
    mélèzes, il paraît en fin d’été et au début de l’automne ; en Europe, on ne le rencontre guère qu’en Russie et
    dans les plantations de mélèze de Sibérie de Finlande et de Suède.
summary:
  en: ["Dry, scaly carmine-red cap", "Wide, radially stretched yellow pores", "Hollow red stem with a ring", "With larch"]
  fr: ["Chapeau sec, méchuleux, rouge carmin", "Pores jaunes amples, étirés radialement", "Pied rouge, creux, annelé", "Sous mélèzes"]
lookAlikes:
  - id: suillus-cavipes
    distinguishingFeature:
      en: "A brown or golden cap and stem."
      fr: "Un chapeau et un pied bruns ou dorés."
    reverseFeature:
      en: "A carmine-red cap and stem."
      fr: "Un chapeau et un pied rouge carmin."
traits:
  hymenophore: [pores]
  cap-color: [red, purple, pink]
  pore-color: [yellow, olive]
  pore-bruising: [none]
  stipe-ornament: [plain, reticulum]
  host-tree: [larch]
  flesh-color-change: [none]
  flesh-color: [yellow]
  pore-size: [wide]
  cap-surface: [scaly, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [present, absent]
  stipe-color: [red, yellow-and-red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  stipe-base-flesh: [same]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [yellow, red]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mountain-or-north]
  cap-shade: [deep]
  reticulum-mesh: [coarse, fine]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 8, heightRatio: 0.46, waviness: 0.7, colors: ['#8c2434', '#a43240', '#b84c52'], mottleColor: '#c06464', velvet: 0.9, fibrils: 0.6, scales: { color: '#781c2c', size: 0.22, relief: 0.55 } }
  hymenophore: { kind: pores, youngColor: '#eedc70', color: '#d8bc50', marginColor: '#e4cc60', tubeColor: '#c8b048', poreSize: 0.21, angularity: 1, bulge: 0.01, isDecurrent: true }
  stipe: { height: 7, radii: [0.78, 0.74, 0.8, 0.92, 0.88], colors: ['#e2c45c', '#b84c4c', '#a43c42', '#a85048'], streaks: { color: '#882434', strength: 0.5 }, ring: { position: 0.23, length: 0.55, flare: 0.16, color: '#dca8a0', edgeColor: '#b04c54' }, isHollow: true }
  flesh: { color: '#f2e49c', pigments: [], changes: [] }
