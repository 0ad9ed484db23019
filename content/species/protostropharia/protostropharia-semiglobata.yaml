id: protostropharia-semiglobata
edition: full
sciName: Protostropharia semiglobata
authority: "(Batsch) Redhead, Moncalvo & Vilgalys"
family: Strophariaceae
order: Agaricales
synonyms: [Psilocybe semiglobata, Stropharia semiglobata, Stropharia adnata, Stropharia stercoraria]
commonNames:
  en: [Dung Roundhead]
  fr: [Strophaire hémisphérique]
  it: []
  de: [Halbkugeliger Träuschling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 505
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "A slimy dung dweller that is not eaten."
  fr: "Espèce visqueuse des excréments, qui ne se consomme pas."
description:
  en: >-
    The straw-yellow cap, 1 to 4 cm wide, stays a neat half-sphere, slimy in the wet and shiny when dry. Its very broad gills are olive-grey, then clouded purple-black. The tall, stiff stem is slimy below a thin ring that is soon only a dark line. It grows on the dung of horses, cattle and sheep from spring to autumn.
  fr: >-
    Le chapeau jaune paille, de 1 à 4 cm, reste parfaitement hémisphérique, visqueux par temps humide et luisant au sec. Lames très larges, gris olive puis nuagées de noir violacé. Le long pied raide est visqueux sous un mince anneau, vite réduit à une ligne sombre. Sur crottin, bouses et crottes de mouton, du printemps à l’automne.
summary:
  en: ["Slimy yellow half-sphere", "Tall slimy stem with a dark ring line", "On dung"]
  fr: ["Demi-sphère jaune visqueuse", "Long pied visqueux à ligne annulaire sombre", "Sur excréments"]
lookAlikes: []
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, white, light-brown]
  host-tree: [grassland]
  flesh-color: [white, yellow]
  cap-surface: [viscid]
  cap-diameter: [under-6]
  stipe-ring: [present, cobweb, absent]
  stipe-color: [yellow, white]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [dung, soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [black, gray, purple, olive]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mild, mealy]
  spore-print: [black]
  ring-type: [narrow]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 2.5, colors: ['#d6b85c', '#e4d490'], features: [viscid] }
  hymenophore: { color: '#564c52', attachment: adnate, spacing: medium }
  stipe: { height: 8, width: 0.28, colors: ['#ece4c0', '#dcca8c'], ring: zone, ringColor: '#4c4046', features: [viscid] }
