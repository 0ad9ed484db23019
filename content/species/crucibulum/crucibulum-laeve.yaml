id: crucibulum-laeve
edition: full
sciName: Crucibulum laeve
authority: "(Huds.) Kambly"
family: Agaricaceae
order: Agaricales
synonyms: [Crucibulum crucibuliforme, Crucibulum vulgare, Cyathus crucibulum, Cyathus cylindricus, Cyathus scutellaris, Nidularia crucibulum]
commonNames:
  en: [Common bird's nest fungus, Common bird's nest]
  fr: [Crucibule lisse]
  it: []
  de: [Tiegelteuerling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18]
franceRecordCount: 751
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Tiny and tough, with no rating in the lists consulted."
  fr: "Minuscule et coriace, non évalué dans les listes consultées."
description:
  en: >-
    A tiny nest, 5 to 10 mm high and wide, closed at first by a felty, ochre-yellow lid. When this tears it reveals a smooth, pale interior holding about ten or more cream, lentil-shaped spore packets, which raindrops splash out. The outside is velvety and tawny. It grows in groups on twigs, wood chips and dead stems, mainly in summer and autumn.
  fr: >-
    Minuscule nid de 5 à 10 mm, d’abord fermé par un opercule feutré jaune ocre. En se déchirant, celui-ci découvre un intérieur lisse et pâle, garni d’une dizaine de péridioles crème ou davantage, en forme de lentilles, que les gouttes de pluie éjectent. L’extérieur est velouté, fauve. Il pousse en groupes sur les brindilles, les copeaux et les tiges mortes, surtout en été et en automne.
summary:
  en: ["Tiny nest with cream eggs", "Smooth inner wall", "Yellow lid when young"]
  fr: ["Minuscule nid à œufs crème", "Paroi interne lisse", "Opercule jaune dans la jeunesse"]
lookAlikes:
  - id: cyathus-olla
    distinguishingFeature:
      en: "A flared grey cup with larger grey eggs."
      fr: "Une coupe grise évasée, à œufs gris plus gros."
    reverseFeature:
      en: "A tawny cup with small cream eggs."
      fr: "Une coupe fauve à petits œufs crème."
traits:
  hymenophore: [enclosed, smooth]
  cap-color: [yellow, light-brown, white]
  host-tree: [spruce, beech, oak, pine, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [leathery]
  growth-form: [cup]
morphology: { form: nest, height: 0.8, width: 0.7, outerColor: '#bc9450', innerColor: '#dccca4', eggColor: '#eee4c8' }
