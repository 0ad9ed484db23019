id: leccinellum-corsicum
edition: lite
sciName: Leccinellum corsicum
referenceName: Leccinum corsicum
authority: "(Rolland) Bresinsky & Manfr. Binder"
family: Boletaceae
order: Boletales
synonyms: [Leccinum corsicum]
commonNames:
  en: []
  fr: ["Bolet de Corse"]
  it: [Boleto del cisto]
  de: []
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 4
fruitingMonths: [1,2,3,4,10,11,12]
edibility: unknown
edibilityNote:
  en: "None of the lists consulted rates this species of the Mediterranean scrub. Do not eat it."
  fr: "Aucune des listes consultées n’évalue cette espèce du maquis méditerranéen. Ne pas la consommer."
description:
  en: >-
    A squat bolete hidden beneath rockroses in Mediterranean scrub. The cap, usually 4–8 cm wide, is chestnut to
    blackish brown, slightly greasy when moist and sometimes cracked in drought. The small pores are yellow, dulling
    to olive-ochre, and bruise brownish. The short, often pot-bellied stem is yellow, with granular scales that turn
    brown. The firm, pale yellow flesh reddens when cut and then greys. The smell is faint. It fruits from autumn to
    spring on acid soils, and is so close to the Neat Bolete that some authors unite them.
  fr: >-
    Bolet trapu, caché sous les cistes du maquis. Chapeau de 4 à 8 cm en général, châtain à brun noirâtre, un peu gras
    par temps humide, parfois gercé par la sécheresse. Pores petits, jaunes puis ocre olivacé, brunissant au toucher.
    Le pied court, souvent ventru, est jaune, à mèches granuleuses brunissantes. La chair, ferme et jaune pâle, rougit
    à la coupe puis grisonne. Odeur faible. De l’automne au printemps, sur sol acide. Il est si proche du Bolet des
    chênes verts que certains auteurs les réunissent.
summary:
  en: ["Small, squat, with a dark brown cap", "Yellow pores and a granular yellow stem", "Under rockroses"]
  fr: ["Petit et trapu, à chapeau brun sombre", "Pores jaunes et pied jaune granuleux", "Sous les cistes"]
lookAlikes:
  - id: leccinellum-lepidum
    distinguishingFeature:
      en: "Usually larger and taller; with evergreen oaks."
      fr: "En général plus grand et plus élancé ; sous chênes sempervirents."
    reverseFeature:
      en: "Small and squat; with rockroses."
      fr: "Petit et trapu ; sous les cistes."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, black]
  pore-color: [yellow, olive]
  pore-bruising: [brown]
  stipe-ornament: [scabers]
  host-tree: [cistus, oak]
  flesh-color-change: [pink-red, gray-black]
  flesh-color: [yellow, white]
  pore-size: [fine]
  cap-surface: [dry, viscid, cracked]
  cap-diameter: [6-to-12, under-6]
  stipe-ring: [absent]
  stipe-color: [yellow, brown]
  stipe-shape: [swollen, cylindrical, rooting]
  stipe-interior: [solid]
  stipe-base-flesh: [same, brown]
  clustering: [single]
  stipe-position: [central]
  substrate: [soil]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-ornament-color: [yellow, brown]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [mediterranean]
  cap-shade: [deep]
morphology:
  cap: { diameter: 6.5, heightRatio: 0.68, waviness: 0.6, colors: ['#452c1c', '#5a3a22', '#7a542e'], mottleColor: '#805c32', wrinkles: 0.5, viscidity: 0.3 }
  hymenophore: { kind: pores, youngColor: '#ecd856', color: '#dcc24c', marginColor: '#e4ce5c', tubeColor: '#c9b648', bruiseColor: '#96703e', poreSize: 0.055, angularity: 0.1, bulge: 0.13 }
  stipe: { height: 6, radii: [0.85, 1.1, 1.35, 1.3, 0.85], colors: ['#e8d470', '#dec66c', '#c2a05c'], scabers: { color: '#9c7638', spacing: 0.085 } }
  flesh: { color: '#f1e6b0', pigments: [], changes: [{ zone: all, color: '#d6a290', strength: 0.6 }, { zone: apex, color: '#a48886', strength: 0.45 }] }
