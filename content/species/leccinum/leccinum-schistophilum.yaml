id: leccinum-schistophilum
edition: lite
sciName: Leccinum schistophilum
authority: "Bon"
family: Boletaceae
order: Boletales
synonyms: [Leccinum palustre]
commonNames:
  en: []
  fr: [Bolet rude des schistes]
  it: []
  de: [Schiefer-Birkenpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 18
fruitingMonths: [8,9,10,11]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this rarely recorded species. Do not eat it, and leave it in place."
  fr: "Aucune des listes consultées n’évalue cette espèce rarement signalée. Ne pas la consommer et la laisser en place."
description:
  en: >-
    A small, slim birch bolete first described from the shale spoil heaps of northern France. The matt cap, 3–10 cm
    wide, is pale grey-brown to darker brown. The fine pores are greyish white, then brownish, and darken when
    bruised. The whitish stem is sprinkled with fine grey to blackish scales. The white flesh usually turns pink in
    the cap and upper stem, and sometimes blue-green at the base. The smell is not distinctive. It fruits in late
    summer and autumn on base-rich, often damp ground; a firm identification needs a microscope.
  fr: >-
    Petit bolet grêle des bouleaux, décrit des terrils schisteux du nord de la France. Chapeau mat de 3 à 10 cm,
    gris-brun pâle à brun plus soutenu. Pores fins, blanc grisâtre puis brunâtres, fonçant au toucher. Pied
    blanchâtre, semé de fines mèches grises à noirâtres. La chair blanche rosit d’ordinaire dans le chapeau et le haut
    du pied, et se teinte parfois de bleu-vert à la base. Odeur banale. En fin d’été et en automne, sur sol riche en
    bases, souvent humide ; sa détermination demande le microscope.
summary:
  en: ["Small, with a grey-brown cap", "Fine greyish stem scales", "Flesh pinking, sometimes blue-green at the base", "With birch on base-rich ground"]
  fr: ["Petite taille, chapeau gris-brun", "Fines mèches grisâtres sur le pied", "Chair rosissante, parfois bleu-vert à la base", "Sous bouleaux, sur sol riche en bases"]
lookAlikes:
  - id: leccinum-scabrum
    distinguishingFeature:
      en: "Larger, with coarser scales low on the stem and never any blue-green."
      fr: "Plus grand, à mèches plus grossières en bas du pied, sans jamais de bleu-vert."
    reverseFeature:
      en: "Smaller, with fine scales and sometimes a blue-green base."
      fr: "Plus petit, à mèches fines et à base parfois bleu-vert."
  - id: leccinum-variicolor
    distinguishingFeature:
      en: "A darker, marbled cap; on acid, peaty ground."
      fr: "Un chapeau plus sombre et marbré ; sur sol acide et tourbeux."
    reverseFeature:
      en: "A plainer grey-brown cap; on base-rich ground."
      fr: "Un chapeau gris-brun plus uni ; sur sol riche en bases."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, gray, dark-brown]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [birch]
  flesh-color-change: [pink-red, none, weak-blue]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [white, gray]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  stipe-base-flesh: [same, blue-green]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [black, brown, white]
  flesh-change-zone: [stipe]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland]
  cap-shade: [deep, pale]
morphology:
  cap: { diameter: 5.8, heightRatio: 0.62, waviness: 0.45, colors: ['#83735e', '#978872', '#ab9e88'], mottleColor: '#a59882', velvet: 0.5 }
  hymenophore: { kind: pores, youngColor: '#e6e2d6', color: '#cec5b2', marginColor: '#dad3c3', tubeColor: '#c8bfaa', bruiseColor: '#94795e', poreSize: 0.055, angularity: 0.1, bulge: 0.17 }
  stipe: { height: 9, radii: [0.52, 0.6, 0.72, 0.85, 0.82], colors: ['#e6e2d6', '#ddd8ca', '#d2d4c6'], scabers: { color: '#5e5750', spacing: 0.085 } }
  flesh: { color: '#f0ece0', pigments: [], changes: [{ zone: cap, color: '#e6c0b6', strength: 0.55 }, { zone: apex, color: '#e2b6ac', strength: 0.55 }, { zone: base, color: '#77a39a', strength: 0.4 }] }
