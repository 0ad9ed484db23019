id: rickenella-swartzii
edition: full
sciName: Rickenella swartzii
authority: "(Fr.) Kuyper"
family: Repetobasidiaceae
order: Hymenochaetales
synonyms: [Omphalia swartzii, Omphalina swartzii, Omphalina setipes, Rickenella setipes]
commonNames:
  en: [Collared Mosscap]
  fr: [Omphale de Swartz]
  it: []
  de: [Blaustieliger Heftelnabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 568
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A minute moss dweller with nothing on it to eat."
  fr: "Infime hôte des mousses, elle n’offre rien à manger."
description:
  en: >-
    A dark, violet-brown eye marks the centre of the lined, greyish-cream cap, which is 0.5 to 1.5 cm wide and flat or dimpled. The whitish gills run well down a very slender stem that is smoky violet at the top and pale honey below. It grows scattered in damp moss, in lawns, marshes and woodland clearings, from spring to autumn, often beside the Orange Mosscap.
  fr: >-
    Un œil brun violacé sombre marque le centre du chapeau, crème grisâtre, strié, plan ou ombiliqué, de 0,5 à 1,5 cm. Les lames, blanchâtres, sont longuement décurrentes sur un pied très grêle, violet fumé au sommet, miel pâle plus bas. Éparse dans la mousse humide des pelouses, des marais et des clairières, du printemps à l’automne, souvent avec l’omphale épingle.
summary:
  en: ["Tiny pale cap with a dark eye", "Violet stem top", "Decurrent gills, in moss"]
  fr: ["Minuscule chapeau pâle à œil sombre", "Sommet du pied violacé", "Lames décurrentes, dans la mousse"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white, dark-brown, purple]
  host-tree: [grassland, alder, other-broadleaf, birch, spruce, beech]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white]
  gill-spacing: [distant]
  smell: [mild]
  stipe-color: [brown, purple, yellow, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-attachment: [decurrent]
  cap-shape: [funnel, convex]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbilicate, diameter: 1, colors: ['#a08c7c','#d8cab4'], disc: '#48343c', features: [striate] }
  hymenophore: { color: '#eee9dc', attachment: decurrent, spacing: distant }
  stipe: { height: 3.2, width: 0.11, colors: ['#54445c','#c4ac88','#d8c49c'] }
