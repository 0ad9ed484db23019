id: stereum-hirsutum
edition: full
sciName: Stereum hirsutum
authority: "(Willd.) Pers."
family: Stereaceae
order: Russulales
synonyms: [Thelephora hirsuta, Auricularia reflexa, Corticium reisneri, Stereum leoninum, Stereum persoonianum]
commonNames:
  en: [Hairy Curtain Crust, False turkey-tail]
  fr: [Stérée hirsute, Stéréum laineux striguleux]
  it: [Falso poliporo a mensola]
  de: [Striegeliger Schichtpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 5495
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Thin and as tough as leather."
  fr: "Mince et coriace comme du cuir."
description:
  en: >-
    Thin, wavy brackets, 1 to 4 cm wide, run together in long, tiered rows. The top is bristly and zoned in ochre and grey, with a yellow margin. The underside is perfectly smooth, yellow-orange fading to greyish buff, and does not bleed when scratched. It is one of the commonest fungi on dead oak, beech and other broadleaved wood, and is found all year.
  fr: >-
    De minces consoles ondulées, de 1 à 4 cm, confluent en longues rangées étagées. Le dessus, hirsute, est zoné d’ocre et de gris, avec une marge jaune. Le dessous, parfaitement lisse, jaune orangé puis beige grisâtre, ne saigne pas à la griffure. C’est l’un des champignons les plus communs sur le bois mort de chêne, de hêtre et d’autres feuillus, visible toute l’année.
summary:
  en: ["Hairy, zoned, wavy tiers", "Smooth, yellow-orange underside", "Does not bleed"]
  fr: ["Étages ondulés, hirsutes et zonés", "Dessous lisse, jaune orangé", "Ne saigne pas"]
lookAlikes:
  - id: trametes-versicolor
    distinguishingFeature:
      en: "Fine white pores beneath."
      fr: "De fins pores blancs dessous."
    reverseFeature:
      en: "A smooth, yellow-orange underside."
      fr: "Un dessous lisse, jaune orangé."
  - id: stereum-gausapatum
    distinguishingFeature:
      en: "A brown underside that bleeds red when scratched."
      fr: "Un dessous brun qui saigne rouge à la griffure."
    reverseFeature:
      en: "A yellow underside that does not bleed."
      fr: "Un dessous jaune qui ne saigne pas."
  - id: stereum-subtomentosum
    distinguishingFeature:
      en: "Larger, finely velvety fans that stain yellow."
      fr: "Des éventails plus grands, finement veloutés, jaunissants."
    reverseFeature:
      en: "Small, bristly, broadly attached brackets."
      fr: "De petites consoles hirsutes, largement fixées."
traits:
  hymenophore: [smooth]
  cap-color: [yellow, orange, light-brown, gray]
  host-tree: [oak, beech, hornbeam, birch, chestnut, alder, other-broadleaf]
  flesh-color: [yellow, white]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  growth-form: [bracket]
morphology: { form: bracket, shape: thin, width: 3, colors: ['#9a917c', '#c8b48a', '#c58a3c'], marginColor: '#e2b557', zones: 0.7, waviness: 0.9, surface: hairy, hymenophore: { kind: smooth, color: '#d79f4a' }, flesh: { color: '#d9bd82' } }
