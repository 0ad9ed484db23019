id: geastrum-quadrifidum
edition: full
sciName: Geastrum quadrifidum
authority: "Pers."
family: Geastraceae
order: Geastrales
synonyms: []
commonNames:
  en: [Rayed Earthstar, Four-rayed Earthstar]
  fr: [Géastre à quatre franges]
  it: []
  de: [Kleiner Nest-Erdstern]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 167
fruitingMonths: [3, 4, 5, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Small, dry and papery."
  fr: "Petit, sec et parcheminé."
description:
  en: >-
    A small earthstar, 1.5 to 4 cm across, that stands on the tips of four, sometimes five, pale rays, above a cup of mycelium left in the litter. The blue-grey to brownish spore sac is raised on a short stalk and has a conical, silky mouth within a sharply outlined pale disc. It grows in spruce and pine needles on chalky soil; dry specimens last until spring.
  fr: >-
    Petit géastre de 1,5 à 4 cm, dressé sur la pointe de quatre branches pâles, parfois cinq, au-dessus d’une coupe de mycélium restée dans la litière. Le sac, gris bleuté à brunâtre, brièvement pédicellé, porte un orifice conique et soyeux au centre d’un disque clair bien délimité. Il vient dans les aiguilles d’épicéas et de pins, sur calcaire ; les exemplaires secs persistent jusqu’au printemps.
summary:
  en: ["Stands on the tips of four rays", "Stalked grey spore sac", "In conifer litter"]
  fr: ["Dressé sur la pointe de quatre branches", "Sac gris pédicellé", "Dans la litière de conifères"]
lookAlikes:
  - id: geastrum-fimbriatum
    distinguishingFeature:
      en: "More rays, curled under a stalkless sac."
      fr: "Des branches plus nombreuses, recourbées sous un sac sessile."
    reverseFeature:
      en: "Four rays standing on their tips, and a stalked sac."
      fr: "Quatre branches dressées sur leur pointe et un sac pédicellé."
traits:
  hymenophore: [enclosed]
  cap-color: [gray, light-brown, white]
  host-tree: [spruce, pine]
  flesh-color: [brown]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery]
  growth-form: [star]
morphology: { form: earthstar, shape: arched, width: 2.8, rayCount: 4, rayColor: '#d4c4a4', sacColor: '#8c8884', hasBeak: true, flesh: { color: '#54423a' } }
