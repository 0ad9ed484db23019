id: geastrum-michelianum
edition: full
sciName: Geastrum michelianum
authority: "(Sacc.) W.G. Sm."
family: Geastraceae
order: Geastrales
synonyms: [Geastrum triplex]
commonNames:
  en: [Collared Earthstar]
  fr: [Géastre à trois enveloppes]
  it: []
  de: [Halskrausen-Erdstern]
  es: [Estrella de tierra]
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 327
fruitingMonths: [9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Tough, then powdery, and of no food value."
  fr: "Coriace puis poudreux, sans valeur alimentaire."
description:
  en: >-
    This large earthstar, long called Geastrum triplex, starts like a tulip bulb and opens to 5 to 12 cm across. Its five to seven thick, beige rays crack as they bend back, usually leaving a saucer-like collar around the stalkless spore sac. The fringed mouth is ringed by a pale halo. It grows on rich humus under broadleaved trees, in woods, parks and dunes, in autumn.
  fr: >-
    Ce grand géastre, longtemps nommé Geastrum triplex, ressemble d’abord à un bulbe de tulipe, puis s’étale sur 5 à 12 cm. Ses cinq à sept branches beiges, épaisses, se fendent en se recourbant et laissent d’ordinaire une collerette autour du sac sessile. L’orifice frangé est entouré d’une aréole pâle. Il pousse en automne sur l’humus riche, sous les feuillus des bois, des parcs et des dunes.
summary:
  en: ["Large star with thick, cracking rays", "Collar around the spore sac", "Pale halo round the mouth"]
  fr: ["Grande étoile à branches épaisses, crevassées", "Collerette autour du sac", "Aréole pâle autour de l’orifice"]
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, white, gray]
  host-tree: [beech, oak, other-broadleaf, hornbeam, pine]
  flesh-color: [brown, white]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  growth-form: [star]
morphology: { form: earthstar, shape: recurved, width: 9, rayCount: 6, rayColor: '#cdb48e', sacColor: '#b09c80', hasCollar: true, flesh: { color: '#5f4a36' } }
