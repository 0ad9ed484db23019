id: artomyces-pyxidatus
edition: full
sciName: Artomyces pyxidatus
authority: "(Pers.) Jülich"
family: Auriscalpiaceae
order: Russulales
synonyms: [Clavicorona pyxidata]
commonNames:
  en: ["Crown-tipped coral"]
  fr: [Clavaire en chandelier, Clavaire couronnée, Clavaire à pyxides]
  it: []
  de: [Becherkoralle, Verzweigte Becherkoralle]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 697
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "One list rates it edible, but it is peppery and may upset the stomach. Do not eat it."
  fr: "Une liste le dit comestible, mais il est poivré et parfois indigeste. Ne le consommez pas."
description:
  en: >-
    A cream to pale ochre coral, 4 to 12 cm tall, branching in tiers like a candelabrum. Each branch ends in a tiny cup rimmed with three to six points, from which the next tier grows. The whitish flesh is elastic and somewhat peppery. It grows on well-rotted logs, especially of poplar, willow and pine, from late spring to autumn, and has become more frequent.
  fr: >-
    Touffe coralloïde crème à ocre pâle, haute de 4 à 12 cm, ramifiée par étages comme un candélabre. Chaque rameau se termine par une petite coupe bordée de trois à six pointes, d’où naît l’étage suivant. La chair blanchâtre est élastique, un peu poivrée. Il pousse sur les troncs très décomposés, surtout de peuplier, de saule et de pin, de la fin du printemps à l’automne, et devient plus fréquent.
summary:
  en: ["Branches in tiers like a candelabrum", "Tips shaped like little crowns", "On rotten logs"]
  fr: ["Rameaux étagés en candélabre", "Extrémités en petites couronnes", "Sur troncs pourris"]
traits:
  hymenophore: [smooth]
  cap-color: [white, yellow, light-brown, pink]
  host-tree: [poplar, other-broadleaf, pine, beech, birch]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: crested, height: 8, width: 7, colors: ['#c0a07c', '#dcc8a0', '#e8dcbc'], flesh: { color: '#eee6d2' } }
