id: neoboletus-erythropus
edition: lite
sciName: Neoboletus erythropus
authority: "(Pers.) C. Hahn"
family: Boletaceae
order: Boletales
synonyms: [Boletus erythropus, Boletus luridiformis, Boletus miniatoporus, Neoboletus luridiformis, Neoboletus praestigiator, Sutorius luridiformis]
commonNames:
  en: [Scarletina Bolete, Dotted Stem Bolete]
  fr: [Bolet à pied rouge]
  it: [Boleto dal piede rosso]
  de: [Flockenstieliger Hexenröhrling]
  es: [Boleto de pie rojo]
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2247
fruitingMonths: [5, 6, 7, 8, 9, 10, 11]
edibility: edible
isToxicRaw: true
edibilityNote:
  en: "Toxic raw or undercooked; good after at least 20 minutes of thorough cooking. Only for pickers who can rule out the poisonous red-pored boletes, most of which have a net."
  fr: "Toxique cru ou mal cuit, bon comestible après au moins 20 minutes de cuisson à cœur. À réserver à qui sait écarter les bolets toxiques à pores rouges, pour la plupart réticulés."
description:
  en: >-
    The cap, 7 to 20 cm wide, is dark brown and velvety, more rarely reddish or olive brown. Beneath it the
    fine pores are blood red, paling to orange at the edge and with age, and turn blue-black at a touch. The
    club-shaped stem is yellow, but so densely stippled with red dots that it looks red; there is never a net.
    The firm, bright yellow flesh turns deep blue within seconds of cutting and has little smell. It is common
    on acid soils under spruce, fir, beech and oak, often among bilberries, from late spring until late
    autumn.
  fr: >-
    Chapeau de 7 à 20 cm, velouté, brun sombre, plus rarement brun-roux ou olivacé. Les pores, fins, rouge
    sang, plus orangés vers la marge et avec l’âge, virent au bleu-noir au moindre contact. Le pied, en
    massue, est si densément ponctué de rouge sur fond jaune qu’il en paraît rouge ; il n’est jamais réticulé.
    Chair ferme, jaune vif, bleu foncé en quelques secondes à la coupe, d’odeur faible. Commun sur sol acide
    sous épicéas, sapins, hêtres et chênes, souvent parmi les myrtilles, de la fin du printemps à
    l’arrière-saison.
summary:
  en: ["Velvety dark brown cap", "Red pores", "Stem stippled with red dots, without a net", "Yellow flesh that turns dark blue at once"]
  fr: ["Chapeau brun sombre velouté", "Pores rouges", "Pied ponctué de rouge, sans réseau", "Chair jaune aussitôt bleu foncé"]
lookAlikes:
  - id: suillellus-luridus
    distinguishingFeature:
      en: "A bold, long-meshed net on the stem, and usually a red line above the tubes."
      fr: "Un fort réseau à mailles étirées et, d’ordinaire, une ligne rouge au-dessus des tubes."
    reverseFeature:
      en: "A dotted stem with no net, under a dark brown cap."
      fr: "Un pied ponctué, sans réseau, sous un chapeau brun sombre."
  - id: suillellus-queletii
    distinguishingFeature:
      en: "An orange to brick cap, and beetroot-red flesh in the base of an almost smooth stem."
      fr: "Un chapeau orangé à brique et une chair rouge betterave à la base d’un pied presque lisse."
    reverseFeature:
      en: "A dark brown cap and a stem densely dotted with red."
      fr: "Un chapeau brun sombre et un pied densément ponctué de rouge."
traits:
  hymenophore: [pores]
  cap-color: [dark-brown, light-brown, olive]
  pore-color: [red, orange, yellow]
  pore-bruising: [blue]
  stipe-ornament: [dots]
  host-tree: [spruce, beech, oak, chestnut, birch, pine]
  flesh-color-change: [strong-blue]
  flesh-color: [yellow]
  pore-size: [fine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [yellow-and-red, red, orange]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  stipe-base-flesh: [same, wine-red]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  woodland-type: [conifer, broadleaf]
  stipe-ornament-color: [red]
  flesh-change-zone: [everywhere]
  stipe-thickness: [over-2]
  cap-bruising: [blue-black, none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep]
  line-above-tubes: [none]
morphology:
  cap: { diameter: 13, heightRatio: 0.62, waviness: 0.7, colors: ['#3e261a', '#44291b', '#4c2e1c', '#58351f', '#6a4124'], mottleColor: '#5c3e26', rimColor: '#a87840', velvet: 1, wrinkles: 0.2 }
  hymenophore: { kind: pores, youngColor: '#bb5420', color: '#962a1b', marginColor: '#c86a2e', tubeColor: '#c9bb3e', bruiseColor: '#141e38', poreSize: 0.07, angularity: 0.1, bulge: 0.07 }
  stipe: { height: 10.5, radii: [1.55, 1.7, 2.1, 2.4, 2.05], colors: ['#dfb248', '#d69a40', '#cb863c', '#ba7638', '#857642'], dots: { color: '#98211a', spacing: 0.06, start: 0, end: 0.92, coverage: 0.9 } }
  flesh: { color: '#e6d072', pigments: [{ zone: base, color: '#a5532c', strength: 0.5 }], changes: [{ zone: all, color: '#274260', strength: 1 }, { zone: aboveTubes, color: '#172848', strength: 0.7 }, { zone: tubes, color: '#223a44', strength: 0.92 }] }
