id: hericium-erinaceus
edition: full
sciName: Hericium erinaceus
authority: "(Bull.) Pers."
family: Hericiaceae
order: Russulales
synonyms: [Hericium erinaceum]
commonNames:
  en: ["Bearded Tooth", "Lion’s Mane"]
  fr: [Hydne hérisson]
  it: []
  de: [Igel-Stachelbart]
  es: ["Melena de león"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 126
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Good cooked when young, but rare in the wild and protected in several countries. Eat cultivated ones instead."
  fr: "Bon comestible jeune et cuit, mais rare dans la nature et protégé dans plusieurs pays. Préférez les exemplaires cultivés."
description:
  en: >-
    A single, rounded, unbranched cushion, 10 to 25 cm across, from which soft spines 2 to 5 cm long hang like a beard. It is white, yellowing and then browning with age. The white flesh is thick, elastic and full of small cavities. It emerges in autumn from wounds on old beeches and oaks, often high on the trunk, in long-established woodland.
  fr: >-
    Coussin unique, arrondi et non ramifié, de 10 à 25 cm, d’où pendent comme une barbe des aiguillons souples de 2 à 5 cm. Blanc, il jaunit puis brunit avec l’âge. La chair blanche est épaisse, élastique, creusée de petites cavités. Il sort en automne des blessures des vieux hêtres et des vieux chênes, souvent haut sur le tronc, dans les forêts anciennes.
summary:
  en: ["White, unbranched cushion", "Long, hanging spines", "On old beech or oak"]
  fr: ["Coussin blanc non ramifié", "Longs aiguillons pendants", "Sur vieux hêtres ou chênes"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hericium-cirrhatum
    distinguishingFeature:
      en: "Tiered shelves with a rough top and shorter spines."
      fr: "Des consoles étagées, à dessus hérissé et aiguillons plus courts."
    reverseFeature:
      en: "One rounded mass with spines over 2 cm long."
      fr: "Une seule masse arrondie, à aiguillons de plus de 2 cm."
  - id: hericium-flagellum
    distinguishingFeature:
      en: "Branches that end in tufts of spines, on fir."
      fr: "Des rameaux terminés par des touffes d’aiguillons, sur sapin."
    reverseFeature:
      en: "A solid cushion, on broadleaved trees."
      fr: "Un coussin massif, sur feuillus."
traits:
  hymenophore: [spines]
  cap-color: [white, yellow, light-brown]
  host-tree: [beech, oak]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cushion, bracket]
  cap-surface: [hairy, dry]
  stipe-position: [lateral-or-absent]
morphology: { form: spine-cluster, shape: cushion, width: 16, spineLength: 3.5, colors: ['#f0eadb', '#e6d6b0'], flesh: { color: '#f0ebdd' } }
