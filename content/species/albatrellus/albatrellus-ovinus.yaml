id: albatrellus-ovinus
edition: lite
sciName: Albatrellus ovinus
authority: "(Schaeff.) Kotl. & Pouzar"
family: Albatrellaceae
order: Russulales
synonyms: [Scutiger ovinus, Caloporus ovinus]
commonNames:
  en: [Sheep Polypore]
  fr: [Polypore des brebis]
  it: []
  de: [Schafporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 122
fruitingMonths: [7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: Eaten young and cooked; the flesh turns yellow in the pan. Leave similar caps under pines that bruise orange, as these are Albatrellus subrubescens, which is suspected of causing stomach upsets.
  fr: Se consomme jeune et cuit ; la chair jaunit à la poêle. Laissez les chapeaux semblables qui se tachent d’orange sous les pins, car il s’agit d’Albatrellus subrubescens, soupçonné de causer des troubles digestifs.
description:
  en: >-
    From above it could pass for a pale bolete. The cap, 5 to 15 cm across, is convex, then flat and wavy, dry, whitish to pale
    grey-brown, and often cracks to show yellowish flesh. The very fine white pores form a layer only 1 to 2 mm thick that runs
    down the stem and does not peel away; they stain lemon or greenish yellow. The short, solid, whitish stem is central or a little
    off-centre. The flesh is firm, brittle and white, and yellows slowly. The smell is faint and pleasant. It grows in crowded
    groups on mossy ground under spruce, mostly in the mountains, in summer and autumn.
  fr: >-
    Vu de dessus, il évoque un bolet pâle. Le chapeau, de 5 à 15 cm, convexe puis étalé et ondulé, est sec, blanchâtre à gris-brun
    clair, souvent craquelé sur fond jaunâtre. Les pores blancs, très fins, forment une couche de 1 à 2 mm seulement, décurrente
    et non séparable ; ils se tachent de jaune citron ou verdâtre. Le pied, court, plein et blanchâtre, est central ou un peu
    excentré. La chair, ferme, cassante et blanche, jaunit lentement. L’odeur est faible et agréable. Il vient en troupes serrées
    dans la mousse, sous les épicéas, surtout en montagne, en été et en automne.
summary:
  en: ["Whitish, wavy cap that often cracks", "Thin layer of tiny pores running down the stem", "Stains lemon yellow", "On the ground under spruce"]
  fr: ["Chapeau blanchâtre, ondulé, souvent craquelé", "Mince couche de pores minuscules, décurrents", "Se tache de jaune citron", "Au sol, sous les épicéas"]
traits:
  hymenophore: [pores]
  cap-color: [white, gray, light-brown, yellow]
  pore-color: [white, yellow]
  pore-bruising: [none]
  stipe-ornament: [plain]
  host-tree: [spruce]
  flesh-color-change: [none, yellow]
  flesh-color: [white, yellow]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, under-6, over-12]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  woodland-type: [conifer]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale, deep]
  stipe-structure: [uniform]
morphology:
  form: stipitate-polypore
  shape: convex
  width: 11
  thickness: 1.5
  colors: ['#b8a584', '#d2c3a2', '#e2d7bc']
  waviness: 0.9
  surface: cracked
  scaleColor: '#e3d792'
  stipe: { length: 5, width: 2.4, color: '#ebe4d1', baseColor: '#d6c5a2' }
  hymenophore: { kind: pores, color: '#eee9d6', poreSize: 0.04, bruiseColor: '#dcd470' }
  flesh: { color: '#f1ecdc', changeColor: '#ebe2a4' }
