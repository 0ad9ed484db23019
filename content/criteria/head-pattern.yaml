id: head-pattern
edition: full
order: 43
difficulty: easy
appliesWhen:
  hymenophore: [ridges, spines, smooth, pitted, enclosed]
  growth-form: [lobed-head]
label:
  en: Head pattern
  fr: Relief de la tête
question:
  en: What does the head look like?
  fr: À quoi ressemble la tête ?
instruction:
  en: Look for pits that go in, or folds that bulge out.
  fr: Cherchez des creux, ou au contraire des plis bombés.
checkLabel:
  en: Check the head
  fr: Regarder la tête
helpText:
  en: >-
    The head is the part on top of the stem. Look at a fresh, fully grown one from all sides. Pits
    are hollows, each closed in by its own walls, like the cells of a honeycomb. Folds bulge
    outwards and wind about, with only creases between them.


    False morels with a folded head can kill, and they come up in spring like true morels. Pits
    alone do not prove a morel either: an old, poisonous thimble morel can look pitted, and so can a
    stinkhorn that has lost its slime. Check every mushroom that you pick.
  fr: >-
    La tête est la partie qui surmonte le pied. Observez sous tous les angles un exemplaire frais et
    adulte. Les alvéoles sont des creux, chacun entouré de ses cloisons, comme dans un rayon de
    miel. Les plis sont bombés et sinueux, séparés par de simples sillons.


    Les gyromitres, à tête plissée, peuvent tuer et poussent au printemps comme les morilles. Des
    alvéoles ne suffisent pas non plus à désigner une morille : une vieille verpe, toxique, peut
    paraître alvéolée, tout comme un satyre qui a perdu sa glu. Vérifiez chaque champignon cueilli.
answers:
  - id: honeycomb
    label:
      en: Honeycomb
      fr: Nid d’abeilles
    hint:
      en: Deep pits between ridges
      fr: Des alvéoles entre des côtes
    helpText:
      en: Open pits cover the whole head, each one surrounded by narrow walls.
      fr: Toute la tête est creusée d’alvéoles ouvertes, chacune entourée de cloisons étroites.
    exampleSpeciesId: morchella-esculenta
  - id: brain
    label:
      en: Brain-like folds
      fr: Plis en cervelle
    hint:
      en: Rounded and winding
      fr: Arrondis et sinueux
    helpText:
      en: Rounded folds bulge out and wind over the head, as on a walnut kernel, without walled pits.
      fr: Des plis arrondis serpentent sur la tête, comme sur un cerneau de noix, sans alvéoles
        cloisonnées.
    exampleSpeciesId: gyromitra-esculenta
  - id: saddle
    label:
      en: Saddle or flaps
      fr: Selle ou lobes
    hint:
      en: A few thin lobes
      fr: Quelques lobes minces
    helpText:
      en: A few smooth or crumpled flaps rise into points or droop around the stem.
      fr: Quelques lobes lisses ou chiffonnés se dressent en pointes ou retombent autour du pied.
    exampleSpeciesId: helvella-lacunosa
  - id: thimble
    label:
      en: Thimble
      fr: Dé à coudre
    hint:
      en: Smooth or wrinkled lengthwise
      fr: Lisse ou ridé en long
    helpText:
      en:
        A small bell covers the tip of the stem. It is smooth, or has wrinkles that run from top to
        bottom.
      fr:
        Une petite cloche coiffe le sommet du pied. Elle est lisse, ou parcourue de rides de haut en
        bas.
    exampleSpeciesId: verpa-bohemica
  - id: knob
    label:
      en: Small knob
      fr: Petit bouton
    hint:
      en: Smooth or slightly bumpy
      fr: Lisse ou un peu bosselé
    helpText:
      en: A small, rounded head, with its edge rolled under and no pits or deep folds.
      fr: Une petite tête arrondie, à bord enroulé en dessous, sans alvéoles ni plis profonds.
    exampleSpeciesId: leotia-lubrica
