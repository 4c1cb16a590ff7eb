title: {fr: Buns nigérians, en: Nigerian buns}
summary:
  fr: Cousins rugueux et croustillants du puff-puff, sans temps de pousse, pour le creux de la matinée.
  en: Puff-puff’s craggy, crunchy cousins, with no rising time, for mid-morning hunger.
type: snack
meals: [breakfast]
servings: 6
minutes: 40
frequency: sometimes
keeps: 1
art: {vessel: basket, plating: pile, toppings: [fritter caramel]}
ingredients:
  - 320 g wheat_flour
  - 70 g sugar
  - 2 tsp baking_powder
  - 30 g butter | fondu | melted
  - 1 egg
  - 160 ml milk
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Battez l’œuf avec le lait, le sucre et le beurre.
    en: Beat the egg with the milk, sugar and butter.
  - fr: Ajoutez la farine et la levure chimique et tournez jusqu’à obtenir une pâte lourde, qui s’étire sans couler.
    en: Add the flour and baking powder and stir to a heavy batter that stretches but does not run.
  - fr: Poussez-en des boules irrégulières dans l’huile à 160 °C à l’aide d’une cuillère mouillée.
    en: Push rough balls of it off a wet spoon into the oil at 160 °C.
  - fr: Laissez-les 8 min par fournée, jusqu’à ce qu’elles se fendent et brunissent ; ouvrez la première pour vérifier le cœur.
    en: Leave them for 8 min per batch, until they crack and brown; break open the first to check the centre.
