id: volvariella-bombycina
edition: full
sciName: Volvariella bombycina
authority: "(Schaeff.) Singer"
family: Pluteaceae
order: Agaricales
synonyms: [Volvaria bombycina, Volvariopsis bombycinus, Volvariopsis earleae]
commonNames:
  en: [Silky Rosegill]
  fr: [Volvaire soyeuse]
  it: []
  de: [Wolliger Scheidling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 132
fruitingMonths: [6,7,8,9,10]
edibility: edible
edibilityNote:
  en: "Edible cooked, but scarce and best left in place. A white mushroom with a sac that grows from the soil may be a deadly amanita."
  fr: "Comestible cuite, mais rare et à préserver. Un champignon blanc à volve poussant au sol peut être une amanite mortelle."
description:
  en: "Silky hairs clothe the white to pale yellow, bell-shaped cap, which reaches 8 to 20 cm. The free gills turn from white to pink. The smooth, often curved stem has no ring and emerges from a deep sac mottled with brown. It smells faintly of radish. It grows in summer from knot holes and wounds of broadleaved trees such as poplar, maple, elm and beech, sometimes high up."
  fr: "Des poils soyeux habillent le chapeau en cloche, blanc à jaune pâle, qui atteint 8 à 20 cm. Lames libres, blanches puis roses. Le pied, lisse, souvent courbé et sans anneau, émerge d’une profonde volve tachée de brun. Légère odeur de radis. Elle sort en été des cavités et des blessures de feuillus, peupliers, érables, ormes ou hêtres, parfois à bonne hauteur."
summary:
  en: ["Silky, hairy white cap", "Pink gills", "Brownish sac, on trees"]
  fr: ["Chapeau blanc à poils soyeux", "Lames roses", "Volve brunâtre, sur les arbres"]
lookAlikes:
  - id: amanita-virosa
    distinguishingFeature:
      en: "A smooth cap and gills that stay white, on soil."
      fr: "Un chapeau lisse et des lames restant blanches, au sol."
    reverseFeature:
      en: "A hairy cap and pink mature gills, on wood."
      fr: "Un chapeau poilu et des lames roses à maturité, sur le bois."
  - id: volvopluteus-gloiocephalus
    distinguishingFeature:
      en: "A smooth, slimy cap, on the ground."
      fr: "Un chapeau lisse et visqueux, au sol."
    reverseFeature:
      en: "A hairy cap and pink mature gills, on wood."
      fr: "Un chapeau poilu et des lames roses à maturité, sur le bois."
traits:
  hymenophore: [gills]
  cap-color: [white, yellow]
  host-tree: [other-broadleaf, poplar, beech, oak, chestnut]
  flesh-color-change: [none]
  flesh-color: [white]
  cap-surface: [hairy, fibrous, scaly]
  cap-diameter: [6-to-12, over-12, under-6]
  stipe-position: [central]
  stipe-ring: [absent]
  stipe-color: [white]
  stipe-shape: [swollen, cylindrical]
  stipe-interior: [solid]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [pink, white]
  gill-attachment: [free]
  gill-spacing: [crowded]
  latex: [none]
  volva: [sac]
  cap-shape: [bell, convex, umbonate]
  cap-margin: [plain]
  stipe-width: [over-10, 3-to-10]
  stipe-surface: [smooth]
  smell: [radish, mild]
  spore-print: [pink]
morphology:
  form: gilled
  cap: { shape: bell, diameter: 11, colors: ['#ece2c0', '#f2eee2'], fibrils: '#ddd4b8', features: [hairy] }
  hymenophore: { color: '#deb2a0', youngColor: '#f0eadc', attachment: free, spacing: crowded }
  stipe: { height: 11, width: 1.5, colors: ['#f0ece0'], shape: club, volva: sac, volvaColor: '#b89c6c' }
