id: scleroderma-areolatum
edition: full
sciName: Scleroderma areolatum
authority: "Ehrenb."
family: Sclerodermataceae
order: Boletales
synonyms: [Scleroderma lycoperdoides]
commonNames:
  en: [Leopard Earthball]
  fr: [Scléroderme aréolé]
  it: []
  de: [Leopardenfell-Hartbovist, Leoparden-Hartbovist, Dünnschaliger Hartbovist]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 750
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Poisonous like the other earthballs: nausea and vomiting come on quickly, sometimes with dizziness."
  fr: "Toxique comme les autres sclérodermes : nausées et vomissements surviennent vite, parfois avec des vertiges."
description:
  en: >-
    A small earthball, 1 to 4 cm across, whose thin yellowish skin is dotted with dark brown scales, each in a pale ring like a leopard’s spot. The stem is very short and ends in white cords. The firm interior quickly darkens from cream to purple-brown, then becomes olive-brown powder. It grows in groups on damp, bare soil under broadleaved trees, in woods and parks, in summer and autumn.
  fr: >-
    Petit scléroderme de 1 à 4 cm, dont la mince enveloppe jaunâtre est ponctuée d’écailles brun sombre, chacune cernée d’une aréole claire, en peau de léopard. Le pied, très court, se termine par des cordons blancs. La gléba ferme passe vite du crème au brun violacé, puis se réduit en poudre brun olive. Il vient en groupes sur la terre nue et fraîche, sous les feuillus des bois et des parcs.
summary:
  en: ["Small ball with dark, pale-ringed scales", "Thin skin and very short stem", "Dark inside"]
  fr: ["Petite boule à écailles sombres aréolées", "Enveloppe mince et pied très court", "Intérieur sombre"]
lookAlikes:
  - id: scleroderma-verrucosum
    distinguishingFeature:
      en: "A larger ball on a long, furrowed stem, with irregular scales."
      fr: "Une boule plus grosse sur un long pied sillonné, à écailles irrégulières."
    reverseFeature:
      en: "Almost no stem, and small scales each in a pale ring."
      fr: "Un pied presque nul et de petites écailles aréolées."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "A soft white pear with warts that rub off."
      fr: "Une poire blanche et molle, à verrues caduques."
    reverseFeature:
      en: "A firm yellowish ball with fixed dark scales, soon dark inside."
      fr: "Une boule ferme, jaunâtre, à écailles sombres adhérentes, vite sombre dedans."
    isExpertOnly: true
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [oak, beech, birch, hornbeam, poplar, chestnut, other-broadleaf]
  flesh-color: [gray, purple, brown, white]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 2.8, width: 3.4, colors: ['#d6c492', '#c4a86c'], ornament: scales, ornamentColor: '#5e4028', skinThickness: 0.1, matureColor: '#5c5034', flesh: { color: '#3e3238', veinColor: '#948a8c' } }
