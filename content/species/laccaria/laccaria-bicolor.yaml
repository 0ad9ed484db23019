id: laccaria-bicolor
edition: full
sciName: Laccaria bicolor
authority: "(Maire) P.D. Orton"
family: Hydnangiaceae
order: Agaricales
synonyms: []
commonNames:
  en: [Bicoloured Deceiver]
  fr: [Laccaire bicolore]
  it: []
  de: [Zweifarbiger Lacktrichterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 656
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Eaten in places like the deceiver, but only one source consulted rates it edible, too few to recommend it."
  fr: "Consommé par endroits comme le laccaire laqué, il n’est dit comestible que par une seule source, trop peu pour le recommander."
description:
  en: "Lift the whole stem to find the lilac down at its base, the mark of this deceiver. The finely scurfy cap, 2 to 7 cm wide, is pinkish tawny and dries paler. Its thick, spaced gills are tinged lilac when young. The long stem is coarsely fibrous and red-brown. It grows mainly with pine, spruce and birch on poor, acid soil."
  fr: "Il faut dégager tout le pied pour voir le feutrage lilas de sa base, marque de ce laccaire. Le chapeau finement pelucheux, de 2 à 7 cm, fauve rosé, pâlit au sec. Les lames épaisses et espacées sont teintées de lilas dans la jeunesse. Long pied roux, grossièrement fibreux. Surtout sous pins, épicéas et bouleaux, sur sol pauvre et acide."
summary:
  en: ["Lilac down at the stem base", "Lilac-pink, spaced gills", "Tawny cap"]
  fr: ["Feutrage lilas à la base du pied", "Lames rose lilas espacées", "Chapeau fauve"]
lookAlikes:
  - id: laccaria-proxima
    distinguishingFeature:
      en: "White down at the base, and pink gills."
      fr: "Un feutrage basal blanc et des lames roses."
    reverseFeature:
      en: "Lilac down at the base."
      fr: "Un feutrage basal lilas."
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
  spore-print: [white]
  cap-color: [light-brown, orange, pink]
  host-tree: [spruce, pine, birch, beech]
  flesh-color: [orange-red, white, brown]
  cap-surface: [dry, scaly]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, orange, red, purple]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-color: [pink, purple]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 4.5, colors: ['#ac704c', '#bc8860', '#c89c78'], scales: '#a06844' }
  hymenophore: { color: '#c4a0b0', attachment: adnate, spacing: distant }
  stipe: { height: 8, width: 0.7, colors: ['#b47c58', '#a86c4c', '#a080bc'], fibrils: '#8c5838', mycelium: '#a484c4' }
  flesh: { color: '#d4b09c' }
