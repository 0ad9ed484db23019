id: rhodotus-palmatus
edition: full
sciName: Rhodotus palmatus
authority: "(Bull.) Maire"
family: Physalacriaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Wrinkled Peach]
  fr: [Rhodotus réticulé]
  it: []
  de: [Orangerötlicher Adernseitling, Adernseitling, Rosa Adernseitling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 176
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Rubbery and of unestablished edibility; it is also rare, so leave it in place."
  fr: "Élastique et de comestibilité non établie ; rare de surcroît, il est à laisser en place."
description:
  en: >-
    The peach to salmon-pink cap, 3 to 9 cm wide, has a tough, gelatinous skin often raised into a network of ridges. The gills are paler pink and the spore print pinkish. The curved, usually off-centre stem is whitish and may weep orange-red drops. It smells fruity. It grows on fallen elm, occasionally other broadleaf trunks, in autumn, and has become scarce along with the elms.
  fr: >-
    Le chapeau, de 3 à 9 cm, pêche à rose saumon, a une cuticule gélatineuse et tenace, souvent relevée d’un réseau de rides. Lames d’un rose plus pâle, sporée rosâtre. Le pied, arqué, d’ordinaire excentré, blanchâtre, exsude parfois des gouttes rouge orangé. Odeur fruitée. Il vient en automne sur les troncs tombés d’ormes, parfois d’autres feuillus, et s’est raréfié avec ces arbres.
summary:
  en: ["Peach-pink cap with netted wrinkles", "Rubbery skin", "On fallen elm"]
  fr: ["Chapeau pêche ridé en réseau", "Cuticule élastique", "Sur ormes tombés"]
lookAlikes:
  - id: pluteus-aurantiorugosus
    distinguishingFeature:
      en: "A fragile, orange to scarlet cap and free gills."
      fr: "Un chapeau fragile, orange à écarlate, et des lames libres."
    reverseFeature:
      en: "A rubbery, peach-pink cap and gills attached to the stem."
      fr: "Un chapeau élastique, rose pêche, et des lames adnées."
traits:
  hymenophore: [gills]
  cap-color: [pink, orange, red]
  host-tree: [other-broadleaf, poplar, beech]
  flesh-color-change: [none]
  flesh-color: [orange-red, white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central, lateral-or-absent]
  stipe-ring: [absent]
  stipe-color: [white, red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy, gelatinous]
  gill-color: [pink, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [fruity, mild]
  spore-print: [pink, white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#dc8c6c','#e8ac90'], cracks: '#f2d4bc', features: [wrinkled, viscid, inrolled] }
  hymenophore: { color: '#ecc8b4', attachment: notched, spacing: medium }
  stipe: { height: 4, width: 1, colors: ['#eedcce','#e2c0ac'], features: [eccentric] }
  flesh: { color: '#ecccb8' }
