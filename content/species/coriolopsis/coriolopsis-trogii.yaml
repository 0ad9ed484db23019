id: coriolopsis-trogii
edition: full
sciName: Coriolopsis trogii
authority: "(Berk.) Domański"
family: Polyporaceae
order: Polyporales
synonyms: [Trametella trogii, Funalia trogii, Trametes trogii]
commonNames:
  en: []
  fr: [Tramète du peuplier, Tramète de Trog]
  it: []
  de: [Blasse Borstentramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 348
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Corky and bristly; unrated in the lists consulted."
  fr: "Subéreuse et hérissée ; non évaluée dans les listes consultées."
description:
  en: >-
    Broadly attached brackets, 4 to 12 cm across, are covered in stiff, coarse bristles, ochre to grey-brown and scarcely zoned. The angular pores are up to 1 mm wide, cream to buff, often with a pinkish cast. The corky flesh is pale cream. It grows all year on dead poplar and willow, in river valleys and plantations, and tolerates dry, sunny logs.
  fr: >-
    Ses consoles largement fixées, de 4 à 12 cm, sont couvertes de soies raides et grossières, ocre à brun-gris, à peine zonées. Les pores anguleux, atteignant 1 mm, sont crème à beiges, souvent nuancés de rosé. La chair subéreuse est crème pâle. Elle pousse toute l’année sur les peupliers et saules morts, dans les vallées et les plantations, et supporte les troncs secs et ensoleillés.
summary:
  en: ["Coarsely bristly, ochre-grey bracket", "Wide pores and pale flesh", "On dead poplar"]
  fr: ["Console ocre-gris à soies raides", "Pores larges et chair pâle", "Sur peuplier mort"]
lookAlikes:
  - id: trametes-hirsuta
    distinguishingFeature:
      en: "A clearly zoned top and finer pores."
      fr: "Un dessus nettement zoné et des pores plus fins."
    reverseFeature:
      en: "Coarse, unzoned bristles and pores near 1 mm wide."
      fr: "Des soies grossières, non zonées, et des pores de près de 1 mm."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray]
  host-tree: [poplar, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [white, brown, pink]
  pore-bruising: [none]
  pore-size: [wide, fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 8, thickness: 2, colors: ['#8c7858', '#b49c74'], zones: 0.15, surface: hairy, hymenophore: { kind: pores, color: '#d8c0a0', poreSize: 0.09 }, flesh: { color: '#e6dac0' } }
