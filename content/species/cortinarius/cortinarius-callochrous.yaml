id: cortinarius-callochrous
edition: full
sciName: Cortinarius callochrous
authority: "(Pers.) Gray"
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius calochrous, Calonarius callochrous, Cortinarius citrinolilacinus]
commonNames:
  en: []
  fr: [Cortinaire à belles couleurs, Cortinaire à belle couleur]
  it: []
  de: [Rosablättriger Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 443
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Its edibility is undocumented, and it grows beside the poisonous splendid webcap. Do not eat."
  fr: "Sa comestibilité n’est pas documentée et il côtoie le cortinaire resplendissant, toxique. Ne pas consommer."
description:
  en: "Lilac-pink gills beneath a bright yellow cap give this webcap its name, meaning beautifully coloured. The slimy cap is 3 to 7 cm across and often speckled brown at the centre. The short, whitish stem rises from a wide, flattened bulb with a sharp yellow rim, and the flesh is white. It grows with beech on limestone; many close relatives need a microscope."
  fr: "Des lames rose lilas sous un chapeau jaune vif valent son nom à ce cortinaire. Le chapeau visqueux, de 3 à 7 cm, est souvent piqueté de brun au centre. Le pied court, blanchâtre, naît d’un large bulbe aplati, à rebord net et jaune ; la chair est blanche. Sous hêtres en terrain calcaire ; ses nombreux proches parents exigent le microscope."
summary:
  en: ["Yellow slimy cap", "Lilac-pink gills", "Wide, sharply rimmed bulb"]
  fr: ["Chapeau jaune visqueux", "Lames rose lilas", "Large bulbe nettement marginé"]
lookAlikes:
  - id: cortinarius-splendens
    distinguishingFeature:
      en: "Vivid yellow gills and flesh."
      fr: "Des lames et une chair jaune vif."
    reverseFeature:
      en: "Lilac gills and white flesh."
      fr: "Des lames lilas et une chair blanche."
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
  cap-color: [yellow, light-brown]
  host-tree: [beech, oak, hornbeam, spruce]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white, yellow]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [purple, pink, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5.5, colors: ['#c89c38', '#e0c048', '#e8d470'], spots: '#a87430', features: [viscid] }
  hymenophore: { color: '#b48c88', attachment: notched, spacing: crowded, youngColor: '#c0a0c8' }
  stipe: { height: 5, width: 1, colors: ['#ece6dc', '#e8dcb4'], shape: rimmed-bulb, ring: cortina }
