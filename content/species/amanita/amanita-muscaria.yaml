id: amanita-muscaria
edition: full
sciName: Amanita muscaria
authority: "(L.) Lam."
family: Amanitaceae
order: Agaricales
synonyms: [Agaricus muscarius, Amanita puella]
commonNames:
  en: [Fly Agaric]
  fr: [Amanite tue-mouches, Fausse oronge]
  it: ["Ovolo malefico"]
  de: ["Fliegenpilz"]
  es: ["Matamoscas", "Falsa oronja"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 4021
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Ibotenic acid and muscimol cause vomiting, confusion and deep drowsiness within 30 minutes to 3 hours. Poisoning can be serious."
  fr: "L’acide iboténique et le muscimole provoquent vomissements, confusion et somnolence profonde en 30 minutes à 3 heures. L’intoxication peut être grave."
description:
  en: "The scarlet cap, 8 to 20 cm across, carries white warts, though rain can strip it bare and fade it to orange or yellow. The flesh is white, with a yellow layer just under the skin. Gills and stem are white, the ring is floppy, and the bulb is circled by rows of warts. Buttons can be wholly covered in white veil. Common on acid soil with birch, spruce and pine in autumn."
  fr: "Chapeau de 8 à 20 cm, écarlate, à flocons blancs ; la pluie peut le dénuder et le délaver en orange ou en jaune. Chair blanche, jaune orangé sous la cuticule. Lames et pied blancs, anneau ample et pendant, bulbe cerclé de bourrelets verruqueux. Les très jeunes sujets sont parfois entièrement couverts de voile blanc. Commune en automne sur sol acide, sous bouleaux, épicéas et pins."
summary:
  en: ["Red cap with white warts", "White gills and stem", "Bulb ringed with warts"]
  fr: ["Chapeau rouge à flocons blancs", "Lames et pied blancs", "Bulbe cerclé de verrues"]
lookAlikes:
  - id: amanita-caesarea
    distinguishingFeature:
      en: "Golden gills, ring and stem, rising from a large white sac."
      fr: "Des lames, un anneau et un pied jaune d’or, une ample volve blanche."
    reverseFeature:
      en: "White gills, even in orange forms with a bare cap; a white or faintly yellow stem, and a bulb with warts or ragged rings instead of a large sac."
      fr: "Des lames blanches, même chez les formes orangées à chapeau nu ; un pied blanc ou à peine jaunâtre, et un bulbe à verrues ou à bourrelets au lieu d’une ample volve."
  - id: amanita-crocea
    distinguishingFeature:
      en: "A ringless, zigzagged stem with no bulb, in a tall sac."
      fr: "Un pied chiné, sans anneau ni bulbe, dans une haute volve."
    reverseFeature:
      en: "A bulb, usually ringed with warts, and usually a ring; its cap too can be orange and bare."
      fr: "Un bulbe, d’ordinaire verruqueux, et en général un anneau ; son chapeau peut lui aussi être orange et nu."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "Uniform white flesh when young and halved."
      fr: "Une chair jeune uniformément blanche à la coupe."
    reverseFeature:
      en: "The halved button shows gills and a yellow-orange line."
      fr: "Le bouton coupé montre des lames et une ligne jaune orangé."
  - id: amanita-ceciliae
    isExpertOnly: true
    distinguishingFeature:
      en: "Grey patches, and a ringless, grey-patterned stem with no true bulb."
      fr: "Des plaques grises et un pied chiné de gris, sans anneau ni vrai bulbe."
    reverseFeature:
      en: "A red to orange cap, yellow under the skin, and a bulb ringed with white or yellow warts."
      fr: "Un chapeau rouge à orange, jaune sous la cuticule, un bulbe cerclé de verrues blanches ou jaunes."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds, a grooved ring and a bare bulb with no sac."
      fr: "Des blessures vineuses, un anneau strié et un bulbe nu, sans volve en sac."
    reverseFeature:
      en: "A red to orange cap, yellow under the skin, and a bulb ringed with white or yellow warts."
      fr: "Un chapeau rouge à orange, jaune sous la cuticule, un bulbe cerclé de verrues blanches ou jaunes."
traits:
  hymenophore: [gills]
  cap-color: [red, orange, yellow, white]
  host-tree: [birch, spruce, pine, larch, oak, beech, chestnut, hornbeam, cistus, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [warty, viscid, dry]
  cap-diameter: [over-12, 6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [rimmed-bulb]
  cap-shape: [convex, bell]
  cap-margin: [plain, striate]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild]
  spore-print: [white]
  ring-type: [skirt, narrow, sliding]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 13, colors: ['#b5231a', '#cc3a1c', '#dd6a2a'], warts: '#f2ead4', features: [viscid] }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 1.9, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: warts }
