id: trametes-gibbosa
edition: full
sciName: Trametes gibbosa
authority: "(Pers.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Pseudotrametes gibbosa]
commonNames:
  en: [Lumpy Bracket]
  fr: [Tramète bossue, Polypore bossu, Tramète gibbeuse]
  it: []
  de: [Buckel-Tramete]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2247
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thick, but as tough as cork."
  fr: "Épaisse, mais coriace comme du liège."
description:
  en: >-
    A thick, whitish, half-round bracket, 8 to 20 cm across, with a hump where it joins the wood. The uneven, velvety top is soon stained green by algae. The cream pores are drawn out radially into short slots and do not redden. The flesh is white and corky. It is common all year on stumps and fallen trunks of beech, less often on other broadleaved trees.
  fr: >-
    Console épaisse, blanchâtre, semi-circulaire, de 8 à 20 cm, bossue au point d’attache. Le dessus, inégal et velouté, est bientôt verdi par les algues. Les pores crème, étirés radialement en courtes fentes, ne rougissent pas. La chair est blanche et subéreuse. Elle est commune toute l’année sur les souches et les troncs tombés de hêtre, moins souvent sur d’autres feuillus.
summary:
  en: ["Thick, white, humped bracket", "Green with algae", "Slot-shaped pores"]
  fr: ["Console blanche, épaisse et bossue", "Verdie par les algues", "Pores en fentes"]
traits:
  hymenophore: [pores]
  cap-color: [white, olive, gray]
  host-tree: [beech, hornbeam, other-broadleaf, poplar]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [dry, hairy, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [maze, wide]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 14, thickness: 3, colors: ['#7c9060', '#c8c8ac', '#e6e0cc'], zones: 0.35, surface: velvety, hymenophore: { kind: maze, color: '#eae0c4', poreSize: 0.09 }, flesh: { color: '#f0ebdd' } }
