id: cortinarius-subtortus
edition: full
sciName: Cortinarius subtortus
authority: "(Pers.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Incense webcap]
  fr: [Cortinaire à odeur de cèdre, Cortinaire jaune olivacé, Cortinaire à odeur de cuir de Russie]
  it: []
  de: [Olivgelber Schleimkopf, Weihrauch-Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 297
fruitingMonths: [8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Somewhat bitter and without an edibility rating. Do not eat."
  fr: "Un peu amer et dépourvu de classement alimentaire. Ne pas consommer."
description:
  en: "The scent of incense or cedar wood is the surest sign of this modest webcap. Its cap, 3 to 7 cm wide, is slightly sticky, pale olive-yellow and later ochre. The gills are olive-grey before turning rusty olive, and the pale stem is often a little bent. It grows among bog moss in wet, acid spruce and pine forests."
  fr: "Un parfum d’encens ou de bois de cèdre est le signe le plus sûr de ce modeste cortinaire. Le chapeau, de 3 à 7 cm, un peu visqueux, est jaune olivacé pâle puis ocre. Les lames gris olive virent au rouille olivâtre, et le pied pâle est souvent un peu tordu. Parmi les sphaignes des pessières et pinèdes acides et humides."
summary:
  en: ["Smell of incense", "Olive-ochre cap and olive gills", "In boggy conifer woods"]
  fr: ["Odeur d’encens", "Chapeau ocre olivacé et lames olive", "Sous conifères tourbeux"]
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
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, olive, light-brown]
  host-tree: [spruce, pine, birch]
  flesh-color: [white, yellow]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow, white, green]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [olive, brown, gray]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#b0944c', '#b8a864', '#c0b884'], features: [viscid] }
  hymenophore: { color: '#847040', attachment: adnate, youngColor: '#8c8c64' }
  stipe: { height: 7, width: 1, colors: ['#d0cca4', '#c4b484'], shape: club, ring: cortina }
  flesh: { color: '#dcd4ac' }
