id: pycnoporus-cinnabarinus
edition: full
sciName: Pycnoporus cinnabarinus
authority: "(Jacq.) P. Karst."
family: Polyporaceae
order: Polyporales
synonyms: [Boletus cinnabarinus, Trametes cinnabarina, Trametes cinnabarinus]
commonNames:
  en: ["Cinnabar Bracket"]
  fr: [Tramète cinabre, Pycnopore cinabre]
  it: []
  de: [Zinnobertramete, Nördlicher Zinnoberschwamm, Zinnoberschwamm]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 679
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Corky and of no food value."
  fr: "Subéreuse et sans valeur alimentaire."
description:
  en: >-
    A half-round bracket, 3 to 10 cm across, that is bright cinnabar orange-red throughout: top, pores and flesh. The top is slightly wrinkled, hardly zoned, and fades with age, while the small pores keep their deep colour. The flesh is corky. It grows on dry, sunlit dead branches and trunks of beech, birch, cherry and rowan, in clearings, and can be found all year.
  fr: >-
    Console semi-circulaire de 3 à 10 cm, entièrement rouge cinabre : dessus, pores et chair. Le dessus, un peu ridé, à peine zoné, pâlit avec l’âge, tandis que les petits pores gardent leur teinte soutenue. La chair est subéreuse. Elle pousse sur les branches et troncs morts, secs et ensoleillés, de hêtre, de bouleau, de merisier et de sorbier, dans les coupes, et se voit toute l’année.
summary:
  en: ["Bright orange-red all over", "Red pores and corky red flesh", "On sunlit dead wood"]
  fr: ["Entièrement rouge orangé vif", "Pores rouges et chair rouge subéreuse", "Sur bois mort ensoleillé"]
lookAlikes:
  - id: hapalopilus-rutilans
    distinguishingFeature:
      en: "A dull cinnamon colour and soft flesh."
      fr: "Une teinte cannelle terne et une chair molle."
    reverseFeature:
      en: "Vivid orange-red pores and corky flesh."
      fr: "Des pores rouge orangé vif et une chair subéreuse."
traits:
  hymenophore: [pores]
  cap-color: [orange, red]
  host-tree: [beech, birch, other-broadleaf, hornbeam, oak]
  flesh-color: [orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent]
  pore-color: [red, orange]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 7, thickness: 1.4, colors: ['#c8502a', '#dc6c34'], zones: 0.15, hymenophore: { kind: pores, color: '#c83c1c', poreSize: 0.04 }, flesh: { color: '#d4602f' } }
