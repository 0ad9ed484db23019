id: leccinum-holopus
edition: lite
sciName: Leccinum holopus
authority: "(Rostk.) Watling"
family: Boletaceae
order: Boletales
synonyms: [Leccinum niveum, Leccinum olivaceosum]
commonNames:
  en: ["Ghost Bolete", "White Birch Bolete", "White Bog Bolete"]
  fr: [Bolet blanc des marais, Bolet blanc de neige, Bolet rude des marais]
  it: []
  de: [Moor-Birkenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 260
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Only one of the lists consulted rates it edible, so do not eat it. It is a watery species of fragile bogs, best left where it grows."
  fr: "Une seule des listes consultées le donne comestible : ne pas le consommer. C’est une espèce aqueuse de tourbières fragiles, à laisser en place."
description:
  en: >-
    A pale, frail bolete of wet birch woods. The cap, 3–10 cm wide, is white to cream or pale buff, slightly sticky
    when damp, and often takes on a greenish-grey cast with age. The pores are white, later greyish buff, and bruise
    brownish. The long, thin stem carries whitish scales that become pale brown in old specimens. The very soft white
    flesh stays unchanged or turns slightly pink, occasionally blue-green at the base. There is little smell. It grows
    with birch in bogs, usually deep in sphagnum, from summer to autumn.
  fr: >-
    Bolet pâle et frêle des boulaies marécageuses. Chapeau de 3 à 10 cm, blanc à crème ou beige clair, un peu visqueux
    par temps humide, prenant souvent un reflet gris verdâtre avec l’âge. Pores blancs puis beige grisâtre, brunissant
    au toucher. Le pied, long et grêle, porte des mèches blanchâtres qui deviennent brun pâle chez les vieux
    exemplaires. Chair très molle, blanche, immuable ou légèrement rosissante, parfois bleu-vert à la base. Odeur
    presque nulle. Sous bouleaux dans les tourbières, le plus souvent enfoncé dans les sphaignes, de l’été à
    l’automne.
summary:
  en: ["Whitish cap, greenish with age", "Thin stem with pale scales", "In sphagnum under birch"]
  fr: ["Chapeau blanchâtre, verdissant avec l’âge", "Pied grêle à mèches pâles", "Dans les sphaignes, sous bouleaux"]
lookAlikes:
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "A brown cap and blackish stem scales, usually on drier ground."
      fr: "Un chapeau brun et des mèches noirâtres, en terrain généralement plus sec."
    reverseFeature:
      en: "A whitish cap and pale stem scales, in bogs."
      fr: "Un chapeau blanchâtre et des mèches pâles, en tourbière."
  - id: leccinum-cyaneobasileucum
    distinguishingFeature:
      en: "Usually a grey-brown cap and coarser, woolly scales; its white form needs a microscope."
      fr: "Un chapeau d’ordinaire gris-brun et des mèches laineuses plus grossières ; sa forme blanche exige le microscope."
    reverseFeature:
      en: "A whitish cap that turns greenish with age, and finer scales."
      fr: "Un chapeau blanchâtre qui verdit avec l’âge et des mèches plus fines."
traits:
  hymenophore: [pores]
  cap-color: [white, light-brown, gray, olive]
  pore-color: [white, gray, brown]
  pore-bruising: [brown, none]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [white, brown]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2]
  cap-bruising: [none]
  region: [mountain-or-north, lowland]
  cap-shade: [pale]
morphology:
  cap: { diameter: 6.5, heightRatio: 0.66, waviness: 0.45, colors: ['#d3cdb4', '#dfdac6', '#e6e3d4'], mottleColor: '#bfc4ac', viscidity: 0.25, velvet: 0.15 }
  hymenophore: { kind: pores, youngColor: '#efebdf', color: '#dcd4c0', marginColor: '#e6e0d0', tubeColor: '#d2cab4', bruiseColor: '#a88e6e', poreSize: 0.06, angularity: 0.15, bulge: 0.2 }
  stipe: { height: 11, radii: [0.55, 0.62, 0.72, 0.85, 0.85], colors: ['#ece9de', '#e6e2d5', '#d8dccd'], scabers: { color: '#bfb39c', spacing: 0.11 } }
  flesh: { color: '#f2efe5', pigments: [], changes: [] }
