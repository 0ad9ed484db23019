id: bjerkandera-adusta
edition: full
sciName: Bjerkandera adusta
authority: "(Willd.) P. Karst."
family: Phanerochaetaceae
order: Polyporales
synonyms: [Gloeoporus adustus, Leptoporus adustus, Polyporus adustus, Polyporus crispus]
commonNames:
  en: ["Smoky Bracket", "Smoky Polypore"]
  fr: [Tramète brûlée, Polypore brûlé]
  it: []
  de: [Angebrannter Rauchporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 2437
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin, leathery and sour-smelling."
  fr: "Mince, coriace et d’odeur acidulée."
description:
  en: >-
    Thin, wavy brackets, 2 to 6 cm wide, overlap in dense tiers or spread as a crust. The top is suede-like and grey-brown, with a white edge that blackens. The minute pores are smoke grey and darken when touched; in section the grey tubes contrast with the whitish flesh. It is very common all year on stumps and dead wood of beech and other broadleaved trees.
  fr: >-
    De minces consoles ondulées, de 2 à 6 cm, s’imbriquent en étages denses ou s’étalent en croûte. Le dessus, feutré et brun-gris, a une marge blanche qui noircit. Les pores minuscules, gris fumée, foncent au toucher ; à la coupe, les tubes gris tranchent sur la chair blanchâtre. Elle est très commune toute l’année sur les souches et le bois mort de hêtre et d’autres feuillus.
summary:
  en: ["Thin, grey-brown tiers", "Smoke-grey pores", "White edge that blackens"]
  fr: ["Minces étages brun-gris", "Pores gris fumée", "Marge blanche noircissante"]
lookAlikes:
  - id: trametes-versicolor
    distinguishingFeature:
      en: "White pores and a sharply banded top."
      fr: "Des pores blancs et un dessus nettement zoné."
    reverseFeature:
      en: "Smoke-grey pores."
      fr: "Des pores gris fumée."
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, dark-brown, white]
  host-tree: [beech, oak, hornbeam, birch, other-broadleaf, poplar]
  flesh-color: [white, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [dry, zoned, hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [gray]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none, blue-black]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 4.5, colors: ['#7c6e5a', '#a4967e'], marginColor: '#e6e0d2', zones: 0.4, waviness: 0.8, surface: velvety, hymenophore: { kind: pores, color: '#747270', tubeColor: '#545250', bruiseColor: '#343230' }, flesh: { color: '#dcd4c2' } }
