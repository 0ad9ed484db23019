id: cortinarius-anthracinus
edition: full
sciName: Cortinarius anthracinus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Dermocybe anthracina, Cortinarius danili, Cortinarius ignifluus]
commonNames:
  en: [Smouldering webcap]
  fr: [Dermocybe anthracite, Cortinaire anthracite, Cortinaire brun-noir]
  it: []
  de: [Dunkelroter Wasserkopf, Dunkelroter Hautkopf]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 239
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated, and it carries pigments akin to those of the poisonous red webcaps. Do not eat."
  fr: "Non classé, il porte des pigments apparentés à ceux des dermocybes toxiques. Ne pas consommer."
description:
  en: "Like a dying ember, this little webcap combines a blackish, purple-brown cap with glints of red. The cap is only 1 to 3 cm wide, conical then bossed, and dries paler. The gills are dark carmine to rusty, and the thin, purplish stem bears orange-red veil fibres. Easily overlooked, it grows in moss and litter under broadleaved trees and spruce."
  fr: "Telle une braise mourante, ce petit cortinaire mêle un chapeau brun pourpre noirâtre à des reflets rouges. Le chapeau, de 1 à 3 cm seulement, conique puis mamelonné, pâlit en séchant. Lames carmin sombre à rouille ; pied mince, purpurin, à fibrilles de voile rouge orangé. Facile à manquer, il pousse dans la mousse et la litière, sous feuillus et épicéas."
summary:
  en: ["Tiny blackish-purple cap", "Dark red gills", "Orange-red fibres on the stem"]
  fr: ["Minuscule chapeau pourpre noirâtre", "Lames rouge sombre", "Fibrilles rouge orangé sur le pied"]
lookAlikes:
  - id: cortinarius-sanguineus
    distinguishingFeature:
      en: "A dry cap and bright blood-red colour throughout."
      fr: "Un chapeau sec et une teinte rouge sang uniforme."
    reverseFeature:
      en: "A blackish cap that fades on drying."
      fr: "Un chapeau noirâtre pâlissant au sec."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [dark-brown, black, red, purple]
  host-tree: [oak, beech, chestnut, hornbeam, birch, spruce]
  flesh-color: [brown, orange-red, purple]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [red, purple, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [red, brown]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.3, colors: ['#2c1a1c', '#4a2426', '#6c342c'], features: [hygrophanous] }
  hymenophore: { color: '#7c3428', attachment: adnate }
  stipe: { height: 4, width: 0.35, colors: ['#844048', '#6c3430'], fibrils: '#b85030', ring: cortina }
  flesh: { color: '#7c4444' }
