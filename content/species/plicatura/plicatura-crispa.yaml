id: plicatura-crispa
edition: full
sciName: Plicatura crispa
authority: "(Pers.) Rea"
family: Amylocorticiaceae
order: Amylocorticiales
synonyms: [Plicaturopsis crispa, Trogia crispa, Merulius fagineus, Plicatura faginea]
commonNames:
  en: [Crimped gill]
  fr: [Plicature du hêtre, Plicature crispée]
  it: []
  de: ["Krauser Adernzähling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1337
fruitingMonths: [1, 2, 3, 4, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and papery when dry; the lists consulted do not rate it."
  fr: "Minuscule et parcheminée au sec ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    Small, shell-shaped caps, 1 to 3 cm across, overlap in large numbers. They are finely felted and faintly zoned in ochre and tawny brown, with a white, scalloped edge. The whitish underside bears forked, crimped folds that resemble gills. The flesh is soft when moist and brittle when dry. It covers dead branches of beech, hazel and birch, chiefly in autumn and winter.
  fr: >-
    De petits chapeaux en coquille, de 1 à 3 cm, s’imbriquent en grand nombre. Finement feutrés, vaguement zonés d’ocre et de fauve, ils ont un bord blanc et festonné. Le dessous blanchâtre porte des plis fourchus et crispés, qui imitent des lames. La chair, souple à l’humidité, casse au sec. Elle couvre les branches mortes de hêtre, de noisetier et de bouleau, surtout en automne et en hiver.
summary:
  en: ["Small tawny shells in tiers", "Crimped white folds beneath", "On beech and hazel branches"]
  fr: ["Petites coquilles fauves imbriquées", "Plis blancs crispés dessous", "Sur branches de hêtre et de noisetier"]
lookAlikes:
  - id: schizophyllum-commune
    distinguishingFeature:
      en: "A woolly, grey-white top and pinkish gills split lengthwise."
      fr: "Un dessus laineux blanc-gris et des lames rosées fendues en long."
    reverseFeature:
      en: "A tawny top and crimped white folds."
      fr: "Un dessus fauve et des plis blancs crispés."
traits:
  hymenophore: [ridges]
  cap-color: [light-brown, orange, white, yellow]
  host-tree: [beech, hornbeam, birch, alder]
  flesh-color: [white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [bracket]
  cap-surface: [dry, zoned, hairy]
  stipe-position: [lateral-or-absent]
morphology: { form: bracket, shape: thin, width: 2, colors: ['#a06c3c', '#c89c60'], marginColor: '#eee6d4', zones: 0.4, waviness: 0.9, surface: velvety, hymenophore: { kind: wrinkles, color: '#e6e4d8' }, flesh: { color: '#eee8d8' } }
