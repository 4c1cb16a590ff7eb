title: {fr: Bananes vertes sur haricots, en: Green bananas on beans}
aliases: [igitoki n’ibishyimbo, ibitoki]
summary:
  fr: Bananes entières cuites à la vapeur des haricots, puis arrosées d’oignon frit, le quotidien de la province de l’Est.
  en: Whole bananas cooked in the steam of the beans, then doused with fried onion, daily fare in the Eastern Province.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
same_as: bi-bananes-haricots
advance:
  hours: 8
  fr: Lavez les haricots rouges et laissez-les tremper jusqu’au matin.
  en: Wash the kidney beans and leave them soaking until morning.
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [whole_plantain yellow, onion]}
ingredients:
  - 240 g kidney_beans
  - 10 green_banana
  - 3 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Dans une eau neuve, faites bouillir les haricots 10 min à plein feu, puis laissez-les frémir 50 min.
    en: In new water, boil the beans on full heat for 10 min, then let them simmer for 50 min.
  - fr: Ne gardez de l’eau qu’à leur niveau, salez et couchez dessus les bananes vertes pelées. Fermez et cuisez 28 min.
    en: Leave only enough water to reach their level, add salt and lay the peeled green bananas on top. Close the pot and cook for 28 min.
  - fr: Pendant ce temps, faites roussir les oignons 8 min dans l’huile, puis fondre les tomates 5 min.
    en: Meanwhile, fry the onions russet in the oil for 8 min, then melt in the tomatoes for 5 min.
  - fr: Versez cette friture dans la marmite et faites-la sauter pour mélanger sans briser les bananes.
    en: Pour this into the pot and give it a toss, to mix without breaking the bananas.
