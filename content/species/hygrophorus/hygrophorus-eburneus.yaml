id: hygrophorus-eburneus
edition: full
sciName: Hygrophorus eburneus
authority: "(Bull.) Fr."
family: Hygrophoraceae
order: Agaricales
synonyms: [Limacium eburneum]
commonNames:
  en: [Ivory Woodwax]
  fr: [Hygrophore blanc d’ivoire, Hygrophore ivoirin, Hygrophore blanc]
  it: []
  de: [Elfenbein-Schneckling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1086
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one source consulted rates it edible; it is very slimy and resembles dangerous white species. Do not eat."
  fr: "Une seule source consultée le dit comestible ; très visqueux, il ressemble à de dangereuses espèces blanches. Ne pas consommer."
description:
  en: "So slimy that it slips from the fingers, this woodwax is pure ivory white and stays so with age. The cap measures 3 to 8 cm, and the thick, distant gills run down a slender, tapering, glutinous stem with a dry, granular top. Its aromatic smell recalls mandarin peel. It is common in autumn in beech woods on richer soils."
  fr: "Si visqueux qu’il glisse entre les doigts, cet hygrophore est d’un blanc d’ivoire pur et le reste en vieillissant. Le chapeau mesure 3 à 8 cm ; les lames épaisses et espacées descendent sur un pied élancé, atténué, glutineux, à sommet sec et granuleux. Son odeur aromatique rappelle la peau de mandarine. Commun en automne dans les hêtraies sur sol riche."
summary:
  en: ["Very slimy and lastingly white", "Spaced gills running down the stem", "Under beech"]
  fr: ["Très visqueux et durablement blanc", "Lames espacées et décurrentes", "Sous hêtres"]
lookAlikes:
  - id: hygrophorus-discoxanthus
    distinguishingFeature:
      en: "A cap and gills that turn rusty yellow with age."
      fr: "Un chapeau et des lames qui roussissent avec l’âge."
    reverseFeature:
      en: "A white colour that lasts."
      fr: "Une blancheur persistante."
  - id: hygrophorus-cossus
    distinguishingFeature:
      en: "A creamier cap and a strong sour smell, under oak."
      fr: "Un chapeau plus crème et une forte odeur aigre, sous chênes."
    reverseFeature:
      en: "A pure white cap, under beech."
      fr: "Un chapeau blanc pur, sous hêtres."
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A dry, frosted cap and crowded gills."
      fr: "Un chapeau sec et givré, à lames serrées."
    reverseFeature:
      en: "A slimy cap and stem, and spaced gills."
      fr: "Un chapeau et un pied visqueux, des lames espacées."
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
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [white]
  host-tree: [beech]
  flesh-color: [white]
  cap-surface: [viscid]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  gill-color: [white]
  gill-spacing: [distant]
  cap-shape: [convex, umbonate]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth, scaly]
  smell: [fruity, mild, spicy]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 5, colors: ['#eeeadc', '#f4f0e6'], features: [viscid] }
  hymenophore: { color: '#f2eee2', attachment: decurrent, spacing: distant }
  stipe: { height: 8, width: 0.8, colors: ['#f2eee4', '#eeeadc'], shape: tapering, features: [viscid], dots: '#faf8f0' }
