id: ganoderma-lucidum
edition: full
sciName: Ganoderma lucidum
authority: "(Curtis) P. Karst."
family: Polyporaceae
order: Polyporales
synonyms: [Polyporus lucidus]
commonNames:
  en: [Lacquered Bracket]
  fr: [Ganoderme luisant]
  it: []
  de: [Glänzender Lackporling]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 964
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Woody and bitter. It is sold as a supplement, but is not a food."
  fr: "Ligneux et amer. Vendu comme complément, il n’est pas un aliment."
description:
  en: >-
    The kidney-shaped cap, 5 to 20 cm across, looks varnished, in shades of orange-red to mahogany, with a yellow and white edge while growing. It is carried on an equally glossy, dark, knobbly stem set at the side. The fine, whitish pores bruise brown, and the corky flesh is pale tan. It grows at the base of oaks and other broadleaved trees and stumps, from summer onwards.
  fr: >-
    Le chapeau réniforme, de 5 à 20 cm, paraît verni, rouge orangé à acajou, bordé de jaune et de blanc pendant la croissance. Il est porté par un pied latéral noueux, sombre et tout aussi laqué. Les pores fins, blanchâtres, brunissent au toucher ; la chair subéreuse est fauve pâle. Il pousse dès l’été au pied des chênes et d’autres feuillus, ainsi que sur leurs souches.
summary:
  en: ["Varnished, red-brown cap", "Glossy side stem", "At the base of broadleaved trees"]
  fr: ["Chapeau brun-rouge verni", "Pied latéral laqué", "Au pied des feuillus"]
lookAlikes:
  - id: ganoderma-carnosum
    distinguishingFeature:
      en: "A darker, blackish-red cap, on fir or other conifers."
      fr: "Un chapeau plus sombre, rouge noirâtre, sur sapin ou autres conifères."
    reverseFeature:
      en: "An orange-red to mahogany cap, on broadleaved trees."
      fr: "Un chapeau rouge orangé à acajou, sur feuillus."
  - id: ganoderma-resinaceum
    distinguishingFeature:
      en: "A large, thick, stemless bracket that oozes yellow resin."
      fr: "Une grosse console épaisse et sessile, exsudant une résine jaune."
    reverseFeature:
      en: "A smaller cap on a distinct stem."
      fr: "Un chapeau plus petit, sur un pied distinct."
traits:
  hymenophore: [pores]
  cap-color: [red, dark-brown, orange, yellow]
  host-tree: [oak, hornbeam, beech, chestnut, alder, other-broadleaf]
  flesh-color: [brown, white]
  cap-diameter: [6-to-12, over-12, under-6]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  cap-surface: [zoned, dry, viscid]
  stipe-position: [lateral-or-absent]
  pore-color: [white, brown]
  pore-bruising: [brown]
  pore-size: [fine]
  flesh-color-change: [none]
  cap-bruising: [none]
  region: [lowland, mediterranean]
  cap-shade: [deep]
  woodland-type: [broadleaf]
morphology: { form: bracket, shape: thick, width: 13, thickness: 2, colors: ['#54190f', '#822a14', '#bd6a22'], marginColor: '#ead9a6', zones: 0.4, surface: lacquered, stipe: { length: 8, width: 2, color: '#4d1810' }, hymenophore: { kind: pores, color: '#e6dcc2', tubeColor: '#96714a', bruiseColor: '#7a5535' }, flesh: { color: '#c7a577' } }
