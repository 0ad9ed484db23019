id: macrolepiota-mastoidea
edition: full
sciName: Macrolepiota mastoidea
authority: "(Fr.) Singer"
family: Agaricaceae
order: Agaricales
synonyms: [Lepiota mastoidea, Leucocoprinus mastoideus, Lepiota rickenii, Lepiota umbonata, Macrolepiota gracilenta, Macrolepiota rickenii]
commonNames:
  en: [Slender Parasol]
  fr: ["Lépiote mamelonnée", "Lépiote grêle"]
  it: []
  de: [Zitzen-Riesenschirmling, Zitzen-Schirmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1601
fruitingMonths: [8,9,10,11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "The caps are edible cooked through, never raw, but small specimens overlap in size with deadly dapperlings and must be left."
  fr: "Les chapeaux sont comestibles bien cuits, jamais crus, mais les petits sujets ont la taille de lépiotes mortelles et doivent être laissés."
description:
  en: "A graceful parasol with a cream cap of 8 to 14 cm, rising to a pointed brown nipple and sprinkled with fine, pale brown granular scales. The gills are white and free. The slender stem is only faintly speckled, with a small bulb and a fairly simple ring that can be moved. The flesh does not redden. It grows in open broadleaved woods, along edges and in rough grass."
  fr: "Gracieuse lépiote à chapeau crème de 8 à 14 cm, dressé en un mamelon brun et pointu, parsemé de fines squames granuleuses brun clair. Lames blanches et libres. Le pied, élancé, à peine moucheté, a un petit bulbe et un anneau assez simple, mobile. La chair ne rougit pas. Dans les bois clairs de feuillus, les lisières et les friches herbeuses."
summary:
  en: ["Pointed brown nipple", "Fine scales on a cream cap", "Faintly speckled stem with a movable ring"]
  fr: ["Mamelon brun pointu", "Fines squames sur fond crème", "Pied à peine moucheté, anneau mobile"]
lookAlikes:
  - id: macrolepiota-excoriata
    distinguishingFeature:
      en: "A cap skin torn in a star shape, and a shorter, smooth stem."
      fr: "Une cuticule déchirée en étoile et un pied plus court, lisse."
    reverseFeature:
      en: "A sharp nipple and a long, finely speckled stem."
      fr: "Un mamelon aigu et un long pied finement moucheté."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, grassland, pine, other-broadleaf]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [scaly, cracked]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [present]
  stipe-color: [white, brown]
  stipe-shape: [swollen]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [umbonate, bell]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [scaly, banded, smooth]
  smell: [mild]
  spore-print: [white]
  ring-type: [sliding, narrow, skirt]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 11, colors: ['#d8c4a2', '#eee6d4'], disc: '#8e6c48', scales: '#b89a72' }
  hymenophore: { color: '#f1ecdc', attachment: free, spacing: crowded }
  stipe: { height: 15, width: 1.1, colors: ['#e8dec8'], shape: bulb, ring: band, bands: '#c8b28e' }
