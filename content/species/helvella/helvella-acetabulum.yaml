id: helvella-acetabulum
edition: full
sciName: Helvella acetabulum
authority: "(L.) Quél."
family: Helvellaceae
order: Pezizales
synonyms: [Paxina acetabulum, Acetabula vulgaris]
commonNames:
  en: [Vinegar Cup]
  fr: [Helvelle en calice, Helvelle en gobelet]
  it: []
  de: [Hochgerippter Becherling, Hochgerippte Becherlorchel, Hochgerippte Lorchel]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 295
fruitingMonths: [3, 4, 5, 6]
edibility: toxic
edibilityNote:
  en: "Causes stomach upsets, especially raw or undercooked, and is suspected of containing compounds like those of the false morels."
  fr: "Provoque des troubles digestifs, surtout crue ou mal cuite, et pourrait renfermer des composés voisins de ceux des gyromitres."
description:
  en: >-
    A deep, brown goblet, 3 to 7 cm across, on a short, whitish, deeply furrowed stem. Sharp, branching, cream ribs climb from the stem well up the outside of the cup, like the veins of a cabbage leaf. The inside is smooth and the flesh thin and brittle. It grows in spring and early summer on chalky or sandy soil, under oak, beech or pine.
  fr: >-
    Calice profond et brun, de 3 à 7 cm, sur un pied court, blanchâtre, profondément sillonné. Des côtes crème, aiguës et ramifiées, montent du pied assez haut sur l’extérieur de la coupe, comme les nervures d’une feuille de chou. L’intérieur est lisse, la chair mince et cassante. Elle pousse au printemps et en début d’été sur sol calcaire ou sablonneux, sous chênes, hêtres ou pins.
summary:
  en: ["Brown goblet on a furrowed stem", "Pale ribs climbing the outside", "In spring"]
  fr: ["Coupe brune sur un pied sillonné", "Côtes pâles remontant à l’extérieur", "Au printemps"]
lookAlikes:
  - id: disciotis-venosa
    distinguishingFeature:
      en: "A flat cup, veined inside, that smells of bleach."
      fr: "Une coupe étalée, veinée dedans, à odeur de Javel."
    reverseFeature:
      en: "A deep cup, smooth inside and ribbed outside."
      fr: "Une coupe profonde, lisse dedans et côtelée dehors."
    isExpertOnly: true
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, dark-brown, gray]
  host-tree: [oak, beech, pine, hornbeam, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 5, innerColor: '#7a5636', outerColor: '#b0946c', stipe: { length: 2.5, width: 2, color: '#e8e0ca', isRibbed: true }, flesh: { color: '#e8dec8' } }
