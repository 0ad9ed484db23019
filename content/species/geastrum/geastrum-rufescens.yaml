id: geastrum-rufescens
edition: full
sciName: Geastrum rufescens
authority: "Pers."
family: Geastraceae
order: Geastrales
synonyms: [Geastrum schaefferi, Geastrum vulgatum]
commonNames:
  en: [Rosy Earthstar, Rufous earthstar]
  fr: [Géastre commun, Géastre rougeâtre]
  it: []
  de: [Rotbrauner Erdstern, Rötlicher Erdstern, Rötender Erdstern]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, svampeatlas]
franceRecordCount: 114
fruitingMonths: [1, 7, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Unrated in the lists consulted; earthstars are not eaten."
  fr: "Non évalué dans les listes consultées ; les géastres ne se mangent pas."
description:
  en: >-
    A sturdy earthstar, 5 to 10 cm across, with five to eight thick rays that are cream at first and turn pink, then reddish brown, with age or bruising. Their underside is caked with soil. The pale grey-brown spore sac has a very short stalk and a fringed mouth without a halo. It grows in dry conifer and broadleaved woods in late summer and autumn.
  fr: >-
    Géastre robuste de 5 à 10 cm, dont les cinq à huit branches épaisses, d’abord crème, deviennent roses puis brun rougeâtre avec l’âge ou au froissement. Leur revers est incrusté de terre. Le sac, brun-gris pâle, a un très court pédicelle et un orifice frangé, sans aréole. Il pousse dans les bois secs de conifères et de feuillus, en fin d’été et en automne.
summary:
  en: ["Thick rays that turn pink", "Very short stalk under the sac", "No collar or halo"]
  fr: ["Branches épaisses rosissantes", "Sac très brièvement pédicellé", "Ni collerette ni aréole"]
traits:
  hymenophore: [enclosed]
  cap-color: [pink, light-brown, white, red]
  host-tree: [spruce, pine, oak, beech]
  flesh-color: [brown, white, orange-red]
  cap-diameter: [6-to-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  growth-form: [star]
morphology: { form: earthstar, shape: recurved, width: 7, rayCount: 7, rayColor: '#c8988a', sacColor: '#ac9c84', flesh: { color: '#6a523c' } }
