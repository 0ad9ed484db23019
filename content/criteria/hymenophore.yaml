id: hymenophore
edition: lite
order: 1
difficulty: easy
label:
  en: Underside
  fr: Dessous
question:
  en: What is under the cap?
  fr: Qu’y a-t-il sous le chapeau ?
instruction:
  en: Turn the mushroom over and look closely.
  fr: Retournez le champignon et regardez de près.
checkLabel:
  en: Check the underside
  fr: Regarder le dessous
helpText:
  en: >-
    Turn a fully open mushroom upside down and brush off any soil. Look for tiny holes, thin blades,
    blunt folds or small spines. If there is no cap, look at the whole outer surface, then cut the
    fungus in half.


    Young pores can be so tight that they look smooth: slice through the cap and look for a layer of
    fine tubes. A skin may hide the underside of a young mushroom; lift it with a knife.


    Take your time here, because most deadly mushrooms have gills. Check every mushroom in the
    basket, not just one.
  fr: >-
    Retournez un champignon bien ouvert et ôtez la terre. Cherchez de petits trous, de fines lames,
    des plis arrondis ou de petites pointes. S’il n’y a pas de chapeau, observez toute la surface,
    puis coupez le champignon en deux.


    Les jeunes pores sont parfois si serrés qu’ils paraissent lisses : tranchez le chapeau et
    cherchez une couche de tubes fins. Une peau peut cacher le dessous d’un jeune exemplaire ;
    soulevez-la au couteau.


    Prenez votre temps, car la plupart des champignons mortels ont des lames. Vérifiez chaque
    champignon du panier, pas un seul.
answers:
  - id: pores
    label:
      en: Pores
      fr: Des pores
    hint:
      en: Like a sponge
      fr: Comme une éponge
    helpText:
      en: Many small holes, which are the openings of tubes packed side by side.
      fr: Une multitude de petits trous, qui sont les ouvertures de tubes serrés les uns contre les
        autres.
    exampleSpeciesId: imleria-badia
  - id: gills
    label:
      en: Gills
      fr: Des lames
    hint:
      en: Like the pages of a book
      fr: Comme les pages d’un livre
    helpText:
      en:
        Thin, sharp-edged blades that run out to the edge of the cap. A fingernail moves them one by
        one.
      fr:
        De fins feuillets à arête vive, qui rayonnent jusqu’au bord du chapeau. L’ongle les écarte un à
        un.
  - id: ridges
    label:
      en: Ridges
      fr: Des plis
    hint:
      en: Blunt, forked wrinkles
      fr: Des rides arrondies et fourchues
    helpText:
      en:
        Low, rounded folds that fork and often run down the stem. They are part of the flesh and do not
        come away like blades.
      fr:
        Des rides basses et fourchues, qui descendent souvent sur le pied. Elles font corps avec la
        chair et ne se détachent pas comme des lames.
  - id: spines
    label:
      en: Spines
      fr: Des aiguillons
    hint:
      en: Like tiny icicles
      fr: Comme de petites stalactites
    helpText:
      en: Small points or teeth that hang downwards. Prickles on the outside of a ball do not count.
      fr: De petites pointes qui pendent vers le sol. Les épines à la surface d’une boule ne comptent pas.
  - id: smooth
    label:
      en: Smooth
      fr: Lisse
    hint:
      en: No holes, blades or spines
      fr: Ni trous, ni lames, ni pointes
    helpText:
      en: An even or faintly wrinkled surface, as on fungi shaped like a cup, club, coral, crust or jelly.
      fr:
        Une surface unie ou à peine ridée, comme chez les champignons en coupe, en massue, en corail, en
        croûte ou gélatineux.
  - id: pitted
    label:
      en: Pits or lobes
      fr: Alvéoles ou lobes
    hint:
      en: Like a honeycomb or a brain
      fr: En nid d’abeilles ou en cervelle
    helpText:
      en: The outside of the head itself is deeply pitted, folded or lobed, with no gills or pores
        beneath.
      fr: L’extérieur de la tête est creusé d’alvéoles, plissé ou lobé, sans lames ni pores dessous.
  - id: enclosed
    label:
      en: Closed
      fr: Fermé
    hint:
      en: A ball, a star or an egg
      fr: Une boule, une étoile ou un œuf
    helpText:
      en:
        'The spores form inside a skin. Always cut it from top to bottom: the outline of a cap and stem
        reveals a young gilled mushroom, which may be deadly.'
      fr:
        'Les spores se forment dans une enveloppe. Coupez toujours de haut en bas : la silhouette d’un
        chapeau et d’un pied trahit un jeune champignon à lames, peut-être mortel.'
