id: picipes-badius
edition: full
sciName: Picipes badius
authority: "(Pers.) Zmitr. & Kovalenko"
family: Polyporaceae
order: Polyporales
synonyms: [Polyporus badius, Polyporellus badius, Royoporus badius, Polyporellus picipes, Polyporus durus, Polyporus picipes]
commonNames:
  en: [Bay Polypore, Black-footed Polypore]
  fr: [Polypore bai, Polypore à pied couleur de poix]
  it: []
  de: [Kastanienbrauner Schwarzfußporling, Schwarzroter Porling, Kastanienbrauner Stielporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 859
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "As tough as leather, and not rated in the lists consulted."
  fr: "Coriace comme du cuir, et non évalué dans les listes consultées."
description:
  en: >-
    A thin, wavy, lopsided funnel, 5 to 20 cm across, with a smooth, glossy surface, chestnut to blackish red at the centre and paler towards the edge. The white to cream pores are barely visible. The short, usually off-centre stem is sheathed in brown-black. The flesh is white and leathery. It grows in groups on fallen willow, poplar, ash and beech in damp woods, from spring to autumn.
  fr: >-
    Mince entonnoir ondulé et asymétrique, de 5 à 20 cm, à surface lisse et luisante, châtain à rouge noirâtre au centre, plus pâle vers le bord. Les pores blancs à crème sont à peine visibles. Le pied court, d’ordinaire excentré, est gainé de brun-noir. Chair blanche et coriace. Il pousse en groupes sur les saules, peupliers, frênes et hêtres tombés des bois humides, du printemps à l’automne.
summary:
  en: ["Glossy, chestnut, wavy funnel", "Minute white pores", "Short, blackish stem"]
  fr: ["Entonnoir ondulé, châtain luisant", "Pores blancs minuscules", "Pied court, noirâtre"]
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, red, light-brown, orange]
  host-tree: [other-broadleaf, poplar, beech, alder, oak]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [leathery]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent, central]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep, pale]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [black, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: funnel, width: 13, thickness: 0.4, colors: ['#48221a', '#84421f', '#b87c44'], waviness: 0.9, surface: lacquered, stipe: { length: 3, width: 1.1, color: '#40302a', baseColor: '#28221f' }, hymenophore: { kind: pores, color: '#ece2c8' }, flesh: { color: '#eee8d8' } }
