id: entoloma-lividoalbum
edition: full
sciName: Entoloma lividoalbum
authority: "(Kühner & Romagn.) Kubička"
family: Entolomataceae
order: Agaricales
synonyms: []
commonNames:
  en: []
  fr: [Entolome blanc plombé, Entolome à pied blanc]
  it: []
  de: [Weißstieliger Rötling, Weißgrauer Rötling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 300
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Rated poisonous: expect vomiting and diarrhoea within a few hours."
  fr: "Classé toxique : il expose à des vomissements et diarrhées en quelques heures."
description:
  en: "This sturdy autumn pinkgill has a broadly bossed, brown cap of 5 to 10 cm that feels greasy when wet and dries paler in streaks. The notched gills begin white, never yellow, and turn pink. Its firm stem is pure white and lined with fibres. The flesh smells strongly of flour. It grows under oak and other broadleaved trees on rich soil."
  fr: "Cet entolome automnal robuste a un chapeau brun de 5 à 10 cm, à large mamelon, gras par temps humide, pâlissant par stries en séchant. Les lames échancrées, d’abord blanches et jamais jaunes, rosissent. Le pied ferme, blanc pur, est rayé de fibrilles. Forte odeur de farine. Il pousse sous les chênes et autres feuillus, sur sol riche."
summary:
  en: ["Brown bossed cap on a pure white stem", "Gills white, then pink", "Floury smell, in autumn"]
  fr: ["Chapeau brun mamelonné sur pied blanc pur", "Lames blanches puis roses", "Odeur de farine, en automne"]
lookAlikes:
  - id: entoloma-clypeatum
    distinguishingFeature:
      en: "Spring fruiting under hawthorn, blackthorn or fruit trees."
      fr: "Une pousse printanière sous aubépines, prunelliers ou fruitiers."
    reverseFeature:
      en: "Autumn fruiting with oak and other forest trees."
      fr: "Une pousse automnale sous chênes et autres arbres forestiers."
  - id: lepista-panaeolus
    distinguishingFeature:
      en: "Crowded greyish gills and a short greyish stem, in pasture."
      fr: "Des lames grisâtres serrées et un pied court grisâtre, dans les prés."
    reverseFeature:
      en: "Broad pink gills and a pure white stem, under trees."
      fr: "De larges lames roses et un pied blanc pur, sous les arbres."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [pink]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [pink, white]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#6c5840', '#8c7658', '#a89678'], features: [hygrophanous] }
  hymenophore: { color: '#dcb29c', attachment: notched, youngColor: '#ece4d8' }
  stipe: { height: 8, width: 1.6, colors: ['#f2eee4', '#ece8dc'] }
