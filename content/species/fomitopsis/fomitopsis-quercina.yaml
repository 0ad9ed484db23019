id: fomitopsis-quercina
edition: full
sciName: Fomitopsis quercina
authority: "(L.) Spirin & Miettinen"
family: Fomitopsidaceae
order: Polyporales
synonyms: [Daedalea quercina, Trametes quercina]
commonNames:
  en: [Oak Mazegill, Maze-gill fungus]
  fr: [Lenzite du chêne, Dédalée du chêne]
  it: []
  de: [Eichenwirrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1096
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "As tough as cork, and unrated in the lists consulted."
  fr: "Coriace comme du liège, et non évalué dans les listes consultées."
description:
  en: >-
    A thick, corky, perennial bracket, 8 to 25 cm across, with an uneven, faintly zoned top, buff to grey-brown. The underside is a coarse labyrinth of thick, blunt, wood-coloured walls, 1 to 3 mm apart and sometimes almost like gills. It does not redden when pressed. The flesh is the colour of cork. It grows all year on stumps and timber of oak and sweet chestnut.
  fr: >-
    Console vivace, épaisse et subéreuse, de 8 à 25 cm, à dessus inégal, vaguement zoné, beige à brun-gris. Le dessous forme un grossier labyrinthe de cloisons épaisses et obtuses, couleur de bois, espacées de 1 à 3 mm et parfois presque lamellées. Il ne rougit pas à la pression. La chair a la teinte du liège. Il pousse toute l’année sur les souches et le bois d’œuvre de chêne et de châtaignier.
summary:
  en: ["Thick, corky, buff bracket", "Coarse labyrinth with thick walls", "On oak stumps"]
  fr: ["Console beige, épaisse et subéreuse", "Labyrinthe grossier à cloisons épaisses", "Sur souches de chêne"]
lookAlikes:
  - id: daedaleopsis-confragosa
    distinguishingFeature:
      en: "A thinner bracket with fine slots that bruise pink."
      fr: "Une console plus mince, à fins pores allongés rosissant au toucher."
    reverseFeature:
      en: "Thick, widely spaced walls that do not bruise."
      fr: "Des cloisons épaisses et espacées, immuables."
traits:
  hymenophore: [pores, gills]
  cap-color: [light-brown, gray, white]
  host-tree: [oak, chestnut]
  flesh-color: [brown]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [woody]
  cap-surface: [dry, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [brown, white]
  pore-bruising: [none]
  pore-size: [maze]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
  gill-color: [white, yellow, brown]
  gill-spacing: [distant]
  latex: [none]
  smell: [mild]
  spore-print: [white]
morphology: { form: bracket, shape: thick, width: 14, colors: ['#8d7a5e', '#c4ad85'], zones: 0.35, surface: rough, hymenophore: { kind: maze, color: '#d3bd94', poreSize: 0.25 }, flesh: { color: '#bf9f70' } }
