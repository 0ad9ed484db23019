id: meripilus-giganteus
edition: lite
sciName: Meripilus giganteus
authority: "(Pers.) P. Karst."
family: Meripilaceae
order: Polyporales
synonyms: [Grifola gigantea]
commonNames:
  en: [Giant Polypore]
  fr: [Polypore géant, Polypore à feuilles d’acanthe]
  it: []
  de: [Riesenporling]
  es: []
references: [dgfm-lists, dgfm-taxref, fongibase, inaturalist, svampeatlas, taxref-v18, wikipedia-mycomorphbox]
franceRecordCount: 748
fruitingMonths: [7, 8, 9, 10, 11]
edibility: inedible
edibilityNote:
  en: Some lists accept very young fans once cooked, but the flesh soon becomes stringy and sour, blackens, and upsets some stomachs.
  fr: Certaines listes admettent les très jeunes chapeaux une fois cuits, mais la chair devient vite filandreuse et aigre, noircit et se digère parfois mal.
description:
  en: >-
    A massive rosette, 30 to 80 cm across and sometimes more, of broad overlapping fans that rise from a short common base.
    Each fan is 10 to 30 cm wide, ochre to chestnut brown, finely felted, with concentric zones and a paler wavy edge. The very fine
    pores are white to cream and slowly turn brown, then black, where they are pressed. The whitish flesh tears into fibres,
    toughens with age and also darkens. The smell is mushroomy, later sour. It grows at the foot of beeches, less often oaks
    and other broadleaved trees, or from their buried roots, from summer to autumn.
  fr: >-
    Touffe massive de 30 à 80 cm, parfois davantage, faite de larges éventails imbriqués naissant d’une courte base commune.
    Chaque chapeau, large de 10 à 30 cm, est ocre à brun châtain, finement feutré, zoné, à marge ondulée plus pâle. Les pores,
    très fins, blancs à crème, brunissent puis noircissent lentement à la pression. La chair blanchâtre, fibreuse, devient coriace
    avec l’âge et fonce elle aussi. L’odeur est fongique, puis aigre. Il pousse au pied des hêtres, moins souvent des chênes
    et d’autres feuillus, ou sur leurs racines enterrées, de l’été à l’automne.
summary:
  en: ["Huge rosette of broad, zoned brown fans", "Cream pores that blacken when pressed", "At the foot of beeches"]
  fr: ["Énorme touffe de larges éventails bruns et zonés", "Pores crème noircissant à la pression", "Au pied des hêtres"]
traits:
  hymenophore: [pores]
  cap-color: [light-brown, dark-brown, yellow]
  pore-color: [white, gray, brown]
  pore-bruising: [brown]
  host-tree: [beech, oak, chestnut, other-broadleaf, poplar, spruce]
  flesh-color-change: [gray-black, none, pink-red]
  flesh-color: [white]
  pore-size: [fine]
  cap-surface: [dry, zoned, scaly, fibrous]
  cap-diameter: [over-12, 6-to-12]
  stipe-position: [lateral-or-absent]
  substrate: [wood, soil]
  clustering: [tufted]
  flesh-texture: [fleshy, leathery]
  woodland-type: [broadleaf, conifer]
  cap-bruising: [blue-black, none]
  region: [lowland, mountain-or-north, mediterranean]
  cap-shade: [deep, pale]
morphology:
  form: rosette
  shape: fans
  width: 55
  lobeWidth: 21
  colors: ['#6f4a2a', '#a4733c', '#7a4e2a', '#c9a262']
  marginColor: '#e4d2a4'
  zones: 0.95
  waviness: 0.7
  surface: fibrous
  hymenophore: { kind: pores, color: '#ebe0c4', poreSize: 0.035, bruiseColor: '#3a2f28' }
  flesh: { color: '#eee6d2', changeColor: '#77695c' }
