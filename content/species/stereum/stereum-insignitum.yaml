id: stereum-insignitum
edition: full
sciName: Stereum insignitum
authority: "Quél."
family: Stereaceae
order: Russulales
synonyms: []
commonNames:
  en: []
  fr: [Stérée remarquable]
  it: []
  de: [Prächtiger Schichtpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 753
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Papery and tough."
  fr: "Parcheminée et coriace."
description:
  en: >-
    Thin fans, 3 to 8 cm across, narrow to a small point of attachment and stand out in tiers. The top is vividly banded, with velvety grey or rusty zones alternating with bare chestnut ones. The underside is smooth, cream to ochre, and does not bleed red. It grows all year on fallen beech trunks and branches, mainly in southern and western Europe.
  fr: >-
    De minces éventails de 3 à 8 cm, rétrécis en un étroit point d’attache, se disposent en étages. Le dessus est vivement zoné, des bandes veloutées grises ou rouille alternant avec des bandes glabres châtain. Le dessous, lisse, crème à ocre, ne saigne pas rouge. Elle pousse toute l’année sur les troncs et branches tombés de hêtre, surtout dans le sud et l’ouest de l’Europe.
summary:
  en: ["Thin fans with vivid rusty bands", "Smooth ochre underside", "On fallen beech"]
  fr: ["Minces éventails à vives zones rouille", "Dessous lisse, ocre", "Sur hêtre tombé"]
lookAlikes:
  - id: stereum-subtomentosum
    distinguishingFeature:
      en: "Duller, greyer fans, mostly on alder and willow; certain only with a microscope."
      fr: "Des éventails plus ternes et plus gris, surtout sur aulne et saule ; certitude au microscope seulement."
    reverseFeature:
      en: "Bright rusty and chestnut bands, on beech."
      fr: "De vives zones rouille et châtain, sur hêtre."
traits:
  hymenophore: [smooth]
  cap-color: [orange, dark-brown, light-brown, red, gray]
  host-tree: [beech, oak, hornbeam]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 5.5, colors: ['#6c3820', '#b06c30', '#a09480', '#8c4824'], marginColor: '#e4c888', zones: 1, waviness: 0.6, surface: velvety, hymenophore: { kind: smooth, color: '#d8bc88' }, flesh: { color: '#dcc8a0' } }
