id: phaeotremella-foliacea
edition: full
sciName: Phaeotremella foliacea
authority: "(Pers.) Wedin, J.C. Zamora & Millanes"
family: Tremellaceae
order: Tremellales
synonyms: [Tremella foliacea]
commonNames:
  en: [Leafy Brain]
  fr: [Trémelle foliacée]
  it: []
  de: [Blattartiger Zitterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 468
fruitingMonths: [1, 2, 3, 4, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Watery, and not rated in the lists consulted."
  fr: "Aqueuse et non évaluée dans les listes consultées."
description:
  en: >-
    A tuft of thin, wavy, leaf-like lobes, 3 to 12 cm across, cinnamon to dark red-brown and translucent, like seaweed. The soft jelly shrinks to a blackish crust in dry weather. It lives as a parasite of Stereum crusts on dead wood, mainly from autumn to spring. In the strict sense the name belongs to the form on conifers; those on broadleaved wood are close relatives.
  fr: >-
    Touffe de lobes minces, ondulés et foliacés, de 3 à 12 cm, cannelle à brun-rouge sombre, translucides comme une algue. Cette gelée molle se réduit au sec à une croûte noirâtre. Elle parasite des stérées sur le bois mort, surtout de l’automne au printemps. Au sens strict, le nom désigne la forme des conifères ; celles des feuillus appartiennent à des espèces très voisines.
summary:
  en: ["Brown, leaf-like jelly lobes", "In a dense tuft", "On dead wood"]
  fr: ["Lobes gélatineux bruns, foliacés", "En touffe dense", "Sur bois mort"]
lookAlikes:
  - id: auricularia-auricula-judae
    distinguishingFeature:
      en: "Separate, tougher ears with a downy back."
      fr: "Des oreilles distinctes, plus tenaces, à dos velouté."
    reverseFeature:
      en: "A tuft of thin lobes, shiny on both sides."
      fr: "Une touffe de lobes minces, luisants des deux côtés."
traits:
  hymenophore: [smooth]
  cap-color: [dark-brown, light-brown, red]
  host-tree: [spruce, pine, oak, beech, birch, hornbeam]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood, fungus]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [cushion, coral]
  coral-branching: [leaves]
morphology: { form: cushion, shape: leafy, width: 7, colors: ['#5c3424', '#94603c'], gloss: 0.8, flesh: { color: '#946444' } }
