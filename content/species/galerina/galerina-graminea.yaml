id: galerina-graminea
edition: full
sciName: Galerina graminea
authority: "(Velen.) Kühner"
family: Hymenogastraceae
order: Agaricales
synonyms: [Galerina laevis]
commonNames:
  en: [Turf Bell]
  fr: [Galère lisse]
  it: []
  de: [Rasen-Häubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 620
fruitingMonths: [10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous with all the bells, some of which contain amatoxins. Keep it from small children on lawns."
  fr: "Classée toxique avec toutes les galères, dont certaines contiennent des amatoxines. Attention aux jeunes enfants sur les pelouses."
description:
  en: >-
    This tiny mushroom dots mossy lawns in late autumn. Its yellow-ochre cap, 0.5 to 1.5 cm wide, is conical and then convex, translucently lined when wet and much paler when dry. The gills are ochre and fairly spaced, and the fragile stem is whitish to pale honey, without a ring. Its almost smooth spores, seen under a microscope, are needed to confirm it.
  fr: >-
    Cette minuscule galère parsème les pelouses moussues en fin d’automne. Chapeau jaune ocre de 0,5 à 1,5 cm, conique puis convexe, strié par transparence à l’état humide, bien plus pâle au sec. Lames ocre, assez espacées ; pied fragile, blanchâtre à miel clair, sans anneau. Seul le microscope, en montrant ses spores presque lisses, permet de la confirmer.
summary:
  en: ["Tiny lined ochre cap", "Pale fragile stem", "Mossy lawns in late autumn"]
  fr: ["Minuscule chapeau ocre strié", "Pied pâle et fragile", "Pelouses moussues en fin d’automne"]
lookAlikes:
  - id: rickenella-fibula
    distinguishingFeature:
      en: "A navelled orange cap and pale gills running down the stem."
      fr: "Un chapeau orange ombiliqué et des lames pâles décurrentes."
    reverseFeature:
      en: "A bell-shaped cap and ochre gills."
      fr: "Un chapeau en cloche et des lames ocre."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, orange]
  host-tree: [grassland]
  flesh-color: [white, yellow]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [distant]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.2, colors: ['#c8984a', '#dcba74'], features: [striate] }
  hymenophore: { color: '#d0a860', attachment: adnate, spacing: distant }
  stipe: { height: 3, width: 0.14, colors: ['#e8dcb8', '#ebe3cc'] }
