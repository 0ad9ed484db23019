id: baeospora-myosura
edition: full
sciName: Baeospora myosura
authority: "(Fr.) Singer"
family: Marasmiaceae
order: Agaricales
synonyms: [Baeospora conigena, Collybia conigena, Collybia friesii]
commonNames:
  en: [Conifercone Cap]
  fr: [Collybie queue de souris, Collybie queue de rat]
  it: []
  de: [Mäuseschwanz, Mäuseschwanz-Rübling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 708
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too small to have been tried as food; do not eat."
  fr: "Trop menue pour avoir un usage alimentaire ; à ne pas consommer."
description:
  en: >-
    This little autumn mushroom sprouts from fallen pine and spruce cones. The smooth cap, 1 to 2 cm wide, is pale tan with a lighter margin and soon lies flat. Its narrow, whitish gills are remarkably crowded. The pinkish-beige stem looks dusted with flour and ends in a hairy white root, the mouse tail of its scientific name. The smell is slight.
  fr: >-
    Cette petite collybie d’automne sort des cônes tombés de pins et d’épicéas. Chapeau lisse de 1 à 2 cm, vite plat, brun clair à marge plus pâle. Les lames, étroites et blanchâtres, sont remarquablement serrées. Le pied, beige rosé, comme poudré de farine, se termine par une racine hérissée de poils blancs, la queue de souris qui lui vaut son nom. Odeur faible.
summary:
  en: ["On conifer cones in autumn", "Extremely crowded gills", "Powdery beige stem"]
  fr: ["Sur cônes en automne", "Lames extrêmement serrées", "Pied beige poudré"]
lookAlikes:
  - id: strobilurus-tenacellus
    distinguishingFeature:
      en: "A smooth, ochre stem and wider-set gills, mostly in spring."
      fr: "Un pied lisse, ocre, et des lames moins serrées, surtout au printemps."
    reverseFeature:
      en: "A powdery stem and very crowded gills, in autumn."
      fr: "Un pied poudré et des lames très serrées, en automne."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, white]
  host-tree: [pine, spruce]
  flesh-color-change: [none]
  flesh-color: [white, brown]
  cap-surface: [dry]
  cap-diameter: [under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid, hollow]
  substrate: [cone]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [attached, free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: flat, diameter: 1.6, colors: ['#ac8458','#dac6a4'] }
  hymenophore: { color: '#e8e0ce', attachment: notched, spacing: crowded }
  stipe: { height: 3, width: 0.15, colors: ['#dcccb6','#bca084'], mycelium: '#eee8dc' }
