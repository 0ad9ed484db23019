id: scleroderma-verrucosum
edition: full
sciName: Scleroderma verrucosum
authority: "(Bull.) Pers."
family: Sclerodermataceae
order: Boletales
synonyms: []
commonNames:
  en: [Scaly Earthball]
  fr: [Scléroderme verruqueux, Vesse de loup à verrues]
  it: []
  de: [Braunwarziger Hartbovist, Braunwarziger Kartoffelbovist]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 972
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes a rapid stomach upset, sometimes with dizziness and a fall in blood pressure."
  fr: "Cause des troubles digestifs rapides, parfois avec vertiges et chute de tension."
description:
  en: >-
    The brownish ball, 3 to 7 cm across, is covered with small, irregular darker scales and stands on a thick, furrowed false stem that is often buried. Its skin is thin and tears open at the top. The firm interior is briefly whitish, then purple-black and finally a grey-brown powder. It grows in summer and autumn under oak, beech and lime, on rich or sandy soil.
  fr: >-
    La boule brunâtre, de 3 à 7 cm, couverte de petites écailles irrégulières plus sombres, est portée par un faux pied épais et sillonné, souvent enterré. Son enveloppe mince se déchire au sommet. La gléba ferme, brièvement blanchâtre, devient noir violacé puis se réduit en poudre brun-gris. Il pousse en été et en automne sous chênes, hêtres et tilleuls, sur sol riche ou sablonneux.
summary:
  en: ["Brown ball with small scales", "Long, furrowed, rooting base", "Firm, dark interior"]
  fr: ["Boule brune à petites écailles", "Longue base sillonnée et radicante", "Intérieur ferme et sombre"]
lookAlikes:
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "A smooth, spongy base and soft white flesh when young."
      fr: "Une base lisse et spongieuse, une chair blanche et molle à l’état jeune."
    reverseFeature:
      en: "A hard, furrowed, rooting base and firm flesh that soon blackens."
      fr: "Une base dure, sillonnée et radicante, une chair ferme vite noire."
    isExpertOnly: true
  - id: langermannia-gigantea
    distinguishingFeature:
      en: "A smooth, white, stemless ball, soft and white inside and usually far larger."
      fr: "Une boule blanche, lisse et sans pied, tendre et blanche dedans, d’ordinaire bien plus grosse."
    reverseFeature:
      en: "A small, scaly brown ball on a rooting base, soon dark inside."
      fr: "Une petite boule brune écailleuse, à base radicante, vite sombre dedans."
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf]
  flesh-color: [gray, purple, brown, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: pear, height: 7, width: 5, colors: ['#d2c298', '#b4925e', '#a07c4c'], ornament: scales, ornamentColor: '#6c4c2e', skinThickness: 0.1, matureColor: '#5c503e', flesh: { color: '#382e34', veinColor: '#8d8490' } }
