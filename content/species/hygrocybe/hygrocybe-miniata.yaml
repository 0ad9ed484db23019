id: hygrocybe-miniata
edition: full
sciName: Hygrocybe miniata
authority: "(Fr.) P. Kumm."
family: Hygrophoraceae
order: Agaricales
synonyms: [Hygrophorus miniatus, Hygrocybe strangulata, Hygrophorus flammans]
commonNames:
  en: [Vermilion Waxcap]
  fr: [Hygrophore vermillon]
  it: []
  de: [Mennigroter Saftling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 158
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Its edibility is given as unknown, and it is too small to matter. Do not eat."
  fr: "Sa comestibilité est donnée pour inconnue et sa taille lui ôte tout intérêt. Ne pas consommer."
description:
  en: "A hand lens shows tiny scurfy scales on the dry, vermilion to orange cap, which is just 1 to 3 cm wide. The broadly attached gills are orange with paler edges, and the smooth, shiny stem matches the cap. It has no smell and grows in mossy, acid grassland and on sandy heaths. Several similar red species differ only under the microscope."
  fr: "La loupe montre de fines squamules sur le chapeau sec, vermillon à orange, de 1 à 3 cm seulement. Les lames largement adnées sont orangées à arête plus pâle ; le pied lisse et brillant est de la couleur du chapeau. Inodore, il pousse dans les pelouses acides moussues et les landes sableuses. Plusieurs espèces rouges voisines ne s’en séparent qu’au microscope."
summary:
  en: ["Small, dry, scurfy vermilion cap", "Broadly attached orange gills"]
  fr: ["Petit chapeau vermillon, sec et squamuleux", "Lames orangées largement adnées"]
lookAlikes:
  - id: hygrocybe-cantharellus
    distinguishingFeature:
      en: "Pale gills running far down a longer stem."
      fr: "Des lames pâles très décurrentes sur un pied plus long."
    reverseFeature:
      en: "Orange gills that barely run down the stem."
      fr: "Des lames orangées à peine décurrentes."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [red, orange]
  host-tree: [grassland]
  flesh-color: [orange-red, yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [under-6]
  stipe-color: [red, orange]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [orange, yellow, red]
  gill-spacing: [distant]
  cap-shape: [convex, funnel]
  stipe-width: [3-to-10, under-3]
  stipe-surface: [smooth]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 2, colors: ['#d03c1c', '#dc5824', '#e47c30'], scales: '#e89448' }
  hymenophore: { color: '#e8944c', attachment: adnate, spacing: distant }
  stipe: { height: 3.5, width: 0.3, colors: ['#d84c24', '#e07430'] }
  flesh: { color: '#e47c38' }
