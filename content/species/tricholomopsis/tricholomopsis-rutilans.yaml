id: tricholomopsis-rutilans
edition: full
sciName: Tricholomopsis rutilans
authority: "(Schaeff.) Singer"
family: Incertae sedis
order: Agaricales
synonyms: [Cortinellus rutilans, Tricholoma rutilans]
commonNames:
  en: [Plums and Custard]
  fr: [Tricholome rutilant]
  it: []
  de: [Purpurfilziger Holzritterling, Rötlicher Holzritterling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 2343
fruitingMonths: [8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: "Rated inedible: it is musty, often bitter, and upsets some stomachs."
  fr: "Classé non comestible : il a un goût de moisi, souvent amer, et il est parfois mal toléré."
description:
  en: "A dense, plum-red felt of tiny scales covers the yellow ground of the cap, 5 to 15 cm wide, and flecks the stem. The crowded gills are a rich custard yellow and the flesh paler yellow, with a musty smell. There is no ring. It grows singly or in small tufts on and beside rotting conifer stumps, especially pine, from late summer."
  fr: "Un feutrage dense de fines mèches pourpres couvre le fond jaune du chapeau, de 5 à 15 cm, et mouchette le pied. Les lames serrées sont d’un beau jaune d’œuf ; la chair, jaune plus pâle, sent le moisi. Pas d’anneau. Il pousse isolé ou en petites touffes sur les souches pourries de conifères, surtout de pins, dès la fin de l’été."
summary:
  en: ["Plum-red scales on a yellow ground", "Bright yellow gills", "On conifer stumps"]
  fr: ["Mèches pourpres sur fond jaune", "Lames jaune vif", "Sur souches de conifères"]
lookAlikes:
  - id: tricholomopsis-decora
    distinguishingFeature:
      en: "A golden cap with fine olive-black scales."
      fr: "Un chapeau doré à fines squamules olive noirâtre."
    reverseFeature:
      en: "Plum-red scales on the cap and stem."
      fr: "Des mèches pourpres sur le chapeau et le pied."
traits:
  hymenophore: [gills]
  flesh-color-change: [none]
  stipe-position: [central]
  stipe-ring: [absent]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [fleshy]
  gill-attachment: [attached]
  latex: [none]
  volva: [none]
  cap-margin: [plain]
  spore-print: [white]
  cap-color: [red, purple, yellow]
  host-tree: [spruce, pine, larch]
  flesh-color: [yellow]
  cap-surface: [scaly, dry]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-color: [yellow-and-red, yellow, red, purple]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  gill-color: [yellow]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [scaly, smooth]
  smell: [mild, foul]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 9, colors: ['#8c3444', '#a85450', '#d4a454'], scales: '#802c40' }
  hymenophore: { color: '#e8c440', attachment: notched, spacing: crowded }
  stipe: { height: 8, width: 1.7, colors: ['#e8d070', '#c88c60'], scales: '#983c4c' }
  flesh: { color: '#ecdc84' }
