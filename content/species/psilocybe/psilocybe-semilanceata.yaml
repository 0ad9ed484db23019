id: psilocybe-semilanceata
edition: full
sciName: Psilocybe semilanceata
authority: "(Fr.) P. Kumm."
family: Hymenogastraceae
order: Agaricales
synonyms: [Geophila semilanceata, Panaeolus semilanceatus]
commonNames:
  en: ["Liberty Cap", "Magic Mushroom"]
  fr: ["Psilocybe lancéolé"]
  it: []
  de: [Spitzkegeliger Kahlkopf]
  es: [Mongui]
references: [dgfm-lists, dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 176
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Psilocybin causes hallucinations and anxiety from about 30 minutes after eating, for several hours. Picking it is illegal in France and many other countries."
  fr: "La psilocybine provoque hallucinations et angoisse après une trentaine de minutes, pendant plusieurs heures. Sa récolte est interdite en France et dans bien d’autres pays."
description:
  en: >-
    The narrow, conical cap, 0.5 to 2 cm wide, ends in a nipple and never opens flat. Olive-brown, lined and sticky when wet, it dries to pale straw. The gills become purple-black with a white edge. The thin, wavy, pliant stem is cream, sometimes bluish at the base. It grows in autumn in damp, acid pasture, among grass and not on dung.
  fr: >-
    Le chapeau étroit et conique, de 0,5 à 2 cm, se termine par une papille et ne s’étale jamais. Brun olivâtre, strié et visqueux à l’état imbu, il sèche en paille clair. Lames noir pourpré à arête blanche. Pied grêle, flexueux et souple, crème, parfois bleuté à la base. En automne dans les pâturages acides et humides, parmi l’herbe et non sur le fumier.
summary:
  en: ["Narrow cap with a nipple", "Purple-black gills", "Wavy stem, in pasture"]
  fr: ["Chapeau étroit à papille", "Lames noir pourpré", "Pied flexueux, dans les pâtures"]
lookAlikes:
  - id: panaeolus-acuminatus
    distinguishingFeature:
      en: "A stiff, dark red-brown stem and mottled gills."
      fr: "Un pied raide, brun-rouge sombre, et des lames nuageuses."
    reverseFeature:
      en: "A sticky, nippled cap and a pale, wavy stem."
      fr: "Un chapeau visqueux papillé et un pied pâle, flexueux."
  - id: protostropharia-semiglobata
    distinguishingFeature:
      en: "A domed cap and a slimy ringed stem, on dung."
      fr: "Un chapeau hémisphérique et un pied visqueux annelé, sur crottin."
    reverseFeature:
      en: "A pointed cap and a dry, ringless stem."
      fr: "Un chapeau pointu et un pied sec, sans anneau."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, weak-blue]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, olive, white]
  host-tree: [grassland]
  flesh-color: [white, brown]
  cap-surface: [viscid, dry]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [white, brown, yellow, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [black, brown, gray, purple]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [bell, umbonate]
  cap-margin: [striate, plain]
  stipe-width: [under-3]
  stipe-surface: [smooth]
  smell: [mild]
  spore-print: [black]
morphology:
  form: gilled
  cap: { shape: conical, diameter: 1.2, colors: ['#b09660', '#cdbc8c', '#a0966e'], features: [striate, viscid] }
  hymenophore: { color: '#54444a', attachment: notched, spacing: medium, edgeColor: '#e6e0d4' }
  stipe: { height: 6.5, width: 0.18, colors: ['#e4d9bc', '#cdb88e'] }
