id: pluteus-nanus
edition: full
sciName: Pluteus nanus
authority: "(Pers.) P. Kumm."
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus griseopus]
commonNames:
  en: [Dwarf Shield]
  fr: [Plutée nain, Plutée à pied gris]
  it: []
  de: [Zwerg-Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 381
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tiny, and not rated by any consulted source."
  fr: "Minuscule, il n’est évalué par aucune source consultée."
description:
  en: "The dark brown cap, only 1 to 4 cm across, looks as if dusted with soot and may be slightly wrinkled at the centre. The gills are free, whitish and then pink. The short, silky stem is white or greyish. It grows on twigs, chips and buried broadleaved wood, so that it often seems to come from the soil. Several similar dwarf species can be excluded only with a microscope."
  fr: "Le chapeau brun foncé, de 1 à 4 cm seulement, semble poudré de suie et peut être un peu ridé au centre. Lames libres, blanchâtres puis roses. Pied court, soyeux, blanc ou grisâtre. Il vient sur les brindilles, les copeaux et le bois enfoui de feuillus, si bien qu’il paraît souvent terrestre. Seul le microscope permet d’écarter plusieurs espèces naines semblables."
summary:
  en: ["Tiny, sooty brown cap", "Free pink gills", "Greyish-white stem"]
  fr: ["Très petit chapeau brun de suie", "Lames libres roses", "Pied blanc grisâtre"]
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [beech, other-broadleaf, poplar, alder, oak, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white, gray]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [wood, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain, striate]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2.6, colors: ['#40342a', '#6a5a48'], features: [granular] }
  hymenophore: { color: '#dcb8a6', attachment: free, spacing: crowded }
  stipe: { height: 3.5, width: 0.28, colors: ['#e0ddd4'] }
