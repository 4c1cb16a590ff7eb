title: {fr: Foul eskandarani, en: Ful eskandarani}
aliases: [foul à l’alexandrine, فول إسكندراني]
summary:
  fr: Le foul d’Alexandrie, sauté avec tomate et piment et adouci de tahini, du matin au soir.
  en: Alexandria’s ful, fried with tomato and chilli and mellowed with tahini, eaten from morning to night.
type: breakfast
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
occasions: [suhoor]
keeps: 3
goes_with: [eg-betengan-mekhalel, eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Foul eskandarani, en: Ful eskandarani}, alternatives: [et-dabo]}
art: {vessel: enamel, plating: pool, sauce: beans brown, toppings: [tomato, chilli green, onion, lime]}
ingredients:
  - 2 tin tinned_fava_beans
  - 1 onion | haché | chopped
  - 3 clove garlic | hachées | chopped
  - 2 tomato | en dés | diced
  - 2 green_chilli optional | émincés | sliced
  - 2 tsp cumin
  - 2 tbsp tahini
  - 2 tbsp vegetable_oil
  - 1 lime
  - 4 pita for_starch | ou pain baladi | or baladi bread
steps:
  - fr: Faites revenir l’oignon, l’ail et les piments 4 min dans l’huile, puis la moitié des tomates 2 min.
    en: Fry the onion, garlic and chillies in the oil for 4 min, then half the tomatoes for 2 min.
  - fr: Versez les fèves avec un peu de leur jus et le cumin. Laissez bouillotter 7 min en les écrasant à moitié.
    en: Tip in the fava beans with a little of their liquid and the cumin. Let them bubble for 7 min, half crushing them.
  - fr: Hors du feu, marbrez de tahini et de jus de citron vert.
    en: Off the heat, marble with the tahini and lime juice.
  - fr: Couvrez du reste de tomate crue.
    en: Top with the remaining raw tomato.
  - fr: Servez avec le pain pita chaud.
    en: Serve with the warm pitta.
    for_starch: true
