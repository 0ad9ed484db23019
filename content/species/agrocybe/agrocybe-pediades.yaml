id: agrocybe-pediades
edition: full
sciName: Agrocybe pediades
authority: "(Fr.) Fayod"
family: Strophariaceae
order: Agaricales
synonyms: [Agrocybe arenaria, Agrocybe arenicola, Agrocybe semiorbicularis, Agrocybe temulenta]
commonNames:
  en: [Common Fieldcap]
  fr: [Agrocybe des pelouses]
  it: []
  de: [Halbkugeliger Ackerling, Raustieliger Ackerling, Trockener Ackerling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 450
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Called edible by one source only; worthless, and easily confused with poisonous lawn species."
  fr: "Une seule source le dit comestible ; sans intérêt, il se confond aisément avec des espèces toxiques des pelouses."
description:
  en: >-
    The smooth, domed cap, 1 to 3 cm wide, is pale ochre-yellow, slightly greasy in the wet and sometimes cracked in drought. The broad gills turn from beige to tobacco brown. The slender, straw-coloured stem has no ring, and the crushed flesh smells of meal. It grows in dry lawns, pastures and dunes from late spring to autumn.
  fr: >-
    Chapeau lisse et hémisphérique de 1 à 3 cm, jaune ocre pâle, un peu gras par temps humide, parfois craquelé par la sécheresse. Lames larges, beiges puis tabac. Pied grêle, paille, sans anneau ; la chair froissée sent la farine. Dans les pelouses sèches, les pâtures et les dunes, de la fin du printemps à l’automne.
summary:
  en: ["Small domed ochre cap", "Tobacco-brown gills", "No ring, in dry grass"]
  fr: ["Petit chapeau ocre hémisphérique", "Lames tabac", "Sans anneau, dans l’herbe sèche"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "Spaced gills that stay cream, and a very tough stem."
      fr: "Des lames espacées restant crème et un pied très tenace."
    reverseFeature:
      en: "Brown gills and a mealy smell."
      fr: "Des lames brunes et une odeur de farine."
  - id: protostropharia-semiglobata
    distinguishingFeature:
      en: "A slimy, ringed stem and blackish gills, on dung."
      fr: "Un pied visqueux annelé et des lames noirâtres, sur crottin."
    reverseFeature:
      en: "A dry, ringless stem and brown gills."
      fr: "Un pied sec sans anneau et des lames brunes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [yellow, light-brown, white]
  host-tree: [grassland]
  flesh-color: [white]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [brown, white]
  gill-attachment: [attached]
  gill-spacing: [distant, crowded]
  cap-shape: [convex]
  cap-margin: [plain]
  stipe-width: [under-3, 3-to-10]
  stipe-surface: [smooth]
  smell: [mealy, mild]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: hemispherical, diameter: 2.3, colors: ['#d0aa5c', '#e0c88c'] }
  hymenophore: { color: '#94744c', attachment: adnate, spacing: medium }
  stipe: { height: 4, width: 0.28, colors: ['#e8dcb4', '#d2b87e'] }
