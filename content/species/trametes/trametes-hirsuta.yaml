id: trametes-hirsuta
edition: full
sciName: Trametes hirsuta
authority: "(Wulfen) Pilát"
family: Polyporaceae
order: Polyporales
synonyms: [Coriolus hirsutus]
commonNames:
  en: [Hairy Bracket]
  fr: [Tramète hirsute]
  it: []
  de: [Striegelige Tramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1271
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Hairy and leathery; the lists consulted do not rate it."
  fr: "Velue et coriace ; les listes consultées ne l’évaluent pas."
description:
  en: >-
    Half-round brackets, 4 to 10 cm across, are covered with stiff, upright hairs in concentric zones of white, grey and buff, often with a brown rim and green algae at the base. The small, round pores are cream, greying with age. The flesh is white and corky. It grows all year on dead broadleaved wood, especially beech, in sunny clearings and on log piles.
  fr: >-
    Ses consoles semi-circulaires, de 4 à 10 cm, sont couvertes de poils raides et dressés, en zones concentriques blanches, grises et beiges, souvent bordées de brun et verdies à la base. Les petits pores ronds, crème, grisonnent avec l’âge. La chair est blanche et subéreuse. Elle pousse toute l’année sur le bois mort de feuillus, surtout de hêtre, dans les coupes ensoleillées et sur les tas de bois.
summary:
  en: ["Pale, zoned bracket with stiff hairs", "Round pores that turn grey", "On sunlit wood"]
  fr: ["Console pâle, zonée, à poils raides", "Pores ronds grisonnants", "Sur bois ensoleillé"]
lookAlikes:
  - id: trametes-pubescens
    distinguishingFeature:
      en: "A softly downy, barely zoned top and yellowing pores."
      fr: "Un dessus finement duveteux, à peine zoné, et des pores jaunissants."
    reverseFeature:
      en: "Stiff hairs in zones, and greying pores."
      fr: "Des poils raides en zones et des pores grisonnants."
traits:
  hymenophore: [pores]
  cap-color: [white, gray, light-brown, olive]
  host-tree: [beech, oak, birch, other-broadleaf, hornbeam, alder]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, woody]
  cap-surface: [hairy, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, gray, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 7.5, thickness: 0.9, colors: ['#a0a484', '#dcd6c4', '#b8b09c'], marginColor: '#b0946c', zones: 0.8, surface: hairy, hymenophore: { kind: pores, color: '#dcd4be', poreSize: 0.04 }, flesh: { color: '#eee8d8' } }
