id: cortinarius-triumphans
edition: full
sciName: Cortinarius triumphans
authority: "Fr."
family: Cortinariaceae
order: Agaricales
synonyms: [Phlegmacium triumphans, Cortinarius crocolitus]
commonNames:
  en: [Birch Webcap, Yellow Girdled Webcap]
  fr: [Cortinaire triomphant, Cortinaire à bracelets laineux, Cortinaire chaussé de jaune]
  it: []
  de: [Gelbgestiefelter Schleimkopf]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 411
fruitingMonths: [8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The German list allows it and another source leaves it unrated. Given the deadly webcaps with yellow-belted stems, do not eat."
  fr: "La liste allemande l’admet, une autre source ne se prononce pas. Des cortinaires mortels ayant aussi le pied guirlandé de jaune, ne pas consommer."
description:
  en: "Several woolly, ochre-yellow belts circle the stout, pale stem of this showy webcap. The sticky cap, 6 to 14 cm across, is golden yellow with a tawny centre. Crowded gills start creamy or faintly bluish and turn clay brown, and the cream flesh has little smell. It grows only with birch, often in grass in parks and on heaths."
  fr: "Plusieurs bracelets laineux jaune ocre cerclent le pied pâle et robuste de ce cortinaire voyant. Le chapeau visqueux, de 6 à 14 cm, est jaune d’or à centre fauve. Les lames serrées, d’abord crème ou à peine bleutées, deviennent argile ; chair crème, peu odorante. Strictement lié au bouleau, il vient souvent dans l’herbe des parcs et des landes."
summary:
  en: ["Sticky golden cap", "Woolly ochre belts on the stem", "Under birch"]
  fr: ["Chapeau visqueux jaune d’or", "Bracelets laineux ocre sur le pied", "Sous bouleaux"]
lookAlikes:
  - id: cortinarius-rubellus
    distinguishingFeature:
      en: "A dry, pointed cap and widely spaced rusty gills."
      fr: "Un chapeau sec, pointu, et des lames rouille espacées."
    reverseFeature:
      en: "A sticky golden cap and crowded pale gills."
      fr: "Un chapeau visqueux doré et des lames pâles serrées."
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
  cap-color: [yellow, orange, light-brown]
  host-tree: [birch]
  flesh-color: [white]
  cap-surface: [viscid, dry]
  cap-diameter: [6-to-12, over-12]
  stipe-color: [white, yellow]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  gill-color: [white, brown, gray, purple]
  gill-spacing: [crowded]
  cap-shape: [convex, umbonate]
  stipe-width: [over-10]
  stipe-surface: [banded, scaly]
  smell: [mild]
morphology:
  form: gilled
  cap: { shape: convex, diameter: 10, colors: ['#c0802c', '#dcac40', '#e4c45c'], features: [viscid] }
  hymenophore: { color: '#c4a474', attachment: notched, spacing: crowded, youngColor: '#e0d8c8' }
  stipe: { height: 11, width: 2, colors: ['#eee8d4', '#e4d8b0'], shape: club, bands: '#c8a04c', ring: cortina }
