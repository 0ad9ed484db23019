id: amanita-phalloides
edition: full
sciName: Amanita phalloides
authority: "(Fr.) Link"
family: Amanitaceae
order: Agaricales
synonyms: [Amanita viridis]
commonNames:
  en: ["Deathcap"]
  fr: ["Amanite phalloïde", "Oronge verte", "Calice de la mort"]
  it: ["Tignosa verdognola"]
  de: [Grüner Knollenblätterpilz, Grüner Gift-Wulstling]
  es: ["Oronja verde"]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3057
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: deadly
edibilityNote:
  en: "Half a cap can kill, cooked or not: amatoxins cause vomiting and diarrhoea after 6 to 24 hours, then destroy the liver during a false recovery. Call emergency services at once, even without symptoms."
  fr: "Un demi-chapeau peut tuer, même cuit : le syndrome phalloïdien débute après 6 à 24 heures par vomissements et diarrhées, puis le foie est détruit malgré un mieux trompeur. Appelez aussitôt les secours, même sans symptôme."
description:
  en: "The silky cap, 5 to 15 cm across, is typically olive with fine radial streaks, but may be yellowish, brownish, grey or pure white. The gills stay white. The stem, often faintly zigzagged, has a skirt that can fall off, and a bulb inside a white sac that is often buried. Young ones are enclosed like eggs. Old ones smell sickly sweet. Common under oak, beech and chestnut, parks included, and occasional under conifers."
  fr: "Chapeau de 5 à 15 cm, satiné, vergeté de fibrilles innées, typiquement vert olive, mais aussi jaunâtre, brunâtre, gris ou blanc pur. Lames toujours blanches. Le pied, souvent chiné, porte un anneau en jupe qui peut tomber ; son bulbe loge dans une volve en sac, souvent enterrée. Le jeune est clos comme un œuf. Odeur de rose fanée avec l’âge. Commune sous chênes, hêtres et châtaigniers, jusque dans les parcs, parfois sous conifères."
summary:
  en: ["Streaked olive cap, sometimes pure white", "Gills that stay white", "White sac around a bulb, often buried", "Skirt-like ring that may be lost"]
  fr: ["Chapeau olive vergeté, parfois blanc pur", "Lames restant blanches", "Volve en sac, souvent enterrée", "Anneau en jupe pouvant disparaître"]
