id: caloboletus-polygonius
edition: lite
sciName: Caloboletus polygonius
authority: "(A.E. Hills & Vassiliades) Vizzini"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 23
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Rated by none of the lists consulted. Its closest relatives are bitter and cause stomach upsets; do not eat it."
  fr: "Il n’est évalué par aucune des listes consultées. Ses plus proches parents sont amers et causent des troubles digestifs ; ne le consommez pas."
description:
  en: >-
    This rare bolete looks like a Bitter Beech Bolete without a net, and some lists still treat such specimens
    as a form of that species. The dry cap is greyish to pale brown. It may crack into the polygonal plates
    that gave the species its name, but this depends on the weather and proves nothing. The pores are yellow
    and bruise blue. The stem, usually less stout than its relative’s, is yellow above and red below, and
    finely dotted instead of netted. The pale flesh turns blue when cut. The few French records are from
    summer and autumn.
  fr: >-
    Ce bolet rare évoque un bolet à beau pied sans réseau, et certaines listes ne voient encore dans de telles
    récoltes qu’une forme de ce dernier. Le chapeau, sec, est grisâtre à brun pâle. Il se fragmente parfois en
    plaques polygonales, d’où son nom, mais ce caractère dépend du temps et ne prouve rien. Les pores, jaunes,
    bleuissent au toucher. Le pied, d’ordinaire moins trapu que chez son voisin, jaune en haut et rouge en
    bas, est finement ponctué et non réticulé. La chair, pâle, bleuit à la coupe. Les rares récoltes
    françaises datent de l’été et de l’automne.
summary:
  en: ["Greyish to pale brown cap, sometimes cracked", "Yellow pores that bruise blue", "Dotted yellow and red stem, without a net"]
  fr: ["Chapeau grisâtre à brun pâle, parfois craquelé", "Pores jaunes bleuissants", "Pied jaune et rouge, ponctué, sans réseau"]
lookAlikes:
  - id: caloboletus-calopus
    distinguishingFeature:
      en: "A distinct pale net on a usually stouter stem."
      fr: "Un réseau clair bien net, sur un pied d’ordinaire plus trapu."
    reverseFeature:
      en: "A dotted stem with no net."
      fr: "Un pied ponctué, sans réseau."
  - id: xerocomellus-chrysenteron
    distinguishingFeature:
      en: "Wide, angular pores, and pink-red cracks in a browner cap."
      fr: "Des pores amples et anguleux, et un chapeau plus brun à craquelures rose-rouge."
    reverseFeature:
      en: "Fine pores and a pale, greyish cap."
      fr: "Des pores fins et un chapeau pâle, grisâtre."
  - id: neoboletus-erythropus
    distinguishingFeature:
      en: "Red pores, a dark brown cap and bright yellow flesh."
      fr: "Des pores rouges, un chapeau brun sombre et une chair jaune vif."
    reverseFeature:
      en: "Yellow pores, a pale cap and pale flesh."
      fr: "Des pores jaunes, un chapeau clair et une chair pâle."
traits:
  hymenophore: [pores]
  cap-color: [gray, light-brown, white]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [dots, plain]
  host-tree: [spruce, pine]
  flesh-color-change: [weak-blue, strong-blue]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, yellow]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red, brown]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer]
  stipe-ornament-color: [red, yellow]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 11, heightRatio: 0.64, waviness: 0.9, colors: ['#968870', '#a0937a', '#aa9e86', '#b4a992', '#bcb29c'], mottleColor: '#8c8066', velvet: 0.6, cracks: { cellSize: 1.1, color: '#e2dac0', edgeColor: '#b8a888' } }
  hymenophore: { kind: pores, youngColor: '#ead866', color: '#dcc650', marginColor: '#e2d05c', tubeColor: '#c4b848', bruiseColor: '#456c78', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 8.5, radii: [1.3, 1.45, 1.65, 1.8, 1.5], colors: ['#e6d264', '#dec066', '#c87858', '#ac4444', '#84443e'], dots: { color: '#a83a3c', spacing: 0.06, start: 0.15, end: 0.92, coverage: 0.6 } }
  flesh: { color: '#f0e9c8', pigments: [{ zone: base, color: '#a87860', strength: 0.45 }], changes: [{ zone: cap, color: '#9cbccb', strength: 0.7 }, { zone: aboveTubes, color: '#709ab4', strength: 0.85 }, { zone: apex, color: '#8cb0c0', strength: 0.65 }, { zone: tubes, color: '#4f7a76', strength: 0.7 }] }
