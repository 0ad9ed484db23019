id: tricholoma-aurantium
edition: full
sciName: Tricholoma aurantium
authority: "(Schaeff.) Ricken"
family: Tricholomataceae
order: Agaricales
synonyms: []
commonNames:
  en: [Orange Knight]
  fr: [Tricholome orangé]
  it: []
  de: [Orangeroter Ritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, uib-bolets]
franceRecordCount: 168
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Very bitter, and suspected of causing digestive upset."
  fr: "Très amer, il est soupçonné de provoquer des troubles digestifs."
description:
  en: >-
    The sticky cap, 5 to 12 cm wide, is vivid orange to orange-brown, sometimes tinged olive. Orange, grainy belts cover the stem up to a sharp line below its white top, and may ooze amber drops; there is no true ring. The white gills become rust-spotted. It smells strongly of cucumber or flour, and grows on limestone, mostly under spruce, fir and pine.
  fr: >-
    Chapeau visqueux de 5 à 12 cm, orange vif à brun orangé, parfois nuancé d’olive. Le pied, sans véritable anneau, est chiné de bandes granuleuses orange jusqu’à une limite nette sous son sommet blanc, et exsude parfois des gouttes ambrées. Lames blanches se tachant de roux. Forte odeur de concombre ou de farine. Sur calcaire, surtout sous épicéas, sapins et pins.
summary:
  en: ["Vivid orange, sticky cap", "Orange-belted stem with a white top", "Strong cucumber smell"]
  fr: ["Chapeau visqueux orange vif", "Pied chiné d’orange à sommet blanc", "Forte odeur de concombre"]
lookAlikes:
  - id: tricholoma-focale
    distinguishingFeature:
      en: "A true, woolly ring and a fibrous cap, on sandy soil."
      fr: "Un véritable anneau laineux et un chapeau fibrilleux, sur sable."
    reverseFeature:
      en: "Grainy belts with no ring, on limestone."
      fr: "Des chinures granuleuses sans anneau, sur calcaire."
traits:
  hymenophore: [gills]
  cap-color: [orange, light-brown, red, olive]
  host-tree: [spruce, pine, beech, oak]
  cap-surface: [viscid, scaly, dry]
  cap-diameter: [6-to-12, under-6]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [mealy]
  stipe-color: [orange, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  gill-attachment: [attached]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-position: [central]
  flesh-color: [white]
  flesh-color-change: [none]
  flesh-texture: [fleshy]
  substrate: [soil]
  clustering: [single]
  latex: [none]
  spore-print: [white]
  stipe-ring: [absent]
  volva: [none]
  cap-margin: [plain]
  stipe-surface: [banded, scaly]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 8, colors: ['#b45a1c','#d47a24','#de9434'], features: [viscid,granular,inrolled] }
  hymenophore: { color: '#eee8d4', attachment: notched, spacing: crowded, spots: '#b87440' }
  stipe: { height: 7, width: 1.6, colors: ['#f0ebdc','#e6c490','#e0b478'], bands: '#cc7024' }
