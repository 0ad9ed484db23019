id: pseudohydnum-gelatinosum
edition: full
sciName: Pseudohydnum gelatinosum
authority: "(Scop.) P. Karst."
family: Incertae sedis
order: Auriculariales
synonyms: [Hydnum gelatinosum, Tremellodon gelatinosus, Tremellodon auriculatus]
commonNames:
  en: [Jelly Tooth, Cat's Tongue, Toothed Jelly Fungus]
  fr: [Faux hydne gélatineux, Trémelle gélatineuse, Trémelle faux-hydne]
  it: []
  de: [Zitterzahn, Eispilz, Eiszitterpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1239
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Sometimes eaten as a curiosity, but the lists consulted do not rate it."
  fr: "Parfois consommé par curiosité, mais les listes consultées ne l’évaluent pas."
description:
  en: >-
    A quivering, translucent tongue or fan, 2 to 7 cm across, attached by its side or by a short stalk. The finely rough top is whitish, bluish grey or brown. The underside bears soft, white, conical spines, unique among European jelly fungi. The flesh is watery and has no smell. It grows in small tiers on rotten conifer stumps and logs from late summer to late autumn.
  fr: >-
    Langue ou éventail translucide et tremblotant, de 2 à 7 cm, fixé par le côté ou par un court pied. Le dessus, finement rugueux, est blanchâtre, gris bleuté ou brun. Le dessous porte des aiguillons mous, blancs et coniques, cas unique parmi les espèces gélatineuses d’Europe. Chair aqueuse, inodore. Il pousse en petits étages sur les souches et troncs pourris de conifères, de la fin de l’été à la fin de l’automne.
summary:
  en: ["Translucent, gelatinous tongue", "Soft white spines beneath", "On rotten conifer wood"]
  fr: ["Langue gélatineuse translucide", "Aiguillons blancs et mous dessous", "Sur bois pourri de conifères"]
lookAlikes:
  - id: hericium-cirrhatum
    distinguishingFeature:
      en: "Thick, opaque flesh and long spines, on broadleaved wood."
      fr: "Une chair épaisse, opaque, et de longs aiguillons, sur feuillus."
    reverseFeature:
      en: "Translucent jelly with short spines, on conifers."
      fr: "Une gelée translucide à aiguillons courts, sur conifères."
traits:
  hymenophore: [spines]
  cap-color: [white, gray, light-brown, dark-brown]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [bracket]
  cap-surface: [dry, hairy]
  stipe-position: [lateral-or-absent]
morphology: { form: bracket, shape: tongue, width: 4.5, thickness: 0.9, colors: ['#9c9890', '#c4c4be'], marginColor: '#e0e2dc', surface: velvety, hymenophore: { kind: spines, color: '#e6e8e2' }, flesh: { color: '#d6d8d2' } }
