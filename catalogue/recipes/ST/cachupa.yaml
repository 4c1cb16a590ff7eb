title: {fr: Cachupa des roças, en: Plantation cachupa}
aliases: [cachupa são-tomense]
summary:
  fr: Maïs, haricots et porc longuement mijotés, apportés dans les plantations par les travailleurs cap-verdiens.
  en: Maize, beans and pork simmered at length, brought to the plantations by Cape Verdean workers.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
frequency: sometimes
keeps: 3
freezes: true
same_as: cv-cachupa-rica
advance:
  hours: 10
  fr: Faites tremper ensemble le maïs concassé et les haricots rouges.
  en: Soak the samp and kidney beans together.
art: {vessel: clay, plating: pool, sauce: beans gold orange, toppings: [meat, sausage, cabbage]}
ingredients:
  - 350 g samp
  - 250 g kidney_beans
  - 500 g pork_ribs | en morceaux | in pieces
  - 120 g chorizo | en rondelles | sliced
  - 250 g kale | déchiré | torn
  - 2 onion | hachés | chopped
  - 4 clove garlic | écrasé | crushed
  - 2 tomato | hachées | chopped
  - 2 bay_leaf
  - 2 tbsp vegetable_oil
  - 2.5 l water
  - salt
steps:
  - fr: Égouttez le maïs et les haricots. Faites-les bouillir à gros bouillons 10 min dans l’eau avec le laurier, puis 50 min à feu doux.
    en: Drain the samp and beans. Hold them at a rolling boil for 10 min in the water with the bay leaves, then cook gently for 50 min.
  - fr: Pendant ce temps, dorez le porc 10 min dans l’huile et ajoutez les oignons, l’ail et les tomates pour 8 min.
    en: Meanwhile, brown the pork in the oil for 10 min and add the onions, garlic and tomatoes for 8 min.
  - fr: Videz la poêle dans la marmite et poursuivez 55 min, en gardant les grains juste couverts d’eau.
    en: Empty the pan into the pot and carry on for 55 min, keeping the grains just covered with water.
  - fr: Ajoutez le chorizo, le chou kale et du sel. Cuisez encore 20 min, jusqu’à ce que le bouillon soit velouté.
    en: Add the chorizo, kale and salt. Cook for 20 min more, until the broth is velvety.
