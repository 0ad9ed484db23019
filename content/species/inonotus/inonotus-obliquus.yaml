id: inonotus-obliquus
edition: full
sciName: Inonotus obliquus
authority: "(Pers.) Pilát"
family: Hymenochaetaceae
order: Hymenochaetales
synonyms: [Polyporus obliquus, Poria obliqua, Xanthochrous obliquus]
commonNames:
  en: ["Chaga"]
  fr: [Polypore incrusté, Polypore oblique]
  it: []
  de: [Schiefer Schillerporling, Tschaga-Pilz]
  es: ["Chaga"]
references: [dgfm-taxref, fongibase, inaturalist, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 91
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: unknown
edibilityNote:
  en: "Too hard to eat. It is sold for infusions, but is very rich in oxalates, and heavy use has been linked to kidney damage."
  fr: "Trop dur pour être mangé. Vendu pour des infusions, il est très riche en oxalates, et un usage intensif a été associé à des atteintes rénales."
description:
  en: >-
    What one sees is a sterile growth, 10 to 30 cm across, bursting from the trunk like a lump of burnt charcoal, black and deeply cracked. Inside it is hard and rusty brown, flecked with yellow. The true pored layer forms only once, hidden under the bark after the tree dies. It grows on living birches, rarely alder or beech, mainly in northern and mountain regions.
  fr: >-
    On n’en voit qu’une excroissance stérile de 10 à 30 cm, qui crève le tronc comme un bloc de charbon, noire et profondément crevassée. L’intérieur est dur, brun rouille moucheté de jaune. La vraie couche de pores ne se forme qu’une fois, cachée sous l’écorce, après la mort de l’arbre. Il pousse sur les bouleaux vivants, rarement l’aulne ou le hêtre, surtout dans le Nord et en montagne.
summary:
  en: ["Black, cracked lump like charcoal", "Rusty brown inside", "On living birch"]
  fr: ["Masse noire crevassée, comme du charbon", "Intérieur brun rouille", "Sur bouleau vivant"]
lookAlikes:
  - id: phellinus-igniarius
    distinguishingFeature:
      en: "A hoof shape with fine brown pores beneath."
      fr: "Une forme de sabot, avec de fins pores bruns dessous."
    reverseFeature:
      en: "A shapeless black mass with no visible pores."
      fr: "Une masse noire informe, sans pores visibles."
traits:
  hymenophore: [smooth, enclosed]
  cap-color: [black, dark-brown]
  host-tree: [birch, alder, beech]
  flesh-color: [brown, yellow, orange-red]
  cap-diameter: [over-12, 6-to-12]
  substrate: [wood]
  clustering: [single]
  flesh-texture: [woody]
  growth-form: [cushion]
morphology: { form: cushion, shape: canker, width: 18, colors: ['#4a3220', '#2c2622', '#342a24'], surface: cracked, flesh: { color: '#9c5e24', veinColor: '#d0a050' } }
