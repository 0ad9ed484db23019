id: scutellinia-scutellata
edition: full
sciName: Scutellinia scutellata
authority: "(L.) Lambotte"
family: Pyronemataceae
order: Pezizales
synonyms: [Ciliaria scutellata, Humariella scutellata, Lachnea scutellata, Patella scutellata, Peziza scutellata]
commonNames:
  en: [Common Eyelash]
  fr: [Pézize en bouclier]
  it: []
  de: [Holz-Schildborstling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 394
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Far too small to eat, and unrated in the lists consulted."
  fr: "Bien trop petite pour être mangée, et non évaluée dans les listes consultées."
description:
  en: >-
    Flat, scarlet to orange-red discs, 3 to 12 mm across, are fringed with stiff, blackish hairs up to 2 mm long, like eyelashes. The underside is paler and bears shorter bristles. They sit without a stalk, in groups, on sodden rotten wood and the wet soil around it, from spring to late autumn. Many similar species exist, and only a microscope tells them apart.
  fr: >-
    Disques plats, écarlates à rouge orangé, de 3 à 12 mm, bordés de poils raides et noirâtres atteignant 2 mm, semblables à des cils. Le dessous, plus pâle, porte des soies plus courtes. Sessiles, ils se groupent sur le bois pourri détrempé et la terre mouillée alentour, du printemps à la fin de l’automne. Il existe de nombreuses espèces semblables, que seul le microscope distingue.
summary:
  en: ["Small scarlet disc", "Fringe of black hairs", "On sodden wood"]
  fr: ["Petit disque écarlate", "Frange de cils noirs", "Sur bois détrempé"]
lookAlikes:
  - id: aleuria-aurantia
    distinguishingFeature:
      en: "A much larger orange cup with no hairs."
      fr: "Une coupe orange bien plus grande, sans poils."
    reverseFeature:
      en: "A tiny red disc fringed with black hairs."
      fr: "Un minuscule disque rouge cilié de noir."
traits:
  hymenophore: [smooth]
  cap-color: [red, orange]
  host-tree: [beech, alder, other-broadleaf, oak, poplar]
  flesh-color: [orange-red]
  cap-diameter: [under-6]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [cup]
morphology: { form: cup, shape: disc, width: 1, innerColor: '#d2401e', outerColor: '#a8582e', hairColor: '#33241a', flesh: { color: '#e2a688' } }
