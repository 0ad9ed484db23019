id: hydnellum-peckii
edition: full
sciName: Hydnellum peckii
authority: "Banker"
family: Thelephoraceae
order: Thelephorales
synonyms: [Hydnellum diabolus]
commonNames:
  en: [Devil's Tooth, Bleeding tooth fungus, Red-juice Tooth]
  fr: [Hydne diabolique, Hydnelle de Peck]
  it: []
  de: ["Scharfer Korkstacheling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 115
fruitingMonths: [8, 9, 10]
edibility: inedible
edibilityNote:
  en: "Fiercely peppery and as tough as cork."
  fr: "D’une âcreté brûlante et coriace comme du liège."
description:
  en: >-
    When young and moist, the velvety, white to pink cap is beaded with ruby-red drops. It widens to 3 to 10 cm and turns brown, ridged and rough, darkest in the middle. Pinkish-brown spines run down a short, dark stem. The zoned, corky flesh is intensely acrid. It grows in moss and needles under pine and spruce, chiefly in the mountains and the north, in late summer and autumn.
  fr: >-
    Jeune et humide, le chapeau velouté, blanc à rose, est perlé de gouttes rouge rubis. Il s’élargit jusqu’à 3 à 10 cm et devient brun, ridé et rugueux, plus sombre au centre. Des aiguillons brun rosé descendent sur un pied court et foncé. La chair zonée, subéreuse, est très âcre. Il pousse dans la mousse et les aiguilles, sous pins et épicéas, surtout en montagne, en fin d’été et en automne.
summary:
  en: ["Pale cap beaded with ruby drops", "Pinkish-brown spines", "Corky, zoned flesh"]
  fr: ["Chapeau pâle perlé de gouttes rubis", "Aiguillons brun rosé", "Chair subéreuse zonée"]
traits:
  hymenophore: [spines]
  cap-color: [white, pink, red, dark-brown, light-brown]
  host-tree: [pine, spruce]
  flesh-color: [brown, orange-red]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  growth-form: [cap-and-stem]
  cap-surface: [dry, hairy, fibrous, scaly]
  stipe-position: [central]
morphology: { form: stipitate-polypore, shape: flat, width: 6, thickness: 1.5, colors: ['#b08878', '#e0c8bc', '#eee2d8'], waviness: 0.7, surface: velvety, stipe: { length: 3, width: 1.6, color: '#6c4234' }, hymenophore: { kind: spines, color: '#c09c90', dropletColor: '#a81820' }, flesh: { color: '#a07460', zoneColor: '#744838' } }
