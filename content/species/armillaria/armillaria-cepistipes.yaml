id: armillaria-cepistipes
edition: full
sciName: Armillaria cepistipes
authority: "Velen."
family: Physalacriaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Mullet Honey Fungus]
  fr: [Armillaire pied-bot, Armillaire à pied bulbeux, Armillaire à pied clavé]
  it: []
  de: [Zwiebelfüßiger Hallimasch]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 645
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Like the other honey fungi it is poisonous raw or undercooked, and can upset the stomach even after long cooking."
  fr: "Comme les autres armillaires, elle est toxique crue ou mal cuite et peut rester indigeste après une longue cuisson."
description:
  en: >-
    A rather slender honey fungus whose beige to brown cap, 3 to 9 cm wide, has tiny dark scales gathered at the centre and a bare, lined margin. The gills are whitish. The stem swells like an onion at the base and has a thin, fleeting ring. It grows in autumn on rotting broadleaf wood, often in uplands. Separating it from the Bulbous Honey Fungus may need laboratory tests.
  fr: >-
    Armillaire assez grêle dont le chapeau, de 3 à 9 cm, beige à brun, porte de fines mèches sombres groupées au centre, la marge restant nue et striée. Lames blanchâtres. Le pied, renflé en oignon à la base, n’a qu’un anneau mince et fugace. Elle vient en automne sur le bois pourri de feuillus, souvent en montagne. La séparer de l’armillaire bulbeuse peut exiger un laboratoire.
summary:
  en: ["Scales gathered at the cap centre", "Onion-shaped stem base", "Thin, fleeting ring"]
  fr: ["Mèches groupées au centre du chapeau", "Base du pied en oignon", "Anneau mince et fugace"]
lookAlikes:
  - id: armillaria-lutea
    distinguishingFeature:
      en: "Scales spread over the cap, and more yellow veil on the stem."
      fr: "Des mèches réparties sur le chapeau et un voile jaune plus abondant."
    reverseFeature:
      en: "Scales confined to a dark centre; often not separable in the field."
      fr: "Des mèches limitées au disque sombre ; souvent indiscernable sur le terrain."
  - id: galerina-marginata
    distinguishingFeature:
      en: "A scaleless cap, brown gills and rusty spores."
      fr: "Un chapeau sans mèches, des lames brunes et des spores rouille."
    reverseFeature:
      en: "A scaly cap centre, a bulbous base and white spores."
      fr: "Un disque méchuleux, une base bulbeuse et des spores blanches."
  - id: amanita-rubescens
    distinguishingFeature:
      en: "Loose warts on the cap, a large lined skirt and flesh that reddens."
      fr: "Des verrues détachables, un ample anneau strié et une chair rougissante."
    reverseFeature:
      en: "Tiny fixed scales, a flimsy ring and gills broadly joined to the stem."
      fr: "De fines mèches adhérentes, un anneau fugace et des lames largement adnées."
    isExpertOnly: true
  - id: aspropaxillus-giganteus
    distinguishingFeature:
      en: "A huge whitish funnel on a short stem with no veil."
      fr: "Un énorme entonnoir blanchâtre sur un pied court, sans voile."
    reverseFeature:
      en: "A smaller brown cap with dark central scales, and veil traces on the stem."
      fr: "Un chapeau brun plus petit, à disque méchuleux, et des restes de voile sur le pied."
    isExpertOnly: true
  - id: tricholoma-terreum
    distinguishingFeature:
      en: "A felty, mouse-grey cap and notched greyish gills, under pines."
      fr: "Un chapeau feutré gris souris et des lames grisâtres échancrées, sous les pins."
    reverseFeature:
      en: "A brownish cap with a lined edge and a bulbous stem, on rotting wood."
      fr: "Un chapeau brunâtre à marge striée et un pied bulbeux, sur bois pourri."
    isExpertOnly: true
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, yellow, gray]
  host-tree: [beech, oak, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [brown, white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [white, pink, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#8a6842','#bfa078','#d2bc98'], disc: '#5e442c', features: [striate] }
  hymenophore: { color: '#e9dcc6', attachment: subdecurrent, spacing: medium }
  stipe: { height: 7.5, width: 0.9, colors: ['#e0d0b8','#a88c64'], shape: bulb, ring: zone, ringColor: '#eae2d0' }
