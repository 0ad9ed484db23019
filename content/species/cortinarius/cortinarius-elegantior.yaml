id: cortinarius-elegantior
edition: full
sciName: Cortinarius elegantior
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Calonarius elegantior]
commonNames:
  en: [Elegant webcap]
  fr: [Cortinaire assez élégant, Cortinaire jaune paille]
  it: []
  de: [Strohgelber Klumpfuß, Messing-Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 297
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Unrated, and related to yellow bulbous webcaps suspected of harming the kidneys. Do not eat."
  fr: "Non classé, et parent de cortinaires jaunes bulbeux soupçonnés de léser les reins. Ne pas consommer."
description:
  en: "Straw and brass tones colour this big mountain webcap. The slimy cap, 6 to 14 cm wide, browns at the centre, and the crowded, straw-yellow gills turn olive-rust. The pale yellow stem has a broad, rimmed bulb. Its flesh is cream, deeper yellow in the bulb, with no marked smell. It grows under spruce and fir on limestone from late summer."
  fr: "Des tons de paille et de laiton colorent ce gros cortinaire montagnard. Le chapeau visqueux, de 6 à 14 cm, brunit au centre ; les lames serrées, jaune paille, deviennent rouille olivacé. Le pied jaune pâle possède un large bulbe marginé. Chair crème, plus jaune dans le bulbe, sans odeur marquée. Sous épicéas et sapins, sur calcaire, dès la fin de l’été."
summary:
  en: ["Large, slimy, straw-brown cap", "Straw-yellow gills", "Broad rimmed bulb"]
  fr: ["Grand chapeau visqueux brun paille", "Lames jaune paille", "Large bulbe marginé"]
lookAlikes: []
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
  volva: [rimmed-bulb]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown, orange, olive]
  host-tree: [spruce]
  flesh-color: [white, yellow]
  cap-surface: [viscid, fibrous, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [yellow, white]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [yellow, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#a87c34', '#c4a04c', '#d4bc68'], features: [viscid] }
  hymenophore: { color: '#b8944c', attachment: notched, spacing: crowded, youngColor: '#dcc878' }
  stipe: { height: 7, width: 2.3, colors: ['#e4d898', '#d8c078'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#ece2b8', baseColor: '#dcbc74' }
