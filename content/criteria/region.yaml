id: region
edition: lite
order: 38
difficulty: hard
appliesWhen:
  hymenophore: [pores]
label:
  en: Region
  fr: Région
question:
  en: In what kind of region did you find it?
  fr: Dans quel type de région l’avez-vous trouvé ?
instruction:
  en: Think of the climate and the altitude.
  fr: Pensez au climat et à l’altitude.
checkLabel:
  en: Choose the region
  fr: Choisir la région
helpText:
  en: >-
    Some species keep to the warm south, and others to cold forests. Choose by the landscape where the
    mushroom grew, not by the country: a fir forest high in Corsica or Greece counts as mountains.


    If the place lies between two answers, or outside Europe, answer “Don’t know”.
  fr: >-
    Certaines espèces ne quittent pas le Midi, d’autres les forêts froides. Choisissez d’après le paysage
    où poussait le champignon, et non d’après le pays : une sapinière d’altitude en Corse ou en Grèce
    compte comme montagne.


    Si le lieu se situe entre deux réponses, ou hors d’Europe, répondez « Je ne sais pas ».
answers:
  - id: mediterranean
    label:
      en: Mediterranean
      fr: Méditerranéenne
    hint:
      en: Hot, dry summers
      fr: Étés chauds et secs
    helpText:
      en: Southern coasts and hills, where olive trees, evergreen oaks and scrub grow.
      fr: Les côtes et les collines du Sud, pays de l’olivier, du chêne vert, du maquis et de la garrigue.
  - id: lowland
    label:
      en: Plains and hills
      fr: Plaines et collines
    hint:
      en: Mild climate
      fr: Climat tempéré
    helpText:
      en: The woods, parks and coasts of most of western and central Europe, below the mountain forests.
      fr: Les bois, les parcs et les côtes de la majeure partie de l’Europe de l’Ouest et du Centre,
        sous l’étage montagnard.
  - id: mountain-or-north
    label:
      en: Mountains or far north
      fr: Montagne ou Grand Nord
    hint:
      en: Long, snowy winters
      fr: Hivers longs et enneigés
    helpText:
      en:
        Mountain forests of beech, fir, spruce or larch, and the conifer and birch forests of northern
        Europe.
      fr: Les forêts de montagne à hêtres, sapins, épicéas ou mélèzes, et les forêts de conifères et
        de bouleaux de l’Europe du Nord.
