id: sparassis-brevipes
edition: full
sciName: Sparassis brevipes
authority: "Krombh."
family: Sparassidaceae
order: Polyporales
synonyms: [Sparassis laminosa, Sparassis nemecii]
commonNames:
  en: []
  fr: [Sparassis lamelleux]
  it: []
  de: [Breitblättrige Glucke]
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 117
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Tougher than the wood cauliflower, scarce, and unrated in the lists consulted. Leave it in place."
  fr: "Plus coriace que le sparassis crépu, peu commun et non évalué dans les listes consultées. Laissez-le en place."
description:
  en: >-
    A whitish to straw-coloured rosette, 15 to 40 cm across, of broad, upright, ribbon-like blades that are wavy rather than curled and faintly banded near the edge. The base is short. The flesh is rather tough and its smell becomes unpleasant with age. It grows at the foot of fir, beech and oak, mostly in hill country, from late summer to autumn.
  fr: >-
    Rosette blanchâtre à paille, de 15 à 40 cm, formée de larges lames dressées, rubanées, ondulées plutôt que crépues et faiblement zonées près du bord. La base est courte. La chair est assez tenace et son odeur devient désagréable avec l’âge. Il pousse au pied des sapins, des hêtres et des chênes, surtout en moyenne montagne, de la fin de l’été à l’automne.
summary:
  en: ["Pale rosette of broad, upright blades", "Faintly banded edges", "At the foot of fir, beech or oak"]
  fr: ["Rosette pâle de larges lames dressées", "Bords faiblement zonés", "Au pied des sapins, hêtres ou chênes"]
traits:
  hymenophore: [smooth]
  cap-color: [white, yellow, light-brown]
  host-tree: [spruce, beech, oak]
  flesh-color: [white]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood, soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, leathery]
  growth-form: [coral]
  coral-branching: [leaves]
morphology: { form: rosette, shape: cauliflower, width: 25, lobeWidth: 7, colors: ['#ece4ca', '#e4d8b0'], marginColor: '#d8c898', zones: 0.3, hymenophore: { kind: smooth, color: '#e8dec0' }, flesh: { color: '#eee6cf' } }
