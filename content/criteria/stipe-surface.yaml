id: stipe-surface
edition: full
order: 30
difficulty: hard
appliesWhen:
  hymenophore: [gills]
  stipe-position: [central]
label:
  en: Stem texture
  fr: Aspect du pied
question:
  en: What is the surface of the stem like?
  fr: Quel est l’aspect du pied ?
instruction:
  en: Look below the ring, if there is one.
  fr: Regardez sous l’anneau, s’il y en a un.
checkLabel:
  en: Check the stem texture
  fr: Regarder l’aspect du pied
helpText:
  en: >-
    Hold the mushroom by its cap and turn the stem in the light. Look mainly at the lower two
    thirds, below any ring.


    Fingers quickly wipe away flakes and bands, so use a stem that you have not handled. Ignore soil
    and the fluff at the very base.
  fr: >-
    Tenez le champignon par le chapeau et tournez le pied dans la lumière. Regardez surtout les deux
    tiers inférieurs, sous l’anneau éventuel.


    Les doigts effacent vite flocons et bracelets : prenez un pied que vous n’avez pas manipulé.
    Ignorez la terre et le duvet de l’extrême base.
answers:
  - id: smooth
    label:
      en: Smooth
      fr: Lisse
    hint:
      en: Or silky, or powdery
      fr: Ou soyeux, poudré
    helpText:
      en: Bare, finely powdered or streaked with lengthwise fibres.
      fr: Nu, finement poudré ou parcouru de fibres en long.
    exampleSpeciesId: russula-ochroleuca
  - id: scaly
    label:
      en: Scaly or woolly
      fr: Écailleux ou laineux
    hint:
      en: Flakes, tufts or dots
      fr: Flocons, mèches ou points
    helpText:
      en: Small scales, woolly flakes or raised dots stand out from the surface.
      fr: De petites écailles, des flocons laineux ou des points ressortent sur la surface.
    exampleSpeciesId: pholiota-squarrosa
  - id: banded
    label:
      en: Banded
      fr: Chiné ou guirlandé
    hint:
      en: Snakeskin or belts
      fr: Peau de serpent ou bracelets
    helpText:
      en: Zigzags or several belts run across the stem.
      fr: Des zigzags ou plusieurs bracelets barrent le pied.
    exampleSpeciesId: macrolepiota-procera
  - id: velvety
    label:
      en: Velvety
      fr: Velouté
    hint:
      en: Like peach skin
      fr: Comme une peau de pêche
    helpText:
      en: A dense coat of very short hairs, often dark.
      fr: Un revêtement dense de poils très courts, souvent sombre.
    exampleSpeciesId: flammulina-velutipes
  - id: pitted
    label:
      en: Pitted
      fr: À fossettes
    hint:
      en: Small, shallow dents
      fr: De petits creux ovales
    helpText:
      en: Shallow, rounded spots, often darker or shinier than the stem.
      fr: De petites cuvettes arrondies, souvent plus foncées ou plus luisantes que le pied.
    exampleSpeciesId: lactarius-deliciosus
