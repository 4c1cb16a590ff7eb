title: {fr: Mhamsa aux légumes, en: Mhamsa with vegetables}
aliases: [mhammes, m’hamsa, محمصة]
summary:
  fr: Petits plombs de semoule cuits dans une sauce piquante, un dîner d’hiver, ici dans sa version sans viande.
  en: Semolina pearls cooked in a spicy sauce, a winter supper, here in its meatless version.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: bowl, plating: pool, sauce: beans red, toppings: [potato, chickpeas, chilli green]}
ingredients:
  - 260 g berkoukes | mhamsa | mhamsa
  - 1 onion | haché | chopped
  - 1 potato | en petits dés | finely diced
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 3 tbsp tomato_paste
  - 2 tsp harissa optional
  - 3 clove garlic | pilé | pounded
  - 1 tsp caraway | moulu | ground
  - 4 tbsp olive_oil
  - 1.3 l water | bouillante | boiling
  - salt
steps:
  - fr: Faites frire 5 min l’oignon, le concentré de tomate et la harissa dans l’huile.
    en: Fry the onion, tomato purée and harissa in the oil for 5 min.
  - fr: Ajoutez l’eau, la pomme de terre, les pois chiches et du sel, et laissez bouillir 4 min.
    en: Add the water, potato, chickpeas and salt, and boil for 4 min.
  - fr: Versez la mhamsa (berkoukes) et cuisez 14 min en remuant, jusqu’à ce qu’elle soit tendre dans une sauce encore fluide.
    en: Pour in the mhamsa (berkoukes) and cook for 14 min, stirring, until tender in a sauce that still flows.
  - fr: Ajoutez l’ail et le carvi, laissez bouillir encore 1 min et servez.
    en: Add the garlic and caraway, boil for 1 min more and serve.
