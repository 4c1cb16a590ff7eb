title: {fr: Garba, en: Garba}
aliases: [attiéké thon, attiéké au thon frit]
summary:
  fr: Thon frit, attiéké et piment frais, le repas de rue d’Abidjan que l’on mange du matin au soir.
  en: Fried tuna, attiéké and fresh chilli, the Abidjan street meal eaten from morning to night.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: crown, base: couscous cream, toppings: [fish_steak caramel, onion, tomato, chilli green]}
ingredients:
  - 600 g fresh_tuna | en darnes épaisses | in thick steaks
  - 600 g attieke
  - 40 g wheat_flour
  - 500 ml vegetable_oil for_frying
  - 1 onion
  - 2 tomato
  - 2 green_chilli optional
  - 1 vegetable_stock_cube
  - salt
steps:
  - fr: Épongez le thon, salez-le et roulez-le dans la farine en secouant l’excédent.
    en: Pat the tuna dry, salt it and roll it in the flour, shaking off the excess.
  - fr: Chauffez l’huile à 180 °C et faites-y frire les darnes 10 min par fournée, en les retournant une fois, jusqu’à obtenir une croûte bien brune. Égouttez bien.
    en: Heat the oil to 180 °C and fry the steaks for 10 min per batch, turning once, until they have a deep brown crust. Drain well.
  - fr: Pendant ce temps, coupez l’oignon, les tomates et les piments en tout petits dés.
    en: Meanwhile, cut the onion, tomatoes and chillies into very small dice.
  - fr: Réchauffez l’attiéké 5 min à la vapeur, puis égrenez-le avec le cube émietté et un filet d’huile de friture.
    en: Steam the attiéké for 5 min, then fork through the crumbled stock cube and a trickle of the frying oil.
  - fr: Posez le thon sur l’attiéké, couvrez de crudités et mélangez au fur et à mesure que vous mangez.
    en: Set the tuna on the attiéké, cover with the raw vegetables and mix as you eat.
