id: stipe-position
edition: lite
order: 12
difficulty: easy
appliesWhen:
  hymenophore: [pores, gills, ridges, spines]
label:
  en: Stem position
  fr: Position du pied
question:
  en: Where is the stem?
  fr: Où se trouve le pied ?
instruction:
  en: See where it joins the cap.
  fr: Regardez où il rejoint le chapeau.
checkLabel:
  en: Check the stem position
  fr: Regarder la position du pied
helpText:
  en: >-
    Turn the mushroom over and find where the stem meets the cap. Ask yourself whether the cap goes
    all the way round it, like an umbrella, or spreads to one side, like a fan or a shelf.


    A stem that is bent, or pushed slightly off centre by its neighbours, still counts as central.
    Check that the stem has not simply broken off.
  fr: >-
    Retournez le champignon et repérez l’endroit où le pied rejoint le chapeau. Le chapeau en
    fait-il le tour, comme un parapluie, ou s’étale-t-il d’un seul côté, comme un éventail ou une
    étagère ?


    Un pied courbé, ou un peu décentré par ses voisins, compte comme central. Vérifiez que le pied
    ne s’est pas simplement cassé.
answers:
  - id: central
    label:
      en: In the middle
      fr: Au centre
    hint:
      en: Like an umbrella
      fr: Comme un parapluie
    helpText:
      en: One stem carries the cap at or near its centre.
      fr: Un seul pied porte le chapeau en son centre, ou presque.
    exampleSpeciesId: boletus-edulis
  - id: lateral-or-absent
    label:
      en: At the side, or none
      fr: Sur le côté ou absent
    hint:
      en: Like a shelf or a fan
      fr: En console ou en éventail
    helpText:
      en: The cap is attached by its edge, directly or by a short stalk, usually to wood.
      fr: Le chapeau est fixé par le bord, directement ou par un pied court, le plus souvent sur du bois.
    exampleSpeciesId: fistulina-hepatica
