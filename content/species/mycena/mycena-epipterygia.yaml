id: mycena-epipterygia
edition: full
sciName: Mycena epipterygia
authority: "(Scop.) Gray"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena citrinella]
commonNames:
  en: [Yellowleg Bonnet]
  fr: ["Mycène des fougères"]
  it: []
  de: [Dehnbarer Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2023
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Slimy and insubstantial, of no culinary interest."
  fr: "Visqueuse et inconsistante, sans intérêt culinaire."
description:
  en: >-
    A sticky, lemon-yellow stem makes this bonnet easy to name. The bell-shaped cap, 1 to 2 cm wide, varies from greyish yellow to olive-brown and is covered by an elastic, jelly-like skin that can be peeled away. The gills are whitish. It smells slightly mealy or rancid, and grows in autumn among moss, bracken and needles or on rotten wood, chiefly on acid ground.
  fr: >-
    Son pied jaune citron et gluant la fait aisément reconnaître. Le chapeau, en cloche, de 1 à 2 cm, varie du gris jaunâtre au brun olive ; il est couvert d’une pellicule gélatineuse, élastique et séparable. Lames blanchâtres. Légère odeur farineuse ou rance. Elle vient en automne parmi les mousses, les fougères et les aiguilles ou sur bois pourri, surtout en terrain acide.
summary:
  en: ["Slimy, lemon-yellow stem", "Elastic, peelable cap skin", "Among moss and bracken"]
  fr: ["Pied jaune citron visqueux", "Pellicule élastique séparable", "Parmi mousses et fougères"]
lookAlikes:
  - id: mycena-vulgaris
    distinguishingFeature:
      en: "A grey stem with no yellow, and a dimpled cap."
      fr: "Un pied gris, sans jaune, et un chapeau ombiliqué."
    reverseFeature:
      en: "A yellow stem and a bell-shaped cap."
      fr: "Un pied jaune et un chapeau en cloche."
traits:
  hymenophore: [gills]
  cap-color: [yellow, gray, olive, light-brown, white]
  host-tree: [spruce, pine, larch, birch, oak, beech, grassland]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, green]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [bell, convex]
  cap-margin: [striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mealy, mild, foul]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 1.6, colors: ['#948852','#c0b878','#dedab4'], features: [viscid, striate] }
  hymenophore: { color: '#ece8d8', attachment: adnate, spacing: medium }
  stipe: { height: 6, width: 0.16, colors: ['#dcd050','#d2c868'], features: [viscid] }
