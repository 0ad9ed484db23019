id: gomphus-clavatus
edition: full
sciName: Gomphus clavatus
authority: "(Pers.) Gray"
family: Gomphaceae
order: Gomphales
synonyms: [Cantharellus clavatus, Neurophyllum clavatum]
commonNames:
  en: ["Pig’s Ear"]
  fr: ["Chanterelle violette"]
  it: []
  de: [Schweinsohr]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 198
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible young and cooked, but rare, declining and protected in several countries: leave it in place."
  fr: "Comestible jeune et cuite, mais rare, en déclin et protégée dans plusieurs pays : laissez-la en place."
description:
  en: >-
    Shaped like a spinning top, then a thick, lopsided funnel 4 to 12 cm wide, this fungus is violet at first and fades to ochre on top. The outside bears shallow, forking lilac wrinkles that run down to a short stem. The flesh is solid, white and marbled. It grows in fused clumps or rings in old mountain spruce, fir and beech woods, in summer and autumn.
  fr: >-
    En toupie, puis en entonnoir épais et dissymétrique de 4 à 12 cm, ce champignon d’abord violet devient ocre sur le dessus. La face externe porte des plis lilas, bas et fourchus, qui descendent sur un pied court. Chair pleine, blanche, marbrée. Il pousse en groupes soudés ou en cercles dans les vieilles pessières et hêtraies-sapinières de montagne, en été et en automne.
summary:
  en: ["Thick, flat-topped, lopsided funnel", "Lilac wrinkles instead of gills", "Solid white flesh"]
  fr: ["Entonnoir épais, tronqué et dissymétrique", "Plis lilas au lieu de lames", "Chair blanche et pleine"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: clavariadelphus-pistillaris
    distinguishingFeature:
      en: "An ochre club with a rounded top and no lilac ridges."
      fr: "Une massue ocre à sommet arrondi, sans plis lilas."
    reverseFeature:
      en: "A flat or hollowed top above violet ridges."
      fr: "Un sommet plat ou creusé au-dessus de plis violets."
traits:
  hymenophore: [ridges]
  cap-color: [purple, light-brown, yellow, olive]
  host-tree: [spruce, beech]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central, lateral-or-absent]
  substrate: [soil]
  clustering: [tufted, single]
  growth-form: [cap-and-stem, club]
  flesh-texture: [fleshy]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 7.5, colors: ['#a88e5e','#b49a78','#9a7c90'], features: [wavy] }
  hymenophore: { color: '#9a7a9c', attachment: decurrent, spacing: medium, kind: ridges }
  stipe: { height: 5, width: 2.6, colors: ['#96789a','#b8a2b0'], shape: tapering }
