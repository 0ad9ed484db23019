id: omphalina-pyxidata
edition: full
sciName: Omphalina pyxidata
authority: "(Bull.) Quél."
family: Tricholomataceae
order: Agaricales
synonyms: [Agaricus pyxidatus, Clitocybe pyxidata, Omphalia pyxidata]
commonNames:
  en: [Cinnamon Navel]
  fr: [Omphale en coupe]
  it: []
  de: [Rotbrauner Nabeling, Scherbenbrauner Nabeling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 302
fruitingMonths: [8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too small and thin to be of any use as food."
  fr: "Trop petite et trop mince pour présenter un intérêt alimentaire."
description:
  en: >-
    The deeply navelled cap, 1 to 2.5 cm wide, is red-brown to cinnamon, with dark radial lines and a scalloped edge, and dries to pinkish beige. Paler, well-spaced gills run down a short, smooth stem. It has little smell. It grows among mosses and short grass on open sandy or gravelly ground, including dunes and paths. Close relatives can only be excluded with a microscope.
  fr: >-
    Chapeau de 1 à 2,5 cm, profondément ombiliqué, brun-roux à cannelle, rayé de stries sombres, à marge crénelée, beige rosé une fois sec. Lames plus pâles, espacées, décurrentes sur un pied court et lisse. Odeur faible. Parmi les mousses et l’herbe rase des sols nus, sableux ou graveleux, dunes et chemins compris. Seul le microscope écarte les espèces voisines.
summary:
  en: ["Small, red-brown, lined funnel", "Distant, decurrent gills", "In moss on open, sandy ground"]
  fr: ["Petit entonnoir brun-roux strié", "Lames espacées et décurrentes", "Dans la mousse des sols sableux découverts"]
lookAlikes:
  - id: rickenella-fibula
    distinguishingFeature:
      en: "A tiny orange cap on a long, thread-like stem."
      fr: "Un minuscule chapeau orange sur un long pied filiforme."
    reverseFeature:
      en: "A wider, red-brown funnel on a short stem."
      fr: "Un entonnoir brun-roux plus large, sur un pied court."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, red, orange, dark-brown]
  host-tree: [grassland]
  cap-surface: [dry]
  cap-diameter: [under-6]
  gill-color: [white, brown, pink]
  gill-spacing: [distant]
  smell: [mild, spicy]
  stipe-color: [brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [under-3]
  stipe-position: [central]
  flesh-color: [brown, white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [striate]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: funnel, diameter: 1.8, colors: ['#80462c','#a86c48','#bc8a64'], features: [striate] }
  hymenophore: { color: '#d8bc9c', attachment: decurrent, spacing: distant }
  stipe: { height: 2.2, width: 0.19, colors: ['#b48660'] }
  flesh: { color: '#d0b090' }
