id: geastrum-fimbriatum
edition: full
sciName: Geastrum fimbriatum
authority: "Fr."
family: Geastraceae
order: Geastrales
synonyms: [Geastrum sessile]
commonNames:
  en: [Sessile Earthstar]
  fr: [Géastre sessile, Géastre sans pied]
  it: []
  de: [Gewimperter Erdstern]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 752
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Papery and full of spore dust; not eaten."
  fr: "Parcheminé et rempli de spores ; ne se mange pas."
description:
  en: >-
    A buried ball opens into a cream star, 2 to 6 cm across, with five to nine fleshy rays that curl underneath. The grey-buff spore sac sits directly on it, without a stalk or collar. Its small opening is finely fringed and has no distinct halo. It grows in groups in needle or leaf litter, mostly on chalky soil, in late summer and autumn.
  fr: >-
    Une boule enterrée s’ouvre en une étoile crème de 2 à 6 cm, dont les cinq à neuf branches charnues se recourbent en dessous. Le sac, beige grisâtre, y repose directement, sans pédicelle ni collerette. Son petit orifice est finement frangé, sans aréole délimitée. Il pousse en groupes dans la litière d’aiguilles ou de feuilles, surtout sur sol calcaire, en fin d’été et en automne.
summary:
  en: ["Small cream star", "Stalkless spore sac", "Fringed mouth with no halo"]
  fr: ["Petite étoile crème", "Sac sans pédicelle", "Orifice frangé, sans aréole"]
lookAlikes:
  - id: geastrum-rufescens
    distinguishingFeature:
      en: "Larger, thick rays that turn pink, and a very short stalk under the sac."
      fr: "Des branches plus grandes, épaisses, rosissantes, et un très court pédicelle."
    reverseFeature:
      en: "Cream rays that do not redden."
      fr: "Des branches crème qui ne rougissent pas."
  - id: geastrum-michelianum
    distinguishingFeature:
      en: "A larger star with a fleshy collar and a halo round the mouth."
      fr: "Une étoile plus grande, à collerette charnue et orifice aréolé."
    reverseFeature:
      en: "No collar and no halo."
      fr: "Ni collerette ni aréole."
traits:
  hymenophore: [enclosed]
  cap-color: [white, light-brown, gray]
  host-tree: [spruce, pine, beech, oak]
  flesh-color: [brown, white]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy, leathery]
  growth-form: [star]
morphology: { form: earthstar, shape: recurved, width: 4.5, rayCount: 7, rayColor: '#e0d2b0', sacColor: '#b4a488', flesh: { color: '#75603f' } }
