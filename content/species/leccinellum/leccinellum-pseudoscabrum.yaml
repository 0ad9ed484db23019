id: leccinellum-pseudoscabrum
edition: lite
sciName: Leccinellum pseudoscabrum
authority: "(Kallenb.) Mikšík"
family: Boletaceae
order: Boletales
synonyms: [Leccinum pseudoscabrum, Leccinum carpini, Leccinum griseum]
commonNames:
  en: [Hazel Bolete]
  fr: [Bolet rude des charmes]
  it: []
  de: [Hainbuchen-Raufußröhrling, Hainbuchen-Raufuß]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 1633
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Edible after thorough cooking; raw or undercooked, it upsets the stomach. The cap softens quickly and turns black in the pan, so only young ones are of interest."
  fr: "Comestible après une cuisson complète ; cru ou mal cuit, il cause des troubles digestifs. Le chapeau mollit vite et noircit à la poêle : seuls les jeunes ont un intérêt."
description:
  en: >-
    The cap of this early bolete, 4–12 cm wide, is characteristically dented and wrinkled as if hammered,
    olive-brown to dark grey-brown, and often cracks with age. The fine pores are cream to greyish ochre and
    darken where touched. The slender, dingy white stem has grey-brown to black scales, often in rows, and
    blackens on handling. Cut flesh turns from whitish to pinkish violet, then nearly black, usually without
    blue-green at the base. The smell is faint. It is common under hornbeam, less so under hazel, from early
    summer to autumn.
  fr: >-
    Bolet précoce au chapeau de 4 à 12 cm typiquement cabossé et ridé, comme martelé, brun olivâtre à
    gris-brun foncé, souvent craquelé avec l’âge. Pores fins, crème à ocre grisâtre, fonçant au toucher. Le
    pied élancé, blanc sale, porte des mèches gris-brun à noires, souvent alignées, et noircit à la
    manipulation. À la coupe, la chair blanchâtre passe au rose violacé puis presque au noir, d’ordinaire sans
    bleu-vert à la base. Odeur faible. Commun sous les charmes, plus rare sous les noisetiers, du début de
    l’été à l’automne.
summary:
  en: ["Dented, hammered-looking brown cap", "Flesh turning pinkish violet, then black", "With hornbeam or hazel"]
  fr: ["Chapeau brun cabossé, comme martelé", "Chair rose violacé puis noire", "Sous charmes ou noisetiers"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: leccinellum-crocipodium
    distinguishingFeature:
      en: "Yellow pores and a yellowish stem; with oak."
      fr: "Des pores jaunes et un pied jaunâtre ; sous chênes."
    reverseFeature:
      en: "Cream to greyish pores and a dingy white stem; with hornbeam or hazel."
      fr: "Des pores crème à grisâtres et un pied blanc sale ; sous charmes ou noisetiers."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, gray, olive, black]
  pore-color: [white, gray, brown, yellow]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [hornbeam]
  flesh-color-change: [gray-black, pink-red]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, cracked, viscid]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-ring: [absent]
  stipe-color: [white, gray, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black, brown]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [deep]
morphology:
  cap: { diameter: 8, heightRatio: 0.68, waviness: 0.9, colors: ['#56432e', '#6a553a', '#85704e'], mottleColor: '#8c7850', wrinkles: 1, velvet: 0.15 }
  hymenophore: { kind: pores, youngColor: '#e9e2ca', color: '#d0c4a0', marginColor: '#dcd2b4', tubeColor: '#c6ba98', bruiseColor: '#6e5e52', poreSize: 0.06, angularity: 0.15, bulge: 0.18 }
  stipe: { height: 11, radii: [0.7, 0.9, 1.1, 1.3, 1.15], colors: ['#e0d9c6', '#d4ccb8', '#c8bea8'], scabers: { color: '#3e352e', spacing: 0.1 } }
  flesh: { color: '#efe9d8', pigments: [], changes: [{ zone: all, color: '#ad929a', strength: 0.85 }, { zone: cap, color: '#6a5a66', strength: 0.7 }, { zone: apex, color: '#463c46', strength: 0.8 }] }
