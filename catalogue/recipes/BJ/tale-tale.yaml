title: {fr: Talé-talé, en: Talé-talé}
summary:
  fr: Beignets moelleux de banane écrasée, le goûter de seize heures à Porto-Novo.
  en: Soft fritters of mashed banana, the four o’clock snack in Porto-Novo.
type: snack
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [patty brown, banana]}
ingredients:
  - 4 banana | très mûres | very ripe
  - 110 g wheat_flour
  - 0.5 tsp baking_powder
  - 1 pinch salt
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Malaxez les bananes à la main en gardant de petits morceaux.
    en: Squash the bananas by hand, keeping some small lumps.
  - fr: Ajoutez la farine, la levure chimique et le sel ; la pâte doit tout juste tenir dans la cuillère.
    en: Add the flour, baking powder and salt; the batter should only just stay on the spoon.
  - fr: Faites-en frire des cuillerées un peu aplaties 5 min par fournée dans l’huile à 165 °C, jusqu’à obtenir un brun acajou des deux côtés. Égouttez bien.
    en: Fry slightly flattened spoonfuls in the oil at 165 °C for 5 min per batch, until mahogany on both sides. Drain well.