lookAlikes:
  - id: agaricus-campestris
    distinguishingFeature:
      en: "Pink, then chocolate gills, and no sac at the base."
      fr: "Des lames roses puis chocolat, et aucune volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: agaricus-sylvicola
    distinguishingFeature:
      en: "Gills turning greyish pink, then brown, an aniseed smell and no sac."
      fr: "Des lames gris rosé puis brunes, une odeur d’anis, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: agaricus-arvensis
    distinguishingFeature:
      en: "Gills that darken to chocolate, a cogwheel under the ring and no sac."
      fr: "Des lames devenant chocolat, un anneau à roue dentée, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: russula-virescens
    distinguishingFeature:
      en: "A cap cracked into a mosaic, and a chalky stem with no ring or sac."
      fr: "Un chapeau craquelé et un pied cassant comme la craie, sans anneau ni volve."
    reverseFeature:
      en: "A streaked cap, and a fibrous stem rising from a sac."
      fr: "Un chapeau vergeté et un pied fibreux sortant d’une volve."
  - id: russula-cyanoxantha
    distinguishingFeature:
      en: "A stem that snaps like chalk, with no ring, bulb or sac."
      fr: "Un pied cassant comme la craie, sans anneau, bulbe ni volve."
    reverseFeature:
      en: "A fibrous stem with a sac and usually a ring."
      fr: "Un pied fibreux, à volve en sac, ordinairement annelé."
  - id: russula-aeruginea
    distinguishingFeature:
      en: "Creamy yellow gills and a brittle stem with no ring or sac."
      fr: "Des lames crème et un pied cassant, sans anneau ni volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: russula-heterophylla
    distinguishingFeature:
      en: "Gills forked where they join a brittle stem, and no ring or sac."
      fr: "Des lames fourchues à l’insertion, un pied cassant sans anneau ni volve."
    reverseFeature:
      en: "Free gills, and a fibrous stem rising from a sac."
      fr: "Des lames libres et un pied fibreux sortant d’une volve."
  - id: macrolepiota-procera
    distinguishingFeature:
      en: "A brown-scaled cap, a sliding double ring and a bulb with no sac."
      fr: "Un chapeau écailleux, un anneau double coulissant, un bulbe sans volve."
    reverseFeature:
      en: "A smooth cap, a thin fixed ring and a sac at the base."
      fr: "Un chapeau lisse, un anneau mince et fixe, une volve en sac."
  - id: tricholoma-portentosum
    distinguishingFeature:
      en: "Notched gills, a floury smell, and no ring or sac."
      fr: "Des lames échancrées, une odeur de farine, ni anneau ni volve."
    reverseFeature:
      en: "Free gills, a sac at the base and usually a ring."
      fr: "Des lames libres, une volve en sac et ordinairement un anneau."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "Small spines outside, and uniform flesh when cut from top to bottom."
      fr: "De petits aiguillons et une chair homogène à la coupe verticale."
    reverseFeature:
      en: "The egg, cut lengthwise, shows the outline of a cap, gills and stem."
      fr: "L’œuf, coupé en long, montre l’ébauche du chapeau, des lames et du pied."
  - id: bovista-plumbea
    distinguishingFeature:
      en: "Uniform flesh with no outline of a mushroom inside."
      fr: "Une chair homogène, sans silhouette de champignon."
    reverseFeature:
      en: "The cut egg holds a tiny cap, gills and stem."
      fr: "L’œuf coupé renferme chapeau, lames et pied en miniature."
  - id: amanita-citrina
    distinguishingFeature:
      en: "A raw potato smell and a round, rimmed bulb with no loose sac."
      fr: "Une odeur de pomme de terre crue et un bulbe marginé, sans sac."
    reverseFeature:
      en: "A streaked, usually bare cap and a loose sac."
      fr: "Un chapeau vergeté, souvent nu, et une ample volve en sac."
  - id: amanita-caesarea
    distinguishingFeature:
      en: "Golden gills and stem; the cut egg is orange and yellow inside."
      fr: "Des lames et un pied jaune d’or ; l’œuf coupé montre de l’orange et du jaune."
    reverseFeature:
      en: "White gills and a pale stem, never golden."
      fr: "Des lames blanches et un pied pâle, jamais dorés."
  - id: amanita-vaginata
    distinguishingFeature:
      en: "A deeply grooved cap edge, and no bulb."
      fr: "Une marge nettement cannelée et pas de bulbe."
    reverseFeature:
      en: "A smooth cap edge and a bulb, even when the ring is lost."
      fr: "Une marge lisse et un bulbe, même si l’anneau est tombé."
  - id: volvopluteus-gloiocephalus
    distinguishingFeature:
      en: "Gills that turn pink, pink spores and never a ring."
      fr: "Des lames rosissantes, une sporée rose, jamais d’anneau."
    reverseFeature:
      en: "Gills and spores that stay white, and usually a ring."
      fr: "Des lames et une sporée blanches, ordinairement un anneau."
  - id: leucocoprinus-leucothites
    distinguishingFeature:
      en: "A club-shaped base with no sac, and a narrow ring."
      fr: "Une base en massue sans volve et un anneau étroit."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: amanita-rubescens
    isExpertOnly: true
    distinguishingFeature:
      en: "Wine-red stains in wounds and a bare bulb with no sac; a grooved ring does not rule out a deadly amanita."
      fr: "Des blessures vineuses et un bulbe nu, sans volve en sac ; un anneau strié n’exclut pas une amanite mortelle."
    reverseFeature:
      en: "A streaked cap, flesh that never reddens and a sac at the base."
      fr: "Un chapeau vergeté, une chair immuable et une volve en sac."
  - id: tricholoma-sejunctum
    distinguishingFeature:
      en: "Deeply notched gills, a floury smell, and no ring or sac."
      fr: "Des lames très échancrées, une odeur de farine, ni anneau ni volve."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: tricholoma-equestre
    distinguishingFeature:
      en: "Bright yellow, notched gills, and a yellow stem with no ring or sac."
      fr: "Des lames jaune vif, échancrées, et un pied jaune sans anneau ni volve."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: tricholoma-saponaceum
    distinguishingFeature:
      en: "Notched, well-spaced gills, a soapy smell, and no ring or sac."
      fr: "Des lames échancrées, espacées, une odeur de savon, ni anneau ni volve."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: tricholoma-columbetta
    distinguishingFeature:
      en: "Notched gills, and a stem with no ring, bulb or sac, often stained blue-green at the base."
      fr: "Des lames échancrées et un pied sans anneau, bulbe ni volve, souvent taché de bleu-vert à la base."
    reverseFeature:
      en: "Free white gills, usually a ring, and a sac around the base: dig up the whole stem."
      fr: "Des lames blanches libres, ordinairement un anneau, et une volve en sac : déterrez le pied entier."
  - id: macrolepiota-excoriata
    distinguishingFeature:
      en: "A cap skin torn in a star, and a small bulb with no sac."
      fr: "Une cuticule excoriée en étoile et un petit bulbe sans volve."
    reverseFeature:
      en: "An unbroken cap skin, and a sac around the base: dig up the whole stem."
      fr: "Une cuticule non déchirée et une volve en sac : déterrez le pied entier."
  - id: amanita-fulva
    distinguishingFeature:
      en: "A deeply grooved cap edge, and no bulb inside the rust-stained sac."
      fr: "Une marge nettement cannelée et pas de bulbe dans la volve tachée de roux."
    reverseFeature:
      en: "A smooth cap edge and a bulb, even when the cap is brownish and the ring is lost."
      fr: "Une marge lisse et un bulbe, même si le chapeau est brunâtre et l’anneau tombé."
  - id: agaricus-augustus
    distinguishingFeature:
      en: "Golden-brown scales, gills that end dark brown, an almond smell and no sac."
      fr: "Des squames brun doré, des lames finissant brun foncé, une odeur d’amande, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
  - id: agaricus-sylvaticus
    distinguishingFeature:
      en: "Brown scales, gills that darken, reddening flesh and no sac."
      fr: "Des squames brunes, des lames qui foncent, une chair rougissante, pas de volve."
    reverseFeature:
      en: "Gills that stay white, and a sac around the base: dig up the whole stem."
      fr: "Des lames toujours blanches et une volve en sac : déterrez le pied entier."
traits:
  hymenophore: [gills]
  cap-color: [olive, yellow, white, light-brown, gray, dark-brown]
  host-tree: [oak, beech, chestnut, hornbeam, birch, pine, spruce, other-broadleaf, poplar, cistus, grassland]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [fibrous, dry, viscid, warty]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [present, absent]
  stipe-color: [white, green, yellow, gray]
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
  cap-shape: [convex, bell, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [banded, smooth, scaly]
  smell: [mild, fruity, foul]
  spore-print: [white]
  ring-type: [skirt, narrow]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#7f7a42', '#a8a262', '#d0ca98'], fibrils: '#857f48' }
  hymenophore: { color: '#f3f0e4', attachment: free, spacing: crowded }
  stipe: { height: 12, width: 1.6, colors: ['#f0ece0', '#e6e6cc'], shape: bulb, ring: skirt, volva: sac, bands: '#cdcaa4' }
