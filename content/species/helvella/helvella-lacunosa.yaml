id: helvella-lacunosa
edition: full
sciName: Helvella lacunosa
authority: "Afzel."
family: Helvellaceae
order: Pezizales
synonyms: [Helvella nigricans]
commonNames:
  en: [Elfin Saddle]
  fr: [Helvelle lacuneuse]
  it: []
  de: [Grubenlorchel]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 783
fruitingMonths: [6, 7, 8, 9, 10, 11, 12]
edibility: toxic
edibilityNote:
  en: "Eaten well cooked in some regions, but it upsets the stomach when raw or undercooked and may hold traces of gyromitrin."
  fr: "Consommée bien cuite dans certaines régions, elle cause des troubles digestifs crue ou mal cuite et pourrait contenir des traces de gyromitrine."
description:
  en: >-
    The slate-grey to black head, 2 to 5 cm across, is a contorted saddle whose lobes are partly fused to the stem. The grey stem is deeply fluted, with long holes between the ribs, and chambered inside. The flesh is thin and brittle. It grows on bare or burnt ground in broadleaved and conifer woods, mainly in autumn. The name covers several very similar species.
  fr: >-
    La tête, gris ardoise à noire, de 2 à 5 cm, forme une selle tourmentée dont les lobes sont en partie soudés au pied. Celui-ci, gris, est profondément cannelé, creusé de lacunes allongées et cloisonné à l’intérieur. Chair mince et cassante. Elle vient sur la terre nue ou brûlée des bois de feuillus et de conifères, surtout en automne. Ce nom recouvre plusieurs espèces très semblables.
summary:
  en: ["Contorted, grey-black saddle", "Grey stem with ribs and holes", "Thin, brittle flesh"]
  fr: ["Selle tourmentée gris-noir", "Pied gris à côtes et lacunes", "Chair mince et cassante"]
lookAlikes:
  - id: morchella-elata
    distinguishingFeature:
      en: "A conical, pitted head on a pale, unribbed stem, in spring."
      fr: "Une tête conique alvéolée sur un pied pâle sans côtes, au printemps."
    reverseFeature:
      en: "A lobed head with no pits, on a ribbed grey stem."
      fr: "Une tête lobée sans alvéoles, sur un pied gris côtelé."
traits:
  hymenophore: [smooth]
  cap-color: [black, gray]
  host-tree: [oak, beech, pine, spruce, birch, hornbeam]
  flesh-color: [gray, white]
  cap-diameter: [under-6, 6-to-12]
  substrate: [soil, burnt]
  clustering: [single]
  flesh-texture: [brittle, fleshy]
  growth-form: [lobed-head]
  head-pattern: [saddle, brain]
  head-attachment: [lower-edge, halfway, top-only]
morphology: { form: lobed-head, shape: saddle, height: 3, width: 3.6, color: '#3c3a3c', wrinkles: 0.7, stipe: { length: 6, width: 1.8, color: '#8c8882', isRibbed: true }, interior: chambered, flesh: { color: '#bcb8b0' } }
