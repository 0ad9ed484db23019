id: ripartites-tricholoma
edition: full
sciName: Ripartites tricholoma
authority: "(Alb. & Schwein.) P. Karst."
family: Tricholomataceae
order: Agaricales
synonyms: [Agaricus tricholoma, Flammula tricholoma, Paxillopsis helomorpha, Paxillus helomorphus, Paxillus panaeolus, Ripartites helomorpha]
commonNames:
  en: [Bearded Seamine]
  fr: [Ripartite poilu]
  it: []
  de: [Bewimperter Filzkrempling, Rötlicher Filzkrempling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 405
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is unknown, and it looks very like the poisonous white funnels."
  fr: "Sa comestibilité est inconnue, et il ressemble beaucoup aux clitocybes blancs toxiques."
description:
  en: >-
    It resembles a small white funnel, but the crowded, shortly decurrent gills turn clay brown and the spore print is brown. The whitish cap, 2 to 5 cm wide, is flat or slightly sunken, and fringed when young with fine bristles that rain soon removes. The slender stem is dingy buff and fragile. It grows in needle and leaf litter in autumn, usually in small groups.
  fr: >-
    On dirait un petit clitocybe blanc, mais les lames, serrées et peu décurrentes, deviennent argilacées et la sporée est brune. Chapeau blanchâtre de 2 à 5 cm, plan ou un peu déprimé, bordé dans la jeunesse de cils fins que la pluie efface vite. Pied grêle, fragile, beige sale. En automne dans les aiguilles et les feuilles mortes, d’ordinaire en petits groupes.
summary:
  en: ["Whitish cap fringed with bristles", "Clay-brown, shortly decurrent gills", "Brown spore print"]
  fr: ["Chapeau blanchâtre à marge ciliée", "Lames argilacées, peu décurrentes", "Sporée brune"]
lookAlikes:
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A larger cap with no fringe, and gills that stay cream."
      fr: "Un chapeau plus grand, non cilié, et des lames restant crème."
    reverseFeature:
      en: "A bristly edge and gills that turn clay brown."
      fr: "Une marge ciliée et des lames devenant argilacées."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [spruce, pine, beech, oak]
  cap-surface: [dry, hairy, viscid]
  cap-diameter: [under-6]
  gill-color: [brown, white, pink]
  gill-spacing: [crowded]
  smell: [mild, mealy]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-position: [central]
  flesh-color: [white, brown]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [brown]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 3.5, colors: ['#e2d8c4','#efeadf'], features: [hairy] }
  hymenophore: { color: '#bca488', youngColor: '#e0d4c0', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 3.8, width: 0.4, colors: ['#dccfba','#c0a88a'] }
