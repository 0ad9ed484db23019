id: chondrostereum-purpureum
edition: full
sciName: Chondrostereum purpureum
authority: "(Pers.) Pouzar"
family: Cyphellaceae
order: Agaricales
synonyms: [Stereum purpureum]
commonNames:
  en: [Silverleaf Fungus]
  fr: [Stérée pourpre]
  it: []
  de: [Violetter Knorpelschichtpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 795
fruitingMonths: [1, 2, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A thin, leathery crust with no established rating."
  fr: "Mince croûte coriace, sans évaluation établie."
description:
  en: >-
    Crusts spread over the wood and turn out into wavy tiers 1 to 4 cm wide, woolly and greyish white on top. The underside is smooth or slightly wrinkled, bright lilac to violet, fading to brown. The thin flesh is waxy and pliant. It colonises fresh stumps and cut logs of broadleaved trees, mainly in autumn and winter, and causes silverleaf disease in plums.
  fr: >-
    Ses croûtes s’étalent sur le bois et se relèvent en étages ondulés de 1 à 4 cm, laineux et blanc grisâtre dessus. Le dessous, lisse ou un peu ridé, est lilas vif à violet, puis brunit. La chair mince est céracée et souple. Elle colonise les souches fraîches et les grumes de feuillus, surtout en automne et en hiver, et cause la maladie du plomb des pruniers.
summary:
  en: ["Smooth, lilac underside", "Woolly, pale, wavy tiers", "On freshly cut broadleaved wood"]
  fr: ["Dessous lisse, lilas", "Étages ondulés, pâles et laineux", "Sur feuillus fraîchement coupés"]
lookAlikes:
  - id: hirschioporus-abietinus
    distinguishingFeature:
      en: "Violet pores or teeth, on conifers."
      fr: "Des pores ou des dents violets, sur conifères."
    reverseFeature:
      en: "A smooth violet underside, on broadleaved wood."
      fr: "Un dessous violet et lisse, sur feuillus."
traits:
  hymenophore: [smooth]
  cap-color: [purple, white, gray, pink, light-brown]
  host-tree: [poplar, birch, other-broadleaf, beech, alder]
  flesh-color: [white, purple]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 3, colors: ['#b0a498', '#d4ccc4'], marginColor: '#c8a8c4', zones: 0.4, waviness: 1, surface: hairy, hymenophore: { kind: smooth, color: '#8c5c8c' }, flesh: { color: '#d0bcc4' } }
