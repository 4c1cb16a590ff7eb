title: {fr: Boule et sauce de niébé, en: Chadian bean sauce with boule}
summary:
  fr: Niébé cuit en purée coulante avec des oignons frits, la sauce économique que l’on verse sur la boule de maïs.
  en: Black-eyed beans cooked to a runny purée with fried onions, the thrifty sauce poured over a maize ball.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
starch: {side: td-boule-de-mais, dish: {fr: Sauce de niébé, en: Chadian bean sauce}, alternatives: [td-boule-de-mil, td-boule-de-sorgho]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: beans tan, toppings: [onion caramel]}
ingredients:
  - 180 g black_eyed_peas
  - 2 onion | hachés | chopped
  - 2 tomato | concassées | chopped
  - 1 tbsp dried_okra | moulu | ground
  - 2 tbsp vegetable_oil
  - 1.1 l water
  - 290 g maize_flour for_starch
  - salt
steps:
  - fr: Cuisez le niébé dans l’eau, 10 min à gros bouillons puis 45 min à feu doux, jusqu’à ce qu’il s’écrase.
    en: Cook the black-eyed beans in the water, 10 min at a hard boil then 45 min over low heat, until they collapse.
  - fr: Pendant ce temps, faites roussir les oignons 10 min dans l’huile, puis faites-y fondre les tomates.
    en: Meanwhile, fry the onions in the oil for 10 min until brown, then cook down the tomatoes in them.
  - fr: Battez les haricots au fouet, ajoutez la friture, le gombo séché et du sel, et laissez frémir 15 min.
    en: Beat the beans with a whisk, add the fried mixture, dried okra and salt, and simmer for 15 min.
  - fr: Pendant ce temps, préparez une boule ferme avec la farine de maïs, remuée 15 min dans deux fois son volume d’eau bouillante, et nappez-la.
    en: Meanwhile, make a firm ball from the maize flour, stirred for 15 min in twice its volume of boiling water, and pour the sauce over.
    for_starch: true
