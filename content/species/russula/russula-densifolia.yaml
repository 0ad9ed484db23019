id: russula-densifolia
edition: full
sciName: Russula densifolia
authority: "Gillet"
family: Russulaceae
order: Russulales
synonyms: []
commonNames:
  en: [Crowded Brittlegill]
  fr: [Russule à lames serrées]
  it: []
  de: [Dichtblättriger Schwärztäubling, Dichtblättriger Schwarztäubling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18]
franceRecordCount: 1543
fruitingMonths: [7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Not rated edible by the lists consulted; a similar Asian species is deadly."
  fr: "Non donnée comestible par les listes consultées ; une espèce asiatique semblable est mortelle."
description:
  en: >-
    The cap, 5 to 10 cm wide, starts whitish and turns smoky brown from the sunken centre outwards, ending almost black. Its thin, cream gills are tightly packed and mixed with shorter ones. Cut or bruised, the hard flesh and short stem go red, then slowly grey-black. It grows in broadleaved and conifer woods, mostly on acid soil.
  fr: >-
    Le chapeau, de 5 à 10 cm, d’abord blanchâtre, devient brun fumée à partir du centre déprimé et finit presque noir. Les lames crème, minces, sont très serrées et mêlées de lamellules. À la coupe ou au froissement, la chair dure et le pied court rougissent, puis passent lentement au gris-noir. Elle pousse sous feuillus et conifères, surtout en sol acide.
summary:
  en: ["Whitish cap turning smoky brown", "Thin, tightly packed gills", "Flesh red, then black"]
  fr: ["Chapeau blanchâtre puis brun fumée", "Lames minces très serrées", "Chair rouge puis noire"]
lookAlikes:
  - id: russula-nigricans
    distinguishingFeature:
      en: "Thick, very widely spaced gills."
      fr: "Des lames épaisses et très espacées."
    reverseFeature:
      en: "Thin, crowded gills."
      fr: "Des lames minces et serrées."
traits:
  hymenophore: [gills]
  cap-color: [light-brown, dark-brown, white, gray, black]
  host-tree: [beech, oak, spruce, pine]
  cap-surface: [dry, viscid]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, brown, black]
  stipe-width: [over-10]
  gill-color: [white]
  spore-print: [white]
  smell: [mild, foul]
  cap-margin: [plain]
  flesh-color-change: [pink-red, gray-black]
  flesh-color: [white, gray]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [attached, decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, funnel]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 7.5, colors: ['#605040', '#9c8c74', '#dcd2bc'] }
  hymenophore: { color: '#eee6d0', attachment: adnate, spacing: crowded }
  stipe: { height: 4, width: 2, colors: ['#e8e0d0', '#a09480'] }
  flesh: { change: '#c47c6c' }
