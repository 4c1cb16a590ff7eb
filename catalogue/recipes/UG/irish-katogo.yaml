title: {fr: Katogo de pommes de terre, en: Irish potato katogo}
aliases: [irish katogo, emondi]
summary:
  fr: Pommes de terre et petits pois à la tomate et au ghee, le katogo des hautes terres de Kabale.
  en: Potatoes and peas with tomato and ghee, the katogo of the Kabale highlands.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: chunky orange, toppings: [potato, peas, avocado]}
ingredients:
  - 1.1 kg potato | petites | small
  - 2 tbsp ghee
  - 1 onion | haché | chopped
  - 3 tomato | râpées | grated
  - 1 tsp curry_powder
  - 250 g peas
  - 450 ml water
  - 1 avocado optional
  - salt
steps:
  - fr: Pelez les pommes de terre en les laissant entières et roulez-les 5 min dans le ghee chaud avec l’oignon.
    en: Peel the potatoes, leaving them whole, and roll them in the hot ghee with the onion for 5 min.
  - fr: Ajoutez les tomates, le curry et du sel, et attendez 4 min que la sauce accroche.
    en: Add the tomatoes, curry powder and salt, and wait 4 min for the sauce to cling.
  - fr: Versez l’eau et les petits pois, fermez et cuisez 22 min à feu moyen, jusqu’à ce qu’une fourchette fende les pommes de terre.
    en: Pour in the water and peas, close the pot and cook for 22 min over medium heat, until a fork splits the potatoes.
  - fr: Secouez la marmite pour lier le jus et servez avec l’avocat en tranches.
    en: Shake the pot to thicken the juices and serve with the sliced avocado.
