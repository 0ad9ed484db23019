id: cortinarius-hinnuleus
edition: full
sciName: Cortinarius hinnuleus
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Hydrocybe hinnulea, Cortinarius tigris]
commonNames:
  en: [Earthy Webcap]
  fr: [Cortinaire à couleur de faon, Cortinaire couleur de faon]
  it: []
  de: [Erdigriechender Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 889
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated, and similar enough in colour to be confused with the deadly webcaps. Do not eat."
  fr: "Non classé, et de couleur assez proche pour être confondu avec les cortinaires mortels. Ne pas consommer."
description:
  en: "A strong smell of damp earth or raw beetroot rises from this fawn-coloured webcap. The bossed cap, 3 to 7 cm wide, dries to pale ochre and often develops dark streaks. Its broad cinnamon gills are very widely spaced, and the brownish stem carries a white girdle. It is common in troops under oak and other broadleaved trees, including in parks."
  fr: "Une forte odeur de terre humide ou de betterave crue émane de ce cortinaire couleur de faon. Le chapeau mamelonné, de 3 à 7 cm, devient ocre pâle au sec et se raye souvent de sombre. Lames cannelle, larges et très espacées ; pied brunâtre ceint d’un bracelet blanc. Commun en troupes sous les chênes et autres feuillus, jusque dans les parcs."
summary:
  en: ["Strong earthy smell", "Very widely spaced gills", "White girdle on the stem"]
  fr: ["Forte odeur terreuse", "Lames très espacées", "Bracelet blanc sur le pied"]
lookAlikes:
  - id: cortinarius-orellanus
    distinguishingFeature:
      en: "A felted cap and a yellow stem with no white girdle."
      fr: "Un chapeau feutré et un pied jaune sans bracelet blanc."
    reverseFeature:
      en: "A smooth cap, a white girdle and an earthy smell."
      fr: "Un chapeau lisse, un bracelet blanc et une odeur terreuse."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, present, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, orange, yellow]
  host-tree: [oak, beech, chestnut, hornbeam, birch, other-broadleaf, poplar]
  flesh-color: [brown]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, yellow, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-color: [brown, yellow]
  gill-spacing: [distant]
  cap-shape: [umbonate, bell]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [banded, smooth]
  smell: [foul]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5, colors: ['#9c6030', '#b47c40', '#c89c5c'], features: [hygrophanous] }
  hymenophore: { color: '#a86c38', attachment: notched, spacing: distant }
  stipe: { height: 7, width: 0.9, colors: ['#ccac7c', '#a47444'], ring: zone, ringColor: '#eee8dc' }
  flesh: { color: '#c09c6c' }
