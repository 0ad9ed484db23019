id: cortinarius-saniosus
edition: full
sciName: Cortinarius saniosus
authority: "(Fr.) Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius aureomarginatus, Cortinarius bavaricus, Cortinarius chrysomallus]
commonNames:
  en: [Golden banded webcap]
  fr: []
  it: []
  de: [Gelbfaseriger Raukopf, Gelbgeschmückter Gürtelfuß]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas]
franceRecordCount: 260
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tiny, unrated and coloured like poisonous webcaps; it can appear on lawns where children play. Do not eat."
  fr: "Minuscule, non classé et coloré comme des cortinaires toxiques, il peut pousser sur les pelouses où jouent les enfants. Ne pas consommer."
description:
  en: "Golden-yellow veil girdles the thin, brownish stem and fringes the cap of this small webcap. The cap is 1 to 3 cm wide, sharply bossed and tawny brown, drying to yellow-ochre. The gills are ochre to cinnamon and the smell is faint. It forms troops on damp, often clayey ground under willow, poplar, birch, lime and oak, including in parks."
  fr: "Un voile jaune d’or ceinture le pied mince et brunâtre de ce petit cortinaire et en frange le chapeau. Celui-ci, de 1 à 3 cm, à mamelon aigu, est brun fauve puis jaune ocre au sec. Lames ocre à cannelle, odeur faible. En troupes sur sol humide, souvent argileux, sous saules, peupliers, bouleaux, tilleuls et chênes, jusque dans les parcs."
summary:
  en: ["Small, pointed, tawny cap", "Golden girdles on a thin stem"]
  fr: ["Petit chapeau fauve pointu", "Pied mince ceinturé de jaune d’or"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain, striate]
  spore-print: [brown]
  cap-color: [light-brown, orange, yellow, dark-brown]
  host-tree: [other-broadleaf, poplar, birch, oak, beech, chestnut, hornbeam]
  flesh-color: [brown, yellow]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [yellow, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [brown, yellow]
  gill-spacing: [crowded, distant]
  cap-shape: [umbonate, bell]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [banded]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 2.4, colors: ['#844c24', '#a86c30', '#c4944c'], features: [hygrophanous] }
  hymenophore: { color: '#a87038', attachment: adnate }
  stipe: { height: 4.5, width: 0.35, colors: ['#c49c5c', '#94663a'], bands: '#dcb838', ring: cortina }
  flesh: { color: '#b08848' }
