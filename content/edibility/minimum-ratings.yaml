# Overrides the reference tables, which under-rate or omit dangerous species. A name is matched
# against sciName and referenceName, and need not have a record. The most severe match applies.
- rating: deadly
  reason: Amatoxins (Amanita section Phalloideae).
  species:
    - Amanita amerivirosa
    - Amanita decipiens
    - Amanita dunensis
    - Amanita phalloides
    - Amanita porrinensis
    - Amanita verna
    - Amanita vidua
    - Amanita virosa
- rating: deadly
  reason: Amatoxins (Galerina marginata and its close relatives).
  species:
    - Galerina autumnalis
    - Galerina badipes
    - Galerina marginata
    - Galerina sulciceps
    - Galerina unicolor
    - Galerina venenata
- rating: deadly
  reason: Amatoxins (small Lepiota species that have killed, and their close relatives).
  species:
    - Lepiota boudieri
    - Lepiota brunneoincarnata
    - Lepiota brunneolilacea
    - Lepiota castanea
    - Lepiota elaiophylla
    - Lepiota helveola
    - Lepiota josserandii
    - Lepiota kuehneri
    - Lepiota pseudolilacea
    - Lepiota subincarnata
    - Lepiota xanthophylla
- rating: deadly
  reason: Amatoxins (ringed conecaps).
  species: [Conocybe filaris, Pholiotina filaris, Pholiotina rugosa]
- rating: deadly
  reason: Orellanine.
  species:
    - Cortinarius orellanoides
    - Cortinarius orellanus
    - Cortinarius rubellus
    - Cortinarius speciosissimus
- rating: deadly
  reason: Gyromitrin (Gyromitra esculenta and its close relatives).
  species: [Gyromitra ambigua, Gyromitra esculenta, Gyromitra gigas]
- rating: deadly
  reason: Immune haemolysis, with recorded deaths (the Paxillus involutus complex).
  species:
    - Paxillus ammoniavirescens
    - Paxillus cuprinus
    - Paxillus involutus
    - Paxillus obscurisporus
- rating: deadly
  reason: Muscarine at a level that has killed.
  species: [Inocybe erubescens, Inosperma erubescens]
- rating: toxic
  reason: Once eaten and now known to harm, with recorded deaths.
  species:
    - Pleurocybella porrigens
    - Sarcosphaera coronaria
    - Tricholoma auratum
    - Tricholoma equestre
- rating: toxic
  reason: Kidney damage, reported or suspected.
  species:
    [
      Amanita ovoidea,
      Amanita proxima,
      Amanita solitaria,
      Cortinarius meinhardii,
      Cortinarius splendens
    ]
- rating: toxic
  reason: Ibotenic acid and muscimol.
  species: [Amanita gemmata, Amanita muscaria, Amanita pantherina, Amanita regalis]
- rating: toxic
  reason: Polyporic acid.
  species: [Hapalopilus nidulans, Hapalopilus rutilans]
- rating: toxic
  reason: Acromelic acid.
  species: [Paralepistopsis amoenolens]
- rating: toxic
  reason: Severe gastrointestinal poisoning.
  species: [Entoloma sinuatum, Gyroporus ammophilus, Tricholoma pardinum]
  genera: [Imperator, Omphalotus, Rubroboletus]
- rating: toxic
  reason: Close relatives of deadly species.
  genera: [Gyromitra, Paragyromitra, Paxillus]
- rating: toxic
  reason: Segregates of Inocybe, which the DGfM list rates poisonous as a whole.
  genera: [Mallocybe, Pseudosperma]
- rating: toxic
  reason: Rated poisonous as a whole genus by the DGfM list.
  genera:
    - Coprinellus
    - Coprinopsis
    - Galerina
    - Hebeloma
    - Inocybe
    - Inosperma
    - Psilocybe
    - Ramaria
    - Scleroderma
- rating: toxic
  reason: Gastrointestinal poisoning.
  species: [Agaricus bresadolanus, Tricholoma filamentosum, Tricholoma josserandii]
- rating: toxic
  reason: Rated edible by some lists, with recorded gastrointestinal poisonings.
  species: [Pholiota squarrosa]
- rating: toxic
  reason: Anthraquinone pigments (Cortinarius subgenus Dermocybe).
  species:
    - Cortinarius cinnamomeoluteus
    - Cortinarius croceus
    - Cortinarius malicorius
    - Cortinarius olivaceofuscus
    - Cortinarius purpureus
    - Cortinarius uliginosus
- rating: toxic
  reason: Gastrointestinal poisoning or suspected nephrotoxicity.
  species:
    - Cortinarius bolaris
    - Cortinarius limonius
    - Cortinarius traganus
    - Entoloma nidorosum
    - Entoloma sericeum
- rating: toxic
  reason: Gastrointestinal poisoning (Russulaceae), not rated as such by the tables.
  species:
    - Lactarius chrysorrheus
    - Lactarius pubescens
    - Lactarius scrobiculatus
    - Lactarius torminosus
    - Russula badia
    - Russula betularum
    - Russula foetens
    - Russula luteotacta
    - Russula olivacea
    - Russula queletii
    - Russula sardonia
    - Russula silvestris
- rating: toxic
  reason: Muscarine, established or reported (Clitocybe and its segregates).
  species:
    - Clitocybe phyllophila
    - Clitocybe quisquiliarum
    - Clitocybe rivulosa
    - Singerocybe phaeophthalma
- rating: toxic
  reason: Gastrointestinal poisoning (Chlorophyllum, Tricholoma), not rated as such by the tables.
  species:
    - Chlorophyllum rachodes
    - Tricholoma pessundatum
    - Tricholoma saponaceum
    - Tricholoma sciodes
    - Tricholoma ustale
    - Tricholoma virgatum
- rating: toxic
  reason: Gastrointestinal poisoning when raw or undercooked, and in some people when cooked.
  genera: [Armillaria, Desarmillaria]
- rating: toxic
  reason: Reported gastrointestinal poisoning; rated only suspect by the tables.
  species: [Hygrocybe punicea]
- rating: toxic
  reason: Monomethylhydrazine reported; no qualifying table rates it as poisonous.
  species: [Leotia lubrica]
