id: resupinatus-applicatus
edition: full
sciName: Resupinatus applicatus
authority: "(Batsch) Gray"
family: Tricholomataceae
order: Agaricales
synonyms: [Pleurotus applicatus]
commonNames:
  en: [Smoked Oysterling]
  fr: [Pleurote appliqué]
  it: []
  de: [Hellbrauner Zwergseitling, Hellbrauner Gallertblättling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 263
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Minute and gelatinous, with no value as food."
  fr: "Minuscule et gélatineux, il est sans valeur alimentaire."
description:
  en: >-
    Turning over a rotten branch may reveal these grey cups or shells, only 0.2 to 1 cm wide, hanging by their backs with no stem. The outside is dark grey-brown and finely downy. Grey, pale-edged gills radiate from an off-centre point, and the thin flesh is rubbery and gelatinous. They occur in groups on the underside of damp broadleaved wood for most of the year.
  fr: >-
    C’est en retournant une branche pourrie que l’on découvre ces cupules ou coquilles grises de 0,2 à 1 cm, sessiles, fixées par le dos. L’extérieur est gris-brun sombre, finement duveteux. Les lames, grises à arête pâle, rayonnent d’un point excentré ; la chair, mince, est élastique et gélatineuse. En groupes à la face inférieure du bois humide de feuillus, presque toute l’année.
summary:
  en: ["Tiny, dark grey, stemless shells", "Grey gills with pale edges", "Under rotten branches"]
  fr: ["Minuscules coquilles gris sombre, sans pied", "Lames grises à arête pâle", "Sous les branches pourries"]
lookAlikes:
  - id: schizophyllum-commune
    distinguishingFeature:
      en: "Larger, tough, white-woolly fans with split gills."
      fr: "Des éventails plus grands, coriaces, à laine blanche et lames fendues."
    reverseFeature:
      en: "Tiny, dark, gelatinous cups."
      fr: "De minuscules cupules sombres et gélatineuses."
traits:
  hymenophore: [gills]
  cap-color: [gray, dark-brown, black]
  host-tree: [oak, beech, other-broadleaf, hornbeam, poplar, birch, alder]
  cap-surface: [dry, hairy]
  cap-diameter: [under-6]
  gill-color: [gray, brown]
  gill-spacing: [distant]
  smell: [mild]
  stipe-position: [lateral-or-absent]
  flesh-color: [gray, brown]
  flesh-color-change: [none]
  flesh-texture: [gelatinous, fleshy]
  substrate: [wood]
  clustering: [single, tufted]
  latex: [none]
  spore-print: [white]
morphology:
  form: gilled
  cap: { shape: fan, diameter: 0.8, colors: ['#46423e','#6c6862'], features: [velvety,striate] }
  hymenophore: { color: '#76726c', attachment: adnate, spacing: distant, edgeColor: '#c2beb6' }
  flesh: { color: '#6a655e' }
