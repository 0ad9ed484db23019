# Species that may be rated edible although a reference list warns about them, because they are
# traditionally eaten well cooked. An edible species listed here must be marked isToxicRaw.
- id: amanita-rubescens
  reason: Its haemolytic toxin is destroyed by thorough cooking.
- id: morchella-conica
  reason: A traditional edible morel; poisonous raw or undercooked.
- id: morchella-deliciosa
  reason: A traditional edible morel; poisonous raw or undercooked.
- id: morchella-elata
  reason: A traditional edible morel; poisonous raw or undercooked.
- id: morchella-esculenta
  reason: A traditional edible morel; poisonous raw or undercooked.
- id: morchella-semilibera
  reason: Traditionally eaten like the other morels; poisonous raw or undercooked.
- id: morchella-vulgaris
  reason: A traditional edible morel; poisonous raw or undercooked.
- id: suillellus-luridus
  reason: Traditionally eaten well cooked; causes gastrointestinal upset raw or undercooked.
