id: tuber-aestivum
edition: full
sciName: Tuber aestivum
authority: "Vittad."
family: Tuberaceae
order: Pezizales
synonyms: [Aschion nigrum, Tuber blotii, Tuber bohemicum, Tuber culinare, Tuber gallicum, Tuber uncinatum]
commonNames:
  en: [Summer Truffle]
  fr: [Truffe d'été, Truffe d'automne, Truffe de Bourgogne]
  it: ["Tartufo estivo", "Scorzone"]
  de: [Sommer-Trüffel, Burgundertrüffel]
  es: ["Trufa de verano"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 63
fruitingMonths: [5, 6, 7, 8, 9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "A prized edible when ripe, firm and fragrant. Truffles belong to the landowner and their harvest is regulated."
  fr: "Comestible recherché lorsqu’elle est mûre, ferme et parfumée. Les truffes appartiennent au propriétaire du sol et leur récolte est réglementée."
description:
  en: >-
    An underground lump, 2 to 9 cm across, with a black skin of large, pyramid-shaped warts. The firm, solid flesh ripens from whitish to hazel brown and is marbled with fine, branching white veins. It smells of hazelnuts, more strongly in the autumn form called Burgundy truffle. It lies just below the surface in chalky soil, with oak, hazel, hornbeam, beech or pine.
  fr: >-
    Tubercule souterrain de 2 à 9 cm, à peau noire couverte de grosses verrues pyramidales. La chair, ferme et pleine, passe du blanchâtre au brun noisette ; elle est marbrée de fines veines blanches ramifiées. Son parfum de noisette est plus intense dans la forme d’automne, dite truffe de Bourgogne. Elle se développe à faible profondeur en sol calcaire, avec chênes, noisetiers, charmes, hêtres ou pins.
summary:
  en: ["Underground, with large black warts", "Hazel flesh marbled with white", "Nutty smell"]
  fr: ["Souterraine, à grosses verrues noires", "Chair noisette marbrée de blanc", "Odeur de noisette"]
lookAlikes:
  - id: tuber-melanosporum
    distinguishingFeature:
      en: "Smaller warts and purple-black flesh, ripe in winter."
      fr: "Des verrues plus fines et une chair noir violacé, mûre en hiver."
    reverseFeature:
      en: "Large warts and hazel flesh."
      fr: "De grosses verrues et une chair noisette."
  - id: scleroderma-areolatum
    distinguishingFeature:
      en: "A thin, yellowish skin with flat scales, and a rooting base."
      fr: "Une peau mince, jaunâtre, à écailles plates, et une base radicante."
    reverseFeature:
      en: "Hard black pyramidal warts and no base."
      fr: "De dures verrues pyramidales noires, sans base."
    isExpertOnly: true
  - id: scleroderma-verrucosum
    distinguishingFeature:
      en: "A pale brown skin, a furrowed stalk and flesh that turns to powder."
      fr: "Une peau brun clair, un pied sillonné et une chair devenant poudreuse."
    reverseFeature:
      en: "A black, warty skin and marbled flesh that never turns to powder."
      fr: "Une peau noire verruqueuse et une chair marbrée, jamais poudreuse."
    isExpertOnly: true
traits:
  hymenophore: [enclosed]
  cap-color: [black, dark-brown]
  host-tree: [oak, hornbeam, beech, pine, other-broadleaf]
  flesh-color: [brown, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [ball, cushion]
morphology: { form: cushion, shape: lump, width: 5, colors: ['#2c2624'], surface: warty, flesh: { color: '#a88c64', veinColor: '#eee6d4' } }
