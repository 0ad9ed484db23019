id: coltricia-perennis
edition: full
sciName: Coltricia perennis
authority: "(L.) Murrill"
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Xanthochrous perennis, Polyporus pictus]
commonNames:
  en: [Tiger's Eye, Brown Funnel Polypore]
  fr: [Polypore vivace, Coltricie pérennante, Polypore persistant]
  it: []
  de: [Gebänderter Dauerporling, Gezonter Dauerporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 406
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Dry and leathery, with no rating in the lists consulted."
  fr: "Sec et coriace, non évalué dans les listes consultées."
description:
  en: >-
    A thin, shallow funnel, 2 to 8 cm across, finely velvety and ringed with bands of cinnamon, ochre and grey. Neighbouring caps often fuse. The small, grey-brown pores run slightly down a short, rusty, velvety stem. The flesh is rust brown and leathery. Unusually for a tough polypore it grows on the ground, on dry, sandy, acid soil and old fire sites, mostly with pine.
  fr: >-
    Mince entonnoir évasé de 2 à 8 cm, finement velouté, cerclé de zones cannelle, ocre et grises. Les chapeaux voisins se soudent souvent. Les petits pores brun-gris descendent un peu sur un pied court, rouille et velouté. La chair est brun rouille, coriace. Chose rare chez un polypore tenace, il pousse au sol, sur le sable acide et sec et les anciens brûlis, surtout avec les pins.
summary:
  en: ["Thin funnel with cinnamon bands", "Brown pores and rusty flesh", "On sandy ground"]
  fr: ["Mince entonnoir zoné de cannelle", "Pores bruns et chair rouille", "Sur sol sablonneux"]
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, orange, gray]
  host-tree: [pine, spruce, birch, oak]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil, burnt]
  clustering: [single, tufted]
  flesh-texture: [leathery]
  cap-surface: [zoned, dry]
  stipe-position: [central]
  pore-color: [brown, gray]
  pore-bruising: [none, brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
  woodland-type: [conifer, broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [brown, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: funnel, width: 6, thickness: 0.3, colors: ['#6b4424', '#a8723a', '#c39a62'], marginColor: '#dcc79c', zones: 0.9, surface: velvety, stipe: { length: 3, width: 0.6, color: '#7d4c24' }, hymenophore: { kind: pores, color: '#a5835a', poreSize: 0.04 }, flesh: { color: '#8d5a2b' } }
