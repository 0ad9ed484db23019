id: stipe-ornament
edition: lite
order: 5
difficulty: easy
appliesWhen:
  hymenophore: [pores]
  stipe-position: [central]
label:
  en: Stem surface
  fr: Surface du pied
question:
  en: What is on the stem?
  fr: Que voit-on sur le pied ?
instruction:
  en: Look just under the cap, in good light.
  fr: Regardez juste sous le chapeau, bien à la lumière.
checkLabel:
  en: Check the stem
  fr: Regarder le pied
helpText:
  en: >-
    Hold the mushroom by the cap so that you do not rub the stem. Start at the very top, where the
    pattern is clearest, and turn the stem so that light falls on it from the side. Zooming in on a
    photo helps.


    Lines that join into closed meshes are a net. Separate marks are scales if they stand out and
    feel rough, and dots if they are very fine.


    A white net on a pale stem is easy to miss, and may cover only the top. Ignore soil, cracks and
    any ring.
  fr: >-
    Tenez le champignon par le chapeau pour ne pas frotter le pied. Commencez tout en haut, où le
    dessin est le plus net, et tournez le pied pour l’éclairer de côté. Zoomer sur une photo aide
    beaucoup.


    Des lignes qui se referment en mailles forment un réseau. Des marques séparées sont des mèches
    si elles sont saillantes et rêches, des points si elles sont très fines.


    Un réseau blanc sur un pied pâle passe vite inaperçu et ne couvre parfois que le sommet. Ignorez
    la terre, les fissures et l’anneau.
answers:
  - id: reticulum
    label:
      en: A net
      fr: Un réseau
    hint:
      en: Like a fishnet stocking
      fr: Comme un bas résille
    helpText:
      en: Fine raised lines join into meshes. The net can be white, yellow, red or brown.
      fr:
        De fines lignes en relief se rejoignent en mailles. Le réseau peut être blanc, jaune, rouge ou
        brun.
    exampleSpeciesId: boletus-reticulatus
  - id: scabers
    label:
      en: Rough scales
      fr: Des mèches rêches
    hint:
      en: Like stubble
      fr: Comme une barbe de trois jours
    helpText:
      en: Small raised tufts, often darker than the stem, that you can feel with a fingertip.
      fr: De petites mèches en relief, souvent plus sombres que le pied, que l’on sent du bout du doigt.
    exampleSpeciesId: leccinum-scabrum
  - id: dots
    label:
      en: Fine dots
      fr: De fins points
    hint:
      en: As if sprayed on
      fr: Comme vaporisés
    helpText:
      en: Tiny separate specks or grains, often red or brown. They never join into meshes.
      fr: De minuscules points ou grains séparés, souvent rouges ou bruns. Ils ne forment jamais de
        mailles.
    exampleSpeciesId: neoboletus-erythropus
  - id: plain
    label:
      en: Plain
      fr: Sans ornement
    hint:
      en: Smooth or streaked
      fr: Lisse ou rayé
    helpText:
      en: No net, scales or dots. Lengthwise fibres and streaks count as plain.
      fr: Ni réseau, ni mèches, ni points. Les fibres et les stries en long comptent ici.
    exampleSpeciesId: imleria-badia
