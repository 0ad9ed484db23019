id: cerioporus-leptocephalus
edition: full
sciName: Cerioporus leptocephalus
authority: "(Jacq.) Zmitr. & Kovalenko"
family: Polyporaceae
order: Polyporales
synonyms: [Polyporus leptocephalus, Cerioporus varius, Polyporus elegans, Polyporus varius]
commonNames:
  en: [Blackfoot Polypore, Elegant Polypore]
  fr: [Polypore variable, Polypore varié]
  it: []
  de: [Löwengelber Porling, Kleiner Löwengelber Porling, Löwengelber Schwarzfußporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1393
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Hard and corky when grown; unrated in the lists consulted."
  fr: "Dur et subéreux une fois développé ; non évalué dans les listes consultées."
description:
  en: >-
    The smooth, ochre to pale tan cap, 2 to 9 cm across, is round or kidney-shaped, with faint radial streaks. Very fine, whitish pores run down a slender stem, central or to one side, whose lower part is sharply black. The pale flesh is leathery, then hard. It grows on dead branches of beech, willow and other broadleaved trees from spring to autumn, and bleaches with age.
  fr: >-
    Le chapeau lisse, ocre à fauve pâle, de 2 à 9 cm, circulaire ou réniforme, est finement rayé radialement. Des pores blanchâtres très fins descendent sur un pied grêle, central ou latéral, dont la partie inférieure est nettement noire. La chair pâle est coriace, puis dure. Il pousse du printemps à l’automne sur les branches mortes de hêtre, de saule et d’autres feuillus, et blanchit avec l’âge.
summary:
  en: ["Smooth ochre cap", "Very fine pale pores", "Stem black in its lower part"]
  fr: ["Chapeau ocre et lisse", "Pores pâles très fins", "Pied noir dans sa partie inférieure"]
lookAlikes:
  - id: picipes-badius
    distinguishingFeature:
      en: "A larger, glossy, chestnut cap."
      fr: "Un chapeau plus grand, luisant, châtain."
    reverseFeature:
      en: "A small, matt, ochre cap."
      fr: "Un petit chapeau ocre et mat."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, yellow, white, orange]
  host-tree: [beech, other-broadleaf, oak, alder, birch, poplar]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [leathery, woody]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent, central]
  pore-color: [white, brown]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [pale]
  woodland-type: [broadleaf]
  stipe-ornament: [plain]
  stipe-ring: [absent]
  stipe-color: [black, white, brown]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same]
  stipe-thickness: [under-2]
  stipe-structure: [uniform]
morphology: { form: stipitate-polypore, shape: flat, width: 5.5, thickness: 0.5, colors: ['#c0964e', '#d8b878'], waviness: 0.5, stipe: { length: 3, width: 0.6, color: '#dccca4', baseColor: '#28221f' }, hymenophore: { kind: pores, color: '#e8dec2' }, flesh: { color: '#ece2c8' } }
