id: rubroboletus-legaliae
edition: lite
sciName: Rubroboletus legaliae
authority: "(Pilát & Dermek) Della Magg. & Trassin."
family: Boletaceae
order: Boletales
synonyms: [Boletus legaliae, Suillellus legaliae, Boletus satanoides, Boletus spinarii]
commonNames:
  en: ["Bilious Bolete"]
  fr: ["Bolet chicorée", "Bolet de Le Gal"]
  it: []
  de: [Le Gals Dickröhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, wikipedia-mycomorphbox]
franceRecordCount: 154
fruitingMonths: [6, 7, 8, 9, 10]
edibility: toxic
edibilityNote:
  en: "Causes vomiting and diarrhoea, especially raw or undercooked. It is also rare, and should be left standing."
  fr: "Responsable de vomissements et de diarrhées, surtout cru ou mal cuit. C’est en outre une espèce rare, à laisser en place."
description:
  en: >-
    The cap, 6 to 18 cm wide, starts off-white to milky coffee and gradually flushes old rose or wine-pink
    from the edge. The fine pores pass from yellow to orange and red, occasionally fade back to yellow, and
    bruise blue. The club-shaped stem is yellow-orange above and pinkish red below, with a fine red net on its
    upper part and often only red dots lower down. The pale yellow flesh turns a clear, moderate blue and is
    often reddish at the base. Its smell of roasted chicory or lovage strengthens as it dries. It grows with
    oak, beech and sweet chestnut in warm woods and old parkland, on neutral to acid soils, in summer and
    early autumn.
  fr: >-
    Chapeau de 6 à 18 cm, d’abord blanc sale à café au lait, peu à peu envahi de vieux rose ou de vineux à
    partir de la marge. Pores fins, jaunes, puis orangés et rouges, parfois décolorés en jaune, bleuissants.
    Pied en massue, jaune orangé en haut, rose-rouge en bas, finement réticulé de rouge dans sa partie
    supérieure, souvent seulement ponctué plus bas. Chair jaune pâle, modérément bleuissante, souvent
    rougeâtre à la base. L’odeur de chicorée torréfiée ou de livèche s’accentue à la dessiccation. Sous
    chênes, hêtres et châtaigniers, dans les bois chauds et les vieux parcs, sur sol neutre à acide, en été et
    en début d’automne.
summary:
  en: ["Milky-coffee cap that flushes old rose", "Orange to red pores", "Fine red net on the upper stem", "Smell of chicory"]
  fr: ["Chapeau café au lait envahi de vieux rose", "Pores orangés à rouges", "Fin réseau rouge en haut du pied", "Odeur de chicorée"]
lookAlikes:
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "A velvety dark brown cap, and a stem dotted with red, without a net."
      fr: "Un chapeau brun sombre velouté et un pied ponctué de rouge, sans réseau."
    reverseFeature:
      en: "A pale cap flushed pink, a smell of chicory, and a fine red net at the top of a stem that can be dotted lower down."
      fr: "Un chapeau pâle lavé de rose, une odeur de chicorée et un fin réseau rouge au sommet du pied, qui peut être ponctué plus bas."
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A coarse, long-meshed net, an olive to ochre cap, and usually a red line above the tubes."
      fr: "Un gros réseau à mailles étirées, un chapeau olivâtre à ochracé et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A pale cap flushed pink, a fine red net, and a smell of chicory."
      fr: "Un chapeau pâle lavé de rose, un fin réseau rouge et une odeur de chicorée."
    isExpertOnly: true
  - id: rubroboletus-satanas
    distinguishingFeature:
      en: "A chalky whitish cap, a bulbous stem and a foul smell with age."
      fr: "Un chapeau blanc crayeux, un pied obèse et une odeur fétide avec l’âge."
    reverseFeature:
      en: "A milky-coffee cap flushed old rose, and a smell of chicory."
      fr: "Un chapeau café au lait lavé de vieux rose et une odeur de chicorée."
  - id: butyriboletus-fechtneri
    distinguishingFeature:
      en: "A silvery cap, a yellow net, and pores that never turn red."
      fr: "Un chapeau argenté, un réseau jaune et des pores jamais rouges."
    reverseFeature:
      en: "A red net, and pores that are usually orange to red, though they can be yellow at any age."
      fr: "Un réseau rouge et des pores d’ordinaire orangés à rouges, mais parfois jaunes à tout âge."
  - id: butyriboletus-regius
    distinguishingFeature:
      en: "A yellow net, pores that never turn red, and flesh that hardly ever blues."
      fr: "Un réseau jaune, des pores jamais rouges et une chair presque immuable."
    reverseFeature:
      en: "A red net, and pores that are usually orange to red, though they can be yellow at any age."
      fr: "Un réseau rouge et des pores d’ordinaire orangés à rouges, mais parfois jaunes à tout âge."
traits:
  hymenophore: [pores]
  cap-color: [pink, gray, light-brown, white, red, purple, olive]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [reticulum]
  host-tree: [oak, beech, chestnut, hornbeam]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [6-to-12, over-12]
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
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2]
  cap-bruising: [none, blue-black]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale, deep]
  reticulum-mesh: [fine]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 13, heightRatio: 0.64, waviness: 0.9, colors: ['#a89480', '#b09a86', '#b8988a', '#be8c86', '#bd7878'], mottleColor: '#9c8c74', velvet: 0.5, wrinkles: 0.3 }
  hymenophore: { kind: pores, youngColor: '#e0a83a', color: '#bb4228', marginColor: '#dc9038', tubeColor: '#c4b548', bruiseColor: '#2a4058', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10, radii: [1.8, 2.05, 2.55, 2.9, 2.4], colors: ['#e2b448', '#dc9c4c', '#cc6c54', '#b4484c', '#a8786a'], reticulum: { colors: ['#c4482c', '#a8282e'], cellSize: 0.11, extent: 0.65, lineWidth: 0.18, relief: 0.35 } }
  flesh: { color: '#efe4b0', pigments: [{ zone: base, color: '#c07878', strength: 0.55 }], changes: [{ zone: cap, color: '#8fb0c4', strength: 0.75 }, { zone: aboveTubes, color: '#6692b0', strength: 0.85 }, { zone: apex, color: '#7ca4ba', strength: 0.7 }, { zone: tubes, color: '#45706f', strength: 0.75 }] }
