id: pseudoboletus-parasiticus
edition: lite
sciName: Pseudoboletus parasiticus
authority: "(Bull.) Šutara"
family: Boletaceae
order: Boletales
synonyms: [Boletus parasiticus, Xerocomus parasiticus]
commonNames:
  en: [Parasitic Bolete]
  fr: [Bolet parasite]
  it: []
  de: [Schmarotzerröhrling, Parasitischer Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 527
fruitingMonths: [8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Sources disagree about it, and it grows on a poisonous earthball. Do not eat it."
  fr: "Les sources divergent à son sujet et il pousse sur un scléroderme toxique. Ne le consommez pas."
description:
  en: >-
    This small bolete grows straight out of the Common Earthball, Scleroderma citrinum, often several around one
    host. The cap, 2 to 7 cm across, is olive yellow to ochre brown, suede-like and sometimes cracked. The wide
    pores are yellow, becoming olive or rust-stained, and do not normally turn blue. The stem is the colour of the
    cap, finely fibrous, and curves and tapers to its attachment under the earthball. The pale yellow flesh is
    unchanging, with little smell. It appears in late summer and autumn in damp woods and on heaths with acid,
    sandy soil.
  fr: >-
    Ce petit bolet naît directement du scléroderme commun, Scleroderma citrinum, souvent à plusieurs autour du
    même hôte. Chapeau de 2 à 7 cm, jaune olivâtre à brun ochracé, feutré, parfois craquelé. Pores amples, jaunes
    puis olivacés ou tachés de rouille, normalement non bleuissants. Le pied, concolore et fibrilleux, se courbe
    et s’amincit pour s’insérer sous le scléroderme. Chair jaune pâle, immuable, presque inodore. On le rencontre
    en fin d’été et en automne dans les bois humides et les landes, sur sol acide et sablonneux, bien plus
    rarement que son hôte.
summary:
  en: ["Grows out of an earthball", "Small olive-yellow suede cap", "Curved stem and wide yellow pores"]
  fr: ["Pousse sur un scléroderme", "Petit chapeau feutré jaune olivâtre", "Pied courbé et larges pores jaunes"]
lookAlikes:
  - id: xerocomus-subtomentosus
    distinguishingFeature:
      en: "A larger mushroom that grows from the soil."
      fr: "Une taille plus forte et une croissance au sol."
    reverseFeature:
      en: "A curved stem attached to an earthball."
      fr: "Un pied courbé, fixé à un scléroderme."
traits:
  hymenophore: [pores]
  cap-color: [olive, yellow, light-brown]
  pore-color: [yellow, olive, brown, orange, red]
  pore-bruising: [none, brown]
  stipe-ornament: [plain, dots]
  host-tree: [oak, beech, birch, chestnut, pine, spruce]
  flesh-color-change: [none]
  flesh-color: [yellow, white]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [same, yellow, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [fungus]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [brown, yellow]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 4.8, heightRatio: 0.62, waviness: 0.7, colors: ['#8f7a40', '#a08a4a', '#b29c5a'], mottleColor: '#8a7c48', velvet: 0.8 }
  hymenophore: { kind: pores, youngColor: '#e2d068', color: '#c9ae4c', marginColor: '#d4be58', tubeColor: '#b8a644', poreSize: 0.11, angularity: 0.9, bulge: 0.04 }
  stipe: { height: 4.6, radii: [0.6, 0.6, 0.58, 0.52, 0.38], colors: ['#cdb658', '#bca050', '#b0924c', '#bca460'], streaks: { color: '#8a6c38', strength: 0.5 } }
  flesh: { color: '#ece096', pigments: [{ zone: base, color: '#cfae58', strength: 0.5 }], changes: [] }
