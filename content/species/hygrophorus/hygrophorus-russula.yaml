id: hygrophorus-russula
edition: full
sciName: Hygrophorus russula
authority: "(Schaeff.) Kauffman"
family: Hygrophoraceae
order: Agaricales
synonyms: [Tricholoma russula]
commonNames:
  en: [Pinkmottle woodwax]
  fr: [Hygrophore russule]
  it: []
  de: [Geflecktblättriger Schneckling]
  es: [Carlet]
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, uib-bolets]
franceRecordCount: 380
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Sold in Catalan markets though sometimes bitter; only one source consulted rates it edible, too few to recommend it."
  fr: "Vendu sur les marchés catalans bien que parfois amer, il n’est dit comestible que par une source consultée, trop peu pour le recommander."
description:
  en: "Wine-pink blotches spread over the cap, gills and stem of this compact woodwax as it ages. The cap is 6 to 15 cm across and sticky only when wet. Its whitish gills are unusually crowded for the genus. The stout stem is fibrous and does not snap like that of a brittlegill. It forms rings under oak and beech on warm limestone soils."
  fr: "Des taches rose vineux gagnent avec l’âge le chapeau, les lames et le pied de cet hygrophore compact. Le chapeau, de 6 à 15 cm, n’est visqueux que par temps humide. Les lames blanchâtres sont inhabituellement serrées pour le genre. Le pied trapu, fibreux, ne casse pas comme celui d’une russule. En cercles sous chênes et hêtres, sur sol calcaire chaud."
summary:
  en: ["Blotched wine-pink all over", "Rather crowded, spotted gills", "Stout, fibrous stem"]
  fr: ["Entièrement taché de rose vineux", "Lames assez serrées, tachetées", "Pied trapu et fibreux"]
lookAlikes:
  - id: tricholomopsis-rutilans
    distinguishingFeature:
      en: "Yellow gills and flesh, on conifer wood."
      fr: "Des lames et une chair jaunes, sur bois de conifères."
    reverseFeature:
      en: "Whitish gills spotted wine-red, on soil."
      fr: "Des lames blanchâtres tachées de vineux, au sol."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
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
  cap-color: [pink, red, purple, white]
  host-tree: [oak, beech, chestnut]
  flesh-color: [white, orange-red]
  cap-surface: [viscid, dry, scaly]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, red]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  gill-color: [white, pink, red]
  gill-spacing: [crowded]
  cap-shape: [convex, funnel]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10.5, colors: ['#a04858', '#c48088', '#e4c8c4'], mottle: '#94384c', features: [inrolled] }
  hymenophore: { color: '#eee0d4', attachment: adnate, spacing: crowded, spots: '#ac5464' }
  stipe: { height: 6, width: 2.4, colors: ['#eee4dc', '#d8acac'], fibrils: '#b46470' }
