id: exidia-glandulosa
edition: full
sciName: Exidia glandulosa
authority: "(Bull.) Fr."
family: Auriculariaceae
order: Auriculariales
synonyms: [Exidia impressa, Exidia truncata]
commonNames:
  en: ["Witches' Butter", "Black Witches' Butter"]
  fr: [Exidie glanduleuse]
  it: []
  de: [Stoppeliger Drüsling, Abgestutzter Drüsling, Becherförmiger Drüsling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1231
fruitingMonths: [1, 2, 3, 4, 5, 6, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "A watery jelly of no food value."
  fr: "Gelée aqueuse sans valeur alimentaire."
description:
  en: >-
    Black, top-shaped or button-like blobs, 1 to 5 cm across, each attached at a narrow point. The shiny fertile face is dotted with tiny pimples, while the back is matt and finely rough. The soft, dark jelly shrinks to a thin crust in dry weather and revives with rain. It grows in groups on dead branches of oak, sometimes hazel or beech, mainly from autumn to spring.
  fr: >-
    Masses noires en toupie ou en bouton, de 1 à 5 cm, fixées chacune par un point étroit. La face fertile, luisante, est ponctuée de minuscules papilles ; le revers est mat et finement rugueux. Cette gelée molle se réduit à une croûte par temps sec et revit à la pluie. Elle vient sur les branches mortes de chêne, parfois de noisetier ou de hêtre, surtout de l’automne au printemps.
summary:
  en: ["Soft black jelly buttons", "Shiny face with tiny pimples", "On dead oak branches"]
  fr: ["Boutons de gelée noire et molle", "Face luisante à fines papilles", "Sur branches mortes de chêne"]
lookAlikes:
  - id: bulgaria-inquinans
    distinguishingFeature:
      en: "Firm discs with a scurfy brown outside, which blacken the fingers."
      fr: "Des disques fermes, à extérieur brun furfuracé, qui noircissent les doigts."
    reverseFeature:
      en: "A soft, pimpled jelly that leaves no stain."
      fr: "Une gelée molle, papilleuse, qui ne tache pas."
traits:
  hymenophore: [smooth]
  cap-color: [black, dark-brown]
  host-tree: [oak, hornbeam, beech]
  flesh-color: [gray, brown]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [cushion, cup]
morphology: { form: cup, shape: top, width: 3, innerColor: '#26211f', outerColor: '#302a27', waviness: 1, wrinkles: 0.7, gloss: 0.8, flesh: { color: '#3d3530' } }
