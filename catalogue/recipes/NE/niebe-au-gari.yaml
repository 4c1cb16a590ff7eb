title: {fr: Niébé au gari, en: Black-eyed beans with gari}
aliases: [doungouri, wake da gari]
summary:
  fr: Des haricots fondants saupoudrés de semoule de manioc, qui boit leur jus, un repas de rue et de fin de mois.
  en: Soft beans sprinkled with gari, which soaks up their juices, a meal for the street or the end of the month.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: crown, base: beans tan, toppings: [onion caramel], finish: spice}
ingredients:
  - 320 g black_eyed_peas
  - 1.5 l water
  - 1 pinch potash | natron | natron
  - 2 onion | émincés | sliced
  - 4 tbsp peanut_oil
  - 120 g gari
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Triez le niébé et faites-le bouillir fort 10 min dans l’eau, avec la potasse.
    en: Pick over the black-eyed beans and boil them hard in the water with the potash for 10 min.
  - fr: Couvrez, baissez le feu et poursuivez 45 min, jusqu’à ce que les grains s’écrasent et baignent dans un jus épais. Salez.
    en: Cover, lower the heat and carry on for 45 min, until they crush easily and sit in a thick liquor. Add salt.
  - fr: Pendant ce temps, laissez les oignons dorer 12 min dans l’huile.
    en: Meanwhile, let the onions turn golden in the oil for 12 min.
  - fr: Servez le niébé avec son jus, couvrez-le de gari et versez dessus les oignons et l’huile chaude. Chacun mélange et ajoute son piment.
    en: Dish up the beans with their liquor, cover with the gari and pour on the onions and hot oil. Everyone mixes their own and adds chilli.
