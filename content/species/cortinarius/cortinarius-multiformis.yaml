id: cortinarius-multiformis
edition: full
sciName: Cortinarius multiformis
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Thaxterogaster multiformis]
commonNames:
  en: []
  fr: [Cortinaire multiforme]
  it: []
  de: [Sägeblättriger Klumpfuß]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 330
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The name has covered several species, none rated by the lists consulted. Do not eat."
  fr: "Ce nom a recouvert plusieurs espèces, dont aucune n’est classée par les listes consultées. Ne pas consommer."
description:
  en: "No violet shows anywhere on this ochre webcap. The slimy cap, 4 to 10 cm across, is honey yellow to orange-brown, sometimes with a whitish bloom. Crowded gills turn from off-white to clay, and the white stem ends in a small, weakly rimmed bulb whose flesh smells of honey. It grows under spruce from summer; similar species require a microscope."
  fr: "Aucune trace de violet chez ce cortinaire ocre. Le chapeau visqueux, de 4 à 10 cm, jaune miel à fauve, est parfois givré de blanchâtre. Les lames serrées passent du blanc cassé à l’argile, et le pied blanc finit en un petit bulbe à peine marginé dont la chair sent le miel. Sous épicéas dès l’été ; ses sosies exigent le microscope."
summary:
  en: ["Slimy honey-coloured cap", "Whitish young gills", "Small bulb smelling of honey"]
  fr: ["Chapeau visqueux couleur de miel", "Jeunes lames blanchâtres", "Petit bulbe à odeur de miel"]
lookAlikes:
  - id: cortinarius-varius
    distinguishingFeature:
      en: "Lilac gills and a club-shaped stem."
      fr: "Des lames lilas et un pied en massue."
    reverseFeature:
      en: "Whitish young gills and a small bulb."
      fr: "De jeunes lames blanchâtres et un petit bulbe."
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
  cap-color: [yellow, orange, light-brown]
  host-tree: [spruce, pine]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, yellow]
  stipe-shape: [swollen]
  stipe-interior: [solid]
  gill-color: [white, brown]
  gill-spacing: [crowded]
  cap-shape: [convex]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [fruity, mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#bc8434', '#d0a04c', '#dcb86c'], features: [viscid] }
  hymenophore: { color: '#bc9c70', attachment: notched, spacing: crowded, youngColor: '#e4dcc8' }
  stipe: { height: 7, width: 1.5, colors: ['#eee8d8', '#dcc898'], shape: bulb, ring: cortina }
