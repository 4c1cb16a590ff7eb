title: {fr: Riz sauté camerounais, en: Cameroonian jollof rice}
aliases: [riz sauté à la viande]
summary:
  fr: Riz revenu avec du bœuf, des carottes et des haricots verts, parfumé aux condiments verts, pour le samedi midi.
  en: Rice fried with beef, carrots and green beans and scented with green seasoning, for Saturday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 1
freezes: true
goes_with: [cm-plantains-frits, cm-sauce-piment]
art: {vessel: plate, plating: crown, base: rice orange, toppings: [meat, carrot, green_beans]}
ingredients:
  - 320 g parboiled_rice
  - 350 g beef | en petits dés | finely diced
  - 2 carrot
  - 150 g green_beans
  - 3 tomato
  - 1 leek
  - 2 sprig celery
  - 3 clove garlic
  - 3 tbsp vegetable_oil
  - 1 stock_cube
  - 900 ml water
  - salt
steps:
  - fr: Attendrissez le bœuf 35 min à couvert dans l’eau avec le cube. Égouttez-le en gardant le bouillon.
    en: Simmer the beef, covered, for 35 min in the water with the stock cube. Drain it, keeping the broth.
  - fr: Faites-le rissoler 5 min dans l’huile, puis ajoutez les tomates, le poireau, le céleri et l’ail mixés. Laissez réduire 8 min.
    en: Fry it in the oil for 5 min, then add the blended tomatoes, leek, celery and garlic. Reduce for 8 min.
  - fr: Versez le riz lavé et faites-le sauter 3 min, jusqu’à ce qu’il accroche légèrement.
    en: Tip in the washed rice and fry for 3 min, until it just begins to catch.
  - fr: Mouillez avec le bouillon, salez, couvrez et cuisez 12 min à feu doux.
    en: Add the broth, season, cover and cook for 12 min over low heat.
  - fr: Étalez dessus les carottes en dés et les haricots verts émincés, couvrez encore 10 min, puis mélangez à la fourchette.
    en: Spread the diced carrots and sliced green beans on top, cover for another 10 min, then fork through.
