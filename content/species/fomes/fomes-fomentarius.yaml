id: fomes-fomentarius
edition: full
sciName: Fomes fomentarius
authority: "(L.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Polyporus fomentarius, Ungulina fomentaria]
commonNames:
  en: ["Hoof Fungus", "Tinder Bracket"]
  fr: [Amadouvier, Fomes allume-feu, Polypore allume-feu]
  it: []
  de: [Zunderschwamm, Echter Zunderschwamm]
  es: ["Yesquero"]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 4031
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Woody. Its flesh has served as tinder and felt since prehistory, never as food."
  fr: "Ligneux. Sa chair fournit l’amadou depuis la préhistoire, mais ne se mange pas."
description:
  en: >-
    A perennial hoof, 10 to 40 cm across, with a hard, dull crust in concentric ridges, pale to dark grey, and a tan growing margin. The flat underside has fine, grey-buff pores that darken when pressed. Above the layered brown tubes lies tawny, felt-like flesh, with a marbled core by the attachment. It grows on weakened and dead beech, birch and other broadleaved trees.
  fr: >-
    Sabot vivace de 10 à 40 cm, à croûte dure et mate, en bourrelets concentriques gris pâle à gris sombre, avec une marge de croissance fauve. Le dessous plat porte de fins pores gris-beige, qui foncent à la pression. Les tubes bruns stratifiés sont surmontés d’une chair fauve et feutrée, à noyau marbré près de l’attache. Il pousse sur les hêtres, bouleaux et autres feuillus affaiblis ou morts.
summary:
  en: ["Hard, ridged grey hoof", "Tawny, felt-like flesh", "On beech and birch"]
  fr: ["Sabot gris, dur, à bourrelets", "Chair fauve et feutrée", "Sur hêtres et bouleaux"]
lookAlikes:
  - id: ganoderma-applanatum
    distinguishingFeature:
      en: "A flat shelf dusted with cocoa spores, with white pores that mark brown."
      fr: "Une console plate poudrée de cacao, à pores blancs se marquant de brun."
    reverseFeature:
      en: "A tall grey hoof with no brown spore dust."
      fr: "Un haut sabot gris, sans poussière de spores brune."
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, white, dark-brown, black]
  host-tree: [beech, birch, poplar, oak, other-broadleaf, alder]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [zoned, dry]
  stipe-position: [lateral-or-absent]
  pore-color: [gray, brown, white]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: hoof, width: 18, colors: ['#77736e', '#a5a098', '#b5a791'], marginColor: '#b08f68', zones: 0.6, hymenophore: { kind: pores, color: '#b9a88e', tubeColor: '#7d5632' }, flesh: { color: '#ad7a3e' } }
