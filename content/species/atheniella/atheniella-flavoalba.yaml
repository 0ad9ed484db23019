id: atheniella-flavoalba
edition: full
sciName: Atheniella flavoalba
authority: "(Fr.) Redhead, Moncalvo, Vilgalys, Desjardin & B.A. Perry"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena flavoalba]
commonNames:
  en: [Ivory Bonnet]
  fr: [Mycène jaune pâle]
  it: []
  de: [Gelbweißer Helmling, Zitronengelber Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 853
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Too small and watery to be eaten."
  fr: "Trop petite et aqueuse pour être consommée."
description:
  en: >-
    A neat little bonnet of mossy lawns and grassy clearings. The cap, 1 to 2 cm wide, is ivory with a pale yellow centre, conical at first and then flattening around a small boss. The gills are white and fairly distant. The translucent, whitish stem is more elastic than that of most bonnets. It has almost no smell and grows in troops in autumn.
  fr: >-
    Jolie petite mycène des pelouses moussues et des clairières herbeuses. Chapeau de 1 à 2 cm, ivoire à centre jaune pâle, conique puis étalé autour d’un petit mamelon. Lames blanches, assez espacées. Le pied, blanchâtre et translucide, est plus élastique que chez la plupart des mycènes. Presque inodore, elle pousse en troupes en automne.
summary:
  en: ["Ivory cap with a yellowish centre", "Translucent, elastic stem", "In mossy grass"]
  fr: ["Chapeau ivoire à centre jaunâtre", "Pied translucide et élastique", "Dans l’herbe moussue"]
lookAlikes:
  - id: hemimycena-lactea
    distinguishingFeature:
      en: "Chalk white throughout, on conifer needles."
      fr: "Entièrement blanc de craie, sur aiguilles de conifères."
    reverseFeature:
      en: "A yellow-tinted cap, usually in grass."
      fr: "Un chapeau teinté de jaune, d’ordinaire dans l’herbe."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [grassland, spruce, pine, oak, beech]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 1.6, colors: ['#e2d088','#eee8cc'], features: [striate] }
  hymenophore: { color: '#f0ecdc', attachment: notched, spacing: medium }
  stipe: { height: 4.5, width: 0.15, colors: ['#ece8d4'] }
