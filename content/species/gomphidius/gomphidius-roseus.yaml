id: gomphidius-roseus
edition: full
sciName: Gomphidius roseus
authority: "(Fr.) Fr."
family: Gomphidiaceae
order: Boletales
synonyms: [Leucogomphidius roseus]
commonNames:
  en: [Rosy Spike]
  fr: ["Gomphide rose"]
  it: []
  de: [Rosa Schmierling, Rosenroter Schmierling, Rosenroter Gelbfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikidata, wikipedia-mycomorphbox]
franceRecordCount: 354
fruitingMonths: [9, 10, 11]
edibility: edible
edibilityNote:
  en: "Edible cooked and peeled, but small and too scarce to be worth picking."
  fr: "Comestible cuit et pelé, mais petit et trop peu abondant pour être cueilli."
description:
  en: >-
    The slimy cap, 2 to 6 cm wide, is coral pink to rose red. Thick white gills run down the stem and become grey as the blackish spores ripen. The short white stem has a faint slimy ring zone and tapers to a pinkish or yellowish base. It grows under pines on acid soil in autumn, nearly always beside the Bovine Bolete, which it parasitises.
  fr: >-
    Chapeau visqueux de 2 à 6 cm, rose corail à rouge rosé. Les lames, épaisses et décurrentes, passent du blanc au gris à mesure que mûrissent les spores noirâtres. Pied court, blanc, à faible zone glaireuse, atténué en une base rosée ou jaunâtre. En automne sous les pins, en sol acide, presque toujours près du bolet des bouviers, qu’il parasite.
summary:
  en: ["Slimy coral-pink cap", "Greying gills running down the stem", "Under pines, beside boletes"]
  fr: ["Chapeau visqueux rose corail", "Lames décurrentes grisonnantes", "Sous les pins, près de bolets"]
lookAlikes:
  - id: russula-emetica
    distinguishingFeature:
      en: "A stem that snaps like chalk, and white gills that do not run down it."
      fr: "Un pied cassant comme la craie et des lames blanches non décurrentes."
    reverseFeature:
      en: "Greying gills that run down a fibrous stem."
      fr: "Des lames grisonnantes, décurrentes sur un pied fibreux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [pink, red]
  host-tree: [pine]
  flesh-color: [white, orange-red]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb, present]
  stipe-color: [white, red, yellow]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray, black]
  gill-attachment: [decurrent]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 4, colors: ['#c8565a', '#d87a76'], features: [viscid] }
  hymenophore: { color: '#c8c4bc', attachment: decurrent, spacing: distant }
  stipe: { height: 4.5, width: 1, colors: ['#f0ebe2', '#e2beb0'], shape: tapering }
