id: tricholoma-equestre
edition: full
sciName: Tricholoma equestre
authority: "(L.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Tricholoma arenarium, Tricholoma auratum, Tricholoma flavovirens]
commonNames:
  en: [Yellow Knight, Man-on-Horseback]
  fr: [Tricholome équestre, Canari, Chevalier]
  it: []
  de: [Grünling]
  es: ["Seta de los caballeros"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 487
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Long prized, it has caused muscle breakdown (rhabdomyolysis), sometimes fatal, one to three days after repeated meals. Its sale is banned in France."
  fr: "Longtemps apprécié, il a causé des rhabdomyolyses parfois mortelles, un à trois jours après des repas répétés. Sa vente est interdite en France."
description:
  en: >-
    The sticky cap, 5 to 12 cm wide, is golden to greenish yellow with a russet, finely scaly centre, and is often caked in sand. Its crowded, notched gills are bright sulphur yellow, and the ringless stem is yellow too. The flesh is whitish and smells faintly of flour. It grows mainly in sandy pinewoods, sometimes with aspen or spruce, until the frosts.
  fr: >-
    Chapeau visqueux de 5 à 12 cm, jaune d’or à jaune verdâtre, à centre roux finement squamuleux, souvent souillé de sable. Lames serrées, échancrées, d’un jaune soufre vif ; pied jaune lui aussi, sans anneau. Chair blanchâtre à faible odeur de farine. Surtout dans les pinèdes sablonneuses, parfois sous trembles ou épicéas, jusqu’aux gelées.
summary:
  en: ["Sticky yellow cap with a russet centre", "Bright yellow, crowded gills", "Whitish flesh with a mealy smell"]
  fr: ["Chapeau jaune visqueux à centre roux", "Lames jaune vif, serrées", "Chair blanchâtre à odeur de farine"]
lookAlikes:
  - id: tricholoma-sulphureum
    distinguishingFeature:
      en: "A dry cap, distant gills, yellow flesh and a reek of coal gas."
      fr: "Un chapeau sec, des lames espacées, une chair jaune et une odeur de gaz."
    reverseFeature:
      en: "A sticky cap, crowded gills and whitish, mealy flesh."
      fr: "Un chapeau visqueux, des lames serrées et une chair blanchâtre à odeur de farine."
  - id: tricholoma-sejunctum
    distinguishingFeature:
      en: "Whitish gills and dark radial streaks on the cap."
      fr: "Des lames blanchâtres et un chapeau vergeté de sombre."
    reverseFeature:
      en: "Gills and stem yellow all over."
      fr: "Des lames et un pied entièrement jaunes."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A grey cap, and white gills only flushed with yellow."
      fr: "Un chapeau gris et des lames blanches à simples reflets jaunes."
    reverseFeature:
      en: "A yellow cap and bright yellow gills."
      fr: "Un chapeau jaune et des lames jaune vif."
  - id: tricholoma-cingulatum
    distinguishingFeature:
      en: "A grey cap, whitish gills and a cottony ring, under willows."
      fr: "Un chapeau gris, des lames blanchâtres et un anneau cotonneux, sous les saules."
    reverseFeature:
      en: "A sticky yellow cap, and gills bright yellow from the start."
      fr: "Un chapeau jaune visqueux et des lames jaune vif dès le début."
    isExpertOnly: true
  - id: tricholoma-scalpturatum
    distinguishingFeature:
      en: "A thin, dry, finely scaly greyish cap, and notched white gills that yellow only with age."
      fr: "Un chapeau grisâtre mince, sec, méchuleux, et des lames blanches échancrées, ne jaunissant qu’avec l’âge."
    reverseFeature:
      en: "A sticky yellow cap, and gills bright yellow from the start."
      fr: "Un chapeau jaune visqueux et des lames jaune vif dès le début."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [yellow, olive, light-brown, orange]
  host-tree: [pine, spruce, poplar, birch, oak]
  cap-surface: [viscid, dry, scaly]
  cap-diameter: [6-to-12, under-6, over-12]
  gill-color: [yellow]
  gill-spacing: [crowded]
  smell: [mealy, mild]
  stipe-color: [yellow, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white, yellow]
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
  cap: { shape: convex, diameter: 8.5, colors: ['#96682c','#c4a034','#d8c248'], scales: '#936a30', features: [viscid,wavy] }
  hymenophore: { color: '#e4d04a', attachment: notched, spacing: crowded }
  stipe: { height: 6, width: 1.8, colors: ['#e8dc88','#dcc856'] }
  flesh: { color: '#efe9c8' }
