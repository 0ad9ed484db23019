id: cantharellus-pallens
edition: full
sciName: Cantharellus pallens
authority: "Pilát"
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus subpruinosus]
commonNames:
  en: []
  fr: ["Girolle pruineuse"]
  it: []
  de: ["Bereifter Pfifferling", "Blasser Pfifferling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 648
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Cooked like the common chanterelle, and fleshier. Make sure that it grows from the soil and has ridges, not gills."
  fr: "Se cuisine comme la girolle commune, en plus charnu. Assurez-vous qu’elle pousse au sol et porte des plis, non des lames."
description:
  en: >-
    A stocky chanterelle whose lobed cap, 4 to 12 cm across, is veiled in a whitish bloom that hides the yellow beneath. The forked, decurrent ridges are brightest near the inrolled margin. The thick, solid stem and the firm, pale flesh slowly stain rusty where handled; the smell is fruity. It appears from early summer under oak, beech and chestnut, sometimes with conifers.
  fr: >-
    Girolle trapue dont le chapeau lobé, de 4 à 12 cm, est voilé d’une pruine blanchâtre qui masque le fond jaune. Les plis, fourchus et décurrents, sont plus vifs près de la marge enroulée. Le pied épais et plein, ainsi que la chair ferme et pâle, roussissent lentement au toucher ; odeur fruitée. Elle paraît dès le début de l’été sous chênes, hêtres et châtaigniers, parfois sous conifères.
summary:
  en: ["Thick cap with a whitish bloom", "Ridges brightest near the margin", "Stains rusty when handled"]
  fr: ["Chapeau épais à pruine blanchâtre", "Plis plus vifs vers la marge", "Roussit au toucher"]
lookAlikes:
  - id: omphalotus-olearius
    distinguishingFeature:
      en: "Thin, crowded true gills and orange flesh, on olive or oak stumps and roots."
      fr: "De vraies lames fines et serrées, une chair orangée, sur souches et racines d’olivier ou de chêne."
    reverseFeature:
      en: "Blunt, forked ridges and whitish flesh, on soil."
      fr: "Des plis obtus et fourchus, une chair blanchâtre, au sol."
  - id: omphalotus-illudens
    distinguishingFeature:
      en: "Thin, crowded true gills and orange flesh, in tufts on wood or buried roots."
      fr: "De vraies lames fines et serrées, une chair orangée, en touffes sur bois ou racines enterrées."
    reverseFeature:
      en: "Blunt ridges, whitish flesh and a pale bloom, on soil."
      fr: "Des plis obtus, une chair blanchâtre et une pruine pâle, au sol."
traits:
  hymenophore: [ridges]
  cap-color: [yellow, white, orange]
  host-tree: [oak, beech, chestnut, hornbeam, spruce, pine]
  flesh-color: [white, yellow]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: depressed, diameter: 8, colors: ['#eedcae', '#ecd08a'], mottle: '#f0e6cc', features: [wavy, inrolled] }, hymenophore: { kind: ridges, color: '#ecc25e', attachment: decurrent }, stipe: { height: 4.5, width: 2.2, colors: ['#eed48e', '#eee0b8'], shape: tapering }, flesh: { color: '#f3ead0' } }
