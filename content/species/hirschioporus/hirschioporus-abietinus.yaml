id: hirschioporus-abietinus
edition: full
sciName: Hirschioporus abietinus
authority: "(Pers. ex J.F. Gmel.) Donk"
family: Hirschioporaceae
order: Hymenochaetales
synonyms: [Trichaptum abietinum, Coriolus abietinus, Trametes abietina, Polyporus dentiporus]
commonNames:
  en: [Purplepore Bracket]
  fr: [Tramète lilas]
  it: []
  de: [Gemeiner Violettporling, Violetter Lederporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 1593
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Paper-thin and leathery; unrated in the lists consulted."
  fr: "Très mince et coriace ; non évalué dans les listes consultées."
description:
  en: >-
    Small, thin brackets, 1 to 4 cm wide, cover the wood in hundreds. The top is woolly, greyish white and faintly zoned, often green with algae, with a violet rim. The shallow pores are bright violet, fading to brown, and tear into tiny teeth with age. It is among the first fungi to colonise fallen spruce, fir and pine, and is seen all year.
  fr: >-
    De petites consoles minces, de 1 à 4 cm, couvrent le bois par centaines. Le dessus, laineux, blanc grisâtre et vaguement zoné, souvent verdi par les algues, est liseré de violet. Les pores peu profonds, violet vif puis bruns, se déchirent avec l’âge en petites dents. C’est l’un des premiers colonisateurs des épicéas, sapins et pins tombés, visible toute l’année.
summary:
  en: ["Small, woolly, greyish tiers", "Violet pores that tear into teeth", "On dead conifers"]
  fr: ["Petits étages grisâtres et laineux", "Pores violets se déchirant en dents", "Sur conifères morts"]
traits:
  hymenophore: [pores]
  cap-color: [white, gray, purple, olive]
  host-tree: [spruce, pine, larch]
  flesh-color: [white, purple, brown]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [hairy, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [purple, brown, gray, pink]
  pore-bruising: [none]
  pore-size: [fine, maze]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  woodland-type: [conifer]
morphology: { form: bracket, shape: thin, width: 2.6, colors: ['#98a084', '#c8c4b8', '#dad6cc'], marginColor: '#a884a8', zones: 0.5, waviness: 0.8, surface: hairy, hymenophore: { kind: pores, color: '#94688c', poreSize: 0.04 }, flesh: { color: '#c4b0ac' } }
