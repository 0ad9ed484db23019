id: cortinarius-cliduchus
edition: full
sciName: Cortinarius cliduchus
authority: "Secr. ex Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Cortinarius olidus, Phlegmacium cliduchum, Cortinarius vitellinopes]
commonNames:
  en: []
  fr: []
  it: []
  de: [Gelbgegürtelter Schleimkopf]
  es: []
references: [dgfm-taxref, fongibase, inaturalist]
franceRecordCount: 417
fruitingMonths: [9, 10, 11]
edibility: unknown
edibilityNote:
  en: "No source consulted rates it, and its identity is uncertain without a microscope. Do not eat."
  fr: "Aucune source consultée ne le classe, et son identité reste incertaine sans microscope. Ne pas consommer."
description:
  en: "The slimy cap, 4 to 9 cm across, is ochre-yellow with a browner, finely granular centre. Pale greyish gills become clay brown. Below the cobweb zone, the whitish, club-shaped stem is girdled with ochre to olive-yellow veil. The pale flesh may smell earthy. It grows in broadleaved woods on limestone. The name is variously interpreted, so a microscope is needed."
  fr: "Chapeau visqueux de 4 à 9 cm, jaune ocre, à centre plus brun et finement granulé. Les lames, grisâtre pâle, deviennent argile. Sous la cortine, le pied blanchâtre et clavé est ceinturé de voile ocre à jaune olivacé. La chair pâle peut sentir la terre. Il vient sous feuillus, sur calcaire. Le nom étant diversement interprété, le microscope est nécessaire."
summary:
  en: ["Slimy ochre cap with a darker centre", "Yellowish girdles on the stem", "In broadleaved woods on limestone"]
  fr: ["Chapeau ocre visqueux à centre plus sombre", "Pied ceinturé de jaunâtre", "Sous feuillus, sur calcaire"]
lookAlikes:
  - id: cortinarius-triumphans
    distinguishingFeature:
      en: "A larger, brighter cap, always with birch."
      fr: "Un chapeau plus grand et plus vif, toujours sous bouleaux."
    reverseFeature:
      en: "A duller cap, with beech or oak on limestone."
      fr: "Un chapeau plus terne, sous hêtres ou chênes sur calcaire."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [cobweb, absent]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [brown]
  cap-color: [yellow, light-brown, olive]
  host-tree: [beech, oak, hornbeam]
  flesh-color: [white]
  cap-surface: [viscid, scaly, dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [brown, white, gray]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [banded, scaly]
  smell: [mild, foul]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 6.5, colors: ['#946c30', '#bc9844', '#ccb464'], features: [viscid, granular] }
  hymenophore: { color: '#b89c74', attachment: notched, spacing: crowded, youngColor: '#d8d0c0' }
  stipe: { height: 7, width: 1.3, colors: ['#e8e2d0', '#dcd0ac'], shape: club, bands: '#b89848', ring: cortina }
