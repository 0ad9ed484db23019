id: gyromitra-esculenta
edition: full
sciName: Gyromitra esculenta
authority: "(Pers.) Fr."
family: Discinaceae
order: Pezizales
synonyms: []
commonNames:
  en: [False Morel]
  fr: [Fausse morille, Gyromitre commun, Cervelot]
  it: []
  de: [Frühjahrslorchel, Frühjahrs-Giftlorchel]
  es: [Falsa colmenilla]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 135
fruitingMonths: [3, 4, 5, 6]
edibility: deadly
edibilityNote:
  en: "Contains gyromitrin: vomiting begins after 6 to 12 hours or more, and liver failure and seizures can follow. It has killed, and neither drying nor boiling reliably removes the poison."
  fr: "Contient de la gyromitrine : les vomissements débutent après 6 à 12 heures ou plus, suivis parfois d’atteinte du foie et de convulsions. Il a tué, et ni le séchage ni l’ébullition n’éliminent sûrement le poison."
description:
  en: >-
    The red-brown to dark chestnut head, 4 to 12 cm across, is folded into rounded lobes like a brain, with no true pits. It sits on a short, whitish, furrowed stem. A cut shows several irregular chambers and thin, waxy, brittle flesh with a pleasant smell. It grows in spring on sandy, acid soil under pines, in clearings and on wood debris, mostly in the mountains and the north.
  fr: >-
    La tête, brun-rouge à marron sombre, de 4 à 12 cm, est plissée en lobes arrondis comme une cervelle, sans vraies alvéoles. Elle repose sur un pied court, blanchâtre et sillonné. La coupe montre plusieurs cavités irrégulières et une chair mince, cireuse, cassante, d’odeur agréable. Il pousse au printemps sur sol sablonneux acide, sous les pins, dans les coupes et sur les débris de bois, surtout en montagne.
summary:
  en: ["Red-brown head folded like a brain", "Several chambers when cut", "Under pines in spring"]
  fr: ["Tête brun-rouge plissée en cervelle", "Plusieurs cavités à la coupe", "Sous les pins au printemps"]
lookAlikes:
  - id: morchella-esculenta
    distinguishingFeature:
      en: "A honeycomb of true pits, and one single cavity from top to base."
      fr: "De vraies alvéoles et une cavité unique du sommet à la base."
    reverseFeature:
      en: "Rounded, brain-like folds and a chambered interior."
      fr: "Des plis arrondis en cervelle et un intérieur cloisonné."
  - id: morchella-elata
    distinguishingFeature:
      en: "A conical head with pits between upright ribs, and a single cavity."
      fr: "Une tête conique, alvéolée entre des côtes verticales, et une cavité unique."
    reverseFeature:
      en: "An irregular red-brown head with winding folds and no pits."
      fr: "Une tête brun-rouge irrégulière, à plis sinueux, sans alvéoles."
  - id: gyromitra-gigas
    distinguishingFeature:
      en: "A paler, ochre head on a massive, very short stem."
      fr: "Une tête plus pâle, ochracée, sur un pied massif et très court."
    reverseFeature:
      en: "A tightly folded, red-brown head on a narrower stem."
      fr: "Une tête brun-rouge, à plis serrés, sur un pied plus étroit."
  - id: morchella-semilibera
    distinguishingFeature:
      en: "A small, pitted cone, free in its lower half, on a long stem."
      fr: "Un petit cône alvéolé, libre dans sa moitié inférieure, sur un long pied."
    reverseFeature:
      en: "A large head folded like a brain, with no pits, on a short stem."
      fr: "Une grosse tête plissée en cervelle, sans alvéoles, sur un pied court."
traits:
  hymenophore: [smooth, pitted]
  cap-color: [dark-brown, red, light-brown, orange, purple, black]
  host-tree: [pine, spruce, birch]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil, wood, burnt]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [brain, saddle, knob]
  head-attachment: [lower-edge, halfway, top-only]
morphology: { form: lobed-head, shape: brain, height: 6, width: 8, color: '#6d3820', stipe: { length: 3, width: 2.6, color: '#e6d8c4' }, interior: chambered, flesh: { color: '#eadfce' } }
