id: cyathus-striatus
edition: full
sciName: Cyathus striatus
authority: "(Huds.) Willd."
family: Agaricaceae
order: Agaricales
synonyms: [Cyathus hirsutus]
commonNames:
  en: [Fluted Bird's Nest, Fluted bird's nest fungus]
  fr: [Cyathe strié]
  it: []
  de: [Gestreifter Teuerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1328
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "A minute, leathery fungus of no food value."
  fr: "Espèce minuscule et coriace, sans valeur alimentaire."
description:
  en: >-
    The narrow, conical cups, 8 to 15 mm tall, are shaggy and rusty brown outside. A white membrane closes them at first, then splits to show a shiny grey wall, regularly fluted from top to bottom. A dozen or so pale grey spore packets lie inside, each tied by a thread. Dense colonies grow on twigs, rotten wood and bark mulch in summer and autumn.
  fr: >-
    Les coupes étroites et coniques, hautes de 8 à 15 mm, sont hirsutes et brun rouille à l’extérieur. Une membrane blanche les ferme d’abord, puis se déchire sur une paroi grise et luisante, régulièrement cannelée. Une douzaine de péridioles gris pâle reposent au fond, chacun retenu par un filament. Il forme des colonies denses sur les brindilles, le bois pourri et les paillis, en été et en automne.
summary:
  en: ["Shaggy brown cone", "Fluted grey inside", "Pale eggs at the bottom"]
  fr: ["Cône brun hirsute", "Intérieur gris cannelé", "Œufs pâles au fond"]
traits:
  hymenophore: [enclosed, smooth]
  cap-color: [dark-brown, light-brown, gray]
  host-tree: [beech, oak, hornbeam, other-broadleaf, spruce]
  flesh-color: [gray, white]
  cap-diameter: [under-6]
  substrate: [wood, soil]
  clustering: [tufted, single]
  flesh-texture: [leathery]
  growth-form: [cup]
morphology: { form: nest, height: 1.2, width: 0.8, outerColor: '#6d4a2c', innerColor: '#9b968c', eggColor: '#c5c0b4', isFluted: true }
