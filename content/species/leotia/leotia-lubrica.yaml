id: leotia-lubrica
edition: full
sciName: Leotia lubrica
authority: "(Scop.) Pers."
family: Leotiaceae
order: Leotiales
synonyms: [Leotia gelatinosa]
commonNames:
  en: [Jellybaby]
  fr: [Léotie visqueuse]
  it: []
  de: [Gemeines Gallertkäppchen, Grüngelbes Gallertkäppchen]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1208
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous, because it is reported to contain small amounts of false morel toxins. Keep it out of a chanterelle harvest."
  fr: "Tenue pour toxique, car elle renfermerait de faibles quantités de toxines des gyromitres. Écartez-la des récoltes de chanterelles."
description:
  en: >-
    A slippery, rubbery head, 1 to 2 cm across, olive yellow and irregularly lobed with an inrolled edge, sits on an ochre-yellow stem 2 to 6 cm tall. The underside is smooth, without gills or ridges. The stem is finely granular and filled with jelly or hollow. It grows in clusters on damp, mossy woodland soil and banks, in late summer and autumn.
  fr: >-
    Une tête visqueuse et élastique de 1 à 2 cm, jaune olivâtre, irrégulièrement lobée et enroulée au bord, coiffe un pied jaune ocre de 2 à 6 cm. Le dessous est lisse, sans lames ni plis. Le pied, finement granuleux, est creux ou rempli de gelée. Elle pousse en groupes sur la terre humide et les talus moussus des bois, en fin d’été et en automne.
summary:
  en: ["Rubbery, olive-yellow head", "No gills or ridges", "Granular yellow stem"]
  fr: ["Tête gélatineuse jaune olive", "Ni lames ni plis", "Pied jaune granuleux"]
lookAlikes:
  - id: craterellus-lutescens
    distinguishingFeature:
      en: "A thin, dry brown funnel with a fruity smell."
      fr: "Un mince entonnoir brun et sec, à odeur fruitée."
    reverseFeature:
      en: "A rounded, rubbery, olive-yellow head."
      fr: "Une tête arrondie et gélatineuse, jaune olive."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, olive, light-brown]
  host-tree: [beech, oak, spruce, birch, chestnut]
  flesh-color: [yellow]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [club, lobed-head, cap-and-stem]
  head-pattern: [knob, brain, saddle]
  head-attachment: [top-only, halfway, lower-edge]
morphology: { form: club, shape: round-head, height: 5, width: 1.5, color: '#a39432', stipeColor: '#d8b344', gloss: 0.8, isHollow: true, flesh: { color: '#d5c172' } }
