id: porphyrellus-porphyrosporus
edition: lite
sciName: Porphyrellus porphyrosporus
authority: "(Fr. & Hök) E.-J. Gilbert"
family: Boletaceae
order: Boletales
synonyms: [Boletus porphyrosporus, Tylopilus porphyrosporus, Porphyrellus pseudoscaber]
commonNames:
  en: [Dusky Bolete]
  fr: [Bolet porphyre, Bolet à spores pourpres]
  it: []
  de: [Düsterer Porphyrröhrling, Düsterer Röhrling, Porphyr-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 401
fruitingMonths: [7, 8, 9, 10]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted calls it edible, which is not enough, and its musty flesh has a poor reputation. Do not eat it."
  fr: "Une seule des listes consultées le dit comestible, ce qui ne suffit pas, et sa chair a mauvaise réputation. Ne le consommez pas."
description:
  en: >-
    A sombre bolete, sepia to sooty brown all over. The cap is 5 to 15 cm wide, dry and velvety. The pores are
    greyish, then dull pinkish brown to dark brown, and bruise blue-green or blackish. The stem matches the cap,
    is velvety and has no net; its base is whitish. The white flesh slowly turns pinkish, grey or in places
    blue-green, and smells sour or musty. The spores are purplish brown. It grows in summer and autumn on acid
    soil under spruce, fir, pine or beech, chiefly in the mountains and the north.
  fr: >-
    Bolet entièrement sombre, brun sépia à fuligineux. Chapeau de 5 à 15 cm, sec et velouté. Les pores, grisâtres
    puis brun rosâtre et enfin brun foncé, se tachent de bleu-vert ou de noirâtre. Pied concolore au chapeau,
    velouté, sans réseau, blanchâtre à la base. La chair blanche vire lentement au rosâtre, au gris ou par
    endroits au bleu-vert ; odeur aigrelette, peu agréable. Sporée brun pourpré. Surtout montagnard, il vient en
    été et en automne sur sol acide, sous les épicéas, les sapins et les pins, ainsi que dans les hêtraies.
summary:
  en: ["Cap and stem both velvety sooty brown", "Grey-brown pores", "White flesh turning pinkish, grey or blue-green"]
  fr: ["Chapeau et pied veloutés, brun fuligineux", "Pores gris-brun", "Chair blanche virant au rosâtre, au gris ou au bleu-vert"]
lookAlikes:
  - id: strobilomyces-strobilaceus
    distinguishingFeature:
      en: "Thick blackish scales on the cap and a woolly stem."
      fr: "De grosses écailles noirâtres sur le chapeau et un pied laineux."
    reverseFeature:
      en: "A cap and stem that are evenly velvety, without scales."
      fr: "Un chapeau et un pied veloutés, sans écailles."
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "A whitish stem with dark scales, under birch."
      fr: "Un pied blanchâtre à mèches sombres, sous les bouleaux."
    reverseFeature:
      en: "A velvety stem as dark as the cap, without scales."
      fr: "Un pied velouté aussi sombre que le chapeau, sans mèches."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, gray, light-brown, olive, black]
  pore-color: [brown, gray, pink]
  pore-bruising: [blue, brown]
  stipe-ornament: [plain]
  host-tree: [spruce, pine, beech, oak]
  flesh-color-change: [pink-red, weak-blue, gray-black, none]
  flesh-color: [white]
  pore-size: [fine, wide]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-color: [brown, gray, black]
  stipe-shape: [cylindrical, swollen]
  stipe-base-flesh: [same, brown, blue-green]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [mountain-or-north, lowland]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 10, heightRatio: 0.58, waviness: 0.7, colors: ['#43352c', '#524236', '#685646'], mottleColor: '#5a5040', velvet: 0.95 }
  hymenophore: { kind: pores, youngColor: '#aa9c8c', color: '#836a5c', marginColor: '#948070', tubeColor: '#8a7466', bruiseColor: '#2f4446', poreSize: 0.08, angularity: 0.5, bulge: 0.12 }
  stipe: { height: 10.5, radii: [1.05, 1.15, 1.35, 1.55, 1.4], colors: ['#5f4c3e', '#4e3d32', '#544236', '#b8ac98'], streaks: { color: '#382c24', strength: 0.4 } }
  flesh: { color: '#ece6da', pigments: [], changes: [{ zone: cap, color: '#d0aca2', strength: 0.5 }, { zone: stipe, color: '#b0a09a', strength: 0.5 }, { zone: aboveTubes, color: '#7fa0a0', strength: 0.5 }] }
