title: {fr: Obuugi, en: Obuugi}
aliases: [buugi]
summary:
  fr: Bouillie fluide de maïs au lait, servie en gobelet à la récréation du matin.
  en: Runny maize porridge with milk, served in a mug at morning break.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ug-kabalagala]
art: {vessel: cup, plating: pool, base: porridge white}
ingredients:
  - 140 g maize_flour
  - 900 ml water
  - 10 g ginger | écrasé | bruised
  - 500 ml milk
  - 3 tbsp sugar
steps:
  - fr: Faites chauffer les deux tiers de l’eau avec le gingembre et délayez la farine de maïs dans le dernier tiers.
    en: Heat two thirds of the water with the ginger and mix the maize flour into the last third.
  - fr: Réunissez-les à l’ébullition et remuez 12 min à feu modéré.
    en: Combine them at the boil and stir over moderate heat for 12 min.
  - fr: Ajoutez le lait et le sucre, laissez remonter 3 min et repêchez le gingembre.
    en: Add the milk and sugar, let it come back up for 3 min and fish out the ginger.
