id: tricholoma-album
edition: full
sciName: Tricholoma album
authority: "(Schaeff.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [White Knight]
  fr: [Tricholome blanc]
  it: []
  de: [Ungleichblättriger Stink-Ritterling, Strohblasser Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1300
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Acrid, bitter and suspected of upsetting the stomach. It can also be confused with deadly white amanitas."
  fr: "Âcre, amer et soupçonné de troubles digestifs. Il peut en outre être confondu avec les amanites blanches mortelles."
description:
  en: >-
    The dry, matt cap, 3 to 8 cm wide, is white, becoming ochre-yellow at the centre or where handled, and has a smooth edge. Its notched white gills are rather distant and uneven. The slender, ringless stem browns slightly when rubbed. The smell is strong and sickly, mixing honey and rancid flour. It grows in autumn in broadleaved woods, chiefly with oak.
  fr: >-
    Chapeau de 3 à 8 cm, sec et mat, blanc, se tachant de jaune ocre au centre ou au toucher, à marge unie. Lames blanches, échancrées, assez espacées et inégales. Pied élancé, sans anneau, brunissant un peu au frottement. Odeur forte et écœurante, entre miel et farine rance. En automne dans les bois de feuillus, principalement sous les chênes.
summary:
  en: ["Matt white cap that yellows", "Uneven, rather distant gills", "Strong, sickly smell, under oak"]
  fr: ["Chapeau blanc mat, jaunissant", "Lames inégales, assez espacées", "Forte odeur écœurante, sous chênes"]
lookAlikes:
  - id: tricholoma-stiparophyllum
    distinguishingFeature:
      en: "A larger cap with a ribbed edge and closer gills, under birch."
      fr: "Un chapeau plus grand, à marge côtelée, et des lames plus serrées, sous bouleaux."
    reverseFeature:
      en: "A smooth edge and distant, uneven gills, under oak."
      fr: "Une marge unie et des lames espacées, inégales, sous chênes."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow, light-brown]
  host-tree: [oak, beech, hornbeam, chestnut]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white]
  gill-spacing: [distant]
  smell: [foul, fruity, chemical, mealy]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#e2d4ac','#eee9da'], features: [wavy] }
  hymenophore: { color: '#efeada', attachment: notched, spacing: distant }
  stipe: { height: 7, width: 1.1, colors: ['#eee9dc','#e2d8c0'] }
