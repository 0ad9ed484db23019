id: cortinarius-splendens
edition: full
sciName: Cortinarius splendens
authority: "Rob. Henry"
family: Cortinariaceae
order: Agaricales
synonyms: [Calonarius splendens]
commonNames:
  en: [Splendid Webcap]
  fr: [Cortinaire resplendissant, Cortinaire splendide, Cortinaire jaune d’œuf]
  it: []
  de: [Schöngelber Klumpfuß, Leuchtendgelber Klumpfuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 233
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Implicated in serious kidney failure appearing days after the meal. Treat it as potentially deadly."
  fr: "Mis en cause dans de graves insuffisances rénales survenues plusieurs jours après le repas. À considérer comme potentiellement mortel."
description:
  en: "Bright chrome yellow runs through this whole mushroom, including the flesh. The slimy cap, 3 to 7 cm wide, becomes speckled red-brown in the centre, and the yellow gills turn rusty with spores. The stem carries cobweb remains and ends in a rimmed bulb with sulphur-yellow threads. Almost odourless, it fruits in autumn in beech woods on limestone."
  fr: "Un jaune de chrome éclatant colore tout le champignon, chair comprise. Le chapeau visqueux, de 3 à 7 cm, se tache de brun-roux au centre, et les lames jaunes rouillent à maturité. Le pied, cortiné, se termine par un bulbe marginé à mycélium soufre. Presque inodore, il fructifie en automne dans les hêtraies sur sol calcaire."
summary:
  en: ["Vivid yellow flesh throughout", "Slimy yellow cap speckled brown", "Rimmed bulb, under beech"]
  fr: ["Chair entièrement jaune vif", "Chapeau visqueux jaune, tacheté de brun", "Bulbe marginé, sous hêtres"]
lookAlikes:
  - id: tricholoma-equestre
    distinguishingFeature:
      en: "No veil or bulb, whitish flesh and white spores."
      fr: "Ni cortine ni bulbe, une chair blanchâtre et une sporée blanche."
    reverseFeature:
      en: "A rimmed bulb, vivid yellow flesh and rusty spores."
      fr: "Un bulbe marginé, une chair jaune vif et une sporée rouille."
  - id: cortinarius-elegantior
    distinguishingFeature:
      en: "A larger, straw-brown cap and pale flesh, with spruce."
      fr: "Un grand chapeau paille et une chair pâle, sous épicéas."
    reverseFeature:
      en: "Vivid yellow flesh, usually with beech."
      fr: "Une chair jaune vif, surtout sous hêtres."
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
  volva: [rimmed-bulb, none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown, orange]
  host-tree: [beech, oak, hornbeam, spruce]
  flesh-color: [yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, brown]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [yellow, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6, colors: ['#b88428', '#dfb82e', '#e8cc40'], spots: '#8e5624', features: [viscid] }
  hymenophore: { color: '#c8a030', attachment: notched, spacing: crowded, youngColor: '#e6c832' }
  stipe: { height: 5, width: 1.2, colors: ['#e8d048', '#dfc038'], shape: rimmed-bulb, mycelium: '#e6d850', ring: cortina }
  flesh: { color: '#ecd434' }
