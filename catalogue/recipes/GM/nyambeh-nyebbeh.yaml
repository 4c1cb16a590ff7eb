title: {fr: Nyambeh nyebbeh, en: Nyambeh nyebbeh}
aliases: [ñambi ñebbe]
summary:
  fr: Manioc et niébé sous des oignons frits au poivre, un dîner bon marché, ici sans le poisson frit qui l’accompagne souvent.
  en: Cassava and black-eyed beans under peppery fried onions, a cheap dinner, here without the fried fish that often goes with it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers, sauce: beans caramel, toppings: [onion caramel, chilli]}
ingredients:
  - 200 g black_eyed_peas
  - 650 g cassava
  - 3 tbsp vegetable_oil
  - 3 onion | émincés | sliced
  - 1 red_chilli optional | haché | chopped
  - 1 vegetable_stock_cube
  - 0.5 tsp black_pepper
steps:
  - fr: Tenez le niébé 10 min à forte ébullition, puis 35 min à petit feu, jusqu’à ce qu’il cède sous le doigt.
    en: Hold the beans at a hard boil for 10 min, then on a low flame for 35 min, until they give under a finger.
  - fr: Pendant ce temps, pelez le manioc, retirez son cœur ligneux et faites-le bouillir à part 28 min, en morceaux. Égouttez.
    en: Meanwhile, peel the cassava, remove its woody core and boil it separately in chunks for 28 min. Drain.
  - fr: Faites brunir les oignons 10 min dans l’huile, puis ajoutez le piment, le cube de bouillon, le poivre et un peu d’eau des haricots.
    en: Brown the onions in the oil for 10 min, then add the chilli, stock cube, pepper and a little of the bean water.
  - fr: Tournez-y le niébé égoutté 3 min et versez sur le manioc.
    en: Toss the drained beans in this for 3 min and pour over the cassava.
