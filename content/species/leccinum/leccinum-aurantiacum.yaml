id: leccinum-aurantiacum
edition: lite
sciName: Leccinum aurantiacum
referenceName: Leccinum quercinum
authority: '(Bull.) Gray'
family: Boletaceae
order: Boletales
synonyms: ["Leccinum quercinum"]
commonNames:
  en: ["Orange Oak Bolete"]
  fr: [Bolet orangé, Bolet des chênes]
  it: [Porcinello rosso]
  de: [Laubwald-Rotkappe, Eichen-Rotkappe]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2667
fruitingMonths: [7,8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible only when thoroughly cooked, for at least 15 to 20 minutes: raw or undercooked, it causes vomiting and diarrhoea. The flesh blackens in the pan and the stem is stringy."
  fr: "Comestible seulement bien cuit, 15 à 20 minutes au moins : cru ou mal cuit, il provoque vomissements et diarrhées. La chair noircit à la cuisson et le pied est fibreux."
description:
  en: >-
    A sturdy bolete with a brick-red to rusty orange cap, 6–20 cm wide, finely felted, whose skin overhangs the edge
    in small flaps. The tiny pores are cream, later greyish beige, and bruise brownish. The tall, firm stem is whitish
    under scales that are already fox-red on young specimens and darken to red-brown. Cut flesh goes from white to
    wine-pink, then violet-grey and blackish, sometimes with blue-green patches at the base. The smell is faint. It
    grows from summer to autumn with oak, poplar and birch, less often beech, chestnut or willow.
  fr: >-
    Bolet robuste au chapeau de 6 à 20 cm, rouge brique à roux orangé, finement feutré, dont la cuticule déborde de la
    marge en petits lambeaux. Pores très fins, crème puis beige grisâtre, brunissant au toucher. Le pied, haut et
    ferme, porte sur fond blanchâtre des mèches rousses dès la jeunesse, puis brun-rouge. La chair blanche vire au
    rose vineux, puis au gris violacé et au noirâtre, parfois tachée de bleu-vert à la base. Odeur faible. En été et
    en automne sous chênes, peupliers et bouleaux, plus rarement sous hêtres, châtaigniers ou saules.
summary:
  en: ["Brick-red cap with overhanging skin", "Stem scales red-brown from the start", "White flesh turning pink, then blackish"]
  fr: ["Chapeau rouge brique à cuticule débordante", "Mèches du pied rousses dès la jeunesse", "Chair blanche rosissant puis noircissant"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinum-versipelle
    distinguishingFeature:
      en: "Black stem scales even when young, and a yellower orange cap; only with birch."
      fr: "Des mèches noires dès la jeunesse et un chapeau plus jaune orangé ; uniquement sous bouleaux."
    reverseFeature:
      en: "Red-brown stem scales and a brick-red cap."
      fr: "Des mèches brun-roux et un chapeau rouge brique."
  - id: leccinum-albostipitatum
    distinguishingFeature:
      en: "Stem scales that stay white for a long time, and a bright orange cap."
      fr: "Des mèches longtemps blanches et un chapeau orange vif."
    reverseFeature:
      en: "Stem scales already reddish on young specimens."
      fr: "Des mèches déjà rousses sur les jeunes exemplaires."
  - id: leccinum-vulpinum
    distinguishingFeature:
      en: "Grows with pine; its stem scales turn smoky brown."
      fr: "Vient sous les pins ; ses mèches deviennent brun fuligineux."
    reverseFeature:
      en: "Grows with broadleaf trees; its stem scales are fox-red."
      fr: "Vient sous feuillus ; ses mèches sont rousses."
traits:
  hymenophore: [pores]
  cap-color: [orange, red, light-brown]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [oak, poplar, birch, beech, chestnut, other-broadleaf]
  flesh-color-change: [gray-black, pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, brown, black]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  flesh-change-zone: [stipe]
morphology:
  cap: { diameter: 13, heightRatio: 0.66, waviness: 0.5, colors: ['#96391f', '#a84725', '#b95c30'], mottleColor: '#bd6c3e', velvet: 0.5, wrinkles: 0.2, overhang: 0.4 }
  hymenophore: { kind: pores, youngColor: '#ece5d2', color: '#d8ccb0', marginColor: '#e2d8c2', tubeColor: '#cdc2a2', bruiseColor: '#8d7062', poreSize: 0.06, angularity: 0.1, bulge: 0.11 }
  stipe: { height: 14.5, radii: [1.25, 1.45, 1.75, 1.95, 1.8], colors: ['#e8dfca', '#e2d4bc', '#dbd0ba'], scabers: { color: '#8c4526', spacing: 0.13 } }
  flesh: { color: '#f1ecdf', pigments: [], changes: [{ zone: all, color: '#bfa2a2', strength: 0.8 }, { zone: cap, color: '#84707a', strength: 0.65 }, { zone: apex, color: '#5c4e58', strength: 0.75 }, { zone: base, color: '#6f9088', strength: 0.35 }] }
