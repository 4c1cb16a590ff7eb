title: {fr: Ojja aux crevettes, en: Prawn ojja}
aliases: [ojja bel crevettes, ojja fruits de mer, عجة بالكروفات]
summary:
  fr: Crevettes et œufs à peine brouillés dans une sauce au cumin, le dîner des terrasses de La Goulette.
  en: Prawns and barely scrambled eggs in a cumin sauce, supper on the terraces of La Goulette.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
starch: {side: dz-baguette, dish: {fr: Ojja aux crevettes, en: Prawn ojja}, alternatives: [ma-pain-rond]}
art: {vessel: clay, plating: pool, sauce: chunky red, toppings: [prawn, poached_egg], finish: herbs}
ingredients:
  - 500 g prawns
  - 4 egg
  - 1 tin tinned_tomatoes
  - 2 green_chilli optional | en rondelles | sliced
  - 4 clove garlic | pilé | pounded
  - 1 tsp harissa optional
  - 1.5 tsp cumin
  - 3 tbsp olive_oil
  - 320 g baguette for_starch
  - salt
steps:
  - fr: Écrasez les tomates dans l’huile chaude avec la harissa, les piments et du sel, et laissez épaissir 12 min.
    en: Crush the tomatoes into the hot oil with the harissa, chillies and salt, and thicken for 12 min.
  - fr: Pendant ce temps, décortiquez les crevettes et roulez-les dans l’ail et le cumin.
    en: Meanwhile, shell the prawns and roll them in the garlic and cumin.
  - fr: Cuisez-les 2 min dans la sauce, ajoutez les œufs et remuez doucement 3 min, jusqu’à ce qu’ils prennent en gros rubans.
    en: Cook them in the sauce for 2 min, add the eggs and stir gently for 3 min, until set in thick ribbons.
  - fr: Mangez sans attendre, avec la baguette.
    en: Eat without delay, with the baguette.
    for_starch: true
