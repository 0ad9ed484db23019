id: strobilurus-tenacellus
edition: full
sciName: Strobilurus tenacellus
authority: "(Pers.) Singer"
family: Physalacriaceae
order: Agaricales
synonyms: [Collybia tenacella, Marasmius tenacellus, Pseudohiatula tenacella, Strobilurus favrei]
commonNames:
  en: [Pinecone Cap]
  fr: [Collybie tenace, Collybie des cônes de pins]
  it: []
  de: [Bitterer Zapfenrübling, Bitterer Kiefernzapfenrübling, Bitterer Kiefernzapfen-Nagelschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 281
fruitingMonths: [2, 3, 4, 5, 6, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and usually bitter, with no food use."
  fr: "Minuscule et d’ordinaire amère, sans usage alimentaire."
description:
  en: >-
    In spring this slender mushroom rises from pine cones buried in the litter. The smooth cap, 1 to 2 cm wide, is brown to grey-brown, often paler in the middle, over white or greyish gills. The tough stem is white at the top and ochre-brown below, with a long, hairy root leading to the cone. A microscope is needed to separate it from Strobilurus stephanocystis, also on pine cones.
  fr: >-
    Au printemps, cette collybie grêle sort des cônes de pin enfouis dans la litière. Chapeau lisse de 1 à 2 cm, brun à gris-brun, souvent plus clair au centre ; lames blanches ou grisâtres. Le pied, tenace, blanc au sommet, brun ocre dessous, rejoint le cône par une longue racine poilue. Le microscope est nécessaire pour la séparer de Strobilurus stephanocystis, qui partage son habitat.
summary:
  en: ["On buried pine cones in spring", "Ochre stem with a hairy root", "Small brown cap"]
  fr: ["Sur cônes de pin enfouis, au printemps", "Pied ocre à racine poilue", "Petit chapeau brun"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white, orange]
  stipe-shape: [rooting, cylindrical]
  stipe-interior: [hollow]
  substrate: [cone, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [distant, crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate]
  cap-margin: [plain, striate]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.7, colors: ['#9c8262','#6e543a'] }
  hymenophore: { color: '#e6e2d8', attachment: notched, spacing: crowded }
  stipe: { height: 5.5, width: 0.15, colors: ['#ece6d6','#c8a05c','#a4743c'], shape: rooting }
