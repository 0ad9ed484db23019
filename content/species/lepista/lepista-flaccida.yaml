id: lepista-flaccida
edition: full
sciName: Lepista flaccida
authority: "(Sowerby) Pat."
family: Tricholomataceae
order: Agaricales
synonyms: [Lepista inversa, Clitocybe flaccida, Paralepista flaccida, Clitocybe inversa, Clitocybe subinversa]
commonNames:
  en: ["Tawny Funnel"]
  fr: [Clitocybe inversé]
  it: []
  de: [Fuchsiger Röteltrichterling, Fuchsiger Rötelritterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2415
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Eaten in some regions, but sources disagree and it is hard to digest. It is too like the poisonous Paralysis Funnel to be worth picking."
  fr: "Consommé dans certaines régions, il est diversement jugé et peu digeste. Il ressemble trop au clitocybe à bonne odeur, très toxique, pour être récolté."
description:
  en: >-
    The thin, floppy funnel, 4 to 10 cm wide, is smooth and rather shiny, orange-tawny to red-brown, paler and often water-spotted in some forms. Very crowded gills, cream then tawny, run well down a short stem whose woolly base grips the litter. The smell is faint and slightly sour. It is common in rings and dense troops under conifers and broadleaved trees, late in autumn.
  fr: >-
    Entonnoir mince et flasque de 4 à 10 cm, lisse, assez luisant, fauve orangé à brun-roux, plus pâle et guttulé chez certaines formes. Lames très serrées, crème puis roussâtres, bien décurrentes sur un pied court dont la base laineuse retient la litière. Odeur faible, acidulée. Commun en cercles et en troupes denses sous conifères et feuillus, en fin d’automne.
summary:
  en: ["Floppy, hollowed, orange-brown cap", "Very crowded, decurrent gills", "Dense troops in litter"]
  fr: ["Entonnoir flasque, fauve orangé", "Lames très serrées, décurrentes", "En troupes denses dans la litière"]
lookAlikes:
  - id: hygrophoropsis-aurantiaca
    distinguishingFeature:
      en: "A felted cap and bright orange gills that fork repeatedly."
      fr: "Un chapeau feutré et des lames orange vif, plusieurs fois fourchues."
    reverseFeature:
      en: "A smooth cap and cream to tawny gills."
      fr: "Un chapeau lisse et des lames crème à roussâtres."
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown, red, yellow]
  host-tree: [spruce, pine, beech, oak, larch, birch, other-broadleaf]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, yellow, orange]
  gill-spacing: [crowded]
  smell: [mild, fruity]
  stipe-color: [brown, orange, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10, over-10]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 7.5, colors: ['#a85c2c','#c47c3e','#d49c5c'], features: [inrolled,wavy] }
  hymenophore: { color: '#e4c89a', attachment: decurrent, spacing: crowded }
  stipe: { height: 4, width: 0.85, colors: ['#d2a878'], mycelium: '#ece2cc' }
  flesh: { color: '#e8d6b4' }
