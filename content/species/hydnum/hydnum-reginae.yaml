id: hydnum-reginae
edition: full
sciName: Hydnum reginae
authority: "Kibby, Liimat. & Niskanen"
family: Hydnaceae
order: Cantharellales
synonyms: [Hydnum albidum]
commonNames:
  en: [White hedgehog]
  fr: [Hydne pâle, Pied de mouton blanc]
  it: []
  de: [Weißer Stoppelpilz]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, uib-bolets]
franceRecordCount: 131
fruitingMonths: [9, 10, 11, 12]
edibility: edible
edibilityNote:
  en: "Eaten well cooked like the wood hedgehog. Check for spines under every white cap."
  fr: "Se consomme bien cuit, comme le pied de mouton. Vérifiez la présence d’aiguillons sous chaque chapeau blanc."
description:
  en: >-
    A chalk-white to ivory hedgehog, long known in Europe as Hydnum albidum. The fleshy, lobed cap reaches 5 to 15 cm and stains yellowish with handling. Crowded spines, cream and then pale salmon, run onto the short, stout stem, and the white flesh is brittle. It grows in autumn on chalky soil under beech, oak or pine. Its small spores, seen under a microscope, confirm it.
  fr: >-
    Hydne blanc de craie à ivoire, longtemps nommé Hydnum albidum en Europe. Le chapeau charnu et lobé atteint 5 à 15 cm et jaunit au toucher. Des aiguillons serrés, crème puis saumon pâle, descendent sur le pied court et trapu ; la chair est blanche, cassante. Il vient en automne sur sol calcaire, sous hêtres, chênes ou pins. Ses petites spores, vues au microscope, confirment la détermination.
summary:
  en: ["Chalk-white cap that stains yellowish", "Crowded spines, cream to pale salmon", "On chalky soil"]
  fr: ["Chapeau blanc de craie, jaunissant", "Aiguillons serrés, crème à saumon pâle", "Sur sol calcaire"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: hydnum-repandum
    distinguishingFeature:
      en: "A cream to apricot cap from the start."
      fr: "Un chapeau crème à abricot dès le début."
    reverseFeature:
      en: "A chalk-white cap, on chalky soil."
      fr: "Un chapeau blanc de craie, sur sol calcaire."
traits:
  hymenophore: [spines]
  cap-color: [white, yellow]
  host-tree: [beech, oak, pine, spruce]
  flesh-color: [white]
  cap-diameter: [6-to-12, under-6, over-12]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [brittle, fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central, lateral-or-absent]
morphology: { form: gilled, cap: { shape: flat, diameter: 8, colors: ['#ebe2ca', '#f0ece0'], features: [wavy, inrolled, velvety] }, hymenophore: { kind: spines, color: '#efe6d0', attachment: subdecurrent }, stipe: { height: 4, width: 2, colors: ['#f0eadb'] } }
