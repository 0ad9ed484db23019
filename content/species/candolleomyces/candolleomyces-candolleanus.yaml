id: candolleomyces-candolleanus
edition: full
sciName: Candolleomyces candolleanus
authority: "(Fr.) D. Wächt. & A. Melzer"
family: Psathyrellaceae
order: Agaricales
synonyms: [Psathyrella candolleana, Psathyrella appendiculata, Psathyrella coronata, Psathyrella elegans, Psathyrella proxima]
commonNames:
  en: [Pale Brittlestem]
  fr: [Psathyrelle de Candolle]
  it: []
  de: [Behangener Faserling, Lilablättriger Saumpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1970
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: Edible according to the German list, but thin and too easily mistaken for poisonous small, pale mushrooms.
  fr: Comestible selon la liste allemande, mais inconsistante et trop facile à confondre avec de petites espèces pâles toxiques.
description:
  en: >-
    The thin cap, 2 to 7 cm wide, quickly fades from honey to almost white, and scraps of veil hang from its edge when young. Narrow, crowded gills pass from white through greyish lilac to dark brown. The white stem is hollow and very fragile. It grows in groups near broadleaf stumps and buried wood, in gardens and woods, from spring to autumn.
  fr: >-
    Chapeau mince de 2 à 7 cm, miel puis vite presque blanc, à marge d’abord frangée de lambeaux de voile. Lames étroites et serrées, blanches, puis gris lilas et enfin brun sombre. Pied blanc, creux, très fragile. En groupes près des souches de feuillus et du bois enfoui, dans les jardins et les bois, du printemps à l’automne.
summary:
  en: ["Pale cap fringed with veil", "Greyish-lilac gills turning brown", "Very fragile white stem"]
  fr: ["Chapeau pâle frangé de voile", "Lames gris lilas puis brunes", "Pied blanc très fragile"]
lookAlikes:
  - id: inocybe-geophylla
    distinguishingFeature:
      en: "A silky, pointed cap, a solid stem and clay-coloured gills."
      fr: "Un chapeau soyeux et mamelonné, un pied plein et des lames argile."
    reverseFeature:
      en: "A hollow, fragile stem and lilac-grey gills."
      fr: "Un pied creux et fragile, et des lames gris lilas."
  - id: psathyrella-spadiceogrisea
    distinguishingFeature:
      en: "A darker, lined cap and no lilac in the gills."
      fr: "Un chapeau plus sombre, strié, et des lames sans lilas."
    reverseFeature:
      en: "A whitish cap with a hanging fringe."
      fr: "Un chapeau blanchâtre à marge appendiculée."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [white, light-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [tufted, single]
  flesh-texture: [brittle]
  gill-color: [gray, purple, brown, black, white]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black, brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#d2b37c', '#e3d5b6', '#e9e2d2'], features: [fringed, hygrophanous] }
  hymenophore: { color: '#94808a', attachment: adnate, spacing: crowded }
  stipe: { height: 6.5, width: 0.5, colors: ['#f0ece2'] }
