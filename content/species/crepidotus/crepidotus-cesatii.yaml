id: crepidotus-cesatii
edition: full
sciName: Crepidotus cesatii
authority: "(Rabenh.) Sacc."
family: Inocybaceae
order: Agaricales
synonyms: [Crepidotus sphaerosporus]
commonNames:
  en: [Roundspored Oysterling]
  fr: [Crépidote à spores sphériques]
  it: []
  de: [Entferntblättriges Stummelfüßchen, Kugelsporiger Krüppelfuß, Kugelsporiges Stummelfüßchen]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1083
fruitingMonths: [1, 4, 6, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute and fleshless; its edibility is not recorded."
  fr: "Minuscule et sans chair ; sa comestibilité n’est pas documentée."
description:
  en: >-
    Rows of small, white, felted shells, 0.5 to 2 cm wide, cling by their backs or sides to dead twigs. There is no stem. The gills are rather widely spaced, white and then pinkish brown. It is very common on broadleaf brushwood in autumn and mild winters. Its nearly round, spiny spores separate it from the other white oysterlings under a microscope.
  fr: >-
    De petites coquilles blanches et feutrées, de 0,5 à 2 cm, s’alignent sur les rameaux morts, fixées par le dos ou le côté. Pas de pied. Lames assez espacées, blanches puis brun rosé. Très commun sur les branchages de feuillus, en automne et par hiver doux. Au microscope, ses spores presque rondes et épineuses le séparent des autres crépidotes blancs.
summary:
  en: ["Small white felted shell", "Spaced pinkish-brown gills", "On dead twigs"]
  fr: ["Petite coquille blanche feutrée", "Lames espacées brun rosé", "Sur rameaux morts"]
lookAlikes:
  - id: crepidotus-variabilis
    distinguishingFeature:
      en: "Closer gills and elongated spores."
      fr: "Des lames plus serrées et des spores allongées."
    reverseFeature:
      en: "More widely spaced gills and round spores."
      fr: "Des lames plus espacées et des spores rondes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent]
  latex: [none]
  cap-color: [white]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce]
  flesh-color: [white]
  cap-surface: [hairy, dry]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, brown, white]
  gill-spacing: [distant]
  smell: [mild]
  spore-print: [brown, pink]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 1.4, colors: ['#f0ece2'], features: [velvety, inrolled] }
  hymenophore: { color: '#cfae96', attachment: adnate, spacing: distant }
