id: panellus-serotinus
edition: full
sciName: Panellus serotinus
authority: "(Pers.) Kühner"
family: Mycenaceae
order: Agaricales
synonyms: [Sarcomyxa serotina, Hohenbuehelia serotina, Panus serotinus, Pleurotus serotinus]
commonNames:
  en: [Olive Oysterling]
  fr: [Panelle tardive, Pleurote tardif]
  it: []
  de: [Gelbstieliger Muschelseitling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 361
fruitingMonths: [1, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Eaten in some countries, but often bitter, and the German mycological society does not list it as a plain edible. Not recommended."
  fr: "Consommée dans certains pays, mais souvent amère, et la société mycologique allemande ne la classe pas parmi les comestibles sans réserve. Déconseillée."
description:
  en: >-
    This thick, shell-shaped fungus arrives with the first frosts. The cap, 4 to 12 cm wide, is olive green to yellow-brown, sometimes tinged violet, velvety at first and slimy in wet weather. The crowded, creamy yellow gills end abruptly at a stubby, yellow side stem speckled with brown. It forms overlapping tiers on dead beech, alder, birch and willow, often near water.
  fr: >-
    Ce champignon épais, en coquille, arrive avec les premières gelées. Chapeau de 4 à 12 cm, vert olive à brun-jaune, parfois nuancé de violet, d’abord velouté, visqueux par temps humide. Les lames, serrées, crème jaunâtre, s’arrêtent net sur un pied latéral trapu, jaune, moucheté de brun. Il s’étage sur les hêtres, aulnes, bouleaux et saules morts, souvent près de l’eau.
summary:
  en: ["Olive, slimy shell", "Stubby yellow stem with brown specks", "On dead wood in early winter"]
  fr: ["Coquille olive visqueuse", "Pied trapu jaune moucheté de brun", "Sur bois mort en début d’hiver"]
lookAlikes:
  - id: pleurotus-ostreatus
    distinguishingFeature:
      en: "A grey to brown cap and whitish gills running down a white stem."
      fr: "Un chapeau gris à brun et des lames blanchâtres décurrentes sur un pied blanc."
    reverseFeature:
      en: "Olive tones, and yellowish gills stopping at a speckled yellow stem."
      fr: "Des tons olive et des lames jaunâtres arrêtées sur un pied jaune moucheté."
traits:
  hymenophore: [gills]
  cap-color: [olive, yellow, light-brown, dark-brown, purple]
  host-tree: [beech, alder, birch, other-broadleaf, oak, poplar]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [lateral-or-absent]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow, white, orange]
  gill-spacing: [crowded]
  latex: [none]
  smell: [mild]
  spore-print: [white, yellow]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 8, colors: ['#8c7e3e','#666436','#7c7644'], features: [viscid, inrolled] }
  hymenophore: { color: '#e4d096', attachment: adnate, spacing: crowded }
  stipe: { height: 1.4, width: 1.8, colors: ['#d4b048'], dots: '#6c5428' }
