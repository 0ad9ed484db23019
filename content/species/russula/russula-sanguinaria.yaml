id: russula-sanguinaria
edition: full
sciName: Russula sanguinaria
authority: "(Schumach.) Rauschert"
family: Russulaceae
order: Russulales
synonyms: [Russula sanguinea]
commonNames:
  en: [Bloody Brittlegill]
  fr: [Russule sanguine]
  it: [Russola di sangue, Russola insanguinata, Russola sanguigna]
  de: [Bluttäubling, Blutroter Täubling]
  es: [Rúsula sanguínea]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 605
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Acrid and bitter, and liable to cause stomach upset."
  fr: "Âcre et amère, elle peut provoquer des troubles digestifs."
description:
  en: >-
    The fleshy cap, 4 to 10 cm across, is blood red to carmine, soon matt, with a skin that scarcely peels. Its cream to pale ochre gills tend to run down the stem, which is firm and washed with the same red, yellowing a little below. The acrid flesh smells faintly fruity. It grows with pines, often in grass at the edge of woods.
  fr: >-
    Le chapeau charnu, de 4 à 10 cm, rouge sang à carmin, vite mat, se pèle à peine. Les lames, crème à ocre pâle, tendent à descendre sur le pied, ferme et lavé du même rouge, un peu jaunissant en bas. La chair âcre a une faible odeur fruitée. Elle accompagne les pins, souvent dans l’herbe des lisières.
summary:
  en: ["Blood-red cap and red stem", "Cream gills slightly running down", "Under pines"]
  fr: ["Chapeau rouge sang et pied rouge", "Lames crème un peu décurrentes", "Sous les pins"]
lookAlikes:
  - id: russula-xerampelina
    distinguishingFeature:
      en: "A darker cap, browning flesh and a shellfish smell."
      fr: "Un chapeau plus sombre, une chair brunissante et une odeur de crustacés."
    reverseFeature:
      en: "A bright red cap and no fishy smell."
      fr: "Un chapeau rouge vif, sans odeur de crustacés."
traits:
  hymenophore: [gills]
  cap-color: [red, pink]
  host-tree: [pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [red, white]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow]
  smell: [fruity, mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#b4242c', '#cc4448'] }
  hymenophore: { color: '#ecdeb0', attachment: subdecurrent, hasEqualGills: true }
  stipe: { height: 5, width: 1.8, colors: ['#e09498', '#d46870'] }
