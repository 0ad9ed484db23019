id: heterobasidion-annosum
edition: full
sciName: Heterobasidion annosum
authority: "(Fr.) Bref."
family: Bondarzewiaceae
order: Russulales
synonyms: [Fomes annosus, Fomitopsis annosa, Ungulina annosa, Heterobasidion cryptarum]
commonNames:
  en: ["Root Rot", "Conifer-base Polypore"]
  fr: [Polypore du rond des pins, Amadouvier ancien]
  it: []
  de: [Gemeiner Wurzelschwamm]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 1143
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Corky to woody, and known chiefly as a forest disease."
  fr: "Subéreux à ligneux, il est surtout connu comme maladie forestière."
description:
  en: >-
    Irregular, knobbly brackets or crusts, 5 to 20 cm across, hide at ground level on roots and stumps. The top has a thin, hard, red-brown to blackish crust and a sharp white edge. The small pores are cream and unchanging, and the flesh is pale and corky. This perennial causes a serious root and butt rot of pine, spruce and other conifers; the name covers three close species.
  fr: >-
    Consoles ou croûtes irrégulières et bosselées, de 5 à 20 cm, cachées au ras du sol sur les racines et les souches. Le dessus porte une mince croûte dure, brun-rouge à noirâtre, bordée de blanc. Les petits pores sont crème et immuables, la chair pâle et subéreuse. Vivace, il cause une grave pourriture des racines et du cœur des pins, épicéas et autres conifères ; le nom couvre trois espèces voisines.
summary:
  en: ["Knobbly brown crust with a white edge", "Cream pores", "At ground level on conifers"]
  fr: ["Croûte brune bosselée, bordée de blanc", "Pores crème", "Au ras du sol, sur conifères"]
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, red, black]
  host-tree: [spruce, pine, larch, birch]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [dry, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [conifer, broadleaf]
morphology: { form: bracket, shape: thick, width: 11, thickness: 2, colors: ['#382820', '#6c4028', '#94603a'], marginColor: '#eee6d2', zones: 0.5, waviness: 0.9, surface: rough, hymenophore: { kind: pores, color: '#ece2c6', poreSize: 0.04 }, flesh: { color: '#e8dcbc' } }
