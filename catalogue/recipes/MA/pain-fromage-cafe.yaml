title: {fr: Pain au fromage et café au lait, en: Bread and cheese with milky coffee}
aliases: [khobz ou fromage, خبز بالفرماج وقهوة بالحليب]
summary:
  fr: Un quart de pain tartiné de fromage fondu et de confiture, vite avalé les matins d’école.
  en: A wedge of bread spread with processed cheese and jam, quickly eaten on school mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: plate, plating: beside, base: loaf, sauce: smooth orange, toppings: [cheese]}
ingredients:
  - 320 g round_bread
  - 6 processed_cheese
  - 3 tbsp apricot_jam optional
  - 700 ml milk
  - 4 tsp instant_coffee
  - 4 tsp sugar optional
steps:
  - fr: Mettez le lait 5 min sur feu moyen, jusqu’à ce qu’il fume.
    en: Set the milk over medium heat for 5 min, until it steams.
  - fr: Pendant ce temps, coupez le pain en quartiers et fendez-les. Écrasez le fromage fondu sur une face et couvrez l’autre de confiture.
    en: Meanwhile, quarter the bread and slit each piece. Squash the processed cheese onto one side and cover the other with jam.
  - fr: Répartissez le sucre dans des verres, et le café soluble dans ceux des adultes. Versez le lait de haut pour le faire mousser.
    en: Share the sugar among glasses, and the instant coffee among the adults’. Pour the milk from a height so that it froths.
