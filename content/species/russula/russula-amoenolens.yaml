id: russula-amoenolens
edition: full
sciName: Russula amoenolens
authority: "Romagn."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Camembert Brittlegill]
  fr: [Russule à odeur de topinambour]
  it: []
  de: [Brauner Camembert-Täubling, Camembert-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 753
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid and unpleasantly oily; it is not eaten."
  fr: "Âcre et d’une saveur huileuse désagréable, elle ne se consomme pas."
description:
  en: >-
    The sepia to grey-brown cap, 4 to 8 cm across, has a thin margin combed with warty furrows. Its gills are dingy cream and the whitish stem becomes greyish and chambered. The acrid flesh smells strongly of ripe Camembert or Jerusalem artichokes. It is frequent under oaks on sandy, acid soil, in parks and along avenues as well as in woods.
  fr: >-
    Le chapeau, de 4 à 8 cm, sépia à gris-brun, a une marge mince, peignée de cannelures tuberculeuses. Les lames sont crème sale et le pied blanchâtre devient grisâtre et caverneux. La chair âcre sent fortement le camembert fait ou le topinambour. Elle est fréquente sous les chênes, sur sol sableux acide, dans les parcs et les allées comme en forêt.
summary:
  en: ["Sepia cap with a furrowed edge", "Smell of Camembert", "Under oaks"]
  fr: ["Chapeau sépia à marge cannelée", "Odeur de camembert", "Sous chênes"]
lookAlikes:
  - id: russula-foetens
    distinguishingFeature:
      en: "A much larger, honey-brown cap."
      fr: "Un chapeau bien plus grand, brun miel."
    reverseFeature:
      en: "A small sepia cap and a cheesy smell."
      fr: "Un petit chapeau sépia et une odeur de fromage."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [oak, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white, yellow]
  smell: [foul]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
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
  cap: { shape: depressed, diameter: 6, colors: ['#544434', '#887860'], features: [viscid, grooved] }
  hymenophore: { color: '#e4dcc4', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4.5, width: 1.5, colors: ['#e8e4d8', '#ccc4b4'] }
