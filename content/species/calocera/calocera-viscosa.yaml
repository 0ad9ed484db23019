id: calocera-viscosa
edition: full
sciName: Calocera viscosa
authority: "(Pers.) Fr."
family: Dacrymycetaceae
order: Dacrymycetales
synonyms: [Calocera flammea, Calocera stricta]
commonNames:
  en: [Yellow Stagshorn]
  fr: [Calocère visqueuse]
  it: []
  de: [Klebriger Hörnling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3047
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Ratings are mixed. It is sometimes used as a garnish, but is rubbery and indigestible."
  fr: "Les avis divergent. Elle sert parfois de décor dans l’assiette, mais reste caoutchouteuse et indigeste."
description:
  en: >-
    Vivid golden-orange antlers, 3 to 8 cm tall, fork repeatedly into short, pointed tips. The surface is greasy when wet, and the flesh is so tough and elastic that it bends without breaking. A long, pale root ties it to the wood. It is very common on mossy stumps and buried roots of conifers, especially spruce, from summer until the end of autumn.
  fr: >-
    Ses rameaux d’un jaune orangé éclatant, hauts de 3 à 8 cm, se divisent plusieurs fois en courtes pointes. La surface est visqueuse par temps humide, et la chair, tenace et élastique, plie sans rompre. Une longue racine pâle la relie au bois. Elle est très commune sur les souches moussues et les racines enfouies de conifères, surtout d’épicéa, de l’été à la fin de l’automne.
summary:
  en: ["Vivid orange-yellow antlers", "Bends without breaking", "On conifer stumps"]
  fr: ["Rameaux jaune orangé vif", "Plie sans casser", "Sur souches de conifères"]
traits:
  hymenophore: [smooth]
  cap-color: [orange, yellow]
  host-tree: [spruce, pine, larch]
  flesh-color: [yellow, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous, leathery]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: antler, height: 6, width: 3.5, colors: ['#e6b440', '#e8961e'], gloss: 0.7, flesh: { color: '#e6ab38' } }
