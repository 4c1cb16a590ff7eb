title: {fr: Œufs au khlii, en: Eggs with khlii}
aliases: [bid bel khlii, khlea and eggs, بيض بالخليع]
summary:
  fr: Œufs cuits dans la graisse de la viande confite, le petit-déjeuner du dimanche dans les cafés de Fès.
  en: Eggs cooked in the fat of preserved beef, Sunday breakfast in the cafés of Fez.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 12
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Œufs au khlii, en: Eggs with khlii}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, base: omelette cream, toppings: [poached_egg, meat dark_brown], finish: spice}
ingredients:
  - 140 g khlii
  - 6 egg
  - 1 tsp cumin
  - 320 g round_bread for_starch
steps:
  - fr: Effilochez le khlii et chauffez-le 3 min à feu doux, juste pour fondre sa graisse sans le durcir.
    en: Shred the khlii and warm it over low heat for 3 min, just to melt its fat without toughening it.
  - fr: Cassez les œufs par-dessus, couvrez et laissez 4 min, jusqu’à ce que les blancs soient opaques.
    en: Break the eggs over it, cover and leave for 4 min, until the whites are opaque.
  - fr: Saupoudrez de cumin.
    en: Sprinkle with the cumin.
  - fr: Apportez le plat à table avec le pain chaud.
    en: Bring the dish to the table with the warm bread.
    for_starch: true
