id: amanita-ovoidea
edition: full
sciName: Amanita ovoidea
authority: "(Bull.) Link"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita coccolla, Amanita gigantea, Amanita leiocephala]
commonNames:
  en: [Bearded Amanita]
  fr: ["Amanite ovoïde"]
  it: []
  de: [Eier-Wulstling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 302
fruitingMonths: [8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Traditionally eaten in the south, but suspected in kidney poisonings and easily confused with Amanita proxima and the deadly white amanitas. Do not eat it."
  fr: "Consommée par tradition dans le Midi, mais suspectée dans des atteintes rénales et facile à confondre avec Amanita proxima et les amanites blanches mortelles. Ne la consommez pas."
description:
  en: "A massive white mushroom that stays egg-shaped for a long time before opening to 10 to 25 cm. Creamy shreds hang from the cap edge, and the ring has the texture of whipped cream, soon smearing away. The thick, fleecy stem sits in a whitish to pale ochre sac. The smell recalls the seashore. It pushes up through chalky soil under oak and pine, mainly around the Mediterranean."
  fr: "Champignon blanc et massif, longtemps ovoïde avant de s’étaler sur 10 à 25 cm. Des lambeaux crémeux pendent à la marge, et l’anneau, à consistance de crème fouettée, disparaît vite. Le pied, épais et floconneux, sort d’une volve blanchâtre à ocre pâle. Odeur un peu marine. Il soulève la terre calcaire sous les chênes et les pins, surtout en région méditerranéenne."
summary:
  en: ["Massive and white", "Ring like whipped cream", "Thick, pale sac"]
  fr: ["Massif et blanc", "Anneau crémeux", "Volve épaisse et pâle"]
lookAlikes:
  - id: amanita-verna
    distinguishingFeature:
      en: "A slender, smooth stem with a membranous ring."
      fr: "Un pied élancé, lisse, à anneau membraneux."
    reverseFeature:
      en: "A massive build and a creamy ring that smears."
      fr: "Un port massif et un anneau crémeux qui colle aux doigts."
  - id: amanita-strobiliformis
    distinguishingFeature:
      en: "Thick greyish plates on the cap, and no sac."
      fr: "D’épaisses plaques grisâtres et pas de volve en sac."
    reverseFeature:
      en: "A bare cap and a true sac."
      fr: "Un chapeau nu et une vraie volve en sac."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, pine]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, warty]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [convex, bell]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [scaly]
  smell: [fishy, mild, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 16, colors: ['#eee8d6', '#f2eee2'], features: [fringed] }
  hymenophore: { color: '#f1ebd8', attachment: free, spacing: crowded }
  stipe: { height: 14, width: 3.6, colors: ['#f0ece0'], shape: bulb, ring: zone, ringColor: '#f4f0e4', volva: sac, volvaColor: '#e6d8b6', scales: '#e6e0ce' }
