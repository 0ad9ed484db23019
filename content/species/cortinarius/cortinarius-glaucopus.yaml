id: cortinarius-glaucopus
edition: full
sciName: Cortinarius glaucopus
authority: "(Schaeff.) Gray"
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Greenfoot webcap]
  fr: [Cortinaire à pied glauque]
  it: []
  de: [Knollenloser Klumpfuß, Reihiger Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18]
franceRecordCount: 470
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated in the lists consulted and very variable, so easily misidentified. Do not eat."
  fr: "Non classé dans les listes consultées, et si variable qu’on le confond aisément. Ne pas consommer."
description:
  en: "Dark, ingrown fibres streak the slimy, ochre to orange-brown cap, 5 to 12 cm wide, whose inrolled edge is often olive. The crowded gills start grey-lilac. The short, thick stem has a blue-green sheen above and only a narrow rimmed bulb. The flesh is whitish, bluish in the stem top. It often forms dense rows and rings under conifers or beech."
  fr: "Des fibrilles innées sombres vergettent le chapeau visqueux, ocre à fauve, de 5 à 12 cm, dont la marge enroulée est souvent olivâtre. Lames serrées, d’abord gris lilas. Le pied court et épais, à reflet glauque en haut, n’a qu’un étroit bulbe marginé. Chair blanchâtre, bleutée au sommet du pied. Il forme souvent des lignes et des cercles denses sous conifères ou hêtres."
summary:
  en: ["Streaky, slimy, tawny cap", "Bluish stem with a narrow bulb", "In dense rows"]
  fr: ["Chapeau fauve, visqueux et vergeté", "Pied bleuté à bulbe étroit", "En lignes denses"]
lookAlikes:
  - id: lepista-nuda
    distinguishingFeature:
      en: "No veil, violet flesh and pale pinkish spores."
      fr: "Pas de cortine, une chair violette et une sporée rosâtre."
    reverseFeature:
      en: "A streaky, slimy cap and rusty spores."
      fr: "Un chapeau visqueux vergeté et une sporée rouille."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [light-brown, orange, olive, yellow, dark-brown]
  host-tree: [spruce, pine, beech, oak]
  flesh-color: [white, yellow, purple]
  cap-surface: [viscid, fibrous, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [purple, white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [purple, gray, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8.5, colors: ['#a06430', '#ac7c40', '#948450'], fibrils: '#6c4824', features: [viscid, inrolled] }
  hymenophore: { color: '#9c7c68', attachment: notched, spacing: crowded, youngColor: '#a49cbc' }
  stipe: { height: 6, width: 2, colors: ['#b0b4cc', '#d8d0b4'], shape: rimmed-bulb, ring: cortina }
  flesh: { color: '#e4dcc8' }
