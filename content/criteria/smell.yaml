id: smell
edition: full
order: 31
difficulty: hard
appliesWhen:
  hymenophore: [gills]
label:
  en: Smell
  fr: Odeur
question:
  en: What does it smell of?
  fr: Quelle est son odeur ?
instruction:
  en: Rub the gills, then sniff.
  fr: Froissez les lames, puis sentez.
checkLabel:
  en: Smell it
  fr: Le sentir
helpText:
  en: >-
    Crush a bit of the gills or cut the flesh, and sniff straight away. Try the base of the stem
    too. Trust your first impression, since the nose tires quickly.


    Cold hides smells, so warm the mushroom in your cupped hands. Old mushrooms all smell bad: use a
    fresh one. A pleasant smell says nothing about whether a mushroom is poisonous. Never put any of
    it in your mouth.
  fr: >-
    Froissez un peu les lames ou coupez la chair, et sentez aussitôt. Essayez aussi la base du pied.
    Fiez-vous à votre première impression, car le nez se fatigue vite.


    Le froid masque les odeurs : réchauffez le champignon dans vos mains. Tous les vieux champignons
    sentent mauvais : prenez-en un frais. Une odeur agréable ne dit rien de la toxicité. N’en portez
    jamais à la bouche.
answers:
  - id: mild
    label:
      en: Nothing special
      fr: Rien de particulier
    hint:
      en: Faint, or just mushroomy
      fr: Faible ou de champignon
    helpText:
      en: Little smell, or that of a shop-bought mushroom.
      fr: Peu d’odeur, ou celle d’un champignon de Paris.
  - id: aniseed
    label:
      en: Aniseed or almond
      fr: Anis ou amande
    hint:
      en: Like pastis or marzipan
      fr: Comme le pastis ou la frangipane
    helpText:
      en: A sweet scent of aniseed or bitter almond.
      fr: Un parfum doux d’anis ou d’amande amère.
  - id: mealy
    label:
      en: Fresh flour
      fr: Farine fraîche
    hint:
      en: Dough or cucumber
      fr: Pâte crue ou concombre
    helpText:
      en: Like damp flour or cucumber peel, strongest in cut flesh.
      fr: Comme de la farine mouillée ou une épluchure de concombre, surtout à la coupe.
  - id: radish
    label:
      en: Radish
      fr: Radis
    hint:
      en: Or raw potato
      fr: Ou pomme de terre crue
    helpText:
      en: Like a freshly cut radish, turnip or potato.
      fr: Comme un radis, un navet ou une pomme de terre que l’on vient de couper.
  - id: fruity
    label:
      en: Fruity or sweet
      fr: Fruitée ou sucrée
    hint:
      en: Apple, pear or honey
      fr: Pomme, poire ou miel
    helpText:
      en: Like ripe or stewed fruit, flowers or honey.
      fr: Comme des fruits mûrs, de la compote, des fleurs ou du miel.
  - id: garlic
    label:
      en: Garlic
      fr: Ail
    hint:
      en: It lingers on the fingers
      fr: Elle reste sur les doigts
    helpText:
      en: A clear smell of garlic or onion.
      fr: Une nette odeur d’ail ou d’oignon.
  - id: fishy
    label:
      en: Fishy
      fr: Poisson
    hint:
      en: Herring or shellfish
      fr: Hareng ou crustacés
    helpText:
      en: Like fish or cooked crab, often stronger with age and at the stem base.
      fr: Comme du poisson ou du crabe cuit, souvent plus fort avec l’âge et à la base du pied.
  - id: spicy
    label:
      en: Spicy or aromatic
      fr: Épicée ou aromatique
    hint:
      en: Curry, coconut, geranium
      fr: Curry, coco, géranium
    helpText:
      en: Like curry, stock cubes, coconut or crushed geranium leaves.
      fr: Comme le curry, le bouillon cube, la noix de coco ou une feuille de géranium froissée.
  - id: chemical
    label:
      en: Chemical
      fr: Chimique
    hint:
      en: Ink, gas, bleach or soap
      fr: Encre, gaz, Javel ou savon
    helpText:
      en: A smell that belongs in a laundry, a hospital or a garage.
      fr: Une odeur de buanderie, d’hôpital ou de garage.
  - id: foul
    label:
      en: Unpleasant
      fr: Désagréable
    hint:
      en: Rancid, musty or earthy
      fr: Rance, spermatique, terreuse
    helpText:
      en: Rancid, sickly or like a damp cellar, even in a fresh mushroom.
      fr: Rance, écœurante ou de cave humide, même chez un exemplaire frais.
