id: russula-claroflava
edition: full
sciName: Russula claroflava
authority: "Grove"
family: Russulaceae
order: Russulales
synonyms: [Russula flava]
commonNames:
  en: [Yellow Swamp Brittlegill]
  fr: [Russule jaune noircissante, Russule jaune grisonnante, Russule jaune clair]
  it: []
  de: [Gelber Graustieltäubling, Chromgelber Graustieltäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 525
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A pleasant edible when cooked; the flesh darkens in the pan."
  fr: "Comestible agréable une fois cuit ; la chair fonce à la poêle."
description:
  en: >-
    The clear chrome-yellow cap, 5 to 11 cm across, stands out on boggy ground. Its gills pass from cream to pale ochre. The white stem and the mild flesh slowly turn ash grey, then blackish, where bruised or old. There is no ring and no bulb. It grows only with birch, in wet woods and often among sphagnum, from summer to autumn.
  fr: >-
    Le chapeau, de 5 à 11 cm, d’un jaune de chrome franc, se voit de loin sur les sols tourbeux. Les lames passent du crème à l’ocre pâle. Le pied blanc et la chair, douce, deviennent lentement gris cendré puis noirâtres au froissement ou avec l’âge. Ni anneau ni bulbe. Liée aux bouleaux, elle pousse dans les bois mouillés, souvent parmi les sphaignes.
summary:
  en: ["Clear yellow cap", "Stem and flesh slowly greying", "Wet ground under birch"]
  fr: ["Chapeau jaune franc", "Pied et chair lentement grisonnants", "Sol mouillé sous bouleaux"]
lookAlikes:
  - id: amanita-phalloides
    distinguishingFeature:
      en: "Free white gills, a fibrous stem, a sac at the base and usually a ring."
      fr: "Des lames blanches libres, un pied fibreux, une volve et en général un anneau."
    reverseFeature:
      en: "Cream to ochre gills and a brittle, greying stem with no ring or sac."
      fr: "Des lames crème à ocre et un pied cassant, grisonnant, sans anneau ni volve."
  - id: russula-ochroleuca
    distinguishingFeature:
      en: "A duller ochre cap and white gills, on drier ground."
      fr: "Un chapeau ocre plus terne et des lames blanches, en sol plus sec."
    reverseFeature:
      en: "A bright yellow cap and blackening bruises."
      fr: "Un chapeau jaune vif et des blessures noircissantes."
  - id: amanita-gemmata
    distinguishingFeature:
      en: "A bulb, free white gills and usually veil patches on the cap."
      fr: "Un bulbe, des lames blanches libres et souvent des plaques de voile."
    reverseFeature:
      en: "A brittle, greying stem with no bulb."
      fr: "Un pied cassant, grisonnant, sans bulbe."
traits:
  hymenophore: [gills]
  cap-color: [yellow]
  host-tree: [birch]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [plain, striate]
  flesh-color-change: [none, gray-black]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#e4bc24', '#ecd048'], features: [viscid] }
  hymenophore: { color: '#eee0ac', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 1.7, colors: ['#f0ece0', '#d4d2c8'] }
  flesh: { change: '#a09c96' }
