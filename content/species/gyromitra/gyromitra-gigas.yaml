id: gyromitra-gigas
edition: full
sciName: Gyromitra gigas
authority: "(Krombh.) Cooke"
family: Discinaceae
order: Pezizales
synonyms: [Discina gigas, Maublancomyces gigas, Neogyromitra gigas]
commonNames:
  en: ["Giant False Morel"]
  fr: ["Fausse morille géante", "Gyromitre géant", "Cerveau de veau"]
  it: []
  de: [Riesen-Lorchel]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 75
fruitingMonths: [3, 4, 5, 6]
edibility: deadly
edibilityNote:
  en: "A close relative of the deadly false morel, to be treated as equally dangerous: gyromitrin poisoning starts after 6 hours or more and attacks the liver and nerves."
  fr: "Proche parent du gyromitre commun, mortel, et à tenir pour aussi dangereux : l’intoxication par la gyromitrine débute après 6 heures ou plus et touche le foie et le système nerveux."
description:
  en: >-
    A bulky false morel with an ochre to yellow-brown head, 6 to 15 cm or more across, thrown into broad, coarse folds. The whitish stem is very short, thick and ribbed, and often hidden by the head. Inside, the waxy, brittle flesh forms a maze of chambers. It appears soon after the snow melts, beside rotten stumps and logs, mainly in mountain spruce woods.
  fr: >-
    Gyromitre volumineux, à tête ocre à brun-jaune de 6 à 15 cm ou plus, formée de plis larges et grossiers. Le pied blanchâtre, très court, épais et côtelé, est souvent masqué par la tête. À l’intérieur, la chair cireuse et cassante dessine un dédale de cavités. Il paraît peu après la fonte des neiges, près des souches et des troncs pourris, surtout dans les pessières de montagne.
summary:
  en: ["Large ochre head with coarse folds", "Massive, very short stem", "Chambered inside"]
  fr: ["Grosse tête ocre à plis grossiers", "Pied massif, très court", "Intérieur cloisonné"]
lookAlikes:
  - id: morchella-esculenta
    distinguishingFeature:
      en: "Deep pits with sharp walls, and a single cavity."
      fr: "Des alvéoles profondes à cloisons nettes et une cavité unique."
    reverseFeature:
      en: "Broad, rounded folds and many chambers."
      fr: "De larges plis arrondis et de nombreuses cavités."
  - id: morchella-elata
    distinguishingFeature:
      en: "A dark, conical, pitted head, hollow in one piece."
      fr: "Une tête sombre, conique, alvéolée, creuse d’un seul tenant."
    reverseFeature:
      en: "A shapeless, folded ochre head, chambered inside."
      fr: "Une tête ocre informe, plissée, cloisonnée dedans."
  - id: morchella-semilibera
    distinguishingFeature:
      en: "A small, pitted cone on a long, hollow stem."
      fr: "Un petit cône alvéolé sur un long pied creux."
    reverseFeature:
      en: "A bulky, folded head on a very short, chambered stem."
      fr: "Une grosse tête plissée sur un pied très court, cloisonné."
traits:
  hymenophore: [smooth, pitted]
  cap-color: [light-brown, yellow, dark-brown, red]
  host-tree: [spruce, birch, pine, poplar, beech, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [brain, saddle]
  head-attachment: [lower-edge, halfway, top-only]
morphology: { form: lobed-head, shape: brain, height: 8, width: 11, color: '#a87a40', stipe: { length: 2.5, width: 5, color: '#e8dfca', isRibbed: true }, interior: chambered, flesh: { color: '#eadfce' } }
