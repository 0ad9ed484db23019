id: ramaria-mairei
edition: full
sciName: Ramaria mairei
authority: "Donk"
family: Gomphaceae
order: Gomphales
synonyms: [Ramaria pallida]
commonNames:
  en: [Pallid coral]
  fr: [Clavaire pâle, Ramaire pâle]
  it: []
  de: [Blasse Koralle]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18]
franceRecordCount: 249
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes colic, vomiting and diarrhoea within a few hours of the meal."
  fr: "Provoque coliques, vomissements et diarrhées dans les heures qui suivent le repas."
description:
  en: >-
    A pallid coral, 6 to 15 cm tall, with a short, whitish trunk and lengthwise-wrinkled branches the colour of milky coffee. The tips are flushed lilac or pinkish when young. The white flesh does not change when cut, and old specimens smell of chicory or stock. It grows in rows and arcs under spruce, fir and beech, mainly on chalky mountain soils, in summer and autumn.
  fr: >-
    Ramaire pâle, haute de 6 à 15 cm, à tronc court et blanchâtre et à rameaux café au lait, ridés en long. Les pointes sont lavées de lilas ou de rosé dans la jeunesse. La chair blanche est immuable ; les vieux exemplaires sentent la chicorée ou le bouillon. Elle pousse en lignes et en arcs sous épicéas, sapins et hêtres, surtout en montagne calcaire, en été et en automne.
summary:
  en: ["Milky-coffee, wrinkled branches", "Lilac-tinged tips when young", "Thick, pale trunk"]
  fr: ["Rameaux café au lait, ridés", "Pointes lilacines dans la jeunesse", "Tronc épais et pâle"]
lookAlikes:
  - id: sparassis-crispa
    distinguishingFeature:
      en: "Flat, curled lobes like a sponge."
      fr: "Des lobes aplatis et crépus, en éponge."
    reverseFeature:
      en: "Round, upright, forking branches."
      fr: "Des rameaux cylindriques, dressés et fourchus."
  - id: clavulina-cinerea
    distinguishingFeature:
      en: "A smaller, ash-grey coral with no thick trunk."
      fr: "Une clavaire plus petite, gris cendré, sans tronc épais."
    reverseFeature:
      en: "A fleshy trunk and beige branches."
      fr: "Un tronc charnu et des rameaux beiges."
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, white, yellow, pink]
  host-tree: [spruce, beech]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [coral]
  coral-branching: [branches]
morphology: { form: coral, shape: bushy, height: 11, width: 11, colors: ['#e8e0cc', '#d0bc98', '#ccb694'], tipColor: '#c8aca8', flesh: { color: '#eee8d8' } }
