id: abortiporus-biennis
edition: full
sciName: Abortiporus biennis
authority: "(Bull.) Singer"
family: Podoscyphaceae
order: Polyporales
synonyms: [Daedalea biennis, Heteroporus biennis, Ceriomyces terrestris, Sporotrichopsis terrestris]
commonNames:
  en: ["Blushing Rosette"]
  fr: ["Polypore bisannuel"]
  it: []
  de: ["Rötender Wirrling", "Rötender Saftwirrling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 826
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Tough and rather unpleasant-smelling."
  fr: "Coriace et d’odeur peu agréable."
description:
  en: >-
    A very variable polypore, forming either felty rosettes 8 to 20 cm across, whitish to pinkish brown, or shapeless lumps covered in pores and oozing red drops. The white, maze-like pores bruise pinkish red. The flesh is soft above and hard below, and engulfs grass blades. It grows on the ground from buried roots and stumps of broadleaved trees, often in lawns, in late summer and autumn.
  fr: >-
    Polypore très variable, formant soit des rosettes feutrées de 8 à 20 cm, blanchâtres à brun rosé, soit des masses informes couvertes de pores et perlées de gouttes rouges. Les pores blancs, dédaléens, rougissent au toucher. La chair, molle dessus et dure dessous, englobe les brins d’herbe. Il pousse au sol sur les racines et souches enfouies de feuillus, souvent dans les pelouses, en fin d’été et en automne.
summary:
  en: ["Felty, pinkish rosette or lump", "Maze-like pores that redden", "On the ground over buried wood"]
  fr: ["Rosette ou masse feutrée, rosâtre", "Pores dédaléens rougissants", "Au sol, sur bois enfoui"]
lookAlikes:
  - id: hydnellum-peckii
    distinguishingFeature:
      en: "Spines under the cap, with conifers."
      fr: "Des aiguillons sous le chapeau, sous conifères."
    reverseFeature:
      en: "Maze-like pores, over broadleaved roots."
      fr: "Des pores dédaléens, sur racines de feuillus."
traits:
  hymenophore: [pores]
  cap-color: [white, pink, light-brown, red]
  host-tree: [oak, beech, other-broadleaf, poplar, grassland]
  flesh-color: [white, orange-red]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil, wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, fleshy]
  cap-surface: [hairy, dry]
  stipe-position: [central, lateral-or-absent]
  pore-color: [white, pink]
  pore-bruising: [brown]
  pore-size: [maze, wide]
  flesh-color-change: [pink-red, none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [pale, deep]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [brown, white]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [over-2, under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: funnel, width: 11, thickness: 1.2, colors: ['#a87458', '#cca488'], marginColor: '#eee2d2', waviness: 1, surface: velvety, stipe: { length: 3, width: 2.4, color: '#a07c5c' }, hymenophore: { kind: maze, color: '#ead8c8', poreSize: 0.1, bruiseColor: '#b06454', dropletColor: '#a8382c' }, flesh: { color: '#ead8c4' } }
