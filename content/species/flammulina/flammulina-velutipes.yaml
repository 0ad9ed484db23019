id: flammulina-velutipes
edition: full
sciName: Flammulina velutipes
authority: "(Curtis) Singer"
family: Physalacriaceae
order: Agaricales
synonyms: [Collybia velutipes, Myxocollybia velutipes, Pleurotus velutipes]
commonNames:
  en: [Velvet Shank]
  fr: [Collybie à pied velouté]
  it: []
  de: [Gewöhnlicher Samtfußrübling, Gemeiner Samtfußrübling, Winterrübling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 703
fruitingMonths: [1,2,3,10,11,12]
edibility: edible
edibilityNote:
  en: "The caps are eaten well cooked, without the tough stems. The deadly Funeral Bell can share the same log: check every stem and the white spore print."
  fr: "Les chapeaux se mangent bien cuits, sans les pieds coriaces. La galère marginée, mortelle, peut pousser sur le même tronc : vérifiez chaque pied et la sporée blanche."
description:
  en: >-
    A winter mushroom that survives freezing, tufted on dead willow, elm, ash, poplar and other broadleaf wood. The cap, 2 to 8 cm wide, is honey yellow to orange-brown and slimy when wet. Gills are white to pale yellow and the spore print is white. The tough stem never has a ring; yellow at the top, it becomes velvety and blackish brown from the base upwards.
  fr: >-
    Champignon d’hiver qui résiste au gel, en touffes sur le bois mort des saules, ormes, frênes, peupliers et autres feuillus. Chapeau de 2 à 8 cm, jaune miel à roux orangé, visqueux par temps humide. Lames blanches à jaune pâle, sporée blanche. Le pied, tenace et toujours sans anneau, jaune au sommet, se couvre depuis la base d’un velours brun noirâtre.
summary:
  en: ["Slimy orange cap", "Dark, velvety stem with no ring", "Tufts on wood in winter"]
  fr: ["Chapeau orangé visqueux", "Pied sombre et velouté, sans anneau", "En touffes sur le bois en hiver"]
traits:
  hymenophore: [gills]
  cap-color: [orange, yellow, light-brown]
  host-tree: [other-broadleaf, poplar, oak, beech, hornbeam, chestnut, birch, alder]
  flesh-color-change: [none]
  flesh-color: [white, yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, black, yellow]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow, solid]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [white, yellow]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [velvety]
  smell: [mild, fruity]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#b8641e','#dc9430','#e8bc5c'], features: [viscid] }
  hymenophore: { color: '#eedfb0', attachment: notched, spacing: medium }
  stipe: { height: 5.5, width: 0.6, colors: ['#dcb85c','#6a3e1e','#2e2018'], features: [velvety] }
  flesh: { color: '#efe2b8' }
