id: rubroboletus-rhodoxanthus
edition: lite
sciName: Rubroboletus rhodoxanthus
authority: "(Krombh.) Kuan Zhao & Zhu L. Yang"
family: Boletaceae
order: Boletales
synonyms: [Boletus rhodoxanthus, Suillellus rhodoxanthus]
commonNames:
  en: ["Ruddy Bolete"]
  fr: [Bolet rouge et jaune]
  it: []
  de: [Rosahütiger Purpur-Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 114
fruitingMonths: [7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Can cause vomiting and diarrhoea, above all raw or undercooked. Rare outside southern Europe, it should be left where it grows."
  fr: "Peut provoquer vomissements et diarrhées, surtout cru ou mal cuit. Rare hors des régions méridionales, il est à laisser sur place."
description:
  en: >-
    The cap, 7 to 20 cm wide, is whitish to pale grey-beige, flushing pink from the edge and where rubbed, and
    slightly tacky in wet weather. The fine pores are golden at the very first, soon blood red, and bruise
    blue. The stout stem is covered in a crisp, blood-red net that stands out against a golden ground. Cutting
    it open is decisive: the bright yellow flesh turns blue in the cap alone, while the stem stays yellow. The
    smell is faintly fruity. It grows in warm woods of oak, sweet chestnut and beech, on acid as well as
    chalky soils, from summer to autumn.
  fr: >-
    Chapeau de 7 à 20 cm, blanchâtre à gris-beige pâle, rosissant depuis la marge et au frottement, un peu
    visqueux par temps humide. Pores fins, jaune d’or au tout début, vite rouge sang, bleuissants. Le pied,
    robuste, est couvert d’un réseau rouge sang très net qui tranche sur un fond jaune d’or. La coupe est
    décisive : la chair, jaune vif, ne bleuit que dans le chapeau et reste jaune dans le pied. Odeur faible,
    fruitée. Dans les bois chauds de chênes, de châtaigniers ou de hêtres, sur silice comme sur calcaire, en
    été et en automne.
summary:
  en: ["Whitish cap flushed pink at the edge", "Blood-red net on a golden stem", "Bright yellow flesh that blues only in the cap", "Blood-red pores"]
  fr: ["Chapeau blanchâtre à marge rosée", "Réseau rouge sang sur pied jaune d’or", "Chair jaune vif ne bleuissant que dans le chapeau", "Pores rouge sang"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A whitish cap edged with pink, a fine blood-red net, and flesh that blues only in the cap."
      fr: "Un chapeau blanchâtre bordé de rose, un fin réseau rouge sang et une chair ne bleuissant que dans le chapeau."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A whitish cap edged with pink, a fine blood-red net, and flesh that blues only in the cap."
      fr: "Un chapeau blanchâtre bordé de rose, un fin réseau rouge sang et une chair ne bleuissant que dans le chapeau."
  - id: rubroboletus-satanas
    distinguishingFeature:
      en: "Whitish flesh that blues in the stem too, and a foul smell with age."
      fr: "Une chair blanchâtre bleuissant aussi dans le pied et une odeur fétide avec l’âge."
    reverseFeature:
      en: "Bright yellow flesh that blues only in the cap."
      fr: "Une chair jaune vif qui ne bleuit que dans le chapeau."
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A yellow net, pores that never turn red, and flesh that hardly ever blues."
      fr: "Un réseau jaune, des pores jamais rouges et une chair presque immuable."
    reverseFeature:
      en: "A red net, and pores that are yellow only when very young, then red."
      fr: "Un réseau rouge et des pores jaunes seulement au tout début, puis rouges."
traits:
  hymenophore: [pores]
  cap-color: [white, pink, gray, light-brown]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, chestnut, beech]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [cap]
  stipe-thickness: [over-2]
  cap-bruising: [none]
  region: [mediterranean, lowland, mountain-or-north]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine, coarse]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 14, heightRatio: 0.64, waviness: 0.8, colors: ['#c6b8a4', '#cdbfae', '#d2c0b2', '#d4b0a8', '#d08e94'], mottleColor: '#bcaa94', velvet: 0.3, wrinkles: 0.25, viscidity: 0.15 }
  hymenophore: { kind: pores, youngColor: '#dca034', color: '#a42024', marginColor: '#c0482c', tubeColor: '#c8b844', bruiseColor: '#263a54', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10.5, radii: [1.9, 2.2, 2.75, 3.1, 2.5], colors: ['#e6b83c', '#e0a43c', '#d0763c', '#b43c38', '#9c5448'], reticulum: { colors: ['#b82424', '#a01824', '#88142a'], cellSize: 0.14, extent: 1.05, lineWidth: 0.18, relief: 0.6 } }
  flesh: { color: '#ecd452', pigments: [], changes: [{ zone: cap, color: '#6c9cbc', strength: 0.85 }, { zone: aboveTubes, color: '#4c80a8', strength: 0.85 }, { zone: tubes, color: '#3c6868', strength: 0.75 }] }
