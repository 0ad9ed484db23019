id: craterellus-lutescens
edition: full
sciName: Craterellus lutescens
authority: "(Fr.) Fr."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus lutescens, Cantharellus aurora, Cantharellus xanthopus]
commonNames:
  en: ["Yellow Foot", "Golden Chanterelle"]
  fr: [Chanterelle jaune]
  it: []
  de: ["Starkriechender Pfifferling", "Starkriechender Trompetenpfifferling"]
  es: [Rebozuelo anaranjado]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 542
fruitingMonths: [8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A fragrant edible, cooked fresh or dried. Look under every cap, as deadly webcaps share its damp conifer woods."
  fr: "Comestible parfumé, à cuire frais ou séché. Regardez sous chaque chapeau, car des cortinaires mortels fréquentent les mêmes bois humides."
description:
  en: >-
    A thin brown funnel, 2 to 7 cm across, with a frilled edge and fine dark fibres over a yellow ground. The underside is nearly smooth or lightly veined, orange-yellow to pinkish. The hollow stem is bright orange-yellow. The thin flesh smells strongly of mirabelle plums. It forms carpets in autumn in damp, mossy pine and spruce woods, often on chalky soil.
  fr: >-
    Mince entonnoir brun de 2 à 7 cm, à bord frisé, couvert de fibrilles sombres sur fond jaune. Le dessous, presque lisse ou à peine veiné, est jaune orangé à rosé. Le pied creux est d’un jaune orangé vif. La chair mince sent fortement la mirabelle. Elle forme des tapis en automne dans les pinèdes et pessières humides et moussues, souvent sur sol calcaire.
summary:
  en: ["Brown funnel on a bright orange-yellow stem", "Underside barely veined", "Strong fruity smell"]
  fr: ["Entonnoir brun sur un pied jaune orangé vif", "Dessous à peine veiné", "Forte odeur fruitée"]
traits:
  hymenophore: [ridges, smooth]
  cap-color: [dark-brown, light-brown, yellow, orange]
  host-tree: [pine, spruce, beech]
  flesh-color: [yellow, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [fibrous, dry, scaly]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: trumpet, diameter: 4.5, colors: ['#5e4026', '#86602e'], fibrils: '#4a321e', features: [wavy] }, hymenophore: { kind: smooth, color: '#e8b878', attachment: decurrent }, stipe: { height: 6, width: 0.8, colors: ['#e8a630', '#ecb63c'], features: [grooved] }, flesh: { color: '#eed494' } }
