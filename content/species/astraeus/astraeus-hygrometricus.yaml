id: astraeus-hygrometricus
edition: full
sciName: Astraeus hygrometricus
authority: "(Pers.) Morgan"
family: Diplocystidiaceae
order: Boletales
synonyms: [Geastrum hygrometricum, Astraeus koreanus, Astraeus stellatus, Geastrum commune, Geastrum stellatum]
commonNames:
  en: [Barometer Earthstar, False Earthstar, Hygroscopic Earthstar]
  fr: [Géastre hygrométrique]
  it: [Fungo barometro]
  de: [Wetterstern, Gemeiner Wetterstern]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 577
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Leathery outside and powdery inside; not eaten."
  fr: "Coriace dehors, poudreux dedans ; ne se mange pas."
description:
  en: >-
    The thick outer wall splits into 6 to 12 or more leathery rays, spanning 4 to 9 cm, whose dark inner face is crazed with pale cracks. They spread in damp weather and curl over the centre when dry. The stalkless, felty grey spore sac opens by an irregular tear. It grows on dry, sandy, acid ground with oak and pine, and persists all year.
  fr: >-
    L’épaisse enveloppe externe se fend en 6 à 12 branches coriaces, parfois plus, étalées sur 4 à 9 cm, dont la face interne sombre est craquelée de clair. Elles s’ouvrent par temps humide et se referment au sec. Le sac sessile, gris et feutré, se déchire irrégulièrement. Il pousse sur les sols secs, sablonneux et acides, avec les chênes et les pins, et persiste toute l’année.
summary:
  en: ["Star with crazed, leathery rays", "Closes in dry weather", "Felty sac with a torn opening"]
  fr: ["Étoile à branches coriaces et craquelées", "Se referme par temps sec", "Sac feutré à ouverture déchirée"]
lookAlikes:
  - id: geastrum-fimbriatum
    distinguishingFeature:
      en: "Smooth cream rays that do not close when dry."
      fr: "Des branches crème et lisses, qui ne se referment pas au sec."
    reverseFeature:
      en: "Dark, crazed rays that close when dry."
      fr: "Des branches sombres et craquelées, se refermant au sec."
traits:
  hymenophore: [enclosed]
  cap-color: [dark-brown, gray, light-brown]
  host-tree: [oak, pine, chestnut, cistus]
  flesh-color: [brown, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery]
  growth-form: [star, ball]
morphology: { form: earthstar, shape: flat, width: 7, rayCount: 10, rayColor: '#5d4532', sacColor: '#9c8c78', isCracked: true, flesh: { color: '#5a412e' } }
