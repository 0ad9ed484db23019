id: crepidotus-luteolus
edition: full
sciName: Crepidotus luteolus
authority: "(Lambotte) Sacc."
family: Inocybaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Yellowing Oysterling, Yellowish Oysterling]
  fr: [Crépidote jaune pâle, Crépidote jaunâtre]
  it: []
  de: [Flaumiges Stummelfüßchen, Blaßgelbes Krüppelfüßchen]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 242
fruitingMonths: [2, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "No list consulted rates this tiny species."
  fr: "Aucune des listes consultées n’évalue cette minuscule espèce."
description:
  en: >-
    This oysterling is tinged pale yellow, at least when young, though it may fade to cream. The stemless, kidney-shaped cap is 0.5 to 2 cm wide and woolly near its attachment. The gills are yellowish, then cinnamon. It grows on thin twigs and on dead herb stems such as nettle, in damp places, late in the year. A microscope is needed to confirm it.
  fr: >-
    Ce crépidote est teinté de jaune pâle, au moins dans la jeunesse, mais peut se décolorer en crème. Chapeau sessile, réniforme, de 0,5 à 2 cm, laineux près du point d’attache. Lames jaunâtres puis cannelle. Sur fines brindilles et tiges mortes de plantes herbacées comme l’ortie, en lieux humides, à l’arrière-saison. À confirmer au microscope.
summary:
  en: ["Small pale yellow shell", "On twigs and dead stems"]
  fr: ["Petite coquille jaune pâle", "Sur brindilles et tiges mortes"]
lookAlikes:
  - id: crepidotus-variabilis
    distinguishingFeature:
      en: "A pure white cap and pinkish gills."
      fr: "Un chapeau blanc pur et des lames rosées."
    reverseFeature:
      en: "A yellowish cap and young gills."
      fr: "Un chapeau et de jeunes lames jaunâtres."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [yellow, white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, yellow]
  cap-surface: [hairy, dry]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown, white]
  gill-spacing: [crowded, distant]
  smell: [mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.5, colors: ['#ece2b4', '#e8d898'], features: [velvety] }
  hymenophore: { color: '#c8a870', attachment: adnate, spacing: medium }
