title: {fr: Voandzou au gari, en: Bambara beans with gari}
summary:
  fr: Des pois de terre longuement bouillis, arrosés de friture de tomate et saupoudrés de gari.
  en: Bambara beans boiled at length, topped with fried tomato and dusted with gari.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: sometimes
keeps: 3
freezes: true
advance:
  hours: 10
  fr: La veille, laissez tremper les pois de terre dans une bassine d’eau.
  en: The day before, leave the Bambara beans to soak in a basin of water.
art: {vessel: enamel, plating: pool, base: beans tan, toppings: [onion]}
ingredients:
  - 350 g bambara_beans
  - 100 g gari
  - 4 tomato | écrasées | crushed
  - 2 onion | émincés | sliced
  - 0.5 tsp chilli_powder optional
  - 4 tbsp peanut_oil
  - salt
steps:
  - fr: Égouttez les pois de terre, couvrez-les largement d’eau fraîche et faites-les bouillir 1 h 30, en complétant l’eau, jusqu’à ce qu’ils soient farineux. Salez vers la fin.
    en: Drain the Bambara beans, cover well with fresh water and boil for 1 h 30, topping up, until floury. Add salt near the end.
  - fr: Pendant ce temps, laissez frire les oignons, les tomates et le piment 18 min dans l’huile, jusqu’à ce qu’elle se sépare.
    en: Meanwhile, let the onions, tomatoes and chilli powder fry in the oil for 18 min, until it separates.
  - fr: Servez les pois avec un fond de leur jus, une cuillerée de friture et le gari par-dessus.
    en: Serve the beans in a little of their liquid, with a spoonful of the fried tomato and the gari on top.
