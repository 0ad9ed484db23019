id: gyroporus-castaneus
edition: lite
sciName: Gyroporus castaneus
authority: "(Bull.) Quél."
family: Gyroporaceae
order: Boletales
synonyms: [Boletus castaneus, Boletus testaceus]
commonNames:
  en: [Chestnut Bolete]
  fr: [Bolet châtain]
  it: [Boleto castano]
  de: [Hasenröhrling, Zimtröhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 737
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Traditionally eaten, but it upsets some people and the sources disagree. Only an expert can tell it from the poisonous Gyroporus ammophilus, so do not eat it."
  fr: "Traditionnellement consommé, il est parfois mal toléré et les sources divergent. Seul un expert le distingue du toxique Gyroporus ammophilus : ne le consommez pas."
description:
  en: >-
    The dry, finely velvety cap is 3 to 10 cm wide, cinnamon to chestnut brown. The small pores are white, turning
    straw yellow with age, and never bruise blue. The stem is the colour of the cap and has no net; under its
    hard, brittle rind it is first spongy, then chambered and finally hollow. The white flesh is firm, snaps
    easily and does not change colour; its smell is faint and pleasant. The spores are pale yellow. It is
    occasional in summer and autumn under oak, chestnut or beech, more rarely pine, on light acid soil.
  fr: >-
    Chapeau de 3 à 10 cm, sec, finement velouté, cannelle à brun châtain. Pores petits, blancs puis jaune paille,
    jamais bleuissants. Le pied, concolore et sans réseau, cache sous une écorce dure et cassante une moelle
    spongieuse qui se creuse de cavernes avant de disparaître. Chair blanche, ferme, cassante, immuable, d’odeur
    faible et agréable. Sporée jaune pâle. Assez peu commun, il se rencontre en été et en automne sous les chênes,
    les châtaigniers ou les hêtres, plus rarement sous les pins, sur les sols légers et acides.
summary:
  en: ["Chestnut cap and stem", "Brittle stem, chambered or hollow", "White pores and unchanging white flesh"]
  fr: ["Chapeau et pied châtains", "Pied cassant, caverneux ou creux", "Pores blancs et chair blanche immuable"]
lookAlikes:
  - id: imleria-badia
    distinguishingFeature:
      en: "A solid stem and yellowish pores that bruise blue."
      fr: "Un pied plein et des pores jaunâtres bleuissants."
    reverseFeature:
      en: "A chambered stem and white pores that never turn blue."
      fr: "Un pied caverneux et des pores blancs jamais bleuissants."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, orange]
  pore-color: [white, yellow]
  pore-bruising: [none, brown]
  stipe-ornament: [plain]
  host-tree: [oak, chestnut, beech, hornbeam, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, orange]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [same]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  woodland-type: [broadleaf, conifer]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep]
  stipe-structure: [rind]
morphology:
  cap: { diameter: 6.8, heightRatio: 0.5, waviness: 1, colors: ['#8a4e2a', '#9e6034', '#b47a46'], mottleColor: '#a86c3c', velvet: 0.8 }
  hymenophore: { kind: pores, youngColor: '#f4f0e0', color: '#ece2b8', marginColor: '#f0e8cc', tubeColor: '#e8dfb4', poreSize: 0.06, angularity: 0.2, bulge: 0.07 }
  stipe: { height: 6, radii: [0.85, 0.92, 1.1, 1.25, 1.05], colors: ['#c4925c', '#ac7040', '#a4683a', '#a87448'], isHollow: true }
  flesh: { color: '#f5f1e4', pigments: [], changes: [] }
