id: pleurocybella-porrigens
edition: full
sciName: Pleurocybella porrigens
authority: "(Pers.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Nothopanus porrigens, Phyllotus porrigens]
commonNames:
  en: [Angel’s Wings]
  fr: ["Pleurote en oreille", "Pleurote étalé"]
  it: []
  de: [Ohrförmiger Seitling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 249
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Once eaten, it caused fatal brain damage in Japan in 2004, mostly in people with kidney disease. Symptoms began days to weeks after the meal."
  fr: "Autrefois consommé, il a causé des encéphalopathies mortelles au Japon en 2004, surtout chez des insuffisants rénaux. Les troubles débutaient des jours à des semaines après le repas."
description:
  en: >-
    Pure white, stemless fans or tongues, 2 to 10 cm long, stand out from the wood in overlapping groups and turn ivory with age. The flesh is very thin, pliant and almost translucent, with a wavy edge and little smell. Narrow, crowded white gills converge on the point of attachment. It grows on mossy, rotten conifer stumps and logs in damp mountain and northern forests.
  fr: >-
    Éventails ou languettes sessiles de 2 à 10 cm, d’un blanc pur puis ivoire, dressés sur le bois en groupes imbriqués. Chair très mince, souple, presque translucide, à peu près inodore ; marge ondulée. Les lames, blanches, étroites et serrées, convergent vers le point d’attache. Sur souches et troncs moussus de conifères pourrissants, dans les forêts humides des montagnes et du Nord.
summary:
  en: ["Pure white, stemless fans", "Very thin, pliant flesh", "On rotten conifer wood"]
  fr: ["Éventails blanc pur, sans pied", "Chair très mince et souple", "Sur bois pourri de conifères"]
lookAlikes:
  - id: pleurotus-pulmonarius
    distinguishingFeature:
      en: "A thicker, cream to beige cap with a short stem, on broadleaved wood."
      fr: "Un chapeau plus épais, crème à beige, à pied court, sur feuillus."
    reverseFeature:
      en: "Very thin, pure white, stemless fans on conifers."
      fr: "Des éventails très minces, blanc pur, sessiles, sur conifères."
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "A thick, grey to brown cap, mostly on broadleaved trees in the cold months."
      fr: "Un chapeau épais, gris à brun, surtout sur feuillus en saison froide."
    reverseFeature:
      en: "A white, almost translucent cap on rotten conifer wood."
      fr: "Un chapeau blanc, presque translucide, sur conifère pourri."
    isExpertOnly: true
  - id: pleurotus-cornucopiae
    distinguishingFeature:
      en: "A funnel on a distinct stem ridged by the gills, on broadleaved wood."
      fr: "Un cornet à pied net, sillonné par les lames, sur feuillus."
    reverseFeature:
      en: "Thin white tongues with no stem, on conifers."
      fr: "De minces languettes blanches sans pied, sur conifères."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [spruce, pine, larch]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mild]
  stipe-position: [lateral-or-absent]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [wood]
  clustering: [tufted, single]
  latex: [none]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 6, colors: ['#f0ede3','#f4f2ea'], features: [wavy] }
  hymenophore: { color: '#f1eddf', attachment: decurrent, spacing: crowded }
