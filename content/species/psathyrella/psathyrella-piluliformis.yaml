id: psathyrella-piluliformis
edition: full
sciName: Psathyrella piluliformis
authority: "(Bull.) P.D. Orton"
family: Psathyrellaceae
order: Agaricales
synonyms: [Psathyrella pilulifera, Drosophila subpapillata, Hypholoma subpapillatum, Psathyrella hydrophila, Psathyrella hydrophiloides, Psathyrella subpapillata]
commonNames:
  en: [Common Stump Brittlestem]
  fr: ["Psathyrelle hydrophile", "Hypholome hydrophile"]
  it: []
  de: [Wässriger Saumpilz, Weißstieliges Stockschwämmchen, Wässriger Mürbling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1866
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: The German list accepts it as edible, but it is too easily confused with the deadly Funeral Bell, which shares its stumps.
  fr: La liste allemande l’admet comme comestible, mais elle se confond trop aisément avec la galère marginée, mortelle, qui vient sur les mêmes souches.
description:
  en: >-
    Large, fragile tufts crowd around stumps of beech and oak in autumn. The rounded cap, 2 to 6 cm wide, is date brown when moist and dries to pale ochre; a thin white veil edges it when young. The crowded gills darken from beige to chocolate. The hollow, silky white stem has no ring and snaps easily.
  fr: >-
    En grosses touffes fragiles autour des souches de hêtres et de chênes, en automne. Chapeau arrondi de 2 à 6 cm, brun datte à l’état imbu, ocre pâle au sec, bordé d’un fin voile blanc dans la jeunesse. Lames serrées, beiges puis chocolat. Pied creux, blanc soyeux, cassant et dépourvu d’anneau.
summary:
  en: ["Date-brown cap drying ochre", "Brittle white stem without a ring", "Dense tufts on stumps"]
  fr: ["Chapeau brun datte, ocre au sec", "Pied blanc cassant sans anneau", "Touffes denses sur souches"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown, orange]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [brittle, fleshy]
  gill-color: [brown, black, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black, brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#b98e56', '#8d552e', '#7a4526'], features: [hygrophanous, fringed] }
  hymenophore: { color: '#70503e', attachment: adnate, spacing: crowded }
  stipe: { height: 6.5, width: 0.55, colors: ['#eee8da', '#d5c2a2'] }
  flesh: { color: '#d8c6a8' }
