id: catathelasma-imperiale
edition: full
sciName: Catathelasma imperiale
authority: "(Quél.) Singer"
family: Tricholomataceae
order: Agaricales
synonyms: [Armillaria imperialis, Biannularia imperialis, Clitocybe imperialis, Armillaria nobilis]
commonNames:
  en: [Imperial Mushroom]
  fr: ["Armillaire impériale"]
  it: []
  de: [Wurzel-Möhrling, Doppelring-Möhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 119
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, though very firm. It is rare and declining, and should be left where it grows."
  fr: "Comestible cuit, quoique très ferme. Rare et en régression, il doit être laissé en place."
description:
  en: >-
    A massive, hard-fleshed mushroom with a brown cap of 10 to 20 cm, long inrolled and often patched with veil. The narrow, crowded cream gills run down a thick stem that tapers to a point deep in the soil and carries two rings, one above the other. It smells strongly of flour or cucumber. It grows with spruce and fir on limestone in the mountains.
  fr: >-
    Champignon massif à chair dure, dont le chapeau brun de 10 à 20 cm, longtemps enroulé, porte souvent des plaques de voile. Lames crème, étroites et serrées, décurrentes sur un gros pied qui s’enfonce en pointe dans le sol et porte deux anneaux superposés. Forte odeur de farine ou de concombre. En montagne, sous épicéas et sapins, sur calcaire.
summary:
  en: ["Massive brown cap", "Double ring on a pointed stem", "Decurrent gills and a mealy smell"]
  fr: ["Chapeau brun massif", "Double anneau sur un pied en pointe", "Lames décurrentes et odeur de farine"]
lookAlikes:
  - id: tricholoma-pessundatum
    distinguishingFeature:
      en: "A slimy cap, notched gills and no ring."
      fr: "Un chapeau visqueux, des lames échancrées et pas d’anneau."
    reverseFeature:
      en: "Decurrent gills and a double ring."
      fr: "Des lames décurrentes et un double anneau."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown]
  host-tree: [spruce, pine]
  cap-surface: [dry, warty, cracked]
  cap-diameter: [over-12, 6-to-12]
  gill-color: [white, yellow]
  gill-spacing: [crowded]
  smell: [mealy]
  stipe-color: [white, brown]
  stipe-shape: [rooting, swollen]
  stipe-interior: [solid]
  gill-attachment: [decurrent]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [present]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 15, colors: ['#80593a','#9c7650','#b89a74'], patches: '#cdbb9c', features: [inrolled] }
  hymenophore: { color: '#e8dcbc', attachment: decurrent, spacing: crowded }
  stipe: { height: 10, width: 4.5, colors: ['#ebe2cc','#cdb48c'], shape: tapering, ring: double }
