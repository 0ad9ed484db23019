id: amanita-verna
edition: full
sciName: Amanita verna
authority: "(Bull.) Lam."
family: Amanitaceae
order: Agaricales
synonyms: []
commonNames:
  en: ["Fool’s Mushroom", "Spring Destroying Angel"]
  fr: [Amanite printanière, Oronge ciguë blanche]
  it: []
  de: [Frühlings-Knollenblätterpilz]
  es: ["Oronja blanca"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 60
fruitingMonths: [3, 4, 5, 6, 7, 8, 9, 10]
edibility: deadly
edibilityNote:
  en: "As lethal as the death cap, cooked or raw. Amatoxin poisoning starts 6 to 24 hours after the meal and leads to liver failure: call emergency services at once."
  fr: "Aussi mortelle que l’amanite phalloïde, crue ou cuite. Le syndrome phalloïdien débute 6 à 24 heures après le repas et détruit le foie : appelez aussitôt les secours."
description:
  en: "This white spring species has a satiny cap of 4 to 10 cm, rounded and then flat, sometimes tinged ochre in the middle and without radial streaks. The gills remain white. The nearly smooth stem bears a thin skirt, which may be lost, and ends in a bulb wrapped in a sac, often deep in the soil. It has little smell. It grows with oak and chestnut, sometimes pine, chiefly in southern Europe, and is occasionally reported in autumn."
  fr: "Espèce blanche et printanière, à chapeau de 4 à 10 cm, satiné, hémisphérique puis plan, parfois ocracé au disque, non vergeté. Les lames restent blanches. Le pied, presque lisse, porte un anneau mince qui peut disparaître et se termine par un bulbe engainé d’une volve en sac, souvent profondément enfouie. Odeur faible. Sous chênes et châtaigniers, parfois sous les pins, surtout dans le sud de l’Europe ; parfois signalée en automne."
summary:
  en: ["White cap and white gills", "Smooth stem with a thin skirt", "Buried sac", "Appears in spring"]
  fr: ["Chapeau et lames blancs", "Pied lisse à anneau mince", "Volve en sac enfouie", "Pousse au printemps"]
lookAlikes:
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Pink, then dark brown gills, and a tapering base without a sac."
      fr: "Des lames roses puis brun sombre, une base atténuée sans volve."
    reverseFeature:
      en: "White gills at every age, and a buried sac around the bulb."
      fr: "Des lames blanches à tout âge et une volve en sac enfouie."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Greyish gills turning chocolate, an aniseed smell and no sac."
      fr: "Des lames grisâtres puis chocolat, une odeur d’anis, pas de volve."
    reverseFeature:
      en: "White gills at every age, and a buried sac around the bulb."
      fr: "Des lames blanches à tout âge et une volve en sac enfouie."
  - id: calocybe-gambosa
    distinguishingFeature:
      en: "A strong floury smell and a stocky stem with no ring or sac."
      fr: "Une forte odeur de farine, un pied trapu sans anneau ni volve."
    reverseFeature:
      en: "Free gills, a sac and usually a ring."
      fr: "Des lames libres, une volve et ordinairement un anneau."
  - id: leucocoprinus-leucothites
    distinguishingFeature:
      en: "No sac, and gills that slowly turn pinkish."
      fr: "Pas de volve, et des lames tardivement rosées."
    reverseFeature:
      en: "White gills at every age, and a buried sac around the bulb."
      fr: "Des lames blanches à tout âge et une volve en sac enfouie."
  - id: volvopluteus-gloiocephalus
    distinguishingFeature:
      en: "Gills that ripen pink, and never a ring."
      fr: "Des lames roses à maturité et jamais d’anneau."
    reverseFeature:
      en: "White gills and spores, and usually a ring."
      fr: "Des lames et une sporée blanches, ordinairement un anneau."
  - id: bovista-plumbea
    distinguishingFeature:
      en: "Uniform flesh throughout when halved."
      fr: "Une chair entièrement homogène à la coupe."
    reverseFeature:
      en: "The halved egg reveals a cap, gills and stem."
      fr: "L’œuf coupé révèle un chapeau, des lames et un pied."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds and a bare bulb with no sac; a grooved ring does not rule out a deadly amanita."
      fr: "Des blessures vineuses et un bulbe nu, sans volve en sac ; un anneau strié n’exclut pas une amanite mortelle."
    reverseFeature:
      en: "A bare white cap, flesh that never reddens and a buried sac."
      fr: "Un chapeau blanc et nu, une chair immuable et une volve en sac enfouie."
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "Notched gills, and a stem with no ring, bulb or sac, often stained blue-green at the base."
      fr: "Des lames échancrées et un pied sans anneau, bulbe ni volve, souvent taché de bleu-vert à la base."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "Gills turning greyish pink, then brown, an aniseed smell and no sac."
      fr: "Des lames gris rosé puis brunes, une odeur d’anis, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: macrolepiota-excoriata
    distinguishingFeature:
      en: "A cap skin torn in a star, and a small bulb with no sac."
      fr: "Une cuticule excoriée en étoile et un petit bulbe sans volve."
    reverseFeature:
      en: "An unbroken cap skin, and a sac around the base: dig up the whole stem."
      fr: "Une cuticule non déchirée et une volve en sac : déterrez le pied entier."
  - id: amanita-vaginata
    distinguishingFeature:
      en: "A deeply grooved, usually grey cap, and no bulb."
      fr: "Un chapeau d’ordinaire gris, à marge cannelée, et pas de bulbe."
    reverseFeature:
      en: "A white cap with a smooth edge, and a bulb, even when the ring is lost."
      fr: "Un chapeau blanc à marge lisse et un bulbe, même si l’anneau est tombé."
  - id: amanita-caesarea
    distinguishingFeature:
      en: "An orange cap, with golden gills and stem."
      fr: "Un chapeau orange, des lames et un pied jaune d’or."
    reverseFeature:
      en: "White gills and stem; the closed egg looks the same from outside."
      fr: "Des lames et un pied blancs ; de l’extérieur, l’œuf fermé est identique."
traits:
  hymenophore: [gills]
  cap-color: [white]
  host-tree: [oak, chestnut, beech, hornbeam, pine, cistus, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [dry, viscid, warty]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [white]
  gill-attachment: [free, attached]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac, rimmed-bulb]
  cap-shape: [convex, bell, funnel]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth, scaly, banded]
  smell: [mild, foul, fruity]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7, colors: ['#e8dec2', '#f2efe6'] }
  hymenophore: { color: '#f3f0e6', attachment: free, spacing: crowded }
  stipe: { height: 10, width: 1.3, colors: ['#f0ece0'], shape: bulb, ring: skirt, volva: sac }
