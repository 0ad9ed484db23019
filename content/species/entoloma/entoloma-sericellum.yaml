id: entoloma-sericellum
edition: full
sciName: Entoloma sericellum
authority: "(Fr.) P. Kumm."
family: Entolomataceae
order: Agaricales
synonyms: [Alboleptonia sericella, Rhodophyllus sericellus, Rhodophyllus carneoalbus]
commonNames:
  en: [Cream Pinkgill]
  fr: [Entolome blanc soyeux]
  it: []
  de: [Weißer Glöckling, Mattweißer Rötling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 418
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated suspect, and similar to other small white mushrooms that are dangerous. Do not eat."
  fr: "Jugé suspect, et semblable à d’autres petits champignons blancs dangereux. Ne pas consommer."
description:
  en: "The small, silky white cap, 1 to 3 cm across, yellows to cream with age and may flatten or dip in the middle. Its fairly spaced gills are white at first, then clearly pink. The thin, fragile stem is white and somewhat translucent, and the smell is faint. It grows scattered in mossy grassland and open woods from late summer."
  fr: "Le petit chapeau blanc et soyeux, de 1 à 3 cm, devient crème jaunâtre avec l’âge et s’aplanit ou se creuse parfois au centre. Les lames assez espacées, d’abord blanches, sont ensuite franchement roses. Le pied mince et fragile est blanc, un peu translucide ; odeur faible. Dispersé dans les prés moussus et les bois clairs, dès la fin de l’été."
summary:
  en: ["Small, silky white cap", "Gills turning pink", "Thin, translucent stem"]
  fr: ["Petit chapeau blanc soyeux", "Lames rosissantes", "Pied mince et translucide"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [pink]
  cap-color: [white, yellow]
  host-tree: [grassland, oak, beech, chestnut, hornbeam, birch, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, fibrous]
  cap-diameter: [under-6]
  stipe-color: [white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow, solid]
  gill-color: [pink, white]
  gill-spacing: [distant]
  cap-shape: [convex, bell, funnel]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 1.8, colors: ['#e8dcbc', '#f0ecdc'] }
  hymenophore: { color: '#e8c8bc', attachment: adnate, spacing: distant, youngColor: '#f2eee4' }
  stipe: { height: 4, width: 0.22, colors: ['#f0eee4', '#e8e4d4'] }
