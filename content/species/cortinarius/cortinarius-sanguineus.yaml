id: cortinarius-sanguineus
edition: full
sciName: Cortinarius sanguineus
authority: "(Wulfen) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe sanguinea, Dermocybe punicea]
commonNames:
  en: [Bloodred Webcap]
  fr: [Cortinaire sanguin, Dermocybe sanguin]
  it: []
  de: [Blut-Hautkopf, Blutroter Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 613
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Its anthraquinone pigments are held to cause digestive poisoning. It is a dyer’s mushroom, never a food."
  fr: "Ses pigments anthraquinoniques sont tenus pour responsables de troubles digestifs. Champignon de teinturier, jamais de cuisine."
description:
  en: "Cap, gills, stem and flesh are all deep blood red. The dry, silky or minutely scaly cap measures only 2 to 5 cm, and the gills gain a rusty bloom as the spores ripen. The slim, often wavy stem bears a red cobweb veil and paler, orange-pink down at its foot. It grows in damp moss under spruce from late summer."
  fr: "Chapeau, lames, pied et chair sont d’un même rouge sang profond. Le chapeau sec, soyeux ou finement squamuleux, ne mesure que 2 à 5 cm, et les lames se poudrent de rouille à maturité. Le pied grêle, souvent flexueux, porte une cortine rouge et un feutrage basal rose orangé. Dans la mousse humide des pessières, dès la fin de l’été."
summary:
  en: ["Blood red all over, flesh included", "Small, dry, silky cap", "In moss under spruce"]
  fr: ["Entièrement rouge sang, chair comprise", "Petit chapeau sec et soyeux", "Dans la mousse sous épicéas"]
lookAlikes:
  - id: cortinarius-purpureus
    distinguishingFeature:
      en: "A browner cap and an ochre stem with red belts."
      fr: "Un chapeau plus brun et un pied ocre chiné de rouge."
    reverseFeature:
      en: "A uniformly blood-red stem and flesh."
      fr: "Un pied et une chair uniformément rouge sang."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [red, dark-brown]
  host-tree: [spruce, pine, beech, birch]
  flesh-color: [orange-red]
  cap-surface: [dry, fibrous, scaly]
  cap-diameter: [under-6]
  stipe-color: [red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [red, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.5, colors: ['#64161a', '#7e1c1e', '#902624'], fibrils: '#5c1418' }
  hymenophore: { color: '#7c1c1c', attachment: adnate }
  stipe: { height: 6, width: 0.5, colors: ['#842020', '#70181a'], mycelium: '#d08a60', ring: cortina }
  flesh: { color: '#922426' }
