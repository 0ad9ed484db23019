id: host-tree
edition: lite
order: 6
difficulty: hard
label:
  en: Nearby tree
  fr: Arbre voisin
question:
  en: Which tree is it growing near?
  fr: Près de quel arbre pousse-t-il ?
instruction:
  en: Choose the nearest, or the one it grows on.
  fr: Choisissez le plus proche, ou celui qui le porte.
checkLabel:
  en: Check the trees
  fr: Regarder les arbres
helpText:
  en: >-
    Many mushrooms live with the roots of particular trees. Stand where you found yours and look at
    the trees within about fifteen paces. Leaves, needles, cones and nuts on the ground are often
    easier to recognise than the tree itself. For a fungus on wood, choose the tree that the wood
    came from.


    Roots reach far, so the nearest trunk is not always the partner, and a mushroom on a lawn may
    belong to a tree at its edge. In a very mixed wood, or if you cannot name the trees, answer
    “Don’t know”.
  fr: >-
    Beaucoup de champignons vivent avec les racines de certains arbres. Placez-vous là où vous avez
    trouvé le vôtre et regardez les arbres à une quinzaine de pas. Feuilles, aiguilles, cônes et
    fruits au sol se reconnaissent souvent mieux que l’arbre. Pour un champignon sur bois,
    choisissez l’arbre dont vient ce bois.


    Les racines vont loin : le tronc le plus proche n’est pas toujours le bon, et un champignon de
    pelouse peut dépendre d’un arbre en lisière. Dans un bois très mélangé, ou si vous ne
    reconnaissez pas les arbres, répondez « Je ne sais pas ».
answers:
  - id: oak
    label:
      en: Oak
      fr: Chêne
    hint:
      en: Lobed leaves, acorns
      fr: Feuilles lobées, glands
    helpText:
      en:
        Look for acorns and leaves with rounded lobes. Holm and cork oaks, with small evergreen leaves,
        count too.
      fr:
        Cherchez des glands et des feuilles à lobes arrondis. Le chêne vert et le chêne-liège, à petites
        feuilles persistantes, comptent aussi.
  - id: chestnut
    label:
      en: Sweet chestnut
      fr: Châtaignier
    hint:
      en: Long toothed leaves, burs
      fr: Longues feuilles dentées, bogues
    helpText:
      en:
        Long, saw-edged leaves and very prickly husks. Horse chestnut, with hand-shaped leaves, does not
        count.
      fr:
        De longues feuilles en dents de scie et des bogues très piquantes. Le marronnier, à feuilles en
        éventail, ne compte pas.
  - id: beech
    label:
      en: Beech
      fr: Hêtre
    hint:
      en: Smooth grey bark
      fr: Écorce lisse et grise
    helpText:
      en: A smooth grey trunk, oval leaves with a wavy, untoothed edge, and three-sided nuts.
      fr:
        Un tronc lisse et gris, des feuilles ovales à bord ondulé sans dents, et des faînes à trois
        faces.
  - id: birch
    label:
      en: Birch
      fr: Bouleau
    hint:
      en: White, papery bark
      fr: Écorce blanche qui pèle
    helpText:
      en: White bark with black marks, thin twigs and small triangular leaves.
      fr: Une écorce blanche marquée de noir, des rameaux fins et de petites feuilles triangulaires.
  - id: poplar
    label:
      en: Poplar or aspen
      fr: Peuplier ou tremble
    hint:
      en: Leaves that flutter
      fr: Feuilles qui frémissent
    helpText:
      en: Round or triangular leaves on long, flattened stalks. Young bark often has diamond-shaped marks.
      fr:
        Des feuilles rondes ou triangulaires à long pétiole aplati. La jeune écorce porte souvent des
        losanges.
  - id: hornbeam
    label:
      en: Hornbeam or hazel
      fr: Charme ou noisetier
    hint:
      en: Finely toothed leaves
      fr: Feuilles finement dentées
    helpText:
      en:
        Hornbeam has a fluted grey trunk and pleated, toothed leaves. Hazel is a many-stemmed shrub with
        soft, round leaves.
      fr:
        Le charme a un tronc gris cannelé et des feuilles gaufrées et dentées. Le noisetier forme une
        touffe de tiges à feuilles rondes et douces.
  - id: alder
    label:
      en: Alder
      fr: Aulne
    hint:
      en: Tiny cones, wet ground
      fr: Petits cônes, sol humide
    helpText:
      en: A broadleaf tree of riverbanks and marshes that carries small woody cones all year.
      fr: Un feuillu des berges et des marais, qui porte toute l’année de petits cônes ligneux.
  - id: pine
    label:
      en: Pine
      fr: Pin
    hint:
      en: Long needles in bundles
      fr: Longues aiguilles groupées
    helpText:
      en: Needles joined at the base in twos, threes or fives, and hard woody cones.
      fr: Des aiguilles réunies à la base par deux, trois ou cinq, et des cônes durs.
  - id: spruce
    label:
      en: Spruce, fir or Douglas fir
      fr: Épicéa, sapin ou douglas
    hint:
      en: Short, single needles
      fr: Aiguilles courtes et isolées
    helpText:
      en: Short needles fixed to the twig one by one, as on a Christmas tree. Douglas fir, with soft
        needles and three-pointed tongues between its cone scales, counts too.
      fr:
        Des aiguilles courtes fixées une à une sur le rameau, comme sur un sapin de Noël. Le douglas, à
        aiguilles souples et à cônes garnis de languettes à trois pointes, compte aussi.
  - id: larch
    label:
      en: Larch
      fr: Mélèze
    hint:
      en: Soft needles in tufts
      fr: Aiguilles souples en bouquets
    helpText:
      en: Soft needles in rosettes, which turn gold and fall in autumn.
      fr: Des aiguilles souples en rosettes, qui jaunissent et tombent en automne.
  - id: cistus
    label:
      en: Rockrose
      fr: Ciste
    hint:
      en: Mediterranean shrub
      fr: Arbuste méditerranéen
    helpText:
      en: A low shrub of dry scrubland, with sticky or downy leaves and crumpled white or pink flowers.
      fr: Un arbuste bas du maquis et de la garrigue, à feuilles collantes ou duveteuses et à fleurs
        chiffonnées blanches ou roses.
  - id: other-broadleaf
    label:
      en: Another broadleaf
      fr: Autre feuillu
    hint:
      en: Willow, ash, lime…
      fr: Saule, frêne, tilleul…
    helpText:
      en:
        A broadleaf tree that you recognise and that is not listed, such as willow, ash, lime, elder,
        elm or a fruit tree.
      fr: 'Un feuillu que vous reconnaissez et qui n’est pas dans la liste : saule, frêne, tilleul,
        sureau, orme, arbre fruitier.'
  - id: grassland
    label:
      en: No tree
      fr: Aucun arbre
    hint:
      en: Lawn, pasture or dune
      fr: Pelouse, pré ou dune
    helpText:
      en: Open ground, well away from any tree or hedge.
      fr: Un terrain dégagé, loin de tout arbre et de toute haie.
