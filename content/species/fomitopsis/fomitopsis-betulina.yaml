id: fomitopsis-betulina
edition: full
sciName: Fomitopsis betulina
authority: "(Bull.) B.K. Cui, M.L. Han & Y.C. Dai"
family: Fomitopsidaceae
order: Polyporales
synonyms: [Boletus betulinus, Piptoporus betulinus, Placodes betulinus, Ungulina betulina]
commonNames:
  en: ["Birch Polypore", "Razorstrop Fungus"]
  fr: [Polypore du bouleau]
  it: []
  de: [Birkenporling]
  es: [Yesquero del abedul]
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 3468
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Bitter and corky. It has a long history in folk medicine, but is not a food."
  fr: "Amer et subéreux. D’un long usage en médecine populaire, il n’est pas un aliment."
description:
  en: >-
    A plump, kidney-shaped bracket, 8 to 25 cm across, attached by a narrow hump. Its smooth, pale brown to greyish skin peels with age, and the rounded margin rolls under around the fine white pores. The white flesh is rubbery, then corky. It grows only on birch, on dead or dying trunks; new brackets form in late summer and remain until the following year.
  fr: >-
    Console rebondie, réniforme, de 8 à 25 cm, fixée par une bosse étroite. Sa pellicule lisse, brun pâle à grisâtre, pèle avec l’âge, et la marge arrondie forme un bourrelet autour des fins pores blancs. La chair blanche est élastique, puis subéreuse. Il ne pousse que sur les bouleaux, morts ou dépérissants ; les nouvelles consoles naissent en fin d’été et persistent jusqu’à l’année suivante.
summary:
  en: ["Smooth, pale brown kidney shape", "Rolled margin around white pores", "Only on birch"]
  fr: ["Console réniforme lisse, brun pâle", "Marge en bourrelet autour de pores blancs", "Uniquement sur bouleau"]
lookAlikes:
  - id: fomes-fomentarius
    distinguishingFeature:
      en: "A hard, ridged grey hoof with brown flesh."
      fr: "Un sabot gris, dur et sillonné, à chair brune."
    reverseFeature:
      en: "A smooth, rubbery bracket with white flesh."
      fr: "Une console lisse et élastique, à chair blanche."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, white, gray]
  host-tree: [birch]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12, under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody, leathery, fleshy]
  cap-surface: [dry, cracked]
  stipe-position: [lateral-or-absent]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: kidney, width: 16, colors: ['#9c7c5a', '#c0a684'], marginColor: '#e8dfca', hymenophore: { kind: pores, color: '#eee7d4' }, flesh: { color: '#f0ebdd' } }
