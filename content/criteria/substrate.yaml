id: substrate
edition: lite
order: 18
difficulty: easy
label:
  en: Growing on
  fr: Support
question:
  en: What is it growing on?
  fr: Sur quoi pousse-t-il ?
instruction:
  en: Clear the leaves and follow the stem down.
  fr: Écartez les feuilles et suivez le pied.
checkLabel:
  en: Check what it grows on
  fr: Regarder le support
helpText:
  en: >-
    Before picking, move the leaves and moss aside and follow the stem to the point where it is
    attached. Scrape a little with a knife to see what is underneath.


    A mushroom that seems to come from the ground may be fixed to a buried root or branch,
    especially in a clump near a stump. Moss can hide rotten wood too. Put the leaves back
    afterwards.
  fr: >-
    Avant de cueillir, écartez les feuilles et la mousse et suivez le pied jusqu’à son point
    d’attache. Grattez un peu au couteau pour voir ce qu’il y a dessous.


    Un champignon qui semble sortir de terre peut tenir à une racine ou à une branche enterrée,
    surtout en touffe près d’une souche. La mousse cache aussi le bois pourri. Remettez ensuite les
    feuilles en place.
answers:
  - id: soil
    label:
      en: The ground
      fr: Le sol
    hint:
      en: Soil, moss or dead leaves
      fr: Terre, mousse ou feuilles mortes
    helpText:
      en: It comes out of earth, grass, moss, or fallen leaves and needles.
      fr: Il sort de la terre, de l’herbe, de la mousse ou d’un tapis de feuilles ou d’aiguilles.
    exampleSpeciesId: boletus-edulis
  - id: wood
    label:
      en: Wood
      fr: Du bois
    hint:
      en: A trunk, stump or branch
      fr: Tronc, souche ou branche
    helpText:
      en: It is attached to living or dead wood, including buried roots and wood chips.
      fr: Il est fixé sur du bois vivant ou mort, y compris les racines enterrées et les copeaux.
    exampleSpeciesId: laetiporus-sulphureus
  - id: fungus
    label:
      en: Another fungus
      fr: Un autre champignon
    hint:
      en: Attached to it
      fr: Fixé dessus
    helpText:
      en: It grows out of a different fungus, fresh or rotting, and not merely beside it.
      fr: Il sort d’un champignon différent, frais ou pourri, et ne pousse pas simplement à côté.
    exampleSpeciesId: pseudoboletus-parasiticus
  - id: dung
    label:
      en: Dung
      fr: Du fumier
    hint:
      en: Droppings or manure
      fr: Bouse ou crottin
    helpText:
      en: It grows on animal droppings or manure, which may be old and hidden by grass.
      fr: Il pousse sur des excréments ou du fumier, parfois anciens et cachés par l’herbe.
    exampleSpeciesId: panaeolus-papilionaceus
  - id: cone
    label:
      en: A cone or husk
      fr: Un cône ou une bogue
    hint:
      en: Often buried
      fr: Souvent enterré
    helpText:
      en: The stem leads to a fallen cone, nut or husk. Dig gently so as not to break it.
      fr: Le pied mène à un cône, un fruit sec ou une bogue. Creusez doucement pour ne pas le casser.
    exampleSpeciesId: auriscalpium-vulgare
  - id: burnt
    label:
      en: Burnt ground
      fr: Un sol brûlé
    hint:
      en: Ash and charcoal
      fr: Cendre et charbon
    helpText:
      en: It grows on the site of a fire, among ash or charred wood.
      fr: Il pousse à l’emplacement d’un feu, dans la cendre ou le bois carbonisé.
    exampleSpeciesId: pholiota-highlandensis
