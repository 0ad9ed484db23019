id: line-above-tubes
edition: lite
order: 41
difficulty: hard
appliesWhen:
  hymenophore: [pores]
  pore-color: [orange, red]
  flesh-color-change: [strong-blue]
label:
  en: Line above the tubes
  fr: Ligne au-dessus des tubes
question:
  en: Is there a red line above the tubes?
  fr: Y a-t-il une ligne rouge au-dessus des tubes ?
instruction:
  en: Cut the cap and look at once.
  fr: Coupez le chapeau et regardez aussitôt.
checkLabel:
  en: Look for a red line
  fr: Chercher une ligne rouge
helpText:
  en: >-
    The tubes are the spongy layer under the cap. On a fresh cut, look where they meet the flesh, before
    the blue hides it. You can also push off a patch of tubes with your thumb and look at the surface
    that they leave.


    Do not confuse this line with the red pores at the lower end of the tubes, or with colour under
    the cap skin. A red line does not show that a bolete is edible.
  fr: >-
    Les tubes forment la couche spongieuse sous le chapeau. Sur une coupe fraîche, regardez leur jonction
    avec la chair, avant que le bleu ne la masque. Vous pouvez aussi décoller quelques tubes avec le
    pouce et regarder la surface mise à nu.


    Ne confondez pas cette ligne avec les pores rouges, à l’autre bout des tubes, ni avec une teinte
    sous la peau du chapeau. Une ligne rouge ne prouve pas qu’un bolet est comestible.
answers:
  - id: red
    label:
      en: A red line
      fr: Une ligne rouge
    hint:
      en: Between tubes and flesh
      fr: Entre les tubes et la chair
    helpText:
      en: The flesh is orange-red where the tubes are attached.
      fr: 'La chair est rouge orangé là où s’attachent les tubes : c’est la ligne de Bataille.'
    exampleSpeciesId: suillellus-luridus
  - id: none
    label:
      en: No red line
      fr: Pas de ligne rouge
    hint:
      en: Yellow, then blue
      fr: Jaune, puis bleu
    helpText:
      en: The flesh above the tubes is yellow or whitish until it turns blue.
      fr: La chair au-dessus des tubes est jaune ou blanchâtre avant de bleuir.
    exampleSpeciesId: neoboletus-erythropus
