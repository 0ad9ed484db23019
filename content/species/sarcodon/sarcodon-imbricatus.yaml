id: sarcodon-imbricatus
edition: full
sciName: Sarcodon imbricatus
authority: "(L.) P. Karst."
family: Thelephoraceae
order: Thelephorales
synonyms: [Sarcodon imbricatum, Hydnum badium]
commonNames:
  en: [Scaly Tooth, Shingled hedgehog]
  fr: ["Hydne imbriqué", "Épervier", "Sarcodon imbriqué"]
  it: []
  de: [Fichten-Habichtspilz, Habichtspilz, Habichts-Stacheling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 683
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "The lists accept it only with reservations. Young caps are dried as a seasoning, but it is bitter with age, upsets some stomachs and has inedible doubles."
  fr: "Les listes ne l’admettent qu’avec réserves. Jeune, il se sèche comme condiment, mais il devient amer, est parfois mal toléré et a des sosies immangeables."
description:
  en: >-
    The brown cap, 8 to 25 cm across, bears coarse, dark, upturned scales in rings, like a hawk’s plumage, around a sunken centre. Brittle, greyish then brown spines run down the short, stout stem. The firm flesh is whitish to pale brown, never blue-green at the base, and smells spicy. It grows in rows and rings under spruce, mainly in the mountains, in late summer and autumn.
  fr: >-
    Le chapeau brun, de 8 à 25 cm, porte autour d’un centre creusé de grosses écailles sombres, retroussées et concentriques, en plumage de rapace. Des aiguillons fragiles, grisâtres puis bruns, descendent sur le pied court et trapu. La chair ferme, blanchâtre à brun pâle, jamais bleu-vert à la base, a une odeur épicée. Il pousse en lignes et en cercles sous les épicéas, surtout en montagne, en fin d’été et en automne.
summary:
  en: ["Large cap with coarse, upturned scales", "Grey-brown spines", "Under spruce"]
  fr: ["Grand chapeau à grosses écailles retroussées", "Aiguillons brun-gris", "Sous les épicéas"]
lookAlikes:
  - id: sarcodon-squamosus
    distinguishingFeature:
      en: "A darker cap with smaller, flatter scales, under pines."
      fr: "Un chapeau plus sombre, à écailles plus petites et plus appliquées, sous les pins."
    reverseFeature:
      en: "Erect scales around a sunken centre, under spruce."
      fr: "Des écailles dressées autour d’un centre creusé, sous les épicéas."
  - id: strobilomyces-strobilaceus
    distinguishingFeature:
      en: "Grey pores, and flesh that reddens."
      fr: "Des pores gris et une chair rougissante."
    reverseFeature:
      en: "Spines under the cap."
      fr: "Des aiguillons sous le chapeau."
traits:
  hymenophore: [spines]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [spruce]
  flesh-color: [white, brown, gray]
  cap-diameter: [over-12, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [scaly]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: depressed, diameter: 15, colors: ['#8c7054', '#b09878'], scales: '#443024', scaleKind: coarse, features: [inrolled] }, hymenophore: { kind: spines, color: '#988874', attachment: decurrent }, stipe: { height: 5.5, width: 2.8, colors: ['#c0b098', '#8c7054'] }, flesh: { color: '#e0d6c2' } }
