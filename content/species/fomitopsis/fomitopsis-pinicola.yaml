id: fomitopsis-pinicola
edition: full
sciName: Fomitopsis pinicola
authority: "(Sw.) P. Karst."
family: Fomitopsidaceae
order: Polyporales
synonyms: [Fomes pinicola, Fomes marginatus, Fomitopsis marginata, Ungulina marginata]
commonNames:
  en: ["Red-belted Bracket", "Red-banded Polypore"]
  fr: [Polypore marginé, Fomes du pin, Polypore pinicole]
  it: [Poliporo marginato]
  de: [Rotrandiger Baumschwamm]
  es: ["Yesquero del pino"]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3146
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Woody and sour-smelling."
  fr: "Ligneux, à odeur acide."
description:
  en: >-
    A hard, perennial bracket or hoof, 8 to 30 cm across, with a resinous crust that is grey-black near the wood, then banded red and orange, with a cream growing edge. The fine pores are cream to pale yellow and often beaded with drops. The pale, woody flesh smells sour. It is very common on dead spruce, fir and pine, and also grows on beech and birch.
  fr: >-
    Console ou sabot vivace et dur, de 8 à 30 cm, à croûte résineuse gris-noir près du bois, puis ceinturée de rouge et d’orange, avec une marge de croissance crème. Les pores fins, crème à jaune pâle, sont souvent perlés de gouttes. La chair pâle et ligneuse a une odeur acide. Très commun sur les épicéas, sapins et pins morts, il vient aussi sur hêtre et bouleau.
summary:
  en: ["Dark hoof with a red-orange belt", "Cream pores", "Pale, woody flesh"]
  fr: ["Sabot sombre ceinturé de rouge orangé", "Pores crème", "Chair pâle et ligneuse"]
lookAlikes:
  - id: fomes-fomentarius
    distinguishingFeature:
      en: "A dull grey crust with no red belt, and brown flesh."
      fr: "Une croûte gris mat sans ceinture rouge, et une chair brune."
    reverseFeature:
      en: "A resinous red belt and pale flesh."
      fr: "Une ceinture rouge résineuse et une chair pâle."
  - id: heterobasidion-annosum
    distinguishingFeature:
      en: "A thin, knobbly brown bracket at ground level."
      fr: "Une console brune, mince et bosselée, au ras du sol."
    reverseFeature:
      en: "A thick hoof with a shiny red belt."
      fr: "Un sabot épais à ceinture rouge luisante."
traits:
  hymenophore: [pores]
  cap-color: [gray, red, orange, black, yellow, dark-brown]
  host-tree: [spruce, pine, beech, birch, alder, larch]
  flesh-color: [white, yellow]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [zoned, dry, viscid]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [conifer, broadleaf]
morphology: { form: bracket, shape: hoof, width: 17, colors: ['#343232', '#544a46', '#8c3420', '#c8782c'], marginColor: '#ecdcb0', zones: 0.3, surface: lacquered, hymenophore: { kind: pores, color: '#eadfb8', tubeColor: '#d8c48c' }, flesh: { color: '#dcc898' } }
