id: suillellus-comptus
edition: lite
sciName: Suillellus comptus
authority: "(Simonini) Vizzini, Simonini & Gelardi"
family: Boletaceae
order: Boletales
synonyms: [Boletus comptus]
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 1
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this rare species, and its relatives are toxic raw. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce rare, dont les proches sont toxiques crus. Ne la consommez pas."
description:
  en: >-
    A rare Mediterranean bolete, halfway in looks between the Lurid and Deceiving Boletes. The rather smooth
    cap, about 5 to 12 cm wide, blends ochre, grey, olive and flesh pink, and marks blue when touched. The
    small pores are orange to orange-red. The stem is yellow, reddish towards an often rooting base, and very
    finely granular, with at most a short, faint net at the top. The yellow flesh blues quickly and strongly,
    is wine-red in the base, and normally has no red line above the tubes. The smell is faintly sour. It grows
    with holm oak and other oaks in late summer and autumn.
  fr: >-
    Rare bolet méditerranéen, d’aspect intermédiaire entre le bolet blafard et celui de Quélet. Chapeau de 5 à
    12 cm environ, presque lisse, mêlant l’ocre, le gris, l’olivâtre et le rose carné, bleuissant au toucher.
    Pores petits, orangés à rouge orangé. Le pied, jaune, rougeâtre vers la base souvent radicante, est très
    finement granuleux, avec tout au plus une ébauche de réseau au sommet. Chair jaune, vite et fortement
    bleuissante, vineuse à la base, normalement sans ligne rouge au-dessus des tubes. Odeur acidulée. Sous les
    chênes, verts surtout, en fin d’été et en automne.
summary:
  en: ["Smooth cap mixing ochre, grey and pink", "Orange pores", "Yellow, often rooting stem with little or no net", "Mediterranean oak woods"]
  fr: ["Chapeau lisse mêlé d’ocre, de gris et de rose", "Pores orangés", "Pied jaune souvent radicant, à réseau ébauché ou nul", "Chênaies méditerranéennes"]
lookAlikes:
  - id: suillellus-queletii
    distinguishingFeature:
      en: "A finely velvety cap in stronger orange, brick or garnet tones."
      fr: "Un chapeau finement velouté, d’un orangé, brique ou grenat plus soutenu."
    reverseFeature:
      en: "A smoother, greyish-pink to ochre cap, and sometimes a short net."
      fr: "Un chapeau plus lisse, gris rosé à ochracé, et parfois un court réseau."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A bold net, and usually a red line above the tubes."
      fr: "Un fort réseau et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "Little or no net, and normally yellow flesh above the tubes."
      fr: "Un réseau ébauché ou nul et une chair normalement jaune au-dessus des tubes."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, pink, gray, olive, yellow]
  pore-color: [orange, red, yellow]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain, reticulum]
  host-tree: [oak]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red, orange]
  stipe-shape: [cylindrical, rooting, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [wine-red, same]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [blue-black, none]
  region: [mediterranean]
  cap-shade: [deep, pale]
  reticulum-mesh: [fine]
  line-above-tubes: [none, red]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 9.5, heightRatio: 0.6, waviness: 0.85, colors: ['#a08c68', '#aa9270', '#b49478', '#bc927e', '#c48e80'], mottleColor: '#98905e', velvet: 0.2, wrinkles: 0.35 }
  hymenophore: { kind: pores, youngColor: '#dca83c', color: '#cc682e', marginColor: '#dc9c3c', tubeColor: '#c0b644', bruiseColor: '#1c2c44', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8, radii: [1.4, 1.6, 1.85, 1.75, 1.1], colors: ['#e6c85a', '#e2c058', '#d8a850', '#b86c44', '#843838'], dots: { color: '#cc7c3c', spacing: 0.06, start: 0.05, end: 0.9, coverage: 0.3 }, rootLength: 1 }
  flesh: { color: '#ead77a', pigments: [{ zone: base, color: '#7c2032', strength: 0.9 }], changes: [{ zone: cap, color: '#33547a', strength: 0.9 }, { zone: apex, color: '#2c4a6c', strength: 0.9 }, { zone: stipe, color: '#38587a', strength: 0.65 }, { zone: tubes, color: '#264048', strength: 0.9 }] }
