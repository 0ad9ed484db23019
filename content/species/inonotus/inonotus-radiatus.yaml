id: inonotus-radiatus
edition: full
sciName: Inonotus radiatus
authority: "(Sowerby) P. Karst."
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Mensularia radiata, Polyporus radiatus, Polystictus radiatus, Xanthochrous radiatus, Xanthoporia radiata]
commonNames:
  en: [Alder Bracket]
  fr: [Inonotus radié, Polypore de l'aulne, Polypore radié]
  it: []
  de: [Erlen-Schillerporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 719
fruitingMonths: [9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Corky, with no rating in the lists consulted."
  fr: "Subéreux, non évalué dans les listes consultées."
description:
  en: >-
    Tiers of brackets, each 3 to 8 cm wide, are velvety and apricot yellow at first, often with amber drops, then bald, radially wrinkled and rusty to dark brown. The small pores flash silver when tilted in the light. The flesh is rusty and hard. It grows on dead standing alders, less often birch or hazel, from late summer, and old brackets last through the winter.
  fr: >-
    Ses consoles étagées, de 3 à 8 cm, sont d’abord veloutées et jaune abricot, souvent perlées de gouttes ambrées, puis glabres, ridées radialement, rouille à brun sombre. Les petits pores ont un reflet argenté quand on les incline. La chair est rouille et dure. Il pousse dès la fin de l’été sur les aulnes morts sur pied, moins souvent les bouleaux ou noisetiers, et persiste en hiver.
summary:
  en: ["Tiers of rusty, radially wrinkled brackets", "Pores with a silver sheen", "On dead alder"]
  fr: ["Consoles rouille étagées, ridées radialement", "Pores à reflet argenté", "Sur aulne mort"]
lookAlikes:
  - id: hapalopilus-rutilans
    distinguishingFeature:
      en: "Soft, light, evenly cinnamon brackets with no sheen."
      fr: "Des consoles molles et légères, uniformément cannelle, sans reflet."
    reverseFeature:
      en: "Hard, wrinkled tiers with silvery pores."
      fr: "Des étages durs et ridés, à pores argentés."
traits:
  hymenophore: [pores]
  cap-color: [orange, dark-brown, light-brown, yellow]
  host-tree: [alder, birch, hornbeam]
  flesh-color: [brown]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [woody, leathery]
  cap-surface: [dry, zoned, fibrous]
  stipe-position: [lateral-or-absent]
  pore-color: [gray, brown, yellow, white]
  pore-bruising: [brown, none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 5.5, thickness: 1.5, colors: ['#5c3820', '#985c28', '#c08838'], marginColor: '#e0c078', zones: 0.4, waviness: 0.7, surface: fibrous, hymenophore: { kind: pores, color: '#b4a484', tubeColor: '#8c5c2c' }, flesh: { color: '#98602a' } }
