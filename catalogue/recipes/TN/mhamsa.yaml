title: {fr: Mhamsa aux légumes, en: Mhamsa with vegetables}
aliases: [mhammes, m’hamsa]
summary:
  fr: Petits plombs de semoule cuits dans une sauce piquante, le dîner d’hiver tiré des provisions de l’été.
  en: Semolina pellets cooked in a hot sauce, a winter supper from the stores laid down in summer.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: bowl, plating: pool, sauce: beans red, toppings: [potato, chickpeas, chilli green]}
ingredients:
  - 260 g berkoukes | mhamsa | mhamsa
  - 1 onion | haché | chopped
  - 1 potato | en petits dés | finely diced
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 3 tbsp tomato_paste
  - 2 tsp harissa
  - 3 clove garlic | pilé | pounded
  - 1 tsp caraway | moulu | ground
  - 4 tbsp olive_oil
  - 1.3 l water | bouillante | boiling
  - salt
steps:
  - fr: Faites frire 5 min l’oignon, le concentré de tomate et la harissa dans l’huile.
    en: Fry the onion, tomato paste and harissa in the oil for 5 min.
  - fr: Ajoutez l’eau, la pomme de terre, les pois chiches et du sel, et laissez bouillir 4 min.
    en: Add the water, potato, chickpeas and salt, and boil for 4 min.
  - fr: Versez le berkoukes et cuisez 14 min en remuant, jusqu’à ce qu’il soit tendre dans une sauce encore fluide.
    en: Pour in the berkoukes and cook for 14 min, stirring, until tender in a sauce that still flows.
  - fr: Ajoutez l’ail et le carvi au dernier bouillon.
    en: Add the garlic and caraway for the last bubble.
