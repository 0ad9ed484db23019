id: bovista-plumbea
edition: full
sciName: Bovista plumbea
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: [Bovista macrospora]
commonNames:
  en: [Grey Puffball, Lead-grey Puffball]
  fr: [Boviste couleur de plomb]
  it: []
  de: [Bleigrauer Bovist, Bleigrauer Zwergbovist, Eierschalen-Bovist]
  es: [Cuesco de lobo]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 700
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked only while firm and pure white inside. Halve each ball to rule out an Amanita egg, and avoid treated lawns."
  fr: "Comestible cuite seulement tant qu’elle est ferme et blanc pur dedans. Coupez chaque boule pour écarter un œuf d’amanite, et évitez les pelouses traitées."
description:
  en: >-
    A smooth white ball, 1 to 4 cm across, with no stem or sterile base. The outer layer flakes away like eggshell, uncovering a papery, lead-grey skin that opens by a small pore. The interior turns from white to olive and then to brown powder. Ripe balls break loose and roll in the wind. It grows in short turf, pastures and lawns from late spring to autumn.
  fr: >-
    Boule blanche et lisse de 1 à 4 cm, sans pied ni base stérile. La couche externe s’écaille comme une coquille d’œuf et découvre une peau parcheminée gris de plomb, qui s’ouvre par un petit pore. La gléba passe du blanc à l’olive, puis devient une poudre brune. Mûre, la boule se détache et roule au vent. Elle pousse dans les pelouses et les pâtures, de la fin du printemps à l’automne.
summary:
  en: ["Small white ball with no stem", "Shell flakes off a lead-grey skin", "In short grass"]
  fr: ["Petite boule blanche sans pied", "Coque s’écaillant sur une peau gris de plomb", "Dans l’herbe rase"]
lookAlikes:
  - id: bovista-nigrescens
    distinguishingFeature:
      en: "A larger ball that ripens shiny blackish brown."
      fr: "Une boule plus grosse, brun-noir luisant à maturité."
    reverseFeature:
      en: "A small ball that ripens matt lead grey."
      fr: "Une petite boule gris de plomb mat à maturité."
traits:
  hymenophore: [enclosed]
  cap-color: [white, gray]
  host-tree: [grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 2.5, width: 3, colors: ['#e2dccb', '#f0ebdd'], matureColor: '#6a5638', flesh: { color: '#f2eee2' } }
