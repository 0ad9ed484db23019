id: macrotyphula-fistulosa
edition: full
sciName: Macrotyphula fistulosa
authority: "(Holmsk.) R.H. Petersen"
family: Typhulaceae
order: Agaricales
synonyms: [Clavaria fistulosa, Clavariadelphus fistulosus, Macrotyphula fistulosus, Typhula fistulosa]
commonNames:
  en: [Pipe Club]
  fr: [Clavaire fistuleuse, Typhule fistuleuse]
  it: []
  de: [Hohe Röhrenkeule, Röhrige Keule]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 286
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "A thin-walled tube with nothing to eat."
  fr: "Simple tube à paroi mince, sans rien à manger."
description:
  en: >-
    A very slender, unbranched club, 5 to 25 cm tall and under 1 cm thick, widening gradually towards the top. It is honey yellow to tawny brown, smooth, and hollow like a straw. Short, twisted forms occur on branches still on the tree. It rises singly or in small groups from fallen or buried twigs of birch, alder and beech, late in autumn.
  fr: >-
    Massue simple et très élancée, haute de 5 à 25 cm pour moins de 1 cm d’épaisseur, s’élargissant peu à peu vers le haut. Elle est jaune miel à brun fauve, lisse, creuse comme une paille. Des formes courtes et tordues viennent sur les branches encore en place. Elle naît, isolée ou en petits groupes, des rameaux tombés ou enfouis de bouleau, d’aulne et de hêtre, tard en automne.
summary:
  en: ["Very tall, thin tawny club", "Hollow like a straw", "On fallen twigs"]
  fr: ["Massue fauve, très haute et fine", "Creuse comme une paille", "Sur rameaux tombés"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, yellow]
  host-tree: [birch, alder, beech, hornbeam]
  flesh-color: [yellow, white]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [club]
morphology: { form: club, shape: club, height: 16, width: 0.7, color: '#b88c4c', stipeColor: '#946a3c', isHollow: true, flesh: { color: '#dcc490' } }
