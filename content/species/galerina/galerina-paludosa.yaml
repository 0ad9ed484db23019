id: galerina-paludosa
edition: full
sciName: Galerina paludosa
authority: "(Fr.) Kühner"
family: Hymenogastraceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Bog Bell"]
  fr: [Galère des marais]
  it: []
  de: [Weißflockiger Sumpfhäubling, Gesäumter Häubling, Weißflockiggesäumter Häubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 421
fruitingMonths: [5, 6, 7, 8, 9, 10, 12]
edibility: toxic
edibilityNote:
  en: "Listed as poisonous with its genus, which includes species with deadly amatoxins."
  fr: "Classée toxique avec son genre, qui compte des espèces à amatoxines mortelles."
description:
  en: >-
    This bell grows only in living sphagnum, in bogs and wet woods, from late spring to autumn. The honey-brown cap, 1 to 3 cm wide, is conical with a small boss and finely frosted with veil when young. Its long, fragile stem, sunk deep in the moss, bears white flecks and a white ring zone. The gills are ochre-brown.
  fr: >-
    Cette galère ne pousse que dans les sphaignes vivantes des tourbières et des bois mouillés, de la fin du printemps à l’automne. Chapeau brun miel de 1 à 3 cm, conique, à petit mamelon, finement givré de voile dans la jeunesse. Le long pied fragile, enfoncé dans la mousse, porte des flocons et une zone annulaire blancs. Lames brun ocré.
summary:
  en: ["Honey-brown conical cap", "Long stem with white veil bands", "In sphagnum"]
  fr: ["Chapeau conique brun miel", "Long pied à bracelets blancs", "Dans les sphaignes"]
lookAlikes:
  - id: hypholoma-elongatum
    distinguishingFeature:
      en: "A yellower cap, greying gills and no white bands."
      fr: "Un chapeau plus jaune, des lames grisonnantes et pas de bracelets."
    reverseFeature:
      en: "Ochre gills and white veil bands on the stem."
      fr: "Des lames ocre et des bracelets blancs sur le pied."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, orange]
  host-tree: [birch, pine, spruce, grassland]
  flesh-color: [yellow, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, brittle]
  gill-color: [yellow, brown]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [bell, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [banded, scaly, smooth]
  smell: [mild, mealy]
  spore-print: [brown]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 2, colors: ['#a87232', '#c89a54'], features: [striate] }
  hymenophore: { color: '#bc9252', attachment: adnate, spacing: medium }
  stipe: { height: 8.5, width: 0.28, colors: ['#d2b278', '#bc965a'], ring: zone, ringColor: '#f0ebde', bands: '#eee8d8' }
