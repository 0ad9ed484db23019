id: stereum-subtomentosum
edition: full
sciName: Stereum subtomentosum
authority: "Pouzar"
family: Stereaceae
order: Russulales
synonyms: []
commonNames:
  en: [Yellowing Curtain Crust]
  fr: ["Stérée tomenteuse"]
  it: []
  de: [Samtiger Schichtpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1131
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Leathery, and not rated in the lists consulted."
  fr: "Coriace et non évaluée dans les listes consultées."
description:
  en: >-
    Thin, wavy fans, 3 to 7 cm across, are attached by a narrow base. The softly velvety top is zoned in grey, ochre and rusty brown, often green with algae, and has a pale edge. The smooth, buff underside stains yellow when rubbed while fresh. It grows in rows all year on dead alder, willow and beech, especially in damp woods near water.
  fr: >-
    De minces éventails ondulés, de 3 à 7 cm, sont fixés par une base étroite. Le dessus, doucement velouté, zoné de gris, d’ocre et de brun rouille, souvent verdi par les algues, a le bord pâle. Le dessous lisse et beige jaunit au frottement à l’état frais. Elle pousse en rangées, toute l’année, sur les aulnes, saules et hêtres morts, surtout dans les bois humides.
summary:
  en: ["Velvety, zoned fans with a narrow base", "Smooth underside that stains yellow", "In damp woods"]
  fr: ["Éventails veloutés et zonés, à base étroite", "Dessous lisse jaunissant", "Dans les bois humides"]
traits:
  hymenophore: [smooth]
  cap-color: [light-brown, gray, orange, olive]
  host-tree: [alder, other-broadleaf, beech, birch, hornbeam]
  flesh-color: [white, yellow]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 5, colors: ['#7c8060', '#a8987c', '#a87440'], marginColor: '#e8dcb8', zones: 0.8, waviness: 0.7, surface: velvety, hymenophore: { kind: smooth, color: '#ccb890', bruiseColor: '#dcbc38' }, flesh: { color: '#dccca4' } }
