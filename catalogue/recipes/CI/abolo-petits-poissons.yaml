title: {fr: Abolo et petits poissons, en: Abolo with fried whitebait}
aliases: [abolo]
summary:
  fr: Petits pains de riz sucrés, cuits à la vapeur, vendus avec une friture sur la route de Grand-Bassam.
  en: Sweet steamed rice cakes, sold with tiny fried fish on the road to Grand-Bassam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
art: {vessel: leaf, plating: pile, sauce: chunky red, toppings: [bun white, small_fish, onion]}
ingredients:
  - 280 g rice_flour
  - 50 g cornflour
  - 40 g sugar
  - 1.5 tsp dried_yeast
  - 450 ml water
  - 400 g whitebait
  - 500 ml vegetable_oil for_frying
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet
  - salt
steps:
  - fr: Épaississez un quart de la farine de riz dans la moitié de l’eau, 3 min sur le feu. Ajoutez le reste d’eau, froide.
    en: Thicken a quarter of the rice flour in half the water for 3 min on the heat. Add the rest of the water, cold.
  - fr: Incorporez le reste de farine, la fécule de maïs, le sucre et la levure. Laissez monter 1 h 30.
    en: Beat in the remaining rice flour, the cornflour, sugar and yeast. Leave to rise for 1 h 30.
  - fr: Remplissez à moitié de petits moules et cuisez 15 min à la vapeur, jusqu’à ce que le dessus se fende.
    en: Half fill small moulds and steam for 15 min, until the tops crack.
  - fr: Pendant ce temps, séchez et salez la petite friture, puis plongez-la 4 min dans l’huile à 185 °C.
    en: Meanwhile, dry and salt the whitebait, then plunge it into the oil at 185 °C for 4 min.
  - fr: Hachez les tomates, l’oignon et le piment crus et servez-les avec les abolos et les poissons.
    en: Chop the raw tomatoes, onion and scotch bonnet and serve with the rice cakes and whitebait.
