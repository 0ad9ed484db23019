id: cortinarius-infractus
edition: full
sciName: Cortinarius infractus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius obscurocyaneus]
commonNames:
  en: [Bitter webcap]
  fr: [Cortinaire à marge brisée]
  it: []
  de: [Bitterer Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1274
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Very bitter, and it contains indole alkaloids that act on the nervous system."
  fr: "Très amer, il renferme des alcaloïdes indoliques actifs sur le système nerveux."
description:
  en: "Sombre, sooty-olive gills, dark even in the button, identify this bitter webcap. The sticky cap, 4 to 10 cm across, is olive-grey to olive-brown with fine streaks, and its edge often bends down abruptly. The greyish, club-shaped stem may be bluish at the top. Its flesh is dingy white. It is common under beech, oak and spruce on lime-rich soil."
  fr: "Des lames olive fuligineux, sombres dès le plus jeune âge, désignent ce cortinaire amer. Le chapeau visqueux, de 4 à 10 cm, gris olive à brun olive, finement vergeté, a souvent la marge brusquement rabattue. Le pied clavé, grisâtre, est parfois bleuté au sommet. Chair blanc sale. Commun sous hêtres, chênes et épicéas, en terrain calcaire."
summary:
  en: ["Dark sooty-olive gills", "Sticky olive-grey cap"]
  fr: ["Lames olive fuligineux sombre", "Chapeau visqueux gris olive"]
lookAlikes:
  - id: cortinarius-subtortus
    distinguishingFeature:
      en: "A paler ochre-olive cap and an incense smell, in wet conifer woods."
      fr: "Un chapeau ocre olivacé plus clair et une odeur d’encens, sous conifères humides."
    reverseFeature:
      en: "Very dark gills and no incense smell."
      fr: "Des lames très sombres, sans odeur d’encens."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [olive, gray, dark-brown, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, spruce]
  flesh-color: [white, gray]
  cap-surface: [viscid, fibrous, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [gray, white, brown, green, purple]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [olive, brown, gray]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#645838', '#746c4c', '#888060'], fibrils: '#4c442c', features: [viscid] }
  hymenophore: { color: '#544828', attachment: notched, youngColor: '#50502f' }
  stipe: { height: 7, width: 1.6, colors: ['#b4b4b0', '#b8b094'], shape: club, ring: cortina }
  flesh: { color: '#d8d4c4' }
