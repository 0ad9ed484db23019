id: growth-form
edition: full
order: 20
difficulty: easy
appliesWhen:
  hymenophore: [ridges, spines, smooth, pitted, enclosed]
label:
  en: Overall shape
  fr: Forme générale
question:
  en: What is its overall shape?
  fr: Quelle est sa forme générale ?
instruction:
  en: Look at the whole fungus from the side.
  fr: Regardez le champignon entier, de profil.
checkLabel:
  en: Check the shape
  fr: Regarder la forme
helpText:
  en: >-
    Clear away the leaves and look at a fully grown fungus from the side, then from above. Choose
    the closest outline, whatever its size or colour.


    Stars, stinkhorns and even deadly gilled mushrooms all start as a ball or an egg. Look nearby
    for an older one, and cut any ball from top to bottom to see whether a cap and stem are forming
    inside.
  fr: >-
    Écartez les feuilles et regardez un exemplaire adulte de profil, puis de dessus. Choisissez la
    silhouette la plus proche, sans tenir compte de la taille ni de la couleur.


    Les étoiles, les satyres et même des champignons à lames mortels commencent en boule ou en œuf.
    Cherchez un exemplaire plus âgé à proximité, et coupez toute boule de haut en bas pour voir si
    un chapeau et un pied s’y forment.
answers:
  - id: cap-and-stem
    label:
      en: Cap and stem
      fr: Chapeau et pied
    hint:
      en: Also funnels and trumpets
      fr: Ou entonnoir, trompette
    helpText:
      en: A stem carries a cap, or flares upwards into a funnel.
      fr: Un pied porte un chapeau, ou s’évase en entonnoir.
    exampleSpeciesId: cantharellus-cibarius
  - id: bracket
    label:
      en: Shelf
      fr: Console
    hint:
      en: Sticking out from wood
      fr: En saillie sur le bois
    helpText:
      en: A shelf, fan or crust with a free edge, attached by its side.
      fr: Une console, un éventail ou une croûte à bord relevé, fixés par le côté.
    exampleSpeciesId: stereum-hirsutum
  - id: coral
    label:
      en: Coral
      fr: Corail
    hint:
      en: Or antlers, or a cauliflower
      fr: Ou bois de cerf, chou-fleur
    helpText:
      en: It divides into many branches or curly lobes.
      fr: Il se divise en nombreux rameaux ou en lobes frisés.
    exampleSpeciesId: calocera-viscosa
  - id: club
    label:
      en: Club
      fr: Massue
    hint:
      en: Or a finger, or a spindle
      fr: Ou doigt, fuseau
    helpText:
      en: Upright and unbranched, with no separate cap. Several may grow together.
      fr: Dressé, sans rameaux ni chapeau distinct. Plusieurs peuvent pousser ensemble.
    exampleSpeciesId: clavariadelphus-pistillaris
  - id: ball
    label:
      en: Ball or pear
      fr: Boule ou poire
    hint:
      en: Closed all round
      fr: Fermé de toutes parts
    helpText:
      en: Round or pear-shaped, with firm flesh or powder inside.
      fr: Rond ou en poire, rempli de chair ferme ou de poudre.
    exampleSpeciesId: lycoperdon-perlatum
  - id: star
    label:
      en: Star
      fr: Étoile
    hint:
      en: A ball on pointed arms
      fr: Une boule sur des branches
    helpText:
      en: A thick outer skin splits into rays around a small central ball.
      fr: Une enveloppe épaisse se fend en branches autour d’une petite boule centrale.
    exampleSpeciesId: geastrum-fimbriatum
  - id: stinkhorn
    label:
      en: Horn, cage or arms
      fr: Corne, cage ou bras
    hint:
      en: With foul-smelling slime
      fr: À glu nauséabonde
    helpText:
      en: A spongy column, lattice or set of arms rises from a jelly-filled egg and attracts flies.
      fr: Une colonne, un grillage ou des bras spongieux sortent d’un œuf gélatineux et attirent les
        mouches.
    exampleSpeciesId: phallus-impudicus
  - id: cup
    label:
      en: Cup or disc
      fr: Coupe ou disque
    hint:
      en: Also an ear or a nest
      fr: Ou oreille, nid
    helpText:
      en: A bowl, saucer or ear shape, with little or no stem.
      fr: Une forme de bol, de soucoupe ou d’oreille, sans pied ou presque.
    exampleSpeciesId: aleuria-aurantia
  - id: lobed-head
    label:
      en: Folded head on a stem
      fr: Tête plissée sur un pied
    hint:
      en: Honeycomb, brain or saddle
      fr: Alvéoles, cervelle ou selle
    helpText:
      en: A distinct stem carries a pitted, wrinkled or saddle-shaped head.
      fr: Un pied distinct porte une tête alvéolée, plissée ou en forme de selle.
    exampleSpeciesId: morchella-esculenta
  - id: cushion
    label:
      en: Blob or lump
      fr: Coussinet ou masse
    hint:
      en: Soft or hard
      fr: Mou ou dur
    helpText:
      en: A rounded or shapeless mass that sits directly on its support.
      fr: Une masse arrondie ou informe, posée directement sur son support.
    exampleSpeciesId: tremella-mesenterica
