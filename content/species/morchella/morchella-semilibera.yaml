id: morchella-semilibera
edition: full
sciName: Morchella semilibera
authority: "DC."
family: Morchellaceae
order: Pezizales
synonyms: [Mitrophora semilibera, Mitrophora gigas, Mitrophora hybrida, Mitrophora rimosipes, Morchella gigas, Morchella hybrida]
commonNames:
  en: [Semifree Morel]
  fr: [Morillon]
  it: []
  de: [Käppchen-Morchel, Halbfreie Morchel]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 257
fruitingMonths: [3, 4, 5]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Thinner and less fragrant than other morels, and like them poisonous raw: it needs long, thorough cooking. Dry it first if you can, and keep portions modest."
  fr: "Plus mince et moins parfumé que les autres morilles, et toxique cru comme elles : il exige une cuisson longue et complète. Séchez-le de préférence et limitez les portions."
description:
  en: >-
    A small, conical, brown head, 2 to 4 cm tall, with pits between dark vertical ribs, tops a long, cream, scurfy stem. The lower half of the head hangs free like a skirt. The stem is completely hollow, fragile and may reach 15 cm. It grows in spring in damp, rich woods and hedges, with ash and poplar, often along rivers.
  fr: >-
    Une petite tête conique et brune, haute de 2 à 4 cm, alvéolée entre des côtes verticales sombres, coiffe un long pied crème et furfuracé. La moitié inférieure de la tête est libre, en jupe. Le pied, entièrement creux et fragile, peut atteindre 15 cm. Il pousse au printemps dans les bois frais et riches et les haies, avec frênes et peupliers, souvent le long des rivières.
summary:
  en: ["Small pitted head on a long stem", "Lower half of the head hangs free", "Empty, hollow stem"]
  fr: ["Petite tête alvéolée sur un long pied", "Moitié inférieure de la tête libre", "Pied creux et vide"]
traits:
  hymenophore: [pitted]
  cap-color: [light-brown, dark-brown, olive]
  host-tree: [other-broadleaf, poplar, alder]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [honeycomb, thimble]
  head-attachment: [halfway]
morphology: { form: lobed-head, shape: half-free-morel, height: 3.2, width: 3.2, color: '#ab8c56', ridgeColor: '#4a3a2a', stipe: { length: 7.5, width: 1.7, color: '#ece0c2' }, interior: hollow, flesh: { color: '#eee5cc' } }
