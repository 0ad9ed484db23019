id: verpa-bohemica
edition: full
sciName: Verpa bohemica
authority: "(Krombh.) J. Schröt."
family: Morchellaceae
order: Pezizales
synonyms: [Ptychoverpa bohemica, Morchella gigaspora, Verpa bispora]
commonNames:
  en: [Early false morel, Wrinkled thimble morel, Wrinkled thimble-cap morel]
  fr: ["Verpe de Bohême"]
  it: []
  de: [Böhmische Verpel, Runzel-Verpel]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 83
fruitingMonths: [3, 4, 5]
edibility: toxic
edibilityNote:
  en: "Eaten in some regions, but it can cause stomach upsets and loss of coordination within hours, even after cooking."
  fr: "Consommée dans certaines régions, elle peut pourtant causer en quelques heures troubles digestifs et perte de coordination, même cuite."
description:
  en: >-
    The yellow-brown, bell-shaped cap, 2 to 5 cm tall, is covered in winding lengthwise wrinkles rather than true pits. It is attached only at the very top and hangs free around the stem. The long, cream stem has faint scurfy bands and is stuffed with cottony pith when young. It appears early in spring in damp woods with poplar, ash and hazel.
  fr: >-
    Le chapeau brun-jaune, en cloche, haut de 2 à 5 cm, est couvert de rides longitudinales sinueuses plutôt que de vraies alvéoles. Fixé par le seul sommet, il pend librement autour du pied. Celui-ci, long et crème, faiblement chiné, est farci d’une moelle cotonneuse dans la jeunesse. Elle paraît tôt au printemps dans les bois frais à peupliers, frênes et noisetiers.
summary:
  en: ["Wrinkled bell attached only at the top", "Long stem with cottony pith", "In damp woods in spring"]
  fr: ["Cloche ridée, fixée par le seul sommet", "Long pied à moelle cotonneuse", "Bois frais au printemps"]
lookAlikes:
  - id: morchella-semilibera
    distinguishingFeature:
      en: "True pits, a head joined to the stem halfway up, and an empty stem."
      fr: "De vraies alvéoles, une tête soudée au pied à mi-hauteur et un pied vide."
    reverseFeature:
      en: "A wrinkled cap fixed only at the top, and cottony pith."
      fr: "Un chapeau ridé, fixé au seul sommet, et une moelle cotonneuse."
  - id: verpa-conica
    distinguishingFeature:
      en: "A smooth or barely puckered cap."
      fr: "Un chapeau lisse ou à peine chiffonné."
    reverseFeature:
      en: "A cap with deep lengthwise wrinkles."
      fr: "Un chapeau à profondes rides longitudinales."
  - id: morchella-esculenta
    distinguishingFeature:
      en: "A pitted head fused to the stem along its lower edge."
      fr: "Une tête alvéolée, soudée au pied par son bord inférieur."
    reverseFeature:
      en: "A wrinkled bell that hangs free of the stem."
      fr: "Une cloche ridée, libre autour du pied."
  - id: morchella-elata
    distinguishingFeature:
      en: "A dark, pitted cone that forms one cavity with the stem."
      fr: "Un cône sombre, alvéolé, formant une seule cavité avec le pied."
    reverseFeature:
      en: "A free, wrinkled bell on a pith-filled stem."
      fr: "Une cloche ridée et libre, sur un pied farci de moelle."
traits:
  hymenophore: [pitted, smooth]
  cap-color: [light-brown, yellow, dark-brown]
  host-tree: [poplar, other-broadleaf, hornbeam, alder]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [thimble, brain, honeycomb]
  head-attachment: [top-only]
morphology: { form: lobed-head, shape: thimble, height: 3.6, width: 3, color: '#9d7338', wrinkles: 1, stipe: { length: 8, width: 1.7, color: '#ecdfbe' }, interior: cottony, flesh: { color: '#eee5cc' } }
