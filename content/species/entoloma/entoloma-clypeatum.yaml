id: entoloma-clypeatum
edition: full
sciName: Entoloma clypeatum
authority: "(L.) P. Kumm."
family: Entolomataceae
order: Agaricales
synonyms: [Agaricus clypeatus, Rhodophyllus clypeatus]
commonNames:
  en: [Shield Pinkgill]
  fr: [Entolome en bouclier, Mousseron noir]
  it: []
  de: [Schild-Rötling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 247
fruitingMonths: [4, 5, 6]
edibility: unknown
edibilityNote:
  en: "Traditionally eaten well cooked, but only one list consulted allows it. It is harmful raw or undercooked, and only an expert can separate it from poisonous pinkgills. Do not eat."
  fr: "Traditionnellement consommé bien cuit, il n’est admis que par une des listes consultées. Il est toxique cru ou peu cuit, et seul un expert le sépare des entolomes toxiques. Ne pas consommer."
description:
  en: "In spring, groups of this fleshy pinkgill push up under hawthorn, blackthorn, plum and apple trees. The grey-brown cap, 4 to 10 cm across, has a boss like that of a shield and dries paler and streaky. The notched gills go from greyish white to pink. Its solid, fibrous stem is dirty white, and the firm flesh smells of fresh flour."
  fr: "Au printemps, cet entolome charnu sort en groupes sous les aubépines, prunelliers, pruniers et pommiers. Le chapeau gris-brun, de 4 à 10 cm, bossu comme un bouclier, pâlit et se raye en séchant. Les lames échancrées passent du blanc grisâtre au rose. Pied plein, fibreux, blanc sale ; chair ferme, à odeur de farine fraîche."
summary:
  en: ["In spring under hawthorn or fruit trees", "Grey-brown bossed cap", "Pink gills and a floury smell"]
  fr: ["Au printemps sous aubépines ou fruitiers", "Chapeau gris-brun mamelonné", "Lames roses et odeur de farine"]
lookAlikes:
  - id: inosperma-erubescens
    distinguishingFeature:
      en: "A fibrous cap that splits and reddens, with no floury smell."
      fr: "Un chapeau fibreux, fendillé et rougissant, sans odeur de farine."
    reverseFeature:
      en: "Pink gills, a floury smell and no reddening."
      fr: "Des lames roses, une odeur de farine, sans rougissement."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [light-brown, gray, dark-brown]
  host-tree: [other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, fibrous, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [pink, white, gray]
  gill-spacing: [distant, crowded]
  cap-shape: [umbonate, convex, bell]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mealy]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7.5, colors: ['#6c5c48', '#887860', '#a09480'], features: [hygrophanous, wavy], fibrils: '#64543f' }
  hymenophore: { color: '#d4ac9c', attachment: notched, youngColor: '#dcd6ca' }
  stipe: { height: 7, width: 1.4, colors: ['#e8e4d8', '#d4ccbc'], fibrils: '#b8ae9c' }
