title: {fr: Souma, en: Souma}
aliases: [pois de terre, suma]
summary:
  fr: Pois de terre bouillis, simplement huilés et pimentés, que les vendeuses servent dès le milieu de la matinée.
  en: Boiled Bambara beans, simply dressed with oil and chilli, which sellers dish out from mid-morning.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 12
  fr: Laissez les pois de terre gonfler toute la nuit dans beaucoup d’eau.
  en: Leave the Bambara beans to swell overnight in plenty of water.
art: {vessel: enamel, plating: pool, base: beans tan, toppings: [onion, chilli], finish: spice}
ingredients:
  - 400 g bambara_beans
  - 1.6 l water
  - 1 pinch potash
  - 3 tbsp vegetable_oil
  - 1 red_onion
  - 1 tsp chilli_powder optional
  - salt
steps:
  - fr: Égouttez les pois, couvrez-les de l’eau mesurée et faites-les bouillir fort 10 min.
    en: Drain the beans, cover with the measured water and boil hard for 10 min.
  - fr: Ajoutez la potasse et laissez mijoter 1 h 30 à demi couvert, jusqu’à ce que les pois soient tendres et presque à sec ; rajoutez de l’eau si elle manque avant. Salez.
    en: Add the potash and simmer half covered for 1 h 30, until the beans are tender and almost dry; top up the water if it runs out sooner. Season.
  - fr: Chauffez l’huile et versez-la sur l’oignon rouge haché pour le saisir.
    en: Heat the oil and pour it over the chopped red onion to scald it.
  - fr: Mélangez aux pois et poudrez de piment.
    en: Stir into the beans and dust with the chilli powder.
