id: stereum-sanguinolentum
edition: full
sciName: Stereum sanguinolentum
authority: "(Alb. & Schwein.) Fr."
family: Stereaceae
order: Russulales
synonyms: [Thelephora sanguinolenta]
commonNames:
  en: ["Bleeding Conifer Crust", "Bleeding Stereum"]
  fr: [Stérée sanguinolente, Stéreum saignant]
  it: []
  de: [Blutender Nadelholz-Schichtpilz, Blutender Schichtpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 313
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "A paper-thin crust with no established rating."
  fr: "Croûte fine comme du papier, sans évaluation établie."
description:
  en: >-
    Thin, rounded patches merge into sheets, with the upper edge turned out as a wavy shelf about 1 cm wide, finely hairy and zoned in grey and brown. The smooth, greyish-buff fertile surface, sometimes tinged violet, quickly turns blood red when rubbed. It grows all year on dead wood and wounds of spruce, pine and larch, and causes a red streaking of the timber.
  fr: >-
    De minces plaques arrondies confluent en nappes, dont le bord supérieur se relève en un rebord ondulé d’environ 1 cm, finement velu, zoné de gris et de brun. La surface fertile, lisse, beige grisâtre, parfois violacée, devient vite rouge sang au frottement. Elle pousse toute l’année sur le bois mort et les blessures des épicéas, pins et mélèzes, dont elle rougit le bois.
summary:
  en: ["Thin, greyish-buff crust", "Turns blood red when rubbed", "On conifers"]
  fr: ["Mince croûte beige grisâtre", "Rougit comme du sang au frottement", "Sur conifères"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, gray, white, red]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, brown]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 2, colors: ['#80684c', '#b4a48a'], marginColor: '#e8e0cc', zones: 0.6, waviness: 0.9, surface: velvety, hymenophore: { kind: smooth, color: '#b09c84', bruiseColor: '#9c2020' }, flesh: { color: '#ccbc9c' } }
