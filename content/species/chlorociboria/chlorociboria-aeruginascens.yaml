id: chlorociboria-aeruginascens
edition: full
sciName: Chlorociboria aeruginascens
authority: "(Nyl.) Kanouse ex C.S. Ramamurthi, Korf & L.R. Batra"
family: Chlorociboriaceae
order: Helotiales
synonyms: [Chlorosplenium aeruginascens, Dothiorina tulasnei]
commonNames:
  en: [Green Elfcup]
  fr: [Chlorosplenium vert-de-gris]
  it: []
  de: [Kleinsporiger Grünspanbecherling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 2364
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Minute, and unrated in the lists consulted."
  fr: "Minuscule et non évalué dans les listes consultées."
description:
  en: >-
    The blue-green stain that it leaves deep in dead wood is seen far more often than the cups. These are the same verdigris colour, 2 to 8 mm across, flat or lopsided, on a short and often off-centre stalk. They appear in groups on wet, barkless branches of oak, beech and hazel, mainly in autumn. A microscope separates it from Chlorociboria aeruginosa, which has larger spores.
  fr: >-
    La teinte bleu-vert dont il imprègne le bois mort se voit bien plus souvent que ses coupes. Celles-ci, du même vert-de-gris, mesurent 2 à 8 mm ; planes ou asymétriques, elles ont un pied court, souvent excentré. Elles viennent en groupes sur les branches écorcées et mouillées de chêne, de hêtre et de noisetier, surtout en automne. Le microscope le sépare de Chlorociboria aeruginosa, à spores plus grandes.
summary:
  en: ["Tiny blue-green cups", "Wood stained the same colour", "On wet, barkless branches"]
  fr: ["Minuscules coupes bleu-vert", "Bois teinté de la même couleur", "Sur branches écorcées humides"]
lookAlikes:
  - id: ascocoryne-sarcoides
    distinguishingFeature:
      en: "Pinkish-purple, gelatinous discs and lobes."
      fr: "Des disques et des lobes gélatineux, rose pourpré."
    reverseFeature:
      en: "Blue-green cups on wood stained the same colour."
      fr: "Des coupes bleu-vert sur un bois teinté de même."
traits:
  hymenophore: [smooth]
  cap-color: [blue, olive]
  host-tree: [oak, beech, hornbeam, birch, alder, other-broadleaf]
  flesh-color: [gray]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, leathery]
  growth-form: [cup]
morphology: { form: cup, shape: saucer, width: 0.6, innerColor: '#3c9c94', outerColor: '#58a8a0', stipe: { length: 0.25, width: 0.1, color: '#347c78' }, flesh: { color: '#5ca8a0' } }
