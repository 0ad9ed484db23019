id: cortinarius-venetus
edition: full
sciName: Cortinarius venetus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Fluorescent webcap]
  fr: [Cortinaire verdâtre]
  it: []
  de: [Grüner Raukopf]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 386
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Unrated and generally considered suspect. Do not eat."
  fr: "Non classé et généralement considéré comme suspect. Ne pas consommer."
description:
  en: "Olive green when young and yellow-brown later, the dry cap of 3 to 7 cm has a fine velvety pile. The gills, stem and cobweb veil are all olive-yellow, and the similarly coloured flesh smells of radish. Its pigments glow yellow under ultraviolet light. It grows in groups in mountain spruce and fir forests, and also under beech."
  fr: "Vert olive dans la jeunesse puis brun-jaune, le chapeau sec, de 3 à 7 cm, est finement velouté. Lames, pied et cortine sont jaune olive, tout comme la chair, qui sent le radis. Ses pigments émettent une fluorescence jaune sous ultraviolets. Il pousse en groupes dans les pessières et sapinières de montagne, ainsi que sous les hêtres."
summary:
  en: ["Velvety olive-green cap", "Olive-yellow gills and stem", "Radish smell"]
  fr: ["Chapeau velouté vert olive", "Lames et pied jaune olive", "Odeur de radis"]
lookAlikes:
  - id: cortinarius-olivaceofuscus
    distinguishingFeature:
      en: "A thinner, silky, bossed cap, under hornbeam."
      fr: "Un chapeau plus mince, soyeux et mamelonné, sous charmes."
    reverseFeature:
      en: "A rounded, velvety cap and a thicker stem."
      fr: "Un chapeau arrondi velouté et un pied plus épais."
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
  cap-color: [olive, light-brown, yellow]
  host-tree: [spruce, pine, beech]
  flesh-color: [yellow, brown]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [green, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [olive, yellow, brown]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, banded]
  smell: [radish]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#6c6c2c', '#808034', '#989444'], features: [velvety] }
  hymenophore: { color: '#8c7830', attachment: adnate, youngColor: '#949438' }
  stipe: { height: 6.5, width: 1, colors: ['#b0ac58', '#9c9848'], ring: cortina }
  flesh: { color: '#b4b064' }
