id: infundibulicybe-gibba
edition: full
sciName: Infundibulicybe gibba
authority: "(Pers.) Harmaja"
family: Tricholomataceae
order: Agaricales
synonyms: [Clitocybe gibba, Clitocybe infundibuliformis]
commonNames:
  en: [Common Funnel]
  fr: [Clitocybe en entonnoir]
  it: [Imbutino]
  de: [Ockerbrauner Trichterling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 3690
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "The caps are edible cooked, but it closely resembles the Paralysis Funnel. Never pick it under mountain conifers, if it smells strongly of flowers, or if it is whitish like the funnels that contain muscarine."
  fr: "Les chapeaux sont comestibles cuits, mais il ressemble beaucoup au clitocybe à bonne odeur, très toxique. Ne le récoltez jamais sous conifères de montagne, ni s’il a un fort parfum floral, ni s’il est blanchâtre comme les clitocybes à muscarine."
description:
  en: >-
    The thin, matt cap, 3 to 8 cm wide, is pinkish buff to pale ochre and deeply funnelled, usually with a tiny boss in the centre. Crowded white gills run far down a slender stem that is paler than the cap and downy at the base. It smells faintly of bitter almond. Very common from early summer, it grows in the litter of broadleaved and conifer woods.
  fr: >-
    Chapeau mince et mat de 3 à 8 cm, beige rosé à ocre pâle, en entonnoir profond, d’ordinaire muni d’un petit mamelon. Lames blanches, serrées, très décurrentes sur un pied grêle, plus pâle que le chapeau et cotonneux à la base. Légère odeur d’amande amère. Très commun dès le début de l’été dans la litière des feuillus et des conifères.
summary:
  en: ["Thin, pinkish-buff funnel with a tiny boss", "White, deeply decurrent gills", "Stem paler than the cap"]
  fr: ["Mince entonnoir beige rosé à petit mamelon", "Lames blanches très décurrentes", "Pied plus pâle que le chapeau"]
lookAlikes:
  - id: clitocybe-costata
    distinguishingFeature:
      en: "A ribbed cap edge and a stem as dark as the cap."
      fr: "Une marge côtelée et un pied aussi foncé que le chapeau."
    reverseFeature:
      en: "A nearly even edge and a whitish stem."
      fr: "Une marge presque unie et un pied blanchâtre."
  - id: lepista-flaccida
    distinguishingFeature:
      en: "A shiny, orange-brown cap with no boss, and tawny-cream gills."
      fr: "Un chapeau luisant, roux orangé, sans mamelon, et des lames crème roussâtre."
    reverseFeature:
      en: "A matt, pale cap with a small boss, and white gills."
      fr: "Un chapeau mat, pâle, mamelonné, et des lames blanches."
  - id: clitocybe-phyllophila
    distinguishingFeature:
      en: "A frosted white, flattish cap and barely decurrent gills."
      fr: "Un chapeau blanc givré, assez plat, et des lames à peine décurrentes."
    reverseFeature:
      en: "A deep, buff funnel with gills running far down the stem."
      fr: "Un entonnoir profond, chamois, à lames très décurrentes."
    isExpertOnly: true
  - id: clitocybe-quisquiliarum
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, matt ivory cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, ivoire mat, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A deep, buff funnel with a tiny boss, and gills running far down the stem."
      fr: "Un entonnoir profond, chamois, à petit mamelon, et des lames très décurrentes."
  - id: clitocybe-rivulosa
    isExpertOnly: true
    distinguishingFeature:
      en: "A small, flattish, frosted white cap, and gills broadly attached or barely decurrent."
      fr: "Un petit chapeau assez plat, givré de blanc, et des lames adnées ou à peine décurrentes."
    reverseFeature:
      en: "A deep, buff funnel with a tiny boss, and gills running far down the stem."
      fr: "Un entonnoir profond, chamois, à petit mamelon, et des lames très décurrentes."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, pink, white, orange]
  host-tree: [beech, oak, hornbeam, birch, chestnut, spruce, pine]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  gill-color: [white]
  gill-spacing: [crowded]
  smell: [aniseed, mild, fruity]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  gill-attachment: [decurrent]
  cap-shape: [funnel]
  stipe-width: [3-to-10]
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
  cap: { shape: funnel, diameter: 6, colors: ['#c49c74','#d8b892','#e0c8a8'], features: [wavy] }
  hymenophore: { color: '#efe8d6', attachment: decurrent, spacing: crowded }
  stipe: { height: 5, width: 0.75, colors: ['#e9dec6'], shape: club, mycelium: '#f2eee4' }
