id: tubaria-conspersa
edition: full
sciName: Tubaria conspersa
authority: "(Pers.) Fayod"
family: Tubariaceae
order: Agaricales
synonyms: [Naucoria conspersa]
commonNames:
  en: [Felted Twiglet]
  fr: [Tubaire voilée, Tubaire floconneuse]
  it: []
  de: [Flockiger Trompetenschnitzling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 911
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and unrated, and similar to poisonous bells."
  fr: "Minuscule, non évaluée, et semblable à des galères toxiques."
description:
  en: >-
    The cinnamon cap, 1 to 2.5 cm wide, is felted all over with greyish-white veil, which also fringes its edge and coats the stem. It is hardly lined. The spaced, ochre-brown gills are broadly attached or run slightly down the stem. It grows in groups on damp soil and small woody debris along woodland paths, from summer to late autumn.
  fr: >-
    Le chapeau cannelle, de 1 à 2,5 cm, est entièrement feutré d’un voile blanc grisâtre, qui frange aussi la marge et revêt le pied. Il est à peine strié. Lames espacées, brun ocré, largement adnées ou un peu décurrentes. En groupes sur la terre humide et les menus débris ligneux des chemins forestiers, de l’été à la fin de l’automne.
summary:
  en: ["Small cinnamon cap felted with white", "Broadly attached ochre gills"]
  fr: ["Petit chapeau cannelle feutré de blanc", "Lames ocre largement adnées"]
lookAlikes:
  - id: tubaria-furfuracea
    distinguishingFeature:
      en: "A lined cap, with white flecks only near the edge."
      fr: "Un chapeau strié, floconneux seulement près de la marge."
    reverseFeature:
      en: "A cap felted all over and hardly lined."
      fr: "Un chapeau entièrement feutré, à peine strié."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, orange]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf]
  flesh-color: [brown, white]
  cap-surface: [hairy, scaly, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow]
  gill-attachment: [attached, decurrent]
  gill-spacing: [distant]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [scaly, smooth]
  smell: [mild]
  spore-print: [yellow, brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.7, colors: ['#b08860', '#c4a480'], scales: '#e6dfd0', features: [fringed] }
  hymenophore: { color: '#bc9260', attachment: subdecurrent, spacing: distant }
  stipe: { height: 3, width: 0.22, colors: ['#cdb292', '#bc9c78'], fibrils: '#e9e2d4' }
  flesh: { color: '#c4a47c' }
