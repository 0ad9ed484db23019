id: bulgaria-inquinans
edition: full
sciName: Bulgaria inquinans
authority: "(Pers.) Fr."
family: Bulgariaceae
order: Helotiales
synonyms: [Phaeobulgaria inquinans, Bulgaria polymorpha, Phaeobulgaria polymorpha]
commonNames:
  en: ["Black Bulgar", "Bachelor’s Buttons"]
  fr: [Bulgarie salissante]
  it: []
  de: [Schmutzbecherling]
  es: []
references: [dgfm-taxref, fongibase, fungid, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 989
fruitingMonths: [8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Not to be eaten: it has been reported to make the skin painfully sensitive to sunlight."
  fr: "À ne pas consommer : on lui attribue des réactions douloureuses de la peau au soleil."
description:
  en: >-
    Rubbery buttons, 1 to 4 cm across, begin as scurfy brown knobs and open into thick tops with a flat, shiny black disc. The ripe spores blacken any finger that touches it. The flesh is ochre-brown, marbled and as firm as a gumdrop. Crowds burst through the bark of recently felled oak, and sometimes chestnut or beech, in autumn and winter.
  fr: >-
    Boutons caoutchouteux de 1 à 4 cm, d’abord globuleux, bruns et furfuracés, puis en toupie épaisse à disque plat, noir et luisant. Les spores mûres noircissent le doigt qui le touche. La chair, brun ocre et marbrée, a la fermeté d’une gomme. Elle perce en colonies l’écorce des chênes récemment abattus, parfois des châtaigniers ou des hêtres, en automne et en hiver.
summary:
  en: ["Rubbery black discs, brown outside", "Blackens the fingers", "On felled oak"]
  fr: ["Disques noirs élastiques, bruns dehors", "Noircit les doigts", "Sur chênes abattus"]
traits:
  hymenophore: [smooth]
  cap-color: [black, dark-brown]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color: [brown, gray]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [gelatinous]
  growth-form: [cup, cushion]
morphology: { form: cup, shape: top, width: 3, innerColor: '#1f1c1b', outerColor: '#4d3626', gloss: 0.7, flesh: { color: '#5c452e', veinColor: '#8a7048' } }
