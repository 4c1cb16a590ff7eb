title: {fr: Mofo akondro, en: Mofo akondro}
aliases: [beignets de banane malgaches]
summary:
  fr: Bananes entières en robe de pâte frite, pour le matin ou la sortie des classes.
  en: Whole bananas in a coat of fried batter, for the morning or after school.
type: snack
meals: [breakfast]
servings: 4
minutes: 30
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [whole_plantain gold], finish: sugar}
ingredients:
  - 4 banana
  - 140 g wheat_flour
  - 1 tsp baking_powder
  - 2 tbsp sugar
  - 170 ml water
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Délayez la farine, la levure chimique et la moitié du sucre avec l’eau et laissez reposer 10 min.
    en: Whisk the flour, baking powder and half the sugar with the water and rest for 10 min.
  - fr: Pelez les bananes, fendez-les si elles sont grosses et enrobez-les de pâte.
    en: Peel the bananas, split them if large and coat them in batter.
  - fr: Dorez-les 5 min par fournée dans l’huile à 175 °C et poudrez-les du reste de sucre à la sortie.
    en: Brown them in the oil at 175 °C for 5 min per batch and dust with the remaining sugar as they come out.
