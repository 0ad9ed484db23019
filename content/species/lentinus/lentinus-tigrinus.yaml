id: lentinus-tigrinus
edition: full
sciName: Lentinus tigrinus
authority: "(Bull.) Fr."
family: Polyporaceae
order: Polyporales
synonyms: [Lentodium tigrinum, Panus tigrinus, Lentinus contortus, Lentodium squamulosum]
commonNames:
  en: [Tiger Sawgill]
  fr: [Lentin tigré]
  it: []
  de: [Getigerter Sägeblättling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18]
franceRecordCount: 734
fruitingMonths: [4, 5, 6, 7, 8, 9, 10, 11]
edibility: unknown
edibilityNote:
  en: "Soon leathery, and not rated in the lists consulted."
  fr: "Vite coriace, et non évalué dans les listes consultées."
description:
  en: >-
    The thin, cream cap, 3 to 10 cm across, has a deep navel and is flecked with small, blackish-brown scales. Cream, decurrent gills with finely toothed edges run onto a slender, scaly stem, which may show a fleeting ring zone. The white flesh is tough and smells faintly fruity. It grows in tufts on willow and poplar wood beside rivers and ponds, from spring to autumn.
  fr: >-
    Le chapeau mince, crème, de 3 à 10 cm, profondément ombiliqué, est moucheté de petites écailles brun noirâtre. Les lames crème, à arête finement dentée, descendent sur un pied grêle et écailleux, parfois marqué d’une zone annulaire fugace. La chair blanche, tenace, a une faible odeur fruitée. Il pousse en touffes sur le bois de saule et de peuplier, au bord des eaux, du printemps à l’automne.
summary:
  en: ["Cream funnel flecked with dark scales", "Finely toothed, decurrent gills", "On waterside willow and poplar"]
  fr: ["Entonnoir crème moucheté d’écailles sombres", "Lames décurrentes finement dentées", "Sur saules et peupliers riverains"]
lookAlikes:
  - id: neolentinus-lepideus
    distinguishingFeature:
      en: "A thick, fleshy cap and stout stem, on conifer wood."
      fr: "Un chapeau épais et charnu, un pied robuste, sur conifères."
    reverseFeature:
      en: "A thin cap with a navel, on willow or poplar."
      fr: "Un chapeau mince, ombiliqué, sur saule ou peuplier."
traits:
  hymenophore: [gills]
  cap-color: [white, light-brown, dark-brown, gray]
  host-tree: [other-broadleaf, poplar, alder]
  flesh-color: [white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted, single]
  flesh-texture: [leathery, fleshy]
  cap-surface: [scaly]
  stipe-position: [central, lateral-or-absent]
  flesh-color-change: [none]
  stipe-ring: [absent, present]
  stipe-color: [white, brown]
  stipe-shape: [cylindrical, rooting]
  stipe-interior: [solid]
  gill-color: [white, yellow]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  latex: [none]
  volva: [none]
  cap-shape: [funnel, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10]
  stipe-surface: [scaly]
  smell: [mild, fruity]
  spore-print: [white]
  ring-type: [narrow]
morphology: { form: gilled, cap: { shape: umbilicate, diameter: 6, colors: ['#c8b898', '#e8e0c8'], scales: '#483828' }, hymenophore: { color: '#eae0c0', attachment: decurrent, spacing: crowded }, stipe: { height: 5, width: 0.6, colors: ['#e8e0c8', '#a8947a'], shape: tapering, scales: '#64503c' } }
