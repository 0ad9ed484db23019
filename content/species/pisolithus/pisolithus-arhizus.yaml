id: pisolithus-arhizus
edition: full
sciName: Pisolithus arhizus
authority: "(Scop.) Rauschert"
family: Sclerodermataceae
order: Boletales
synonyms: [Lycoperdon arhizon, Pisolithus arenarius, Pisolithus tinctorius]
commonNames:
  en: [Dyeball]
  fr: []
  it: []
  de: ["Erbsenstreuling", "Schiefertrüffel"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid]
franceRecordCount: 274
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "The German list accepts it, and young ones serve locally as a seasoning, but it is close to the poisonous earthballs and is not recommended here."
  fr: "La liste allemande l’admet et il sert localement de condiment à l’état jeune, mais il est proche des sclérodermes toxiques et n’est pas conseillé ici."
description:
  en: >-
    An ochre to dark brown lump, 5 to 15 cm or more high, on a thick, yellowish, rooting base, often mistaken for horse dung. A cut reveals hundreds of pea-like yellow and brown chambers set in a tarry matrix that stains the fingers. It crumbles to cinnamon powder from the top down. It grows with pine, birch and oak on poor, dry soil and spoil heaps.
  fr: >-
    Masse ocre à brun sombre, haute de 5 à 15 cm ou plus, sur une épaisse base jaunâtre et radicante ; on la prend souvent pour du crottin. La coupe montre des centaines de logettes jaunes et brunes, comme des pois, dans une trame goudronneuse qui tache les doigts. Il s’effrite par le haut en poudre cannelle. Il vient avec pins, bouleaux et chênes, sur sols pauvres et terrils.
summary:
  en: ["Brown lump on a rooting base", "Pea-like chambers inside", "Stains the fingers"]
  fr: ["Masse brune à base radicante", "Logettes en forme de pois", "Tache les doigts"]
lookAlikes:
  - id: scleroderma-verrucosum
    distinguishingFeature:
      en: "A uniformly dark, finely veined interior."
      fr: "Un intérieur uniformément sombre, finement veiné."
    reverseFeature:
      en: "An interior made of pea-like chambers."
      fr: "Un intérieur fait de logettes semblables à des pois."
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, dark-brown, yellow, black]
  host-tree: [pine, birch, oak, cistus]
  flesh-color: [brown, yellow, gray]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  growth-form: [ball]
morphology: { form: ball, shape: pestle, height: 12, width: 8, colors: ['#a8883c', '#8c6a3c', '#62462c'], ornament: granules, matureColor: '#8c5c32', flesh: { color: '#b8943e', veinColor: '#30261e' } }
