id: morchella-elata
edition: full
sciName: Morchella elata
authority: "Fr."
family: Morchellaceae
order: Pezizales
synonyms: [Morchella costata]
commonNames:
  en: ["Black Morel"]
  fr: [Morille élevée, Morille conique]
  it: []
  de: [Spitzmorchel]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 72
fruitingMonths: [3, 4, 5]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Highly prized, but poisonous unless thoroughly cooked, for at least 20 minutes. Dry it first if you can, and keep portions modest, as large meals of fresh ones can disturb balance and vision."
  fr: "Très recherchée, mais toxique sans une cuisson complète, d’au moins 20 minutes. Séchez-la de préférence et limitez les portions : un repas copieux de morilles fraîches peut troubler l’équilibre et la vue."
description:
  en: >-
    The conical head, 3 to 10 cm tall, is brown to olive-grey, with long, blackening ribs linked by cross-ribs like a ladder. A narrow groove separates it from the whitish, granular stem. The inside is a single cavity. It grows in spring under mountain conifers, on burnt ground and on bark mulch. The name covers several black morels that only DNA separates reliably.
  fr: >-
    La tête conique, haute de 3 à 10 cm, brune à gris olivâtre, porte de longues côtes noircissantes reliées par des traverses, en échelle. Une étroite vallécule la sépare du pied blanchâtre et granuleux. L’intérieur forme une seule cavité. Elle pousse au printemps sous les conifères de montagne, sur les brûlis et les paillis d’écorce. Ce nom couvre plusieurs morilles noires que seul l’ADN sépare sûrement.
summary:
  en: ["Dark, conical, pitted head", "Ribs in vertical rows", "Hollow in one piece"]
  fr: ["Tête alvéolée, sombre et conique", "Côtes alignées verticalement", "Creuse d’un seul tenant"]
traits:
  hymenophore: [pitted]
  cap-color: [dark-brown, gray, black, light-brown, olive]
  host-tree: [spruce, pine, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil, burnt]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [honeycomb]
  head-attachment: [lower-edge]
morphology: { form: lobed-head, shape: conical-morel, height: 7, width: 4, color: '#9c8058', ridgeColor: '#332a24', stipe: { length: 4, width: 2.2, color: '#e6d9bc' }, interior: hollow, flesh: { color: '#eae0c8' } }
