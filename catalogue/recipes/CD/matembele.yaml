title: {fr: Matembele, en: Congolese matembele}
aliases: [matembele bangi, feuilles de patate douce]
summary:
  fr: Feuilles de patate douce sautées à l’huile rouge, dans leur version sans poisson, un repas économique avec la chikwangue.
  en: Sweet potato leaves fried in red oil, in the version without fish, a thrifty meal with chikwangue.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Matembele, en: Congolese matembele}, alternatives: [cd-fufu-mais-manioc, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: sticks, sauce: leafy dark_green orange, toppings: [tomato]}
ingredients:
  - 700 g sweet_potato_leaves
  - 2 tomato
  - 1 onion
  - 3 clove garlic
  - 1 pinch nutmeg
  - 3 tbsp palm_oil
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Effeuillez les tiges, lavez les feuilles de patate douce à grande eau et coupez-les grossièrement.
    en: Strip the sweet potato leaves from their stems, wash in plenty of water and cut roughly.
  - fr: Faites blondir l’oignon et l’ail 3 min dans l’huile de palme, puis écrasez-y les tomates pendant 4 min.
    en: Lightly brown the onion and garlic in the palm oil for 3 min, then crush in the tomatoes for 4 min.
  - fr: Entassez les feuilles par-dessus, ajoutez la muscade et du sel, et retournez-les 8 min à découvert, jusqu’à ce qu’elles soient soyeuses.
    en: Heap the leaves on top, add the nutmeg and salt, and turn them uncovered for 8 min, until silky.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les matembele et leur jus.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the matembele and its juices.
    for_starch: true
