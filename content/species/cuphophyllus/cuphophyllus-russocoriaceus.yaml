id: cuphophyllus-russocoriaceus
edition: full
sciName: Cuphophyllus russocoriaceus
authority: "(Berk. & Jos.K. Mill.) Bon"
family: Hygrophoraceae
order: Agaricales
synonyms: [Camarophyllus russocoriaceus, Hygrocybe russocoriacea, Hygrocybe russucoriacea]
commonNames:
  en: [Cedarwood Waxcap]
  fr: [Hygrophore à odeur de cuir de Russie]
  it: []
  de: [Juchten-Ellerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 245
fruitingMonths: [10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too strongly scented for the kitchen, and not rated by the lists consulted. Do not eat."
  fr: "Trop parfumé pour la cuisine, et non classé par les listes consultées. Ne pas consommer."
description:
  en: "A clear scent of cedar wood, pencil shavings or Russian leather identifies this small waxcap. The ivory cap is 1 to 3 cm wide, slightly greasy and faintly lined when moist. Thick, distant gills run down a slender, often wavy stem of the same colour. It grows late in the year in short, unfertilised turf, often near the coast."
  fr: "Un net parfum de bois de cèdre, de crayon taillé ou de cuir de Russie désigne ce petit hygrophore. Le chapeau ivoire, de 1 à 3 cm, est un peu gras et faiblement strié par temps humide. Des lames épaisses et espacées descendent sur un pied grêle, concolore, souvent flexueux. Tardif, il vient dans les pelouses rases non amendées, souvent près du littoral."
summary:
  en: ["Smell of cedar wood", "Small ivory cap", "Spaced gills running down the stem"]
  fr: ["Odeur de bois de cèdre", "Petit chapeau ivoire", "Lames espacées et décurrentes"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [striate, plain]
  spore-print: [white]
  cap-color: [white, yellow]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [dry, viscid]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.2, colors: ['#e0d4b0', '#eee8d4'], features: [striate] }
  hymenophore: { color: '#eee8d4', attachment: decurrent, spacing: distant }
  stipe: { height: 3.8, width: 0.3, colors: ['#eee8d8', '#e8e0c8'], shape: tapering }
