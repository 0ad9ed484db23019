id: tricholoma-ustaloides
edition: full
sciName: Tricholoma ustaloides
authority: "Romagn."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Charred Knight"]
  fr: [Tricholome à pied blanc et brun, Tricholome brûlé amer]
  it: []
  de: [Bitterer Eichen-Ritterling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 525
fruitingMonths: [9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter, and one of a group of brown knights that cause digestive upsets."
  fr: "Amer, il appartient à un groupe de tricholomes bruns responsables de troubles digestifs."
description:
  en: >-
    The bright chestnut cap, 4 to 10 cm wide, is very slimy in wet weather and often slightly ribbed at the edge. Red-brown fibres cover the stem up to a sharply defined white zone at the top. The whitish, notched gills develop rusty stains. Its flesh smells strongly of flour or cucumber. It prefers warm woods of oak and chestnut, in autumn.
  fr: >-
    Chapeau de 4 à 10 cm, d’un châtain vif, très visqueux par temps humide, souvent un peu cannelé au bord. Des fibrilles brun-roux couvrent le pied jusqu’à une zone apicale blanche nettement délimitée. Lames blanchâtres, échancrées, se maculant de rouille. La chair sent fortement la farine ou le concombre. Il préfère les bois chauds de chênes et de châtaigniers, en automne.
summary:
  en: ["Very slimy chestnut cap", "Sharply defined white stem top", "Strong mealy smell, under oak"]
  fr: ["Chapeau châtain très visqueux", "Sommet du pied blanc, bien délimité", "Forte odeur de farine, sous chênes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, red, light-brown, orange]
  host-tree: [oak, chestnut, beech, hornbeam]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, brown]
  gill-spacing: [crowded]
  smell: [mealy]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10, 3-to-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent, cobweb]
  volva: [none]
  cap-margin: [plain, striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#70341c','#964c26','#ae6c3c'], features: [viscid,inrolled] }
  hymenophore: { color: '#ebe2cc', attachment: notched, spacing: crowded, spots: '#a8683e' }
  stipe: { height: 7.5, width: 1.5, colors: ['#f0ebde','#b98456','#a86c42','#9c623a'], fibrils: '#8a4e2c' }
