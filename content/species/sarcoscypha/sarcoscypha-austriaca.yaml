id: sarcoscypha-austriaca
edition: full
sciName: Sarcoscypha austriaca
authority: "(O. Beck ex Sacc.) Boud."
family: Sarcoscyphaceae
order: Pezizales
synonyms: [Lachnea austriaca, Peziza imperialis]
commonNames:
  en: ["Scarlet Elfcup"]
  fr: [Pézize d'Autriche]
  it: []
  de: [Österreichischer Kelchbecherling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 91
fruitingMonths: [1, 2, 3, 4, 5, 12]
edibility: inedible
edibilityNote:
  en: "Some people eat it, but the only list consulted that rates it calls it inedible."
  fr: "Certains la consomment, mais la seule liste consultée qui l’évalue la dit non comestible."
description:
  en: >-
    A scarlet cup, 2 to 6 cm across, with a whitish to pinkish, felted outside and a short stalk. The flesh is thin and rather elastic. It grows on mossy, half-buried branches of willow, alder and maple in wet woods, from midwinter to early spring. Only a microscope, showing corkscrew hairs on the outside, separates it from the ruby elfcup.
  fr: >-
    Coupe écarlate de 2 à 6 cm, à extérieur feutré, blanchâtre à rosé, et à pied court. La chair est mince, assez élastique. Elle pousse sur les branches moussues et à demi enfouies de saule, d’aulne et d’érable, dans les bois humides, du cœur de l’hiver au début du printemps. Seul le microscope, qui montre des poils externes en tire-bouchon, la sépare de la pézize écarlate.
summary:
  en: ["Red cup, pale and felted outside", "On mossy branches in wet woods", "In late winter"]
  fr: ["Coupe rouge, pâle et feutrée dehors", "Sur branches moussues des bois humides", "En fin d’hiver"]
lookAlikes:
  - id: sarcoscypha-coccinea
    distinguishingFeature:
      en: "Straight or gently wavy outer hairs, seen only under a microscope."
      fr: "Des poils externes droits ou un peu flexueux, visibles seulement au microscope."
    reverseFeature:
      en: "Coiled outer hairs, seen only under a microscope."
      fr: "Des poils externes spiralés, visibles seulement au microscope."
traits:
  hymenophore: [smooth]
  cap-color: [red, orange]
  host-tree: [other-broadleaf, alder, hornbeam]
  flesh-color: [white, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 4.5, innerColor: '#c42a20', outerColor: '#e6bcac', stipe: { length: 1.2, width: 0.5, color: '#ece0d2' }, flesh: { color: '#ecd0c2' } }
