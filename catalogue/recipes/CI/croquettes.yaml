title: {fr: Croquettes sucrées, en: Sweet crunchy croquettes}
aliases: [petits cailloux]
summary:
  fr: Petits dés de pâte frits à la muscade, mis en bouteille pour les fêtes et les voyages.
  en: Little fried cubes of nutmeg dough, bottled for parties and journeys.
type: snack
servings: 8
minutes: 60
frequency: sometimes
occasions: [christmas, eid_fitr, ceremony]
keeps: 7
art: {vessel: bowl, plating: pile, toppings: [square gold]}
ingredients:
  - 400 g wheat_flour
  - 90 g sugar
  - 60 g butter
  - 1 egg
  - 100 ml evaporated_milk
  - 1 tsp baking_powder
  - 0.5 tsp nutmeg
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Sablez la farine avec le beurre, le sucre, la levure chimique et la muscade.
    en: Rub the butter into the flour with the sugar, baking powder and nutmeg.
  - fr: Rassemblez en pâte ferme avec l’œuf et le lait concentré non sucré et laissez-la se détendre 20 min.
    en: Bring to a stiff dough with the egg and evaporated milk and let it relax for 20 min.
  - fr: Abaissez-la à l’épaisseur d’un crayon et découpez-la en petits dés.
    en: Roll it as thick as a pencil and cut into small cubes.
  - fr: Faites frire par poignées 4 min par fournée dans l’huile à 170 °C. Elles ne deviennent croquantes qu’une fois froides.
    en: Fry by the handful in the oil at 170 °C for 4 min per batch. They turn crunchy only once cold.
