id: cantharellus-friesii
edition: full
sciName: Cantharellus friesii
authority: "Quél."
family: Cantharellaceae
order: Cantharellales
synonyms: [Cantharellus miniatus]
commonNames:
  en: [Orange Chanterelle]
  fr: ["Girolle abricot", "Girolle de Fries"]
  it: []
  de: [Samt-Pfifferling, Samtiger Pfifferling, Aprikosen-Pfifferling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 361
fruitingMonths: [6, 7, 8, 9, 10]
edibility: edible
edibilityNote:
  en: "Edible cooked, but small and local, so best left to grow. Small orange mushrooms with true gills include deadly webcaps."
  fr: "Comestible cuite, mais petite et localisée : mieux vaut l’épargner. Parmi les petits champignons orangés à vraies lames figurent des cortinaires mortels."
description:
  en: >-
    A small, thin-fleshed chanterelle with a bright orange to apricot cap of 1 to 4 cm, finely velvety and irregularly lobed. The forked ridges are paler, yellowish to salmon, and run down a slender stem that may become hollow. The flesh is pale and faintly fruity. Troops appear in summer and early autumn on bare or mossy acid banks, mainly under beech.
  fr: >-
    Petite girolle peu charnue, à chapeau orange vif ou abricot de 1 à 4 cm, finement velouté et irrégulièrement lobé. Les plis fourchus, plus pâles, jaunâtres à saumonés, descendent sur un pied grêle qui se creuse parfois. La chair est pâle, faiblement fruitée. Elle forme des troupes en été et en début d’automne sur les talus acides, nus ou moussus, surtout sous les hêtres.
summary:
  en: ["Small, bright orange cap", "Paler, salmon-tinted ridges", "On acid banks under beech"]
  fr: ["Petit chapeau orange vif", "Plis plus pâles, saumonés", "Sur talus acides, sous hêtres"]
lookAlikes:
  - id: hygrophoropsis-aurantiaca
    distinguishingFeature:
      en: "Thin, crowded, regularly forked gills and limp flesh."
      fr: "Des lames fines, serrées, régulièrement fourchues, et une chair molle."
    reverseFeature:
      en: "Blunt ridges paler than the cap."
      fr: "Des plis obtus plus pâles que le chapeau."
  - id: cortinarius-orellanus
    distinguishingFeature:
      en: "Broad, rusty true gills that do not run down the stem."
      fr: "De vraies lames larges, rouillées, non décurrentes."
    reverseFeature:
      en: "Shallow, forked ridges running down the stem."
      fr: "Des plis bas et fourchus, décurrents."
traits:
  hymenophore: [ridges]
  cap-color: [orange, yellow]
  host-tree: [beech, oak, chestnut, spruce]
  flesh-color: [white, yellow, orange-red]
  cap-diameter: [under-6]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  growth-form: [cap-and-stem]
  cap-surface: [dry]
  stipe-position: [central]
morphology: { form: gilled, cap: { shape: depressed, diameter: 3, colors: ['#e27c2a', '#ea9440'], features: [wavy, velvety] }, hymenophore: { kind: ridges, color: '#eeb878', attachment: decurrent }, stipe: { height: 2.5, width: 0.6, colors: ['#eaa850'], shape: tapering }, flesh: { color: '#f2dcb0' } }
