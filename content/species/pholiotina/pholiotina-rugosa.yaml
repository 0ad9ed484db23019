id: pholiotina-rugosa
edition: full
sciName: Pholiotina rugosa
authority: "(Peck) Singer"
family: Bolbitiaceae
order: Agaricales
synonyms: [Pholiotina filaris, Conocybe rugosa, Conocybe filaris, Conocybe pusilla]
commonNames:
  en: [Fool’s Conecap, Wrinkled Conecap]
  fr: [Conocybe ridé]
  it: []
  de: ["Runzeliger Glockenschüppling", "Flaschenzelliger Ring-Glockenschüppling"]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 89
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Amatoxins have been found in it. They destroy the liver, with the first symptoms 6 to 24 hours after the meal."
  fr: "Des amatoxines y ont été détectées. Elles détruisent le foie, les premiers troubles survenant 6 à 24 heures après le repas."
description:
  en: >-
    A slight mushroom with a tawny, conical then flattened cap of 1 to 2.5 cm, often wrinkled at the centre and lined at the edge. The thin stem darkens downwards and bears a thick little ring, grooved on top, that may slide or fall. The gills are rusty. It appears on rich soil, compost and woodchips in gardens, in lawns and along paths. Only a microscope separates it from its relatives.
  fr: >-
    Espèce grêle à chapeau fauve de 1 à 2,5 cm, conique puis étalé, souvent ridé au centre et strié au bord. Le pied, brunissant vers le bas, porte un petit anneau épais, cannelé dessus, mobile et parfois caduc. Lames rouille. Sur terre riche, compost et copeaux, dans les jardins, les pelouses et au bord des chemins. Seul le microscope la sépare de ses voisines.
summary:
  en: ["Small tawny cap with a wrinkled centre", "Loose, grooved ring on a thin stem", "Rusty gills"]
  fr: ["Petit chapeau fauve ridé au centre", "Anneau mobile cannelé sur un pied grêle", "Lames rouille"]
lookAlikes:
  - id: pholiotina-arrhenii
    distinguishingFeature:
      en: "A usually smoother, redder cap; only a microscope is decisive."
      fr: "Un chapeau en général plus lisse et plus roux ; seul le microscope tranche."
    reverseFeature:
      en: "A cap often wrinkled at the centre; only a microscope is decisive."
      fr: "Un chapeau souvent ridé au centre ; seul le microscope tranche."
  - id: psilocybe-semilanceata
    distinguishingFeature:
      en: "A nippled cap, purple-black gills and no ring."
      fr: "Un chapeau papillé, des lames noir violacé et pas d’anneau."
    reverseFeature:
      en: "Rusty gills and a grooved ring."
      fr: "Des lames rouille et un anneau cannelé."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, orange, dark-brown, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland, spruce, pine, larch]
  flesh-color: [brown, white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-ring: [present, absent]
  stipe-color: [brown, white, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  gill-color: [brown, yellow, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate, convex]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
  ring-type: [narrow, sliding, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 1.8, colors: ['#92502a', '#b0733a', '#c99a5e'], features: [wrinkled, striate] }
  hymenophore: { color: '#b07a3e', attachment: notched, spacing: medium }
  stipe: { height: 4, width: 0.2, colors: ['#dcc79c', '#a67c4c', '#5e4028'], ring: double, ringColor: '#dfcba4' }
  flesh: { color: '#b58e5c' }
