title: {fr: Croquettes, en: Cameroonian chin chin}
aliases: [croquettes sucrées]
summary:
  fr: Petits dés de pâte frits et très croquants, mis en bouteilles pour Noël et les baptêmes.
  en: Tiny, very crunchy cubes of fried dough, packed into bottles for Christmas and christenings.
type: snack
servings: 10
minutes: 70
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 7
same_as: ci-croquettes
art: {vessel: bowl, plating: pile, toppings: [square gold]}
ingredients:
  - 500 g wheat_flour
  - 100 g sugar
  - 80 g margarine
  - 3 egg
  - 1 lemon | pour le zeste | for the zest
  - 1 tsp baking_powder
  - 60 ml water
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Sablez du bout des doigts la farine, la levure chimique, le sucre, le zeste de citron et la margarine.
    en: Rub the flour, baking powder, sugar, lemon zest and margarine together with your fingertips.
  - fr: Liez avec les œufs et l’eau sans trop pétrir, et laissez reposer 20 min.
    en: Bind with the eggs and water without much kneading, and rest for 20 min.
  - fr: Roulez des boudins fins comme un crayon et coupez-les aux ciseaux en tout petits morceaux.
    en: Roll into pencil-thin ropes and snip into very small pieces with scissors.
  - fr: Dorez-les par poignées dans l’huile à 170 °C, 4 min par fournée en remuant, dans une casserole haute car la friture mousse. Égouttez bien.
    en: Brown by the handful in the oil at 170 °C for 4 min per batch, stirring, in a tall pan because it foams. Drain well.
  - fr: Attendez qu’elles soient froides et dures pour les enfermer dans un bocal.
    en: Wait until they are cold and hard before sealing them in a jar.
