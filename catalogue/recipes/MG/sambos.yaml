title: {fr: Sambos, en: Sambos}
aliases: [sambosa, samoussas malgaches]
summary:
  fr: Petits triangles frits au bœuf et à beaucoup d’oignon vert, vendus en vitrine à toute heure.
  en: Small fried triangles of beef and plenty of spring onion, sold from glass cases all day.
type: snack
servings: 6
minutes: 70
frequency: sometimes
occasions: [iftar]
keeps: 1
freezes: true
art: {vessel: basket, plating: pile, toppings: [triangle gold, chilli]}
ingredients:
  - 300 g minced_beef
  - 1 bunch spring_onion
  - 2 clove garlic
  - 1 tsp curry_powder
  - 1 green_chilli optional
  - 12 brick_pastry
  - 1 tbsp wheat_flour
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Égrenez le bœuf haché 8 min dans une poêle sèche avec l’ail, le piment haché, le curry et du sel, jusqu’à ce qu’il n’ait plus de jus.
    en: Break up the minced beef in a dry pan for 8 min with the garlic, chopped chilli, curry powder and salt, until no juice is left.
  - fr: Laissez tiédir et ajoutez les oignons verts crus, ciselés.
    en: Let it cool a little and add the raw spring onions, finely sliced.
  - fr: Coupez les feuilles de brick en bandes, pliez-les en triangles autour de la farce et collez avec la farine délayée dans un peu d’eau.
    en: Cut the brick pastry into strips, fold into triangles round the filling and glue with the flour mixed with a little water.
  - fr: Faites-les frire 3 min par fournée dans l’huile à 175 °C et égouttez-les debout.
    en: Fry them in the oil at 175 °C for 3 min per batch and drain them upright.
