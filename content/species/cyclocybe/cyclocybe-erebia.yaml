id: cyclocybe-erebia
edition: full
sciName: Cyclocybe erebia
authority: "(Fr.) Vizzini & Matheny"
family: Strophariaceae
order: Agaricales
synonyms: [Agrocybe erebia, Pholiota erebia]
commonNames:
  en: [Dark Fieldcap]
  fr: [Agrocybe brunâtre, Cyclocybe brun]
  it: []
  de: [Leberbrauner Ackerling, Lederbrauner Ackerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 273
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted gives it a rating."
  fr: "Aucune des listes consultées ne lui attribue de statut."
description:
  en: >-
    The dark brown cap, 2 to 6 cm wide, is slightly sticky and often wrinkled, and dries to dull clay. The gills, broadly attached or running a little down the stem, turn from pale to snuff brown. A whitish, grooved ring stands out on the stem, which browns from the base. It grows in groups on damp, rich soil in broadleaf woods and parks.
  fr: >-
    Chapeau brun sombre de 2 à 6 cm, un peu visqueux, souvent ridé, argile terne au sec. Les lames, largement adnées ou un peu décurrentes, passent du beige au tabac. Un anneau blanchâtre et strié tranche sur le pied, qui brunit depuis la base. En groupes sur sol riche et humide, dans les bois de feuillus et les parcs.
summary:
  en: ["Dark brown wrinkled cap", "Whitish grooved ring", "Damp, rich soil"]
  fr: ["Chapeau brun sombre ridé", "Anneau blanchâtre strié", "Sol riche et humide"]
lookAlikes:
  - id: armillaria-lutea
    distinguishingFeature:
      en: "A finely scaly cap, a bulbous stem and white spores."
      fr: "Un chapeau méchuleux, un pied bulbeux et une sporée blanche."
    reverseFeature:
      en: "A bald cap and brown spores."
      fr: "Un chapeau nu et une sporée brune."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [dark-brown, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [brown, white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [present]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant, crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [brown]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 4.5, colors: ['#4c3628', '#70543e'], features: [wrinkled, hygrophanous] }
  hymenophore: { color: '#977c5c', attachment: subdecurrent, spacing: medium }
  stipe: { height: 5.5, width: 0.8, colors: ['#dcd2be', '#8a7056'], ring: skirt, ringColor: '#e6dfce' }
  flesh: { color: '#c4b094' }
