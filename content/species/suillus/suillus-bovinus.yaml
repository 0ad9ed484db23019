id: suillus-bovinus
edition: lite
sciName: Suillus bovinus
authority: "(L.) Roussel"
family: Suillaceae
order: Boletales
synonyms: [Boletus bovinus, Boletus recedens]
commonNames:
  en: ["Bovine Bolete", "Jersey Cow Mushroom"]
  fr: [Bolet des bouviers]
  it: []
  de: [Kuhröhrling, Kuhpilz]
  es: [Boleto bovino]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1024
fruitingMonths: [8,9,10,11,12]
edibility: edible
edibilityNote:
  en: "Edible when cooked, but rubbery and of little worth; it turns pinkish violet in the pan. Like its relatives, it can be laxative."
  fr: "Comestible une fois cuit, mais élastique et sans grand intérêt ; il devient rose violacé à la poêle. Comme ses voisins, il peut être laxatif."
description:
  en: >-
    A small, pliant bolete, almost the same colour all over. The sticky cap, 3–10 cm wide, is buff to pinkish
    ochre-orange with a paler, often wavy edge. Its wide, angular pores are subdivided inside, run slightly down the
    stem, and age from greyish yellow to olive-brown. The short stem is smooth and ringless, with pinkish mycelium.
    The rubbery, cream to yellowish flesh hardly changes, rarely bluing a little. It smells faintly fruity. It grows
    in crowded groups under pines on acid, sandy soil, often beside the Rosy Spike, from late summer to late autumn.
  fr: >-
    Petit bolet souple, presque unicolore. Chapeau visqueux de 3 à 10 cm, chamois à ocre orangé carné, à marge plus
    pâle et souvent ondulée. Pores amples, anguleux, composés, un peu décurrents, gris-jaune puis brun olivacé. Pied
    court, lisse, sans anneau, à mycélium rosâtre. La chair, élastique, crème à jaunâtre, est à peu près immuable et
    ne bleuit que rarement et faiblement. Légère odeur fruitée. En groupes serrés sous les pins, sur sol acide et
    sablonneux, souvent en compagnie du Gomphide rose, de la fin de l’été à l’arrière-saison.
summary:
  en: ["Sticky pinkish-ochre cap", "Wide, subdivided olive pores", "Rubbery flesh and a plain, ringless stem", "In groups under pines"]
  fr: ["Chapeau visqueux ocre carné", "Pores amples, composés, olivacés", "Chair élastique, pied lisse sans anneau", "En groupes sous les pins"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: suillus-variegatus
    distinguishingFeature:
      en: "A finely scaly, mostly dry cap and small, dark pores."
      fr: "Un chapeau moucheté, le plus souvent sec, et de petits pores sombres."
    reverseFeature:
      en: "A smooth, sticky cap and wide pores."
      fr: "Un chapeau lisse, visqueux, et des pores amples."
  - id: suillus-granulatus
    distinguishingFeature:
      en: "Small pale yellow pores and a dotted stem top."
      fr: "De petits pores jaune pâle et un sommet du pied granuleux."
    reverseFeature:
      en: "Wide olive pores and a stem without dots."
      fr: "Des pores amples, olivacés, et un pied sans granulations."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, yellow]
  pore-color: [olive, yellow, brown, gray]
  pore-bruising: [none, brown]
  stipe-ornament: [plain]
  host-tree: [pine]
  flesh-color-change: [none, weak-blue, pink-red]
  flesh-color: [yellow, white, orange-red]
  pore-size: [wide]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [brown, yellow, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [tufted, single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  flesh-change-zone: [cap]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 7, heightRatio: 0.42, waviness: 1.15, colors: ['#b9783e', '#c68c50', '#d6a66c'], mottleColor: '#cf9a68', rimColor: '#ecdcbc', viscidity: 0.7 }
  hymenophore: { kind: pores, youngColor: '#cdbd7e', color: '#b39c50', marginColor: '#c4ae68', tubeColor: '#a8944a', poreSize: 0.16, angularity: 1, bulge: 0.02, isDecurrent: true }
  stipe: { height: 5, radii: [0.65, 0.56, 0.55, 0.55, 0.45], colors: ['#cfaa6a', '#c69a60', '#b98458'], streaks: { color: '#a87448', strength: 0.3 }, myceliumColor: '#e2bcae' }
  flesh: { color: '#eedeb0', pigments: [{ zone: stipe, color: '#d8ac80', strength: 0.55 }, { zone: base, color: '#bc8462', strength: 0.55 }], changes: [] }
