id: paxillus-rubicundulus
edition: full
sciName: Paxillus rubicundulus
authority: "P.D. Orton"
family: Paxillaceae
order: Boletales
synonyms: [Paxillus filamentosus]
commonNames:
  en: [Alder Rollrim]
  fr: [Paxille des aulnes]
  it: []
  de: [Weißstieliger Erlenkrempling, Erlen-Krempling]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, wikipedia-mycomorphbox]
franceRecordCount: 248
fruitingMonths: [8, 9, 10, 11]
edibility: toxic
edibilityNote:
  en: "A close relative of the deadly Brown Rollrim, suspected of the same destruction of red blood cells."
  fr: "Proche parent du paxille enroulé, mortel, et soupçonné de la même destruction des globules rouges."
description:
  en: >-
    This slimmer rollrim grows only with alder, on stream banks and in wet woods. Its yellow-brown cap, 3 to 8 cm wide, breaks into flat reddish-brown scales, and the thin edge soon unrolls. The yellow gills run down a short, tapering stem and stain rusty when touched. The flesh is distinctly yellow. It fruits from late summer into autumn.
  fr: >-
    Ce paxille assez svelte ne vient que sous les aulnes, sur les berges et dans les bois humides. Chapeau de 3 à 8 cm, brun-jaune, rompu en mèches apprimées brun-roux, à marge mince vite déroulée. Lames jaunes, décurrentes sur un pied court et atténué, tachées de rouille au toucher. Chair nettement jaune. De la fin de l’été à l’automne.
summary:
  en: ["Cap with flat reddish scales", "Yellow gills staining rusty", "Under alder"]
  fr: ["Chapeau à mèches rousses apprimées", "Lames jaunes tachées de rouille", "Sous les aulnes"]
lookAlikes:
  - id: phylloporus-pelletieri
    distinguishingFeature:
      en: "A velvety cap and thick, widely spaced, bright golden gills."
      fr: "Un chapeau velouté et des lames épaisses, très espacées, d’un jaune d’or vif."
    reverseFeature:
      en: "A scaly cap and crowded gills that stain rusty, under alder; its gills too can be yellow and cross-veined."
      fr: "Un chapeau méchuleux et des lames serrées se tachant de rouille, sous les aulnes ; elles aussi peuvent être jaunes et anastomosées."
traits:
  hymenophore: [gills]
  flesh-color-change: [none, pink-red]
  stipe-position: [central]
  latex: [none]
  volva: [none]
  cap-color: [light-brown, yellow, olive, dark-brown, orange]
  host-tree: [alder]
  flesh-color: [yellow, brown]
  cap-surface: [scaly, fibrous, dry, viscid, cracked]
  cap-diameter: [under-6, 6-to-12]
  stipe-ring: [absent]
  stipe-color: [yellow, brown, white]
  stipe-shape: [cylindrical]
  stipe-interior: [solid]
  substrate: [soil]
  clustering: [single]
  flesh-texture: [fleshy]
  gill-color: [yellow, brown]
  gill-attachment: [decurrent]
  gill-spacing: [crowded]
  cap-shape: [funnel, convex]
  cap-margin: [plain]
  stipe-width: [3-to-10, over-10]
  stipe-surface: [smooth]
  smell: [mild, fruity]
  spore-print: [brown]
morphology:
  form: gilled
  cap: { shape: depressed, diameter: 6, colors: ['#a57c42', '#bf9d58'], scales: '#85502c' }
  hymenophore: { color: '#d6b452', attachment: decurrent, spacing: crowded, spots: '#94552a' }
  stipe: { height: 4, width: 1, colors: ['#cdb06a', '#96683c'], shape: tapering }
  flesh: { color: '#e0c870' }
