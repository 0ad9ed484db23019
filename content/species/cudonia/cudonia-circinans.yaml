id: cudonia-circinans
edition: full
sciName: Cudonia circinans
authority: "(Pers.) Fr."
family: Cudoniaceae
order: Helotiales
synonyms: []
commonNames:
  en: [Redleg Jellybaby]
  fr: ["Cudonie en cercles"]
  it: []
  de: [Helm-Kreisling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 255
fruitingMonths: [7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Reported to contain the same kind of toxin as the false morel, which harms the liver after a delay of several hours."
  fr: "Renfermerait le même type de toxine que le gyromitre, qui atteint le foie après un délai de plusieurs heures."
description:
  en: >-
    A small, irregularly rounded head, 1 to 2 cm across, cream to pale ochre with an inrolled edge, tops a stem 2 to 6 cm tall. The stem is often flattened and darkens to reddish brown towards the base. There are no gills or ridges, and the flesh is dry and gristly. It grows in clusters and rings in the mossy litter of mountain spruce woods, in late summer.
  fr: >-
    Une petite tête irrégulièrement arrondie, de 1 à 2 cm, crème à ocre pâle, à bord enroulé, surmonte un pied de 2 à 6 cm. Celui-ci, souvent comprimé, fonce en brun rougeâtre vers la base. Il n’y a ni lames ni plis, et la chair est sèche, cartilagineuse. Elle pousse en groupes et en cercles dans la litière moussue des pessières de montagne, en fin d’été.
summary:
  en: ["Small, pale, lumpy head without gills", "Stem browner at the base", "In rings under spruce"]
  fr: ["Petite tête pâle et bosselée, sans lames", "Pied plus brun à la base", "En cercles sous les épicéas"]
lookAlikes:
  - id: leotia-lubrica
    distinguishingFeature:
      en: "A slimy, gelatinous, olive-yellow head on a yellow stem."
      fr: "Une tête jaune olive, visqueuse et gélatineuse, sur un pied jaune."
    reverseFeature:
      en: "A dry, cream head on a brownish stem."
      fr: "Une tête crème et sèche sur un pied brunâtre."
  - id: cantharellus-tubaeformis
    distinguishingFeature:
      en: "A pierced brown cap with forked ridges beneath."
      fr: "Un chapeau brun percé, à plis fourchus dessous."
    reverseFeature:
      en: "A rounded pale head with no ridges."
      fr: "Une tête pâle arrondie, sans plis."
  - id: craterellus-lutescens
    isExpertOnly: true
    distinguishingFeature:
      en: "A thin brown funnel on a bright orange-yellow stem."
      fr: "Un mince entonnoir brun sur un pied jaune orangé vif."
    reverseFeature:
      en: "A rounded cream head on a dull stem."
      fr: "Une tête crème arrondie sur un pied terne."
traits:
  hymenophore: [smooth]
  cap-color: [white, light-brown, yellow]
  host-tree: [spruce, pine, larch]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy, leathery]
  growth-form: [lobed-head, club, cap-and-stem]
  head-pattern: [knob, brain, saddle]
  head-attachment: [top-only, halfway, lower-edge]
morphology: { form: club, shape: round-head, height: 4.5, width: 1.6, color: '#dcc8a0', stipeColor: '#ac8c78', flesh: { color: '#e6dac0' } }
