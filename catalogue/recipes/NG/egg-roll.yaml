title: {fr: Egg roll nigérian, en: Nigerian egg roll}
summary:
  fr: Un œuf dur entier dans une boule de pâte sucrée frite, le petit-déjeuner des gares routières.
  en: A whole boiled egg inside a ball of sweet fried dough, the breakfast of the motor parks.
type: snack
meals: [breakfast]
servings: 6
minutes: 60
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: pile, toppings: [bun caramel, egg]}
ingredients:
  - 6 egg
  - 320 g wheat_flour
  - 50 g sugar
  - 40 g margarine
  - 1.5 tsp baking_powder
  - 0.25 tsp nutmeg
  - 150 ml water | pour la pâte | for the dough
  - 1 l vegetable_oil for_frying
steps:
  - fr: Faites cuire les œufs 10 min, écalez-les et essuyez-les soigneusement.
    en: Boil the eggs for 10 min, shell them and wipe them quite dry.
  - fr: Effritez la margarine dans la farine avec le sucre, la levure chimique et la muscade. Ajoutez l’eau et laissez cette pâte souple reposer 15 min.
    en: Rub the margarine into the flour with the sugar, baking powder and nutmeg. Add the water and rest this soft dough for 15 min.
  - fr: Enrobez chaque œuf d’une couche régulière de pâte, sans fente ni poche d’air.
    en: Encase each egg in an even coat of dough, with no cracks or air pockets.
  - fr: Immergez-les 10 min par fournée dans l’huile à 160 °C en les faisant tourner, jusqu’à ce qu’ils soient brun doré.
    en: Submerge them in the oil at 160 °C for 10 min per batch, keeping them turning, until golden brown.
