id: cortinarius-vibratilis
edition: full
sciName: Cortinarius vibratilis
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Thaxterogaster vibratilis]
commonNames:
  en: [Quivering webcap]
  fr: [Cortinaire amarissime]
  it: []
  de: [Bitterster Schleimfuß, Galliger Schleimfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 336
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Intensely bitter and without an edibility rating. Do not eat."
  fr: "D’une amertume intense et sans classement alimentaire. Ne pas consommer."
description:
  en: "A glossy, apricot to orange-yellow cap of 2 to 6 cm contrasts with a soft, pure white stem. Both are slimy in wet weather, and the slime and flesh are as bitter as gall. The gills turn from cream to ochre-cinnamon, never violet. It grows scattered on acid soil under conifers and beech; several close relatives need a microscope."
  fr: "Un chapeau luisant, abricot à jaune orangé, de 2 à 6 cm, contraste avec un pied mou d’un blanc pur. Tous deux sont visqueux par temps humide, et mucus comme chair sont amers comme le fiel. Les lames vont du crème à l’ocre cannelle, sans violet. Dispersé sur sol acide, sous conifères et hêtres ; plusieurs espèces voisines exigent le microscope."
summary:
  en: ["Small, slimy apricot cap", "Soft, slimy white stem"]
  fr: ["Petit chapeau visqueux abricot", "Pied blanc, mou et visqueux"]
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
  cap-color: [orange, yellow, light-brown]
  host-tree: [spruce, pine, beech, oak, birch]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow, brown, white]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4, colors: ['#cc8430', '#dca448', '#e8c880'], features: [viscid, hygrophanous] }
  hymenophore: { color: '#c89c5c', attachment: adnate, spacing: crowded, youngColor: '#e8d8b0' }
  stipe: { height: 5.5, width: 0.7, colors: ['#f2eee4', '#f0ece0'], shape: club, features: [viscid], ring: cortina }
