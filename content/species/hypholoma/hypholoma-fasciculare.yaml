id: hypholoma-fasciculare
edition: full
sciName: Hypholoma fasciculare
authority: "(Huds.) P. Kumm."
family: Strophariaceae
order: Agaricales
synonyms: [Naematoloma fasciculare, Psilocybe fascicularis]
commonNames:
  en: [Sulphur Tuft]
  fr: ["Hypholome en touffes"]
  it: []
  de: [Grünblättriger Schwefelkopf, Bitterer Schwefelkopf, Büscheliger Schwefelkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 7139
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Causes vomiting, diarrhoea and cramps, sometimes severe, which may start only 5 to 10 hours after the meal."
  fr: "Provoque vomissements, diarrhées et crampes parfois sévères, qui peuvent ne débuter que 5 à 10 heures après le repas."
description:
  en: >-
    One of the commonest mushrooms on dead wood, in crowded tufts almost all year. The cap, 2 to 7 cm wide, is sulphur yellow with an orange-tan centre. Its gills start yellow, then turn greenish and finally olive-black. The slender, curved stem is yellow, browner at the base, with a faint veil zone darkened by spores. The flesh is yellow and very bitter.
  fr: >-
    L’un des champignons les plus communs du bois mort, en touffes serrées presque toute l’année. Chapeau de 2 à 7 cm, jaune soufre à centre fauve orangé. Lames jaunes, puis verdâtres et enfin olive noirâtre. Pied grêle et courbé, jaune, roussâtre à la base, à zone cortinale noircie par les spores. Chair jaune, très amère.
summary:
  en: ["Sulphur-yellow cap with a tawny centre", "Greenish-yellow gills", "Crowded tufts on dead wood"]
  fr: ["Chapeau jaune soufre à centre fauve", "Lames jaune verdâtre", "Touffes serrées sur bois mort"]
lookAlikes:
  - id: cyclocybe-cylindracea
    distinguishingFeature:
      en: "White flesh, a whitish stem with a broad ring and tobacco-brown gills."
      fr: "Une chair blanche, un pied blanchâtre à anneau ample et des lames tabac."
    reverseFeature:
      en: "Yellow flesh, a yellow stem with no true ring and greenish gills."
      fr: "Une chair jaune, un pied jaune sans véritable anneau et des lames verdâtres."
  - id: hypholoma-capnoides
    isExpertOnly: true
    distinguishingFeature:
      en: "Smoke-grey gills with no yellow or green, and pale flesh; leave old specimens."
      fr: "Des lames gris fumée, sans jaune ni vert, et une chair pâle ; laissez les vieux exemplaires."
    reverseFeature:
      en: "Sulphur-yellow flesh and yellow-green gills that darken to grey-brown; both can share one stump."
      fr: "Une chair jaune soufre et des lames jaune-vert, gris-brun avec l’âge ; les deux poussent parfois sur la même souche."
  - id: kuehneromyces-mutabilis
    distinguishingFeature:
      en: "Cinnamon gills and a scaly brown stem with a ring."
      fr: "Des lames cannelle et un pied brun écailleux, annelé."
    reverseFeature:
      en: "Greenish gills and a smooth yellow stem."
      fr: "Des lames verdâtres et un pied jaune lisse."
  - id: armillaria-mellea
    distinguishingFeature:
      en: "Whitish gills, a thick ring and white spores."
      fr: "Des lames blanchâtres, un anneau épais et une sporée blanche."
    reverseFeature:
      en: "Greenish gills, no true ring and dark spores."
      fr: "Des lames verdâtres, pas de véritable anneau et une sporée sombre."
  - id: flammulina-velutipes
    distinguishingFeature:
      en: "A slimy cap, cream gills and a dark velvety stem."
      fr: "Un chapeau visqueux, des lames crème et un pied sombre velouté."
    reverseFeature:
      en: "A dry cap, greenish gills and a yellow stem."
      fr: "Un chapeau sec, des lames verdâtres et un pied jaune."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, orange, olive, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch]
  flesh-color: [yellow, brown]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown, green]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [olive, yellow, black, gray, brown]
  gill-attachment: [attached]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#c98636', '#d9bc44', '#dfd468'] }
  hymenophore: { color: '#99994a', attachment: adnate, spacing: crowded, youngColor: '#d2cc58' }
  stipe: { height: 8, width: 0.6, colors: ['#dcd25e', '#cdb248', '#9c6a32'], ring: zone, ringColor: '#5e5048' }
  flesh: { color: '#dfd062' }
