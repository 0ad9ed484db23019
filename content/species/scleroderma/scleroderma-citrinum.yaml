id: scleroderma-citrinum
edition: full
sciName: Scleroderma citrinum
authority: "Pers."
family: Sclerodermataceae
order: Boletales
synonyms: [Scleroderma vulgare]
commonNames:
  en: ["Common Earthball"]
  fr: [Scléroderme vulgaire, Scléroderme citrin, Scléroderme citron]
  it: []
  de: [Dickschaliger Kartoffelbovist]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2999
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea, often within an hour or two, sometimes with faintness and disturbed vision."
  fr: "Provoque vomissements et diarrhées, souvent en une heure ou deux, parfois avec malaise et troubles de la vue."
description:
  en: >-
    A hard, heavy ball, 4 to 10 cm across, ochre yellow and covered in coarse brownish scales. It sits on the ground without a stem. The rind is 2 to 5 mm thick; the firm interior, whitish only when very young, soon turns purple-black with fine white veins, then powdery. The smell is sharp and rubbery. It is common on acid woodland soils and heaths in summer and autumn.
  fr: >-
    Boule dure et lourde de 4 à 10 cm, jaune ochracé, couverte de grosses écailles brunâtres, posée au sol sans pied. L’enveloppe est épaisse de 2 à 5 mm ; la gléba ferme, blanchâtre seulement au tout début, devient vite noir violacé, finement veinée de blanc, puis poudreuse. Odeur forte de caoutchouc. Il est commun dans les bois et les landes sur sol acide, en été et en automne.
summary:
  en: ["Hard, ochre ball with coarse scales", "Thick rind", "Purple-black inside"]
  fr: ["Boule dure, ocre, à grosses écailles", "Enveloppe épaisse", "Intérieur noir violacé"]
lookAlikes:
  - id: lycoperdon-perlatum
    isExpertOnly: true
    distinguishingFeature:
      en: "A soft, thin-skinned pear with loose conical warts, pure white and spongy inside when young."
      fr: "Une poire molle à peau mince et verrues coniques caduques, d’un blanc pur et spongieuse dedans à l’état jeune."
    reverseFeature:
      en: "A hard ball with a thick, scaly rind; its firm flesh is white at first, then purple-black."
      fr: "Une boule dure à enveloppe épaisse et écailleuse ; sa chair ferme est d’abord blanche, puis noir violacé."
  - id: tuber-aestivum
    distinguishingFeature:
      en: "An underground lump with black pyramidal warts and marbled hazel flesh."
      fr: "Un tubercule souterrain à verrues pyramidales noires et chair noisette marbrée."
    reverseFeature:
      en: "An ochre ball above ground, with a thick pale rind and a rubbery smell."
      fr: "Une boule ocre hors du sol, à enveloppe pâle épaisse et odeur de caoutchouc."
  - id: tuber-melanosporum
    distinguishingFeature:
      en: "A black, warty skin, and growth underground."
      fr: "Une peau noire verruqueuse et une croissance souterraine."
    reverseFeature:
      en: "A thick, ochre, scaly rind, above ground."
      fr: "Une épaisse enveloppe ocre écailleuse, hors du sol."
traits:
  hymenophore: [enclosed]
  cap-color: [yellow, light-brown, white]
  host-tree: [oak, birch, beech, pine, chestnut, spruce]
  flesh-color: [gray, purple, white, brown]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [leathery, fleshy]
  growth-form: [ball]
morphology: { form: ball, shape: round, height: 5.5, width: 7.5, colors: ['#d5bf7c', '#cdad5e'], ornament: scales, ornamentColor: '#8d6a36', skinThickness: 0.35, flesh: { color: '#2f2832', veinColor: '#8d8490' } }
