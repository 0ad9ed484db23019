id: sarcoscypha-coccinea
edition: full
sciName: Sarcoscypha coccinea
authority: "(Scop.) Lambotte"
family: Sarcoscyphaceae
order: Pezizales
synonyms: [Peziza coccinea, Plectania coccinea, Aleuria insolita, Molliardiomyces eucoccineus]
commonNames:
  en: [Ruby Elfcup, Scarlet Cup]
  fr: [Pézize écarlate, Pézize coccinée]
  it: []
  de: ["Scharlachroter Kelchbecherling", "Zinnoberroter Kelchbecherling"]
  es: []
references: [dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, uib-bolets, wikipedia-mycomorphbox]
franceRecordCount: 632
fruitingMonths: [1, 2, 3, 4, 12]
edibility: inedible
edibilityNote:
  en: "Occasionally used as a garnish, but tough and rated inedible by the lists consulted."
  fr: "Parfois employée en décor, mais tenace et jugée non comestible par les listes consultées."
description:
  en: >-
    The smooth, brilliant red inside of this cup, 1 to 5 cm across, contrasts with its pale, downy outside. A stalk of variable length joins it to a fallen twig hidden in moss. It appears in winter and early spring on hazel, elm and other broadleaved wood, often on chalky soil. It is identical to the scarlet elfcup in the field, so a microscope is needed.
  fr: >-
    L’intérieur lisse, d’un rouge éclatant, de cette coupe de 1 à 5 cm tranche sur son extérieur pâle et duveteux. Un pied de longueur variable la relie à un rameau tombé, caché dans la mousse. Elle paraît en hiver et au premier printemps sur le noisetier, l’orme et d’autres feuillus, souvent en terrain calcaire. Identique sur le terrain à la pézize d’Autriche, elle exige le microscope.
summary:
  en: ["Brilliant red, stalked cup", "Pale, downy outside", "On fallen twigs in winter"]
  fr: ["Coupe pédicellée rouge vif", "Extérieur pâle et duveteux", "Sur rameaux tombés, en hiver"]
traits:
  hymenophore: [smooth]
  cap-color: [red]
  host-tree: [hornbeam, other-broadleaf, oak, beech]
  flesh-color: [white, orange-red]
  cap-diameter: [under-6]
  substrate: [wood]
  clustering: [single, tufted]
  flesh-texture: [fleshy, brittle]
  growth-form: [cup]
morphology: { form: cup, shape: bowl, width: 4, innerColor: '#bd2420', outerColor: '#e2ac9a', stipe: { length: 1, width: 0.5, color: '#ecdccc' }, flesh: { color: '#ecd0c2' } }
