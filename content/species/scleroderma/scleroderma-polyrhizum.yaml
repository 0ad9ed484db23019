id: scleroderma-polyrhizum
edition: full
sciName: Scleroderma polyrhizum
authority: "J.F. Gmel."
family: Sclerodermataceae
order: Boletales
synonyms: [Scleroderma geaster]
commonNames:
  en: []
  fr: [Scléroderme en forme d'étoile]
  it: []
  de: [Starkwurzelnder Hartbovist]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18]
franceRecordCount: 286
fruitingMonths: [9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Poisonous like its relatives, with early vomiting and diarrhoea. Buried young ones can be taken for truffles."
  fr: "Toxique comme ses voisins, avec vomissements et diarrhées précoces. Jeune et enterré, il peut passer pour une truffe."
description:
  en: >-
    This massive earthball, 6 to 15 cm across, develops half buried. Its rough, dirty yellow to grey-brown rind is 5 mm or more thick and splits at maturity into irregular lobes that bend back like a star. The interior, firm and purplish at first, is left as a bare heap of dark brown powder. It favours sandy ground with pine, oak or cistus in southern and Atlantic regions.
  fr: >-
    Ce scléroderme massif, de 6 à 15 cm, se développe à demi enterré. Son enveloppe rugueuse, jaune sale à brun-gris, épaisse de 5 mm ou plus, se fend à maturité en lobes irréguliers qui s’étalent en étoile. La gléba, d’abord ferme et violacée, reste à nu en un amas de poudre brun sombre. Il affectionne les terrains sablonneux à pins, chênes ou cistes des régions méridionales et atlantiques.
summary:
  en: ["Large, half-buried ball", "Very thick rind splitting into a star", "Bare, dark spore mass"]
  fr: ["Grosse boule à demi enterrée", "Enveloppe très épaisse s’ouvrant en étoile", "Gléba sombre mise à nu"]
lookAlikes:
  - id: astraeus-hygrometricus
    distinguishingFeature:
      en: "Crazed rays around a separate, round spore sac."
      fr: "Des branches craquelées autour d’un sac rond distinct."
    reverseFeature:
      en: "Thick lobes around a bare heap of spores."
      fr: "Des lobes épais autour d’un amas de spores nu."
  - id: lycoperdon-perlatum
    distinguishingFeature:
      en: "A small, soft, thin-skinned white pear standing on the litter."
      fr: "Une petite poire blanche, molle, à peau mince, dressée sur la litière."
    reverseFeature:
      en: "A hard, half-buried ball with a very thick rind."
      fr: "Une boule dure, à demi enterrée, à enveloppe très épaisse."
    isExpertOnly: true
traits:
  hymenophore: [enclosed]
  cap-color: [light-brown, yellow, gray, white]
  host-tree: [pine, oak, cistus, chestnut]
  flesh-color: [brown, gray, purple, white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [leathery, fleshy]
  growth-form: [ball, star]
morphology: { form: ball, shape: round, height: 8, width: 10, colors: ['#c4b282', '#ac9870'], ornament: cracks, ornamentColor: '#7a6648', skinThickness: 0.7, matureColor: '#4c3a2c', flesh: { color: '#3c3034' } }
