title: {fr: Custard du matin, en: Breakfast custard}
summary:
  fr: Bouillie jaune préparée à l’eau comme l’ogi, qui le remplace sur bien des tables de la ville.
  en: A yellow porridge made with water like ogi, which it replaces on many city breakfast tables.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [ng-akara, ng-moi-moi]
art: {vessel: bowl, plating: pool, base: porridge gold, finish: sugar}
ingredients:
  - 130 g custard_powder
  - 1.2 l water
  - 4 tbsp sugar
  - 70 g milk_powder
steps:
  - fr: Dans une casserole, mouillez la poudre à crème d’un sixième de l’eau, froide, et lissez-la à la cuillère.
    en: In a saucepan, wet the custard powder with a sixth of the water, cold, and smooth it with a spoon.
  - fr: Ajoutez d’un trait le reste de l’eau, bouillante, sans cesser de tourner.
    en: Add the rest of the water, boiling, in one go, stirring all the time.
  - fr: Laissez frémir 2 min à feu doux, puis servez avec le sucre et le lait en poudre, que chacun mêle à son bol.
    en: Simmer over low heat for 2 min, then serve with the sugar and milk powder for everyone to stir in.
