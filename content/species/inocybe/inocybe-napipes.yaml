id: inocybe-napipes
edition: full
sciName: Inocybe napipes
authority: "J.E. Lange"
family: Inocybaceae
order: Agaricales
synonyms: [Astrosporina napipes]
commonNames:
  en: [Bulbous Fibrecap]
  fr: [Inocybe à pied bulbeux]
  it: []
  de: ["Rübenstieliger Risspilz"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas]
franceRecordCount: 293
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "High in muscarine: sweating, cramps and a slow pulse come on within 2 hours."
  fr: "Fortement muscarinien : sueurs, coliques et pouls ralenti apparaissent dans les 2 heures."
description:
  en: >-
    The dark chestnut cap, 2 to 5 cm wide, is radially fibrous and rises to a prominent boss. The brown, silky stem is paler at the top and swells abruptly into a whitish bulb like a small turnip, without a sharp rim. The gills turn from whitish to brown. It likes damp, acid, mossy ground under birch and conifers. A microscope confirms it.
  fr: >-
    Chapeau châtain foncé de 2 à 5 cm, fibrilleux radialement, à mamelon saillant. Le pied brun et soyeux, plus pâle au sommet, se renfle brusquement en un bulbe blanchâtre en forme de navet, sans rebord net. Lames blanchâtres puis brunes. Il aime les sols acides, humides et moussus, sous bouleaux et conifères. À confirmer au microscope.
summary:
  en: ["Dark cap with a prominent boss", "Turnip-shaped bulb", "Damp acid woods"]
  fr: ["Chapeau sombre à mamelon saillant", "Bulbe en navet", "Bois acides humides"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [rimmed-bulb, none]
  cap-color: [dark-brown, light-brown]
  host-tree: [birch, spruce, pine, beech, oak, alder]
  flesh-color: [white]
  cap-surface: [fibrous, cracked, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent, cobweb]
  stipe-color: [brown, white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild, foul]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 3.8, colors: ['#54351f', '#7a5434'], fibrils: '#422818' }
  hymenophore: { color: '#a08868', attachment: notched, spacing: crowded }
  stipe: { height: 6, width: 0.5, colors: ['#cbb492', '#8e6844', '#ded2ba'], shape: bulb }
