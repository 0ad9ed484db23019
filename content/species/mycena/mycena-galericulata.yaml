id: mycena-galericulata
edition: full
sciName: Mycena galericulata
authority: "(Scop.) Gray"
family: Mycenaceae
order: Agaricales
synonyms: [Mycena rugulosiceps]
commonNames:
  en: ["Common Bonnet"]
  fr: [Mycène casquée, Mycène en casque]
  it: []
  de: [Rosablättriger Helmling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 4125
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Tough and of no culinary value."
  fr: "Coriace et sans valeur culinaire."
description:
  en: >-
    The commonest large bonnet on wood. Its grey-brown to beige cap, 2 to 6 cm wide, spreads around a broad boss and is radially wrinkled. The broad gills are linked by cross-veins and turn from white to pale pink with age, though the spores are white. The smooth, polished stem is notably tough and often roots. It clusters on broadleaf stumps and logs, mainly in autumn, and smells faintly mealy.
  fr: >-
    La plus commune des grandes mycènes lignicoles. Chapeau de 2 à 6 cm, gris-brun à beige, ridé radialement, étalé autour d’un large mamelon. Les lames, larges et interveinées, passent du blanc au rose pâle, bien que la sporée soit blanche. Pied lisse, poli, très tenace, souvent radicant. Elle vient en touffes sur les souches et troncs de feuillus, surtout en automne ; faible odeur farineuse.
summary:
  en: ["Grey-brown cap with a broad boss", "Cross-veined gills turning pink", "Tough, smooth stem, on wood"]
  fr: ["Chapeau gris-brun à large mamelon", "Lames interveinées rosissantes", "Pied lisse et tenace, sur bois"]
lookAlikes:
  - id: mycena-inclinata
    distinguishingFeature:
      en: "A toothed cap edge and a stem grading from yellow to red-brown."
      fr: "Une marge dentelée et un pied passant du jaune au brun-roux."
    reverseFeature:
      en: "An even cap edge and a grey-brown stem."
      fr: "Une marge entière et un pied gris-brun."
  - id: mycena-polygramma
    distinguishingFeature:
      en: "A silvery stem with lengthwise grooves."
      fr: "Un pied argenté, sillonné en long."
    reverseFeature:
      en: "A perfectly smooth stem."
      fr: "Un pied parfaitement lisse."
  - id: mycena-maculata
    distinguishingFeature:
      en: "Red-brown stains on ageing gills and cap."
      fr: "Des taches brun-rouge sur les lames et le chapeau âgés."
    reverseFeature:
      en: "Gills turning evenly pale pink."
      fr: "Des lames uniformément rose pâle avec l’âge."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, gray, white, dark-brown]
  host-tree: [oak, beech, hornbeam, chestnut, birch, other-broadleaf, alder, poplar, spruce]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [hollow]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [white, pink, gray]
  gill-attachment: [attached]
  gill-spacing: [distant]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mealy, mild, radish]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#86725a','#ac9c84','#ccc0ac'], features: [striate] }
  hymenophore: { color: '#e8dcd6', attachment: adnate, spacing: distant }
  stipe: { height: 8, width: 0.4, colors: ['#d4ccbe','#988670'] }
