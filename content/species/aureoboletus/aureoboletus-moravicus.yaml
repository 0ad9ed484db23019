id: aureoboletus-moravicus
edition: lite
sciName: Aureoboletus moravicus
authority: "(Vaček) Klofac"
family: Boletaceae
order: Boletales
synonyms: [Boletus moravicus, Xerocomus moravicus, Xerocomus leonis]
commonNames:
  en: [Tawny Bolete]
  fr: [Bolet couleur de lion]
  it: []
  de: [Mährischer Röhrling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas]
franceRecordCount: 88
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "A rare species that the lists consulted do not rate. Do not eat it; leave it in place."
  fr: "Espèce rare, non évaluée dans les listes consultées. Ne la consommez pas et laissez-la en place."
description:
  en: >-
    The dry, felted cap is 4 to 8 cm wide, tawny ochre to orange brown, and may crack finely with age. The pores
    are pale yellow, later deeper yellow or slightly olive, and never bruise blue. The spindle-shaped stem is a
    paler shade of the cap colour, smooth or ribbed lengthwise, without a true net. The flesh is white to cream
    and unchanging, with a sweetish smell that is sometimes compared to coconut. This rare, warmth-loving bolete
    fruits in summer and early autumn under old oaks or chestnuts, in open woods and parks and on pond banks.
  fr: >-
    Chapeau de 4 à 8 cm, sec et feutré, d’un ocre fauve à brun orangé rappelant le pelage du lion, parfois
    finement gercé avec l’âge. Pores jaune pâle, puis plus soutenus ou un peu olivacés, jamais bleuissants. Pied
    fusiforme, de la teinte du chapeau en plus clair, lisse ou côtelé, sans véritable réseau. Chair blanche à
    crème, immuable, à odeur douce parfois comparée à la noix de coco. Rare et thermophile, il se montre en été et
    au début de l’automne sous les vieux chênes ou châtaigniers des bois clairs, des parcs et des digues d’étangs.
summary:
  en: ["Dry tawny cap", "Spindle-shaped stem of the same colour", "Cream flesh and yellow pores that never turn blue"]
  fr: ["Chapeau sec, fauve", "Pied fusiforme de même teinte", "Chair crème et pores jaunes ne bleuissant pas"]
lookAlikes:
  - id: xerocomus-subtomentosus
    distinguishingFeature:
      en: "An olive cap and wide pores that often bruise faintly blue."
      fr: "Un chapeau olivâtre et de larges pores souvent un peu bleuissants."
    reverseFeature:
      en: "A tawny cap and spindle-shaped stem, with no bluing."
      fr: "Un chapeau et un pied fusiforme fauves, sans aucun bleuissement."
  - id: gyroporus-castaneus
    distinguishingFeature:
      en: "White pores and a chambered, brittle stem."
      fr: "Des pores blancs et un pied caverneux, cassant."
    reverseFeature:
      en: "Yellow pores and a solid stem."
      fr: "Des pores jaunes et un pied plein."
traits:
  hymenophore: [pores]
  cap-color: [light-brown, orange, yellow]
  pore-color: [yellow, olive, white]
  pore-bruising: [none]
  stipe-ornament: [plain]
  host-tree: [oak, chestnut, beech, hornbeam]
  flesh-color-change: [none]
  flesh-color: [white]
  pore-size: [fine, wide]
  cap-surface: [dry, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-color: [brown, yellow]
  stipe-shape: [rooting, swollen, cylindrical]
  stipe-base-flesh: [same, brown]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [broadleaf]
  stipe-thickness: [under-2, over-2]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep, pale]
  stipe-structure: [uniform]
morphology:
  cap: { diameter: 6.5, heightRatio: 0.58, waviness: 0.7, colors: ['#a86c34', '#b87e40', '#c89656'], mottleColor: '#c08c4c', velvet: 0.75 }
  hymenophore: { kind: pores, youngColor: '#eee2a0', color: '#e2cc62', marginColor: '#e6d478', tubeColor: '#d0be58', poreSize: 0.085, angularity: 0.6, bulge: 0.08 }
  stipe: { height: 6.5, radii: [0.8, 1, 1.2, 1.05, 0.55], colors: ['#dfc484', '#d2a868', '#c99c60', '#d4b888'], streaks: { color: '#ac7840', strength: 0.5 }, rootLength: 0.8 }
  flesh: { color: '#f2ead2', pigments: [{ zone: subcuticle, color: '#d2a670', strength: 0.5 }], changes: [] }
