id: russula-viscida
edition: full
sciName: Russula viscida
authority: "Kudřna"
family: Russulaceae
order: Russulales
synonyms: [Russula artesiana, Russula chlorantha]
commonNames:
  en: []
  fr: [Russule viscide, Russule de l’Artois, Russule à pied brunissant]
  it: []
  de: [Lederstieltäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 548
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Hard, with somewhat acrid gills, and not rated by the lists consulted."
  fr: "Dure, à lames un peu âcres, et non évaluée par les listes consultées."
description:
  en: >-
    A heavy, hard-fleshed species with a sticky cap 6 to 14 cm wide, dark wine purple and often broadly blotched with ochre. The skin hardly peels. The cream gills spot with rust, and the stem turns leather brown from the base, where potash gives a red reaction. It grows mainly under mountain spruce and fir, sometimes with beech or oak.
  fr: >-
    Espèce lourde, à chair dure, dont le chapeau visqueux, de 6 à 14 cm, pourpre vineux sombre, est souvent largement taché d’ocre. La cuticule se pèle à peine. Les lames crème se piquent de rouille et le pied devient brun cuir depuis la base, où la potasse réagit en rouge. Elle vient surtout sous épicéas et sapins de montagne, parfois sous hêtres ou chênes.
summary:
  en: ["Sticky purple cap blotched ochre", "Stem turning leather brown", "Very hard flesh"]
  fr: ["Chapeau pourpre visqueux taché d’ocre", "Pied devenant brun cuir", "Chair très dure"]
lookAlikes:
  - id: russula-bresadolae
    distinguishingFeature:
      en: "A stem that greys rather than browns, mostly under oak."
      fr: "Un pied grisonnant plutôt que brunissant, surtout sous chênes."
    reverseFeature:
      en: "A stem that turns leather brown."
      fr: "Un pied devenant brun cuir."
traits:
  hymenophore: [gills]
  cap-color: [purple, red, yellow, dark-brown, olive]
  host-tree: [spruce, beech, oak, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 10, colors: ['#48202c', '#80303c'], features: [viscid], mottle: '#b89c58' }
  hymenophore: { color: '#ece0bc', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 2.6, colors: ['#eee6d4', '#bc9864'] }
