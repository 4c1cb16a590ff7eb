title: {fr: Meat pie nigérian, en: Nigerian meat pie}
aliases: [chausson à la viande]
summary:
  fr: Chausson sablé au bœuf, à la pomme de terre et à la carotte, le casse-croûte des bureaux et des trajets.
  en: A short, crumbly turnover of beef, potato and carrot, the snack of offices and journeys.
type: snack
servings: 8
minutes: 110
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
art: {vessel: board, plating: pile, toppings: [turnover gold]}
ingredients:
  - 500 g wheat_flour
  - 230 g margarine | froide | cold
  - 1 tsp baking_powder
  - 350 g minced_beef
  - 1 potato | en petits dés | finely diced
  - 1 carrot | en petits dés | finely diced
  - 1 onion | haché | chopped
  - 1 tsp curry_powder
  - 1 tsp thyme
  - 1 egg
  - 1 tsp salt
steps:
  - fr: Gardez un peu de farine pour la farce. Sablez le reste avec la margarine, la levure chimique et du sel, liez d’un filet d’eau glacée et réservez 30 min au froid.
    en: Keep back a little flour for the filling. Rub the rest with the margarine, baking powder and salt, bind with a trickle of very cold water and chill for 30 min.
  - fr: Pendant ce temps, faites revenir le bœuf haché et l’oignon 5 min. Ajoutez pomme de terre, carotte, curry, thym et de l’eau à hauteur, cuisez 12 min et liez avec la farine réservée, délayée. Laissez refroidir.
    en: Meanwhile, fry the minced beef and onion for 5 min. Add the potato, carrot, curry powder, thyme and water to cover, cook for 12 min and thicken with the reserved flour, slaked. Leave to cool.
  - fr: Abaissez la pâte, découpez des disques larges comme une soucoupe, garnissez-les et fermez-les à la fourchette.
    en: Roll out the pastry, cut saucer-sized rounds, fill them and crimp shut with a fork.
  - fr: Piquez, dorez à l’œuf et enfournez 30 min à 180 °C (four préchauffé), jusqu’à obtenir une teinte blonde.
    en: Prick, glaze with the egg and bake in a preheated oven at 180 °C for 30 min, until light gold.
