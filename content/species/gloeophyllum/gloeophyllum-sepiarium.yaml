id: gloeophyllum-sepiarium
edition: full
sciName: Gloeophyllum sepiarium
authority: "(Wulfen) P. Karst."
family: Gloeophyllaceae
order: Gloeophyllales
synonyms: []
commonNames:
  en: [Conifer Mazegill]
  fr: [Lenzite des clôtures, Gloeophylle des haies, Lenzite des poutres]
  it: []
  de: [Zaun-Blättling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 531
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "A dry, leathery timber fungus."
  fr: "Champignon des bois d’œuvre, sec et coriace."
description:
  en: >-
    Thin brackets, 3 to 10 cm wide and often joined in rows, are bristly and zoned in rust and dark brown, with a bright yellow-orange growing edge. The underside has crowded, ochre-brown plates like gills, linked here and there into a maze. The flesh is rusty and leathery. It grows all year on sun-exposed conifer wood, including fences and beams, which it rots from within.
  fr: >-
    De minces consoles de 3 à 10 cm, souvent soudées en rangées, sont hirsutes, zonées de rouille et de brun sombre, avec une marge de croissance jaune orangé vif. Le dessous porte des lames serrées, brun ocre, çà et là anastomosées en dédale. Chair rouille et coriace. Il pousse toute l’année sur le bois de conifères exposé au soleil, clôtures et poutres comprises, qu’il pourrit de l’intérieur.
summary:
  en: ["Rusty, zoned bracket with a yellow edge", "Brown, gill-like plates", "On sunlit conifer wood"]
  fr: ["Console rouille zonée, à marge jaune", "Lames brunes anastomosées", "Sur bois de conifères ensoleillé"]
lookAlikes:
  - id: lenzites-betulinus
    distinguishingFeature:
      en: "Cream plates and white flesh, on broadleaved wood."
      fr: "Des lames crème et une chair blanche, sur feuillus."
    reverseFeature:
      en: "Ochre-brown plates and rusty flesh, on conifers."
      fr: "Des lames brun ocre et une chair rouille, sur conifères."
traits:
  hymenophore: [gills, pores]
  cap-color: [dark-brown, orange, yellow, light-brown]
  host-tree: [spruce, pine, larch]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, woody]
  cap-surface: [zoned, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, yellow, orange]
  pore-bruising: [none, brown]
  pore-size: [maze]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [conifer]
  gill-color: [brown, yellow, orange]
  gill-spacing: [crowded, distant]
  latex: [none]
  smell: [mild]
  spore-print: [white]
morphology: { form: bracket, shape: thin, width: 7, thickness: 0.8, colors: ['#3c281e', '#74401f', '#a86428'], marginColor: '#e0ac48', zones: 0.8, surface: hairy, hymenophore: { kind: plates, color: '#b88444', poreSize: 0.16 }, flesh: { color: '#8c5428' } }
