id: caloboletus-calopus
edition: lite
sciName: Caloboletus calopus
authority: "(Pers.) Vizzini"
family: Boletaceae
order: Boletales
synonyms: [Boletus calopus, Boletus olivaceus, Boletus terreus]
commonNames:
  en: [Bitter Beech Bolete]
  fr: [Bolet à beau pied]
  it: [Boleto a gambo rosso]
  de: [Schönfuß-Röhrling, Dickfuß-Röhrling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 1163
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Its bitterness survives cooking, and it can cause vomiting and diarrhoea."
  fr: "Son amertume résiste à la cuisson et il peut provoquer vomissements et diarrhées."
description:
  en: >-
    The dull cap, 5 to 15 cm across, is pale grey to clay or olive-beige, dry and suede-like, sometimes
    cracking. The fine pores are lemon yellow, then olive, and bruise blue-green. The stem provides the
    colour: yellow at the top and carmine red below, it is covered by a distinct net that is whitish above and
    pinker lower down. The red can fade away with age. The cream flesh turns pale blue when cut and has a
    rather sour smell. It grows mainly on acid soils with spruce, fir and beech, less often oak, and is
    frequent in the mountains but scarce in the lowlands, from summer to autumn.
  fr: >-
    Chapeau de 5 à 15 cm, terne, gris pâle à argilacé ou beige olivâtre, sec et feutré, parfois craquelé.
    Pores fins, jaune citron puis olivâtres, tachés de bleu-vert au toucher. Tout l’éclat est dans le pied,
    jaune au sommet, rouge carmin au-dessous, orné d’un réseau bien net, blanchâtre en haut et plus rosé vers
    le bas. Le rouge peut s’effacer avec l’âge. Chair crème, bleu pâle à la coupe, d’odeur un peu acide.
    Plutôt acidophile, il vient sous épicéas, sapins et hêtres, plus rarement sous chênes ; fréquent en montagne, il
    se raréfie en plaine. Été et automne.
summary:
  en: ["Pale grey-beige cap", "Yellow pores that bruise blue", "Carmine stem, yellow at the top, with a pale net"]
  fr: ["Chapeau gris-beige pâle", "Pores jaunes bleuissants", "Pied carmin à sommet jaune et réseau clair"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "Red pores, a dark brown cap, and a dotted stem with no net."
      fr: "Des pores rouges, un chapeau brun sombre et un pied ponctué, sans réseau."
    reverseFeature:
      en: "Yellow pores, a pale cap and a netted stem."
      fr: "Des pores jaunes, un chapeau pâle et un pied réticulé."
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "A yellow stem with only a pink-red belt, on chalky soil. Doubtful specimens need an expert."
      fr: "Un pied jaune à simple zone rose-rouge, sur calcaire. Dans le doute, l’avis d’un expert s’impose."
    reverseFeature:
      en: "A stem that is carmine down to the base unless faded, usually on acid soil."
      fr: "Un pied carmin jusqu’à la base s’il n’est pas décoloré, d’ordinaire sur sol acide."
    isExpertOnly: true
  - id: xerocomellus-chrysenteron
    distinguishingFeature:
      en: "A slender stem with no net, and wide, angular pores."
      fr: "Un pied grêle, sans réseau, et des pores larges et anguleux."
    reverseFeature:
      en: "A stout, netted stem and fine, round pores."
      fr: "Un pied robuste, réticulé, et des pores fins et ronds."
  - id: xerocomus-subtomentosus
    distinguishingFeature:
      en: "Wide golden pores, and a slimmer stem without carmine red."
      fr: "De larges pores jaune d’or et un pied plus mince, sans rouge carmin."
    reverseFeature:
      en: "A pale grey-beige cap, and a carmine stem with a pale net."
      fr: "Un chapeau gris-beige pâle et un pied carmin à réseau clair."
  - id: butyriboletus-subappendiculatus
    distinguishingFeature:
      en: "A brown cap, a stem without red, and flesh that hardly blues."
      fr: "Un chapeau brun, un pied sans rouge et une chair à peine bleuissante."
    reverseFeature:
      en: "A pale grey-beige cap, and a carmine stem whose red can fade with age."
      fr: "Un chapeau gris-beige pâle et un pied carmin dont le rouge peut s’effacer avec l’âge."
    isExpertOnly: true
  - id: suillellus-luridus
    distinguishingFeature:
      en: "Orange-red pores, a coarse dark red net, and usually a red line above the tubes."
      fr: "Des pores rouge orangé, un gros réseau rouge sombre et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "Pores that stay yellow, and a pale net on a carmine stem."
      fr: "Des pores qui restent jaunes et un réseau clair sur un pied carmin."
    isExpertOnly: true
  - id: albatrellus-ovinus
    distinguishingFeature:
      en: "Similar only from above: a thin layer of white pores running down a white stem, and no bluing."
      fr: "Semblable vu de dessus seulement : une mince couche de pores blancs décurrents sur un pied blanc, sans bleuissement."
    reverseFeature:
      en: "A thick layer of yellow tubes that turn blue, and a red, netted stem."
      fr: "Une épaisse couche de tubes jaunes bleuissants et un pied rouge réticulé."
  - id: butyriboletus-appendiculatus
    distinguishingFeature:
      en: "A warm brown cap, yellower flesh, and a yellow, rooting stem with at most a few red patches."
      fr: "Un chapeau d’un brun chaud, une chair plus jaune et un pied jaune, radicant, tout au plus taché de rouge."
    reverseFeature:
      en: "A pale grey-beige cap, and a carmine stem whose red can fade with age."
      fr: "Un chapeau gris-beige pâle et un pied carmin dont le rouge peut s’effacer avec l’âge."
    isExpertOnly: true
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, white, olive]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [spruce, beech, oak, pine, chestnut]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, yellow, brown]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [white, yellow, red]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine, coarse]
morphology:
  cap: { diameter: 11.5, heightRatio: 0.64, waviness: 0.9, colors: ['#a0947a', '#aa9f86', '#b4aa92', '#bcb39c', '#c4bca6'], mottleColor: '#958c6c', velvet: 0.7, wrinkles: 0.25 }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#dcc650', marginColor: '#e2d05c', tubeColor: '#c4b848', bruiseColor: '#456c78', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 9.5, radii: [1.5, 1.75, 2.2, 2.5, 2.1], colors: ['#e6d058', '#dcac54', '#bc4444', '#a42c3a', '#7c3438'], reticulum: { colors: ['#f4ecbc', '#ecc8a8', '#d08880'], cellSize: 0.16, extent: 1, lineWidth: 0.18, relief: 0.6 } }
  flesh: { color: '#f0e9c8', pigments: [{ zone: base, color: '#a86458', strength: 0.55 }], changes: [{ zone: cap, color: '#9cbccb', strength: 0.7 }, { zone: aboveTubes, color: '#709ab4', strength: 0.85 }, { zone: apex, color: '#8cb0c0', strength: 0.65 }, { zone: tubes, color: '#4f7a76', strength: 0.7 }] }
