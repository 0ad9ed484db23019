id: rubroboletus-lupinus
edition: lite
sciName: Rubroboletus lupinus
authority: "(Fr.) Costanzo, Gelardi, Simonini & Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus lupinus, Tubiporus lupinus]
commonNames:
  en: []
  fr: [Bolet de loup, Bolet des loups]
  it: []
  de: [Wolfsröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, uib-bolets]
franceRecordCount: 129
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Treated as poisonous, like its close relative the Devil’s Bolete: it can cause vomiting and diarrhoea. It is uncommon and best left untouched."
  fr: "Tenu pour toxique, comme son proche parent le bolet Satan : il expose à des vomissements et des diarrhées. Peu commun, il est à respecter."
description:
  en: >-
    This southern bolete stands out in its genus by having no net. The cap, 6 to 18 cm across, is pale greyish
    at first but soon becomes bright pink to pinkish red, fading to ochre in patches. The fine pores are
    orange to blood red and bruise blue. The stout stem is yellow, smooth or minutely granular, sometimes
    stained orange or brownish towards the base. The yellow flesh turns distinctly blue and has a sour,
    unpleasant, rubbery smell like that of an earthball. It grows on limestone in warm, dry oak woods, less
    often with other broadleaved trees, from late summer into autumn.
  fr: >-
    Ce bolet méridional se singularise dans son genre par l’absence de réseau. Chapeau de 6 à 18 cm, d’abord
    grisâtre pâle, bientôt rose vif à rouge rosé, décoloré d’ochracé par plages. Pores fins, orangés à rouge
    sang, bleuissants. Pied robuste, jaune, lisse ou à peine granuleux, parfois sali d’orangé ou de brunâtre
    vers la base. La chair, jaune, bleuit nettement et dégage une odeur acide et désagréable de scléroderme.
    Il fréquente les chênaies chaudes et sèches sur calcaire, plus rarement d’autres bois feuillus, de la fin
    de l’été à l’automne.
summary:
  en: ["Pink to pinkish-red cap", "Red pores", "Yellow stem with no net", "Sour, rubbery smell"]
  fr: ["Chapeau rose à rouge rosé", "Pores rouges", "Pied jaune sans réseau", "Odeur acide de scléroderme"]
lookAlikes:
  - id: suillellus-queletii
    distinguishingFeature:
      en: "Orange pores, and a stem with no net and beetroot-red flesh in its base."
      fr: "Des pores orangés et un pied sans réseau, à chair rouge betterave à la base."
    reverseFeature:
      en: "A pink cap, and a yellow stem with neither a net nor a beetroot-red base."
      fr: "Un chapeau rose et un pied jaune sans réseau ni base rouge betterave."
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem densely dotted with red."
      fr: "Un chapeau brun sombre velouté et un pied densément ponctué de rouge."
    reverseFeature:
      en: "A pink cap and an almost smooth yellow stem."
      fr: "Un chapeau rose et un pied jaune presque lisse."
    isExpertOnly: true
  - id: rubroboletus-dupainii
    distinguishingFeature:
      en: "A shiny, sticky scarlet cap, and red dots on the stem."
      fr: "Un chapeau écarlate, visqueux et laqué, et un pied ponctué de rouge."
    reverseFeature:
      en: "A dry, matt pink cap and a mostly yellow stem."
      fr: "Un chapeau rose, sec et mat, et un pied presque tout jaune."
traits:
  hymenophore: [pores]
  cap-color: [pink, red, gray, light-brown, white, yellow]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [strong-blue, weak-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow, yellow-and-red, orange]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, red, brown]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [mediterranean, lowland, mountain-or-north]
  cap-shade: [deep, pale]
  line-above-tubes: [none]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 12, heightRatio: 0.64, waviness: 0.9, colors: ['#bf8c80', '#c4807c', '#c8727a', '#c86674', '#c45c6c'], mottleColor: '#c4a690', velvet: 0.35, wrinkles: 0.35 }
  hymenophore: { kind: pores, youngColor: '#cf6a2c', color: '#a82a22', marginColor: '#cc6830', tubeColor: '#c4b548', bruiseColor: '#24384e', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.8, 2.05, 2.4, 2.5, 1.9], colors: ['#e8cc58', '#e6c450', '#e0b84c', '#d4a04c', '#ac7c48'], streaks: { color: '#cc8c48', strength: 0.2 } }
  flesh: { color: '#eddc84', pigments: [], changes: [{ zone: cap, color: '#5f8db0', strength: 0.85 }, { zone: aboveTubes, color: '#44749c', strength: 0.85 }, { zone: apex, color: '#5a88a8', strength: 0.8 }, { zone: stipe, color: '#7ba0b2', strength: 0.5 }, { zone: tubes, color: '#38605f', strength: 0.8 }] }
