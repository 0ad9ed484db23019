id: caloboletus-kluzakii
edition: lite
sciName: Caloboletus kluzakii
authority: "(Šutara & Špinar) Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus kluzakii]
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref]
franceRecordCount: 0
fruitingMonths: [7, 8, 9]
edibility: unknown
edibilityNote:
  en: "Bitter, and rated by none of the lists consulted. It is very rare and close to a poisonous species; do not eat it."
  fr: "Amer, il n’est évalué par aucune des listes consultées. Très rare et proche d’une espèce toxique, il ne doit pas être consommé."
description:
  en: >-
    Think of a Rooting Bolete that blushes. The dry cap, up to 15 cm wide or more, is whitish at first, then
    increasingly pink to wine-red as a coloured layer shows through, and reddens where rubbed. The fine pores
    are lemon yellow, later olive-tinged, and bruise blue. The yellow stem, club-shaped and often rooting, has
    a fine net at least on its upper part. The pale yellow flesh turns blue when cut and may be brownish or
    reddish in the base. It has no particular smell. Described from southern Bohemia in 2006, it grows very
    rarely in grass under oaks, in summer and early autumn.
  fr: >-
    On dirait un bolet radicant qui rosit. Le chapeau, sec, atteignant 15 cm ou plus, d’abord blanchâtre,
    laisse peu à peu transparaître une couche rose à rouge vineux et rougit au frottement. Pores fins, jaune
    citron puis olivacés, bleuissants. Le pied, jaune, en massue et souvent radicant, est finement réticulé au
    moins dans le haut. Chair jaune pâle, bleuissant à la coupe, parfois brunâtre ou rougeâtre à la base, sans
    odeur notable. Décrite de Bohême du Sud en 2006, cette espèce très rare pousse dans l’herbe sous les
    chênes, en été et au début de l’automne.
summary:
  en: ["Whitish cap that turns pink, and red where rubbed", "Yellow pores that bruise blue", "Yellow, finely netted, often rooting stem"]
  fr: ["Chapeau blanchâtre rosissant, rouge au frottement", "Pores jaunes bleuissants", "Pied jaune finement réticulé, souvent radicant"]
lookAlikes:
  - id: caloboletus-radicans
    distinguishingFeature:
      en: "A cap that stays whitish to grey-beige, without pink."
      fr: "Un chapeau qui reste blanchâtre à gris-beige, sans rose."
    reverseFeature:
      en: "A cap that turns pink with age and reddens when rubbed."
      fr: "Un chapeau qui rosit avec l’âge et rougit au frottement."
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A cap that is pink-red from the start, and flesh that hardly ever blues."
      fr: "Un chapeau rose-rouge dès le début et une chair presque immuable."
    reverseFeature:
      en: "A cap that starts whitish, and pores and flesh that turn blue."
      fr: "Un chapeau d’abord blanchâtre, des pores et une chair bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [pink, white, red, gray, purple]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown, wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [lowland]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine]
morphology:
  cap: { diameter: 12, heightRatio: 0.62, waviness: 1, colors: ['#c4a498', '#c89c94', '#c88e8c', '#c68488', '#cc9c98'], mottleColor: '#cfc2b0', velvet: 0.5, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#dcc650', marginColor: '#e2d05c', tubeColor: '#c4b848', bruiseColor: '#456c78', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.7, 2, 2.5, 2.5, 1.6], colors: ['#e8d86c', '#e6d678', '#e0d288', '#d0c088', '#ac946c'], reticulum: { colors: ['#efe4a4', '#dccc88'], cellSize: 0.1, extent: 0.6, lineWidth: 0.18, relief: 0.25 }, rootLength: 1.2 }
  flesh: { color: '#f0e8b4', pigments: [{ zone: base, color: '#b88c70', strength: 0.45 }], changes: [{ zone: cap, color: '#6c98b8', strength: 0.85 }, { zone: aboveTubes, color: '#4c7ca4', strength: 0.85 }, { zone: apex, color: '#6892b0', strength: 0.7 }, { zone: tubes, color: '#3c6866', strength: 0.8 }] }
