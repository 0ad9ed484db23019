id: calocybe-carnea
edition: full
sciName: Calocybe carnea
authority: "(Bull.) Donk"
family: Lyophyllaceae
order: Agaricales
synonyms: [Rugosomyces carneus, Lyophyllum carneum, Tricholoma carneum]
commonNames:
  en: [Pink Domecap]
  fr: [Calocybe couleur chair, Collybie carnée]
  it: []
  de: [Fleischrötlicher Schönkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 319
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Called edible by a single source, which is too few to recommend so small a mushroom. Do not eat."
  fr: "Dit comestible par une seule source, trop peu pour recommander un si petit champignon. Ne pas consommer."
description:
  en: "A smooth, matt, flesh-pink cap of 1.5 to 4 cm stands out against crowded, pure white gills. The short, fibrous stem is pink like the cap and has no ring. The white flesh has little smell. It grows singly or in small groups in lawns, meadows and grassy clearings from summer to autumn, often half hidden in the turf."
  fr: "Un chapeau lisse et mat, rose chair, de 1,5 à 4 cm, tranche sur des lames serrées d’un blanc pur. Le pied court et fibreux, rose comme le chapeau, n’a pas d’anneau. La chair blanche est peu odorante. Il pousse isolé ou en petits groupes dans les pelouses, les prés et les clairières herbeuses, de l’été à l’automne, souvent à demi caché."
summary:
  en: ["Flesh-pink cap and stem", "Crowded white gills", "In grass"]
  fr: ["Chapeau et pied rose chair", "Lames blanches serrées", "Dans l’herbe"]
lookAlikes:
  - id: mycena-pura
    distinguishingFeature:
      en: "A lined cap, wider-spaced gills and a radish smell."
      fr: "Un chapeau strié, des lames plus espacées et une odeur de radis."
    reverseFeature:
      en: "An opaque cap and crowded white gills."
      fr: "Un chapeau opaque et des lames blanches serrées."
  - id: laccaria-laccata
    distinguishingFeature:
      en: "Thick, widely spaced pink gills."
      fr: "Des lames roses, épaisses et espacées."
    reverseFeature:
      en: "Thin, crowded white gills."
      fr: "Des lames blanches, minces et serrées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [pink]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-color: [red]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, mealy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3, colors: ['#cc9088', '#d8a49c', '#e0b8b0'] }
  hymenophore: { color: '#f2eee6', attachment: notched, spacing: crowded }
  stipe: { height: 3.5, width: 0.5, colors: ['#dcb0a8', '#d0a098'] }
