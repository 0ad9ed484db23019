id: pluteus-nigrofloccosus
edition: full
sciName: Pluteus nigrofloccosus
authority: "(R. Schulz) J. Favre"
family: Pluteaceae
order: Agaricales
synonyms: [Pluteus tricuspidatus, Pluteus atromarginatus]
commonNames:
  en: ["Blackedged Shield"]
  fr: [Plutée à arêtes noires]
  it: []
  de: [Schwarzschneidiger Dachpilz]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 326
fruitingMonths: [6,7,8,9,10,11]
edibility: unknown
edibilityNote:
  en: "None of the consulted lists rates this species."
  fr: "Aucune des listes consultées n’évalue cette espèce."
description:
  en: "A dark shield of conifer stumps, with a blackish-brown, radially fibrous cap of 5 to 12 cm. The free gills turn from white to pink and are outlined in blackish brown along their whole edge, which is easy to see without a lens. The pale stem is streaked with dark fibres. The smell is faint. It is widely known as Pluteus atromarginatus and grows on rotting pine and spruce."
  fr: "Plutée sombre des souches de conifères, à chapeau de 5 à 12 cm, brun-noir, fibrilleux radialement. Les lames, libres, blanches puis roses, sont soulignées de brun-noir sur toute l’arête, ce qui se voit sans loupe. Le pied, pâle, est rayé de fibrilles foncées. Odeur faible. Plus connu sous le nom de Pluteus atromarginatus, il vient sur le bois pourri de pins et d’épicéas."
summary:
  en: ["Blackish-brown cap", "Black-edged pink gills", "On conifer wood"]
  fr: ["Chapeau brun-noir", "Lames roses à arête noire", "Sur bois de conifères"]
lookAlikes:
  - id: pluteus-umbrosus
    distinguishingFeature:
      en: "A velvety, veined cap, on broadleaved wood."
      fr: "Un chapeau velouté et veiné, sur bois de feuillus."
    reverseFeature:
      en: "A fibrous, unveined cap, on conifer wood."
      fr: "Un chapeau fibrilleux, non veiné, sur bois de conifères."
traits:
  hymenophore: [gills]
  cap-color: [dark-brown, black, gray]
  host-tree: [spruce, pine, larch]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [fibrous, dry, scaly]
  cap-diameter: [6-to-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [gray, brown, white]
  stipe-shape: [cylindrical, swollen]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [convex, umbonate, bell]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: umbonate, diameter: 8, colors: ['#302620', '#58483a'], fibrils: '#282018' }
  hymenophore: { color: '#dcb8a6', edgeColor: '#7c6054', attachment: free }
  stipe: { height: 8, width: 1.1, colors: ['#dcd4c6'], fibrils: '#4c3e34' }
