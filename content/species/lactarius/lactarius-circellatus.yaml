id: lactarius-circellatus
edition: full
sciName: Lactarius circellatus
authority: "Fr."
family: Russulaceae
order: Russulales
synonyms: [Lactarius polyzonus]
commonNames:
  en: [Circled Milkcap]
  fr: [Lactaire cerclé]
  it: []
  de: [Gebänderter Hainbuchen-Milchling, Gebänderter Milchling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 805
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Acrid, and not rated by the lists consulted."
  fr: "Âcre, et non évalué par les listes consultées."
description:
  en: >-
    The firm cap, 4 to 10 cm wide, is grey-brown with a hint of violet, marked with darker concentric bands and frosted when young. Its fairly crowded gills turn from cream to ochre. The stem is short and pale. The acrid white milk dries slightly greenish cream. It grows only with hornbeam, in woods, parks and along hedges, from early summer.
  fr: >-
    Le chapeau ferme, de 4 à 10 cm, gris-brun nuancé de violet, est cerclé de bandes plus sombres et comme givré dans la jeunesse. Les lames, assez serrées, passent du crème à l’ocre. Le pied est court et pâle. Le lait blanc, âcre, sèche en crème un peu verdâtre. Strictement lié au charme, il paraît dès le début de l’été dans les bois, parcs et haies.
summary:
  en: ["Grey-brown cap with dark bands", "Fairly crowded ochre gills", "Under hornbeam"]
  fr: ["Chapeau gris-brun cerclé de sombre", "Lames ocre assez serrées", "Sous charmes"]
lookAlikes:
  - id: lactarius-pyrogalus
    distinguishingFeature:
      en: "Widely spaced gills and a barely zoned cap, under hazel."
      fr: "Des lames espacées et un chapeau à peine zoné, sous noisetiers."
    reverseFeature:
      en: "Closer gills and clear bands, under hornbeam."
      fr: "Des lames plus serrées et des zones nettes, sous charmes."
traits:
  hymenophore: [gills]
  cap-color: [gray, light-brown, dark-brown]
  host-tree: [hornbeam]
  cap-surface: [zoned, viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, gray]
  stipe-width: [over-10]
  gill-color: [yellow, white]
  spore-print: [yellow, white]
  smell: [mild, fruity]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded, distant]
  latex: [white]
  volva: [none]
  cap-shape: [funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7, colors: ['#80746c', '#a89c94'], features: [inrolled], zones: '#5c504c' }
  hymenophore: { color: '#e0c490', attachment: subdecurrent, latex: '#f6f3ea' }
  stipe: { height: 3.8, width: 1.6, colors: ['#d4ccbc'] }
