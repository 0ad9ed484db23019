id: tyromyces-chioneus
edition: full
sciName: Tyromyces chioneus
authority: "(Fr.) P. Karst."
family: Incrustoporiaceae
order: Polyporales
synonyms: [Leptoporus chioneus, Polyporus albellus, Tyromyces albellus]
commonNames:
  en: [White Cheese Polypore]
  fr: [Polypore blanc de neige]
  it: []
  de: [Kurzröhriger Saftporling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 260
fruitingMonths: [6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "The lists consulted give no rating for this watery bracket."
  fr: "Les listes consultées n’évaluent pas ce polypore aqueux."
description:
  en: >-
    A white, half-round bracket, 4 to 10 cm across, finely downy at first and then covered by a thin, smooth skin that turns yellowish or greyish. The pores are small and white to cream. The soft, wet flesh smells faintly fragrant, and dries light and crumbly like cheese. It grows on dead birch and other broadleaved wood in summer and autumn, and needs a microscope to confirm.
  fr: >-
    Console blanche, semi-circulaire, de 4 à 10 cm, d’abord finement duveteuse, puis revêtue d’une mince pellicule lisse qui jaunit ou grisonne. Les pores sont petits, blancs à crème. La chair molle et imbue, légèrement parfumée, devient légère et friable en séchant. Il pousse sur le bois mort de bouleau et d’autres feuillus, en été et en automne, et se confirme au microscope.
summary:
  en: ["Soft, wet, white bracket", "Thin skin that yellows", "On dead broadleaved wood"]
  fr: ["Console blanche, molle et imbue", "Fine pellicule jaunissante", "Sur bois mort de feuillus"]
traits:
  hymenophore: [pores]
  cap-color: [white, gray, yellow]
  host-tree: [birch, beech, oak, alder, other-broadleaf]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  cap-surface: [dry]
  stipe-position: [lateral-or-absent]
  pore-color: [white]
  pore-bruising: [none]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mountain-or-north]
  cap-shade: [pale]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 7.5, thickness: 2, colors: ['#dcd4bc', '#eeeadc'], hymenophore: { kind: pores, color: '#eee8d4' }, flesh: { color: '#f2eee2' } }
