id: head-attachment
edition: full
order: 44
difficulty: easy
appliesWhen:
  hymenophore: [ridges, spines, smooth, pitted, enclosed]
  growth-form: [lobed-head]
label:
  en: Head and stem
  fr: Attache de la tête
question:
  en: Where does the head join the stem?
  fr: Où la tête est-elle soudée au pied ?
instruction:
  en: Cut the mushroom in half from top to bottom.
  fr: Coupez le champignon en deux, de haut en bas.
checkLabel:
  en: Cut through the head
  fr: Couper la tête en long
helpText:
  en: >-
    Cut through the very top of the head and down the middle of the stem. On one half, follow the
    stem upwards until it merges with the head. Lift the edge of the head with the knife tip: it may
    only be resting against the stem.


    A true morel is joined at the bottom of its head or about halfway up. The head of a poisonous
    thimble morel hangs from the very top. Deadly false morels can be joined anywhere, and a hollow
    stem proves nothing: they and old thimble morels can be hollow too.
  fr: >-
    Coupez en passant par le sommet de la tête et le milieu du pied. Sur une moitié, remontez le
    long du pied jusqu’à l’endroit où il se soude à la tête. Soulevez le bord de la tête avec la
    pointe du couteau : il est parfois simplement plaqué contre le pied.


    La tête d’une morille est soudée par le bas, ou vers la mi-hauteur. Celle d’une verpe, toxique,
    ne tient que par le sommet. Chez les gyromitres, mortels, l’attache varie, et un pied creux ne
    prouve rien : le leur peut l’être aussi, comme celui des vieilles verpes.
answers:
  - id: lower-edge
    label:
      en: At its lower edge
      fr: Par le bas
    hint:
      en: Little or nothing hangs free
      fr: Rien ne pend, ou presque
    helpText:
      en:
        The bottom of the head merges with the stem, all round or in several places. At most a shallow
        groove lies between them.
      fr:
        Le bas de la tête se soude au pied, sur tout le tour ou en plusieurs points. Tout au plus, un
        petit sillon les sépare.
    exampleSpeciesId: morchella-esculenta
  - id: halfway
    label:
      en: About halfway up
      fr: À mi-hauteur
    hint:
      en: The lower part hangs free
      fr: Le bas pend librement
    helpText:
      en: The upper part of the head is one with the stem, and the lower part hangs like a short skirt.
      fr: Le haut de la tête fait corps avec le pied, et le bas pend comme une courte jupe.
    exampleSpeciesId: morchella-semilibera
  - id: top-only
    label:
      en: Only at the very top
      fr: Par le sommet seulement
    hint:
      en: Like a thimble on a finger
      fr: Comme un dé sur un doigt
    helpText:
      en: The stem runs right up to the top of the head, whose sides hang free all the way down.
      fr: Le pied monte jusqu’au sommet de la tête, dont les côtés sont libres sur toute leur hauteur.
    exampleSpeciesId: verpa-bohemica
