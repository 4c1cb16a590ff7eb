title: {fr: Bogobe jwa lerotse, en: Bogobe jwa lerotse}
aliases: [thopi]
summary:
  fr: Sorgho cuit dans une purée de melon à cuire, ici remplacé par du potiron, et adouci de lait caillé.
  en: Sorghum cooked in a purée of cooking melon, here replaced by pumpkin, and softened with soured milk.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge orange, toppings: [butter white]}
ingredients:
  - 800 g pumpkin | ou melon lerotse | or lerotse melon
  - 1.1 l water
  - 280 g sorghum_flour
  - 350 ml soured_milk
steps:
  - fr: Faites bouillir le potiron pelé et émincé dans l’eau 20 min, puis fouettez jusqu’à ce qu’il s’y dissolve.
    en: Boil the peeled, sliced pumpkin in the water for 20 min, then whisk until it dissolves.
  - fr: Ajoutez la farine de sorgho en pluie sans cesser de fouetter.
    en: Sprinkle in the sorghum flour, whisking all the while.
  - fr: Laissez cuire à couvert 25 min à feu doux, en remuant quelques fois, puis incorporez le lait caillé hors du feu.
    en: Cover over low heat for 25 min, stirring a few times, then fold in the soured milk off the heat.
