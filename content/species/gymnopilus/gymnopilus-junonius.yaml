id: gymnopilus-junonius
edition: full
sciName: Gymnopilus junonius
authority: "(Fr.) P.D. Orton"
family: Strophariaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Spectacular Rustgill"]
  fr: [Pholiote remarquable, Gymnopile remarquable]
  it: []
  de: [Beringter Flämmling, Prächtiger Flämmling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1222
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Intensely bitter and listed as poisonous. Hallucinations are reported from Asian and American relatives."
  fr: "Très amer et classé toxique. Des hallucinations sont rapportées pour des espèces voisines d’Asie et d’Amérique."
description:
  en: >-
    Spectacular golden-orange clumps grow at the foot of trees and stumps, mostly broadleaf. The dry, fleshy cap, 6 to 18 cm wide, is covered with fine flat fibres. The crowded gills turn from yellow to bright rust. The thick stem swells in the middle and carries a ring soon dusted with rusty spores. The flesh is yellow and firm. It fruits from late summer through autumn.
  fr: >-
    Ses spectaculaires touffes jaune orangé naissent au pied des arbres et des souches, surtout de feuillus. Chapeau sec et charnu de 6 à 18 cm, couvert de fines fibrilles apprimées. Lames serrées, jaunes puis rouille vif. Le pied épais et ventru porte un anneau vite poudré de spores rouille. Chair jaune et ferme. De la fin de l’été à l’automne.
summary:
  en: ["Large golden-orange fibrous cap", "Swollen stem with a rusty ring", "Clumps at the foot of trees"]
  fr: ["Grand chapeau jaune orangé fibrilleux", "Pied ventru à anneau rouillé", "Touffes au pied des arbres"]
lookAlikes:
  - id: armillaria-mellea
    distinguishingFeature:
      en: "Whitish gills and flesh, and white spores."
      fr: "Des lames et une chair blanchâtres, et une sporée blanche."
    reverseFeature:
      en: "Yellow flesh and bright rusty gills."
      fr: "Une chair jaune et des lames rouille vif."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [orange, yellow, light-brown]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, pine, spruce]
  flesh-color: [yellow]
  cap-surface: [fibrous, dry, scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [yellow, orange, brown]
  stipe-shape: [swollen, rooting, cylindrical]
  stipe-interior: [solid]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-color: [yellow, orange, brown]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [brown]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 12, colors: ['#c67a26', '#d89a38'], fibrils: '#ad6420' }
  hymenophore: { color: '#c4862e', attachment: adnate, spacing: crowded }
  stipe: { height: 12, width: 2.1, colors: ['#dfb858', '#c48a38', '#96602a'], shape: club, ring: band, ringColor: '#b06c28' }
  flesh: { color: '#e6cc72' }
