id: craterellus-melanoxeros
edition: full
sciName: Craterellus melanoxeros
authority: "(Desm.) Pérez-De-Greg."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus melanoxeros]
commonNames:
  en: [Blackening chanterelle]
  fr: [Chanterelle noircissante]
  it: []
  de: [Schwärzender Pfifferling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 330
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated in the lists consulted, and rare enough to be left in place."
  fr: "Non évaluée dans les listes consultées, et assez rare pour être laissée en place."
description:
  en: >-
    The lobed, ochre-yellow cap, 2 to 7 cm across, is flat to slightly sunken. Its forked ridges have a greyish-pink or lilac cast that contrasts with the solid yellow stem. The cream flesh blackens slowly where bruised, and old specimens turn black from the edge inwards. This scarce species grows in small tufts under oak and beech on clay or chalky soils, in late summer and autumn.
  fr: >-
    Le chapeau lobé, jaune ochracé, de 2 à 7 cm, est plan à un peu déprimé. Ses plis fourchus ont un reflet gris rosé ou lilacin qui tranche sur le pied jaune et plein. La chair crème noircit lentement aux blessures, et les vieux exemplaires noircissent à partir du bord. Rare, elle pousse en petites touffes sous chênes et hêtres, sur sol argileux ou calcaire, en fin d’été et en automne.
summary:
  en: ["Ochre-yellow cap that blackens from the edge", "Ridges with a lilac-grey cast", "Solid yellow stem"]
  fr: ["Chapeau jaune ocre noircissant par le bord", "Plis à reflet gris lilacin", "Pied jaune et plein"]
lookAlikes:
  - id: cantharellus-cibarius
    distinguishingFeature:
      en: "Egg-yellow ridges, and no blackening."
      fr: "Des plis jaune d’œuf et aucun noircissement."
    reverseFeature:
      en: "Lilac-grey ridges and blackening flesh."
      fr: "Des plis gris lilacin et une chair noircissante."
traits:
  hymenophore: [ridges]
  cap-color: [yellow, light-brown, black]
  host-tree: [oak, beech, hornbeam]
  flesh-color: [white, yellow, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: depressed, diameter: 4.5, colors: ['#b8964e', '#d0b062', '#c8a858', '#5a4c38'], features: [wavy] }, hymenophore: { kind: ridges, color: '#c4aca4', attachment: decurrent }, stipe: { height: 3.5, width: 1.1, colors: ['#dec060'], shape: tapering }, flesh: { color: '#eee2c0', change: '#5c5650' } }
