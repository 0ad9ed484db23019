id: dacrymyces-stillatus
edition: full
sciName: Dacrymyces stillatus
authority: "Nees"
family: Dacrymycetaceae
order: Dacrymycetales
synonyms: [Tremella abietina]
commonNames:
  en: [Common Jelly Spot]
  fr: [Trémelle déliquescente]
  it: []
  de: ["Zerfließende Gallertträne"]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, wikidata]
franceRecordCount: 990
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Mere droplets of jelly, unrated in the lists consulted."
  fr: "Simples gouttes de gelée, non évaluées dans les listes consultées."
description:
  en: >-
    Translucent yellow to orange cushions, only 1 to 5 mm across, crowd together and sometimes merge. The opaque, deeper orange ones are an asexual stage. They swell in wet weather, finally dissolve, and are almost invisible when dry. They appear all year on damp, barkless wood, especially of conifers, including fences, benches and decking. Similar species can only be excluded with a microscope.
  fr: >-
    Coussinets translucides, jaunes à orangés, de 1 à 5 mm seulement, serrés et parfois confluents. Ceux qui sont opaques et d’un orange plus vif représentent un stade asexué. Gonflés par la pluie, ils finissent par se liquéfier et sont presque invisibles au sec. On les voit toute l’année sur le bois écorcé humide, surtout de conifères, clôtures et bancs compris. Seul le microscope écarte les espèces voisines.
summary:
  en: ["Tiny orange blobs of jelly", "In crowds on wet, bare wood", "Common on fences"]
  fr: ["Minuscules gouttes de gelée orange", "En colonies sur bois nu et mouillé", "Fréquente sur les clôtures"]
lookAlikes:
  - id: tremella-mesenterica
    distinguishingFeature:
      en: "A folded, lobed mass several centimetres across."
      fr: "Une masse lobée et plissée de plusieurs centimètres."
    reverseFeature:
      en: "Smooth drops a few millimetres across."
      fr: "Des gouttes lisses de quelques millimètres."
traits:
  hymenophore: [smooth]
  cap-color: [orange, yellow]
  host-tree: [spruce, pine, larch, oak, beech, other-broadleaf]
  flesh-color: [yellow, orange-red]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [gelatinous]
  growth-form: [cushion]
morphology: { form: cushion, shape: ball, width: 0.4, colors: ['#e49428', '#eab040'], gloss: 0.9, flesh: { color: '#e8ac40' } }
