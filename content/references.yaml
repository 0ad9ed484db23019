dgfm-taxref: Deutsche Gesellschaft für Mykologie (DGfM), taxonomic reference list
dgfm-lists: Deutsche Gesellschaft für Mykologie (DGfM), lists of edible, inconsistently rated and poisonous fungi (2026-05-01)
fongibase: FongiBase, Gautier et al. 2022, Zenodo record 17158524 (CC BY 4.0)
gbif-france: GBIF.org, French occurrences
taxref-v18: TAXREF v18, Muséum national d’Histoire naturelle
wikidata: Wikidata, French names
svampeatlas: Danmarks Svampeatlas, Natural History Museum of Denmark
inaturalist: iNaturalist, common names
fungid: FungID, GBIF names
wikipedia-mycomorphbox: English Wikipedia, mushroom infoboxes, via DBpedia
uib-bolets: bolets.uib.es, Balearic Islands catalogue (CC BY-NC-SA 4.0)
