id: verpa-conica
edition: full
sciName: Verpa conica
authority: "(O.F. Müll.) Sw."
family: Morchellaceae
order: Pezizales
synonyms: [Verpa digitaliformis, Verpa helvelloides]
commonNames:
  en: ["Thimble Morel", "Bell morel"]
  fr: [Verpe conique]
  it: []
  de: [Glockenverpel, Fingerhut-Verpel]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 263
fruitingMonths: [3, 4, 5]
edibility: unknown
edibilityNote:
  en: "Eaten well cooked in some regions, but the lists disagree, it is harmful raw and it resembles the poisonous Verpa bohemica. Do not eat it."
  fr: "Consommée bien cuite dans certaines régions, mais les listes divergent ; elle est toxique crue et ressemble à la verpe de Bohême, toxique. Ne la consommez pas."
description:
  en: >-
    A smooth or slightly puckered, honey to olive-brown cap, 1.5 to 4 cm tall, sits on the stem like a thimble on a finger, attached only at the top. The cream stem, up to 12 cm long, has fine granular bands and a cottony pith. The flesh is thin and fragile. It grows in spring on chalky soil, especially under hawthorn and ash in scrub and hedges.
  fr: >-
    Le chapeau lisse ou un peu chiffonné, miel à brun olivâtre, haut de 1,5 à 4 cm, est posé sur le pied comme un dé sur un doigt, fixé par le seul sommet. Le pied crème, atteignant 12 cm, est finement zébré de granules et farci de moelle. Chair mince et fragile. Elle vient au printemps sur sol calcaire, surtout sous les aubépines et les frênes des haies et des fourrés.
summary:
  en: ["Smooth brown thimble, free of the stem", "Finely banded cream stem", "Under hawthorn in spring"]
  fr: ["Dé brun et lisse, libre autour du pied", "Pied crème finement zébré", "Sous les aubépines au printemps"]
lookAlikes:
  - id: morchella-semilibera
    distinguishingFeature:
      en: "A pitted head, joined to the stem halfway up."
      fr: "Une tête alvéolée, soudée au pied à mi-hauteur."
    reverseFeature:
      en: "A smooth thimble, attached only at the top."
      fr: "Un dé lisse, fixé par le seul sommet."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown, olive]
  host-tree: [other-broadleaf, poplar, hornbeam]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [lobed-head]
  head-pattern: [thimble, brain, knob]
  head-attachment: [top-only]
morphology: { form: lobed-head, shape: thimble, height: 2.5, width: 2.2, color: '#86622e', wrinkles: 0.15, stipe: { length: 7, width: 1.2, color: '#ecdfbe' }, interior: cottony, flesh: { color: '#eee5cc' } }
