id: gyroporus-ammophilus
edition: lite
sciName: Gyroporus ammophilus
authority: "(M.L. Castro & L. Freire) M.L. Castro & L. Freire"
family: Gyroporaceae
order: Boletales
synonyms: []
commonNames:
  en: []
  fr: [Bolet des sables]
  it: []
  de: []
  es: []
references: [dgfm-taxref, fongibase, taxref-v18]
franceRecordCount: 51
fruitingMonths: [9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "It causes severe gastroenteritis, even when cooked. Poisonings come from mistaking it for the Chestnut Bolete."
  fr: "Il provoque de sévères gastro-entérites, même cuit. Les intoxications résultent de sa confusion avec le bolet châtain."
description:
  en: >-
    A poisonous bolete of coastal sands, like a large, pale Chestnut Bolete. The dry, matt cap, 5 to 15 cm wide,
    is salmon buff to cinnamon brown, often misshapen and crusted with sand. The small pores are cream, later
    straw or salmon-tinged. The thick stem matches the cap; its hard rind often splits and encloses large
    cavities. The flesh is cream to pinkish salmon and shows no rapid bluing. It fruits in autumn and early
    winter, half buried in fixed dunes under maritime pine, sometimes with oaks or rockroses, chiefly along the
    Atlantic coasts of Iberia and France.
  fr: >-
    Bolet toxique des sables littoraux, évoquant un bolet châtain en plus grand et plus pâle. Chapeau de 5 à 15
    cm, sec et mat, beige saumoné à brun cannelle, souvent difforme et incrusté de sable. Pores petits, crème puis
    paille ou saumonés. Pied épais, concolore, creusé de larges cavernes sous une écorce dure qui se crevasse
    souvent. Chair crème à rose saumoné, sans bleuissement rapide. Il pousse en automne et au début de l’hiver, à
    demi enfoui dans les dunes fixées, sous les pins maritimes, parfois avec chênes ou cistes, surtout sur la côte
    atlantique ibérique et française.
summary:
  en: ["Half buried in coastal sand under pines", "Salmon to cinnamon cap and stem", "Thick, chambered stem and pinkish cream flesh"]
  fr: ["À demi enfoui dans le sable des pinèdes littorales", "Chapeau et pied saumonés à cannelle", "Pied épais, caverneux, et chair crème rosé"]
lookAlikes:
  - id: gyroporus-castaneus
    distinguishingFeature:
      en: "Usually smaller and darker, with pure white flesh, under broadleaved trees. Only an expert can separate the two."
      fr: "Une taille souvent moindre, des tons plus foncés, une chair blanc pur, sous feuillus. Seul un spécialiste peut les séparer."
    reverseFeature:
      en: "Salmon tints and a stouter build, on coastal sand. Only an expert can separate the two."
      fr: "Des tons saumonés et un port plus massif, sur les sables littoraux. Seul un spécialiste peut les séparer."
    isExpertOnly: true
  - id: gyroporus-cyanescens
    distinguishingFeature:
      en: "A shaggy straw-coloured cap and flesh that turns vivid blue at once."
      fr: "Un chapeau paille pelucheux et une chair virant aussitôt au bleu vif."
    reverseFeature:
      en: "A salmon to cinnamon cap and flesh with no rapid bluing."
      fr: "Un chapeau saumoné à cannelle et une chair sans bleuissement rapide."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, pink, dark-brown]
  pore-color: [white, yellow, pink]
  pore-bruising: [none, brown]
  stipe-ornament: [plain]
  host-tree: [pine, oak, cistus]
  flesh-color-change: [none, pink-red, weak-blue]
  flesh-color: [white, orange-red]
  pore-size: [fine]
  cap-surface: [dry, cracked]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [brown, white, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-base-flesh: [same, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [hollow, solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  woodland-type: [conifer, broadleaf]
  flesh-change-zone: [everywhere, cap]
  stipe-thickness: [over-2, under-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [pale, deep]
  stipe-structure: [rind]
morphology:
  cap: { diameter: 10, heightRatio: 0.52, waviness: 1.3, colors: ['#ac7048', '#bf865c', '#d0a07c'], mottleColor: '#c89470', velvet: 0.6 }
  hymenophore: { kind: pores, youngColor: '#f2e8d4', color: '#e8d4ac', marginColor: '#ecdcc0', tubeColor: '#e4d2ac', poreSize: 0.06, angularity: 0.2, bulge: 0.06 }
  stipe: { height: 7.5, radii: [1.4, 1.6, 1.9, 2, 1.55], colors: ['#d8b08c', '#c8966c', '#bc865c', '#bc946c'], isHollow: true }
  flesh: { color: '#f2e4d2', pigments: [{ zone: all, color: '#ecc8b0', strength: 0.45 }], changes: [] }
