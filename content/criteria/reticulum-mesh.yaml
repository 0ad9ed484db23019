id: reticulum-mesh
edition: lite
order: 40
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  stipe-ornament: [reticulum]
label:
  en: Mesh of the net
  fr: Maillage du réseau
question:
  en: Is the net fine or coarse?
  fr: Le réseau est-il fin ou grossier ?
instruction:
  en: Look at the upper third of the stem.
  fr: Regardez le tiers supérieur du pied.
checkLabel:
  en: Look at the net
  fr: Regarder le réseau
helpText:
  en: >-
    Use a fully grown mushroom and look a finger’s width below the cap. Every net is tighter at the
    very top and more stretched towards the base, so judge neither end.


    If you hesitate, answer “Don’t know”. The net alone never shows that a bolete with red pores is
    edible.
  fr: >-
    Prenez un exemplaire adulte et regardez à un doigt sous le chapeau. Tout réseau est plus serré au
    sommet et plus étiré vers la base : ne jugez pas sur les extrémités.


    En cas d’hésitation, répondez « Je ne sais pas ». Le réseau ne suffit jamais à prouver qu’un bolet
    à pores rouges est comestible.
answers:
  - id: fine
    label:
      en: Fine
      fr: Fin
    hint:
      en: Like tulle
      fr: Comme du tulle
    helpText:
      en: Thin lines and small, close meshes, about the size of a pinhead.
      fr: Des lignes minces et de petites mailles serrées, de la taille d’une tête d’épingle.
    exampleSpeciesId: boletus-edulis
  - id: coarse
    label:
      en: Coarse
      fr: Grossier
    hint:
      en: Wide or long meshes
      fr: Mailles larges ou étirées
    helpText:
      en: Thick, raised lines or ribs, with meshes as long as a grain of rice or longer.
      fr: Des lignes ou des côtes épaisses et saillantes, aux mailles longues comme un grain de riz
        ou davantage.
    exampleSpeciesId: tylopilus-felleus
