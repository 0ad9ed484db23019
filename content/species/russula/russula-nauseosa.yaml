id: russula-nauseosa
edition: full
sciName: Russula nauseosa
authority: "(Pers.) Fr."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Nauseous Brittlegill]
  fr: [Russule précoce, Russule nauséeuse]
  it: []
  de: [Geriefter Weichtäubling, Bunter Fichten-Täubling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 315
fruitingMonths: [6, 7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Flimsy, sometimes slightly acrid, and not rated by the lists consulted."
  fr: "Inconsistante, parfois un peu âcre, et non évaluée par les listes consultées."
description:
  en: >-
    This small, flimsy species has a cap 2 to 6 cm wide in washed-out shades of wine pink, olive and brown, with a clearly furrowed edge. The spaced gills become deep yellow. The white stem is soft and greys a little. Despite its name it has little smell. It appears early under spruce, mainly in the mountains, and needs a microscope for confirmation.
  fr: >-
    Cette petite espèce fragile a un chapeau de 2 à 6 cm aux tons délavés de rose vineux, d’olive et de brun, à marge nettement cannelée. Les lames espacées deviennent jaune foncé. Le pied blanc, mou, grisonne un peu. Malgré son nom, elle est peu odorante. Elle paraît tôt sous les épicéas, surtout en montagne, et se confirme au microscope.
summary:
  en: ["Small, washed-out, furrowed cap", "Deep yellow gills", "Under spruce"]
  fr: ["Petit chapeau délavé et cannelé", "Lames jaune foncé", "Sous épicéas"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [purple, pink, olive, light-brown, red]
  host-tree: [spruce, pine]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-color: [white, gray]
  stipe-width: [3-to-10, over-10]
  gill-color: [yellow]
  spore-print: [yellow]
  smell: [mild, fruity]
  cap-margin: [striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4.2, colors: ['#746448', '#a87478'], features: [viscid, striate] }
  hymenophore: { color: '#e4c068', attachment: adnate, hasEqualGills: true }
  stipe: { height: 4, width: 0.9, colors: ['#f0ece0'] }
