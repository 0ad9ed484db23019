id: hydnum-repandum
edition: full
sciName: Hydnum repandum
authority: "L."
family: Hydnaceae
order: Cantharellales
synonyms: []
commonNames:
  en: ["Wood Hedgehog"]
  fr: [Pied de mouton]
  it: ["Steccherino dorato"]
  de: [Semmel-Stoppelpilz, Gelblicher Semmelstoppelpilz, Semmelgelber Stacheling]
  es: ["Lengua de vaca"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 3214
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A good, firm edible when young and well cooked. Old specimens turn bitter."
  fr: "Bon comestible à chair ferme, jeune et bien cuit. Les vieux exemplaires deviennent amers."
description:
  en: >-
    The thick, irregular cap, 5 to 15 cm across, is cream to pale apricot and feels like suede. Underneath hang crowded, brittle spines that rub off easily and run a little way down the stout, often off-centre stem. The white flesh snaps cleanly and slowly stains yellow-orange. It grows in arcs and rings in broadleaved and conifer woods, from late summer until the frosts.
  fr: >-
    Le chapeau épais et bosselé, de 5 à 15 cm, crème à abricot pâle, a le toucher du daim. Il porte dessous des aiguillons serrés, fragiles, faciles à détacher, un peu décurrents sur un pied trapu et souvent excentré. La chair blanche, cassante, se tache lentement de jaune orangé. Il pousse en arcs et en cercles sous feuillus et conifères, de la fin de l’été aux gelées.
summary:
  en: ["Thick, cream to apricot cap", "Brittle pale spines running onto the stem", "White flesh that snaps"]
  fr: ["Chapeau épais, crème à abricot", "Aiguillons pâles et fragiles, un peu décurrents", "Chair blanche cassante"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hydnum-rufescens
    distinguishingFeature:
      en: "A smaller, orange-brown cap and spines that stop short of a slim stem."
      fr: "Un chapeau plus petit, roux orangé, et des aiguillons non décurrents sur un pied grêle."
    reverseFeature:
      en: "A thick, pale cap and spines running onto a stout stem."
      fr: "Un chapeau épais et pâle, des aiguillons décurrents sur un pied trapu."
  - id: albatrellus-confluens
    distinguishingFeature:
      en: "Tiny pores under the cap."
      fr: "De minuscules pores sous le chapeau."
    reverseFeature:
      en: "Spines under the cap."
      fr: "Des aiguillons sous le chapeau."
traits:
  hymenophore: [spines]
  cap-color: [yellow, white, orange, light-brown]
  host-tree: [beech, oak, spruce, pine, chestnut, hornbeam, birch]
  flesh-color: [white, yellow]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central, lateral-or-absent]
morphology: { form: gilled, cap: { shape: flat, diameter: 10, colors: ['#e2bd86', '#eed8ac'], features: [wavy, inrolled, velvety] }, hymenophore: { kind: spines, color: '#efdcb4', attachment: subdecurrent }, stipe: { height: 5, width: 2.4, colors: ['#f0e5cb'], features: [eccentric] } }
