id: galerina-marginata
edition: full
sciName: Galerina marginata
authority: "(Batsch) Kühner"
family: Hymenogastraceae
order: Agaricales
synonyms: [Galerina unicolor, Pholiota unicolor]
commonNames:
  en: ["Funeral Bell", "Deadly Galerina"]
  fr: [Galère marginée, Pholiote marginée, Galérine marginée]
  it: []
  de: [Gift-Häubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 2282
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Contains the same amatoxins as the Death Cap: vomiting and diarrhoea start after 6 to 24 hours, then the liver fails. Cooking does not destroy them."
  fr: "Contient les amatoxines de l’amanite phalloïde : vomissements et diarrhées après 6 à 24 heures, puis atteinte du foie. La cuisson ne les détruit pas."
description:
  en: >-
    The honey to tawny cap, 1.5 to 6 cm wide, is greasy when wet and dries to pale ochre, often in two tones. The gills turn from cream to rust. Below a thin ring, which often vanishes, the stem darkens and is streaked with silvery fibres, which can look like pale scales. The mealy smell may be absent. It grows in groups or small tufts on dead conifer and broadleaf wood and on woodchips, chiefly in autumn but also in winter.
  fr: >-
    Chapeau de 1,5 à 6 cm, miel à fauve, lubrifié par temps humide, ocre pâle et souvent bicolore en séchant. Lames crème puis rouille. Sous un anneau mince et souvent fugace, le pied brunit et se couvre de fibrilles argentées, qui peuvent imiter des écailles pâles. Odeur farineuse, parfois absente. En groupes ou petites touffes sur bois mort de conifères et de feuillus, et sur copeaux, surtout en automne, mais aussi en hiver.
summary:
  en: ["Honey-brown cap that dries paler", "Silvery fibres below a fragile ring", "Rusty gills, on dead wood"]
  fr: ["Chapeau miel pâlissant au sec", "Fibrilles argentées sous un anneau fragile", "Lames rouille, sur bois mort"]
lookAlikes:
  - id: kuehneromyces-mutabilis
    isExpertOnly: true
    distinguishingFeature:
      en: "Small brown scales that stand out below the ring; both can share a stump, so every stem must be checked."
      fr: "De petites écailles brunes, dressées sous l’anneau ; les deux peuvent partager une souche, chaque pied doit être vérifié."
    reverseFeature:
      en: "Flat silvery fibres below the ring, which can look like scales; the mealy smell may be absent, and the cap can be two-toned too."
      fr: "Des fibrilles argentées, plaquées sous l’anneau, pouvant imiter des écailles ; l’odeur farineuse peut manquer et le chapeau être bicolore lui aussi."
  - id: flammulina-velutipes
    distinguishingFeature:
      en: "A dark velvety stem that never has a ring, and white spores."
      fr: "Un pied sombre velouté, toujours sans anneau, et une sporée blanche."
    reverseFeature:
      en: "A silvery-fibred stem, a ring that often vanishes, and rusty spores; it also grows in winter."
      fr: "Un pied à fibrilles argentées, un anneau souvent fugace et une sporée rouille ; elle pousse aussi en hiver."
  - id: armillaria-mellea
    distinguishingFeature:
      en: "A larger cap with tiny central scales, a thick ring and white spores."
      fr: "Un chapeau plus grand, méchuleux au centre, un anneau épais et une sporée blanche."
    reverseFeature:
      en: "A small bald cap, a flimsy ring and rusty spores."
      fr: "Un petit chapeau nu, un anneau ténu et une sporée rouille."
  - id: armillaria-ostoyae
    distinguishingFeature:
      en: "A dark-scaled cap, a cottony ring and white spores."
      fr: "Un chapeau à mèches sombres, un anneau cotonneux et une sporée blanche."
    reverseFeature:
      en: "A smooth cap, a thin ring and rusty spores."
      fr: "Un chapeau lisse, un anneau mince et une sporée rouille."
  - id: hypholoma-capnoides
    distinguishingFeature:
      en: "Smoke-grey gills, no ring and purple-brown spores."
      fr: "Des lames gris fumée, pas d’anneau et une sporée brun violacé."
    reverseFeature:
      en: "Cream to rusty gills, rusty spores and a small ring that often vanishes."
      fr: "Des lames crème à rouille, une sporée rouille et un petit anneau souvent fugace."
  - id: psathyrella-piluliformis
    distinguishingFeature:
      en: "A white, ringless stem and gills that turn chocolate."
      fr: "Un pied blanc sans anneau et des lames devenant chocolat."
    reverseFeature:
      en: "A ringed stem that darkens below, and rusty gills."
      fr: "Un pied annelé, sombre vers le bas, et des lames rouille."
  - id: psilocybe-cyanescens
    distinguishingFeature:
      en: "A white stem bruising blue, and purple-black spores."
      fr: "Un pied blanc bleuissant et une sporée noir violacé."
    reverseFeature:
      en: "Rusty spores and a brown stem that never turns blue."
      fr: "Une sporée rouille et un pied brun, jamais bleuissant."
  - id: cyclocybe-cylindracea
    isExpertOnly: true
    distinguishingFeature:
      en: "A stout white stem with a large ring, and thick white flesh."
      fr: "Un pied blanc robuste à grand anneau et une chair blanche épaisse."
    reverseFeature:
      en: "A thin brown stem with a flimsy ring, and thin brownish flesh."
      fr: "Un pied brun grêle à anneau ténu et une chair mince, brunâtre."
  - id: phylloporus-pelletieri
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap and thick, golden, cross-veined gills, on soil."
      fr: "Un chapeau velouté et d’épaisses lames dorées anastomosées, au sol."
    reverseFeature:
      en: "A smooth, greasy cap and thin, cream to rusty gills, on wood that may be buried; the small ring can vanish."
      fr: "Un chapeau lisse et gras, de fines lames crème puis rouille, sur bois parfois enfoui ; le petit anneau peut disparaître."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, orange, yellow, dark-brown]
  host-tree: [spruce, pine, larch, beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, grassland]
  flesh-color: [brown, yellow, white]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, absent, cobweb]
  stipe-color: [brown, gray, yellow, white, black]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [hollow, solid]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, yellow, white]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [striate, plain]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth, scaly, banded]
  smell: [mealy, mild]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 3.5, colors: ['#a5662a', '#bd8236', '#d3a65c'], features: [hygrophanous, striate] }
  hymenophore: { color: '#b5833f', attachment: adnate, spacing: crowded }
  stipe: { height: 5.5, width: 0.5, colors: ['#cdb07c', '#8a6238', '#533a24'], ring: band, ringColor: '#bfa070', fibrils: '#ddd5c2' }
  flesh: { color: '#c09c62' }
