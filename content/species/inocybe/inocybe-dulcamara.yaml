id: inocybe-dulcamara
edition: full
sciName: Inocybe dulcamara
referenceName: Mallocybe dulcamara
authority: '(Pers.) P. Kumm.'
family: Inocybaceae
order: Agaricales
synonyms: [Mallocybe dulcamara]
commonNames:
  en: [Bittersweet Fibrecap]
  fr: [Inocybe doux-amer]
  it: []
  de: [Bittersüßer Rißpilz]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18]
franceRecordCount: 453
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous, like the other fibrecaps, because of the risk of muscarine."
  fr: "Tenu pour toxique, comme les autres inocybes, en raison du risque muscarinien."
description:
  en: >-
    The ochre to yellow-brown cap, 2 to 5 cm wide, is low, felted and not split like that of most fibrecaps. The broadly attached gills are olive-yellow, then cinnamon. The short stem soon becomes hollow and keeps a trace of cobweb veil. It colonises bare, sandy or gravelly ground with willow, poplar or pine. The name covers several species that differ only under the microscope.
  fr: >-
    Chapeau de 2 à 5 cm, ocre à brun-jaune, bas et feutré, non fendillé à la différence de la plupart des inocybes. Lames largement adnées, jaune olivâtre puis cannelle. Pied court, vite creux, gardant une trace de cortine. Il colonise les sols nus, sableux ou graveleux, avec saules, peupliers ou pins. Ce nom couvre plusieurs espèces séparables au seul microscope.
summary:
  en: ["Felted ochre cap", "Olive-yellow gills", "Short hollow stem, on bare ground"]
  fr: ["Chapeau ocre feutré", "Lames jaune olivâtre", "Pied court et creux, sur sol nu"]
lookAlikes:
  - id: inocybe-flocculosa
    distinguishingFeature:
      en: "Paler beige gills, a solid stem and a spermatic smell."
      fr: "Des lames beige pâle, un pied plein et une odeur spermatique."
    reverseFeature:
      en: "Yellowish gills and a short hollow stem."
      fr: "Des lames jaunâtres et un pied court et creux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown]
  host-tree: [other-broadleaf, poplar, pine, birch, spruce]
  flesh-color: [yellow, white, brown]
  cap-surface: [hairy, fibrous, scaly]
  cap-diameter: [under-6]
  stipe-ring: [cobweb, absent]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown, olive]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [mild, fruity]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.6, colors: ['#a67a3a', '#c09a54'], scales: '#9a7034', features: [velvety] }
  hymenophore: { color: '#a88a46', attachment: adnate, spacing: medium }
  stipe: { height: 3.5, width: 0.55, colors: ['#cdb276', '#aa864c'], ring: cortina }
  flesh: { color: '#dcc88e' }
