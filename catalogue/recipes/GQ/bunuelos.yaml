title: {fr: Buñuelos, en: Buñuelos}
summary:
  fr: Des beignets de pâte levée, frits devant les maisons tôt le matin et vendus à la pièce.
  en: Yeast fritters, fried outside people’s doors early in the morning and sold by the piece.
type: snack
meals: [breakfast]
servings: 4
minutes: 100
frequency: everyday
keeps: 1
same_as: ci-gbofloto
art: {vessel: basket, plating: pile, toppings: [fritter gold]}
ingredients:
  - 260 g wheat_flour
  - 50 g sugar
  - 1 tsp dried_yeast
  - 220 ml water | tiède | lukewarm
  - 0.25 tsp salt
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Dissolvez le sucre, la levure et le sel dans l’eau, ajoutez la farine et battez jusqu’à obtenir une pâte molle et sans grumeaux.
    en: Dissolve the sugar, yeast and salt in the water, add the flour and beat to a soft batter with no lumps.
  - fr: "Couvrez et oubliez-la 1 h 10 dans un coin chaud : elle doit doubler."
    en: Cover and leave it in a warm corner for 1 h 10; it should double.
  - fr: Chauffez l’huile à 170 °C et poussez-y la pâte avec une cuillère mouillée. Laissez frire 6 min par fournée, en retournant les buñuelos, puis égouttez.
    en: Heat the oil to 170 °C and push in the batter from a wet spoon. Fry for 6 min per batch, turning the buñuelos, then drain.
