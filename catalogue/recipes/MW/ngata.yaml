title: {fr: Maïs et haricots bouillis, en: Boiled maize and beans}
aliases: [ngata]
summary:
  fr: Maïs décortiqué, haricots et arachides cuits ensemble, le repas que l’on emporte aux champs sans faire de nsima.
  en: Hulled maize, beans and peanuts cooked together, a meal to take to the fields with no nsima to make.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 10
  fr: Mettez le maïs concassé et les haricots rouges dans la même bassine d’eau pour la nuit.
  en: Put the samp and kidney beans in the same basin of water for the night.
art: {vessel: pot, plating: pool, base: beans tan, toppings: [corn, peanut]}
ingredients:
  - 260 g samp
  - 180 g kidney_beans
  - 2 l water
  - 70 g raw_peanuts
  - salt
steps:
  - fr: Égouttez le maïs et les haricots, ajoutez l’eau et faites bouillir à feu vif 10 min.
    en: Drain the samp and beans, add the water and boil on high heat for 10 min.
  - fr: Laissez ensuite mijoter 1 h 15, à demi couvert, en ajoutant de l’eau chaude si le dessus sèche.
    en: Then simmer for 1 h 15, half covered, adding hot water if the top dries.
  - fr: Ajoutez les arachides et du sel et cuisez encore 40 min, jusqu’à ce que tous les grains soient tendres et le jus absorbé.
    en: Add the peanuts and salt and cook for another 40 min, until all the grains are tender and the liquid is absorbed.
