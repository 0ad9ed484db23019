id: russula-emetica
edition: full
sciName: Russula emetica
authority: "(Schaeff.) Pers."
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Sickener]
  fr: [Russule émétique]
  it: []
  de: [Kirschroter Speitäubling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 721
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "Causes vomiting, cramps and diarrhoea, usually within three hours (gastrointestinal syndrome)."
  fr: "Provoque vomissements, coliques et diarrhées, en général dans les trois heures (syndrome gastro-intestinal)."
description:
  en: >-
    The glossy cap, 5 to 10 cm across, is a pure cherry red, sticky in the wet, with a skin that peels almost to the centre. Gills and stem are snow white, the stem soft and often a little club-shaped. The fragile flesh is very acrid and smells faintly fruity. It grows in wet pine and spruce woods, typically in sphagnum.
  fr: >-
    Chapeau de 5 à 10 cm, rouge cerise pur, luisant, visqueux par temps humide, à cuticule séparable presque jusqu’au centre. Lames et pied sont blanc de neige, ce dernier mou et souvent un peu clavé. La chair, fragile et très âcre, dégage une faible odeur fruitée. Elle vient sous pins et épicéas en terrain mouillé, typiquement dans les sphaignes.
summary:
  en: ["Glossy cherry-red cap", "Snow-white gills and stem", "In wet moss under conifers"]
  fr: ["Chapeau rouge cerise luisant", "Lames et pied blanc de neige", "Mousses humides sous conifères"]
lookAlikes:
  - id: russula-paludosa
    distinguishingFeature:
      en: "Butter-yellow gills and a tall, firm stem, often flushed pink; leave young ones with white gills."
      fr: "Des lames jaune beurre et un grand pied ferme, souvent lavé de rose ; laissez les jeunes à lames blanches."
    reverseFeature:
      en: "White gills, at most yellowish when old, and a soft white stem."
      fr: "Des lames blanches, au plus jaunâtres avec l’âge, et un pied blanc et mou."
  - id: russula-vesca
    isExpertOnly: true
    distinguishingFeature:
      en: "A dull ham-pink cap whose skin stops short of the edge."
      fr: "Un chapeau vieux rose terne, à cuticule trop courte."
    reverseFeature:
      en: "A shiny, bright red cap and fragile flesh."
      fr: "Un chapeau rouge vif brillant et une chair fragile."
  - id: russula-aurea
    distinguishingFeature:
      en: "Yellow-edged gills and yellow flesh under the cap skin."
      fr: "Des lames à arête jaune et une chair jaune sous la cuticule."
    reverseFeature:
      en: "No yellow on the gills or stem."
      fr: "Aucune trace de jaune aux lames ni au pied."
  - id: russula-decolorans
    distinguishingFeature:
      en: "An orange cap and flesh that turns grey."
      fr: "Un chapeau orangé et une chair grisonnante."
    reverseFeature:
      en: "A cherry-red cap and flesh that stays white."
      fr: "Un chapeau rouge cerise et une chair immuable."
  - id: russula-violeipes
    isExpertOnly: true
    distinguishingFeature:
      en: "A velvety cap, often partly yellow, greasy cream gills and a faint shellfish smell."
      fr: "Un chapeau velouté, souvent en partie jaune, des lames crème un peu grasses et une légère odeur de crustacés."
    reverseFeature:
      en: "A glossy cherry-red cap, with snow-white gills and stem."
      fr: "Un chapeau rouge cerise luisant, des lames et un pied blanc de neige."
traits:
  hymenophore: [gills]
  cap-color: [red, pink]
  host-tree: [pine, spruce, birch]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white]
  spore-print: [white]
  smell: [fruity, mild]
  cap-margin: [plain, striate]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached]
  gill-spacing: [crowded, distant]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 7.5, colors: ['#b81f20', '#d03a30'], features: [viscid] }
  hymenophore: { color: '#f3f0e6', attachment: adnate, hasEqualGills: true }
  stipe: { height: 7, width: 1.6, colors: ['#f0ece0'], shape: club }
