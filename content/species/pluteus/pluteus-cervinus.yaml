id: pluteus-cervinus
edition: full
sciName: Pluteus cervinus
authority: "(Schaeff.) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus atricapillus, Pluteus eximius]
commonNames:
  en: [Deer Shield]
  fr: [Plutée couleur de cerf]
  it: []
  de: [Rehbrauner Dachpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 4583
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked, but watery and earthy. Check that it really grows from wood and that the gills are free of the stem."
  fr: "Comestible cuit, mais aqueux et terreux. Vérifiez qu’il pousse bien sur le bois et que ses lames sont libres."
description:
  en: "The fawn to dark brown cap, 5 to 14 cm across, is smooth with fine radial streaks and a little greasy when wet. The soft gills are completely free, white at first and then pink. Dark fibres streak the white stem, which has no ring or sac. The flesh smells of radish or raw potato. It is very common on rotting broadleaved stumps, logs and sawdust."
  fr: "Chapeau de 5 à 14 cm, brun fauve à bistre, lisse, finement vergeté, un peu gras par temps humide. Lames molles, entièrement libres, blanches puis roses. Des fibrilles sombres rayent le pied blanc, dépourvu d’anneau et de volve. Chair à odeur de radis ou de pomme de terre crue. Très commun sur les souches et les troncs pourrissants de feuillus, ainsi que sur la sciure."
summary:
  en: ["Streaked brown cap", "Free gills turning pink", "Dark-fibred stem, on wood"]
  fr: ["Chapeau brun vergeté", "Lames libres rosissantes", "Pied à fibrilles sombres, sur le bois"]
lookAlikes:
  - id: entoloma-rhodopolium
    distinguishingFeature:
      en: "Gills attached to the stem, and growth on soil."
      fr: "Des lames adhérant au pied, et une pousse au sol."
    reverseFeature:
      en: "A brown cap, free pink gills with pale edges and a radish smell, on broadleaved wood."
      fr: "Un chapeau brun, des lames libres roses à arête pâle, une odeur de radis, sur bois de feuillus."
  - id: pluteus-salicinus
    isExpertOnly: true
    distinguishingFeature:
      en: "A smaller grey cap, minutely scaly at the centre; the stem base is often, but not always, blue-green."
      fr: "Un chapeau gris plus petit, finement squamuleux au centre ; la base du pied est souvent, mais pas toujours, bleu-vert."
    reverseFeature:
      en: "A usually larger, brown cap and a stem streaked with dark fibres; leave small grey specimens."
      fr: "Un chapeau brun, d’ordinaire plus grand, et un pied rayé de fibrilles sombres ; laissez les petits sujets gris."
  - id: pluteus-nigrofloccosus
    distinguishingFeature:
      en: "Black-edged gills, on conifer wood."
      fr: "Des lames à arête noire, sur bois de conifères."
    reverseFeature:
      en: "A brown cap, free pink gills with pale edges and a radish smell, on broadleaved wood."
      fr: "Un chapeau brun, des lames libres roses à arête pâle, une odeur de radis, sur bois de feuillus."
  - id: pluteus-pouzarianus
    distinguishingFeature:
      en: "Little smell, on conifer wood."
      fr: "Une odeur faible, sur bois de conifères."
    reverseFeature:
      en: "A brown cap, free pink gills with pale edges and a radish smell, on broadleaved wood."
      fr: "Un chapeau brun, des lames libres roses à arête pâle, une odeur de radis, sur bois de feuillus."
  - id: pluteus-petasatus
    distinguishingFeature:
      en: "A whitish cap with a scaly centre, often in tufts."
      fr: "Un chapeau blanchâtre à centre squamuleux, souvent en touffes."
    reverseFeature:
      en: "A brown cap, free pink gills with pale edges and a radish smell, on broadleaved wood."
      fr: "Un chapeau brun, des lames libres roses à arête pâle, une odeur de radis, sur bois de feuillus."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar, alder, spruce, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [fibrous, dry, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [radish]
  spore-print: [pink, brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 9, colors: ['#54402e', '#866a4e'], fibrils: '#483626' }
  hymenophore: { color: '#dfb8a6', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 9, width: 1.1, colors: ['#ece6d8'], fibrils: '#6a5644' }
