id: inocybe-assimilata
edition: full
sciName: Inocybe assimilata
authority: "(Britzelm.) Sacc."
family: Inocybaceae
order: Agaricales
synonyms: [Inocybe umbrina, Inocybe pseudoumbrina]
commonNames:
  en: []
  fr: [Inocybe brun d’ombre]
  it: []
  de: [Rundknolliger Risspilz, Weißknolliger Rißpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 392
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Like most fibrecaps it is presumed to contain muscarine, which brings on sweating and a slow pulse within 2 hours."
  fr: "Comme la plupart des inocybes, il est présumé contenir de la muscarine : sueurs et pouls ralenti dans les 2 heures."
description:
  en: >-
    The umber to chestnut cap, 1.5 to 4 cm wide, is radially fibrous with a low boss. Its brownish stem ends in a small, rounded white bulb that stands out when the mushroom is lifted whole. The gills turn from pale grey to brown and the smell is faint. It favours acid soil under conifers or beech. A microscope is needed to confirm its bluntly knobbly spores.
  fr: >-
    Chapeau de 1,5 à 4 cm, brun d’ombre à châtain, fibrilleux radialement, à mamelon bas. Le pied brunâtre se termine par un petit bulbe blanc arrondi, bien visible sur un exemplaire entier. Lames gris pâle puis brunes ; odeur faible. Surtout en sol acide, sous conifères ou hêtres. La détermination exige le microscope, qui montre des spores à bosses peu saillantes.
summary:
  en: ["Umber, fibrous cap", "Brown stem with a small white bulb"]
  fr: ["Chapeau brun d’ombre fibrilleux", "Pied brun à petit bulbe blanc"]
lookAlikes:
  - id: inocybe-napipes
    distinguishingFeature:
      en: "A more pointed cap and a flattened, turnip-shaped bulb."
      fr: "Un chapeau plus pointu et un bulbe aplati en navet."
    reverseFeature:
      en: "A low boss and a small round bulb."
      fr: "Un mamelon bas et un petit bulbe rond."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-color: [dark-brown, light-brown]
  host-tree: [spruce, pine, beech, oak, birch, chestnut]
  flesh-color: [white, brown]
  cap-surface: [fibrous, dry, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, gray, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 3, colors: ['#573a26', '#76523a'], fibrils: '#432c1c' }
  hymenophore: { color: '#9c8464', attachment: notched, spacing: medium }
  stipe: { height: 4.5, width: 0.4, colors: ['#c4aa88', '#96714c', '#ece6d8'], shape: bulb }
