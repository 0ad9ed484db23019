id: cyclocybe-cylindracea
edition: full
sciName: Cyclocybe cylindracea
authority: "(DC.) Vizzini & Angelini"
family: Strophariaceae
order: Agaricales
synonyms: [Agrocybe cylindracea, Pholiota cylindracea, Agrocybe aegerita, Cyclocybe aegerita, Pholiota aegerita]
commonNames:
  en: [Poplar Fieldcap]
  fr: ["Pholiote du peuplier", "Agrocybe du peuplier", "Pivoulade"]
  it: [Piopparello, Pioppino]
  de: [Südlicher Ackerling]
  es: ["Seta de chopo"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 658
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A prized, widely cultivated mushroom, eaten young and cooked. Avoid those from roadside trees."
  fr: "Comestible réputé et cultivé, à consommer jeune et cuit. Évitez les récoltes des arbres de bord de route."
description:
  en: >-
    Clusters burst from trunks and stumps of poplar and willow from spring to autumn, most often in the south. The cap, 3 to 12 cm wide, is dark brown in the button, then fades to cream, wrinkling and cracking. Pale gills turn tobacco brown. The firm, whitish stem keeps a broad ring, and the white flesh smells fruity, a little like a wine cask.
  fr: >-
    Ses touffes jaillissent des troncs et souches de peupliers et de saules, du printemps à l’automne, surtout dans le Midi. Chapeau de 3 à 12 cm, brun foncé puis crème, ridé et souvent crevassé. Lames pâles devenant tabac. Pied ferme, blanchâtre, à anneau ample et persistant. Chair blanche, à odeur fruitée un peu vineuse.
summary:
  en: ["Wrinkled cap fading from brown to cream", "Firm white stem with a broad ring", "Tufts on poplar or willow"]
  fr: ["Chapeau ridé, brun puis crème", "Pied blanc ferme à anneau ample", "Touffes sur peuplier ou saule"]
lookAlikes:
  - id: hemipholiota-populnea
    distinguishingFeature:
      en: "Woolly white scales on the cap and a very thick stem."
      fr: "Des mèches laineuses blanches sur le chapeau et un pied très épais."
    reverseFeature:
      en: "A bald cap and a slender stem with a skin-like ring."
      fr: "Un chapeau nu et un pied élancé à anneau membraneux."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, white, dark-brown]
  host-tree: [poplar, other-broadleaf]
  flesh-color: [white]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [present]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [fleshy]
  gill-color: [brown, white, gray]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly]
  smell: [fruity, mild, mealy]
  spore-print: [brown]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#a87c4a', '#d5ba8c', '#ebe0c6'], features: [wrinkled] }
  hymenophore: { color: '#a58660', attachment: adnate, spacing: crowded, youngColor: '#e4dac4' }
  stipe: { height: 10, width: 1.3, colors: ['#eee7d6', '#cdb692'], ring: skirt }
