id: clustering
edition: lite
order: 19
difficulty: hard
label:
  en: Grouping
  fr: Groupement
question:
  en: Does it grow separately or in a clump?
  fr: Pousse-t-il isolé ou en touffe ?
instruction:
  en: See whether the bases are joined.
  fr: Regardez si les bases sont soudées.
checkLabel:
  en: Check how it grows
  fr: Regarder comment il pousse
helpText:
  en: >-
    Look at the other mushrooms of the same kind around yours, and clear the leaves from their
    bases. What matters is whether they are joined, not how many there are.


    A crowd or a ring of separate stems is not a clump. Two that happen to touch do not make one
    either: go by what most of them do.
  fr: >-
    Regardez les champignons semblables autour du vôtre et dégagez leur base. Ce qui compte est de
    savoir s’ils sont soudés, pas leur nombre.


    Une troupe ou un cercle de pieds séparés n’est pas une touffe. Deux exemplaires qui se touchent
    par hasard non plus : fiez-vous à la majorité.
answers:
  - id: single
    label:
      en: Separately
      fr: Isolé
    hint:
      en: Alone, scattered or in rings
      fr: Seul, en troupe ou en cercle
    helpText:
      en: Each mushroom has its own base, even when many grow close together.
      fr: Chaque champignon a sa propre base, même s’ils sont nombreux et proches.
    exampleSpeciesId: boletus-edulis
  - id: tufted
    label:
      en: In a clump
      fr: En touffe
    hint:
      en: Joined, or in tiers
      fr: Soudés ou étagés
    helpText:
      en: Several stems rise from one point, or the caps overlap like roof tiles.
      fr: Plusieurs pieds partent d’un même point, ou les chapeaux se recouvrent comme des tuiles.
    exampleSpeciesId: grifola-frondosa
