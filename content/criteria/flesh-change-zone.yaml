id: flesh-change-zone
edition: lite
order: 35
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  stipe-position: [central]
  flesh-color-change: [weak-blue, strong-blue]
label:
  en: Where the flesh turns blue
  fr: Zone de bleuissement
question:
  en: Where does the flesh turn blue?
  fr: Où la chair bleuit-elle ?
instruction:
  en: Compare the cut cap with the cut stem.
  fr: Comparez la coupe du chapeau et celle du pied.
checkLabel:
  en: See where it turns blue
  fr: Voir où la chair bleuit
helpText:
  en: >-
    Cut a fresh mushroom in half from top to bottom and watch it for five minutes. Judge the flesh only:
    ignore the tubes, the spongy layer under the cap, which often turn blue by themselves.


    Old, dry or maggoty mushrooms turn blue in patches. If the pattern is unclear, answer “Don’t know”.
  fr: >-
    Coupez un champignon frais en deux, de haut en bas, et observez-le cinq minutes. Ne jugez que la
    chair : ignorez les tubes, la couche spongieuse sous le chapeau, qui bleuissent souvent de leur
    côté.


    Un exemplaire vieux, sec ou véreux bleuit par plaques. Si la répartition n’est pas nette, répondez
    « Je ne sais pas ».
answers:
  - id: everywhere
    label:
      en: Cap and stem
      fr: Chapeau et pied
    hint:
      en: Almost all over
      fr: Presque partout
    helpText:
      en: The cap and most of the stem turn blue. The very base may stay red or yellow.
      fr:
        Le chapeau et la plus grande partie du pied bleuissent. L’extrême base peut rester rouge ou
        jaune.
    exampleSpeciesId: neoboletus-erythropus
  - id: cap
    label:
      en: Mainly the cap
      fr: Surtout le chapeau
    hint:
      en: The stem hardly changes
      fr: Le pied change à peine
    helpText:
      en: The blue stays in the cap, often just above the tubes, and reaches at most the top of the
        stem.
      fr: Le bleu reste dans le chapeau, souvent juste au-dessus des tubes, et gagne tout au plus le
        haut du pied.
    exampleSpeciesId: rubroboletus-rhodoxanthus
  - id: stipe
    label:
      en: Mainly the stem
      fr: Surtout le pied
    hint:
      en: The cap hardly changes
      fr: Le chapeau change à peine
    helpText:
      en: The stem, or only its base, turns blue or blue-green, often after a few minutes.
      fr: Le pied, ou seulement sa base, devient bleu ou bleu-vert, souvent après quelques minutes.
    exampleSpeciesId: xerocomellus-cisalpinus
