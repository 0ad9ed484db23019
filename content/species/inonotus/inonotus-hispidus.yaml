id: inonotus-hispidus
edition: full
sciName: Inonotus hispidus
authority: "(Bull.) P. Karst."
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Polyporus hispidus, Xanthochrous hispidus, Inonotus hirsutus]
commonNames:
  en: [Shaggy Bracket]
  fr: ["Polypore hérissé", "Polypore hispide"]
  it: []
  de: [Zottiger Schillerporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 303
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Fibrous and sodden, later dry; it is a dye fungus, not a food."
  fr: "Fibreux et imbu, puis sec ; il sert en teinture, non en cuisine."
description:
  en: >-
    A thick, juicy bracket, 10 to 30 cm across, covered in shaggy hair that is yellow-orange, then fox red and dark brown. The yellowish pores bruise brown and often drip clear liquid. The spongy, rusty flesh darkens when cut. It grows in summer on living ash, apple, walnut and plane trees, then dies and hangs on, black and brittle, through the winter.
  fr: >-
    Console épaisse et gorgée d’eau, de 10 à 30 cm, couverte d’une toison hirsute jaune orangé, puis rousse et brun sombre. Les pores jaunâtres brunissent au toucher et pleurent souvent des gouttes limpides. La chair spongieuse, rouille, fonce à la coupe. Il pousse en été sur les frênes, pommiers, noyers et platanes vivants, puis meurt et persiste tout l’hiver, noir et cassant.
summary:
  en: ["Thick bracket with shaggy, rusty hair", "Yellowish pores that drip", "On living ash and apple trees"]
  fr: ["Console épaisse à toison rousse", "Pores jaunâtres larmoyants", "Sur frênes et pommiers vivants"]
lookAlikes:
  - id: fistulina-hepatica
    distinguishingFeature:
      en: "A sticky, hairless top and marbled red flesh, on oak."
      fr: "Un dessus gluant et glabre, une chair rouge marbrée, sur chêne."
    reverseFeature:
      en: "A shaggy top and fibrous, rusty flesh."
      fr: "Un dessus hirsute et une chair rouille, fibreuse."
traits:
  hymenophore: [pores]
  cap-color: [orange, dark-brown, red, yellow, black]
  host-tree: [other-broadleaf]
  flesh-color: [brown, yellow]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy, woody]
  cap-surface: [hairy]
  stipe-position: [lateral-or-absent]
  pore-color: [yellow, brown, white]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none, gray-black]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 20, thickness: 6, colors: ['#5c301c', '#944a20', '#bc7028'], marginColor: '#d8a444', surface: hairy, hymenophore: { kind: pores, color: '#ccac60', poreSize: 0.05, bruiseColor: '#64401f', dropletColor: '#d8bc78' }, flesh: { color: '#a86c2c' } }
