id: tapinella-atrotomentosa
edition: full
sciName: Tapinella atrotomentosa
authority: "(Batsch) Šutara"
family: Tapinellaceae
order: Boletales
synonyms: [Paxillus atrotomentosus, Sarcopaxillus atrotomentosus]
commonNames:
  en: ["Velvet Rollrim"]
  fr: [Paxille à pied noir]
  it: []
  de: [Samtfußkrempling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 642
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Bitter and musty even after boiling, and it has been blamed for stomach upset."
  fr: "Amer et à goût de moisi même blanchi, il a été mis en cause dans des troubles digestifs."
description:
  en: >-
    A thick, often off-centre stem clothed in dark brown velvet carries a heavy, suede-brown cap of 8 to 25 cm with a rolled edge. The crowded, cream to ochre gills run down the stem and are often forked or joined near it. The pale flesh is spongy in wet weather. It grows on stumps of pine and spruce in summer and autumn.
  fr: >-
    Un pied épais, souvent excentré, vêtu de velours brun-noir, porte un lourd chapeau brun daim de 8 à 25 cm, à marge enroulée. Les lames serrées, crème à ocre, sont décurrentes et souvent fourchues ou anastomosées près du pied. Chair pâle, spongieuse par temps humide. Sur souches de pins et d’épicéas, en été et en automne.
summary:
  en: ["Thick stem in dark velvet", "Large brown cap with a rolled edge", "On conifer stumps"]
  fr: ["Pied épais à velours brun-noir", "Grand chapeau brun à marge enroulée", "Sur souches de conifères"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [lateral-or-absent, central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, dark-brown, olive]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, yellow]
  cap-surface: [dry, hairy, cracked]
  cap-diameter: [over-12, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [brown, black]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [yellow, white, brown]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  cap-shape: [funnel, convex]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [velvety]
  smell: [mild]
  spore-print: [brown, yellow]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 13, colors: ['#7e5630', '#9c7442'], features: [velvety, inrolled] }
  hymenophore: { color: '#dcc488', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 8, width: 3.4, colors: ['#48321f', '#33241a'], features: [velvety, eccentric] }
  flesh: { color: '#e9dcb4' }
