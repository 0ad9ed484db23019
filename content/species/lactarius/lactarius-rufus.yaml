id: lactarius-rufus
edition: full
sciName: Lactarius rufus
authority: "(Scop.) Fr."
family: Russulaceae
order: Russulales
synonyms: [Agaricus rufus, Lactarius mollis]
commonNames:
  en: [Rufous Milkcap]
  fr: [Lactaire roux]
  it: []
  de: [Rotbrauner Milchling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 793
fruitingMonths: [7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Burning hot and irritant to the stomach. It is eaten in northern Europe only after boiling and pickling."
  fr: "Brûlant et irritant pour l’estomac. Il n’est consommé en Europe du Nord qu’après ébullition et saumurage."
description:
  en: >-
    The dry, matt cap, 4 to 10 cm wide, is an even brick red-brown and nearly always keeps a small pointed boss in its sunken centre. The gills are cream, later reddish, and the stem is paler than the cap. Its unchanging white milk is extremely acrid after a delay. It is very common on acid soil under pine, spruce and birch.
  fr: >-
    Le chapeau sec et mat, de 4 à 10 cm, d’un brun-roux brique uniforme, garde presque toujours un petit mamelon pointu au fond de sa dépression. Les lames sont crème puis roussâtres, et le pied est plus pâle que le chapeau. Le lait blanc, immuable, est d’une âcreté extrême mais tardive. Il est très commun sur sol acide, sous pins, épicéas et bouleaux.
summary:
  en: ["Matt brick-red cap", "Small pointed boss", "Acid pine and birch woods"]
  fr: ["Chapeau roux brique mat", "Petit mamelon pointu", "Pins et bouleaux sur sol acide"]
lookAlikes: []
traits:
  hymenophore: [gills]
  cap-color: [red, dark-brown, light-brown, orange]
  host-tree: [pine, spruce, birch]
  cap-surface: [dry]
  cap-diameter: [6-to-12, under-6]
  stipe-color: [brown, red, orange]
  stipe-width: [over-10, 3-to-10]
  gill-color: [white, yellow, pink]
  spore-print: [white]
  smell: [mild]
  cap-margin: [plain]
  flesh-color-change: [none]
  flesh-color: [white]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-shape: [cylindrical]
  stipe-interior: [solid, hollow]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [brittle]
  gill-attachment: [decurrent, attached]
  gill-spacing: [crowded]
  latex: [white]
  volva: [none]
  cap-shape: [umbonate, funnel, convex]
  stipe-surface: [smooth]
morphology:
  form: gilled
  cap: { shape: papillate, diameter: 7, colors: ['#883c24', '#a85838'] }
  hymenophore: { color: '#e4c098', attachment: subdecurrent, latex: '#f6f3ea', spacing: crowded }
  stipe: { height: 6, width: 1.3, colors: ['#c8906c', '#b06c48'] }
