title: {fr: Bananes aux haricots, en: Bananas and beans}
aliases: [ibitoke n’ibiharage]
summary:
  fr: Bananes à cuire et haricots rouges mijotés à l’huile de palme, le déjeuner des collines burundaises.
  en: Cooking bananas and red beans simmered with palm oil, lunch in the Burundian hills.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
art: {vessel: clay, plating: pool, sauce: beans rust orange, toppings: [plantain yellow]}
ingredients:
  - 8 green_banana
  - 2 tin tinned_kidney_beans
  - 1 onion
  - 0.5 tsp chilli_powder optional
  - 3 tbsp palm_oil
  - 550 ml water
  - salt
steps:
  - fr: Pelez les bananes vertes et coupez-les en grosses rondelles.
    en: Peel the green bananas and cut them into thick coins.
  - fr: Retournez-les 4 min dans l’huile de palme avec l’oignon haché, pour qu’elles jaunissent.
    en: Turn them in the palm oil for 4 min with the chopped onion, so that they go yellow.
  - fr: Ajoutez les haricots rincés, le piment, l’eau et du sel.
    en: Add the rinsed beans, chilli, water and salt.
  - fr: Laissez réduire 25 min à feu moyen, jusqu’à ce que les bananes soient moelleuses et le jus presque absorbé.
    en: Reduce for 25 min over medium heat, until the bananas are soft and the liquid nearly gone.
