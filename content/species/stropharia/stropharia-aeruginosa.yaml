id: stropharia-aeruginosa
edition: full
sciName: Stropharia aeruginosa
authority: "(Curtis) Quél."
family: Strophariaceae
order: Agaricales
synonyms: [Geophila aeruginosa, Pratella aeruginosa, Psilocybe aeruginosa, Psalliota viridula, Stropharia alpina]
commonNames:
  en: ["Verdigris Roundhead", "Verdigris Agaric"]
  fr: [Strophaire vert-de-gris]
  it: []
  de: [Grünspanträuschling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 1301
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Opinions differ, but it is listed as poisonous in Spain and suspected of causing stomach upset."
  fr: "Les avis divergent, mais elle est classée toxique en Espagne et soupçonnée de causer des troubles digestifs."
description:
  en: >-
    The slimy, blue-green cap, 3 to 8 cm wide, is flecked with white veil near the edge and fades to yellowish. The gills turn purple-brown and keep a white edge. The bluish stem is woolly below a distinct ring, which the spores darken. It grows in autumn on woodland litter and rotten wood, mainly on acid soil.
  fr: >-
    Chapeau visqueux de 3 à 8 cm, vert-de-gris, parsemé de flocons blancs vers la marge, se décolorant en jaunâtre. Les lames deviennent brun violacé et gardent une arête blanche. Le pied bleuté est laineux sous un anneau bien formé, que les spores assombrissent. En automne sur la litière et le bois pourri, surtout en sol acide.
summary:
  en: ["Slimy blue-green cap with white flecks", "Distinct ring", "Purple-brown gills with a white edge"]
  fr: ["Chapeau vert-de-gris visqueux à flocons blancs", "Anneau bien formé", "Lames brun violacé à arête blanche"]
lookAlikes:
  - id: stropharia-caerulea
    distinguishingFeature:
      en: "A fleeting ring and paler brown gills with no white edge."
      fr: "Un anneau fugace et des lames d’un brun plus pâle, sans arête blanche."
    reverseFeature:
      en: "A lasting ring and dark, white-edged gills."
      fr: "Un anneau persistant et des lames sombres à arête blanche."
  - id: clitocybe-odora
    distinguishingFeature:
      en: "A dry cap, no ring and a strong aniseed smell."
      fr: "Un chapeau sec, pas d’anneau et une forte odeur d’anis."
    reverseFeature:
      en: "A slimy cap, a ring and dark gills."
      fr: "Un chapeau visqueux, un anneau et des lames sombres."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [olive, blue, yellow]
  host-tree: [beech, oak, birch, hornbeam, chestnut, poplar, alder, other-broadleaf, spruce, pine, larch]
  flesh-color: [white]
  cap-surface: [viscid, warty]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [present, absent]
  stipe-color: [green, white, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [hollow]
  substrate: [soil, wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy]
  gill-color: [purple, gray, black, brown, white]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [scaly]
  smell: [mild, radish]
  spore-print: [black]
  ring-type: [narrow, skirt]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 5.5, colors: ['#6c9a78', '#4c948a', '#6aaaa0'], warts: '#eeeee4', features: [viscid] }
  hymenophore: { color: '#74626c', attachment: adnate, spacing: medium, edgeColor: '#a89ca0' }
  stipe: { height: 6.5, width: 0.8, colors: ['#cfe0d6', '#9cc4ba'], ring: band, ringColor: '#76646a', scales: '#f0f0e8' }
