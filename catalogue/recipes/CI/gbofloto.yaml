title: {fr: Gbofloto, en: Gbofloto}
aliases: [bofloto, gboflotos]
summary:
  fr: Beignets ronds et aérés à la vanille, que l’on achète aux carrefours avec la bouillie.
  en: Round, airy vanilla doughnuts, bought at crossroads along with the morning porridge.
type: snack
meals: [breakfast]
servings: 6
minutes: 130
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [ci-baca-de-mil]
art: {vessel: basket, plating: pile, toppings: [fritter caramel], finish: sugar}
ingredients:
  - 350 g wheat_flour
  - 80 g sugar
  - 1 sachet vanilla_sugar
  - 1 sachet dried_yeast
  - 300 ml water | tiède | lukewarm
  - 0.5 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: "Mélangez la farine, le sucre, la levure et le sel. Ajoutez l’eau et battez la pâte à la main 5 min : elle doit filer."
    en: "Mix the flour, sugar, yeast and salt. Add the water and beat the batter by hand for 5 min: it should stretch."
  - fr: Laissez-la doubler 1 h 30 sous un linge.
    en: Leave it under a cloth for 1 h 30 to double.
  - fr: Serrez la pâte dans votre poing mouillé et laissez tomber les boules, tout près de la surface, dans l’huile à 170 °C.
    en: Squeeze the batter through your wet fist and drop the balls, from just above the surface, into the oil at 170 °C.
  - fr: Faites-les rouler 6 min par fournée, jusqu’à obtenir un brun uniforme. Égouttez et poudrez de sucre vanillé.
    en: Keep them rolling for 6 min per batch, until evenly brown. Drain and dust with the vanilla sugar.
