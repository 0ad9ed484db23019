id: cerrena-unicolor
edition: full
sciName: Cerrena unicolor
authority: "(Bull.) Murrill"
family: Cerrenaceae
order: Polyporales
synonyms: []
commonNames:
  en: ["Mossy Maze Polypore"]
  fr: [Tramète à ligne noire, Tramète unicolore]
  it: []
  de: [Aschgrauer Wirrling]
  es: []
references: [dgfm-taxref, fongibase, fungid, inaturalist, taxref-v18]
franceRecordCount: 153
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Thin and leathery, with no rating in the lists consulted."
  fr: "Mince et coriace, non évaluée dans les listes consultées."
description:
  en: >-
    Thin, overlapping brackets, 3 to 8 cm wide, are hairy and zoned in grey and buff, and usually green with algae. The cream, then grey underside is a fine maze that breaks up into teeth. A cut shows a thin black line between the hair and the pale, leathery flesh. It grows all year on dead or wounded birch, maple, beech and other broadleaved trees.
  fr: >-
    De minces consoles imbriquées, de 3 à 8 cm, sont hirsutes, zonées de gris et de beige, et d’ordinaire verdies par les algues. Le dessous, crème puis gris, forme un fin dédale qui se déchire en dents. La coupe montre une fine ligne noire entre la toison et la chair pâle et coriace. Elle pousse toute l’année sur les bouleaux, érables, hêtres et autres feuillus morts ou blessés.
summary:
  en: ["Hairy brackets, often green with algae", "Grey, maze-like pores", "Black line under the hair"]
  fr: ["Consoles hirsutes, souvent verdies", "Pores gris en dédale", "Ligne noire sous la toison"]
lookAlikes:
  - id: trametes-hirsuta
    distinguishingFeature:
      en: "Round, regular pores and no black line in the flesh."
      fr: "Des pores ronds et réguliers, sans ligne noire dans la chair."
    reverseFeature:
      en: "Maze-like pores and a black line under the hair."
      fr: "Des pores dédaléens et une ligne noire sous la toison."
traits:
  hymenophore: [pores]
  cap-color: [gray, olive, light-brown, white]
  host-tree: [birch, other-broadleaf, beech, oak]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [leathery]
  cap-surface: [hairy, zoned]
  stipe-position: [lateral-or-absent]
  pore-color: [gray, white, brown]
  pore-bruising: [none]
  pore-size: [maze]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thin, width: 5.5, colors: ['#6c7c54', '#a09c84', '#c0b8a0'], marginColor: '#dcd2b8', zones: 0.8, waviness: 0.7, surface: hairy, hymenophore: { kind: maze, color: '#a8a08e', poreSize: 0.06 }, flesh: { color: '#e2dac4' } }
