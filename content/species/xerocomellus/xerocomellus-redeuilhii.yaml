id: xerocomellus-redeuilhii
edition: lite
sciName: Xerocomellus redeuilhii
authority: "A.F.S. Taylor, U. Eberh., Simonini, Gelardi & Vizzini"
family: Boletaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: []
  it: []
  de: [Dunkelroter Rotfußröhrling]
  es: []
references: [dgfm-taxref, fongibase]
franceRecordCount: 9
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A scarce southern species with no rating in the lists consulted. Do not eat it."
  fr: "Espèce méridionale peu fréquente, non évaluée dans les listes consultées. Ne la consommez pas."
description:
  en: >-
    A southern bolete, long known in Europe under the American name dryophilus. The velvety cap, 3 to 8 cm wide,
    is dark red to reddish brown, often paler at the edge, and rarely cracks much. The angular pores are yellow,
    then olive, and bruise blue. The stem is bright yellow above and deep blood red below, without a net. The cut
    flesh repeats this pattern: yellow in the cap and upper stem, where it blues slowly, and dark beetroot red
    in the lower stem. It fruits mainly in autumn under Mediterranean oaks, especially evergreen ones.
  fr: >-
    Bolet méridional longtemps désigné en Europe sous le nom américain de dryophilus. Chapeau de 3 à 8 cm,
    velouté, rouge sombre à brun-rouge, souvent plus clair au bord, peu enclin à se craqueler. Pores anguleux,
    jaunes puis olivacés, bleuissants. Pied sans réseau, jaune vif en haut, rouge sang foncé en bas. La coupe
    reproduit ce contraste : chair jaune et lentement bleuissante dans le chapeau et le haut du pied, rouge
    betterave sombre dans la partie inférieure. Surtout automnal, il accompagne les chênes méditerranéens, en
    particulier ceux à feuillage persistant.
summary:
  en: ["Velvety dark red cap", "Lower stem deep red, inside and out", "Under Mediterranean oaks"]
  fr: ["Chapeau velouté rouge sombre", "Bas du pied rouge foncé, dehors comme dedans", "Sous les chênes méditerranéens"]
lookAlikes:
  - id: hortiboletus-rubellus
    distinguishingFeature:
      en: "Yellow flesh with tiny orange-red specks in the stem base."
      fr: "Une chair jaune piquetée de rouge orangé à la base du pied."
    reverseFeature:
      en: "Solid beetroot-red flesh in the lower stem."
      fr: "Une chair uniformément rouge betterave dans le bas du pied."
traits:
  hymenophore: [pores]
  cap-color: [red, dark-brown, pink, light-brown]
  pore-color: [yellow, olive]
  pore-bruising: [blue]
  stipe-ornament: [plain, dots]
  host-tree: [oak, chestnut, cistus]
  flesh-color-change: [weak-blue]
  flesh-color: [yellow]
  pore-size: [wide]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [yellow-and-red, red]
  stipe-shape: [cylindrical, rooting]
  stipe-base-flesh: [wine-red]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [cap, everywhere]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [mediterranean, lowland]
  cap-shade: [deep]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 5.8, heightRatio: 0.58, waviness: 0.8, colors: ['#702c2c', '#883432', '#a44c44'], mottleColor: '#7c483c', velvet: 0.9, rimColor: '#d0a080' }
  hymenophore: { kind: pores, youngColor: '#ecd85c', color: '#dcc650', marginColor: '#e2d058', tubeColor: '#c0b644', bruiseColor: '#486c7c', poreSize: 0.1, angularity: 1, bulge: 0.09 }
  stipe: { height: 5.8, radii: [0.72, 0.7, 0.74, 0.72, 0.52], colors: ['#ead050', '#e0b84c', '#a03838', '#74242e'], dots: { color: '#84202c', spacing: 0.04, start: 0.4, end: 0.95, coverage: 0.45 } }
  flesh: { color: '#eee084', pigments: [{ zone: base, color: '#7c1c30', strength: 1 }, { zone: subcuticle, color: '#b85058', strength: 0.5 }], changes: [{ zone: aboveTubes, color: '#84a8b4', strength: 0.55 }, { zone: apex, color: '#7ca4b4', strength: 0.55 }] }
