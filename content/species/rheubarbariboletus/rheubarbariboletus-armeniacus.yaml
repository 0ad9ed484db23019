id: rheubarbariboletus-armeniacus
edition: lite
sciName: Rheubarbariboletus armeniacus
referenceName: Xerocomellus armeniacus
authority: "(Quél.) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Xerocomellus armeniacus, Boletus armeniacus, Xerocomus armeniacus]
commonNames:
  en: []
  fr: [Bolet abricot]
  it: []
  de: [Aprikosenfarbener Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, wikidata]
franceRecordCount: 293
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, of little culinary worth. It is uncommon outside the south and better left there."
  fr: "Comestible cuit, de faible intérêt. Peu commun hors du Midi, il y mérite d’être épargné."
description:
  en: >-
    A small, warmly coloured bolete whose velvety cap, 3 to 8 cm wide, is rosy red when young and fades to apricot
    or ochre orange, sometimes cracking finely. The angular yellow pores bruise blue. The tapering stem is yellow
    at the top and flushed or finely flecked with orange-red below. The flesh is pale yellow in the cap, where it
    blues a little, and deepens to apricot or rhubarb orange in the lower stem. It fruits from summer to autumn in
    warm, open woods of oak or chestnut, sometimes with pine, mostly on acid soil.
  fr: >-
    Petit bolet aux teintes chaudes, dont le chapeau velouté, de 3 à 8 cm, d’abord rouge rosé, passe à l’abricot
    ou à l’ocre orangé et se gerce parfois finement. Pores jaunes, anguleux, bleuissants. Pied atténué, jaune au
    sommet, lavé ou finement floconné de rouge orangé en dessous. La chair, jaune pâle et un peu bleuissante dans
    le chapeau, devient abricot à jaune rhubarbe dans le bas du pied. De l’été à l’automne dans les bois clairs et
    chauds de chênes ou de châtaigniers, parfois sous les pins, plutôt sur sol acide.
summary:
  en: ["Apricot to rosy red velvety cap", "Rhubarb-orange flesh in the lower stem", "Yellow pores that bruise blue"]
  fr: ["Chapeau velouté abricot à rouge rosé", "Chair jaune rhubarbe dans le bas du pied", "Pores jaunes bleuissants"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "A cap that stays redder, and separate orange-red specks in the stem base."
      fr: "Un chapeau restant plus rouge et des points rouge orangé distincts à la base du pied."
    reverseFeature:
      en: "Evenly apricot flesh in the lower stem."
      fr: "Une chair uniformément abricot dans le bas du pied."
traits:
  hymenophore: [pores]
  cap-color: [orange, red, pink, light-brown, yellow]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [oak, chestnut, pine, beech, cistus]
  flesh-color-change: [weak-blue, none]
  flesh-color: [yellow, orange-red]
  pore-size: [wide, fine]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, yellow, red, orange]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-base-flesh: [orange, yellow]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.8, heightRatio: 0.55, waviness: 0.9, colors: ['#c06c44', '#d0844e', '#dca064'], mottleColor: '#c46454', velvet: 0.85 }
  hymenophore: { kind: pores, youngColor: '#ecda60', color: '#dec850', marginColor: '#e4d25a', tubeColor: '#c4b844', bruiseColor: '#50767c', poreSize: 0.095, angularity: 0.9, bulge: 0.08 }
  stipe: { height: 6, radii: [0.7, 0.7, 0.72, 0.64, 0.4], colors: ['#e8ce60', '#dca454', '#cc7c48', '#d09848'], dots: { color: '#bc5438', spacing: 0.04, start: 0.15, end: 0.85, coverage: 0.35 } }
  flesh: { color: '#f0e29c', pigments: [{ zone: stipe, color: '#ecc060', strength: 0.6 }, { zone: base, color: '#e08c34', strength: 0.95 }], changes: [{ zone: aboveTubes, color: '#94b4b8', strength: 0.5 }] }
