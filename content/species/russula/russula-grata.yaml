id: russula-grata
edition: full
sciName: Russula grata
authority: "Britzelm."
family: Russulaceae
order: Russulales
synonyms: [Russula fragrans, Russula laurocerasi]
commonNames:
  en: [Bitter Almond Brittlegill]
  fr: [Russule laurier-cerise]
  it: []
  de: [Mandeltäubling, Bittermandel-Täubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 906
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "More or less acrid and nauseating despite its scent; its close relatives upset the stomach."
  fr: "Plus ou moins âcre et écœurante malgré son parfum ; ses proches parentes sont indigestes."
description:
  en: >-
    A strong scent of bitter almonds or marzipan sets this species apart from the other stinking brittlegills. The cap, 5 to 9 cm across, is ochre to honey brown, sticky, and furrowed at the margin. Its cream gills spot with rust, and the pale stem becomes chambered and stained brown. It grows in summer and autumn, mostly under beech and oak.
  fr: >-
    Un fort parfum d’amande amère ou de massepain distingue cette espèce des autres russules fétides. Le chapeau, de 5 à 9 cm, ocre à brun miel, est visqueux et cannelé à la marge. Les lames crème se tachent de rouille, et le pied pâle devient caverneux et sali de brun. Elle pousse en été et en automne, surtout sous hêtres et chênes.
summary:
  en: ["Smell of bitter almonds", "Sticky ochre cap with a furrowed edge", "Chambered stem"]
  fr: ["Odeur d’amande amère", "Chapeau ocre visqueux, cannelé", "Pied caverneux"]
lookAlikes:
  - id: russula-illota
    distinguishingFeature:
      en: "Gill edges marked with dark dots and dashes."
      fr: "Des arêtes ponctuées de points et de tirets sombres."
    reverseFeature:
      en: "Plain gill edges and a cleaner almond smell."
      fr: "Des arêtes non ponctuées et une odeur d’amande plus pure."
traits:
  hymenophore: [gills]
  cap-color: [yellow, light-brown, orange]
  host-tree: [beech, oak, hornbeam, chestnut]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown]
  stipe-width: [over-10]
  gill-color: [white, yellow]
  spore-print: [white, yellow]
  smell: [aniseed]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#b48438', '#d0ac64'], features: [viscid, grooved] }
  hymenophore: { color: '#eadeb8', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 1.9, colors: ['#ece4cc', '#d8c090'] }
