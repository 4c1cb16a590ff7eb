title: {fr: Rouz bel djedj, en: Rouz bel djedj}
aliases: [riz au poulet à l’algérienne, روز بالدجاج]
summary:
  fr: Riz jaune cuit dans le jus du poulet avec carottes et petits pois, le plat du jour des petits restaurants.
  en: Yellow rice cooked in chicken juices with carrots and peas, the daily special of small restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 1
art: {vessel: plate, plating: crown, base: rice yellow, toppings: [drumstick, peas, carrot, olive green]}
ingredients:
  - 700 g chicken | en morceaux | in pieces
  - 300 g parboiled_rice
  - 1 onion | haché | chopped
  - 2 carrot | en petits dés | finely diced
  - 120 g peas
  - 12 green_olives optional
  - 1 tsp turmeric
  - 1 tsp ras_el_hanout
  - 2 tbsp vegetable_oil
  - 850 ml water
  - salt
steps:
  - fr: Dorez le poulet 10 min dans l’huile, puis ajoutez oignon, curcuma, ras el-hanout et sel.
    en: Brown the chicken in the oil for 10 min, then add the onion, turmeric, ras el hanout and salt.
  - fr: Versez l’eau, couvrez et laissez frémir 18 min.
    en: Pour in the water, cover and simmer for 18 min.
  - fr: Répartissez riz, carottes, petits pois et olives entre les morceaux. Laissez cuire à couvert 20 min à feu doux, jusqu’à ce que le liquide ait disparu et que le poulet soit cuit à cœur.
    en: Spread the rice, carrots, peas and olives between the pieces. Cook, covered, for 20 min over low heat, until the liquid has gone and the chicken is cooked through.
  - fr: Moulez le riz dans un bol, retournez-le sur chaque assiette et adossez-y le poulet.
    en: Pack the rice into a bowl, turn it onto each plate and lean the chicken against it.
