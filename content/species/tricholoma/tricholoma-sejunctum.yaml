id: tricholoma-sejunctum
edition: full
sciName: Tricholoma sejunctum
authority: "(Sowerby) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Deceiving Knight]
  fr: ["Tricholome disjoint"]
  it: []
  de: [Grüngelber Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 932
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Often bitter and may cause nausea. Above all, it looks dangerously like the Death Cap."
  fr: "Souvent amer, il peut causer des nausées. Surtout, il ressemble dangereusement à l’amanite phalloïde."
description:
  en: >-
    The greenish-yellow cap, 4 to 10 cm wide, is slightly sticky and streaked with dark brown fibres radiating from a low boss. Its broad, deeply notched gills are white, sometimes yellowing near the edge of the cap. The white stem, flushed yellow with age, has neither ring nor volva. It smells of flour and grows under oak, beech and hornbeam, with close relatives under conifers.
  fr: >-
    Chapeau de 4 à 10 cm, jaune verdâtre, un peu visqueux, vergeté de fibrilles brun sombre rayonnant d’un mamelon bas. Lames larges, profondément échancrées, blanches, parfois jaunissantes vers la marge. Le pied, blanc puis lavé de jaune, n’a ni anneau ni volve. Odeur de farine. Sous chênes, hêtres et charmes ; des espèces très voisines viennent sous conifères.
summary:
  en: ["Greenish-yellow cap with dark streaks", "White, deeply notched gills", "Mealy smell, no ring or volva"]
  fr: ["Chapeau jaune verdâtre vergeté de sombre", "Lames blanches très échancrées", "Odeur de farine, ni anneau ni volve"]
lookAlikes:
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "A slate-grey cap with little or no yellow."
      fr: "Un chapeau gris ardoise, peu ou pas jaune."
    reverseFeature:
      en: "A mainly yellow-green cap."
      fr: "Un chapeau à dominante jaune-vert."
traits:
  hymenophore: [gills]
  cap-color: [yellow, olive, light-brown]
  host-tree: [oak, beech, hornbeam, chestnut, pine, spruce]
  cap-surface: [fibrous, viscid]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white, yellow]
  gill-spacing: [distant, crowded]
  smell: [mealy]
  stipe-color: [white, yellow]
  stipe-shape: [cylindrical, swollen, rooting]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [umbonate, convex]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 7.5, colors: ['#6c6234','#aaa044','#cdc468'], fibrils: '#54482a', features: [viscid] }
  hymenophore: { color: '#eeead6', attachment: notched }
  stipe: { height: 7, width: 1.6, colors: ['#eeebde','#e8e2bc'] }
