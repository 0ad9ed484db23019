id: albatrellus-pes-caprae
edition: full
sciName: Albatrellus pes-caprae
authority: "(Pers.) Pouzar"
family: Albatrellaceae
order: Russulales
synonyms: [Scutiger pes-caprae, Albatrellopsis pes-caprae, Caloporus pes-caprae, Polyporus pes-caprae, Scutiger oregonensis]
commonNames:
  en: [Goat's Foot Polypore]
  fr: [Polypore pied-de-chèvre]
  it: []
  de: [Ziegenfuß-Porling]
  es: [Pie de cabra]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 153
fruitingMonths: [8, 9, 10, 11]
edibility: edible
edibilityNote:
  en: "A good edible when young and cooked, but rare and protected in several countries: leave it in place."
  fr: "Bon comestible jeune et cuit, mais rare et protégé dans plusieurs pays : laissez-le en place."
description:
  en: >-
    The kidney-shaped cap, 5 to 15 cm across, is red-brown to dark brown and covered in small felty scales. Its wide, angular pores, 1 to 2 mm across, are cream to pale yellow and run onto a stout, yellowish stem set to one side. The white flesh is thick and brittle. It grows on acid soil under conifers, beech or chestnut in upland woods, in late summer and autumn.
  fr: >-
    Le chapeau réniforme, de 5 à 15 cm, brun-roux à brun sombre, est couvert de petites écailles feutrées. Ses pores larges et anguleux, de 1 à 2 mm, crème à jaune pâle, descendent sur un pied robuste, jaunâtre, implanté de côté. La chair blanche est épaisse et cassante. Il pousse sur sol acide, sous les conifères, hêtres ou châtaigniers de moyenne montagne, en fin d’été et en automne.
summary:
  en: ["Scaly, brown, kidney-shaped cap", "Wide cream pores", "Yellowish side stem, on the ground"]
  fr: ["Chapeau brun écailleux, réniforme", "Larges pores crème", "Pied latéral jaunâtre, au sol"]
hasNoKnownToxicLookAlike: true
lookAlikes:
  - id: cerioporus-squamosus
    distinguishingFeature:
      en: "A pale cap with large scales and a black stem base, on wood."
      fr: "Un chapeau pâle à grandes écailles et un pied noir à la base, sur bois."
    reverseFeature:
      en: "A dark, finely scaly cap and a yellowish stem, on soil."
      fr: "Un chapeau sombre finement écailleux et un pied jaunâtre, au sol."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, olive]
  host-tree: [spruce, pine, beech, chestnut]
  flesh-color: [white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [soil]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  cap-surface: [scaly]
  stipe-position: [lateral-or-absent]
  pore-color: [white, yellow]
  pore-bruising: [none]
  pore-size: [wide]
  flesh-color-change: [none, yellow]
  cap-bruising: [none]
  region: [mountain-or-north, lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [conifer, broadleaf]
morphology: { form: stipitate-polypore, shape: convex, width: 10, thickness: 1.6, eccentricity: 0.7, colors: ['#5c3e28', '#7c5634'], waviness: 0.8, surface: scaly, scaleColor: '#46301f', stipe: { length: 4, width: 2.4, color: '#d4b468' }, hymenophore: { kind: pores, color: '#e8dcb0', poreSize: 0.16 }, flesh: { color: '#f1ecdc' } }
