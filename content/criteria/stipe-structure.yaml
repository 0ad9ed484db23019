id: stipe-structure
edition: lite
order: 42
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  stipe-ornament: [plain]
label:
  en: Stem firmness
  fr: Consistance du pied
question:
  en: Does the stem have a brittle shell?
  fr: Le pied a-t-il une écorce cassante ?
instruction:
  en: Split it, then press the middle with a fingernail.
  fr: Fendez-le, puis appuyez au centre avec l’ongle.
checkLabel:
  en: Test the stem
  fr: Tester le pied
helpText:
  en: >-
    A few boletes have a stem like a stick of elder: a hard, brittle shell around a soft pith. The shell
    is there even in young ones, before the pith breaks up into chambers.


    Maggots can soften the middle of any stem. If you see their tunnels, try another mushroom or answer
    “Don’t know”.
  fr: >-
    Quelques bolets ont un pied semblable à un rameau de sureau : une écorce dure et cassante autour
    d’une moelle tendre. Cette écorce existe dès la jeunesse, avant que la moelle ne se creuse de cavernes.


    Les larves peuvent ramollir le centre de n’importe quel pied. Si vous voyez leurs galeries, prenez
    un autre exemplaire ou répondez « Je ne sais pas ».
answers:
  - id: uniform
    label:
      en: No shell
      fr: Pas d’écorce
    hint:
      en: Fleshy or fibrous
      fr: Charnu ou fibreux
    helpText:
      en: The flesh feels much the same from the surface inwards, and bends or tears into fibres.
      fr: La chair a la même consistance de la surface vers l’intérieur ; elle plie ou se déchire en
        fibres.
    exampleSpeciesId: imleria-badia
  - id: rind
    label:
      en: A brittle shell
      fr: Une écorce cassante
    hint:
      en: Cottony or chambered inside
      fr: Intérieur cotonneux ou caverneux
    helpText:
      en: A hard outer layer cracks when squeezed, around a cottony or chambered core.
      fr: Une couche externe dure craque sous les doigts, autour d’une moelle cotonneuse ou caverneuse.
    exampleSpeciesId: gyroporus-ammophilus
