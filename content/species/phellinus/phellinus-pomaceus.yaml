id: phellinus-pomaceus
edition: full
sciName: Phellinus pomaceus
authority: "(Pers.) Maire"
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Phellinus tuberculosus, Phellinus tuberculosa]
commonNames:
  en: [Cushion Bracket]
  fr: [Phellin des arbres fruitiers]
  it: []
  de: [Pflaumen-Feuerschwamm, Mandelfeuerschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 418
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A woody orchard fungus, unrated in the lists consulted."
  fr: "Champignon ligneux des vergers, non évalué dans les listes consultées."
description:
  en: >-
    Small, hard, perennial cushions or slanting hooves, 3 to 8 cm across, often run along the underside of a branch. The top is smooth and ash grey to brown, with a blunt, cinnamon margin. The fine pores are cinnamon, greying in winter, and the woody flesh is rusty brown. It is common all year on ageing plum trees, blackthorn, cherry and their relatives in orchards and hedges.
  fr: >-
    Petits coussins ou sabots obliques, durs et vivaces, de 3 à 8 cm, souvent étirés sous une branche. Le dessus est lisse, gris cendré à brun, avec une marge obtuse cannelle. Les pores fins, cannelle, grisonnent en hiver ; la chair ligneuse est brun rouille. Il est commun toute l’année sur les vieux pruniers, les prunelliers, les cerisiers et leurs parents, dans les vergers et les haies.
summary:
  en: ["Small, hard, slanting cushion", "Cinnamon pores", "On plum and blackthorn"]
  fr: ["Petit coussin dur et oblique", "Pores cannelle", "Sur pruniers et prunelliers"]
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [other-broadleaf]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [dry, cracked]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, gray]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: hoof, width: 5, colors: ['#605a52', '#8c8476'], marginColor: '#a8804e', zones: 0.3, hymenophore: { kind: pores, color: '#9c7448', tubeColor: '#80542c' }, flesh: { color: '#8c5a2c' } }
