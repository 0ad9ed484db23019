id: coral-branching
edition: full
order: 46
difficulty: easy
appliesWhen:
  hymenophore: [ridges, spines, smooth, pitted, enclosed]
  growth-form: [coral]
label:
  en: Branches
  fr: Ramification
question:
  en: What does it divide into?
  fr: En quoi se divise-t-il ?
instruction:
  en: Break off a piece and look at its ends.
  fr: Détachez un morceau et regardez ses extrémités.
checkLabel:
  en: Check the branches
  fr: Regarder les rameaux
helpText:
  en: >-
    From a distance, many of these fungi look like a cauliflower. Break off a piece and spread it
    out to see whether it is made of twigs, of thin sheets, or of spines that hang down.


    The cauliflower fungus is made only of flat, wavy sheets. Several poisonous corals have the same
    outline, but are made of rounded branches, whose tips can be very short and crowded when young.
  fr: >-
    De loin, beaucoup de ces champignons ressemblent à un chou-fleur. Détachez-en un morceau et
    écartez-le pour voir s’il est fait de rameaux, de feuillets minces ou d’aiguillons pendants.


    Le sparassis n’est fait que de feuillets plats et ondulés. Plusieurs ramaires toxiques ont la
    même silhouette, mais sont formées de rameaux arrondis, aux pointes parfois très courtes et
    serrées dans la jeunesse.
answers:
  - id: branches
    label:
      en: Branches
      fr: Des rameaux
    hint:
      en: Like twigs or antlers
      fr: Brindilles ou bois de cerf
    helpText:
      en: Rounded or slightly flattened branches fork upwards and end in points, teeth or blunt tips.
      fr:
        Des rameaux ronds ou un peu aplatis se divisent vers le haut et finissent en pointes, en dents
        ou en bouts arrondis.
    exampleSpeciesId: ramaria-stricta
  - id: leaves
    label:
      en: Wavy sheets
      fr: Des feuillets ondulés
    hint:
      en: Like curly lettuce
      fr: Comme une salade frisée
    helpText:
      en: Thin, flat sheets or ribbons are waved or curled, with an edge instead of a tip.
      fr:
        Des feuillets ou des rubans plats et minces, ondulés ou frisés, se terminent par un bord et non
        par une pointe.
    exampleSpeciesId: sparassis-crispa
  - id: hanging-spines
    label:
      en: Hanging spines
      fr: Des aiguillons pendants
    hint:
      en: Like tiny icicles
      fr: Comme de petites stalactites
    helpText:
      en: The branches carry rows or tufts of soft spines that point towards the ground.
      fr: Les rameaux portent des rangées ou des touffes d’aiguillons mous, dirigés vers le sol.
    exampleSpeciesId: hericium-coralloides
