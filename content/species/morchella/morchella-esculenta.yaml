id: morchella-esculenta
edition: full
sciName: Morchella esculenta
authority: "(L.) Pers."
family: Morchellaceae
order: Pezizales
synonyms: [Morchella rotunda]
commonNames:
  en: [Morel, Common Morel, Yellow Morel]
  fr: [Morille ronde, Morille commune, Morille blonde]
  it: ["Spugnola"]
  de: [Speisemorchel, Gelbe Speisemorchel, Rund-Morchel]
  es: [Cagarria, Colmenilla, Morilla común]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 414
fruitingMonths: [3, 4, 5]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Excellent, but poisonous raw or undercooked: cook it thoroughly, for at least 20 minutes. Dry it first if you can, and keep portions modest: even cooked, large helpings, especially of fresh ones, can cause dizziness and trembling."
  fr: "Excellente, mais toxique crue ou mal cuite : faites-la cuire à cœur, au moins 20 minutes. Séchez-la de préférence et limitez les portions : même cuite, en grande quantité et surtout fraîche, elle peut causer vertiges et tremblements."
description:
  en: >-
    The rounded to egg-shaped head, 4 to 12 cm tall, is honey yellow to grey-brown and pitted like a sponge, with irregular hollows that do not line up. Its edge joins the cream, granular stem directly. The whole fungus is hollow in one piece, with thin, waxy flesh. It grows in spring on chalky or alluvial soil, under ash and elm and in old orchards.
  fr: >-
    La tête, ronde à ovoïde, haute de 4 à 12 cm, blond miel à brun-gris, est creusée comme une éponge d’alvéoles irrégulières, non alignées. Son bord se soude directement au pied crème et granuleux. Tout le champignon est creux d’un seul tenant, à chair mince et cireuse. Elle pousse au printemps sur sol calcaire ou alluvial, sous les frênes et les ormes, et dans les vieux vergers.
summary:
  en: ["Honey-coloured head with irregular pits", "One cavity from top to base", "Under ash in spring"]
  fr: ["Tête blonde à alvéoles irrégulières", "Une seule cavité du sommet à la base", "Sous les frênes au printemps"]
lookAlikes:
  - id: morchella-elata
    distinguishingFeature:
      en: "A dark, conical head with pits in vertical rows."
      fr: "Une tête sombre et conique, à alvéoles alignées verticalement."
    reverseFeature:
      en: "A rounded, pale head with pits in no order."
      fr: "Une tête arrondie et claire, à alvéoles désordonnées."
traits:
  hymenophore: [pitted]
  cap-color: [light-brown, yellow, gray]
  host-tree: [other-broadleaf, poplar, grassland]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [honeycomb]
  head-attachment: [lower-edge]
morphology: { form: lobed-head, shape: round-morel, height: 7.5, width: 6, color: '#a8824a', ridgeColor: '#d8bd86', stipe: { length: 4.5, width: 2.8, color: '#ebdfc2' }, interior: hollow, flesh: { color: '#eee5cc' } }
