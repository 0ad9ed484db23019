id: lycoperdon-lividum
edition: full
sciName: Lycoperdon lividum
authority: "Pers."
family: Lycoperdaceae
order: Agaricales
synonyms: [Lycoperdon spadiceum]
commonNames:
  en: [Grassland Puffball]
  fr: []
  it: []
  de: [Kastanienbrauner Stäubling, Blasser Stäubling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 313
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A tiny puffball with no rating in the lists consulted. Do not eat it."
  fr: "Minuscule vesse non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A small puffball, 1.5 to 3 cm across, round or pear-shaped with a short, puckered base that holds sand. The skin is pale ochre to grey-brown and merely granular, without true spines, and opens by a small pore. The white interior becomes olive-brown powder. It grows in autumn in dry, short turf on dunes and chalk. A microscope is needed to tell it from similar small species.
  fr: >-
    Petite vesse de 1,5 à 3 cm, ronde ou en poire, à base courte et plissée qui retient le sable. La peau, ocre pâle à brun-gris, simplement granuleuse et sans vrais aiguillons, s’ouvre par un petit pore. La gléba blanche devient une poudre brun olive. Elle pousse en automne dans les pelouses sèches des dunes et des coteaux calcaires. Le microscope est nécessaire pour la séparer des petites espèces voisines.
summary:
  en: ["Small grey-ochre pear", "Granular skin without spines", "In dry turf and dunes"]
  fr: ["Petite poire gris ochracé", "Peau granuleuse sans aiguillons", "Pelouses sèches et dunes"]
lookAlikes:
  - id: vascellum-pratense
    distinguishingFeature:
      en: "A flat top that opens widely, and a membrane above the sterile base."
      fr: "Un sommet aplati largement ouvert et un diaphragme au-dessus de la base stérile."
    reverseFeature:
      en: "A small pore, and no membrane inside."
      fr: "Un petit pore et aucun diaphragme."
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, gray, white]
  host-tree: [grassland]
  flesh-color: [white, yellow, brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 2.8, width: 2.4, colors: ['#d8ccb0', '#b8a47e'], ornament: granules, matureColor: '#74643c', flesh: { color: '#f2eee2' } }
