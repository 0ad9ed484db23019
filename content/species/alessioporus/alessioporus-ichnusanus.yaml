id: alessioporus-ichnusanus
edition: lite
sciName: Alessioporus ichnusanus
referenceName: Xerocomus ichnusanus
authority: "(Alessio, Galli & Littini) Gelardi, Vizzini & Simonini"
family: Boletaceae
order: Boletales
synonyms: [Xerocomus ichnusanus, Boletus ichnusanus]
commonNames:
  en: []
  fr: []
  it: []
  de: [Büscheliger Filzröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 4
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this rare Mediterranean species. Do not eat it; leave it in place."
  fr: "Aucune des listes consultées n’évalue cette rare espèce méditerranéenne. Ne la consommez pas et laissez-la en place."
description:
  en: >-
    A rare Mediterranean bolete, first described from Sardinia, that usually grows in tufts. The dry cap, 4 to 11
    cm wide and often wavy, is ochre brown to olive or coppery brown, with darker fibrils. The yellow pores become
    olive and bruise dark blue. The rooting stem is yellow above and reddish brown to blackish below; it bears a
    coarse net and often a narrow, granular ring-like zone. The yellowish flesh quickly turns blue throughout. It
    appears in late summer and early autumn in hot, dry woods of holm oak, cork oak and other oaks.
  fr: >-
    Rare bolet méditerranéen décrit de Sardaigne, venant le plus souvent en touffes. Chapeau de 4 à 11 cm, sec,
    volontiers ondulé, brun ochracé, olivâtre ou cuivré, parcouru de fibrilles plus sombres. Pores jaunes puis
    olivacés, bleu foncé au toucher. Le pied radicant, jaune au sommet, brun-rouge à noirâtre vers la base, est
    orné d’un réseau grossier et souvent d’une étroite zone pseudo-annulaire granuleuse. Chair jaunâtre,
    bleuissant rapidement en entier. À chercher en fin d’été et au début de l’automne dans les chênaies chaudes et
    sèches, notamment sous chênes verts et chênes-lièges.
summary:
  en: ["Tufts under Mediterranean oaks", "Rooting stem with a coarse net and often a ring-like zone", "Yellow pores and flesh that turn dark blue"]
  fr: ["En touffes sous les chênes méditerranéens", "Pied radicant à réseau grossier, souvent à zone pseudo-annulaire", "Pores jaunes et chair très bleuissants"]
lookAlikes:
  - id: pulchroboletus-roseoalbidus
    distinguishingFeature:
      en: "A pink to whitish cap, and pink flesh in the cap."
      fr: "Un chapeau rose à blanchâtre, à chair rosée."
    reverseFeature:
      en: "A brown cap and a coarse net on the stem."
      fr: "Un chapeau brun et un réseau grossier sur le pied."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, olive]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum, plain]
  host-tree: [oak, chestnut, cistus, other-broadleaf]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [yellow, white]
  pore-size: [fine, wide]
  cap-surface: [dry, fibrous, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [yellow, yellow-and-red, brown]
  stipe-shape: [rooting, cylindrical, swollen]
  stipe-base-flesh: [same, brown, wine-red]
  stipe-position: [central]
  stipe-ring: [absent, present]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [brown, yellow, red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [blue-black, none]
  region: [mediterranean, lowland]
  cap-shade: [deep]
  reticulum-mesh: [coarse]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7.5, heightRatio: 0.55, waviness: 1.3, colors: ['#75563a', '#8a6a42', '#a08454'], mottleColor: '#5c4a34', velvet: 0.5, fibrils: 0.5 }
  hymenophore: { kind: pores, youngColor: '#ead65a', color: '#d4c048', marginColor: '#dccb54', tubeColor: '#b8b040', bruiseColor: '#1f3450', poreSize: 0.085, angularity: 0.7, bulge: 0.06 }
  stipe: { height: 7.5, radii: [1.05, 1.2, 1.35, 1.15, 0.65], colors: ['#e2c858', '#cfa850', '#965c3a', '#4f3428'], reticulum: { colors: ['#b08a3c', '#74452c'], cellSize: 0.24, extent: 0.6, lineWidth: 0.2, relief: 0.8 }, rootLength: 2 }
  flesh: { color: '#ecdf94', pigments: [{ zone: base, color: '#7c4432', strength: 0.7 }], changes: [{ zone: all, color: '#3a5f8c', strength: 0.9 }, { zone: tubes, color: '#2a4654', strength: 0.85 }] }
