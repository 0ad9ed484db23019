id: auricularia-mesenterica
edition: full
sciName: Auricularia mesenterica
authority: "(Dicks.) Pers."
family: Auriculariaceae
order: Auriculariales
synonyms: [Auricularia tremelloides]
commonNames:
  en: [Tripe Fungus]
  fr: [Oreille poilue, Auriculaire mésentérique]
  it: []
  de: [Gezonter Ohrlappenpilz]
  es: []
references: [dgfm-taxref, fongibase, svampeatlas, taxref-v18, uib-bolets]
franceRecordCount: 1178
fruitingMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
edibility: inedible
edibilityNote:
  en: "Too rubbery and hairy to eat."
  fr: "Trop caoutchouteuse et velue pour être mangée."
description:
  en: >-
    From above, the wavy tiers look like a small polypore, hairy and banded in grey, olive and brown. Each lobe projects 2 to 5 cm. The underside is purple-brown, gelatinous and wrinkled into a network of veins, often with a whitish bloom. The rubbery flesh dries hard. It covers stumps and logs of elm, ash and other broadleaved trees throughout the year.
  fr: >-
    Vus de dessus, ses étages ondulés évoquent un petit polypore hirsute, zoné de gris, d’olive et de brun. Chaque lobe avance de 2 à 5 cm. Le dessous, brun pourpré et gélatineux, est ridé d’un réseau de veines, souvent pruineux. La chair caoutchouteuse durcit en séchant. Elle couvre toute l’année les souches et les troncs d’ormes, de frênes et d’autres feuillus.
summary:
  en: ["Hairy, grey-zoned tiers", "Veined, purple-brown underside", "Rubbery flesh"]
  fr: ["Étages hirsutes zonés de gris", "Dessous brun pourpré, veiné", "Chair caoutchouteuse"]
lookAlikes:
  - id: chondrostereum-purpureum
    distinguishingFeature:
      en: "A smooth lilac underside and thin, leathery flesh."
      fr: "Un dessous lilas et lisse, une chair mince et coriace."
    reverseFeature:
      en: "A veined underside and thick, gelatinous flesh."
      fr: "Un dessous veiné et une chair épaisse, gélatineuse."
traits:
  hymenophore: [smooth, ridges]
  cap-color: [gray, light-brown, olive, dark-brown]
  host-tree: [other-broadleaf, beech, poplar, oak]
  flesh-color: [brown, gray]
  cap-diameter: [under-6, 6-to-12]
  substrate: [wood]
  clustering: [tufted]
  flesh-texture: [gelatinous, leathery]
  growth-form: [bracket]
  cap-surface: [hairy, zoned]
  stipe-position: [lateral-or-absent]
morphology: { form: bracket, shape: thin, width: 5, colors: ['#5c5442', '#aaa48e', '#746c50', '#bcb6a2'], zones: 0.9, waviness: 0.9, surface: hairy, hymenophore: { kind: wrinkles, color: '#644650' }, flesh: { color: '#6c5648' } }
