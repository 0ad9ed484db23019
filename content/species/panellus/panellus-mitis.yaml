id: panellus-mitis
edition: full
sciName: Panellus mitis
authority: "(Pers.) Singer"
family: Mycenaceae
order: Agaricales
synonyms: [Urosporellina mitis, Panus mitis, Pleurotus mitis, Urospora mitis]
commonNames:
  en: [Elastic Oysterling]
  fr: [Panelle doux]
  it: []
  de: [Milder Zwergknäueling, Milder Zwergknäuling, Milder Muschelseitling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 269
fruitingMonths: [1, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and rubbery, with no known food use."
  fr: "Minuscule et élastique, sans usage alimentaire connu."
description:
  en: >-
    Rows of little white shells line dead conifer twigs and branches in late autumn and winter. Each is 1 to 2 cm wide, kidney-shaped, and turns pinkish beige with age; its rubbery skin stretches and peels. The crowded whitish gills have a gelatinous edge and stop sharply at a short, flattened side stem. The spore print is white.
  fr: >-
    Ses petites coquilles blanches s’alignent sur les rameaux et branches morts de conifères, en fin d’automne et en hiver. Larges de 1 à 2 cm, réniformes, elles deviennent beige rosé avec l’âge ; leur pellicule, élastique, s’étire et se détache. Les lames, serrées, blanchâtres, à arête gélatineuse, s’arrêtent net sur un court pied latéral aplati. Sporée blanche.
summary:
  en: ["Small white shells", "Elastic, peelable skin", "On conifer branches in winter"]
  fr: ["Petites coquilles blanches", "Pellicule élastique séparable", "Sur branches de conifères en hiver"]
lookAlikes:
  - id: panellus-stipticus
    distinguishingFeature:
      en: "A scurfy ochre cap and cinnamon gills, on broadleaf wood."
      fr: "Un chapeau ocre furfuracé et des lames cannelle, sur feuillus."
    reverseFeature:
      en: "A smooth white cap and white gills, on conifers."
      fr: "Un chapeau blanc lisse et des lames blanches, sur conifères."
  - id: crepidotus-variabilis
    distinguishingFeature:
      en: "No stem, and gills that turn pinkish brown."
      fr: "Pas de pied et des lames devenant brun rosé."
    reverseFeature:
      en: "A short side stem and gills that stay pale."
      fr: "Un court pied latéral et des lames restant pâles."
traits:
  hymenophore: [gills]
  cap-color: [white, pink, light-brown]
  host-tree: [spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, gelatinous, leathery]
  gill-color: [white]
  gill-spacing: [crowded]
  latex: [none]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.6, colors: ['#e4d6c6','#efeade'] }
  hymenophore: { color: '#eee8da', attachment: adnate, spacing: crowded }
  stipe: { height: 0.4, width: 0.35, colors: ['#eee8da'] }
