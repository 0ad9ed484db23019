id: clitocybe-rivulosa
edition: full
sciName: Clitocybe rivulosa
authority: "(Pers.) P. Kumm."
family: Tricholomataceae
order: Agaricales
synonyms: [Collybia rivulosa]
commonNames:
  en: [Fool’s Funnel]
  fr: ["Clitocybe du bord des routes"]
  it: []
  de: [Rinnigbereifter Trichterling, Feld-Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 301
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Rich in muscarine: sweating, drooling, vomiting and a slow pulse start within 15 minutes to 2 hours. Severe cases are life-threatening, and funnels of this kind have, rarely, caused death."
  fr: "Riche en muscarine : sueurs, salivation, vomissements et ralentissement du cœur surviennent en 15 minutes à 2 heures. Les cas graves engagent le pronostic vital, et de rares décès sont dus à des clitocybes de ce groupe."
description:
  en: >-
    The flat to slightly sunken cap, 2 to 6 cm wide, is coated with a white frosting that cracks in concentric lines over a pinkish-buff ground. The gills are crowded, whitish, and broadly attached or shortly decurrent. The short, fibrous stem has no ring, and the smell is faintly sweetish. It forms troops and rings on lawns, verges and dunes, sometimes mixed with Fairy Ring Champignons.
  fr: >-
    Chapeau de 2 à 6 cm, plan ou un peu déprimé, couvert d’un glacis blanc qui se gerce en lignes concentriques sur fond beige carné. Lames serrées, blanchâtres, adnées à faiblement décurrentes. Pied court, fibreux, sans anneau ; odeur faible, douceâtre. En troupes ou en cercles sur les pelouses, les accotements et les dunes, parfois mêlé aux faux mousserons.
summary:
  en: ["Frosted white cap cracking over pinkish buff", "Crowded, slightly decurrent gills", "Rings in short grass"]
  fr: ["Chapeau givré de blanc, gercé sur fond carné", "Lames serrées, à peine décurrentes", "En cercles dans l’herbe rase"]
lookAlikes:
  - id: marasmius-oreades
    distinguishingFeature:
      en: "Widely spaced gills that do not run down the very tough stem, and a tan, bossed cap."
      fr: "Des lames espacées, non décurrentes, un pied très tenace et un chapeau ocre mamelonné."
    reverseFeature:
      en: "A frosted cap, and crowded gills joined to a stem that tears easily."
      fr: "Un chapeau givré et des lames serrées, soudées à un pied qui se rompt facilement."
  - id: clitopilus-prunulus
    distinguishingFeature:
      en: "Gills that turn pink, fragile flesh and a strong smell of dough."
      fr: "Des lames rosissantes, une chair fragile et une forte odeur de pâte fraîche."
    reverseFeature:
      en: "Gills that stay whitish, fibrous flesh and a white spore print."
      fr: "Des lames restant blanchâtres, une chair fibreuse et une sporée blanche."
  - id: cuphophyllus-virgineus
    distinguishingFeature:
      en: "Thick, waxy, widely spaced gills and a cap without frosting."
      fr: "Des lames épaisses, cireuses, espacées, et un chapeau sans givre."
    reverseFeature:
      en: "Thin, crowded gills and a frosted cap."
      fr: "Des lames minces, serrées, et un chapeau givré."
  - id: pleurotus-eryngii
    distinguishingFeature:
      en: "A fleshy brown cap and deeply decurrent gills, on the roots of eryngo."
      fr: "Un chapeau brun charnu et des lames très décurrentes, sur racines de panicaut."
    reverseFeature:
      en: "A small, thin, frosted white cap and a slender stem."
      fr: "Un petit chapeau mince, givré de blanc, et un pied grêle."
  - id: tricholoma-terreum
    isExpertOnly: true
    distinguishingFeature:
      en: "A dark, felted, mouse-grey cap and notched greyish gills."
      fr: "Un chapeau gris souris, sombre et feutré, et des lames grisâtres échancrées."
    reverseFeature:
      en: "A small, smooth, frosted white cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau lisse, blanc givré, et des lames adnées ou à peine décurrentes."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, pink, gray]
  host-tree: [grassland, other-broadleaf, oak, birch, pine]
  cap-surface: [dry, cracked, zoned]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white, gray, yellow, pink]
  gill-spacing: [crowded]
  smell: [mild, fruity, mealy, foul]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent, attached]
  cap-shape: [convex, funnel, umbonate]
  stipe-width: [3-to-10, under-3]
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
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 4, colors: ['#dcc8b6','#ece4d8'], zones: '#dac7b5', features: [inrolled,wavy] }
  hymenophore: { color: '#e9e0cf', attachment: subdecurrent, spacing: crowded }
  stipe: { height: 3.2, width: 0.55, colors: ['#e6dac8'] }
