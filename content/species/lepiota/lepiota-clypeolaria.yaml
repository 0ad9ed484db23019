id: lepiota-clypeolaria
edition: full
sciName: Lepiota clypeolaria
authority: "(Bull.) P. Kumm."
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota colubrina]
commonNames:
  en: [Shield Dapperling]
  fr: [Lépiote en bouclier]
  it: []
  de: [Wolliggestiefelter Schirmling, Wolliggestiefelter Schirmpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1123
fruitingMonths: [8,9,10,11]
edibility: toxic
edibilityNote:
  en: "Causes stomach upset and belongs to a genus with several deadly species."
  fr: "Provoque des troubles digestifs et appartient à un genre qui compte plusieurs espèces mortelles."
description:
  en: "The bell-shaped to bossed cap, 3 to 8 cm across, has a smooth tan centre, small ochre scales and a ragged white fringe. The gills are white and free. Instead of a proper ring, shaggy white wool clothes the stem up to a bare top. The smell is slight, sometimes rubbery. It grows in the leaf litter of beech and oak woods, less often under conifers."
  fr: "Chapeau de 3 à 8 cm, campanulé puis mamelonné, à calotte lisse et fauve pâle, à petites squames ocracées et à marge frangée de blanc. Lames blanches et libres. Le pied, sans véritable anneau, est gainé d’une laine blanche qui laisse le sommet nu. Odeur faible, parfois de caoutchouc. Dans la litière des hêtraies et des chênaies, plus rarement sous conifères."
summary:
  en: ["Ochre scales around a smooth centre", "Fringed edge", "White woolly stem"]
  fr: ["Squames ocracées autour d’une calotte lisse", "Marge frangée", "Pied laineux blanc"]
lookAlikes:
  - id: macrolepiota-mastoidea
    isExpertOnly: true
    distinguishingFeature:
      en: "A taller stem without wool, and a movable ring."
      fr: "Un pied plus haut, non laineux, à anneau mobile."
    reverseFeature:
      en: "A stem clothed in white wool, with no true ring."
      fr: "Un pied gainé de laine blanche, sans véritable anneau."
  - id: lepiota-ventriosospora
    distinguishingFeature:
      en: "Yellow wool on the stem and a brighter cap."
      fr: "Des flocons jaunes sur le pied et un chapeau plus vif."
    reverseFeature:
      en: "A stem clothed in white wool, with no true ring."
      fr: "Un pied gainé de laine blanche, sans véritable anneau."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce, pine, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [cobweb, absent, present]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, convex, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [scaly]
  smell: [mild, chemical, fruity]
  spore-print: [white]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#dcc8a0', '#eee6d2'], disc: '#ad8450', scales: '#c4a070', features: [fringed] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 8, width: 0.65, colors: ['#eee8d8'], ring: zone, ringColor: '#f0ece0', scales: '#e0d8c2' }
