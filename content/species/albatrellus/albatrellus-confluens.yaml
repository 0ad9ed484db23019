id: albatrellus-confluens
edition: full
sciName: Albatrellus confluens
authority: "(Alb. & Schwein.) Kotl. & Pouzar"
family: Albatrellaceae
order: Russulales
synonyms: [Albatrellopsis confluens, Boletus confluens, Caloporus confluens, Scutiger confluens, Boletus artemidorus]
commonNames:
  en: []
  fr: [Polypore confluent]
  it: []
  de: [Semmelporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 73
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists disagree: one rates it edible and another suspect. It turns bitter and indigestible with age, so leave it."
  fr: "Les listes divergent : comestible pour l’une, suspect pour l’autre. Il devient amer et indigeste avec l’âge ; laissez-le."
description:
  en: >-
    Several lobed caps, each 4 to 12 cm across, fuse into masses that can exceed 30 cm. They are apricot to the colour of bread crust, dry and eventually cracked. Very fine cream pores run down the short, merged white stems. The firm white flesh does not turn lemon yellow, and dries pinkish. It grows on the ground in mountain spruce and pine woods in summer and autumn.
  fr: >-
    Plusieurs chapeaux lobés, de 4 à 12 cm chacun, se soudent en masses pouvant dépasser 30 cm. Abricot à couleur de croûte de pain, ils sont secs et finissent par se craqueler. Des pores crème très fins descendent sur les pieds blancs, courts et réunis. La chair blanche et ferme ne jaunit pas et rosit en séchant. Il pousse au sol dans les pessières et pinèdes de montagne, en été et en automne.
summary:
  en: ["Fused, apricot-coloured caps", "Tiny cream pores running down the stems", "On the ground under conifers"]
  fr: ["Chapeaux abricot soudés entre eux", "Minuscules pores crème décurrents", "Au sol, sous conifères"]
lookAlikes:
  - id: albatrellus-ovinus
    distinguishingFeature:
      en: "Whitish to greyish caps that stain lemon yellow."
      fr: "Des chapeaux blanchâtres à grisâtres, tachés de jaune citron."
    reverseFeature:
      en: "Apricot caps fused into a mass."
      fr: "Des chapeaux abricot, soudés en masse."
traits:
  hymenophore: [pores]
  cap-color: [orange, light-brown, yellow, white]
  host-tree: [spruce, pine]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [tufted]
  flesh-texture: [fleshy, brittle]
  cap-surface: [dry, cracked]
  stipe-position: [central, lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale]
  woodland-type: [conifer]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [white, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [over-2, under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: convex, width: 10, thickness: 1.6, colors: ['#d09458', '#e0b07c', '#e8c89c'], waviness: 1, stipe: { length: 4, width: 2.4, color: '#ece2cc' }, hymenophore: { kind: pores, color: '#eee6d0', poreSize: 0.03 }, flesh: { color: '#f1ecdc' } }
