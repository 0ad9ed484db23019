id: hebeloma-pusillum
edition: full
sciName: Hebeloma pusillum
authority: "J.E. Lange"
family: Hymenogastraceae
order: Agaricales
synonyms: []
commonNames:
  en: [Dwarf Poisonpie]
  fr: [Hébélome nain]
  it: []
  de: [Winziger Fälbling, Moor-Fälbling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 265
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Too small to tempt, and listed with the other poisonpies as a cause of stomach upset."
  fr: "Trop petit pour tenter, et classé avec les autres hébélomes parmi les causes de troubles digestifs."
description:
  en: >-
    A dwarf poisonpie of wet ground under willows. The sticky cap, only 1 to 2.5 cm wide, has a red-brown boss and a much paler edge. Its pale clay gills carry tiny droplets when young. The thin whitish stem is powdered and has no veil, and the smell is faintly of radish. Other small willow species can be ruled out only with a microscope.
  fr: >-
    Hébélome nain des sols mouillés, sous les saules. Le chapeau visqueux, de 1 à 2,5 cm seulement, montre un mamelon brun-roux et une marge bien plus pâle. Lames argile clair, perlées de fines gouttelettes dans la jeunesse. Pied grêle, blanchâtre, poudré, sans cortine ; faible odeur de radis. Seul le microscope écarte les autres petites espèces des saulaies.
summary:
  en: ["Tiny sticky cap with a red-brown boss", "Thin powdered stem", "Wet ground under willows"]
  fr: ["Petit chapeau visqueux à mamelon brun-roux", "Pied grêle poudré", "Saulaies humides"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none, clear]
  volva: [none]
  cap-color: [light-brown, dark-brown, white]
  host-tree: [other-broadleaf, poplar]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [umbonate, convex]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [radish, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 1.8, colors: ['#84502e', '#b88e62', '#e0d0b2'], features: [viscid] }
  hymenophore: { color: '#b8a07e', attachment: notched, spacing: medium }
  stipe: { height: 3.5, width: 0.22, colors: ['#ece5d4', '#d2bc98'] }
