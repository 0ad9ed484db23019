id: auriscalpium-vulgare
edition: full
sciName: Auriscalpium vulgare
authority: "Gray"
family: Auriscalpiaceae
order: Russulales
synonyms: [Pleurodon auriscalpium]
commonNames:
  en: [Earpick Fungus]
  fr: [Hydne cure-oreille, Hydne cure-oreilles]
  it: []
  de: [Ohrlöffel-Stacheling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 603
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Tiny, tough and bristly."
  fr: "Minuscule, coriace et hérissé."
description:
  en: >-
    A kidney-shaped, bristly brown cap, only 1 to 2 cm across, is fixed by its edge to the top of a slender, hairy, dark brown stem up to 8 cm tall. Fine, greyish to pinkish-brown spines hang beneath it. The flesh is thin and leathery. It grows all year on fallen or buried pine cones, occasionally those of spruce, and is easily overlooked.
  fr: >-
    Un chapeau brun, réniforme et hirsute, de 1 à 2 cm seulement, est fixé par le bord au sommet d’un pied grêle, velu, brun sombre, atteignant 8 cm. De fins aiguillons grisâtres à brun rosé pendent dessous. La chair est mince et coriace. Très discret, il pousse toute l’année sur les cônes de pin tombés ou enterrés, parfois sur ceux d’épicéa.
summary:
  en: ["Tiny hairy cap with spines", "Thin stem attached at the side", "On pine cones"]
  fr: ["Minuscule chapeau velu à aiguillons", "Pied grêle fixé sur le côté", "Sur cônes de pin"]
lookAlikes:
  - id: strobilurus-tenacellus
    distinguishingFeature:
      en: "Gills under a smooth cap, on a central stem."
      fr: "Des lames sous un chapeau lisse, à pied central."
    reverseFeature:
      en: "Spines under a bristly cap, fixed by its edge."
      fr: "Des aiguillons sous un chapeau hirsute, fixé par le bord."
traits:
  hymenophore: [spines]
  cap-color: [dark-brown, light-brown]
  host-tree: [pine, spruce]
  flesh-color: [white, brown]
  cap-diameter: [under-6]
  substrate: [cone]
  clustering: [single]
  flesh-texture: [leathery]
  growth-form: [cap-and-stem]
  cap-surface: [hairy]
  stipe-position: [lateral-or-absent, central]
morphology: { form: gilled, cap: { shape: convex, diameter: 1.6, colors: ['#4c3222', '#7c5636', '#a8845c'], features: [hairy] }, hymenophore: { kind: spines, color: '#ac9c8c', attachment: adnate }, stipe: { height: 5, width: 0.2, colors: ['#5c3e28', '#3c2a1e'], features: [eccentric, velvety] } }
